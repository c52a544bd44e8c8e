"""The pools of one block as a graph whose nodes are tokens."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from koban.catalog.contracts import CONTRACTS
from koban.node.types import Block
from koban.pools.fees import FEE_DENOMINATOR
from koban.pools.pool import Pool
from koban.pools.v3_pool import NEARBY_PRICE_RATIO, NEARBY_SHARE_OF_DEPTH
from koban.pools.valuation import value_tokens


class Hop(NamedTuple):
    """One direction through a pool."""

    pool: Pool
    src_token: str
    dst_token: str
    max_rate: float
    """The mid rate less the pool's fee. No amount gets a better rate."""
    dst_depth: float

    def estimate_max_output(self, src_amount: int) -> float:
        """Return an optimistic output for `src_amount`, far more cheaply than the pool can simulate it."""
        output = src_amount * self.max_rate
        nearby_output = self.dst_depth * NEARBY_SHARE_OF_DEPTH
        if output <= nearby_output:
            return output
        # Beyond its nearby liquidity a pool pays at least 2% less. The cap is exact for V2 and a heuristic for V3.
        return min(nearby_output + (output - nearby_output) / NEARBY_PRICE_RATIO, self.dst_depth)


class PoolGraph:
    """Valid until the next `await`: the pools are the registry's, which the next block changes in place."""

    def __init__(self, pools: Iterable[Pool], block: Block, priority_fee_wei: int = 0) -> None:
        self.pools = list(pools)
        self.block = block
        self.priority_fee_wei = priority_fee_wei
        self.valuations = value_tokens(self.pools, CONTRACTS.weth)
        # Indexed by source token, then destination token. Each list starts with the deepest pool.
        self.hops: defaultdict[str, dict[str, list[Hop]]] = defaultdict(dict)

        hops = [_create_hop(pool, token) for pool in self.pools for token in (pool.token0, pool.token1)]
        for hop in sorted(hops, key=lambda hop: hop.dst_depth, reverse=True):
            self.hops[hop.src_token].setdefault(hop.dst_token, []).append(hop)
        self.connectors = {token: self._rank_connectors(token) for token in self.valuations}

    def get_gas_price(self, token: str) -> float:
        """Return the price of one unit of gas in base units of `token`."""
        return (self.block.base_fee_per_gas + self.priority_fee_wei) / self.valuations[token].rate

    def _rank_connectors(self, token: str) -> list[str]:
        """Return the neighbors of `token` that lead on to another token, those with the deepest pools first."""
        depths = {
            neighbor: sum(hop.dst_depth for hop in hops) * self.valuations[neighbor].rate
            for neighbor, hops in self.hops[token].items()
            if neighbor in self.valuations and len(self.hops[neighbor]) > 1
        }
        return sorted(depths, key=lambda neighbor: depths[neighbor], reverse=True)


def _create_hop(pool: Pool, src_token: str) -> Hop:
    max_rate = pool.get_mid_rate(src_token) * (1 - pool.fee / FEE_DENOMINATOR)
    dst_token = pool.get_other_token(src_token)
    return Hop(pool, src_token, dst_token, max_rate, pool.get_depth(dst_token))
