from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from koban.schemas import Address, Amount, ApiModel, TransactionHash

# A random value that the device chooses for each wallet. Without it, nobody reads or deletes that device's history.
SubscriptionId = Annotated[str, StringConstraints(pattern="^[A-Za-z0-9_-]{16,64}$")]


class IncomingTransferPublic(ApiModel):
    """`hash` and `from` are null for ether that a contract sent, which leaves no log."""

    id: str
    hash: TransactionHash | None
    token_address: Address
    sender: Address | None = Field(serialization_alias="from")
    amount: Amount
    block_number: int
    mined_at: datetime


class TransferPage(ApiModel):
    """Replaces the client's transfers from `fromBlock` on. `nextFromBlock` repeats the blocks that may reorganize."""

    tracked_since: datetime
    transfers: list[IncomingTransferPublic]
    next_from_block: int
    has_more: bool


class TransferEvent(ApiModel):
    """The incoming transfers of a subscribed address changed."""

    type: Literal["transfer"] = "transfer"
    address: Address
