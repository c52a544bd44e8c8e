"""Upper bounds on a quote, which rule out most orders for a small fraction of a quote's cost."""

import heapq
import math
from collections.abc import Iterator
from functools import cache, partial
from itertools import chain, count, islice

from koban.pools.graph import Hop, PoolGraph
from koban.quotes.projection import calculate_max_rates
from koban.quotes.service import get_pool_token

PART_COUNT = 16
MAX_LEAF_NEIGHBOR_COUNT = 4
# Keeps a floating-point bound above the exact value.
ROUNDING_MARGIN = 1 + 1e-9


class QuoteBounds:
    def __init__(self, graph: PoolGraph) -> None:
        self._graph = graph
        self._search_max_rates = cache(partial(calculate_max_rates, graph))
        self.get_max_rate = cache(self._calculate_max_rate)

    def calculate_max_output(self, src_token: str, dst_token: str, src_amount: int) -> float:
        """Return a bound that also counts the price impact in the pools of whichever token has fewer.

        Any split of the input over those n pools gives each some whole parts and a remainder. The remainders add up to
        at most n - 1 parts, which get at most the best marginal rate. The others gain at most the best parts' outputs.
        """
        hops = self._list_bottleneck_hops(get_pool_token(src_token), get_pool_token(dst_token))
        remainder_part_count = len(hops) - 1
        if remainder_part_count >= PART_COUNT:
            return math.inf

        part_amount = src_amount / PART_COUNT
        part_outputs_by_hop = []
        max_rate = rounding_error = 0.0
        for hop in hops:
            rate_before = self.get_max_rate(src_token, hop.src_token)
            rate_after = self.get_max_rate(hop.dst_token, dst_token)
            part_outputs_by_hop.append(iterate_part_outputs(hop, part_amount * rate_before, rate_after))
            max_rate = max(max_rate, rate_before * hop.max_rate * rate_after)
            # A pool rounds each part's input and output to whole base units.
            rounding_error += PART_COUNT * (hop.max_rate + 1) * rate_after

        best_outputs = islice(heapq.merge(*part_outputs_by_hop, reverse=True), PART_COUNT - remainder_part_count)
        return sum(best_outputs) + remainder_part_count * part_amount * max_rate + rounding_error

    def _calculate_max_rate(self, src_token: str, dst_token: str) -> float:
        """Return a bound on the marginal rate after pool fees. No amount gets a better rate."""
        src_token, dst_token = get_pool_token(src_token), get_pool_token(dst_token)
        hops_by_neighbor = self._graph.hops[src_token]
        if len(hops_by_neighbor) > MAX_LEAF_NEIGHBOR_COUNT:
            return self._search_max_rates(src_token).get(dst_token, 0.0) * ROUNDING_MARGIN

        # Most tokens have pools with only a few hub tokens, whose searches they can share.
        max_rate = 1.0 if src_token == dst_token else 0.0
        for hop in chain.from_iterable(hops_by_neighbor.values()):
            max_rate = max(max_rate, hop.max_rate * self._search_max_rates(hop.dst_token).get(dst_token, 0.0))
        return max_rate * ROUNDING_MARGIN

    def _list_bottleneck_hops(self, src_token: str, dst_token: str) -> list[Hop]:
        """Return every route's possible first hops, or every route's possible last hops."""
        hops = self._graph.hops
        if len(hops[src_token]) <= len(hops[dst_token]):
            return [hop for neighbor in hops[src_token] for hop in hops[src_token][neighbor]]
        return [hop for neighbor in hops[dst_token] for hop in hops[neighbor][dst_token]]


def iterate_part_outputs(hop: Hop, part_amount: float, rate_after: float) -> Iterator[float]:
    """Yield what each further `part_amount` through `hop` adds to the final output. The values do not increase."""
    total_output, part_output = 0.0, part_amount * hop.max_rate
    for part_count in count(1):
        # Where the liquidity runs out, the previous part's output is still a bound.
        if result := hop.pool.simulate_swap(hop.src_token, math.ceil(part_count * part_amount)):
            part_output = result[0] - total_output
        total_output += part_output
        yield part_output * rate_after
