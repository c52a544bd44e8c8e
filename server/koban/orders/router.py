from collections.abc import Sequence
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koban.accounts.dependencies import CurrentUser
from koban.database import SessionDep
from koban.errors import ApiError
from koban.orders import service
from koban.orders.models import LimitOrder, OrderStatus
from koban.orders.schemas import OrderCreate, OrderPublic, OrderTerms
from koban.pools.dependencies import PoolRegistryDep
from koban.rate_limits.service import RateLimit, RateLimiterDep
from koban.schemas import Address
from koban.settings import SettingsDep

CREATE_ORDER_LIMIT = RateLimit(
    "create_order", max_count=60, window=timedelta(minutes=1), message="Too many new orders. Try again in a minute."
)

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("", response_model=list[OrderPublic])
async def list_orders(user: CurrentUser, session: SessionDep) -> Sequence[LimitOrder]:
    """Return the user's open orders, then the most recently closed ones, 500 in all at most."""
    return await service.list_orders(session, user.id)


@router.get("/terms")
async def get_order_terms(
    src_token: Annotated[Address, Query(alias="srcToken")], registry: PoolRegistryDep, settings: SettingsDep
) -> OrderTerms:
    """Return the smallest order that is accepted for selling `srcToken`."""
    min_src_amount = service.calculate_min_src_amount(registry.get_graph(), src_token, settings.min_order_value_usd)
    return OrderTerms(min_value_usd=settings.min_order_value_usd, min_src_amount=min_src_amount)


@router.post("", status_code=201, response_model=OrderPublic)
async def create_order(
    body: OrderCreate,
    user: CurrentUser,
    session: SessionDep,
    registry: PoolRegistryDep,
    settings: SettingsDep,
    rate_limiter: RateLimiterDep,
) -> LimitOrder:
    """Accept a signed order. Sending the same order again returns the stored one."""
    await rate_limiter.consume(CREATE_ORDER_LIMIT, str(user.id))
    order = await service.create_order(session, service.build_order(body, user.id, registry.get_graph(), settings))
    await session.commit()
    return order


@router.delete("/{order_id}", response_model=OrderPublic)
async def cancel_order(order_id: UUID, user: CurrentUser, session: SessionDep) -> LimitOrder:
    """Cancel off chain. Once the fill is signed the answer is 409, and the cancel applies if the fill fails."""
    order = await service.cancel_order(session, user.id, order_id)
    await session.commit()
    if order.status == OrderStatus.FILLED:
        raise ApiError(409, "order_filled", "This order has already filled.")
    if order.status == OrderStatus.OPEN:
        raise ApiError(409, "fill_pending", "This order is already being filled. If that fails, it will be cancelled.")
    return order
