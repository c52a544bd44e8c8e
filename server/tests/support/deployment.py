"""A database and a chain of their own, with any number of API and worker processes."""

from contextlib import ExitStack, asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import httpx

from koban.accounts.models import UserSession
from koban.accounts.sessions import TokenAudience, encode_token
from koban.database import open_database
from koban.migrations import upgrade_database
from koban.node.client import open_node
from tests.support.accounts import create_user
from tests.support.chain import LocalChain, start_chain
from tests.support.database import create_temporary_database
from tests.support.processes import ServerProcess, find_free_port
from tests.support.settings import create_test_settings
from tests.support.waiting import wait_until

POLL_INTERVAL_SECONDS = 0.1
STARTUP_TIMEOUT_SECONDS = 180


async def wait_until_healthy(api, path="/health"):
    async def is_healthy():
        assert api.is_running, api.read_log()
        try:
            return (await client.get(path)).is_success
        except httpx.TransportError:
            return False

    async with httpx.AsyncClient(base_url=api.url) as client:
        await wait_until(is_healthy, STARTUP_TIMEOUT_SECONDS, POLL_INTERVAL_SECONDS)


class Deployment:
    def __init__(self, settings, chain, session_factory, exit_stack):
        self.settings = settings
        self.chain = chain
        self.session_factory = session_factory
        self._exit_stack = exit_stack
        self._log_directory = Path(exit_stack.enter_context(TemporaryDirectory()))

    def start_process(self, *arguments, module="koban", **setting_overrides):
        settings = self.settings.model_copy(update=setting_overrides)
        process = ServerProcess(["-m", module, *arguments], settings, self._log_directory / f"{uuid4()}.log")
        self._exit_stack.callback(process.kill)
        return process

    async def start_api(self, **options):
        port = find_free_port()
        without_keys = {"executor_private_key": None, "treasury_private_key": None}
        api = self.start_process("api", "--port", str(port), **without_keys, **options)
        api.url = f"http://127.0.0.1:{port}"
        await wait_until_healthy(api)
        return api

    async def create_user_session(self):
        user_session = UserSession(user_id=(await create_user(self.session_factory)).id)
        async with self.session_factory.begin() as session:
            session.add(user_session)
        return user_session

    def encode_token(self, user_session, audience=TokenAudience.SESSION):
        return encode_token(self.settings, user_session, audience)

    def build_headers(self, user_session, audience=TokenAudience.SESSION):
        return {"Authorization": f"Bearer {self.encode_token(user_session, audience)}"}

    async def mine_until(self, get_result):
        """Mine blocks until the coroutine function `get_result` returns a truthy value, and return that value."""

        async def mine_and_get_result():
            await self.chain.mine()
            return await get_result()

        return await wait_until(mine_and_get_result, STARTUP_TIMEOUT_SECONDS, 3 * POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def open_deployment():
    with create_temporary_database() as database_url, start_chain() as description, ExitStack() as exit_stack:
        upgrade_database(database_url)
        settings = create_test_settings(database_url, description, block_poll_interval_seconds=POLL_INTERVAL_SECONDS)
        async with open_database(database_url) as session_factory, open_node(settings.node_url) as node:
            yield Deployment(settings, LocalChain(description, node), session_factory, exit_stack)
