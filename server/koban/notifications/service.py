from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from pydantic import BaseModel, Field
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.models import User, UserSession
from koban.database import is_any_of
from koban.events.publisher import publish_events
from koban.notifications.models import Notification, NotificationEmail, NotificationKind
from koban.notifications.schemas import PAGE_SIZE, NotificationEvent


class NotificationDraft(BaseModel):
    id: UUID = Field(default_factory=uuid4)
    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    token_address: str


async def queue_notifications(session: AsyncSession, drafts: Sequence[NotificationDraft]) -> None:
    """Queue each draft for the user's devices and email address, as far as the user has enabled them.

    The caller commits them together with the change that they report, so that none is lost or repeated.
    """
    users = await _lock_users(session, {draft.user_id for draft in drafts})
    session_ids = await _lock_session_ids(session, {user.id for user in users if user.notifications_enabled})
    email_user_ids = {user.id for user in users if user.notification_email is not None}

    events = []
    for draft in drafts:
        content = draft.model_dump(exclude={"user_id"})
        if draft.user_id in session_ids:
            session.add_all(Notification(session_id=session_id, **content) for session_id in session_ids[draft.user_id])
            events.append((draft.user_id, NotificationEvent(**content)))
        if draft.user_id in email_user_ids:
            session.add(NotificationEmail(id=draft.id, user_id=draft.user_id, title=draft.title, body=draft.body))
    await publish_events(session, events)


async def list_notifications(session: AsyncSession, session_id: UUID) -> Sequence[Notification]:
    query = select(Notification).filter_by(session_id=session_id).order_by(col(Notification.created_at))
    return (await session.exec(query.limit(PAGE_SIZE))).all()


async def delete_notifications(session: AsyncSession, session_id: UUID, notification_ids: Sequence[UUID]) -> None:
    await session.exec(
        delete(Notification).filter_by(session_id=session_id).where(col(Notification.id).in_(notification_ids))
    )


async def _lock_users(session: AsyncSession, user_ids: set[UUID]) -> Sequence[User]:
    """Return the users, locked against deletion. One that is being deleted is skipped: waiting could deadlock."""
    query = select(User).where(is_any_of(col(User.id), user_ids))
    return (await session.exec(query.with_for_update(read=True, key_share=True, skip_locked=True))).all()


async def _lock_session_ids(session: AsyncSession, user_ids: set[UUID]) -> dict[UUID, list[UUID]]:
    """Return each user's session ids, locked against a concurrent sign-out."""
    query = select(UserSession.user_id, UserSession.id).where(is_any_of(col(UserSession.user_id), user_ids))
    session_ids = defaultdict(list)
    for user_id, session_id in await session.exec(query.with_for_update(read=True, key_share=True, skip_locked=True)):
        session_ids[user_id].append(session_id)
    return session_ids
