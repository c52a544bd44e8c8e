import asyncio

import pytest

from koban.realtime.connection import MAX_QUEUED_BYTES
from koban.realtime.reader import MAX_MESSAGE_BYTES, MAX_MESSAGES_PER_MINUTE

LARGE_EVENT = '{"type": "padding", "text": "%s"}' % ("x" * (MAX_QUEUED_BYTES // 4))


@pytest.mark.parametrize("message", ["", "{", "[]", '{"type": "subscribe", "currency": "XYZ"}', b"\x00"])
async def test_invalid_message_closes_the_socket(socket, message):
    await socket.connection.send(message)

    assert await socket.receive_close_code() == 1007


async def test_oversized_message_closes_the_socket(socket):
    await socket.connection.send("x" * (MAX_MESSAGE_BYTES + 1))

    assert await socket.receive_close_code() == 1009


async def test_largest_valid_subscription_fits_in_a_message(socket):
    price = await socket.subscribe(transactionHashes=["0x" + "ab" * 32] * 100, subscriptionIds=["s" * 64] * 50)

    assert price["currency"] == "USD"


async def test_too_many_messages_close_the_socket(socket):
    for _ in range(MAX_MESSAGES_PER_MINUTE + 1):
        await socket.send_message(type="authenticate", token=None)

    assert await socket.receive_close_code() == 1008


async def test_full_process_refuses_another_socket(socket, open_socket, settings, monkeypatch):
    await socket.subscribe()
    monkeypatch.setattr(settings, "max_socket_count", 1)

    refused_socket = await open_socket()

    assert await refused_socket.receive_close_code() == 1013


async def test_client_that_stops_reading_is_disconnected_while_others_are_served(app, socket, open_socket):
    hub = app.state.hub
    slow_socket = await open_socket()
    await asyncio.gather(socket.subscribe(), slow_socket.subscribe())
    slow_socket.connection.transport.pause_reading()

    # 32 MB, several times what the kernel buffers.
    for _ in range(1_000):
        hub.deliver_event("USD", LARGE_EVENT)
        await socket.receive_event("padding")

    connection_count = len(hub.connections)
    slow_socket.connection.transport.resume_reading()
    assert connection_count == 1
    assert await slow_socket.receive_close_code() == 1006
