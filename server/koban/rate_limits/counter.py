"""An in-memory limit, for traffic that is too frequent to count in the database."""

import time
from collections import Counter
from collections.abc import Callable

WINDOW_SECONDS = 60


class PerMinuteCounter:
    """Counts per key in fixed windows. Only the current window is kept, which bounds its memory."""

    def __init__(self, max_count: int, clock: Callable[[], float] = time.monotonic) -> None:
        self._max_count = max_count
        self._clock = clock
        self._window_end = clock() + WINDOW_SECONDS
        self._counts: Counter[object] = Counter()

    def try_consume(self, key: object) -> bool:
        """Count one use by `key`, and return whether it is within `max_count`."""
        now = self._clock()
        if now >= self._window_end:
            self._window_end = now + WINDOW_SECONDS
            self._counts.clear()
        self._counts[key] += 1
        return self._counts[key] <= self._max_count
