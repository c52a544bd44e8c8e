"""The worker process: its long-lived objects, its per-block steps and its scheduled jobs."""

import asyncio
import signal
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager, suppress
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler  # type: ignore[import-untyped]

from koban.accounts.jobs import delete_expired_credentials
from koban.alerts.jobs import check_alerts
from koban.chain.jobs import delete_expired_relay_records
from koban.crash_reports.jobs import delete_expired_crash_reports
from koban.database import SessionFactory, get_utc_now, open_database
from koban.health.jobs import record_worker_run
from koban.markets.builder import CandleBuilder
from koban.markets.jobs import delete_expired_candles
from koban.markets.recorder import SampleRecorder
from koban.markets.tracker import PriceTracker
from koban.node.client import NodeClient, open_node
from koban.node.follower import BlockFollower, BlockStep, BlockUpdate
from koban.notifications.jobs import delete_expired_notifications, send_notification_emails
from koban.orders.executor import OrderExecutor
from koban.orders.jobs import expire_orders
from koban.pools.registry import PoolRegistry
from koban.pools.synchronizer import PoolSynchronizer
from koban.rate_limits.jobs import delete_expired_attempts
from koban.redemptions.payouts import PayoutProcessor
from koban.settings import WorkerSettings
from koban.transactions.health import record_key_balance
from koban.transactions.sender import TransactionSender
from koban.transactions.tracking import track_transactions
from koban.transfers.indexer import TransferIndexer
from koban.transfers.jobs import delete_idle_subscriptions
from koban.worker_lock import hold_worker_lock

Action = Callable[[], Awaitable[object]]

RETENTION_JOBS = [
    delete_expired_attempts,
    delete_expired_candles,
    delete_expired_crash_reports,
    delete_expired_credentials,
    delete_expired_notifications,
    delete_expired_relay_records,
    delete_idle_subscriptions,
]


def create_head_step(action: Action) -> BlockStep:
    """Return a step that runs `action` on the head block, and skips older blocks while the follower catches up."""

    async def run_on_head(update: BlockUpdate) -> None:
        if update.is_head:
            await action()

    return run_on_head


async def run_job(action: Action) -> None:
    # APScheduler would log the cancellation at shutdown as a failure.
    with suppress(asyncio.CancelledError):
        await action()


class Worker:
    """A standby follows the pools and prices too, so that it can take over without loading them."""

    def __init__(self, settings: WorkerSettings, session_factory: SessionFactory, node: NodeClient) -> None:
        self._settings = settings
        self._session_factory = session_factory
        self._node = node
        self._pool_registry = PoolRegistry(settings.max_block_age_seconds)
        self._price_tracker = PriceTracker(node, self._pool_registry, settings.max_block_age_seconds)
        self._executor = TransactionSender(session_factory, node, settings, settings.executor_private_key)
        self._treasury = TransactionSender(session_factory, node, settings, settings.treasury_private_key)
        pool_synchronizer = PoolSynchronizer(node, self._pool_registry)
        self._standby_steps: list[BlockStep] = [
            pool_synchronizer.apply_block,
            self._price_tracker.apply_block,
            pool_synchronizer.update_priority_fee,
        ]
        self._block_follower = BlockFollower(node, self._standby_steps)

    async def run(self, stop_event: asyncio.Event) -> None:
        # A worker that is still loading the pools must not take the lock from one that is ready.
        await self._block_follower.try_poll()
        async with asyncio.TaskGroup() as task_group:
            lock_task = task_group.create_task(hold_worker_lock(self._settings.database_url, self._activate))
            await self._block_follower.run(self._settings.block_poll_interval_seconds, stop_event)
            lock_task.cancel()

    @contextmanager
    def _activate(self) -> Iterator[None]:
        # A job that is late because the event loop was busy still runs, once.
        scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
        for interval_seconds, action in self._create_jobs():
            scheduler.add_job(run_job, "interval", [action], seconds=interval_seconds, next_run_time=get_utc_now())
        scheduler.start()
        self._block_follower.steps = self._standby_steps + self._create_active_steps()
        try:
            yield
        finally:
            self._block_follower.steps = self._standby_steps
            # This cancels the running jobs, which rolls their database transactions back.
            scheduler.shutdown()

    def _create_active_steps(self) -> list[BlockStep]:
        settings, session_factory, node = self._settings, self._session_factory, self._node
        order_executor = OrderExecutor(session_factory, node, settings, self._pool_registry, self._executor)
        payout_processor = PayoutProcessor(session_factory, node, self._treasury, settings.max_gas_stipend_wei)
        return [
            lambda update: check_alerts(session_factory, self._price_tracker),
            create_head_step(partial(track_transactions, session_factory, node)),
            create_head_step(order_executor.process_block),
            create_head_step(payout_processor.advance_payouts),
            create_head_step(self._executor.broadcast_pending),
            create_head_step(self._treasury.broadcast_pending),
            SampleRecorder(node, self._price_tracker, session_factory).apply_block,
            TransferIndexer(node, session_factory).apply_block,
            create_head_step(lambda: record_worker_run(session_factory, self._block_follower.failed_step_count)),
        ]

    def _create_jobs(self) -> list[tuple[int, Action]]:
        """Return each job with its interval in seconds."""
        settings, session_factory, node = self._settings, self._session_factory, self._node
        record_balance = partial(record_key_balance, session_factory, node)
        return [
            (2, partial(send_notification_emails, session_factory, settings)),
            (10, partial(expire_orders, session_factory)),
            (60, partial(check_alerts, session_factory, self._price_tracker)),
            (60, CandleBuilder(node, self._pool_registry, session_factory).catch_up),
            (60, partial(record_balance, "executor", self._executor.address, settings.executor_reserve_wei)),
            (60, partial(record_balance, "treasury", self._treasury.address, settings.treasury_reserve_wei)),
            *[(3600, partial(job, session_factory)) for job in RETENTION_JOBS],
        ]


async def run_worker(settings: WorkerSettings) -> None:
    """Run until SIGTERM or SIGINT, and complete the current block before returning."""
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    async with (
        open_database(settings.database_url) as session_factory,
        open_node(settings.node_url, settings.broadcast_url) as node,
    ):
        await Worker(settings, session_factory, node).run(stop_event)
