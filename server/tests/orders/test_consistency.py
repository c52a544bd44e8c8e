"""Races, crashes and reorganizations, each of which must end with the database and the chain in agreement."""

import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlmodel import text

from koban.node.types import Call
from koban.orders.outcomes import MAX_FAILED_FILL_COUNT
from koban.orders.service import cancel_all_orders
from koban.orders.settlement import IS_NONCE_USED
from koban.orders.status import lock_idle_orders
from tests.support.orders import serialize_order
from tests.support.tokens import SET_BLOCKED
from tests.support.waiting import wait_until

HIGH_FEE_CAPS = {"maxFeePerGas": 10**12, "maxPriorityFeePerGas": 10**12}
IS_BLOCKING_QUERY = text("SELECT bool_or(pg_backend_pid() = ANY(pg_blocking_pids(pid))) FROM pg_locks")


class WorkerKilledError(Exception):
    pass


@pytest.fixture
def get_outcome(chain, reload_order):
    async def get_outcome(order):
        """Return the order's status in the database, and whether the chain has filled it."""
        stored_order = await reload_order(order)
        result = await chain.node.call(Call(chain.settlement_address, IS_NONCE_USED.encode(order.maker, order.nonce)))
        return stored_order and stored_order.status, *IS_NONCE_USED.decode(result)

    return get_outcome


@pytest.fixture
def revert_pending_fill(chain, maker, worker):
    async def revert_pending_fill(order):
        """Block the maker just ahead of the fill, and unblock it in the next block."""
        for is_blocked in (True, False):
            await chain.send(maker, order.dst_token, SET_BLOCKED.encode(maker.address, is_blocked), **HIGH_FEE_CAPS)
            await worker.mine()

    return revert_pending_fill


def run_before_signing(worker, action):
    """Run `action` after the worker has matched an order and before it signs the fill."""
    estimate_gas = worker.sender.estimate_gas

    async def estimate_gas_after_action(request):
        await action()
        return await estimate_gas(request)

    worker.sender.estimate_gas = estimate_gas_after_action


async def test_cancel_between_match_and_signature_wins(user_client, worker, store_order, get_outcome):
    order = await store_order()
    run_before_signing(worker, lambda: user_client.delete(f"/orders/{order.id}"))

    await worker.fill_orders()

    assert await get_outcome(order) == ("cancelled", False)


async def test_cancel_during_signature_gets_409(user_client, worker, store_order, get_outcome):
    order = await store_order()
    sign, cancel_tasks = worker.sender.sign, []

    async def sign_during_cancel(*args, **kwargs):
        cancel_tasks.append(asyncio.create_task(user_client.delete(f"/orders/{order.id}")))
        return await sign(*args, **kwargs)

    worker.sender.sign = sign_during_cancel
    await worker.process_block()
    response = await cancel_tasks[0]
    await worker.mine()

    assert (response.status_code, response.json()["code"]) == (409, "fill_pending")
    assert await get_outcome(order) == ("filled", True)


async def test_operator_cancel_waits_for_locked_order(session_factory, store_order, get_status):
    order = await store_order(is_funded=False)

    async def cancel_orders():
        async with session_factory.begin() as session:
            await cancel_all_orders(session)

    async def is_cancel_blocked_or_done():
        return cancel_task.done() or await worker_session.scalar(IS_BLOCKING_QUERY)

    async with session_factory.begin() as worker_session:
        await lock_idle_orders(worker_session)
        cancel_task = asyncio.create_task(cancel_orders())
        await wait_until(is_cancel_blocked_or_done)
    await cancel_task

    assert await get_status(order) == ("cancelled", "cancelled_by_operator")


async def test_cancel_of_filled_order_gets_409(user_client, worker, store_order):
    order = await store_order()
    await worker.fill_orders()

    response = await user_client.delete(f"/orders/{order.id}")

    assert (response.status_code, response.json()["code"]) == (409, "order_filled")


async def test_late_cancel_applies_when_fill_fails(user_client, worker, store_order, get_outcome, revert_pending_fill):
    order = await store_order()
    await worker.process_block()
    await user_client.delete(f"/orders/{order.id}")

    await revert_pending_fill(order)
    await worker.finalize()

    assert await get_outcome(order) == ("cancelled", False)


async def test_reverted_fill_is_not_retried_before_finality(
    worker, store_order, list_transactions, revert_pending_fill
):
    order = await store_order()
    await worker.process_block()

    await revert_pending_fill(order)

    assert [transaction.status for transaction in await list_transactions()] == ["reverted"]


async def test_reverted_fill_is_retried_after_finality(worker, store_order, get_outcome, revert_pending_fill):
    order = await store_order()
    await worker.process_block()
    await revert_pending_fill(order)

    await worker.finalize()
    await worker.mine()

    assert await get_outcome(order) == ("filled", True)


async def test_repeated_reverts_make_order_invalid(worker, store_order, get_status, revert_pending_fill):
    order = await store_order(failed_fill_count=MAX_FAILED_FILL_COUNT - 1)
    await worker.process_block()

    await revert_pending_fill(order)
    await worker.finalize()

    assert await get_status(order) == ("invalid", "repeated_failures")


@pytest.mark.parametrize("fatal_method", ["sign", "broadcast", "broadcast_pending"])
async def test_worker_killed_mid_fill_fills_once(node, create_worker, store_order, get_outcome, fatal_method):
    order = await store_order()
    killed_worker = create_worker()
    initial_nonce = await node.get_nonce(killed_worker.sender.address)
    setattr(killed_worker.sender, fatal_method, AsyncMock(side_effect=WorkerKilledError))
    with pytest.raises(WorkerKilledError):
        await killed_worker.process_block()

    await create_worker().fill_orders()

    assert await get_outcome(order) == ("filled", True)
    assert await node.get_nonce(killed_worker.sender.address) == initial_nonce + 1


async def test_two_workers_sign_one_fill_per_order(chain, create_worker, store_order, list_transactions):
    for _ in range(3):
        await store_order(maker=await chain.create_account())
    workers = [create_worker(), create_worker()]

    await asyncio.gather(*(worker.process_block() for worker in workers))
    await chain.mine()
    await asyncio.gather(*(worker.process_block() for worker in workers))

    assert [transaction.status for transaction in await list_transactions()] == ["confirmed"] * 3


async def test_reorganized_fill_reopens_order(chain, worker, store_order, get_outcome):
    order = await store_order()
    await worker.fill_orders()

    await chain.reorganize(1)
    await worker.process_block()

    assert await get_outcome(order) == ("open", False)


async def test_reorganized_fill_is_mined_again_and_notified_once(
    chain, worker, store_order, get_outcome, list_notification_titles
):
    order = await store_order()
    await worker.fill_orders()

    await chain.reorganize(1)
    await worker.fill_orders()

    assert await get_outcome(order) == ("filled", True)
    assert await list_notification_titles() == ["Order filled"]


async def test_account_deleted_before_signature_is_not_filled(user_client, worker, store_order, get_outcome):
    order = await store_order()
    run_before_signing(worker, lambda: user_client.delete("/account"))

    await worker.fill_orders()

    assert await get_outcome(order) == (None, False)


async def test_fill_of_deleted_account_is_tracked_to_its_receipt(user_client, worker, store_order, list_transactions):
    await store_order()
    await worker.process_block()

    await user_client.delete("/account")
    await worker.mine()

    assert [transaction.status for transaction in await list_transactions()] == ["confirmed"]


async def test_final_fill_of_deleted_account_leaves_no_record(user_client, worker, store_order, list_transactions):
    await store_order()
    await worker.process_block()

    await user_client.delete("/account")
    await worker.finalize()

    assert await list_transactions() == []


async def test_order_published_by_failed_fill_cannot_be_revived(
    user_client, create_device, worker, store_order, revert_pending_fill
):
    order = await store_order()
    await worker.process_block()
    await revert_pending_fill(order)
    await user_client.delete("/account")
    await worker.finalize()

    response = await (await create_device()).client.post("/orders", json=serialize_order(order))

    assert (response.status_code, response.json()["code"]) == (409, "nonce_used")
