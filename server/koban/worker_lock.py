"""The PostgreSQL advisory lock that makes one worker active and every other a standby.

A worker notices the loss of the lock late, so two can be active briefly. Row locks and constraints keep that safe.
"""

import asyncio
from collections.abc import Callable
from contextlib import AbstractContextManager
from typing import NoReturn

import psycopg
import structlog

from koban.database import connect_directly

WORKER_LOCK_ID = int.from_bytes(b"koban")
CHECK_INTERVAL_SECONDS = 1

logger = structlog.get_logger()


async def acquire_lock(connection: psycopg.AsyncConnection) -> None:
    """Poll, because a statement that waits for days would hold a snapshot and keep VACUUM from removing dead rows."""
    while True:
        cursor = await connection.execute("SELECT pg_try_advisory_lock(%s)", [WORKER_LOCK_ID])
        if await cursor.fetchone() == (True,):
            return
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)


async def monitor_connection(connection: psycopg.AsyncConnection) -> NoReturn:
    """Raise `OperationalError` when `connection` fails, which releases its lock."""
    while True:
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)
        await connection.execute("SELECT 1")


async def hold_worker_lock(database_url: str, activate: Callable[[], AbstractContextManager[None]]) -> NoReturn:
    """Stay inside `activate()` whenever this process holds the lock, until cancelled."""
    while True:
        try:
            async with await connect_directly(database_url) as connection:
                logger.info("worker_standing_by")
                await acquire_lock(connection)
                with activate():
                    logger.info("worker_activated")
                    await monitor_connection(connection)
        except psycopg.OperationalError:
            logger.warning("worker_lock_disconnected")
            await asyncio.sleep(CHECK_INTERVAL_SECONDS)
