from email_validator import EmailNotValidError, validate_email

from koban.errors import ApiError
from koban.hashing import compute_keyed_hash
from koban.settings import Settings

# Python's email package decodes an RFC 2047 encoded word inside an address, which would change the To header.
ENCODED_WORD_PREFIX = "=?"


class InvalidEmailError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "invalid_email", "Enter a full email address, like name@example.com.")


def parse_email_address(text: str) -> str:
    """Return the address in lowercase ASCII, the form that is both mailed to and hashed."""
    if ENCODED_WORD_PREFIX in text:
        raise InvalidEmailError
    try:
        address = validate_email(text.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise InvalidEmailError from error
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def compute_auth_id(settings: Settings, email_address: str) -> str:
    return compute_keyed_hash(settings.hash_secret, "auth_id", email_address)
