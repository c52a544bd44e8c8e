from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.catalog.erc20 import TRANSFER
from koban.catalog.tokens import TOKENS_BY_SYMBOL
from tests.chain.helpers import ONE_ETHER, USDC, encode_ether_swap, fetch_transaction, get_error
from tests.support.chain import create_address

DEPOSIT_CALLDATA = ContractFunction("deposit", []).encode()
UNKNOWN_HASH = "0x" + "ab" * 32


async def test_reports_an_unknown_transaction(client):
    assert await fetch_transaction(client, UNKNOWN_HASH) == {"hash": UNKNOWN_HASH, "status": "unknown", "receipt": None}


async def test_reports_a_pooled_transaction_as_pending(client, chain, account):
    await chain.set_automine(False)
    transaction_hash = await chain.send(account, create_address())

    assert (await fetch_transaction(client, transaction_hash))["status"] == "pending"


async def test_fee_equals_what_the_sender_paid(client, chain, node, account):
    balance_before = await node.get_balance(account.address)

    transaction = await fetch_transaction(client, await chain.send(account, create_address()))

    assert transaction["status"] == "confirmed"
    assert int(transaction["receipt"]["feeWei"]) == balance_before - await node.get_balance(account.address)


async def test_receipt_lists_token_transfers(client, chain, account):
    recipient = create_address()
    await chain.mint(USDC, account.address, 5)

    transaction = await fetch_transaction(client, await chain.send(account, USDC, TRANSFER.encode(recipient, 5)))

    expected = {"tokenAddress": USDC, "from": account.address, "to": recipient, "amount": "5"}
    assert transaction["receipt"]["transfers"] == [expected]


async def test_receipt_lists_no_transfer_for_a_token_that_returned_false(client, chain, account):
    transaction_hash = await chain.send(account, TOKENS_BY_SYMBOL["ZRX"].address, TRANSFER.encode(create_address(), 5))

    transaction = await fetch_transaction(client, transaction_hash)

    assert (transaction["status"], transaction["receipt"]["transfers"]) == ("confirmed", [])


async def test_receipt_sums_wrapped_and_unwrapped_ether(client, chain, account):
    wrap_hash = await chain.send(account, CONTRACTS.weth, DEPOSIT_CALLDATA, value=9)
    unwrap_hash = await chain.send(account, CONTRACTS.weth, ContractFunction("withdraw", ["uint256"]).encode(4))

    assert (await fetch_transaction(client, wrap_hash))["receipt"]["wrappedWei"] == "9"
    assert (await fetch_transaction(client, unwrap_hash))["receipt"]["unwrappedWei"] == "4"


async def test_receipt_is_finalized_after_two_epochs(client, chain, account):
    transaction_hash = await chain.send(account, create_address())
    await chain.mine(63)
    assert not (await fetch_transaction(client, transaction_hash))["receipt"]["isFinalized"]

    await chain.mine()

    assert (await fetch_transaction(client, transaction_hash))["receipt"]["isFinalized"]


async def test_explains_a_swap_that_reverted_on_slippage(client, chain, account):
    calldata = encode_ether_swap(account.address, min_output=10**18)
    transaction_hash = await chain.send(account, CONTRACTS.swap_router02, calldata, ONE_ETHER)

    transaction = await fetch_transaction(client, transaction_hash)

    assert (transaction["status"], transaction["receipt"]["failure"]["code"]) == ("failed", "slippage_exceeded")


async def test_explains_a_transaction_that_ran_out_of_gas(client, chain, account):
    transaction = await fetch_transaction(
        client, await chain.send(account, CONTRACTS.weth, DEPOSIT_CALLDATA, value=1, gas=22_000)
    )

    assert transaction["receipt"]["failure"]["code"] == "out_of_gas"


async def test_reports_a_failure_whose_state_is_pruned(client, chain, account, api_node_proxy):
    api_node_proxy.fail_method("eth_call", "missing trie node")

    transaction = await fetch_transaction(
        client, await chain.send(account, CONTRACTS.weth, DEPOSIT_CALLDATA, value=1, gas=22_000)
    )

    assert (transaction["status"], transaction["receipt"]["failure"]["code"]) == ("failed", "simulation_reverted")


async def test_does_not_confirm_a_receipt_that_a_reorganization_removed(client, chain, account, api_node_proxy):
    transaction_hash = await chain.send(account, create_address())
    stale_receipt = await chain.request("eth_getTransactionReceipt", transaction_hash)
    await chain.reorganize(1)
    api_node_proxy.stub_method("eth_getTransactionReceipt", stale_receipt)

    assert (await fetch_transaction(client, transaction_hash))["status"] == "pending"


async def test_indexing_node_is_not_reported_as_an_unknown_transaction(client, api_node_proxy):
    api_node_proxy.fail_method("eth_getTransactionReceipt", "transaction indexing is in progress")

    assert get_error(await client.get(f"/tx/{UNKNOWN_HASH}")) == (503, "node_indexing")


async def test_reports_a_failed_transaction_that_has_no_recipient_field(client, chain, account, api_node_proxy):
    transaction_hash = await chain.send(account, "", data=bytes.fromhex("5f5ffd"))
    contract_creation = await chain.request("eth_getTransactionByHash", transaction_hash)
    del contract_creation["to"]
    api_node_proxy.stub_method("eth_getTransactionByHash", contract_creation)

    assert (await fetch_transaction(client, transaction_hash))["status"] == "failed"
