import pytest

from koban.node.broadcast import BroadcastRejectedError, broadcast_transaction, compute_transaction_hash
from koban.node.errors import NodeError

RAW_TRANSACTION = b"\x02\xc0"


@pytest.mark.parametrize(
    "message",
    [
        "already known",
        "AlreadyKnown",
        "ALREADY_EXISTS: already known",
        "INTERNAL_ERROR: existing txn with same hash",
        "transaction already imported",
    ],
)
async def test_duplicate_is_a_success_in_the_wording_of_each_client(proxied_node, node_proxy, message):
    node_proxy.fail_method("eth_sendRawTransaction", message)

    assert await broadcast_transaction(proxied_node, RAW_TRANSACTION) == compute_transaction_hash(RAW_TRANSACTION)


@pytest.mark.parametrize(
    ("message", "expected_reason"),
    [
        ("nonce too low: next nonce 5, tx nonce 4", "nonce_too_low"),
        ("OldNonce, Current nonce: 5", "nonce_too_low"),
        ("replacement transaction underpriced", "replacement_underpriced"),
        ("ReplacementNotAllowed", "replacement_underpriced"),
        ("OwnNonceAlreadyUsed", "replacement_underpriced"),
        ("INTERNAL_ERROR: could not replace existing tx", "replacement_underpriced"),
        ("FEE_TOO_LOW: replacement transaction underpriced", "replacement_underpriced"),
        ("insufficient funds for gas * price + value: have 1 want 2", "insufficient_funds"),
        ("InsufficientFunds", "insufficient_funds"),
        ("in-flight transaction limit reached for delegated accounts", "delegated_account_limit"),
        ("delegation nonce gap", "delegated_account_limit"),
        ("transaction underpriced", "fee_too_low"),
        ("tx fee (1.50 ether) exceeds the configured cap (1.00 ether)", "fee_too_high"),
        ("intrinsic gas too low", "invalid_transaction"),
    ],
)
async def test_classifies_a_rejection_in_the_wording_of_each_client(proxied_node, node_proxy, message, expected_reason):
    node_proxy.fail_method("eth_sendRawTransaction", message)

    with pytest.raises(BroadcastRejectedError) as raised:
        await broadcast_transaction(proxied_node, RAW_TRANSACTION)

    assert raised.value.reason == expected_reason


async def test_unrecognized_error_leaves_the_result_unknown(proxied_node, node_proxy):
    node_proxy.fail_method("eth_sendRawTransaction", "internal error")

    with pytest.raises(NodeError):
        await broadcast_transaction(proxied_node, RAW_TRANSACTION)


async def test_used_nonce_leaves_the_result_unknown_while_the_node_is_indexing(proxied_node, node_proxy):
    node_proxy.fail_method("eth_sendRawTransaction", "nonce too low")
    node_proxy.fail_method("eth_getTransactionByHash", "transaction indexing is in progress")

    with pytest.raises(NodeError):
        await broadcast_transaction(proxied_node, RAW_TRANSACTION)
