from typing import Annotated, Literal

from pydantic import Field

from koban.schemas import ApiModel, Currency, TransactionHash
from koban.transfers.schemas import SubscriptionId


class SubscribeMessage(ApiModel):
    """Replaces the socket's previous subscription."""

    type: Literal["subscribe"]
    currency: Currency
    transaction_hashes: list[TransactionHash] = Field(default=[], max_length=100)
    subscription_ids: list[SubscriptionId] = Field(default=[], max_length=50)


class AuthenticateMessage(ApiModel):
    """Selects the user whose events the socket receives. A null `token` selects none."""

    type: Literal["authenticate"]
    token: str | None


ClientMessage = Annotated[SubscribeMessage | AuthenticateMessage, Field(discriminator="type")]


class TransactionEvent(ApiModel):
    """A subscribed transaction was mined. `blockNumber` is null if a reorganization removed it."""

    type: Literal["transaction"] = "transaction"
    hash: TransactionHash
    block_number: int | None


class SessionEvent(ApiModel):
    """Answers an `authenticate` message."""

    type: Literal["session"] = "session"
    is_authenticated: bool


class ResyncEvent(ApiModel):
    """Events may have been lost, so the client must refetch."""

    type: Literal["resync"] = "resync"


class HeartbeatEvent(ApiModel):
    """Sent every 15 seconds, because React Native does not report WebSocket pings to JavaScript."""

    type: Literal["heartbeat"] = "heartbeat"
