from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

from koban.database import get_utc_now
from koban.schemas import Currency


class User(SQLModel, table=True):
    """A profile. `auth_id` is a keyed hash of the email address.

    `notification_email` holds the address itself, and only while email notifications are enabled.
    """

    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    auth_id: str = Field(unique=True)
    display_name: str = "Trader"
    currency: Currency = Field(default=Currency.USD, sa_type=Enum(Currency, native_enum=False))
    notifications_enabled: bool = True
    notification_email: str | None = None
    created_at: datetime = Field(default_factory=get_utc_now)


class UserSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its session token and its push token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    last_used_at: datetime = Field(default_factory=get_utc_now)


class SignInCode(SQLModel, table=True):
    """The latest code that was mailed to an address."""

    __tablename__ = "sign_in_codes"

    auth_id: str = Field(primary_key=True)
    code_hash: str
    failure_count: int = 0
    expires_at: datetime
