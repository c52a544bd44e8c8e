import pytest

from koban.catalog.erc20 import TRANSFER, TRANSFER_TOPIC
from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.node.errors import NodeError
from koban.transactions.sender import TransactionRequest
from tests.support.chain import create_address

FINALITY_BLOCK_COUNT = 64


@pytest.fixture
def mine_transaction(chain, sender, store_transaction):
    async def mine_transaction(request=None, reference=None):
        transaction = await store_transaction(request, reference)
        await sender.broadcast_pending()
        await chain.mine()
        return transaction

    return mine_transaction


def build_excessive_transfer(symbol):
    data = TRANSFER.encode(create_address(), 2**255)
    return TransactionRequest(TOKENS_BY_SYMBOL[symbol].address, data, success_topic=TRANSFER_TOPIC)


async def test_transfer_that_returns_false_is_reverted(mine_transaction, track_transaction):
    transaction = await mine_transaction(build_excessive_transfer("ZRX"))

    assert (await track_transaction(transaction)).status == "reverted"


async def test_revert_is_not_a_failure_before_finality(chain, mine_transaction, track_transaction):
    transaction = await mine_transaction(build_excessive_transfer("USDC"))
    await chain.mine(FINALITY_BLOCK_COUNT - 1)

    transaction = await track_transaction(transaction)

    assert (transaction.status, transaction.has_failed) == ("reverted", False)


async def test_finalized_revert_frees_its_reference(chain, mine_transaction, store_transaction, track_transaction):
    failed_transaction = await mine_transaction(build_excessive_transfer("USDC"), reference="payout")
    await chain.mine(FINALITY_BLOCK_COUNT)
    await track_transaction(failed_transaction)

    transaction = await store_transaction(reference="payout")

    assert transaction.nonce == failed_transaction.nonce + 1


async def test_nonce_used_by_unknown_transaction_is_replaced(chain, store_transaction, track_transaction):
    transaction = await store_transaction()

    await chain.send(chain.accounts["treasury"], create_address())
    await chain.mine()

    assert (await track_transaction(transaction)).status == "replaced"


async def test_reorganization_makes_transaction_pending(chain, mine_transaction, track_transaction):
    transaction = await track_transaction(await mine_transaction())

    await chain.reorganize(1)

    assert (await track_transaction(transaction)).status == "pending"


async def test_transaction_mined_again_between_passes_gets_its_new_block(
    chain, sender, mine_transaction, track_transaction
):
    transaction = await track_transaction(await mine_transaction())

    await chain.reorganize(1)
    await sender.broadcast(transaction)
    await chain.mine()

    assert (await track_transaction(transaction)).block_hash == (await chain.node.get_block()).hash


async def test_indexing_node_fails_the_pass(node_proxy, proxied_node, mine_transaction, track_transaction):
    transaction = await mine_transaction()
    node_proxy.fail_method("eth_getTransactionReceipt", "transaction indexing is in progress")

    with pytest.raises(NodeError):
        await track_transaction(transaction, proxied_node)


async def test_confirmed_transaction_is_finalized_after_node_loses_its_receipt(
    chain, node_proxy, proxied_node, mine_transaction, track_transaction
):
    transaction = await track_transaction(await mine_transaction())
    await chain.mine(FINALITY_BLOCK_COUNT)
    node_proxy.stub_method("eth_getTransactionReceipt", None)

    transaction = await track_transaction(transaction, proxied_node)

    assert (transaction.status, transaction.is_final) == ("confirmed", True)


async def test_one_missing_receipt_does_not_fail_a_finalized_transaction(
    chain, node_proxy, proxied_node, mine_transaction, track_transaction
):
    transaction = await mine_transaction()
    await chain.mine(FINALITY_BLOCK_COUNT)
    node_proxy.stub_method("eth_getTransactionReceipt", None)
    await track_transaction(transaction, proxied_node)

    assert (await track_transaction(transaction)).status == "confirmed"


async def test_finalized_use_of_its_nonce_fails_a_transaction(chain, store_transaction, track_transaction):
    transaction = await store_transaction()
    await chain.send(chain.accounts["treasury"], create_address())
    await chain.mine()
    await track_transaction(transaction)

    await chain.mine(FINALITY_BLOCK_COUNT)

    assert (await track_transaction(transaction)).has_failed
