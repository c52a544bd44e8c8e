"""The one way to change an order's status, so that no change lacks its event or its notification."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import get_utc_now
from koban.events.publisher import publish_events
from koban.notifications.service import queue_notifications
from koban.orders.models import LimitOrder, OrderStatus, StatusReason
from koban.orders.schemas import OrderEvent
from koban.orders.wording import build_notification

IS_OPEN = col(LimitOrder.status) == OrderStatus.OPEN
HAS_NO_SIGNED_FILL = col(LimitOrder.transaction_id).is_(None)


async def lock_idle_orders(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[LimitOrder]:
    """Lock the open orders that have no signed fill, except those that another transaction is changing."""
    query = select(LimitOrder).where(IS_OPEN, HAS_NO_SIGNED_FILL, *conditions)
    return (await session.exec(query.with_for_update(of=LimitOrder, skip_locked=True))).all()


async def publish_order_events(session: AsyncSession, orders: Sequence[LimitOrder]) -> None:
    await publish_events(session, [(order.user_id, OrderEvent.model_validate(order)) for order in orders])


async def set_status(
    session: AsyncSession, orders: Sequence[LimitOrder], status: OrderStatus, reason: StatusReason | None = None
) -> None:
    """Update locked `orders` and tell their users. An order that already has `status` and `reason` is skipped."""
    changed_orders = [order for order in orders if (order.status, order.status_reason) != (status, reason)]
    for order in changed_orders:
        order.status = status
        order.status_reason = reason
        order.updated_at = get_utc_now()

    await publish_order_events(session, changed_orders)
    if drafts := [draft for order in changed_orders if (draft := build_notification(order))]:
        await queue_notifications(session, drafts)
