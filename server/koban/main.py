"""The API process: its routes, its long-lived objects and its per-block steps."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from koban.accounts.router import router as accounts_router
from koban.alerts.router import router as alerts_router
from koban.chain.router import router as chain_router
from koban.crash_reports.router import router as crash_reports_router
from koban.database import open_database
from koban.error_handlers import EXCEPTION_HANDLERS
from koban.errors import ErrorResponse
from koban.events.listener import listen_for_events
from koban.health.router import router as health_router
from koban.markets.router import router as markets_router
from koban.markets.ticker import Ticker
from koban.markets.tracker import PriceTracker
from koban.middleware import AccessLogMiddleware, BodyLimitMiddleware, RequestRateMiddleware, TimeoutMiddleware
from koban.node.client import open_node
from koban.node.follower import BlockFollower
from koban.node.transport import ENDPOINT_RETRY_POLICY
from koban.notifications.router import router as notifications_router
from koban.orders.router import router as orders_router
from koban.pools.registry import PoolRegistry
from koban.pools.synchronizer import PoolSynchronizer
from koban.quotes.router import router as quotes_router
from koban.realtime.hub import Hub
from koban.realtime.router import router as realtime_router
from koban.redemptions.router import router as redemptions_router
from koban.settings import Settings
from koban.socket_schema import webhooks
from koban.transfers.router import router as transfers_router
from koban.watchlist.router import router as watchlist_router

MAX_BODY_BYTES = 64 * 1024
# The app abandons a call after 10 s.
REQUEST_TIMEOUT_SECONDS = 9

# Routes are matched in order, so the busiest come first.
ROUTERS = [
    markets_router,
    quotes_router,
    chain_router,
    transfers_router,
    realtime_router,
    notifications_router,
    orders_router,
    alerts_router,
    watchlist_router,
    redemptions_router,
    accounts_router,
    crash_reports_router,
    health_router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_database(settings.database_url) as session_factory,
        open_node(settings.node_url, settings.broadcast_url, ENDPOINT_RETRY_POLICY) as endpoint_node,
        open_node(settings.node_url) as node,
        asyncio.TaskGroup() as task_group,
    ):
        pool_registry = PoolRegistry(settings.max_block_age_seconds)
        pool_synchronizer = PoolSynchronizer(node, pool_registry)
        price_tracker = PriceTracker(node, pool_registry, settings.max_block_age_seconds)
        ticker = Ticker(price_tracker, session_factory)
        hub = Hub(session_factory, ticker.get_frame)
        block_steps = [
            pool_synchronizer.apply_block,
            price_tracker.apply_block,
            ticker.apply_block,
            hub.apply_block,
            pool_synchronizer.update_priority_fee,
        ]
        block_follower = BlockFollower(node, block_steps)

        app.state.session_factory = session_factory
        app.state.node = endpoint_node
        app.state.pool_registry = pool_registry
        app.state.price_tracker = price_tracker
        app.state.ticker = ticker
        app.state.hub = hub
        app.state.block_follower = block_follower

        tasks = [
            task_group.create_task(block_follower.run(settings.block_poll_interval_seconds, asyncio.Event())),
            task_group.create_task(listen_for_events(settings.database_url, hub.deliver_event, hub.resynchronize)),
            task_group.create_task(hub.send_heartbeats()),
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
        webhooks=webhooks,
        exception_handlers=EXCEPTION_HANDLERS,
        responses={"4XX": error_response, "5XX": error_response},
        generate_unique_id_function=lambda route: route.name,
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
    app.add_middleware(BodyLimitMiddleware, max_bytes=MAX_BODY_BYTES)
    app.add_middleware(RequestRateMiddleware, requests_per_minute=settings.requests_per_minute)
    app.add_middleware(AccessLogMiddleware)
    return app
