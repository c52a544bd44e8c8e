from collections.abc import Sequence
from typing import NamedTuple

from koban.pools.graph import Hop


class Route(NamedTuple):
    """A path of hops, with the exact result of sending `src_amount` along it."""

    hops: tuple[Hop, ...]
    src_amount: int
    dst_amount: int
    gas: int


def simulate_route(hops: tuple[Hop, ...], src_amount: int) -> Route | None:
    """Return the route along `hops`, or None if one of its pools would run out of liquidity."""
    amount, total_gas = src_amount, 0
    for hop in hops:
        result = hop.pool.simulate_swap(hop.src_token, amount)
        if result is None:
            return None
        amount, gas = result
        total_gas += gas
    return Route(hops, src_amount, amount, total_gas)


def sum_outputs(routes: Sequence[Route]) -> int:
    return sum(route.dst_amount for route in routes)


def calculate_net_output(routes: Sequence[Route], dst_per_gas: float) -> float:
    """Return the output less the cost of gas. `dst_per_gas` is the gas price in base units of the output token."""
    return sum(route.dst_amount - route.gas * dst_per_gas for route in routes)
