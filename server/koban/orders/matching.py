"""Finds the open orders whose whole amount can trade at their target.

Three filters run in order of cost, and none rejects an executable order: a query on the pair's best rate, an upper
bound on the order's output, and a quote.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, Double, Numeric, String, cast, column, literal
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.catalog.tokens import TOKENS
from koban.database import get_utc_now, is_any_of
from koban.errors import ApiError
from koban.orders.bounds import QuoteBounds
from koban.orders.models import LimitOrder
from koban.orders.settlement import RATE_SCALE
from koban.orders.status import HAS_NO_SIGNED_FILL, IS_OPEN, lock_idle_orders, publish_order_events
from koban.pools.graph import PoolGraph
from koban.quotes.schemas import Quote
from koban.quotes.service import create_quote, get_pool_token

# A source token and a destination token.
Pair = tuple[str, str]


class PairRates(NamedTuple):
    """On the scale of `target_rate`. `max_rate` is the best marginal rate after pool fees."""

    mid_rate: float
    max_rate: float


class OrderSummary(NamedTuple):
    """The columns that matching reads, which load several times as fast as a `LimitOrder`."""

    id: UUID
    src_token: str
    dst_token: str
    src_amount: int
    target_rate: int
    touched_at: datetime | None


async def match_orders(session: AsyncSession, graph: PoolGraph) -> Sequence[LimitOrder]:
    """Return the executable orders, oldest first. Those already attempted come last, so none keeps another waiting."""
    bounds = QuoteBounds(graph)
    rates = calculate_reached_rates(graph, bounds, await fetch_lowest_targets(session))
    orders = await list_candidates(session, rates)
    executable_ids = [
        order.id for order in orders if is_within_output_bound(bounds, order) and find_executable_quote(graph, order)
    ]
    await mark_touched_orders(session, orders, rates)

    result = await session.exec(
        select(LimitOrder)
        .where(is_any_of(col(LimitOrder.id), executable_ids))
        .order_by(col(LimitOrder.attempted_at).nulls_first(), col(LimitOrder.created_at))
    )
    return result.all()


async def fetch_lowest_targets(session: AsyncSession) -> dict[Pair, float]:
    rows = await session.exec(
        select(LimitOrder.src_token, LimitOrder.dst_token, cast(func.min(LimitOrder.target_rate), Double))
        .where(IS_OPEN)
        .group_by(LimitOrder.src_token, LimitOrder.dst_token)
    )
    return {(src_token, dst_token): target_rate for src_token, dst_token, target_rate in rows.all()}


def calculate_reached_rates(
    graph: PoolGraph, bounds: QuoteBounds, lowest_targets: Mapping[Pair, float]
) -> dict[Pair, PairRates]:
    """Return the rates of the pairs that have reached a target. A token may have lost its listing or its pools."""
    token_values = {
        token.address: valuation.rate
        for token in TOKENS
        if token.swappable and (valuation := graph.valuations.get(get_pool_token(token.address)))
    }
    rates = {}
    for (src_token, dst_token), lowest_target in lowest_targets.items():
        if src_token in token_values and dst_token in token_values:
            mid_rate = token_values[src_token] / token_values[dst_token] * RATE_SCALE
            max_rate = bounds.get_max_rate(src_token, dst_token) * RATE_SCALE
            if max(mid_rate, max_rate) >= lowest_target:
                rates[src_token, dst_token] = PairRates(mid_rate, max_rate)
    return rates


async def list_candidates(session: AsyncSession, rates: Mapping[Pair, PairRates]) -> list[OrderSummary]:
    """Return the orders that may be executable, and those whose target the mid rate touches for the first time."""
    # One JSON parameter takes a fraction of the time of adapting thousands of array elements.
    records = [{"src": src, "dst": dst, **pair_rates._asdict()} for (src, dst), pair_rates in rates.items()]
    rate_table = (
        func.json_to_recordset(cast(literal(to_json(records).decode()), JSON))
        .table_valued(
            column("src", String), column("dst", String), column("mid_rate", Numeric), column("max_rate", Numeric)
        )
        .render_derived(with_types=True)
    )
    is_newly_touched = and_(col(LimitOrder.touched_at).is_(None), LimitOrder.target_rate <= rate_table.c.mid_rate)
    rows = await session.exec(
        select(*(getattr(LimitOrder, name) for name in OrderSummary._fields))
        .where(IS_OPEN, HAS_NO_SIGNED_FILL, LimitOrder.expires_at > get_utc_now())
        .where(LimitOrder.src_token == rate_table.c.src, LimitOrder.dst_token == rate_table.c.dst)
        .where(or_(LimitOrder.target_rate <= rate_table.c.max_rate, is_newly_touched))
    )
    return [OrderSummary(*row) for row in rows.all()]


async def mark_touched_orders(
    session: AsyncSession, orders: Sequence[OrderSummary], rates: Mapping[Pair, PairRates]
) -> None:
    """Record that the mid rate has reached an order's target, so that the app can explain why it is still open."""
    touched_ids = [
        order.id
        for order in orders
        if order.touched_at is None and order.target_rate <= rates[order.src_token, order.dst_token].mid_rate
    ]
    touched_orders = await lock_idle_orders(session, is_any_of(col(LimitOrder.id), touched_ids))
    for order in touched_orders:
        order.touched_at = get_utc_now()
    await publish_order_events(session, touched_orders)


def reaches_target(order: OrderSummary | LimitOrder, output: float) -> bool:
    """For an integer `output`, this is exactly the contract's condition."""
    return output * RATE_SCALE >= order.src_amount * order.target_rate


def is_within_output_bound(bounds: QuoteBounds, order: OrderSummary) -> bool:
    return reaches_target(order, bounds.calculate_max_output(order.src_token, order.dst_token, order.src_amount))


def find_executable_quote(graph: PoolGraph, order: OrderSummary | LimitOrder) -> Quote | None:
    """Return the quote for the order's whole amount if it reaches the target."""
    try:
        quote = create_quote(graph, order.src_token, order.dst_token, order.src_amount)
    except ApiError:
        # No route can take the amount in this block.
        return None
    return quote if reaches_target(order, quote.dst_amount) else None
