from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter

from koban.accounts.dependencies import CurrentUser
from koban.alerts import service
from koban.alerts.models import PriceAlert
from koban.alerts.schemas import AlertCreate, AlertPublic
from koban.database import SessionDep
from koban.markets.tracker import PriceTrackerDep

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("", response_model=list[AlertPublic])
async def list_alerts(user: CurrentUser, session: SessionDep) -> Sequence[PriceAlert]:
    return await service.list_alerts(session, user.id)


@router.post("", status_code=201, response_model=AlertPublic)
async def create_alert(
    body: AlertCreate, user: CurrentUser, session: SessionDep, price_tracker: PriceTrackerDep
) -> PriceAlert:
    """Create an alert. A target that the price has already reached is refused."""
    alert = await service.create_alert(session, price_tracker, user.id, body)
    await session.commit()
    return alert


@router.post("/{alert_id}/rearm", response_model=AlertPublic)
async def rearm_alert(
    alert_id: UUID, user: CurrentUser, session: SessionDep, price_tracker: PriceTrackerDep
) -> PriceAlert:
    alert = await service.rearm_alert(session, price_tracker, user.id, alert_id)
    await session.commit()
    return alert


@router.delete("/{alert_id}", status_code=204)
async def delete_alert(alert_id: UUID, user: CurrentUser, session: SessionDep) -> None:
    await service.delete_alert(session, user.id, alert_id)
    await session.commit()
