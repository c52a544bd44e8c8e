"""The worker's block step that records incoming transfers. Each block commits together with the cursor."""

from collections.abc import Iterable

from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import SessionFactory, is_any_of
from koban.events.publisher import publish_events
from koban.node.client import NodeClient
from koban.node.follower import HISTORY_BLOCK_COUNT, BlockUpdate
from koban.node.types import Block
from koban.transfers.extraction import (
    BlockContents,
    calculate_balance_changes,
    extract_ether_transfers,
    extract_token_transfers,
    fetch_block_contents,
    fetch_tracked_receipts,
    list_mentioned_addresses,
)
from koban.transfers.models import IncomingTransfer, IndexedBlock, TrackedAddress, TransferSubscription
from koban.transfers.reconciliation import initialize_balances, reconcile_balances
from koban.transfers.schemas import TransferEvent
from koban.transfers.subscriptions import get_next_block_number

INDEXER_LOCK_ID = int.from_bytes(b"indexer")
# Bounds the catch-up after downtime, so that the next block's fills are not delayed.
MAX_BLOCKS_PER_STEP = 25
# Balances are read only this close to the head. Every client keeps at least twice as many blocks of state.
STATE_BLOCK_COUNT = 32
# Besides the addresses that a block mentions, this many are reconciled in rotation.
ROTATION_ADDRESS_COUNT = 2_400


async def publish_transfer_events(session: AsyncSession, addresses: Iterable[str]) -> None:
    query = select(TransferSubscription).where(is_any_of(col(TransferSubscription.address), addresses))
    subscriptions = await session.exec(query)
    await publish_events(
        session, [(subscription.id_hash, TransferEvent(address=subscription.address)) for subscription in subscriptions]
    )


async def remove_blocks(session: AsyncSession, from_block: int) -> None:
    """Undo the indexing of `from_block` and every later block."""
    await session.exec(delete(IndexedBlock).where(col(IndexedBlock.number) >= from_block))
    await session.exec(
        update(TrackedAddress)
        .where(col(TrackedAddress.balance_block_number) >= from_block)
        .values(expected_balance=None, balance_block_number=None)
    )
    removal = delete(IncomingTransfer).where(col(IncomingTransfer.block_number) >= from_block)
    recipients = await session.exec(removal.returning(col(IncomingTransfer.recipient)))
    await publish_transfer_events(session, recipients.scalars())


class TransferIndexer:
    def __init__(self, node: NodeClient, session_factory: SessionFactory) -> None:
        self._node = node
        self._session_factory = session_factory
        self._rotation_cursor = ""

    async def apply_block(self, block_update: BlockUpdate) -> None:
        for _ in range(MAX_BLOCKS_PER_STEP):
            async with self._session_factory.begin() as session:
                await session.exec(select(func.pg_advisory_xact_lock(INDEXER_LOCK_ID)))
                if await self._advance(session, block_update):
                    return

    async def _advance(self, session: AsyncSession, block_update: BlockUpdate) -> bool:
        """Index the next block or remove orphaned ones, and return whether the index has reached `block_update`."""
        target = block_update.block
        query = select(IndexedBlock).where(IndexedBlock.number <= target.number)
        previous = (await session.exec(query.order_by(col(IndexedBlock.number).desc()).limit(1))).first()
        if previous is None:
            # A node that is behind every indexed block is still synchronizing, and its balances are outdated.
            if await get_next_block_number(session) == 0:
                await self._index_block(session, target, block_update)
            return True
        if previous.hash == target.hash:
            return True

        is_behind = previous.number + 1 < target.number
        block = await self._node.get_block(previous.number + 1) if is_behind else target
        if block.parent_hash != previous.hash:
            await remove_blocks(session, previous.number)
            return False
        await self._index_block(session, block, block_update)
        return not is_behind

    async def _index_block(self, session: AsyncSession, block: Block, block_update: BlockUpdate) -> None:
        depth = block_update.block.number - block.number
        logs = block_update.logs if depth == 0 else await self._node.get_block_logs(block)
        contents = await fetch_block_contents(self._node, block, logs)
        await self._record_transfers(session, contents, has_state=depth < STATE_BLOCK_COUNT)

        await session.exec(delete(IndexedBlock).where(col(IndexedBlock.number) < block.number - HISTORY_BLOCK_COUNT))
        session.add(IndexedBlock(number=block.number, hash=block.hash))

    async def _record_transfers(self, session: AsyncSession, contents: BlockContents, has_state: bool) -> None:
        block = contents.block
        tracked_addresses = await self._lock_tracked_addresses(session, contents)
        addresses = {tracked.address for tracked in tracked_addresses}
        receipts = await fetch_tracked_receipts(self._node, contents, addresses)
        transfers = extract_token_transfers(contents, addresses) + extract_ether_transfers(block, receipts, addresses)

        if has_state:
            await initialize_balances(self._node, tracked_addresses, block)
        balance_changes = calculate_balance_changes(receipts)
        for tracked in tracked_addresses:
            if tracked.address in balance_changes and tracked.expected_balance is not None:
                tracked.expected_balance += balance_changes[tracked.address]
                tracked.balance_block_number = block.number
        if has_state:
            transfers += await reconcile_balances(self._node, tracked_addresses, block)

        session.add_all(transfers)
        await publish_transfer_events(session, {transfer.recipient for transfer in transfers})

    async def _lock_tracked_addresses(self, session: AsyncSession, contents: BlockContents) -> list[TrackedAddress]:
        """Return the addresses that the block mentions, that have no expected balance, or that are next in rotation."""
        address = col(TrackedAddress.address)
        batch = select(address).limit(ROTATION_ADDRESS_COUNT)
        uninitialized = (await session.exec(batch.where(col(TrackedAddress.balance_block_number).is_(None)))).all()
        rotation = (await session.exec(batch.where(address > self._rotation_cursor).order_by(address))).all()
        self._rotation_cursor = rotation[-1] if len(rotation) == ROTATION_ADDRESS_COUNT else ""

        candidates = {*list_mentioned_addresses(contents), *uninitialized, *rotation}
        query = select(TrackedAddress).where(is_any_of(address, candidates))
        return list(await session.exec(query.with_for_update(read=True, key_share=True)))
