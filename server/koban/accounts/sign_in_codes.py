import secrets
from datetime import timedelta

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.email_addresses import compute_auth_id
from koban.accounts.email_sender import EmailDeliveryError, RecipientRefusedError, send_email
from koban.accounts.models import SignInCode
from koban.database import get_utc_now
from koban.errors import ApiError
from koban.hashing import compute_keyed_hash
from koban.settings import Settings

CODE_TTL_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5

EMAIL_BODY = """\
Your Koban sign-in code is {code}.

It works once and expires in {ttl_minutes} minutes. If you didn't ask for it, ignore this email.

Koban will never ask for your recovery phrase, private key or PIN.
"""

logger = structlog.get_logger()


async def send_sign_in_code(session: AsyncSession, settings: Settings, email_address: str) -> None:
    """Mail a new code. It replaces the previous code only once the SMTP server has accepted the message."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    await _mail_code(settings, email_address, code)
    values = SignInCode(
        auth_id=compute_auth_id(settings, email_address),
        code_hash=_hash_code(settings, email_address, code),
        expires_at=get_utc_now() + timedelta(minutes=CODE_TTL_MINUTES),
    ).model_dump()
    await session.exec(insert(SignInCode).values(values).on_conflict_do_update(index_elements=["auth_id"], set_=values))


async def consume_sign_in_code(session: AsyncSession, settings: Settings, email_address: str, code: str) -> None:
    """Delete the stored code if `code` matches it. A mismatch is committed before its error is raised."""
    stored_code = await session.get(SignInCode, compute_auth_id(settings, email_address), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_utc_now():
        raise ApiError(400, "sign_in_code_expired", "This code has expired. Ask for a new one.")

    if secrets.compare_digest(stored_code.code_hash, _hash_code(settings, email_address, code)):
        await session.delete(stored_code)
        return

    stored_code.failure_count += 1
    if stored_code.failure_count < MAX_ATTEMPTS_PER_CODE:
        await session.commit()
        raise ApiError(400, "wrong_sign_in_code", "Wrong code. Check the latest email and try again.")

    await session.delete(stored_code)
    await session.commit()
    raise ApiError(400, "sign_in_attempts_exceeded", "Too many wrong tries. Ask for a new code.")


async def _mail_code(settings: Settings, email_address: str, code: str) -> None:
    try:
        await send_email(
            settings,
            recipient=email_address,
            subject=f"{code} is your Koban sign-in code",
            body=EMAIL_BODY.format(code=code, ttl_minutes=CODE_TTL_MINUTES),
        )
    except RecipientRefusedError as error:
        raise ApiError(422, "email_refused", "We can't send email to this address. Check it for typos.") from error
    except EmailDeliveryError as error:
        logger.error("sign_in_email_failed", reason=str(error))
        raise ApiError(
            503, "email_unavailable", "We can't send email right now. Try again in a few minutes."
        ) from error


def _hash_code(settings: Settings, email_address: str, code: str) -> str:
    return compute_keyed_hash(settings.hash_secret, "sign_in_code", email_address, code)
