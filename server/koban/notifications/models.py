from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

from koban.database import get_utc_now


class NotificationKind(StrEnum):
    """Selects the screen that the app opens when the notification is pressed."""

    ALERT = "alert"
    ORDER = "order"
    REDEMPTION = "redemption"


class Notification(SQLModel, table=True):
    """A notification that one device has not acknowledged. Each of a user's devices has a row with the same `id`."""

    __tablename__ = "notifications"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    kind: NotificationKind = Field(sa_type=Enum(NotificationKind, native_enum=False))
    title: str
    body: str
    token_address: str
    created_at: datetime = Field(default_factory=get_utc_now)


class NotificationEmail(SQLModel, table=True):
    """A notification that has not been mailed. The address is read from the user at the time of sending."""

    __tablename__ = "notification_emails"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    title: str
    body: str
    next_attempt_at: datetime = Field(default_factory=get_utc_now, index=True)
    created_at: datetime = Field(default_factory=get_utc_now)
