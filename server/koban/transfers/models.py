"""Incoming transfers and the addresses that they are recorded for. No row refers to a user."""

from datetime import datetime

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from koban.database import Uint256


class TrackedAddress(SQLModel, table=True):
    __tablename__ = "tracked_addresses"

    address: str = Field(primary_key=True)
    # The ether balance that the indexed blocks explain, and the block that last changed it. Null until first read.
    expected_balance: int | None = Field(default=None, sa_type=Uint256)
    balance_block_number: int | None = Field(default=None, sa_type=BigInteger, index=True)


class TransferSubscription(SQLModel, table=True):
    """One device's interest in an address. The address is tracked while it has a subscription."""

    __tablename__ = "transfer_subscriptions"

    address: str = Field(primary_key=True, foreign_key="tracked_addresses.address", ondelete="CASCADE")
    id_hash: str = Field(primary_key=True)
    start_block_number: int = Field(sa_type=BigInteger)
    created_at: datetime
    last_requested_at: datetime = Field(index=True)


class IncomingTransfer(SQLModel, table=True):
    __tablename__ = "incoming_transfers"

    recipient: str = Field(primary_key=True, foreign_key="tracked_addresses.address", ondelete="CASCADE")
    block_number: int = Field(primary_key=True, sa_type=BigInteger, index=True)
    id: str = Field(primary_key=True)
    # Both are null for ether that a contract sent.
    hash: str | None
    sender: str | None
    token_address: str
    amount: int = Field(sa_type=Uint256)
    mined_at: datetime


class IndexedBlock(SQLModel, table=True):
    """A recent block whose transfers are recorded. Its hash reveals a reorganization, also after a restart."""

    __tablename__ = "indexed_blocks"

    number: int = Field(primary_key=True, sa_type=BigInteger, sa_column_kwargs={"autoincrement": False})
    hash: str
