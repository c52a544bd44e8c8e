"""Records the events that the code under test publishes."""

import asyncio
import json
from contextlib import asynccontextmanager

from koban.events.listener import listen_for_events
from koban.events.publisher import publish_event
from koban.schemas import ApiModel

TIMEOUT_SECONDS = 30
SENTINEL_RECIPIENT = "sentinel"


class PublishedEvents:
    def __init__(self, session_factory):
        self._session_factory = session_factory
        self._queue = asyncio.Queue()

    def record(self, recipient, event_json):
        self._queue.put_nowait((recipient, json.loads(event_json)))

    async def receive(self):
        """Return the next `(recipient, event)`."""
        return await asyncio.wait_for(self._queue.get(), TIMEOUT_SECONDS)

    async def drain(self):
        """Return every `(recipient, event)` committed so far. NOTIFY keeps commit order, so a sentinel ends them."""
        async with self._session_factory.begin() as session:
            await publish_event(session, SENTINEL_RECIPIENT, ApiModel())
        events = []
        while (event := await self.receive())[0] != SENTINEL_RECIPIENT:
            events.append(event)
        return events


@asynccontextmanager
async def record_events(database_url, session_factory):
    events = PublishedEvents(session_factory)
    connected = asyncio.Event()

    async def mark_connected():
        connected.set()

    task = asyncio.create_task(listen_for_events(database_url, events.record, mark_connected))
    try:
        await asyncio.wait_for(connected.wait(), TIMEOUT_SECONDS)
        yield events
    finally:
        task.cancel()
        await asyncio.wait([task])
