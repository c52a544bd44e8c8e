from sqlmodel import col, delete

from koban.database import SessionFactory, get_utc_now
from koban.rate_limits.models import RateLimitAttempt


async def delete_expired_attempts(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await session.exec(delete(RateLimitAttempt).where(col(RateLimitAttempt.expires_at) <= get_utc_now()))
