from datetime import timedelta

import pytest

from koban.catalog.contracts import CONTRACTS
from koban.database import get_utc_now
from koban.orders.jobs import expire_orders
from koban.orders.settlement import RATE_SCALE
from koban.quotes.service import create_quote
from tests.support.orders import fetch_balance, sign_order


def quote_order(app, order):
    return create_quote(app.state.pool_registry.get_graph(), order.src_token, order.dst_token, order.src_amount)


@pytest.fixture
def get_executable_rate(app, settings, maker):
    def get_executable_rate(**fields):
        order = sign_order(settings, maker, **fields)
        return quote_order(app, order).dst_amount * RATE_SCALE // order.src_amount

    return get_executable_rate


async def test_order_below_its_target_stays_open(worker, store_order, list_transactions):
    await store_order(price=3000)

    await worker.fill_orders()

    assert await list_transactions() == []


async def test_order_fills_when_market_reaches_target(chain, worker, store_order, get_status):
    order = await store_order(price=3000)
    await chain.set_price(CONTRACTS.weth, 3010)

    await worker.fill_orders()

    assert await get_status(order) == ("filled", None)


@pytest.mark.parametrize(
    ("sell", "amount", "buy"),
    [("WETH", 500, "USDC"), ("USDC", 2000, "ETH"), ("USDT", 100, "LDO"), ("ZRX", 300, "SLP"), ("UNI", 60, "GUSD")],
)
async def test_fill_pays_quoted_output_less_fee(app, chain, worker, store_order, reload_order, sell, amount, buy):
    order = await store_order(sell=sell, amount=amount, buy=buy, target_rate=1)
    output = quote_order(app, order).dst_amount
    recipients = [order.maker, chain.accounts["feeRecipient"].address]
    balances_before = [await fetch_balance(chain.node, order.dst_token, recipient) for recipient in recipients]

    await worker.fill_orders()

    order = await reload_order(order)
    balances_after = [await fetch_balance(chain.node, order.dst_token, recipient) for recipient in recipients]
    assert (order.dst_amount, order.fee_amount) == (output - output // 1000, output // 1000)
    assert balances_after == [balances_before[0] + order.dst_amount, balances_before[1] + order.fee_amount]


async def test_order_stays_open_until_receipt(worker, store_order, get_status):
    order = await store_order()

    await worker.process_block()

    assert await get_status(order) == ("open", "fill_pending")


async def test_fill_publishes_event_with_mined_hash(node, worker, store_order, published_events):
    order = await store_order()

    await worker.fill_orders()

    (fill_hash,) = (await node.get_block()).transaction_hashes
    expected_event = {"type": "order", "id": str(order.id), "status": "filled", "fillTx": fill_hash}
    assert (str(order.user_id), expected_event) in await published_events.drain()


async def test_order_at_exact_executable_rate_fills(worker, store_order, get_status, get_executable_rate):
    order = await store_order(target_rate=get_executable_rate())

    await worker.fill_orders()

    assert await get_status(order) == ("filled", None)


async def test_order_between_executable_and_mid_rate_is_only_touched(
    worker, store_order, reload_order, get_executable_rate
):
    order = await store_order(target_rate=get_executable_rate() + 1)

    await worker.fill_orders()

    order = await reload_order(order)
    assert (order.status, order.status_reason) == ("open", None)
    assert order.touched_at is not None


async def test_orders_in_one_thin_pool_fill_in_one_block(chain, worker, store_order, get_status):
    # Each fill moves the price by more than the 0.5% slippage that the next one allows.
    fields = {"sell": "USDC", "amount": 500, "buy": "GODS", "target_rate": 1}
    orders = [await store_order(maker=await chain.create_account(), **fields) for _ in range(3)]

    await worker.fill_orders()

    assert [await get_status(order) for order in orders] == [("filled", None)] * 3


async def test_unmined_fill_keeps_next_order_from_being_signed(
    chain, worker, store_order, list_transactions, get_executable_rate
):
    for _ in range(2):
        await store_order(maker=await chain.create_account(), target_rate=get_executable_rate())

    await worker.process_block()
    await worker.process_block()

    assert len(await list_transactions()) == 1


@pytest.mark.parametrize(
    "fields",
    [{"src_token": "0x" + "11" * 20}, {"src_amount": 2**256 - 1, "target_rate": 1}, {"target_rate": 2**256 - 1}],
    ids=["delisted_token", "largest_amount", "largest_rate"],
)
async def test_unfillable_order_does_not_block_others(worker, store_order, get_status, fields):
    await store_order(is_funded=False, **fields)
    order = await store_order()

    await worker.fill_orders()

    assert await get_status(order) == ("filled", None)


async def test_expired_order_is_closed_and_notified(session_factory, store_order, get_status, list_notification_titles):
    expired_order = await store_order(is_funded=False, expires_at=get_utc_now())
    live_order = await store_order(is_funded=False)

    await expire_orders(session_factory)

    assert [await get_status(expired_order), await get_status(live_order)] == [("expired", None), ("open", None)]
    assert await list_notification_titles() == ["Order expired"]


async def test_order_that_would_expire_before_it_is_mined_costs_no_gas(
    worker, store_order, list_transactions, time_machine
):
    time_machine.move_to(get_utc_now(), tick=False)
    await store_order(expires_at=get_utc_now() + timedelta(seconds=12))

    await worker.process_block()

    assert await list_transactions() == []


async def test_order_with_signed_fill_does_not_expire(session_factory, worker, store_order, get_status, time_machine):
    order = await store_order()
    await worker.process_block()

    time_machine.move_to(order.expires_at + timedelta(seconds=1))
    await expire_orders(session_factory)

    assert await get_status(order) == ("open", "fill_pending")
