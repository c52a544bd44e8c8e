"""Stores each block's sample, so that charts include the blocks that are not finalized yet."""

from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from koban.database import SessionFactory
from koban.markets.models import BlockSample
from koban.markets.tracker import PriceTracker
from koban.node.client import NodeClient
from koban.node.follower import HISTORY_BLOCK_COUNT, BlockUpdate


class SampleRecorder:
    def __init__(self, node: NodeClient, price_tracker: PriceTracker, session_factory: SessionFactory) -> None:
        self._node = node
        self._price_tracker = price_tracker
        self._session_factory = session_factory

    async def apply_block(self, update: BlockUpdate) -> None:
        """Replace the samples of orphaned blocks by this block's. An unsampled block is replayed from logs later."""
        orphaned_hashes: set[str] = set()
        if update.is_reset:
            # A reorganization may have happened while this step was not running.
            recent_samples = await self._list_samples_before(update.block.number)
            orphaned_hashes = await find_orphaned_hashes(self._node, recent_samples)

        is_orphaned = col(BlockSample.block_hash).in_(orphaned_hashes)
        is_superseded = col(BlockSample.block_number) >= update.block.number
        sample = self._price_tracker.get_sample()
        async with self._session_factory.begin() as session:
            await session.exec(delete(BlockSample).where(is_orphaned | is_superseded))
            if sample is not None and sample.block_hash == update.block.hash:
                await session.exec(insert(BlockSample).values(sample.model_dump()).on_conflict_do_nothing())

    async def _list_samples_before(self, block_number: int) -> Sequence[BlockSample]:
        statement = (
            select(BlockSample)
            .where(BlockSample.block_number < block_number)
            .order_by(col(BlockSample.block_number).desc())
            .limit(HISTORY_BLOCK_COUNT)
        )
        async with self._session_factory() as session:
            return (await session.exec(statement)).all()


async def find_orphaned_hashes(node: NodeClient, samples: Sequence[BlockSample]) -> set[str]:
    """Return the block hashes of the `samples` that are not on the node's chain."""
    canonical_blocks = await node.get_blocks([sample.block_number for sample in samples])
    return {sample.block_hash for sample in samples} - {block.hash for block in canonical_blocks}
