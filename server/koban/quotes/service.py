import math

from koban.catalog.contracts import CONTRACTS
from koban.catalog.tokens import ETHER_ADDRESS, get_token
from koban.errors import ApiError
from koban.pools.fees import FEE_DENOMINATOR
from koban.pools.gas import TRANSACTION_GAS, WRAP_GAS
from koban.pools.graph import Hop, PoolGraph
from koban.quotes.planner import plan_routes
from koban.quotes.route import Route, sum_outputs
from koban.quotes.schemas import Quote, QuoteHop, QuoteRoute

BPS_DENOMINATOR = 10_000


def get_pool_token(token_address: str) -> str:
    """Return the ERC-20 that pools hold for a catalog token."""
    token = get_token(token_address)
    if not token.swappable:
        raise ApiError(422, "unsupported_token", f"{token.symbol} can't be swapped in Koban.")
    return CONTRACTS.weth if token.address == ETHER_ADDRESS else token.address


def create_quote(graph: PoolGraph, src_token: str, dst_token: str, src_amount: int) -> Quote:
    """Quote selling exactly `src_amount`. The output equals the on-chain result at the graph's block."""
    pool_src_token, pool_dst_token = get_pool_token(src_token), get_pool_token(dst_token)
    if src_token == dst_token:
        raise ApiError(422, "same_token", "Choose two different tokens.")

    if pool_src_token == pool_dst_token:
        # Ether and WETH convert one to one in the WETH contract.
        routes, dst_amount, price_impact_bps = [], src_amount, 0
    else:
        routes = _find_best_routes(graph, pool_src_token, pool_dst_token, src_amount)
        dst_amount = sum_outputs(routes)
        market_rate = graph.valuations[pool_src_token].rate / graph.valuations[pool_dst_token].rate
        price_impact_bps = _calculate_price_impact_bps(routes, market_rate)

    if dst_amount == 0:
        symbol = get_token(dst_token).symbol
        raise ApiError(422, "amount_too_small", f"This amount is too small to buy any {symbol}. Enter a larger one.")

    return Quote(
        src_token=src_token,
        dst_token=dst_token,
        src_amount=src_amount,
        dst_amount=dst_amount,
        routes=[_serialize_route(route) for route in routes],
        price_impact_bps=price_impact_bps,
        gas_estimate=TRANSACTION_GAS + sum(route.gas for route in routes) if routes else WRAP_GAS,
        block_number=graph.block.number,
    )


def _find_best_routes(graph: PoolGraph, src_token: str, dst_token: str, src_amount: int) -> list[Route]:
    if src_token not in graph.valuations or dst_token not in graph.valuations:
        raise ApiError(422, "no_route", "There is no market for this pair right now. Try another token.")

    routes = plan_routes(graph, src_token, dst_token, src_amount)
    if not routes:
        raise ApiError(422, "no_route", "There isn't enough liquidity for this swap. Try a smaller amount.")
    return routes


def _calculate_price_impact_bps(routes: list[Route], market_rate: float) -> int:
    """Compare with the market rate and not the routes' own mid prices, which would hide a mispriced pool."""
    input_after_fees = sum(
        route.src_amount * math.prod(1 - hop.pool.fee / FEE_DENOMINATOR for hop in route.hops) for route in routes
    )
    price_impact = 1 - sum_outputs(routes) / (input_after_fees * market_rate)
    return max(0, round(price_impact * BPS_DENOMINATOR))


def _serialize_route(route: Route) -> QuoteRoute:
    hops = [serialize_hop(hop) for hop in route.hops]
    return QuoteRoute(src_amount=route.src_amount, dst_amount=route.dst_amount, hops=hops)


def serialize_hop(hop: Hop) -> QuoteHop:
    return QuoteHop(protocol=hop.pool.protocol, src_token=hop.src_token, dst_token=hop.dst_token, fee=hop.pool.fee)
