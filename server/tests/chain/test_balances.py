import time

import pytest
import time_machine

from koban.catalog.contracts import CONTRACTS
from koban.catalog.erc20 import APPROVE
from koban.catalog.tokens import ERC20_TOKENS, ETHER_ADDRESS, TOKENS
from tests.chain.helpers import USDC, get_error


async def test_returns_every_catalog_balance_at_the_latest_block(client, chain, node):
    account = await chain.create_account(ether_wei=10**30 + 1)
    await chain.mint(USDC, account.address, 25)

    response = await client.get("/chain/balances", params={"address": account.address.lower()})

    expected = {token.address: "0" for token in TOKENS} | {ETHER_ADDRESS: str(10**30 + 1), USDC: "25"}
    assert response.json() == {"blockNumber": (await node.get_block()).number, "balances": expected}


async def test_makes_one_node_request(client, account, api_node_proxy):
    await client.get("/chain/balances", params={"address": account.address})

    assert api_node_proxy.requests == ["eth_call"]


async def test_omits_a_token_whose_call_reverts(client, chain, account):
    reverting_code = "0x5f5ffd"
    await chain.request("anvil_setCode", USDC, reverting_code)

    response = await client.get("/chain/balances", params={"address": account.address})

    assert response.json()["balances"].keys() == {token.address for token in TOKENS} - {USDC}


async def test_refuses_to_answer_from_a_node_that_has_fallen_behind(client, account, settings):
    with time_machine.travel(time.time() + 2 * settings.max_block_age_seconds):
        response = await client.get("/chain/balances", params={"address": account.address})

    assert get_error(response) == (503, "node_stale")


async def test_answers_503_while_the_node_is_down(client, account, api_node_proxy):
    api_node_proxy.is_down = True

    response = await client.get("/chain/balances", params={"address": account.address})

    assert get_error(response) == (503, "node_unavailable")


@pytest.mark.parametrize("address", [USDC.replace("A", "a", 1), USDC[2:], USDC[:-1], f"{USDC}\n", "name.eth", ""])
async def test_refuses_an_invalid_address(client, address):
    response = await client.get("/chain/balances", params={"address": address})

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith("Invalid address")


async def test_returns_the_allowances_of_one_spender(client, chain, account):
    await chain.send(account, USDC, APPROVE.encode(CONTRACTS.swap_router02, 2**256 - 1))
    await chain.send(account, CONTRACTS.weth, APPROVE.encode(chain.settlement_address, 9))

    parameters = {"owner": account.address, "spender": CONTRACTS.swap_router02}
    response = await client.get("/chain/allowances", params=parameters)

    assert response.json()["allowances"] == {token.address: "0" for token in ERC20_TOKENS} | {USDC: str(2**256 - 1)}
