import asyncio
import json
import re

import httpx
import pytest
from sqlmodel import func, select

from koban.transactions.models import OutgoingTransaction, TransactionStatus
from tests.support.database_proxy import start_database_proxy
from tests.support.mail import MailServer
from tests.support.node_proxy import start_node_proxy
from tests.support.promo_codes import PAYOUT_AMOUNT
from tests.support.sockets import connect_socket
from tests.support.waiting import wait_until
from tests.system.cluster import Cluster
from tests.system.trader import Trader

EXPECTED_OUTCOMES = {"payouts": 1, "fill_notifications": 1, "alert_notifications": 1}


@pytest.fixture(scope="module")
async def smtp_server():
    smtp_server = MailServer()
    await smtp_server.start()
    yield smtp_server
    smtp_server.stop()


@pytest.fixture(scope="module")
async def shared_cluster(deployment):
    async with (
        start_database_proxy(deployment.settings.database_url) as database_proxy,
        start_node_proxy(deployment.chain.url) as node_proxy,
    ):
        cluster = Cluster(deployment, database_proxy, node_proxy)
        yield cluster
        for process in cluster.apis + cluster.workers:
            process.kill()


@pytest.fixture
async def cluster(shared_cluster, smtp_server):
    shared_cluster.node_proxy.clear_faults()
    await shared_cluster.start_missing_processes(smtp_port=smtp_server.port)
    return shared_cluster


@pytest.fixture
async def trader(deployment, cluster):
    user_session = await deployment.create_user_session()
    headers = deployment.build_headers(user_session)
    async with httpx.AsyncClient(base_url=cluster.apis[0].url, headers=headers, timeout=60) as client:
        await wait_for_recovery(deployment, client)
        yield Trader(deployment, user_session, await deployment.chain.create_account(), client)


async def wait_for_recovery(deployment, client):
    async def is_healthy():
        return (await client.get("/health")).json().get("status") == "ok"

    await deployment.mine_until(is_healthy)


async def wait_for_signed_fill_and_payout(deployment):
    async def are_both_signed():
        async with deployment.session_factory() as session:
            return await session.scalar(query) == 2

    query = select(func.count()).where(OutgoingTransaction.status == TransactionStatus.PENDING)
    await deployment.mine_until(are_both_signed)


async def count_operator_transactions(chain, block_id="latest"):
    return sum(
        [await chain.node.get_nonce(chain.accounts[role].address, block_id) for role in ("executor", "treasury")]
    )


async def test_events_of_an_api_and_of_the_worker_reach_a_client_on_either_api(deployment, cluster, trader):
    async with (
        connect_socket(cluster.apis[0].url) as first_socket,
        connect_socket(cluster.apis[1].url) as second_socket,
    ):
        for socket in (first_socket, second_socket):
            await socket.authenticate(deployment.encode_token(trader.user_session))

        await trader.create_due_work()
        await deployment.mine_until(trader.is_work_complete)

        for socket in (first_socket, second_socket):
            assert [(await socket.receive_event("alert"))["status"] for _ in range(2)] == ["active", "triggered"]


@pytest.mark.parametrize("is_broadcast", [False, True], ids=["before_broadcast", "after_broadcast"])
async def test_killing_the_active_worker_loses_and_repeats_nothing(deployment, cluster, trader, is_broadcast):
    async def are_both_pooled():
        return await count_operator_transactions(chain, "pending") == expected_transaction_count

    chain = deployment.chain
    expected_transaction_count = await count_operator_transactions(chain) + 2
    cluster.node_proxy.fail_method("eth_sendRawTransaction", "internal error")
    await trader.create_due_work()
    await wait_for_signed_fill_and_payout(deployment)
    if is_broadcast:
        await chain.set_automine(False)
        cluster.node_proxy.clear_faults()
        await chain.mine()
        await wait_until(are_both_pooled)

    cluster.active_worker.kill()
    cluster.node_proxy.clear_faults()
    await chain.set_automine(True)
    await deployment.mine_until(trader.is_work_complete)

    assert await trader.count_outcomes() == EXPECTED_OUTCOMES
    assert await count_operator_transactions(chain, "pending") == expected_transaction_count


async def test_answers_503_while_postgresql_is_down_and_recovers(deployment, cluster, trader):
    cluster.database_proxy.stop()
    responses = [await trader.client.get(path) for path in ("/orders", "/health", "/chain/fee")]
    await cluster.database_proxy.start()

    await wait_for_recovery(deployment, trader.client)
    await trader.create_due_work()
    await deployment.mine_until(trader.is_work_complete)

    assert [response.status_code for response in responses] == [503, 503, 200]
    assert await trader.count_outcomes() == EXPECTED_OUTCOMES


async def test_answers_503_while_the_node_is_down_and_recovers(deployment, cluster, trader):
    cluster.node_proxy.is_down = True
    responses = [await trader.client.get(path) for path in ("/chain/fee", "/alerts")]
    await wait_until(lambda: "block_poll_failed" in cluster.active_worker.read_log())
    cluster.node_proxy.is_down = False

    await trader.create_due_work()
    await deployment.mine_until(trader.is_work_complete)

    assert [response.status_code for response in responses] == [503, 200]
    assert await trader.count_outcomes() == EXPECTED_OUTCOMES


async def test_logs_are_json_without_personal_data(deployment, cluster, trader, smtp_server):
    await trader.client.post("/auth/code", json={"email": "trader@example.com"})
    await trader.client.get("/chain/balances", params={"address": trader.wallet.address})
    cluster.node_proxy.fail_method("eth_getCode", f"cannot read {trader.wallet.address} with {PAYOUT_AMOUNT}")
    await trader.client.get("/chain/account", params={"address": trader.wallet.address})
    cluster.node_proxy.clear_faults()
    await trader.create_due_work()
    await deployment.mine_until(trader.is_work_complete)

    lines = [line for process in cluster.apis + cluster.workers for line in process.read_log().splitlines()]
    log_text = str([json.loads(line) | {"timestamp": None} for line in lines])

    values = ["trader@example.com", smtp_server.read_sign_in_code(), trader.code, str(PAYOUT_AMOUNT), "127.0.0.1"]
    values += [trader.wallet.address, deployment.encode_token(trader.user_session)]
    assert "/chain/balances" in log_text
    assert [value for value in values if re.search(rf"\b{re.escape(value)}\b", log_text, re.IGNORECASE)] == []


async def test_no_process_exceeds_a_node_limit(cluster, trader):
    assert cluster.node_proxy.violations == []


async def test_worker_exits_cleanly_on_sigterm(cluster):
    worker = cluster.active_worker

    worker.popen.terminate()

    assert await worker.wait_for_exit() == 0


async def test_api_completes_its_requests_and_closes_its_sockets_on_sigterm(cluster, trader):
    api = cluster.apis[0]
    async with connect_socket(api.url) as socket:
        cluster.database_proxy.is_forwarding.clear()
        request = asyncio.create_task(trader.client.get("/alerts"))
        # The API has read the blocked request by the time it answers a later one.
        await socket.subscribe()

        api.popen.terminate()
        close_code = await socket.receive_close_code()
        cluster.database_proxy.is_forwarding.set()

        assert (close_code, (await request).status_code) == (1012, 200)
    await api.wait_for_exit()
