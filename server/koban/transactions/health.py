"""What /health reports about the operator's transactions and keys."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import SessionFactory, get_utc_now
from koban.node.client import NodeClient
from koban.transactions.models import OperatorKey, OutgoingTransaction, TransactionStatus

STUCK_TRANSACTION_AGE = timedelta(minutes=5)


async def count_stuck_transactions(session: AsyncSession) -> int:
    result = await session.exec(
        select(func.count()).where(
            not_(OutgoingTransaction.is_final),
            OutgoingTransaction.status == TransactionStatus.PENDING,
            OutgoingTransaction.created_at < get_utc_now() - STUCK_TRANSACTION_AGE,
        )
    )
    return result.one()


async def record_key_balance(
    session_factory: SessionFactory, node: NodeClient, name: str, address: str, reserve_wei: int
) -> None:
    values = {"name": name, "is_balance_low": await node.get_balance(address) < reserve_wei}
    async with session_factory() as session:
        await session.exec(
            insert(OperatorKey).values(values).on_conflict_do_update(index_elements=["name"], set_=values)
        )
        await session.commit()


async def list_low_balance_keys(session: AsyncSession) -> list[str]:
    return sorted(await session.exec(select(OperatorKey.name).where(OperatorKey.is_balance_low)))
