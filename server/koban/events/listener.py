"""Receives the events of every process through PostgreSQL's LISTEN."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn

import psycopg
import structlog

from koban.database import DATABASE_OUTAGE_ERRORS, connect_directly
from koban.events.publisher import CHANNEL, decode_payload

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def listen_for_events(
    database_url: str, on_event: Callable[[str, str], None], on_connect: Callable[[], Awaitable[None]]
) -> NoReturn:
    """Call `on_event(recipient, event_json)` until cancelled.

    Events that are published while the connection is down are lost, so `on_connect` reports each new connection.
    """
    while True:
        try:
            async with await connect_directly(database_url) as connection:
                await connection.execute(f"LISTEN {CHANNEL}")
                await on_connect()
                async for notification in connection.notifies():
                    on_event(*decode_payload(notification.payload))
        except (psycopg.OperationalError, *DATABASE_OUTAGE_ERRORS):
            logger.warning("event_listener_disconnected")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
