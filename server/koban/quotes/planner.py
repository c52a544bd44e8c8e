"""Chooses the routes of a swap, and splits the input where that gains more than its gas."""

import math
from collections.abc import Sequence
from operator import attrgetter
from typing import NamedTuple

from koban.pools.gas import MAX_SWAP_GAS, V2_HOP_GAS
from koban.pools.graph import Hop, PoolGraph
from koban.quotes.route import Route, calculate_net_output, simulate_route
from koban.quotes.search import find_best_route

MAX_ROUTE_COUNT = 3
# The input is allocated in parts of 5%.
PART_COUNT = 20
# An additional route is chosen by its result for a fifth of the input.
PROBE_DIVISOR = 5


class Increment(NamedTuple):
    """What a route would gain from one more part of the input. `route` is None if it cannot take that part."""

    added_output: int
    route: Route | None


def plan_routes(graph: PoolGraph, src_token: str, dst_token: str, src_amount: int) -> list[Route]:
    """Return pool-disjoint routes whose net output is at least the best single route's, or [] if none exists."""
    best_route = find_best_route(graph, src_token, dst_token, src_amount)
    if best_route is None:
        return []

    dst_per_gas = graph.get_gas_price(dst_token)
    routes = [best_route]
    for _ in range(MAX_ROUTE_COUNT - 1):
        if _sum_impact_losses(routes) < V2_HOP_GAS * dst_per_gas:
            break
        used_pools = {hop.pool for route in routes for hop in route.hops}
        additional_route = find_best_route(graph, src_token, dst_token, src_amount // PROBE_DIVISOR, used_pools)
        if additional_route is None:
            break
        split_routes = _allocate_input([route.hops for route in (*routes, additional_route)], src_amount)
        if not _is_improvement(split_routes, routes, dst_per_gas):
            break
        routes = split_routes
    return sorted(routes, key=lambda route: route.src_amount, reverse=True)


def _sum_impact_losses(routes: list[Route]) -> float:
    """Return the output that `routes` lose by moving their pools' prices, which is what a split can recover."""
    return sum(route.src_amount * math.prod(hop.max_rate for hop in route.hops) - route.dst_amount for route in routes)


def _allocate_input(paths: Sequence[tuple[Hop, ...]], src_amount: int) -> list[Route]:
    """Give each part to the path where it adds the most output, which is optimal because output is concave in input."""
    part_amount, remainder = divmod(src_amount, PART_COUNT)
    routes = [Route(hops, src_amount=0, dst_amount=0, gas=0) for hops in paths]
    routes[-1] = routes[-1]._replace(src_amount=remainder)
    increments = [_simulate_increment(route, part_amount) for route in routes]

    for _ in range(PART_COUNT):
        best_increment = max(increments, key=attrgetter("added_output"))
        if best_increment.route is None:
            return []
        index = increments.index(best_increment)
        routes[index] = best_increment.route
        increments[index] = _simulate_increment(best_increment.route, part_amount)
    return [route for route in routes if route.src_amount > 0]


def _simulate_increment(route: Route, part_amount: int) -> Increment:
    larger_route = simulate_route(route.hops, route.src_amount + part_amount)
    return Increment(larger_route.dst_amount - route.dst_amount if larger_route else -1, larger_route)


def _is_improvement(split_routes: list[Route], current_routes: list[Route], dst_per_gas: float) -> bool:
    return (
        len(split_routes) > 1
        and all(route.dst_amount > 0 for route in split_routes)
        and sum(route.gas for route in split_routes) <= MAX_SWAP_GAS
        and calculate_net_output(split_routes, dst_per_gas) > calculate_net_output(current_routes, dst_per_gas)
    )
