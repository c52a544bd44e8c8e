from datetime import timedelta

from sqlmodel import col

from koban.database import SessionFactory, get_utc_now
from koban.transfers.models import TransferSubscription
from koban.transfers.subscriptions import delete_subscriptions

SUBSCRIPTION_IDLE_TIMEOUT = timedelta(days=90)


async def delete_idle_subscriptions(session_factory: SessionFactory) -> None:
    is_idle = col(TransferSubscription.last_requested_at) < get_utc_now() - SUBSCRIPTION_IDLE_TIMEOUT
    async with session_factory.begin() as session:
        await delete_subscriptions(session, is_idle)
