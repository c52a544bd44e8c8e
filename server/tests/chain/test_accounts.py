import pytest

from koban.catalog.contracts import CONTRACTS
from tests.chain.helpers import USDC, fetch_account
from tests.support.chain import create_address


async def test_reports_the_nonce_at_finalized_latest_and_pending(client, chain, account):
    await chain.send(account, create_address())
    await chain.mine(70)
    await chain.send(account, create_address())
    await chain.set_automine(False)
    await chain.send(account, create_address())

    assert (await fetch_account(client, account.address))["nonces"] == {"finalized": 1, "latest": 2, "pending": 3}


async def test_finalized_nonce_is_missing_when_its_state_is_pruned(proxied_node, node_proxy):
    node_proxy.fail_method("eth_getTransactionCount", "missing trie node")

    assert await proxied_node.get_finalized_nonce(create_address()) is None


@pytest.mark.parametrize(
    ("address", "expected_type"),
    [("0x" + "12" * 20, "eoa"), (USDC, "token"), (CONTRACTS.swap_router02, "contract")],
)
async def test_classifies_an_account(client, address, expected_type):
    assert (await fetch_account(client, address))["accountType"] == expected_type


async def test_account_with_an_eip_7702_delegation_is_not_a_contract(client, chain, account):
    await chain.request("anvil_setCode", account.address, f"0xef0100{create_address()[2:]}")

    assert (await fetch_account(client, account.address))["accountType"] == "delegated"
