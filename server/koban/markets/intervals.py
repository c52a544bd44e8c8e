"""Candle intervals, the chart ranges that use them, and the retention that follows from both."""

import time
from enum import StrEnum
from typing import NamedTuple

MINUTE_SECONDS = 60
HOUR_SECONDS = 60 * MINUTE_SECONDS
DAY_SECONDS = 24 * HOUR_SECONDS

# The Unix epoch is a Thursday, and weekly candles start on Monday at 00:00 UTC.
FIRST_MONDAY_TIMESTAMP = 4 * DAY_SECONDS

# A chart includes this many candles before its range, so that indicators have values from the range's first candle.
WARM_UP_CANDLE_COUNT = 60


class Interval(StrEnum):
    M5 = "5m"
    M15 = "15m"
    M30 = "30m"
    H1 = "1h"
    H4 = "4h"
    D1 = "1d"
    W1 = "1w"


class ChartRange(StrEnum):
    DAY = "1D"
    WEEK = "7D"
    MONTH = "30D"
    YEAR = "1Y"


class RangeDefinition(NamedTuple):
    duration_seconds: int
    default_interval: Interval
    intervals: list[Interval]


INTERVAL_SECONDS = {
    Interval.M5: 5 * MINUTE_SECONDS,
    Interval.M15: 15 * MINUTE_SECONDS,
    Interval.M30: 30 * MINUTE_SECONDS,
    Interval.H1: HOUR_SECONDS,
    Interval.H4: 4 * HOUR_SECONDS,
    Interval.D1: DAY_SECONDS,
    Interval.W1: 7 * DAY_SECONDS,
}

RANGES = {
    ChartRange.DAY: RangeDefinition(DAY_SECONDS, Interval.M30, [Interval.M5, Interval.M15, Interval.M30, Interval.H1]),
    ChartRange.WEEK: RangeDefinition(7 * DAY_SECONDS, Interval.H4, [Interval.H1, Interval.H4]),
    ChartRange.MONTH: RangeDefinition(30 * DAY_SECONDS, Interval.D1, [Interval.H4, Interval.D1]),
    ChartRange.YEAR: RangeDefinition(365 * DAY_SECONDS, Interval.W1, [Interval.D1, Interval.W1]),
}


def get_timestamp() -> int:
    return int(time.time())


def floor_to_interval(timestamp: int, interval: Interval) -> int:
    """Return the start time of the candle that contains `timestamp`."""
    return timestamp - (timestamp - FIRST_MONDAY_TIMESTAMP) % INTERVAL_SECONDS[interval]


def get_warm_up_start_time(timestamp: int, interval: Interval) -> int:
    return floor_to_interval(timestamp, interval) - WARM_UP_CANDLE_COUNT * INTERVAL_SECONDS[interval]


def get_retention_start_time(interval: Interval, now: int) -> int:
    """Return the start time of the oldest candle of `interval` that any chart includes."""
    max_duration_seconds = max(duration for duration, _, intervals in RANGES.values() if interval in intervals)
    return get_warm_up_start_time(now - max_duration_seconds, interval)
