"""The rules for creating, listing and cancelling a user's orders."""

import math
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.service import lock_user
from koban.catalog.tokens import ETHER_ADDRESS, TOKENS_BY_SYMBOL
from koban.database import get_utc_now
from koban.errors import ApiError
from koban.orders.models import LimitOrder, OrderStatus, StatusReason
from koban.orders.schemas import OrderCreate
from koban.orders.settlement import get_fill_reference, is_signed_by_maker
from koban.orders.status import HAS_NO_SIGNED_FILL, IS_OPEN, publish_order_events, set_status
from koban.pools.graph import PoolGraph
from koban.quotes.service import get_pool_token
from koban.settings import Settings
from koban.transactions.models import OutgoingTransaction

MAX_OPEN_ORDER_COUNT = 20
MAX_LISTED_ORDER_COUNT = 500
MAX_NONCE = 2**128 - 1
# The longest expiry that the app offers, plus a day for a phone whose clock is ahead.
MAX_ORDER_DURATION = timedelta(days=31)
# Accepts 20 units of a stablecoin that trades at $0.999 under a minimum of $20.
MIN_VALUE_TOLERANCE = 0.99

USDC = TOKENS_BY_SYMBOL["USDC"]


class NonceUsedError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "nonce_used", "This order was already placed. Create a new one.")


def calculate_min_src_amount(graph: PoolGraph, src_token: str, min_value_usd: int) -> int:
    src_valuation = graph.valuations.get(get_pool_token(src_token))
    usdc_valuation = graph.valuations.get(USDC.address)
    if src_valuation is None or usdc_valuation is None:
        raise ApiError(422, "no_route", "There is no market for this token right now. Try another one.")
    min_usdc_amount: float = min_value_usd * MIN_VALUE_TOLERANCE * 10**USDC.decimals
    return math.ceil(min_usdc_amount * usdc_valuation.rate / src_valuation.rate)


def build_order(body: OrderCreate, user_id: UUID, graph: PoolGraph, settings: Settings) -> LimitOrder:
    """Return the order that `body` describes, after every check that needs no database."""
    if body.src_token == ETHER_ADDRESS:
        raise ApiError(422, "ether_not_wrapped", "Wrap your ETH before selling it with a limit order.")
    if get_pool_token(body.src_token) == get_pool_token(body.dst_token):
        raise ApiError(422, "same_token", "Choose two different tokens.")
    if body.nonce > MAX_NONCE:
        raise ApiError(422, "invalid_nonce", "This order isn't valid. Update Koban and try again.")
    now = get_utc_now()
    if not now < body.expires_at <= now + MAX_ORDER_DURATION:
        raise ApiError(422, "invalid_expiry", "An order can last up to 30 days. Check your phone's date and time.")
    if body.src_amount < calculate_min_src_amount(graph, body.src_token, settings.min_order_value_usd):
        raise ApiError(422, "order_too_small", f"A limit order must be worth at least ${settings.min_order_value_usd}.")

    order = LimitOrder(user_id=user_id, **body.model_dump(by_alias=False))
    if not is_signed_by_maker(order, settings):
        raise ApiError(422, "invalid_signature", "This order wasn't signed by its wallet. Update Koban and try again.")
    return order


async def create_order(session: AsyncSession, order: LimitOrder) -> LimitOrder:
    """Store `order`. Repeating a request returns the stored order, so the app can retry after a timeout."""
    await lock_user(session, order.user_id)
    await session.exec(insert(LimitOrder).values(order.model_dump()).on_conflict_do_nothing())
    stored_order = (await session.exec(select(LimitOrder).filter_by(maker=order.maker, nonce=order.nonce))).one()
    if stored_order.id != order.id:
        if (stored_order.user_id, stored_order.signature) != (order.user_id, order.signature):
            raise NonceUsedError
        return stored_order

    # A fill publishes the signature, with which anyone could revive the order once its account is deleted.
    fills = await session.exec(select(OutgoingTransaction.id).filter_by(reference=get_fill_reference(order)))
    if fills.first() is not None:
        raise NonceUsedError
    open_order_count = await session.exec(select(func.count()).where(IS_OPEN, LimitOrder.user_id == order.user_id))
    if open_order_count.one() > MAX_OPEN_ORDER_COUNT:
        raise ApiError(409, "open_order_limit", f"You can have {MAX_OPEN_ORDER_COUNT} open orders. Cancel one first.")

    await publish_order_events(session, [stored_order])
    return stored_order


async def list_orders(session: AsyncSession, user_id: UUID) -> Sequence[LimitOrder]:
    query = select(LimitOrder).filter_by(user_id=user_id).order_by(IS_OPEN.desc(), col(LimitOrder.updated_at).desc())
    return (await session.exec(query.limit(MAX_LISTED_ORDER_COUNT))).all()


async def cancel_order(session: AsyncSession, user_id: UUID, order_id: UUID) -> LimitOrder:
    """Cancel the order. If its fill is already signed it stays open, and is cancelled only if that fill fails."""
    # The executor signs under the same row lock, so either the cancel or the fill comes first.
    order = (await session.exec(select(LimitOrder).filter_by(id=order_id, user_id=user_id).with_for_update())).first()
    if order is None:
        raise ApiError(404, "order_not_found", "This order no longer exists.")

    if order.transaction_id is not None:
        order.is_cancel_requested = True
        await publish_order_events(session, [order])
    elif order.status == OrderStatus.OPEN:
        await set_status(session, [order], OrderStatus.CANCELLED)
    return order


async def cancel_all_orders(session: AsyncSession) -> int:
    """Cancel every user's open orders, as `cancel_order` does, and return how many closed at once."""
    # This waits for the orders that a worker has locked. Skipping them would leave them open.
    orders = await session.exec(select(LimitOrder).where(IS_OPEN | ~HAS_NO_SIGNED_FILL).with_for_update())
    idle_orders = [order for order in orders if order.transaction_id is None]
    await session.exec(update(LimitOrder).where(~HAS_NO_SIGNED_FILL).values(is_cancel_requested=True))
    await set_status(session, idle_orders, OrderStatus.CANCELLED, StatusReason.CANCELLED_BY_OPERATOR)
    return len(idle_orders)
