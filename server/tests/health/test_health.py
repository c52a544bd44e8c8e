import time

import time_machine

from koban.health.jobs import record_worker_run
from koban.transactions.health import STUCK_TRANSACTION_AGE, record_key_balance
from koban.transactions.sender import TransactionRequest, TransactionSender
from tests.support.chain import create_address


async def fetch_health(client):
    return (await client.get("/health")).raise_for_status().json()


async def test_is_ok_with_a_current_block_and_a_running_worker(client, node, session_factory):
    await record_worker_run(session_factory, failed_step_count=0)

    health = await fetch_health(client)

    assert (health["status"], health["database"], health["blockNumber"]) == (
        "ok",
        "ok",
        (await node.get_block()).number,
    )


async def test_is_degraded_before_a_worker_has_run(client):
    health = await fetch_health(client)

    assert (health["status"], health["worker"]["lastRunAt"]) == ("degraded", None)


async def test_is_degraded_when_the_worker_has_stopped(client, session_factory, settings):
    with time_machine.travel(time.time() - 2 * settings.max_block_age_seconds):
        await record_worker_run(session_factory, failed_step_count=0)

    assert (await fetch_health(client))["status"] == "degraded"


async def test_is_degraded_when_a_step_of_the_worker_fails(client, session_factory):
    await record_worker_run(session_factory, failed_step_count=1)

    assert (await fetch_health(client))["status"] == "degraded"


async def test_names_a_key_with_a_low_balance(client, node, session_factory):
    await record_worker_run(session_factory, failed_step_count=0)
    await record_key_balance(session_factory, node, "treasury", create_address(), reserve_wei=1)

    health = await fetch_health(client)

    assert (health["status"], health["worker"]["lowBalanceKeys"]) == ("degraded", ["treasury"])


async def test_counts_a_stuck_transaction(client, node, session_factory, settings):
    sender = TransactionSender(session_factory, node, settings, settings.treasury_private_key)
    async with session_factory.begin() as session:
        await sender.sign(session, TransactionRequest(to=create_address()), gas_limit=21_000, reference="test")

    with time_machine.travel(time.time() + STUCK_TRANSACTION_AGE.total_seconds() + 1):
        await record_worker_run(session_factory, failed_step_count=0)
        health = await fetch_health(client)

    assert (health["status"], health["worker"]["stuckTransactionCount"]) == ("degraded", 1)


async def test_is_unavailable_when_the_latest_block_is_old(client, settings):
    with time_machine.travel(time.time() + 2 * settings.max_block_age_seconds):
        response = await client.get("/health")

    assert (response.status_code, response.json()["status"]) == (503, "unavailable")
