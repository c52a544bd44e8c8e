import asyncio

from koban.events.publisher import publish_event
from koban.realtime import hub
from koban.transfers.schemas import TransferEvent
from koban.transfers.subscriptions import hash_subscription_id
from tests.support.chain import create_address


async def receive_price_frames(socket):
    """Return the price frames queued so far. The answer to a message marks their end."""
    await socket.send_message(type="authenticate", token=None)
    frames = []
    while (frame := await socket.receive_frame())[0]["type"] != "session":
        frames.append(frame)
    return [frame for frame in frames if frame[0]["type"] == "price"]


async def test_each_block_brings_one_frame_with_all_prices_in_the_clients_currency(app, client, chain, socket):
    await socket.subscribe("EUR")

    await chain.mine()
    await app.state.block_follower.poll()

    prices = (await client.get("/prices", params={"currency": "EUR"})).json()["prices"]
    assert await receive_price_frames(socket) == [[price | {"type": "price", "currency": "EUR"} for price in prices]]


async def test_new_subscription_replaces_the_currency(app, chain, socket):
    await socket.subscribe("EUR")
    await socket.subscribe("GBP")

    await chain.mine()
    await app.state.block_follower.poll()

    assert [frame[0]["currency"] for frame in await receive_price_frames(socket)] == ["GBP"]


async def test_frames_are_not_compressed(socket):
    assert socket.connection.protocol.extensions == []


async def test_reports_only_the_subscribed_transaction_as_mined(app, chain, node, socket):
    account = await chain.create_account()
    await chain.set_automine(False)
    await chain.send(account, create_address())
    transaction_hash = await chain.send(account, create_address())
    await socket.subscribe(transactionHashes=[transaction_hash])

    await chain.mine()
    await app.state.block_follower.poll()

    expected = {"type": "transaction", "hash": transaction_hash, "blockNumber": (await node.get_block()).number}
    assert await socket.receive_event("transaction") == expected


async def test_reports_a_transaction_that_a_reorganization_removed(app, chain, socket):
    transaction_hash = await chain.send(await chain.create_account(), create_address())
    await app.state.block_follower.poll()
    await socket.subscribe(transactionHashes=[transaction_hash])

    await chain.reorganize(1)
    await app.state.block_follower.poll()

    assert (await socket.receive_event("transaction"))["blockNumber"] is None


async def test_delivers_the_transfer_events_of_a_subscription_id(socket, session_factory):
    event = TransferEvent(address=create_address())
    await socket.subscribe(subscriptionIds=["first-device-0123456789"])

    async with session_factory.begin() as session:
        await publish_event(session, hash_subscription_id("first-device-0123456789"), event)

    assert await socket.receive_event("transfer") == event.model_dump()


async def test_idle_socket_receives_heartbeats(app, socket, monkeypatch):
    monkeypatch.setattr(hub, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    task = asyncio.create_task(app.state.hub.send_heartbeats())

    event = await socket.receive_event("heartbeat")

    task.cancel()
    assert event == {"type": "heartbeat"}
