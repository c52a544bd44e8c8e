"""A WebSocket client that speaks the app's protocol."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 60


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, **message):
        await self.connection.send(json.dumps(message))

    async def receive_frame(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SECONDS))

    async def receive_event(self, event_type):
        """Skip frames until one starts with an event of `event_type`, and return that event."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while (frame := await self.receive_frame())[0]["type"] != event_type:
                pass
        return frame[0]

    async def subscribe(self, currency="USD", **fields):
        """Subscribe, and wait for the prices that answer it."""
        await self.send_message(type="subscribe", currency=currency, **fields)
        return await self.receive_event("price")

    async def authenticate(self, token):
        await self.send_message(type="authenticate", token=token)
        return (await self.receive_event("session"))["isAuthenticated"]

    async def receive_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code


@asynccontextmanager
async def connect_socket(api_url):
    async with connect(f"{api_url.replace('http', 'ws', 1)}/ws", max_queue=None, proxy=None) as connection:
        yield SocketClient(connection)
