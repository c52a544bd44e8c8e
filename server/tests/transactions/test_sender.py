import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from koban.catalog.erc20 import TRANSFER
from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.node.client import open_node
from koban.transactions.sender import REPLACEMENT_DELAY_BLOCKS, TransactionRequest
from tests.support.chain import create_address
from tests.support.tokens import SET_BLOCKED

USDC = TOKENS_BY_SYMBOL["USDC"].address


@pytest.fixture
async def relay_sender(chain, node_proxy, create_sender):
    """A sender whose private relay accepts every transaction and mines none."""
    node_proxy.stub_method("eth_sendRawTransaction", "0x" + "00" * 32)
    async with open_node(chain.url, node_proxy.url) as node:
        yield create_sender(node)


@pytest.fixture
async def underpriced_transaction(create_sender, store_transaction):
    return await store_transaction(sender=create_sender(max_fee_per_gas_wei=1))


async def test_concurrent_transactions_get_consecutive_nonces(node, sender, store_transaction):
    first_nonce = await node.get_nonce(sender.address)

    transactions = await asyncio.gather(*(store_transaction() for _ in range(5)))

    assert sorted(transaction.nonce for transaction in transactions) == list(range(first_nonce, first_nonce + 5))


async def test_rolled_back_transaction_leaves_no_nonce_gap(session, node, sender, store_transaction):
    await sender.sign(session, TransactionRequest(to=create_address()), gas_limit=21_000, reference="rolled-back")
    await session.rollback()

    transaction = await store_transaction()

    assert transaction.nonce == await node.get_nonce(sender.address)


async def test_reference_allows_one_live_transaction(store_transaction):
    await store_transaction(reference="payout")

    with pytest.raises(IntegrityError):
        await store_transaction(reference="payout")


async def test_dropped_transaction_is_broadcast_again(chain, sender, store_transaction, track_transaction):
    transaction = await store_transaction()
    await sender.broadcast_pending()
    await chain.request("anvil_dropAllTransactions")

    await sender.broadcast_pending()
    await chain.mine()

    assert (await track_transaction(transaction)).status == "confirmed"


async def test_lost_broadcast_response_still_confirms(
    chain, node_proxy, proxied_node, create_sender, store_transaction, track_transaction
):
    transaction = await store_transaction()
    node_proxy.drop_responses("eth_sendRawTransaction")

    await create_sender(proxied_node).broadcast_pending()
    await chain.mine()

    assert (await track_transaction(transaction)).status == "confirmed"


async def test_stuck_transaction_confirms_with_raised_fee(chain, sender, underpriced_transaction, track_transaction):
    for _ in range(REPLACEMENT_DELAY_BLOCKS + 1):
        await sender.broadcast_pending()
        await chain.mine()

    transaction = await track_transaction(underpriced_transaction)
    assert transaction.status == "confirmed"
    assert transaction.signed_hashes == [underpriced_transaction.tx_hash, transaction.tx_hash]


async def test_raised_fee_stops_at_configured_maximum(chain, create_sender, underpriced_transaction, track_transaction):
    sender = create_sender(max_fee_per_gas_wei=5)

    for _ in range(2):
        await chain.mine(REPLACEMENT_DELAY_BLOCKS)
        await sender.broadcast_pending()

    assert (await track_transaction(underpriced_transaction)).max_fee_per_gas == 5


async def test_relay_may_mine_an_earlier_signature(chain, relay_sender, store_transaction, track_transaction):
    original = await store_transaction()
    await chain.mine(REPLACEMENT_DELAY_BLOCKS)
    await relay_sender.broadcast_pending()

    await chain.request("eth_sendRawTransaction", f"0x{original.raw_transaction.hex()}")
    await chain.mine()

    transaction = await track_transaction(original)
    assert len(transaction.signed_hashes) == 2
    assert (transaction.status, transaction.tx_hash) == ("confirmed", original.tx_hash)


async def test_reverting_transaction_in_relay_frees_its_nonce(
    chain, relay_sender, store_transaction, track_transaction
):
    recipient = await chain.create_account()
    transaction = await store_transaction(TransactionRequest(USDC, TRANSFER.encode(recipient.address, 1)))
    await relay_sender.broadcast_pending()
    await chain.send(recipient, USDC, SET_BLOCKED.encode(recipient.address, True))
    await chain.mine(REPLACEMENT_DELAY_BLOCKS)

    await relay_sender.broadcast_pending()
    await chain.mine()

    assert (await track_transaction(transaction)).status == "replaced"
    assert await chain.node.get_nonce(relay_sender.address) == transaction.nonce + 1


async def test_transaction_that_relay_never_mines_frees_its_nonce(
    chain, relay_sender, store_transaction, track_transaction, monkeypatch
):
    monkeypatch.setattr("koban.transactions.sender.MAX_BROADCAST_COUNT", REPLACEMENT_DELAY_BLOCKS)
    transaction = await store_transaction()

    for _ in range(REPLACEMENT_DELAY_BLOCKS + 1):
        await relay_sender.broadcast_pending()
        await chain.mine()

    assert (await track_transaction(transaction)).status == "replaced"


async def test_failed_simulation_does_not_stop_the_broadcast(
    chain, node_proxy, proxied_node, create_sender, store_transaction, track_transaction
):
    transaction = await store_transaction()
    await chain.mine(REPLACEMENT_DELAY_BLOCKS)
    node_proxy.fail_method("eth_estimateGas", "execution aborted")

    await create_sender(proxied_node).broadcast_pending()
    await chain.mine()

    assert (await track_transaction(transaction)).status == "confirmed"


async def test_transaction_behind_a_stuck_one_is_not_cancelled(
    chain, relay_sender, store_transaction, track_transaction, monkeypatch
):
    monkeypatch.setattr("koban.transactions.sender.MAX_BROADCAST_COUNT", REPLACEMENT_DELAY_BLOCKS)
    await store_transaction()
    queued_transaction = await store_transaction()

    for _ in range(REPLACEMENT_DELAY_BLOCKS + 1):
        await relay_sender.broadcast_pending()
        await chain.mine()

    assert (await track_transaction(queued_transaction)).cancellation_hashes == []


async def test_public_transaction_bypasses_relay(chain, relay_sender, store_transaction, track_transaction):
    transaction = await store_transaction(TransactionRequest(to=create_address(), is_public=True))

    await relay_sender.broadcast_pending()
    await chain.mine()

    assert (await track_transaction(transaction)).status == "confirmed"
