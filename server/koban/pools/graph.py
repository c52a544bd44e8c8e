"""The pools of one block as a graph whose nodes are tokens."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from koban.catalog.contracts import CONTRACTS
from koban.node.types import Block
from koban.pools.fees import FEE_DENOMINATOR
from koban.pools.pool import Pool
from koban.pools.valuation import value_tokens


class Hop(NamedTuple):
    """One direction through a pool."""

    pool: Pool
    src_token: str
    dst_token: str
    max_rate: float
    """The mid rate less the pool's fee. No amount gets a better rate."""


class PoolGraph:
    """Valid until the next `await`: the pools are the registry's, which the next block changes in place."""

    def __init__(self, pools: Iterable[Pool], block: Block) -> None:
        self.pools = list(pools)
        self.block = block
        self.valuations = value_tokens(self.pools, CONTRACTS.weth)
        # Indexed by source token, then destination token. Each list is in descending order of `max_rate`.
        self.hops: defaultdict[str, dict[str, list[Hop]]] = defaultdict(dict)

        hops = [_create_hop(pool, token) for pool in self.pools for token in (pool.token0, pool.token1)]
        for hop in sorted(hops, key=lambda hop: hop.max_rate, reverse=True):
            self.hops[hop.src_token].setdefault(hop.dst_token, []).append(hop)


def _create_hop(pool: Pool, src_token: str) -> Hop:
    max_rate = pool.get_mid_rate(src_token) * (1 - pool.fee / FEE_DENOMINATOR)
    return Hop(pool, src_token, pool.get_other_token(src_token), max_rate)
