import asyncio
from contextlib import AsyncExitStack

import pytest
import uvicorn

from koban.cli import UVICORN_OPTIONS
from tests.support.sockets import connect_socket
from tests.support.waiting import wait_until


@pytest.fixture(scope="module")
async def api_url(shared_app):
    server = uvicorn.Server(uvicorn.Config(shared_app, port=0, lifespan="off", **UVICORN_OPTIONS))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    await task


@pytest.fixture
async def open_socket(app, api_url):
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect_socket(api_url))
    await wait_until(lambda: not app.state.hub.connections)


@pytest.fixture
async def socket(open_socket):
    return await open_socket()
