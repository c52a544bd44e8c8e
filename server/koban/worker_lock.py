"""The PostgreSQL advisory lock that makes one worker active and every other a standby."""

import asyncio
from collections.abc import Callable, Coroutine
from typing import Any

import psycopg
import structlog

from koban.database import connect_directly
from koban.stopping import wait_for_stop

WORKER_LOCK_ID = int.from_bytes(b"koban")
CHECK_INTERVAL_SECONDS = 1

logger = structlog.get_logger()

Work = Callable[[], Coroutine[Any, Any, None]]


async def try_acquire_lock(connection: psycopg.AsyncConnection) -> bool:
    cursor = await connection.execute("SELECT pg_try_advisory_lock(%s)", [WORKER_LOCK_ID])
    return await cursor.fetchone() == (True,)


async def run_while_connected(connection: psycopg.AsyncConnection, work: Work) -> None:
    """Run `work`, and cancel it if `connection` fails, since PostgreSQL then releases the lock."""
    task = asyncio.create_task(work())
    try:
        while not task.done():
            await connection.execute("SELECT 1")
            await asyncio.wait([task], timeout=CHECK_INTERVAL_SECONDS)
    finally:
        task.cancel()
        await asyncio.wait([task])
    task.result()


async def run_with_worker_lock(database_url: str, work: Work, stop_event: asyncio.Event) -> None:
    """Run `work` whenever this process holds the lock, until `stop_event` is set and `work` has returned."""
    while not stop_event.is_set():
        try:
            async with await connect_directly(database_url) as connection:
                logger.info("worker_standing_by")
                while not await try_acquire_lock(connection):
                    if await wait_for_stop(stop_event, CHECK_INTERVAL_SECONDS):
                        return
                logger.info("worker_activated")
                await run_while_connected(connection, work)
        except psycopg.OperationalError:
            logger.warning("worker_lock_disconnected")
            await wait_for_stop(stop_event, CHECK_INTERVAL_SECONDS)
