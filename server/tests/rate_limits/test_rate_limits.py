import asyncio
from datetime import timedelta

import pytest
import time_machine
from sqlmodel import select

from koban.database import get_utc_now
from koban.errors import ApiError
from koban.rate_limits.counter import PerMinuteCounter
from koban.rate_limits.jobs import delete_expired_attempts
from koban.rate_limits.models import RateLimitAttempt
from koban.rate_limits.service import RateLimit, RateLimiter, normalize_client_address

LIMIT = RateLimit("test", max_count=2, window=timedelta(minutes=1), message="Too many attempts.")


@pytest.fixture
def try_consume(session_factory, settings):
    async def try_consume(subject="203.0.113.7"):
        async with session_factory() as session:
            try:
                await RateLimiter(session, settings.hash_secret).consume(LIMIT, subject)
            except ApiError:
                return False
        return True

    return try_consume


async def test_concurrent_attempts_never_exceed_the_limit(try_consume):
    results = await asyncio.gather(*(try_consume() for _ in range(30)))

    assert results.count(True) == LIMIT.max_count


async def test_subjects_are_limited_separately(try_consume):
    assert [await try_consume(subject) for subject in "aaab"] == [True, True, False, True]


async def test_each_attempt_counts_for_one_window(try_consume):
    with time_machine.travel(get_utc_now(), tick=False) as traveller:
        await try_consume()
        traveller.shift(59)
        await try_consume()
        traveller.shift(1)

        assert [await try_consume(), await try_consume()] == [True, False]


async def test_subject_is_not_stored(try_consume, dump_database):
    await try_consume("203.0.113.7")

    assert "203.0.113.7" not in await dump_database()


async def test_expired_attempts_are_deleted(try_consume, session_factory, session):
    await try_consume()

    with time_machine.travel(get_utc_now() + LIMIT.window):
        await delete_expired_attempts(session_factory)

    assert (await session.exec(select(RateLimitAttempt))).all() == []


@pytest.mark.parametrize(
    ("host", "expected"),
    [("203.0.113.7", "203.0.113.7"), ("::ffff:203.0.113.7", "203.0.113.7"), ("2001:db8:1:2:3::4", "2001:db8:1:2::/64")],
)
def test_client_address_identifies_a_subscriber(host, expected):
    assert normalize_client_address(host) == expected


def test_counter_starts_again_after_a_minute():
    times = iter([0, 1, 59, 60])
    counter = PerMinuteCounter(max_count=1, clock=lambda: next(times))

    assert [counter.try_consume("client") for _ in range(3)] == [True, False, True]
