"""Extends the candles backward in time."""

from collections.abc import AsyncIterator

from koban.database import SessionFactory
from koban.markets.candle_store import SEGMENT_BLOCK_COUNT, extend_candles, get_or_create_coverage
from koban.markets.replay import BlockReplayer
from koban.node.client import NodeClient
from koban.pools.discovery import discover_pools
from koban.pools.loader import load_pools
from koban.pools.reader import StateReader


class ConcurrentBackfillError(Exception):
    """Another process has extended the candles backward since this one started."""


async def backfill_candles(
    node: NodeClient, session_factory: SessionFactory, start_time: int, segment_block_count: int = SEGMENT_BLOCK_COUNT
) -> AsyncIterator[int]:
    """Add segments of blocks, newest first, until the candles reach `start_time` or the first block.

    Yield the time at which the candles begin: first as they were, and then after each committed segment.
    """
    finalized_block = await node.get_block("finalized")
    coverage = await get_or_create_coverage(session_factory, finalized_block.number)
    first_block = coverage.first_block
    first_timestamp = (await node.get_block(min(first_block, finalized_block.number))).timestamp
    yield first_timestamp

    replayer = None
    while first_block > 0 and first_timestamp > start_time:
        replayer = replayer or await _create_replayer(node)
        samples = await replayer.replay(range(max(0, first_block - segment_block_count), first_block))
        if not await extend_candles(session_factory, samples):
            raise ConcurrentBackfillError("another backfill is running on this database")
        first_block, first_timestamp = samples[0].block_number, samples[0].timestamp
        yield first_timestamp


async def _create_replayer(node: NodeClient) -> BlockReplayer:
    block = await node.get_block("latest")
    reader = StateReader(node, block.hash)
    return BlockReplayer(node, await load_pools(reader, await discover_pools(reader)), block)
