from sqlalchemy.dialects.postgresql import insert

from koban.database import SessionFactory, get_utc_now
from koban.health.models import WORKER_RUN_ID, WorkerRun


async def record_worker_run(session_factory: SessionFactory, failed_step_count: int) -> None:
    values = {"completed_at": get_utc_now(), "failed_step_count": failed_step_count}
    statement = insert(WorkerRun).values(id=WORKER_RUN_ID, **values)
    async with session_factory.begin() as session:
        await session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=values))
