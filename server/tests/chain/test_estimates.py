import pytest

from koban.catalog.contracts import CONTRACTS
from koban.catalog.erc20 import TRANSFER
from koban.catalog.tokens import TOKENS_BY_SYMBOL
from tests.chain.helpers import ONE_ETHER, USDC, encode_ether_swap, get_error
from tests.support.chain import create_address


@pytest.fixture
def post_estimate(client, account):
    async def post_estimate(to, data=b"", value=0):
        body = {"from": account.address, "to": to, "data": f"0x{data.hex()}", "value": str(value)}
        return await client.post("/chain/estimate", json=body)

    return post_estimate


async def test_estimates_a_transfer_of_the_whole_ether_balance(post_estimate, node, account):
    response = await post_estimate(create_address(), value=await node.get_balance(account.address))

    assert response.json() == {"gasEstimate": 21_000}


async def test_estimate_covers_the_code_of_the_recipient(post_estimate, chain):
    recipient = create_address()
    storage_writing_code = "0x60015f55"
    await chain.request("anvil_setCode", recipient, storage_writing_code)

    response = await post_estimate(recipient, value=1)

    assert response.json()["gasEstimate"] > 40_000


async def test_reports_more_ether_than_the_balance(post_estimate):
    assert get_error(await post_estimate(create_address(), value=10**30)) == (422, "insufficient_funds")


async def test_reports_a_recipient_that_refuses_ether(post_estimate):
    response = await post_estimate(CONTRACTS.uniswap_v3_factory, value=1)

    assert response.json() == {"code": "recipient_refused", "message": "This address doesn't accept ETH."}


async def test_reports_more_of_a_token_than_the_balance(post_estimate):
    assert get_error(await post_estimate(USDC, TRANSFER.encode(create_address(), 1))) == (422, "insufficient_balance")


async def test_reports_a_token_that_returns_false(post_estimate):
    response = await post_estimate(TOKENS_BY_SYMBOL["ZRX"].address, TRANSFER.encode(create_address(), 1))

    assert get_error(response) == (422, "transfer_refused")


async def test_accepts_a_token_that_returns_nothing(post_estimate, chain, account):
    usdt = TOKENS_BY_SYMBOL["USDT"].address
    await chain.mint(usdt, account.address, 1)

    response = await post_estimate(usdt, TRANSFER.encode(create_address(), 1))

    assert response.status_code == 200


async def test_reports_a_swap_below_its_minimum_output(post_estimate, account):
    calldata = encode_ether_swap(account.address, min_output=10**18)

    assert get_error(await post_estimate(CONTRACTS.swap_router02, calldata, ONE_ETHER)) == (422, "slippage_exceeded")


async def test_reports_a_swap_past_its_deadline(post_estimate, account):
    calldata = encode_ether_swap(account.address, deadline=1)

    assert get_error(await post_estimate(CONTRACTS.swap_router02, calldata, ONE_ETHER)) == (422, "deadline_passed")


async def test_reports_a_swap_without_an_approval(post_estimate, account):
    response = await post_estimate(CONTRACTS.swap_router02, encode_ether_swap(account.address), value=0)

    assert get_error(response) == (422, "insufficient_allowance")


async def test_does_not_report_a_node_failure_as_a_revert(post_estimate, api_node_proxy):
    api_node_proxy.fail_method("eth_estimateGas", "header not found")

    assert get_error(await post_estimate(create_address())) == (503, "node_unavailable")
