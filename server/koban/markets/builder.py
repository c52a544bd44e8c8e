"""Extends the candles forward to the finalized block."""

from collections.abc import Sequence

import structlog
from sqlmodel import col, select

from koban.database import SessionFactory
from koban.markets.candle_store import SEGMENT_BLOCK_COUNT, extend_candles, get_or_create_coverage
from koban.markets.models import BlockSample
from koban.markets.recorder import find_orphaned_hashes
from koban.markets.replay import BlockReplayer
from koban.node.client import NodeClient
from koban.node.transport import split_into_chunks
from koban.pools.registry import PoolRegistry

logger = structlog.get_logger()


class CandleBuilder:
    def __init__(self, node: NodeClient, pool_registry: PoolRegistry, session_factory: SessionFactory) -> None:
        self._node = node
        self._pool_registry = pool_registry
        self._session_factory = session_factory

    async def catch_up(self) -> None:
        """Merge the newly finalized blocks: from their samples if all were recorded, and otherwise from logs."""
        finalized_block = await self._node.get_block("finalized")
        coverage = await get_or_create_coverage(self._session_factory, finalized_block.number)
        block_numbers = range(coverage.last_block + 1, finalized_block.number + 1)
        if not block_numbers:
            return

        samples = await self._list_samples(block_numbers[:SEGMENT_BLOCK_COUNT])
        if len(samples) == len(block_numbers) and not await find_orphaned_hashes(self._node, samples):
            await extend_candles(self._session_factory, samples)
        else:
            await self._replay_blocks(block_numbers)

    async def _list_samples(self, block_numbers: range) -> Sequence[BlockSample]:
        statement = (
            select(BlockSample)
            .where(col(BlockSample.block_number).between(block_numbers[0], block_numbers[-1]))
            .order_by(col(BlockSample.block_number))
        )
        async with self._session_factory() as session:
            return (await session.exec(statement)).all()

    async def _replay_blocks(self, block_numbers: range) -> None:
        pools_block = self._pool_registry.block
        # The pools are still loading or catching up; the next run finds them ready.
        if pools_block is None or pools_block.number < block_numbers[-1]:
            return
        replayer = BlockReplayer(self._node, self._pool_registry.pools.values(), pools_block)
        for segment in split_into_chunks(block_numbers, SEGMENT_BLOCK_COUNT):
            if not await extend_candles(self._session_factory, await replayer.replay(segment)):
                return
            logger.info("candles_replayed", first_block=segment[0], last_block=segment[-1])
