from collections.abc import Mapping, Sequence
from decimal import Decimal

from sqlalchemy import ARRAY, Numeric, String, func, literal, true
from sqlalchemy.orm import aliased
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.alerts.models import AlertDirection, AlertStatus, PriceAlert
from koban.alerts.schemas import AlertEvent
from koban.alerts.wording import build_notification
from koban.database import SessionFactory, get_utc_now
from koban.events.publisher import publish_events
from koban.markets.tracker import PriceTracker
from koban.notifications.service import queue_notifications
from koban.schemas import Currency

# Bounds a transaction when one price move crosses very many alerts.
BATCH_SIZE = 2_000

# Keyed by price id and currency.
Prices = Mapping[tuple[str, Currency], Decimal]


async def check_alerts(session_factory: SessionFactory, price_tracker: PriceTracker) -> None:
    """Trigger each active alert whose target the price has reached. A stale price triggers nothing."""
    sample = price_tracker.get_sample()
    if sample is None:
        return
    prices = {
        (price_id, currency): Decimal(str(price))
        for currency in Currency
        for price_id, price in price_tracker.get_prices(currency).items()
    }
    async with session_factory() as session:
        for direction in AlertDirection:
            while alerts := await _lock_crossed_alerts(session, prices, sample.timestamp, direction):
                await _trigger_alerts(session, alerts, prices)
                await session.commit()


async def _lock_crossed_alerts(
    session: AsyncSession, prices: Prices, block_timestamp: int, direction: AlertDirection
) -> Sequence[PriceAlert]:
    """Read one index range per price. Alerts that another worker has locked are left to that worker."""
    price_rows = (
        func.unnest(
            literal([price_id for price_id, _ in prices], ARRAY(String)),
            literal([currency.name for _, currency in prices], ARRAY(String)),
            literal(list(prices.values()), ARRAY(Numeric)),
        )
        .table_valued("price_id", "currency", "price")
        .render_derived()
    )
    target = col(PriceAlert.target)
    crossed_alerts = (
        select(PriceAlert)
        .where(
            PriceAlert.status == AlertStatus.ACTIVE,
            PriceAlert.price_id == price_rows.c.price_id,
            PriceAlert.currency == price_rows.c.currency,
            PriceAlert.direction == direction,
            PriceAlert.armed_block_timestamp <= block_timestamp,
            target <= price_rows.c.price if direction is AlertDirection.ABOVE else target >= price_rows.c.price,
        )
        .with_for_update(skip_locked=True)
        .lateral()
    )
    query = select(aliased(PriceAlert, crossed_alerts)).select_from(price_rows).join(crossed_alerts, true())
    return (await session.exec(query.limit(BATCH_SIZE))).all()


async def _trigger_alerts(session: AsyncSession, alerts: Sequence[PriceAlert], prices: Prices) -> None:
    await session.exec(
        update(PriceAlert)
        .where(col(PriceAlert.id).in_([alert.id for alert in alerts]))
        .values(status=AlertStatus.TRIGGERED, triggered_at=get_utc_now())
    )
    await publish_events(
        session, [(alert.user_id, AlertEvent(id=alert.id, status=AlertStatus.TRIGGERED)) for alert in alerts]
    )
    await queue_notifications(
        session, [build_notification(alert, prices[alert.price_id, alert.currency]) for alert in alerts]
    )
