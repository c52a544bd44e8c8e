"""The API process: its routes, its long-lived objects and its per-block steps."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from koban.database import open_database
from koban.error_handlers import EXCEPTION_HANDLERS
from koban.errors import ErrorResponse
from koban.middleware import AccessLogMiddleware, RequestRateMiddleware, TimeoutMiddleware
from koban.node.client import open_node
from koban.node.follower import BlockFollower
from koban.node.transport import ENDPOINT_RETRY_POLICY
from koban.settings import Settings

MAX_BODY_BYTES = 64 * 1024
# The app abandons a call after 10 s.
REQUEST_TIMEOUT_SECONDS = 9

ROUTERS = []


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_database(settings.database_url) as session_factory,
        open_node(settings.node_url, settings.broadcast_url, ENDPOINT_RETRY_POLICY) as endpoint_node,
        open_node(settings.node_url) as node,
        asyncio.TaskGroup() as task_group,
    ):
        block_follower = BlockFollower(node, [])

        app.state.session_factory = session_factory
        app.state.node = endpoint_node
        app.state.block_follower = block_follower

        tasks = [
            task_group.create_task(block_follower.run(settings.block_poll_interval_seconds, asyncio.Event())),
        ]
        yield
        for task in tasks:
            task.cancel()


def create_base_app() -> FastAPI:
    """Return the routes without settings, which is enough to generate the OpenAPI document."""
    error_response = {"model": ErrorResponse, "description": "An error, with a message for the user"}
    app = FastAPI(
        title="Koban",
        version="1.0.0",
        lifespan=run_lifespan,
        exception_handlers=EXCEPTION_HANDLERS,
        responses={"4XX": error_response, "5XX": error_response},
        generate_unique_id_function=lambda route: route.name,
        max_body_size=MAX_BODY_BYTES,
        # The documentation pages load scripts from a third party, and telemetry records URLs.
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings) -> FastAPI:
    app = create_base_app()
    app.state.settings = settings
    # The middleware that is added last runs first.
    app.add_middleware(TimeoutMiddleware, timeout_seconds=REQUEST_TIMEOUT_SECONDS)
    app.add_middleware(RequestRateMiddleware, requests_per_minute=settings.requests_per_minute)
    app.add_middleware(AccessLogMiddleware)
    return app
