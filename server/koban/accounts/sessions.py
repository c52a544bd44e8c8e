"""Session and push tokens.

Both are JWTs that name a `UserSession` row. They carry no expiry: the row decides it, so that use extends a session and
sign-out ends it at once.
"""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import jwt
from sqlmodel import delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.models import UserSession
from koban.accounts.schemas import SessionRevokedEvent
from koban.database import get_utc_now
from koban.errors import ApiError
from koban.events.publisher import publish_event
from koban.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USE_RESOLUTION = timedelta(minutes=10)
JWT_ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    """A push token only reads and acknowledges notifications, so the app may use it while the phone is locked."""

    SESSION = "session"
    PUSH = "push"


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "You've been signed out. Sign in again to continue.")


def encode_token(settings: Settings, user_session: UserSession, audience: TokenAudience) -> str:
    claims = {"sub": str(user_session.id), "aud": audience}
    return jwt.encode(claims, _load_key(settings), JWT_ALGORITHM)


async def find_session(
    session: AsyncSession, settings: Settings, token: str, audience: TokenAudience
) -> UserSession | None:
    """Return the session that `token` names, or None if the token is invalid, revoked or expired."""
    try:
        claims = jwt.decode(token, _load_key(settings), [JWT_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
    user_session = await session.get(UserSession, UUID(claims["sub"]))
    if user_session is None or get_utc_now() - user_session.last_used_at > SESSION_IDLE_TIMEOUT:
        return None
    return user_session


async def authenticate_session(session: AsyncSession, settings: Settings, token: str) -> UserSession | None:
    """Return the session of a session token, and commit its time of last use."""
    user_session = await find_session(session, settings, token, TokenAudience.SESSION)
    if user_session is not None and get_utc_now() - user_session.last_used_at > LAST_USE_RESOLUTION:
        await session.exec(update(UserSession).filter_by(id=user_session.id).values(last_used_at=get_utc_now()))
        await session.commit()
    return user_session


async def revoke_session(session: AsyncSession, user_session: UserSession) -> None:
    await session.exec(delete(UserSession).filter_by(id=user_session.id))
    await publish_event(session, user_session.user_id, SessionRevokedEvent(session_id=user_session.id))


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), JWT_ALGORITHM)
