import pytest
from eth_account import Account
from hypothesis import given
from hypothesis import strategies as st

from koban.chain.broadcasts import decode_transaction
from koban.errors import ApiError
from koban.node.broadcast import compute_transaction_hash
from tests.chain.helpers import USDC, get_error, post_broadcast
from tests.support.chain import create_address

SIGNATURE_BYTES = 67
SIGNER = Account.from_key(b"\x01" * 32)
SAMPLE_FIELDS = {"chainId": 1, "nonce": 3, "to": USDC, "gas": 21_000, "maxFeePerGas": 2, "maxPriorityFeePerGas": 1}
SAMPLE_TRANSACTION = bytes(SIGNER.sign_transaction(SAMPLE_FIELDS).raw_transaction)


async def test_transaction_signed_with_the_suggested_fees_is_mined(client, chain, node, account):
    recipient = create_address()
    fee_caps = {name: int(value) for name, value in (await client.get("/chain/fee")).json()["slow"].items()}
    raw_transaction = await chain.sign(account, recipient, value=5, **fee_caps)

    response = await post_broadcast(client, raw_transaction)

    await chain.wait_for_automine(response.json()["hash"])
    assert await node.get_balance(recipient) == 5


@pytest.mark.parametrize("is_mined", [False, True])
async def test_repeated_broadcast_succeeds(client, chain, account, is_mined):
    await chain.set_automine(is_mined)
    raw_transaction = await chain.sign(account, create_address())
    first_response = await post_broadcast(client, raw_transaction)
    await chain.wait_for_automine(first_response.json()["hash"])

    response = await post_broadcast(client, raw_transaction)

    assert response.json() == {"hash": compute_transaction_hash(raw_transaction)}


async def test_refuses_a_nonce_that_another_transaction_used(client, chain, account):
    await chain.send(account, create_address())

    response = await post_broadcast(client, await chain.sign(account, create_address(), nonce=0))

    assert get_error(response) == (409, "nonce_too_low")


async def test_refuses_a_replacement_with_the_same_fees(client, chain, account):
    await chain.set_automine(False)
    await chain.send(account, create_address())

    response = await post_broadcast(client, await chain.sign(account, create_address(), nonce=0))

    assert get_error(response) == (409, "replacement_underpriced")


async def test_refuses_a_sender_without_ether_for_the_fee(client, chain):
    account = await chain.create_account(ether_wei=1)

    response = await post_broadcast(client, await chain.sign(account, create_address()))

    assert get_error(response) == (409, "insufficient_funds")


async def test_refuses_a_transaction_for_another_chain(client):
    response = await post_broadcast(client, SAMPLE_TRANSACTION)

    assert response.json()["message"] == "This transaction was signed for another network."


async def test_lost_node_response_is_not_reported_as_a_refusal(client, chain, account, api_node_proxy):
    api_node_proxy.drop_responses("eth_sendRawTransaction")

    response = await post_broadcast(client, await chain.sign(account, create_address()))

    assert get_error(response) == (503, "node_unavailable")


@given(index=st.integers(0, len(SAMPLE_TRANSACTION) - SIGNATURE_BYTES - 1), mask=st.integers(1, 255))
def test_corrupted_transaction_is_refused_or_has_another_sender(index, mask):
    corrupted = bytearray(SAMPLE_TRANSACTION)
    corrupted[index] ^= mask

    try:
        sender = decode_transaction(bytes(corrupted), chain_id=1)["from"]
    except ApiError:
        sender = None

    assert sender != SIGNER.address
