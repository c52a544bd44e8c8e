"""Applies the outcome of each signed fill to its order."""

from sqlmodel import and_, col, delete, exists, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import SessionFactory
from koban.node.client import NodeClient
from koban.orders.models import LimitOrder, OrderStatus, StatusReason
from koban.orders.settlement import FILL_REFERENCE_PREFIX, decode_fill_amounts
from koban.orders.status import set_status
from koban.transactions.models import OutgoingTransaction, TransactionStatus

# Each failed fill costs the executor gas.
MAX_FAILED_FILL_COUNT = 5


async def apply_fill_outcomes(session_factory: SessionFactory, node: NodeClient) -> None:
    async with session_factory() as session:
        fills = await session.exec(
            select(LimitOrder, OutgoingTransaction)
            .join(OutgoingTransaction)
            .with_for_update(of=LimitOrder, skip_locked=True)
        )
        for order, transaction in fills.all():
            if transaction.status == TransactionStatus.CONFIRMED:
                await record_confirmed_fill(session, node, order, transaction)
            else:
                await record_unconfirmed_fill(session, order, transaction)
            if transaction.is_final:
                order.transaction_id = None
        await erase_final_fills(session)
        await session.commit()


async def record_confirmed_fill(
    session: AsyncSession, node: NodeClient, order: LimitOrder, transaction: OutgoingTransaction
) -> None:
    if (order.fill_tx, order.fill_block_number) != (transaction.tx_hash, transaction.block_number):
        assert transaction.block_hash is not None
        order.filled_at = (await node.get_block(transaction.block_hash)).mined_at
    assert transaction.success_log_data is not None
    order.dst_amount, order.fee_amount = decode_fill_amounts(transaction.success_log_data)
    order.fill_tx = transaction.tx_hash
    order.fill_block_number = transaction.block_number
    await set_status(session, [order], OrderStatus.FILLED)
    # A fill that is mined again after a reorganization is not announced twice.
    order.is_fill_notified = True


async def record_unconfirmed_fill(session: AsyncSession, order: LimitOrder, transaction: OutgoingTransaction) -> None:
    # These are set if a reorganization has just removed the fill.
    order.fill_tx = order.fill_block_number = order.filled_at = order.dst_amount = order.fee_amount = None
    if transaction.has_failed:
        order.failed_fill_count += 1

    if transaction.status == TransactionStatus.PENDING:
        await set_status(session, [order], OrderStatus.OPEN, StatusReason.FILL_PENDING)
    elif transaction.has_failed and order.is_cancel_requested:
        await set_status(session, [order], OrderStatus.CANCELLED)
    elif order.failed_fill_count >= MAX_FAILED_FILL_COUNT:
        await set_status(session, [order], OrderStatus.INVALID, StatusReason.REPEATED_FAILURES)
    else:
        await set_status(session, [order], OrderStatus.OPEN, StatusReason.FILL_FAILED)


async def erase_final_fills(session: AsyncSession) -> None:
    """Erase the calldata of final fills, which names the maker and would outlive the deletion of the account.

    A failed fill keeps its row: its signature is public and its nonce unused, so `create_order` must recognize it.
    """
    is_released_fill = and_(
        col(OutgoingTransaction.is_final),
        col(OutgoingTransaction.reference).startswith(FILL_REFERENCE_PREFIX),
        col(OutgoingTransaction.data) != b"",
        ~exists().where(col(LimitOrder.transaction_id) == OutgoingTransaction.id),
    )
    await session.exec(
        delete(OutgoingTransaction).where(is_released_fill).filter_by(status=TransactionStatus.CONFIRMED)
    )
    await session.exec(update(OutgoingTransaction).where(is_released_fill).values(data=b"", raw_transaction=b""))
