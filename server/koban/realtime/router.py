import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from koban.realtime.connection import Connection
from koban.realtime.hub import Hub
from koban.realtime.reader import read_messages

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    hub: Hub = websocket.app.state.hub
    await websocket.accept()
    if len(hub.connections) >= websocket.app.state.settings.max_socket_count:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        return

    connection = Connection(websocket)
    hub.add_connection(connection)
    reader_task = asyncio.create_task(read_messages(websocket, hub, connection))
    try:
        done_tasks, _ = await asyncio.wait([reader_task, connection.writer_task], return_when=asyncio.FIRST_COMPLETED)
    finally:
        reader_task.cancel()
        connection.writer_task.cancel()
        hub.remove_connection(connection)

    # A slow client gets no close frame, which would wait behind its unread frames. Returning closes the transport.
    if reader_task in done_tasks and (close_code := reader_task.result()):
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
