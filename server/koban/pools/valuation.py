"""Market rates of tokens, taken from their deepest pools."""

import heapq
import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from koban.pools.pool import Pool


@dataclass(frozen=True, slots=True)
class Valuation:
    rate: float
    """Base units of the base token per base unit of the valued token."""
    depth: float
    """Depth of the shallowest pool between the two tokens, in base units of the base token."""
    pool: Pool | None
    """The pool whose mid price values the token. None for the base token."""


def value_tokens(pools: Iterable[Pool], base_token: str) -> dict[str, Valuation]:
    """Value every token that two-sided liquidity connects to `base_token`.

    This is Prim's algorithm for the maximum spanning tree by depth, so an empty or mispriced shallow pool never sets
    a rate where a deeper pool exists.
    """
    pools_by_token: defaultdict[str, list[Pool]] = defaultdict(list)
    for pool in pools:
        pools_by_token[pool.token0].append(pool)
        pools_by_token[pool.token1].append(pool)

    valuations: dict[str, Valuation] = {}
    # Entries sort by descending depth. The pool's address breaks ties.
    heap = [(-math.inf, "", base_token, Valuation(rate=1.0, depth=math.inf, pool=None))]
    while heap:
        _, _, token, valuation = heapq.heappop(heap)
        if token in valuations:
            continue
        valuations[token] = valuation

        for pool in pools_by_token[token]:
            other_token = pool.get_other_token(token)
            if other_token in valuations:
                continue
            rate = pool.get_mid_rate(other_token) * valuation.rate
            # The lesser side counts, because moving a price through a range without liquidity costs nothing.
            depth = min(pool.get_depth(token) * valuation.rate, pool.get_depth(other_token) * rate)
            if depth > 0:
                candidate = Valuation(rate, min(depth, valuation.depth), pool)
                heapq.heappush(heap, (-depth, pool.address, other_token, candidate))
    return valuations
