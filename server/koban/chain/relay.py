"""Records the transactions sent to a private relay, so that nonces and lookups include them."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.chain.models import RelayedTransaction
from koban.database import SessionDep, get_utc_now
from koban.settings import SettingsDep


class RelayRecords:
    """Each method ends its transaction, so that no pooled connection waits for the node."""

    def __init__(self, session: AsyncSession, retention: timedelta) -> None:
        self._session = session
        self._retention = retention

    async def save_transaction(self, transaction_hash: str, sender: str, nonce: int) -> None:
        expires_at = get_utc_now() + self._retention
        statement = insert(RelayedTransaction).values(
            hash=transaction_hash, sender=sender, nonce=nonce, expires_at=expires_at
        )
        upsert = statement.on_conflict_do_update(index_elements=["hash"], set_={"expires_at": expires_at})
        async with self._session.begin():
            await self._session.exec(upsert)

    async def delete_transaction(self, transaction_hash: str) -> None:
        async with self._session.begin():
            await self._session.exec(delete(RelayedTransaction).where(col(RelayedTransaction.hash) == transaction_hash))

    async def find_transaction(self, transaction_hash: str) -> RelayedTransaction | None:
        query = select(RelayedTransaction).where(
            RelayedTransaction.hash == transaction_hash, RelayedTransaction.expires_at > get_utc_now()
        )
        async with self._session.begin():
            return (await self._session.exec(query)).first()

    async def list_nonces(self, sender: str) -> set[int]:
        query = select(RelayedTransaction.nonce).where(
            RelayedTransaction.sender == sender, RelayedTransaction.expires_at > get_utc_now()
        )
        async with self._session.begin():
            return set(await self._session.exec(query))


async def get_relay_records(session: SessionDep, settings: SettingsDep) -> RelayRecords | None:
    """Return None without a relay, so that the chain endpoints then work without the database."""
    if settings.broadcast_url is None:
        return None
    return RelayRecords(session, timedelta(seconds=settings.relay_retention_seconds))


RelayRecordsDep = Annotated[RelayRecords | None, Depends(get_relay_records)]
