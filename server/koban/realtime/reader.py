"""Handles the messages that a client sends over its socket."""

from fastapi import WebSocket, status
from pydantic import TypeAdapter, ValidationError

from koban.accounts.sessions import authenticate_session
from koban.database import DATABASE_OUTAGE_ERRORS
from koban.rate_limits.counter import PerMinuteCounter
from koban.realtime.connection import Connection, encode_frame
from koban.realtime.hub import Hub
from koban.realtime.schemas import ClientMessage, SessionEvent, SubscribeMessage

MAX_MESSAGE_BYTES = 16 * 1024
MAX_MESSAGES_PER_MINUTE = 120

MESSAGE_ADAPTER: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)


async def authenticate_connection(websocket: WebSocket, hub: Hub, connection: Connection, token: str | None) -> None:
    user_session = None
    if token is not None:
        async with websocket.app.state.session_factory() as session:
            user_session = await authenticate_session(session, websocket.app.state.settings, token)
    hub.set_session(connection, user_session)
    connection.send_frame(encode_frame(SessionEvent(is_authenticated=user_session is not None)))


async def read_messages(websocket: WebSocket, hub: Hub, connection: Connection) -> int | None:
    """Return None when the client disconnects, or else the code with which to close its socket."""
    counter = PerMinuteCounter(MAX_MESSAGES_PER_MINUTE)
    while (frame := await websocket.receive())["type"] != "websocket.disconnect":
        if not counter.try_consume(None):
            return status.WS_1008_POLICY_VIOLATION
        try:
            message = MESSAGE_ADAPTER.validate_json(frame.get("text") or "")
            if isinstance(message, SubscribeMessage):
                hub.set_subscription(connection, message)
            else:
                await authenticate_connection(websocket, hub, connection, message.token)
        except ValidationError:
            return status.WS_1007_INVALID_FRAME_PAYLOAD_DATA
        except DATABASE_OUTAGE_ERRORS:
            return status.WS_1013_TRY_AGAIN_LATER
    return None
