"""Two API processes and two workers, which reach PostgreSQL and the node through proxies that can fail."""

import asyncio
import re

from tests.support.deployment import STARTUP_TIMEOUT_SECONDS
from tests.support.waiting import wait_until


def get_worker_state(worker):
    states = re.findall(r"worker_(standing_by|activated|lock_disconnected)", worker.read_log())
    return states[-1] if states else "starting"


class Cluster:
    def __init__(self, deployment, database_proxy, node_proxy):
        self.database_proxy = database_proxy
        self.node_proxy = node_proxy
        self.apis = []
        self.workers = []
        self._deployment = deployment
        self._setting_overrides = {"database_url": database_proxy.url, "node_url": node_proxy.url}

    @property
    def active_worker(self):
        (worker,) = [worker for worker in self.workers if get_worker_state(worker) == "activated"]
        return worker

    async def start_missing_processes(self, **setting_overrides):
        """Replace the processes that have exited, and wait for one active worker and one standby."""
        overrides = self._setting_overrides | setting_overrides
        self.workers = [worker for worker in self.workers if worker.is_running]
        self.workers += [self._deployment.start_process("worker", **overrides) for _ in range(2 - len(self.workers))]
        self.apis = [api for api in self.apis if api.is_running]
        self.apis += await asyncio.gather(*(self._deployment.start_api(**overrides) for _ in range(2 - len(self.apis))))
        await wait_until(
            lambda: sorted(map(get_worker_state, self.workers)) == ["activated", "standing_by"], STARTUP_TIMEOUT_SECONDS
        )
