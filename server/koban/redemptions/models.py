from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Enum
from sqlmodel import CheckConstraint, Field, Relationship, SQLModel

from koban.database import Uint256, get_utc_now
from koban.transactions.models import OutgoingTransaction


class CodeKind(StrEnum):
    GIFT = "gift"
    PROMO = "promo"


class CodeStatus(StrEnum):
    ACTIVE = "active"
    REVOKED = "revoked"
    EXPIRED = "expired"
    EXHAUSTED = "exhausted"


class RedemptionStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class Code(SQLModel, table=True):
    """A gift card or promo code. `uses` counts its pending and paid redemptions."""

    __tablename__ = "codes"
    __table_args__ = (CheckConstraint("uses BETWEEN 0 AND max_uses", name="codes_uses_in_range"),)

    code: str = Field(primary_key=True)
    kind: CodeKind = Field(sa_type=Enum(CodeKind, native_enum=False))
    token_address: str
    amount: int = Field(sa_type=Uint256)
    max_uses: int
    uses: int = 0
    # Transfers that were signed and then failed, at the cost of the treasury's gas.
    failed_transfer_count: int = 0
    is_revoked: bool = False
    expires_at: datetime
    created_at: datetime = Field(default_factory=get_utc_now)

    @property
    def status(self) -> CodeStatus:
        if self.is_revoked:
            return CodeStatus.REVOKED
        if self.uses >= self.max_uses:
            return CodeStatus.EXHAUSTED
        if self.expires_at <= get_utc_now():
            return CodeStatus.EXPIRED
        return CodeStatus.ACTIVE


class CodeClaim(SQLModel, table=True):
    """A keyed hash of a code and an email address. It outlives the account, so a new account cannot redeem again."""

    __tablename__ = "code_claims"

    claim_hash: str = Field(primary_key=True)


class Redemption(SQLModel, table=True):
    """What the user sees of a redeemed code. The stipend is ether for network fees that accompanies a gift card."""

    __tablename__ = "redemptions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    code: str = Field(foreign_key="codes.code")
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    kind: CodeKind = Field(sa_type=Enum(CodeKind, native_enum=False))
    address: str
    token_address: str
    amount: int = Field(sa_type=Uint256)
    status: RedemptionStatus = Field(
        default=RedemptionStatus.PENDING, sa_type=Enum(RedemptionStatus, native_enum=False)
    )
    tx_hash: str | None = None
    stipend_wei: int | None = Field(default=None, sa_type=Uint256)
    stipend_tx_hash: str | None = None
    created_at: datetime = Field(default_factory=get_utc_now)

    @property
    def code_suffix(self) -> str:
        return self.code[-4:]


def _relate_transaction(foreign_key: str) -> Any:
    """The transaction is loaded with its payout, and deleted with it because it names the recipient."""
    return Relationship(
        sa_relationship_kwargs={"foreign_keys": foreign_key, "lazy": "selectin", "cascade": "save-update, delete"}
    )


class Payout(SQLModel, table=True):
    """The worker's record of a redemption, deleted once its transactions are final.

    `redemption_id` is not a foreign key: a payout must finish even if the account is deleted meanwhile.
    """

    __tablename__ = "payouts"

    redemption_id: UUID = Field(primary_key=True)
    code: str = Field(foreign_key="codes.code")
    claim_hash: str
    address: str
    is_stipend_due: bool
    transfer_id: int | None = Field(default=None, sa_type=BigInteger, foreign_key="outgoing_transactions.id")
    stipend_id: int | None = Field(default=None, sa_type=BigInteger, foreign_key="outgoing_transactions.id")
    created_at: datetime = Field(default_factory=get_utc_now)

    transfer: OutgoingTransaction | None = _relate_transaction("Payout.transfer_id")
    stipend: OutgoingTransaction | None = _relate_transaction("Payout.stipend_id")

    @property
    def is_final(self) -> bool:
        return all(transaction.is_final for transaction in (self.transfer, self.stipend) if transaction is not None)
