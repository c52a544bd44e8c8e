import time
from datetime import timedelta

import pytest
import time_machine
from sqlmodel import select

from koban.catalog.contracts import CONTRACTS
from koban.chain.jobs import delete_expired_relay_records
from koban.chain.models import RelayedTransaction
from koban.chain.relay import RelayRecords
from koban.node.broadcast import compute_transaction_hash
from koban.node.client import get_node, open_node
from koban.node.receipts import is_transaction_known
from koban.node.transport import ENDPOINT_RETRY_POLICY
from koban.settings import get_settings
from tests.chain.helpers import ONE_ETHER, encode_ether_swap, fetch_account, fetch_transaction, post_broadcast
from tests.support.chain import create_address


@pytest.fixture(autouse=True)
async def relay(app, chain, settings, node_proxy):
    """A relay that accepts every transaction and never passes it to the node."""
    node_proxy.stub_method("eth_sendRawTransaction", "0x" + "00" * 32)
    async with open_node(chain.url, node_proxy.url, ENDPOINT_RETRY_POLICY) as node:
        app.dependency_overrides[get_node] = lambda: node
        app.dependency_overrides[get_settings] = lambda: settings.model_copy(update={"broadcast_url": node_proxy.url})
        yield node_proxy


@pytest.fixture
async def raw_swap(chain, account):
    return await chain.sign(account, CONTRACTS.swap_router02, encode_ether_swap(account.address), ONE_ETHER)


@pytest.fixture
async def swap_hash(client, raw_swap):
    return (await post_broadcast(client, raw_swap)).json()["hash"]


async def test_swap_goes_only_to_the_relay(node, relay, swap_hash):
    assert relay.requests == ["eth_sendRawTransaction"]
    assert not await is_transaction_known(node, swap_hash)


async def test_transfer_goes_only_to_the_public_pool(client, chain, node, account, relay):
    await chain.set_automine(False)

    response = await post_broadcast(client, await chain.sign(account, create_address()))

    assert await is_transaction_known(node, response.json()["hash"])
    assert relay.requests == []


async def test_relayed_swap_is_pending(client, swap_hash):
    assert (await fetch_transaction(client, swap_hash))["status"] == "pending"


async def test_relayed_swap_counts_in_the_pending_nonce(client, account, swap_hash):
    nonces = (await fetch_account(client, account.address))["nonces"]

    assert (nonces["latest"], nonces["pending"]) == (0, 1)


async def test_relayed_swap_is_confirmed_once_it_is_mined(client, chain, raw_swap, swap_hash):
    await chain.wait_for_automine(await chain.request("eth_sendRawTransaction", f"0x{raw_swap.hex()}"))

    assert (await fetch_transaction(client, swap_hash))["status"] == "confirmed"


async def test_relayed_swap_is_unknown_once_its_nonce_is_used(client, chain, account, swap_hash):
    await chain.send(account, create_address())

    assert (await fetch_transaction(client, swap_hash))["status"] == "unknown"


async def test_relayed_swap_is_unknown_once_the_relay_has_discarded_it(client, settings, swap_hash):
    with time_machine.travel(time.time() + settings.relay_retention_seconds):
        assert (await fetch_transaction(client, swap_hash))["status"] == "unknown"


async def test_swap_stays_pending_when_the_response_of_the_relay_is_lost(client, relay, raw_swap):
    relay.drop_responses("eth_sendRawTransaction")

    await post_broadcast(client, raw_swap)

    assert (await fetch_transaction(client, compute_transaction_hash(raw_swap)))["status"] == "pending"


async def test_swap_that_the_relay_rejects_is_unknown(client, relay, raw_swap):
    relay.fail_method("eth_sendRawTransaction", "insufficient funds")

    await post_broadcast(client, raw_swap)

    assert (await fetch_transaction(client, compute_transaction_hash(raw_swap)))["status"] == "unknown"


async def test_expired_record_is_deleted(session_factory, session, settings, swap_hash):
    with time_machine.travel(time.time() + settings.relay_retention_seconds):
        await delete_expired_relay_records(session_factory)

    assert (await session.exec(select(RelayedTransaction))).all() == []


@pytest.mark.parametrize("read", [RelayRecords.find_transaction, RelayRecords.list_nonces])
async def test_read_releases_its_connection_before_the_node_is_called(session, read):
    await read(RelayRecords(session, timedelta(minutes=5)), "0x")

    assert not session.in_transaction()
