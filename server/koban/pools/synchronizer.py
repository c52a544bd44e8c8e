"""Keeps a `PoolRegistry` at the chain's head."""

from collections.abc import Sequence

from koban.node.client import NodeClient
from koban.node.fees import fetch_fees
from koban.node.follower import BlockUpdate
from koban.node.types import Log
from koban.pools.discovery import decode_created_pool, discover_pools
from koban.pools.events import decode_pool_log
from koban.pools.loader import load_pools
from koban.pools.pool import Pool
from koban.pools.reader import StateReader
from koban.pools.registry import PoolRegistry


class PoolSynchronizer:
    def __init__(self, node: NodeClient, registry: PoolRegistry) -> None:
        self._node = node
        self._registry = registry

    async def apply_block(self, update: BlockUpdate) -> None:
        """Bring the pools to `update.block`. Only a reset or a reorganization reads from the node."""
        reader = StateReader(self._node, update.block.hash)
        loaded_pools: list[Pool] = []
        # Quotes are refused until the pools are consistent again.
        self._registry.block = None

        if update.is_reset:
            loaded_pools = await load_pools(reader, await discover_pools(reader))
            self._registry.pools.clear()
        elif update.orphaned_blocks:
            orphaned_logs = [log for orphaned_block in update.orphaned_blocks for log in orphaned_block.logs]
            self._remove_created_pools(orphaned_logs)
            loaded_pools = await load_pools(reader, self._list_emitting_pools(orphaned_logs))

        self._apply_logs(update.logs, {pool.address: pool for pool in loaded_pools})
        self._registry.block = update.block

    async def update_priority_fee(self, update: BlockUpdate) -> None:
        """Record the tip at which routes are ranked. As a block step of its own, its failure reloads no pool."""
        if update.is_head:
            self._registry.priority_fee_wei = (await fetch_fees(self._node)).normal.max_priority_fee_per_gas

    def _remove_created_pools(self, logs: Sequence[Log]) -> None:
        for log in logs:
            if created_pool := decode_created_pool(log):
                del self._registry.pools[created_pool.address]

    def _list_emitting_pools(self, logs: Sequence[Log]) -> list[Pool]:
        addresses = {log.address for log in logs}
        return [pool for pool in self._registry.pools.values() if pool.address in addresses]

    def _apply_logs(self, logs: Sequence[Log], loaded_pools: dict[str, Pool]) -> None:
        """Apply one block's logs to all pools but `loaded_pools`, whose state already includes them."""
        pools = self._registry.pools
        pools.update(loaded_pools)
        self._registry.block_events = []

        for log in logs:
            if created_pool := decode_created_pool(log):
                pools.setdefault(created_pool.address, created_pool)
            elif log.address in pools and (event := decode_pool_log(log)):
                self._registry.block_events.append((pools[log.address], event))
                if log.address not in loaded_pools:
                    pools[log.address].apply_event(event)
