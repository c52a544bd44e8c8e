from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.service import lock_user
from koban.alerts.models import AlertDirection, AlertStatus, PriceAlert
from koban.alerts.schemas import AlertCreate, AlertEvent
from koban.alerts.wording import TOKENS_BY_PRICE_ID, describe_crossed_target
from koban.errors import ApiError
from koban.events.publisher import publish_event
from koban.markets.tracker import PriceTracker

MAX_ACTIVE_ALERTS = 30
MAX_LISTED_ALERTS = 200


async def list_alerts(session: AsyncSession, user_id: UUID) -> Sequence[PriceAlert]:
    """Return the active alerts, newest first, and then the most recently triggered ones."""
    query = (
        select(PriceAlert)
        .filter_by(user_id=user_id)
        .order_by(col(PriceAlert.triggered_at).desc().nulls_first(), col(PriceAlert.created_at).desc())
        .limit(MAX_LISTED_ALERTS)
    )
    return (await session.exec(query)).all()


async def create_alert(
    session: AsyncSession, price_tracker: PriceTracker, user_id: UUID, request: AlertCreate
) -> PriceAlert:
    if request.price_id not in TOKENS_BY_PRICE_ID:
        raise ApiError(422, "unknown_token", "Koban doesn't support this token.")
    await lock_user(session, user_id)
    alert = PriceAlert(user_id=user_id, **request.model_dump(by_alias=False))
    await _activate_alert(session, price_tracker, alert)
    return alert


async def rearm_alert(session: AsyncSession, price_tracker: PriceTracker, user_id: UUID, alert_id: UUID) -> PriceAlert:
    await lock_user(session, user_id)
    alert = await _lock_alert(session, user_id, alert_id)
    if alert.status is AlertStatus.TRIGGERED:
        await _activate_alert(session, price_tracker, alert)
    return alert


async def delete_alert(session: AsyncSession, user_id: UUID, alert_id: UUID) -> None:
    await session.delete(await _lock_alert(session, user_id, alert_id))
    await publish_event(session, user_id, AlertEvent(id=alert_id, status=AlertStatus.DELETED))


async def _lock_alert(session: AsyncSession, user_id: UUID, alert_id: UUID) -> PriceAlert:
    alert = (await session.exec(select(PriceAlert).filter_by(id=alert_id, user_id=user_id).with_for_update())).first()
    if alert is None:
        raise ApiError(404, "alert_not_found", "This alert no longer exists.")
    return alert


async def _activate_alert(session: AsyncSession, price_tracker: PriceTracker, alert: PriceAlert) -> None:
    """The caller holds the lock on the user."""
    await _check_alert_limit(session, alert.user_id)
    sample = price_tracker.get_sample()
    price = price_tracker.get_price(alert.price_id, alert.currency)
    if sample is None or price is None:
        raise ApiError(409, "price_unavailable", "This token has no live price right now. Try again later.")
    _check_target_not_crossed(alert, Decimal(str(price)))

    alert.armed_block_timestamp = sample.timestamp
    alert.status = AlertStatus.ACTIVE
    alert.triggered_at = None
    session.add(alert)
    await publish_event(session, alert.user_id, AlertEvent(id=alert.id, status=alert.status))


async def _check_alert_limit(session: AsyncSession, user_id: UUID) -> None:
    query = select(func.count()).where(PriceAlert.user_id == user_id, PriceAlert.status == AlertStatus.ACTIVE)
    if (await session.exec(query)).one() >= MAX_ACTIVE_ALERTS:
        raise ApiError(
            409, "active_alert_limit", f"You can have {MAX_ACTIVE_ALERTS} active alerts. Delete one to add another."
        )


def _check_target_not_crossed(alert: PriceAlert, price: Decimal) -> None:
    is_crossed = price >= alert.target if alert.direction is AlertDirection.ABOVE else price <= alert.target
    if is_crossed:
        raise ApiError(409, "target_already_crossed", describe_crossed_target(alert, price))
