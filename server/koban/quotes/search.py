"""Search for single routes: Bellman-Ford by hop count, with a Pareto front of output and gas at each token."""

from collections import defaultdict
from collections.abc import Container

from koban.pools.gas import MAX_SWAP_GAS
from koban.pools.graph import Hop, PoolGraph
from koban.pools.pool import Pool
from koban.quotes.route import Route


def find_routes(
    graph: PoolGraph, src_token: str, dst_token: str, src_amount: int, excluded_pools: Container[Pool] = ()
) -> list[Route]:
    """Return the routes of up to three hops that no other route beats on both output and gas.

    A pool's output grows with its input, so a partial route that reaches a token with less output for more gas than
    another cannot be the start of the best route, whatever the gas price.
    """
    # After each hop, the tokens from which `dst_token` is still within reach.
    targets_by_hop = [graph.hops[src_token].keys(), {dst_token, *graph.hops[dst_token]} - {src_token}, {dst_token}]
    fronts: defaultdict[str, list[Route]] = defaultdict(list)
    fronts[src_token] = [Route(hops=(), src_amount=src_amount, dst_amount=src_amount, gas=0)]

    for hop_count, targets in enumerate(targets_by_hop):
        partial_routes = [
            (token, route)
            for token, front in fronts.items()
            for route in front
            if token != dst_token and len(route.hops) == hop_count
        ]
        for token, route in partial_routes:
            hops_by_target = graph.hops[token]
            for target in hops_by_target.keys() & targets:
                for hop in hops_by_target[target]:
                    if hop.pool not in excluded_pools:
                        _extend_route(route, hop, fronts[target])
    return fronts[dst_token]


def _extend_route(route: Route, hop: Hop, front: list[Route]) -> None:
    """Add `route` followed by `hop` to `front`, unless a route in `front` is at least as good."""
    if _is_dominated(front, route.dst_amount * hop.max_rate, route.gas + hop.pool.min_gas):
        return
    result = hop.pool.simulate_swap(hop.src_token, route.dst_amount)
    if result is None:
        return

    dst_amount, hop_gas = result
    gas = route.gas + hop_gas
    if gas <= MAX_SWAP_GAS and not _is_dominated(front, dst_amount, gas):
        front[:] = [other for other in front if other.dst_amount > dst_amount or other.gas < gas]
        front.append(Route((*route.hops, hop), route.src_amount, dst_amount, gas))


def _is_dominated(front: list[Route], dst_amount: float, gas: int) -> bool:
    return any(route.dst_amount >= dst_amount and route.gas <= gas for route in front)
