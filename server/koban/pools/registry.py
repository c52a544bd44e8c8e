"""The pools that this process holds, and the block whose state they have."""

from koban.errors import ApiError
from koban.node.types import Block
from koban.pools.events import PoolEvent
from koban.pools.graph import PoolGraph
from koban.pools.pool import Pool


class PoolRegistry:
    def __init__(self, max_block_age_seconds: float) -> None:
        self.pools: dict[str, Pool] = {}
        # None until the first load, and while pools are reloaded.
        self.block: Block | None = None
        self.block_events: list[tuple[Pool, PoolEvent]] = []
        self.priority_fee_wei = 0
        self._max_block_age_seconds = max_block_age_seconds
        self._graph: PoolGraph | None = None

    def get_current_block(self) -> Block:
        if self.block is None or self.block.age_seconds > self._max_block_age_seconds:
            raise ApiError(503, "pools_stale", "Live prices are unavailable right now. Try again in a moment.")
        return self.block

    def get_graph(self) -> PoolGraph:
        """Return the current block's graph, which is built on first use."""
        block = self.get_current_block()
        if self._graph is None or self._graph.block is not block:
            self._graph = PoolGraph(self.pools.values(), block, self.priority_fee_wei)
        return self._graph
