from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import DATABASE_OUTAGE_ERRORS, get_utc_now
from koban.health.models import WORKER_RUN_ID, WorkerRun
from koban.health.schemas import Health, HealthStatus, WorkerHealth
from koban.node.follower import BlockFollower
from koban.transactions.health import count_stuck_transactions, list_low_balance_keys


async def read_worker_health(session: AsyncSession) -> WorkerHealth | None:
    """Return None if the database is unavailable."""
    try:
        run = await session.get(WorkerRun, WORKER_RUN_ID)
        return WorkerHealth(
            last_run_at=run.completed_at if run else None,
            failed_step_count=run.failed_step_count if run else 0,
            stuck_transaction_count=await count_stuck_transactions(session),
            low_balance_keys=await list_low_balance_keys(session),
        )
    except DATABASE_OUTAGE_ERRORS:
        return None


def is_worker_healthy(worker: WorkerHealth, max_block_age_seconds: int) -> bool:
    if worker.last_run_at is None or (get_utc_now() - worker.last_run_at).total_seconds() > max_block_age_seconds:
        return False
    return not (worker.failed_step_count or worker.stuck_transaction_count or worker.low_balance_keys)


async def check_health(session: AsyncSession, block_follower: BlockFollower, max_block_age_seconds: int) -> Health:
    worker = await read_worker_health(session)
    block = block_follower.latest_block
    is_block_current = block is not None and block.age_seconds <= max_block_age_seconds

    status: HealthStatus = "ok"
    if worker is None or not is_block_current or block_follower.failed_step_count:
        status = "unavailable"
    elif not is_worker_healthy(worker, max_block_age_seconds):
        status = "degraded"

    return Health(
        status=status,
        database="unavailable" if worker is None else "ok",
        block_number=block.number if block else None,
        block_age_seconds=max(round(block.age_seconds), 0) if block else None,
        failed_step_count=block_follower.failed_step_count,
        worker=worker,
    )
