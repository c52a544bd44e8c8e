"""Finds the open orders whose whole amount can trade at their target."""

import math
from collections.abc import Mapping

from sqlalchemy import ARRAY, ColumnElement, Numeric, String, literal
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.catalog.tokens import TOKENS
from koban.database import get_utc_now
from koban.errors import ApiError
from koban.orders.bounds import QuoteBounds
from koban.orders.models import LimitOrder
from koban.orders.settlement import RATE_SCALE, calculate_signed_output
from koban.orders.status import HAS_NO_SIGNED_FILL, IS_OPEN, lock_idle_orders, publish_order_events
from koban.pools.graph import PoolGraph
from koban.quotes.schemas import Quote
from koban.quotes.service import create_quote, get_pool_token

# Keeps a floating-point upper bound above the exact rate.
ROUNDING_MARGIN = 1 + 1e-9

SWAPPABLE_ADDRESSES = {token.address for token in TOKENS if token.swappable}

# A source token and a destination token.
Pair = tuple[str, str]


async def list_open_pairs(session: AsyncSession, graph: PoolGraph) -> list[Pair]:
    """Return the pairs of the open orders, except where a token has since lost its listing or its pools."""
    tradable_tokens = {address for address in SWAPPABLE_ADDRESSES if get_pool_token(address) in graph.valuations}
    pairs = await session.exec(select(LimitOrder.src_token, LimitOrder.dst_token).where(IS_OPEN).distinct())
    return [(src_token, dst_token) for src_token, dst_token in pairs if {src_token, dst_token} <= tradable_tokens]


def build_target_condition(rates: Mapping[Pair, float]) -> ColumnElement[bool]:
    """Return a condition that holds for each order whose target is at most its pair's rate."""
    rate_table = (
        func.unnest(
            literal([src_token for src_token, _ in rates], ARRAY(String)),
            literal([dst_token for _, dst_token in rates], ARRAY(String)),
            literal([math.ceil(rate * ROUNDING_MARGIN * RATE_SCALE) for rate in rates.values()], ARRAY(Numeric)),
        )
        .table_valued("src_token", "dst_token", "rate")
        .render_derived()
    )
    return and_(
        rate_table.c.src_token == LimitOrder.src_token,
        rate_table.c.dst_token == LimitOrder.dst_token,
        rate_table.c.rate >= LimitOrder.target_rate,
    )


async def list_candidates(session: AsyncSession, graph: PoolGraph) -> list[LimitOrder]:
    """Return the orders that are worth a quote, because no upper bound shows that it would miss the target.

    Orders that were already attempted come last, so that none can keep another waiting.
    """
    bounds = QuoteBounds(graph)
    max_rates = {pair: bounds.get_max_rate(*pair) for pair in await list_open_pairs(session, graph)}
    orders = await session.exec(
        select(LimitOrder)
        .where(IS_OPEN, HAS_NO_SIGNED_FILL, LimitOrder.expires_at > get_utc_now(), build_target_condition(max_rates))
        .order_by(col(LimitOrder.attempted_at).nulls_first(), col(LimitOrder.created_at))
    )
    return [order for order in orders if is_within_output_bound(bounds, order)]


def is_within_output_bound(bounds: QuoteBounds, order: LimitOrder) -> bool:
    max_output = bounds.calculate_max_output(order.src_token, order.dst_token, order.src_amount)
    return max_output * ROUNDING_MARGIN >= calculate_signed_output(order)


def find_executable_quote(graph: PoolGraph, order: LimitOrder) -> Quote | None:
    """Return the quote for the order's whole amount if it reaches the target."""
    try:
        quote = create_quote(graph, order.src_token, order.dst_token, order.src_amount)
    except ApiError:
        # No route can take the amount in this block.
        return None
    return quote if quote.dst_amount >= calculate_signed_output(order) else None


async def mark_touched_orders(session: AsyncSession, graph: PoolGraph) -> None:
    """Record that the mid rate has reached an order's target, so that the app can explain why it is still open."""
    mid_rates = {
        (src, dst): graph.valuations[get_pool_token(src)].rate / graph.valuations[get_pool_token(dst)].rate
        for src, dst in await list_open_pairs(session, graph)
    }
    orders = await lock_idle_orders(session, col(LimitOrder.touched_at).is_(None), build_target_condition(mid_rates))
    for order in orders:
        order.touched_at = graph.block.mined_at
    await publish_order_events(session, orders)
