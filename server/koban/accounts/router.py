from datetime import timedelta

from fastapi import APIRouter

from koban.accounts import service
from koban.accounts.dependencies import CurrentSession, CurrentUser
from koban.accounts.email_addresses import compute_auth_id, parse_email_address
from koban.accounts.models import User, UserSession
from koban.accounts.schemas import (
    AccountPublic,
    AccountUpdate,
    NotificationEmailUpdate,
    SessionPublic,
    SignInCodeRequest,
    SignInRequest,
)
from koban.accounts.sessions import TokenAudience, encode_token, revoke_session
from koban.accounts.sign_in_codes import consume_sign_in_code, send_sign_in_code
from koban.database import SessionDep
from koban.rate_limits.service import ClientAddressDep, RateLimit, RateLimiterDep
from koban.settings import SettingsDep

CODES_PER_EMAIL = RateLimit(
    "sign_in_codes_per_email",
    max_count=5,
    window=timedelta(minutes=15),
    message="Too many codes were requested for this address. Try again in 15 minutes.",
)
CODES_PER_CLIENT = RateLimit(
    "sign_in_codes_per_client",
    max_count=100,
    window=timedelta(minutes=15),
    message="Too many codes were requested from your network. Try again in 15 minutes.",
)
# Bounds guessing across codes: 30 guesses a day succeed with a probability of about 1% a year.
ATTEMPTS_PER_EMAIL = RateLimit(
    "sign_in_attempts_per_email",
    max_count=30,
    window=timedelta(days=1),
    message="Too many sign-in attempts for this address. Try again tomorrow.",
)
ATTEMPTS_PER_CLIENT = RateLimit(
    "sign_in_attempts_per_client",
    max_count=200,
    window=timedelta(minutes=15),
    message="Too many sign-in attempts from your network. Try again in 15 minutes.",
)

router = APIRouter(tags=["accounts"])


@router.post("/auth/code", status_code=204)
async def request_sign_in_code(
    body: SignInCodeRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
) -> None:
    """Mail a 6-digit code. The response is the same whether or not the address has a profile."""
    email_address = parse_email_address(body.email)
    await rate_limiter.consume(CODES_PER_CLIENT, client_address)
    await rate_limiter.consume(CODES_PER_EMAIL, email_address)
    await send_sign_in_code(session, settings, email_address)
    await session.commit()


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: SignInRequest,
    session: SessionDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
) -> SessionPublic:
    """Exchange a mailed code for this device's tokens. The first sign-in creates the profile."""
    email_address = parse_email_address(body.email)
    await rate_limiter.consume(ATTEMPTS_PER_CLIENT, client_address)
    await rate_limiter.consume(ATTEMPTS_PER_EMAIL, email_address)
    await consume_sign_in_code(session, settings, email_address, body.code)

    user = await service.get_or_create_user(session, compute_auth_id(settings, email_address), body.currency)
    user_session = UserSession(user_id=user.id)
    session.add(user_session)
    await session.commit()
    return SessionPublic(
        session_token=encode_token(settings, user_session, TokenAudience.SESSION),
        push_token=encode_token(settings, user_session, TokenAudience.PUSH),
        account=AccountPublic.model_validate(user),
    )


@router.delete("/auth/session", status_code=204)
async def sign_out(user_session: CurrentSession, session: SessionDep) -> None:
    await revoke_session(session, user_session)
    await session.commit()


@router.get("/account", response_model=AccountPublic)
async def get_account(user: CurrentUser) -> User:
    return user


@router.patch("/account", response_model=AccountPublic)
async def update_account(body: AccountUpdate, user: CurrentUser, session: SessionDep) -> User:
    await service.update_user(session, user, body)
    await session.commit()
    return user


@router.put("/account/notification-email", response_model=AccountPublic)
async def set_notification_email(
    body: NotificationEmailUpdate, user: CurrentUser, session: SessionDep, settings: SettingsDep
) -> User:
    await service.set_notification_email(session, settings, user, body.email)
    await session.commit()
    return user


@router.delete("/account", status_code=204)
async def delete_account(user: CurrentUser, session: SessionDep) -> None:
    await service.delete_user(session, user)
    await session.commit()
