from sqlmodel import col, delete

from koban.chain.models import RelayedTransaction
from koban.database import SessionFactory, get_utc_now


async def delete_expired_relay_records(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await session.exec(delete(RelayedTransaction).where(col(RelayedTransaction.expires_at) <= get_utc_now()))
