import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from eth_account import Account
from eth_keys.constants import SECPK1_N

from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.database import get_utc_now
from koban.orders.models import OrderStatus
from tests.support.chain import create_address
from tests.support.orders import serialize_order, sign_order


@pytest.fixture
def order_body(settings, maker):
    return serialize_order(sign_order(settings, maker))


def get_refusal(response):
    return response.status_code, response.json()["code"]


async def test_created_order_is_listed_as_open(user_client, order_body):
    await user_client.post("/orders", json=order_body)

    (order,) = (await user_client.get("/orders")).json()

    del order_body["signature"]
    assert order.items() >= (order_body | {"status": "open", "feeBps": 10, "fillTx": None}).items()


async def test_repeated_request_returns_same_order(user_client, order_body):
    first_response = await user_client.post("/orders", json=order_body)
    second_response = await user_client.post("/orders", json=order_body)

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_create_order_requires_session(client, order_body):
    assert (await client.post("/orders", json=order_body)).status_code == 401


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"sell": "ETH"}, "ether_not_wrapped"),
        ({"buy": "ETH"}, "same_token"),
        ({"dst_token": "0x" + "11" * 20}, "unknown_token"),
        ({"nonce": 2**128}, "invalid_nonce"),
        ({"expires_at": get_utc_now()}, "invalid_expiry"),
        ({"expires_at": get_utc_now() + timedelta(days=32)}, "invalid_expiry"),
        ({"amount": 0.006}, "order_too_small"),
    ],
)
async def test_create_order_rejects_invalid_field(user_client, settings, maker, fields, expected_code):
    response = await user_client.post("/orders", json=serialize_order(sign_order(settings, maker, **fields)))

    assert get_refusal(response) == (422, expected_code)


async def test_create_order_rejects_another_makers_signature(user_client, order_body):
    response = await user_client.post("/orders", json=order_body | {"maker": create_address()})

    assert get_refusal(response) == (422, "invalid_signature")


async def test_create_order_rejects_signature_for_another_chain(user_client, settings, maker):
    order = sign_order(settings.model_copy(update={"chain_id": 1}), maker)

    response = await user_client.post("/orders", json=serialize_order(order))

    assert get_refusal(response) == (422, "invalid_signature")


async def test_create_order_rejects_high_s_signature(user_client, settings, maker):
    order = sign_order(settings, maker)
    r, s, v = order.signature[:32], int.from_bytes(order.signature[32:64]), order.signature[64]
    order.signature = r + (SECPK1_N - s).to_bytes(32) + bytes([27 if v == 28 else 28])

    response = await user_client.post("/orders", json=serialize_order(order))

    assert get_refusal(response) == (422, "invalid_signature")


async def test_create_order_rejects_reused_nonce(user_client, settings, maker, store_order):
    order = await store_order(is_funded=False)

    response = await user_client.post("/orders", json=serialize_order(sign_order(settings, maker, nonce=order.nonce)))

    assert get_refusal(response) == (409, "nonce_used")


async def test_resubmitting_cancelled_order_leaves_it_cancelled(user_client, store_order):
    order = await store_order(is_funded=False, status=OrderStatus.CANCELLED)

    response = await user_client.post("/orders", json=serialize_order(order))

    assert response.json()["status"] == "cancelled"


async def test_concurrent_creates_stop_at_20_open_orders(user_client, settings):
    bodies = [serialize_order(sign_order(settings, Account.create())) for _ in range(24)]

    responses = await asyncio.gather(*(user_client.post("/orders", json=body) for body in bodies))

    assert Counter(response.json().get("code") for response in responses) == {None: 20, "open_order_limit": 4}


async def test_minimum_amount_from_terms_is_accepted(client, user_client, settings, maker):
    terms = (await client.get("/orders/terms", params={"srcToken": TOKENS_BY_SYMBOL["ETH"].address})).json()
    order = sign_order(settings, maker, src_amount=int(terms["minSrcAmount"]))

    response = await user_client.post("/orders", json=serialize_order(order))

    assert response.status_code == 201
    assert order.src_amount / 10**18 * 2900 == pytest.approx(terms["minValueUsd"], rel=0.02)


async def test_cancel_order_publishes_event(user_client, user, store_order, published_events):
    order = await store_order(is_funded=False)

    response = await user_client.delete(f"/orders/{order.id}")

    assert response.json()["status"] == "cancelled"
    expected_event = {"type": "order", "id": str(order.id), "status": "cancelled", "fillTx": None}
    assert await published_events.drain() == [(str(user.id), expected_event)]


async def test_another_user_cannot_list_order(create_device, store_order):
    await store_order(is_funded=False)
    other_device = await create_device()

    assert (await other_device.client.get("/orders")).json() == []


async def test_another_user_cannot_cancel_order(create_device, store_order):
    order = await store_order(is_funded=False)
    other_device = await create_device()

    assert get_refusal(await other_device.client.delete(f"/orders/{order.id}")) == (404, "order_not_found")


async def test_another_user_cannot_resubmit_order(create_device, store_order):
    order = await store_order(is_funded=False)
    other_device = await create_device()

    assert get_refusal(await other_device.client.post("/orders", json=serialize_order(order))) == (409, "nonce_used")
