"""Describes the WebSocket at /ws in openapi.json, as a webhook, since OpenAPI has no notation for sockets."""

from typing import Annotated

from fastapi import APIRouter
from pydantic import Field, RootModel

from koban.accounts.schemas import AccountEvent, SessionRevokedEvent
from koban.alerts.schemas import AlertEvent
from koban.markets.schemas import PriceEvent
from koban.notifications.schemas import NotificationEvent
from koban.orders.schemas import OrderEvent
from koban.realtime.schemas import ClientMessage, HeartbeatEvent, ResyncEvent, SessionEvent, TransactionEvent
from koban.redemptions.schemas import RedemptionEvent
from koban.transfers.schemas import TransferEvent
from koban.watchlist.schemas import WatchlistEvent

GuestEvent = PriceEvent | TransactionEvent | TransferEvent | SessionEvent | ResyncEvent | HeartbeatEvent
UserEvent = (
    OrderEvent | AlertEvent | NotificationEvent | RedemptionEvent | WatchlistEvent | AccountEvent | SessionRevokedEvent
)


class SocketEvent(RootModel[GuestEvent | UserEvent]):
    root: Annotated[GuestEvent | UserEvent, Field(discriminator="type")]


webhooks = APIRouter(generate_unique_id_function=lambda route: route.name)


@webhooks.post("socketFrame")
def receive_socket_frame(events: list[SocketEvent]) -> None:
    """A frame that the server sends over /ws."""


@webhooks.post("socketMessage")
def send_socket_message(message: ClientMessage) -> None:
    """A message that the app sends over /ws."""
