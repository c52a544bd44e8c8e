from sqlmodel import col

from koban.database import SessionFactory, get_utc_now
from koban.orders.models import LimitOrder, OrderStatus
from koban.orders.status import lock_idle_orders, set_status


async def expire_orders(session_factory: SessionFactory) -> None:
    """Close the orders whose expiry has passed. One with a signed fill waits for that fill's outcome."""
    async with session_factory.begin() as session:
        orders = await lock_idle_orders(session, col(LimitOrder.expires_at) <= get_utc_now())
        await set_status(session, orders, OrderStatus.EXPIRED)
