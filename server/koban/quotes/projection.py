"""What the pools allow beyond one quote: their state after it, and the best rate for any amount."""

from collections.abc import Iterable

from koban.pools.graph import PoolGraph
from koban.pools.pool import Pool
from koban.quotes.schemas import QuoteHop, QuoteRoute
from koban.quotes.search import MAX_HOP_COUNT
from koban.quotes.service import get_pool_token


def apply_routes(graph: PoolGraph, routes: Iterable[QuoteRoute]) -> PoolGraph:
    """Return the graph that follows the execution of `routes`, which were quoted on `graph`. It is left unchanged."""
    swapped_pools: dict[Pool, Pool] = {}
    for route in routes:
        amount = route.src_amount
        for hop in route.hops:
            pool = get_pool(graph, hop)
            result = pool.simulate_swap(hop.src_token, amount)
            if result is None:
                raise ValueError("routes exceed the liquidity of graph")
            swapped_pools[pool] = pool.copy_after_swap(hop.src_token, amount)
            amount, _gas = result
    return PoolGraph((swapped_pools.get(pool, pool) for pool in graph.pools), graph.block, graph.priority_fee_wei)


def calculate_max_rates(graph: PoolGraph, src_token: str) -> dict[str, float]:
    """Return, by pool token, an upper bound on the output per unit of `src_token` that any quote can have."""
    max_rates = {get_pool_token(src_token): 1.0}
    for _ in range(MAX_HOP_COUNT):
        for token, rate in list(max_rates.items()):
            for next_token, hops in graph.hops[token].items():
                max_rates[next_token] = max(max_rates.get(next_token, 0.0), *(rate * hop.max_rate for hop in hops))
    return max_rates


def get_pool(graph: PoolGraph, quote_hop: QuoteHop) -> Pool:
    pools = (hop.pool for hop in graph.hops[quote_hop.src_token][quote_hop.dst_token])
    return next(pool for pool in pools if pool.protocol == quote_hop.protocol and pool.fee == quote_hop.fee)
