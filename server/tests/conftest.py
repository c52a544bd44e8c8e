"""Fixtures for a temporary PostgreSQL database, the local chain and the API."""

import time

import httpx
import pytest
from asgi_lifespan import LifespanManager
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from koban.database import open_database
from koban.main import create_app
from koban.migrations import upgrade_database
from koban.node.client import open_node
from koban.node.transport import RetryPolicy
from tests.support.chain import LocalChain, start_chain
from tests.support.database import create_temporary_database, delete_all_rows, list_tables
from tests.support.events import record_events
from tests.support.node_proxy import start_node_proxy
from tests.support.settings import create_test_settings

pytest_plugins = ["tests.support.accounts", "tests.support.mail"]

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
async def shared_session_factory(database_url):
    async with open_database(database_url) as session_factory:
        yield session_factory


@pytest.fixture(scope="session")
async def tables(shared_session_factory):
    return await list_tables(shared_session_factory)


@pytest.fixture
async def session_factory(shared_session_factory, tables):
    yield shared_session_factory
    await delete_all_rows(shared_session_factory, tables)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
async def published_events(database_url, session_factory):
    async with record_events(database_url, session_factory) as events:
        yield events


@pytest.fixture(scope="session")
def chain_description():
    with start_chain() as description:
        yield description


@pytest.fixture(scope="session")
async def shared_chain(chain_description):
    async with open_node(chain_description["url"]) as node:
        yield LocalChain(chain_description, node)


@pytest.fixture(scope="session")
def shared_followers():
    return []


@pytest.fixture
async def chain(shared_chain, shared_followers):
    """The seeded chain, with a new head block. Every change is reverted after the test."""
    # A follower that knows the seeded block sees the next one as a reorganization, and need not reload every pool.
    for follower in shared_followers:
        if follower.precedes_history(await shared_chain.node.get_block()):
            follower.clear_history()
        await follower.poll()
    snapshot_id = await shared_chain.request("evm_snapshot")
    await shared_chain.request("evm_setTime", int(time.time()))
    await shared_chain.randomize_coinbase()
    await shared_chain.mine()
    yield shared_chain
    await shared_chain.request("anvil_dropAllTransactions")
    await shared_chain.set_automine(True)
    await shared_chain.request("evm_revert", snapshot_id)


@pytest.fixture
def node(chain):
    return chain.node


@pytest.fixture
async def node_proxy(chain):
    async with start_node_proxy(chain.url) as proxy:
        yield proxy


@pytest.fixture
async def proxied_node(node_proxy):
    retry_policy = RetryPolicy(timeout_seconds=30, max_attempt_count=6, backoff_seconds=0.001)
    async with open_node(node_proxy.url, retry_policy=retry_policy) as node:
        yield node


@pytest.fixture(scope="session")
def settings(database_url, chain_description):
    return create_test_settings(database_url, chain_description)


@pytest.fixture(scope="session")
async def shared_app(settings, shared_followers):
    app = create_app(settings)
    async with LifespanManager(app, startup_timeout=60, shutdown_timeout=60):
        await app.state.block_follower.poll()
        shared_followers.append(app.state.block_follower)
        yield app


@pytest.fixture
async def app(shared_app, chain, session_factory):
    """The API, at the chain's head. It follows later blocks only on `app.state.block_follower.poll()`."""
    await shared_app.state.block_follower.poll()
    yield shared_app
    shared_app.dependency_overrides.clear()


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://koban.test") as client:
        yield client
