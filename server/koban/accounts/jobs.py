from sqlmodel import col, delete

from koban.accounts.models import SignInCode, UserSession
from koban.accounts.sessions import SESSION_IDLE_TIMEOUT
from koban.database import SessionFactory, get_utc_now


async def delete_expired_credentials(session_factory: SessionFactory) -> None:
    now = get_utc_now()
    async with session_factory() as session:
        await session.exec(delete(SignInCode).where(col(SignInCode.expires_at) < now))
        await session.exec(delete(UserSession).where(col(UserSession.last_used_at) < now - SESSION_IDLE_TIMEOUT))
        await session.commit()
