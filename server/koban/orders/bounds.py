"""Upper bounds on a quote, which rule out most orders for a small fraction of a quote's cost."""

import heapq
import math
from itertools import pairwise

from koban.pools.graph import Hop, PoolGraph
from koban.quotes.projection import calculate_max_rates
from koban.quotes.service import get_pool_token

PART_COUNT = 12


class QuoteBounds:
    def __init__(self, graph: PoolGraph) -> None:
        self._graph = graph
        self._max_rates_by_src: dict[str, dict[str, float]] = {}

    def get_max_rate(self, src_token: str, dst_token: str) -> float:
        """Return the best marginal rate after pool fees. No amount gets a better rate."""
        if src_token not in self._max_rates_by_src:
            self._max_rates_by_src[src_token] = calculate_max_rates(self._graph, src_token)
        return self._max_rates_by_src[src_token].get(get_pool_token(dst_token), 0.0)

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
        part_outputs: list[float] = []
        max_rate = rounding_error = 0.0
        for hop in hops:
            rate_before = self.get_max_rate(src_token, hop.src_token)
            rate_after = self.get_max_rate(hop.dst_token, dst_token)
            part_outputs += [output * rate_after for output in list_part_outputs(hop, part_amount * rate_before)]
            max_rate = max(max_rate, rate_before * hop.max_rate * rate_after)
            # A pool rounds its input and its output to whole base units.
            rounding_error += 2 * (hop.max_rate + 1) * rate_after

        best_outputs = heapq.nlargest(PART_COUNT - remainder_part_count, part_outputs)
        return sum(best_outputs) + remainder_part_count * part_amount * max_rate + rounding_error

    def _list_bottleneck_hops(self, src_token: str, dst_token: str) -> list[Hop]:
        """Return every route's possible first hops, or every route's possible last hops."""
        hops = self._graph.hops
        if len(hops[src_token]) <= len(hops[dst_token]):
            return [hop for neighbor in hops[src_token] for hop in hops[src_token][neighbor]]
        return [hop for neighbor in hops[dst_token] for hop in hops[neighbor][dst_token]]


def list_part_outputs(hop: Hop, part_amount: float) -> list[float]:
    """Return what each further `part_amount` adds to the output of `hop`, or a bound once its liquidity runs out."""
    totals = [0]
    for part_count in range(1, PART_COUNT + 1):
        result = hop.pool.simulate_swap(hop.src_token, math.ceil(part_count * part_amount))
        totals.append(result[0] if result else totals[-1] + math.ceil(part_amount * hop.max_rate))
    return [total - previous_total for previous_total, total in pairwise(totals)]
