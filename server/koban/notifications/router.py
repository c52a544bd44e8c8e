from collections.abc import Sequence

from fastapi import APIRouter

from koban.accounts.dependencies import PushSession
from koban.database import SessionDep
from koban.notifications import service
from koban.notifications.models import Notification
from koban.notifications.schemas import NotificationAcknowledgement, NotificationPublic

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("", response_model=list[NotificationPublic])
async def list_notifications(user_session: PushSession, session: SessionDep) -> Sequence[Notification]:
    """Return this device's 100 oldest unacknowledged notifications."""
    return await service.list_notifications(session, user_session.id)


@router.post("/acknowledge", status_code=204)
async def acknowledge_notifications(
    body: NotificationAcknowledgement, user_session: PushSession, session: SessionDep
) -> None:
    await service.delete_notifications(session, user_session.id, body.ids)
    await session.commit()
