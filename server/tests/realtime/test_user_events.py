import pytest
from sqlmodel import delete, text

from koban.accounts.models import UserSession
from koban.events.publisher import CHANNEL, publish_events
from koban.realtime.schemas import TransactionEvent
from koban.watchlist.schemas import WatchlistEvent

SENTINEL = TransactionEvent(hash="0x" + "00" * 32, block_number=None)


@pytest.fixture
def receives_events_of(session_factory):
    """Publish an event for a user, then a sentinel for the socket, and return whether the event arrived first."""

    async def receives_events_of(socket, user):
        await socket.subscribe(transactionHashes=[SENTINEL.hash])
        async with session_factory.begin() as session:
            await publish_events(session, [(user.id, WatchlistEvent()), (SENTINEL.hash, SENTINEL)])
        while (event_type := (await socket.receive_frame())[0]["type"]) not in ("watchlist", "transaction"):
            pass
        return event_type == "watchlist"

    return receives_events_of


async def disconnect_listener(session):
    await session.exec(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = :q"
        ),
        params={"q": f"LISTEN {CHANNEL}"},
    )


async def test_authenticated_socket_receives_its_users_events(socket, device, receives_events_of):
    assert await socket.authenticate(device.session_token)

    assert await receives_events_of(socket, device.user)


async def test_socket_does_not_receive_another_users_events(socket, create_device, user, receives_events_of):
    await socket.authenticate((await create_device()).session_token)

    assert not await receives_events_of(socket, user)


async def test_push_token_does_not_authenticate(socket, device):
    assert not await socket.authenticate(device.push_token)


async def test_null_token_ends_the_events(socket, device, receives_events_of):
    await socket.authenticate(device.session_token)

    await socket.authenticate(None)

    assert not await receives_events_of(socket, device.user)


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
async def test_sign_out_and_account_deletion_end_the_events(socket, device, receives_events_of, path):
    await socket.authenticate(device.session_token)

    await device.client.delete(path)

    assert not await receives_events_of(socket, device.user)


async def test_sign_out_on_another_device_keeps_the_events(socket, device, create_device, receives_events_of):
    await socket.authenticate(device.session_token)

    await (await create_device(device.user)).client.delete("/auth/session")

    assert await receives_events_of(socket, device.user)


async def test_client_is_told_to_refetch_after_the_listener_reconnects(socket, device, session, receives_events_of):
    await socket.authenticate(device.session_token)

    await disconnect_listener(session)

    await socket.receive_event("resync")
    assert await receives_events_of(socket, device.user)


async def test_revocation_that_the_listener_missed_ends_the_events(socket, device, session, receives_events_of):
    await socket.authenticate(device.session_token)
    await session.exec(delete(UserSession))
    await session.commit()

    await disconnect_listener(session)

    await socket.receive_event("resync")
    assert not await receives_events_of(socket, device.user)
