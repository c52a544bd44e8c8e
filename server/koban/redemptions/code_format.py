import re
import secrets

CODE_LENGTH = 12
GROUP_LENGTH = 4
# Without 0, O, 1, I and L, which are confused in print. A generated code has 59 bits of entropy.
GENERATED_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
# White space, the zero-width space, and the hyphens, dashes and minus signs that word processors substitute.
SEPARATOR_PATTERN = re.compile(r"[\s\u200b\-\u2010-\u2015\u2212]")


class InvalidCodeError(ValueError):
    pass


def generate_code() -> str:
    return "".join(secrets.choice(GENERATED_ALPHABET) for _ in range(CODE_LENGTH))


def parse_code(text: str) -> str:
    """Return the code in upper case without separators."""
    code = SEPARATOR_PATTERN.sub("", text)
    if len(code) != CODE_LENGTH or not code.isascii() or not code.isalnum():
        raise InvalidCodeError(f"a code must have {CODE_LENGTH} letters or digits")
    return code.upper()


def format_code(code: str) -> str:
    return "-".join(code[index : index + GROUP_LENGTH] for index in range(0, CODE_LENGTH, GROUP_LENGTH))
