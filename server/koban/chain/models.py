from datetime import datetime

from sqlmodel import Field, SQLModel

from koban.database import Uint256


class RelayedTransaction(SQLModel, table=True):
    """A transaction that a private relay holds until `expires_at`. The node's pool never sees it."""

    __tablename__ = "relayed_transactions"

    hash: str = Field(primary_key=True)
    sender: str = Field(index=True)
    nonce: int = Field(sa_type=Uint256)
    expires_at: datetime
