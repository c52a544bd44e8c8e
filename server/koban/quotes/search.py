"""Search for the best single route: Bellman-Ford over three rounds, on exact outputs net of gas."""

import math
import sys
from collections.abc import Container

from koban.pools.gas import MAX_SWAP_GAS, V2_HOP_GAS
from koban.pools.graph import Hop, PoolGraph
from koban.pools.pool import Pool
from koban.quotes.route import Route

MAX_HOP_COUNT = 3
# A route may pass through this many of each end's most liquid neighbors, so the work does not grow with the market.
CONNECTORS_PER_TOKEN = 4


class RouteSelector:
    """Keeps the route with the highest output net of gas that the search has found to one token."""

    def __init__(self, gas_price: float) -> None:
        self.route: Route | None = None
        self._net_output = -math.inf
        self._gas_price = gas_price

    def try_hops(self, route: Route, hops: list[Hop], excluded_pools: Container[Pool]) -> None:
        """Try `route` followed by each of `hops`. Only a hop that could beat the best route is simulated."""
        min_gas_cost = (route.gas + V2_HOP_GAS) * self._gas_price
        for hop in hops:
            max_net_output = hop.estimate_max_output(route.dst_amount) - min_gas_cost
            if max_net_output <= self._net_output or hop.pool in excluded_pools:
                continue
            if result := hop.pool.simulate_swap(hop.src_token, route.dst_amount):
                dst_amount, hop_gas = result
                self._keep_if_better(route, hop, dst_amount, route.gas + hop_gas)

    def _keep_if_better(self, route: Route, hop: Hop, dst_amount: int, gas: int) -> None:
        # A route with no output ranks last, however little gas it uses.
        net_output = dst_amount - gas * self._gas_price if dst_amount > 0 else -sys.float_info.max
        if net_output > self._net_output and gas <= MAX_SWAP_GAS:
            self.route = Route((*route.hops, hop), route.src_amount, dst_amount, gas)
            self._net_output = net_output


def find_best_route(
    graph: PoolGraph, src_token: str, dst_token: str, src_amount: int, excluded_pools: Container[Pool] = ()
) -> Route | None:
    """Return None if every route would run out of liquidity."""
    neighbors = graph.connectors[src_token][:CONNECTORS_PER_TOKEN] + graph.connectors[dst_token][:CONNECTORS_PER_TOKEN]
    selectors = {
        token: RouteSelector(graph.get_gas_price(token)) for token in [dst_token, *neighbors] if token != src_token
    }
    routes_by_token = {src_token: Route(hops=(), src_amount=src_amount, dst_amount=src_amount, gas=0)}

    for hop_count in range(1, MAX_HOP_COUNT + 1):
        targets = selectors if hop_count < MAX_HOP_COUNT else [dst_token]
        for token, route in routes_by_token.items():
            for target in targets:
                if hops := graph.hops[token].get(target):
                    selectors[target].try_hops(route, hops, excluded_pools)
        routes_by_token = {
            token: selector.route
            for token, selector in selectors.items()
            if token != dst_token and selector.route and len(selector.route.hops) == hop_count
        }
    return selectors[dst_token].route
