from datetime import datetime
from typing import Literal

from koban.schemas import ApiModel

HealthStatus = Literal["ok", "degraded", "unavailable"]


class WorkerHealth(ApiModel):
    # Null until a worker has completed a block.
    last_run_at: datetime | None
    failed_step_count: int
    stuck_transaction_count: int
    low_balance_keys: list[str]


class Health(ApiModel):
    """`unavailable`: this process cannot serve. `degraded`: it can, but the worker needs the operator's attention."""

    status: HealthStatus
    database: Literal["ok", "unavailable"]
    block_number: int | None
    block_age_seconds: int | None
    failed_step_count: int
    worker: WorkerHealth | None
