from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from koban.schemas import Address, ApiModel

MAX_TOKEN_COUNT = 500

AddressList = Annotated[list[Address], Field(max_length=MAX_TOKEN_COUNT)]


class WatchlistPublic(ApiModel):
    token_addresses: AddressList


class WatchlistUpdate(ApiModel):
    """`baseTokenAddresses` is the list that this device last received; the difference between the two is its edits.

    A device that gets no response repeats the update with the same `updateId`.
    """

    update_id: UUID = Field(default_factory=uuid4)
    token_addresses: AddressList
    base_token_addresses: AddressList


class WatchlistEvent(ApiModel):
    """The watchlist changed."""

    type: Literal["watchlist"] = "watchlist"
