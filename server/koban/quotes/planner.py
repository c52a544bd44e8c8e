"""Chooses the routes of a swap, and splits the input where that gains more than its gas."""

import math
from collections.abc import Sequence

from koban.pools.gas import MAX_SWAP_GAS, V2_HOP_GAS
from koban.pools.graph import Hop, PoolGraph
from koban.quotes.route import Route, calculate_net_output, simulate_route
from koban.quotes.search import find_routes

MAX_ROUTE_COUNT = 3
# The input is allocated in parts of 5%.
PART_COUNT = 20
# An additional route is chosen by its result for a fifth of the input.
PROBE_DIVISOR = 5


def plan_routes(graph: PoolGraph, src_token: str, dst_token: str, src_amount: int, dst_per_gas: float) -> list[Route]:
    """Return pool-disjoint routes whose net output is at least the best single route's, or [] if none exists."""
    best_route = _select_best_route(find_routes(graph, src_token, dst_token, src_amount), dst_per_gas)
    if best_route is None:
        return []

    routes = [best_route]
    for _ in range(MAX_ROUTE_COUNT - 1):
        if _sum_impact_losses(routes) < V2_HOP_GAS * dst_per_gas:
            break
        used_pools = {hop.pool for route in routes for hop in route.hops}
        candidates = find_routes(graph, src_token, dst_token, src_amount // PROBE_DIVISOR, used_pools)
        additional_route = _select_best_route(candidates, dst_per_gas)
        if additional_route is None:
            break
        split_routes = _allocate_input([route.hops for route in (*routes, additional_route)], src_amount)
        if not _is_improvement(split_routes, routes, dst_per_gas):
            break
        routes = split_routes
    return sorted(routes, key=lambda route: route.src_amount, reverse=True)


def _select_best_route(routes: list[Route], dst_per_gas: float) -> Route | None:
    """Rank by net output. A route with no output comes last, however little gas it uses."""
    return max(
        routes, key=lambda route: (route.dst_amount > 0, calculate_net_output([route], dst_per_gas)), default=None
    )


def _sum_impact_losses(routes: list[Route]) -> float:
    """Return the output that `routes` lose by moving their pools' prices, which is what a split can recover."""
    return sum(route.src_amount * math.prod(hop.max_rate for hop in route.hops) - route.dst_amount for route in routes)


def _allocate_input(paths: Sequence[tuple[Hop, ...]], src_amount: int) -> list[Route]:
    """Give each part to the path where it adds the most output, which is optimal because output is concave in input."""
    part_amount, remainder = divmod(src_amount, PART_COUNT)
    routes = {hops: Route(hops, src_amount=0, dst_amount=0, gas=0) for hops in paths}
    next_routes = {hops: simulate_route(hops, part_amount + remainder) for hops in paths}

    for part_index in range(PART_COUNT):
        candidates = [route for route in next_routes.values() if route is not None]
        if not candidates:
            return []
        chosen = max(candidates, key=lambda route: route.dst_amount - routes[route.hops].dst_amount)
        routes[chosen.hops] = chosen
        # Only the first part includes the remainder, so every path needs a new candidate after it.
        for hops in paths if part_index == 0 else [chosen.hops]:
            next_routes[hops] = simulate_route(hops, routes[hops].src_amount + part_amount)
    return [route for route in routes.values() if route.src_amount > 0]


def _is_improvement(split_routes: list[Route], current_routes: list[Route], dst_per_gas: float) -> bool:
    return (
        len(split_routes) > 1
        and all(route.dst_amount > 0 for route in split_routes)
        and sum(route.gas for route in split_routes) <= MAX_SWAP_GAS
        and calculate_net_output(split_routes, dst_per_gas) > calculate_net_output(current_routes, dst_per_gas)
    )
