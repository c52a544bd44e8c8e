from datetime import datetime

from sqlmodel import Field, SQLModel

WORKER_RUN_ID = 1


class WorkerRun(SQLModel, table=True):
    """The active worker's most recent block. The table has one row."""

    __tablename__ = "worker_runs"

    id: int = Field(default=WORKER_RUN_ID, primary_key=True)
    completed_at: datetime
    failed_step_count: int
