from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum
from sqlmodel import Field, Index, SQLModel

from koban.database import get_utc_now
from koban.schemas import Currency


class AlertDirection(StrEnum):
    ABOVE = "above"
    BELOW = "below"


class AlertStatus(StrEnum):
    """`DELETED` occurs only in events: the row of a deleted alert is removed."""

    ACTIVE = "active"
    TRIGGERED = "triggered"
    DELETED = "deleted"


class PriceAlert(SQLModel, table=True):
    __tablename__ = "price_alerts"
    # The alerts that one price has crossed are one range of this index, so a check never reads the others.
    __table_args__ = (Index("ix_price_alerts_target", "status", "price_id", "currency", "direction", "target"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    price_id: str
    direction: AlertDirection = Field(sa_type=Enum(AlertDirection, native_enum=False))
    target: Decimal
    currency: Currency = Field(sa_type=Enum(Currency, native_enum=False))
    status: AlertStatus = Field(default=AlertStatus.ACTIVE, sa_type=Enum(AlertStatus, native_enum=False))
    # Of the latest block at activation. A worker that lags behind must not trigger the alert with an earlier price.
    armed_block_timestamp: int = Field(default=0, sa_type=BigInteger)
    triggered_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_utc_now)
