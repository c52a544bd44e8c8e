import asyncio
from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlmodel import col, delete, select

from koban.accounts.email_sender import EmailDeliveryError, send_email
from koban.accounts.models import User
from koban.database import SessionFactory, get_utc_now
from koban.notifications.models import Notification, NotificationEmail
from koban.settings import Settings

MAX_SMTP_CONNECTIONS = 10
EMAIL_RETRY_DELAY = timedelta(minutes=5)
EMAIL_RETENTION = timedelta(days=1)
NOTIFICATION_RETENTION = timedelta(days=30)

EMAIL_BODY = """\
{body}

{created_at:%B %d, %Y at %H:%M} UTC

To stop these emails, open Price alerts in Koban and switch off "Also send by email".
"""

logger = structlog.get_logger()


async def send_notification_emails(session_factory: SessionFactory, settings: Settings) -> None:
    while due_emails := await _claim_due_emails(session_factory):
        await asyncio.gather(
            *(_deliver_email(session_factory, settings, email, recipient) for email, recipient in due_emails)
        )


async def delete_expired_notifications(session_factory: SessionFactory) -> None:
    now = get_utc_now()
    async with session_factory() as session:
        await session.exec(delete(Notification).where(col(Notification.created_at) < now - NOTIFICATION_RETENTION))
        await session.exec(delete(NotificationEmail).where(col(NotificationEmail.created_at) < now - EMAIL_RETENTION))
        await session.commit()


async def _claim_due_emails(session_factory: SessionFactory) -> Sequence[tuple[NotificationEmail, str | None]]:
    """Return due emails with their recipients. Each is postponed first, so that no other worker sends it meanwhile."""
    now = get_utc_now()
    query = (
        select(NotificationEmail, User.notification_email)
        .join(User)
        .where(NotificationEmail.next_attempt_at <= now)
        .order_by(col(NotificationEmail.next_attempt_at))
        .limit(MAX_SMTP_CONNECTIONS)
        .with_for_update(of=NotificationEmail, skip_locked=True)
    )
    async with session_factory() as session:
        due_emails = (await session.exec(query)).all()
        for email, _ in due_emails:
            email.next_attempt_at = now + EMAIL_RETRY_DELAY
        await session.commit()
    return due_emails


async def _deliver_email(
    session_factory: SessionFactory, settings: Settings, email: NotificationEmail, recipient: str | None
) -> None:
    """Send and delete `email`. `recipient` is None if the user has disabled emails since it was queued."""
    if recipient is not None:
        body = EMAIL_BODY.format(body=email.body, created_at=email.created_at)
        try:
            await send_email(settings, recipient=recipient, subject=email.title, body=body)
        except EmailDeliveryError as error:
            logger.warning("notification_email_failed", reason=str(error))
            return
    async with session_factory() as session:
        await session.exec(delete(NotificationEmail).filter_by(id=email.id))
        await session.commit()
