from datetime import timedelta

from koban.catalog.abi import ContractFunction
from koban.database import get_utc_now
from koban.orders import executor
from koban.orders.models import StatusReason
from tests.support.orders import set_allowance
from tests.support.tokens import SET_BLOCKED

INVALIDATE_NONCE = ContractFunction("invalidateNonce", ["uint256"])
USDT_ORDER = {"sell": "USDT", "amount": 100, "price": 0.9}
UNREACHABLE_RESERVE_WEI = 10**30


async def test_short_balance_makes_order_invalid(worker, store_order, get_status, list_notification_titles):
    order = await store_order(is_funded=False)

    await worker.process_block()

    assert await get_status(order) == ("invalid", "insufficient_balance")
    assert await list_notification_titles() == ["Order cancelled"]


async def test_short_balance_is_ignored_before_fill_time(worker, store_order, get_status):
    order = await store_order(price=3000, is_funded=False)

    await worker.process_block()

    assert await get_status(order) == ("open", None)


async def test_short_allowance_makes_order_invalid(chain, maker, worker, store_order, get_status):
    order = await store_order()
    await set_allowance(chain, maker, order.src_token, order.src_amount - 1)

    await worker.process_block()

    assert await get_status(order) == ("invalid", "insufficient_allowance")


async def test_order_survives_allowance_reset(chain, maker, worker, store_order, get_status):
    order = await store_order(**USDT_ORDER)
    await set_allowance(chain, maker, order.src_token, 0)
    await worker.fill_orders()

    await set_allowance(chain, maker, order.src_token, order.src_amount)
    await chain.mine()
    await worker.fill_orders()

    assert await get_status(order) == ("filled", None)


async def test_unfinished_allowance_reset_makes_order_invalid(chain, maker, worker, store_order, get_status):
    waiting_since = get_utc_now() - timedelta(minutes=31)
    order = await store_order(**USDT_ORDER, status_reason=StatusReason.ALLOWANCE_RESET, updated_at=waiting_since)
    await set_allowance(chain, maker, order.src_token, 0)

    await worker.process_block()

    assert await get_status(order) == ("invalid", "insufficient_allowance")


async def test_reason_is_cleared_when_price_moves_away(worker, store_order, get_status):
    order = await store_order(price=3000, is_funded=False, status_reason=StatusReason.GAS_RESERVE)

    await worker.process_block()

    assert await get_status(order) == ("open", None)


async def test_orders_that_share_one_balance_send_one_fill(worker, store_order, get_status, list_transactions):
    orders = [await store_order(), await store_order(is_funded=False)]

    await worker.fill_orders()

    assert [await get_status(order) for order in orders] == [("filled", None), ("invalid", "insufficient_balance")]
    assert len(await list_transactions()) == 1


async def test_nonce_invalidated_on_chain_cancels_order(chain, maker, worker, store_order, get_status):
    order = await store_order()
    await chain.send(maker, chain.settlement_address, INVALIDATE_NONCE.encode(order.nonce))

    await worker.process_block()

    assert await get_status(order) == ("cancelled", "nonce_used")


async def test_order_that_fails_simulation_costs_no_gas(chain, maker, worker, store_order, list_transactions):
    order = await store_order()
    await chain.send(maker, order.dst_token, SET_BLOCKED.encode(maker.address, True))

    await worker.fill_orders()

    assert await list_transactions() == []


async def test_failing_order_does_not_block_later_one(chain, maker, worker, store_order, get_status, monkeypatch):
    monkeypatch.setattr(executor, "MAX_ATTEMPTS_PER_BLOCK", 1)
    orders = [await store_order(), await store_order(maker=await chain.create_account())]
    await chain.send(maker, orders[0].dst_token, SET_BLOCKED.encode(maker.address, True))

    await worker.fill_orders()

    assert [await get_status(order) for order in orders] == [("open", "fill_failed"), ("open", "fill_pending")]


async def test_small_order_fills_above_executor_reserve(worker, store_order, get_status):
    order = await store_order(amount=0.01)

    await worker.fill_orders()

    assert await get_status(order) == ("filled", None)


async def test_small_order_waits_below_executor_reserve(create_worker, store_order, get_status):
    order = await store_order(amount=0.01)

    await create_worker(executor_reserve_wei=UNREACHABLE_RESERVE_WEI).fill_orders()

    assert await get_status(order) == ("open", "gas_reserve")


async def test_order_whose_fee_covers_gas_fills_below_executor_reserve(create_worker, store_order, get_status):
    order = await store_order(amount=10)

    await create_worker(executor_reserve_wei=UNREACHABLE_RESERVE_WEI).fill_orders()

    assert await get_status(order) == ("filled", None)


async def test_executor_without_ether_signs_nothing(chain, worker, store_order, get_status):
    order = await store_order(amount=10)
    await chain.request("anvil_setBalance", worker.sender.address, "0x0")

    await worker.process_block()

    assert await get_status(order) == ("open", "gas_reserve")
