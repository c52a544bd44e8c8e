from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, BigInteger, Enum, Index, String, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from koban.database import Uint256, get_utc_now


class TransactionStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    REVERTED = "reverted"
    # A cancellation or an unknown transaction used the nonce.
    REPLACED = "replaced"


class OutgoingTransaction(SQLModel, table=True):
    """One nonce of an operator's key, with every transaction that was signed for it.

    A reorganization can change `status` until `is_final` is set.
    """

    __tablename__ = "outgoing_transactions"
    __table_args__ = (
        UniqueConstraint("sender", "nonce"),
        Index(
            "ix_outgoing_transactions_live_reference",
            "reference",
            unique=True,
            postgresql_where=text("NOT is_final OR status = 'CONFIRMED'"),
        ),
    )

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    # Names the fill or payout, which can have only one transaction that has not failed.
    reference: str = Field(index=True)
    sender: str
    nonce: int = Field(sa_type=BigInteger)
    to: str
    data: bytes
    value: int = Field(sa_type=Uint256)
    success_topic: str | None
    # Whether it goes to the public pool even if there is a private relay.
    is_public: bool = False
    # Counts only the broadcasts that could have been mined: with the sender's next nonce and a sufficient fee cap.
    broadcast_count: int = 0
    created_at: datetime = Field(default_factory=get_utc_now)

    # The most recently signed transaction.
    raw_transaction: bytes = b""
    gas_limit: int = Field(sa_type=BigInteger)
    max_fee_per_gas: int = Field(default=0, sa_type=Uint256)
    max_priority_fee_per_gas: int = Field(default=0, sa_type=Uint256)
    signed_block_number: int = Field(default=0, sa_type=BigInteger)

    # Any one of these may be mined.
    signed_hashes: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    cancellation_hashes: list[str] = Field(default_factory=list, sa_type=ARRAY(String))

    status: TransactionStatus = Field(
        default=TransactionStatus.PENDING, sa_type=Enum(TransactionStatus, native_enum=False)
    )
    is_final: bool = Field(default=False, index=True)
    # The mined hash, or else the latest of `signed_hashes`.
    tx_hash: str = ""
    block_number: int | None = Field(default=None, sa_type=BigInteger)
    block_hash: str | None = None
    success_log_data: bytes | None = None

    @property
    def has_failed(self) -> bool:
        """Whether the transaction can never take effect, so that its fill or payout may be signed again."""
        return self.is_final and self.status != TransactionStatus.CONFIRMED


class OperatorKey(SQLModel, table=True):
    """The worker's latest balance check of a key, for API processes, which do not know the keys."""

    __tablename__ = "operator_keys"

    name: str = Field(primary_key=True)
    is_balance_low: bool
