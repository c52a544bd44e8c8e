import time
from unittest.mock import patch

import pytest
import time_machine

from koban.catalog.tokens import ETHER_ADDRESS
from tests.support.chain import create_address
from tests.support.pools import UNIT, USDC, WETH

ONE_ETHER_FOR_USDC = {"srcToken": ETHER_ADDRESS, "dstToken": USDC, "srcAmount": str(UNIT)}


async def test_quote_routes_ether_through_weth(client):
    quote = (await client.get("/quote", params=ONE_ETHER_FOR_USDC)).json()

    hop = {"protocol": "v3", "srcToken": WETH, "dstToken": USDC, "fee": 500}
    assert quote["routes"] == [{"srcAmount": str(UNIT), "dstAmount": quote["dstAmount"], "hops": [hop]}]


async def test_quote_follows_the_latest_block(app, client, chain):
    await chain.set_price(WETH, 3_010)
    await app.state.block_follower.poll()

    quote = (await client.get("/quote", params=ONE_ETHER_FOR_USDC)).json()

    assert int(quote["dstAmount"]) == pytest.approx(3_010e6, rel=0.001)
    assert quote["blockNumber"] == (await chain.node.get_block()).number


async def test_quote_makes_no_node_request(client):
    with patch("httpx.AsyncHTTPTransport.handle_async_request") as send_request:
        response = await client.get("/quote", params=ONE_ETHER_FOR_USDC)

    assert response.status_code == 200
    send_request.assert_not_called()


async def test_stale_pools_yield_503(client, settings):
    with time_machine.travel(time.time() + settings.max_block_age_seconds + 60):
        response = await client.get("/quote", params=ONE_ETHER_FOR_USDC)

    assert (response.status_code, response.json()["code"]) == (503, "pools_stale")


async def test_token_outside_the_catalog_is_refused(client):
    response = await client.get("/quote", params=ONE_ETHER_FOR_USDC | {"dstToken": create_address()})

    assert (response.status_code, response.json()["code"]) == (422, "unknown_token")


@pytest.mark.parametrize("src_amount", ["0", "-1", "1.5", "1e18", str(2**256)])
async def test_amount_that_is_not_a_positive_uint256_is_refused(client, src_amount):
    response = await client.get("/quote", params=ONE_ETHER_FOR_USDC | {"srcAmount": src_amount})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_missing_parameter_is_named(client):
    response = await client.get("/quote", params={"srcToken": ETHER_ADDRESS, "srcAmount": "1"})

    assert (response.status_code, response.json()["message"]) == (422, "Invalid dstToken: Field required")


async def test_routes_are_ranked_at_the_tip_that_the_app_pays(app, client):
    fees = (await client.get("/chain/fee")).json()

    assert app.state.pool_registry.priority_fee_wei == int(fees["normal"]["maxPriorityFeePerGas"])
