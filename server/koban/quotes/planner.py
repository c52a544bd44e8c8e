"""Chooses the routes of a swap, and splits the input where that gains more than its gas."""

import math

from koban.pools.gas import MAX_SWAP_GAS, V2_HOP_GAS
from koban.pools.graph import Hop, PoolGraph
from koban.quotes.route import Route, calculate_net_output, simulate_route, sum_outputs
from koban.quotes.search import find_best_route

MAX_ROUTE_COUNT = 3
# The input is allocated in parts of 5%.
PART_COUNT = 20
# An additional route is chosen by its result for a fifth of the input.
PROBE_DIVISOR = 5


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
        split_routes = _add_route(routes, additional_route.hops, src_amount // PART_COUNT)
        if not _is_improvement(split_routes, routes, dst_per_gas):
            break
        routes = split_routes
    return sorted(routes, key=lambda route: route.src_amount, reverse=True)


def _sum_impact_losses(routes: list[Route]) -> float:
    """Return the output that `routes` lose by moving their pools' prices, which is what a split can recover."""
    return sum(route.src_amount * math.prod(hop.max_rate for hop in route.hops) - route.dst_amount for route in routes)


def _add_route(routes: list[Route], hops: tuple[Hop, ...], part_amount: int) -> list[Route]:
    """Move parts of the input to a new route along `hops` for as long as that raises the total output.

    Output is concave in input, so the first maximum is the global one.
    """
    split_routes = [*routes, Route(hops, src_amount=0, dst_amount=0, gas=0)]
    total_output = sum_outputs(routes)
    while True:
        candidates = [_move_part(split_routes, index, part_amount) for index in range(len(split_routes) - 1)]
        best_candidate = max(candidates, key=sum_outputs, default=[])
        candidate_output = sum_outputs(best_candidate)
        if candidate_output <= total_output:
            return split_routes
        split_routes, total_output = best_candidate, candidate_output


def _move_part(routes: list[Route], index: int, part_amount: int) -> list[Route]:
    """Return `routes` with one part moved from `index` to the last route, or [] if that route cannot take it."""
    source, target = routes[index], routes[-1]
    # A route's last part includes the remainder of the division into parts.
    moved_amount = part_amount if source.src_amount >= 2 * part_amount else source.src_amount
    reduced_source = simulate_route(source.hops, source.src_amount - moved_amount)
    enlarged_target = simulate_route(target.hops, target.src_amount + moved_amount)
    if reduced_source is None or enlarged_target is None:
        return []
    moved_routes = [*routes[:index], reduced_source, *routes[index + 1 : -1], enlarged_target]
    return [route for route in moved_routes if route.src_amount > 0]


def _is_improvement(split_routes: list[Route], current_routes: list[Route], dst_per_gas: float) -> bool:
    return (
        all(route.dst_amount > 0 for route in split_routes)
        and sum(route.gas for route in split_routes) <= MAX_SWAP_GAS
        and calculate_net_output(split_routes, dst_per_gas) > calculate_net_output(current_routes, dst_per_gas)
    )
