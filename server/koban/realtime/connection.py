"""One client's socket, with a bounded queue of outgoing frames."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect

from koban.schemas import ApiModel, Currency

# About a dozen price frames.
MAX_QUEUED_BYTES = 128 * 1024


def encode_frame(event: ApiModel) -> str:
    return f"[{event.model_dump_json()}]"


class Connection:
    def __init__(self, websocket: WebSocket) -> None:
        self.currency: Currency | None = None
        # Transaction hashes and the hashes of transfer subscription ids.
        self.subscribed_topics: frozenset[str] = frozenset()
        self.user_id: UUID | None = None
        self.session_id: UUID | None = None
        self._websocket = websocket
        self._frames: asyncio.Queue[str] = asyncio.Queue()
        self._queued_byte_count = 0
        # Ends when the client disconnects or is too slow.
        self.writer_task = asyncio.create_task(self._write_frames())

    @property
    def topics(self) -> set[str]:
        return {str(topic) for topic in (self.currency, self.user_id, *self.subscribed_topics) if topic is not None}

    def send_frame(self, frame: str) -> None:
        """Queue `frame` without waiting. A client that falls `MAX_QUEUED_BYTES` behind is disconnected."""
        self._queued_byte_count += len(frame)
        if self._queued_byte_count > MAX_QUEUED_BYTES:
            self.writer_task.cancel()
        else:
            self._frames.put_nowait(frame)

    async def _write_frames(self) -> None:
        with suppress(WebSocketDisconnect):
            while True:
                frame = await self._frames.get()
                await self._websocket.send_text(frame)
                self._queued_byte_count -= len(frame)
