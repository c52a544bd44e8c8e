"""Samples past blocks from logs, with the same result as sampling them live."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Sequence

from koban.markets.feed_history import FeedHistory
from koban.markets.models import BlockSample
from koban.markets.rewind import copy_pool, rewind_pools
from koban.markets.sampling import sample_block
from koban.node.client import NodeClient
from koban.node.errors import NodeError
from koban.node.transport import split_into_chunks
from koban.node.types import Block, Log
from koban.pools.events import POOL_TOPICS, PoolEvent, decode_pool_log
from koban.pools.pool import Pool

# Keeps a response on mainnet under the nodes' limit of 20,000 logs, above which the request is repeated in halves.
BLOCKS_PER_REQUEST = 100


class BlockReplayer:
    """Works on its own copy of `pools`, which have the state of `block`. It is unusable after an exception."""

    def __init__(self, node: NodeClient, pools: Iterable[Pool], block: Block) -> None:
        self._node = node
        self._pools = {pool.address: copy_pool(pool) for pool in pools}
        self._block = block
        self._feed_history = FeedHistory(node)

    async def replay(self, block_numbers: Sequence[int]) -> list[BlockSample]:
        """Sample consecutive finalized blocks, which start no later than the block after the last one replayed."""
        await rewind_pools(self._node, self._pools, self._block.number, block_numbers[0] - 1)
        # Logs are fetched by number, so they match the pools only if the pools' block is still canonical.
        if (await self._node.get_block(self._block.number)).hash != self._block.hash:
            raise NodeError(f"block {self._block.number} was reorganized during the replay")

        samples = []
        for chunk in split_into_chunks(block_numbers, BLOCKS_PER_REQUEST):
            blocks = await self._node.get_blocks(chunk)
            logs = await self._node.get_logs(chunk[0], chunk[-1], list(self._pools), [POOL_TOPICS])
            await self._check_receipts_exist(blocks)
            await self._feed_history.load_since(blocks[0].timestamp)
            # In a thread, so that a long catch-up does not delay the worker's fills and payouts.
            samples += await asyncio.to_thread(self._sample_blocks, blocks, logs)
            self._block = blocks[-1]
        return samples

    async def _check_receipts_exist(self, blocks: list[Block]) -> None:
        """Some nodes answer eth_getLogs for pruned blocks with no logs, which would look like an idle market."""
        if oldest_block := next((block for block in blocks if block.transaction_hashes), None):
            await self._node.get_block_receipts(oldest_block)

    def _sample_blocks(self, blocks: list[Block], logs: list[Log]) -> list[BlockSample]:
        events_by_block: defaultdict[int, list[tuple[Pool, PoolEvent]]] = defaultdict(list)
        for log in logs:
            if event := decode_pool_log(log):
                events_by_block[log.block_number].append((self._pools[log.address], event))

        samples = []
        for block in blocks:
            events = events_by_block[block.number]
            for pool, event in events:
                pool.apply_event(event)
            priced_pools = [pool for pool in self._pools.values() if pool.get_mid_rate(pool.token0) > 0]
            samples.append(sample_block(block, priced_pools, events, self._feed_history.get_rates(block.timestamp)))
        return samples
