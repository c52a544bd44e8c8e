"""Reads the recorded transfers in pages."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.node.follower import HISTORY_BLOCK_COUNT
from koban.transfers.models import IncomingTransfer, TransferSubscription
from koban.transfers.schemas import IncomingTransferPublic, TransferPage
from koban.transfers.subscriptions import get_next_block_number

PAGE_SIZE = 500


async def read_transfer_page(
    session: AsyncSession, subscription: TransferSubscription, from_block: int
) -> TransferPage:
    """Return about `PAGE_SIZE` transfers, oldest first. A page always ends with a whole block."""
    first_unstable_block = max(await get_next_block_number(session) - HISTORY_BLOCK_COUNT, 0)

    block_number = col(IncomingTransfer.block_number)
    query = (
        select(IncomingTransfer)
        .where(IncomingTransfer.recipient == subscription.address)
        .where(block_number >= max(from_block, subscription.start_block_number))
        .order_by(block_number)
        .fetch(PAGE_SIZE, with_ties=True)
    )
    transfers = (await session.exec(query)).all()

    has_more = len(transfers) >= PAGE_SIZE
    return TransferPage(
        tracked_since=subscription.created_at,
        transfers=[IncomingTransferPublic.model_validate(transfer) for transfer in transfers],
        next_from_block=transfers[-1].block_number + 1 if has_more else first_unstable_block,
        has_more=has_more,
    )
