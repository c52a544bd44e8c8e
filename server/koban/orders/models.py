from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum, Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from koban.database import Uint256, get_utc_now


class OrderStatus(StrEnum):
    OPEN = "open"
    FILLED = "filled"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    INVALID = "invalid"


class StatusReason(StrEnum):
    # Why an order is still open although the market has reached its target.
    FILL_PENDING = "fill_pending"
    FILL_FAILED = "fill_failed"
    ALLOWANCE_RESET = "allowance_reset"
    GAS_RESERVE = "gas_reserve"
    # Why an order is invalid.
    INSUFFICIENT_BALANCE = "insufficient_balance"
    INSUFFICIENT_ALLOWANCE = "insufficient_allowance"
    REPEATED_FAILURES = "repeated_failures"
    # Why an order is cancelled, when its user did not delete it.
    NONCE_USED = "nonce_used"
    CANCELLED_BY_OPERATOR = "cancelled_by_operator"


class LimitOrder(SQLModel, table=True):
    __tablename__ = "limit_orders"
    __table_args__ = (
        UniqueConstraint("maker", "nonce"),
        Index("ix_open_orders_rate", "src_token", "dst_token", "target_rate", postgresql_where=text("status = 'OPEN'")),
        Index("ix_open_orders_expires_at", "expires_at", postgresql_where=text("status = 'OPEN'")),
        Index("ix_open_orders_status_reason", "status_reason", postgresql_where=text("status = 'OPEN'")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_utc_now)

    # The signed order.
    maker: str
    src_token: str
    dst_token: str
    src_amount: int = Field(sa_type=Uint256)
    target_rate: int = Field(sa_type=Uint256)
    nonce: int = Field(sa_type=Uint256)
    expires_at: datetime
    signature: bytes

    status: OrderStatus = Field(default=OrderStatus.OPEN, sa_type=Enum(OrderStatus, native_enum=False))
    status_reason: StatusReason | None = Field(default=None, sa_type=Enum(StatusReason, native_enum=False))
    # When `status` or `status_reason` last changed.
    updated_at: datetime = Field(default_factory=get_utc_now)
    # When the mid rate, which charts show, first reached the target.
    touched_at: datetime | None = None

    # The signed fill, until its outcome is final. While it is set, only that outcome can close the order.
    transaction_id: int | None = Field(
        default=None, sa_type=BigInteger, foreign_key="outgoing_transactions.id", index=True
    )
    attempted_at: datetime | None = None
    failed_fill_count: int = 0
    is_cancel_requested: bool = False
    is_fill_notified: bool = False

    # The confirmed fill. `dst_amount` is what the maker received, after `fee_amount`.
    fill_tx: str | None = None
    fill_block_number: int | None = Field(default=None, sa_type=BigInteger)
    filled_at: datetime | None = None
    dst_amount: int | None = Field(default=None, sa_type=Uint256)
    fee_amount: int | None = Field(default=None, sa_type=Uint256)
