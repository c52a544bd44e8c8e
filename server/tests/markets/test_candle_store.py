import asyncio

import time_machine

from koban.markets.candle_store import extend_candles, get_or_create_coverage, merge_into_stored_candles
from koban.markets.candles import Candle, Series
from koban.markets.intervals import DAY_SECONDS, Interval, floor_to_interval, get_timestamp
from koban.markets.jobs import delete_expired_candles
from koban.schemas import Currency
from tests.support.candles import create_sample, read_candles, store_samples


async def list_stored_intervals(session_factory):
    return {interval for _, _, interval, _, _ in await read_candles(session_factory)}


async def test_concurrent_workers_count_a_block_once(session_factory):
    now = get_timestamp()
    samples = [create_sample(1, now, {"eth": 3_000}, {"eth": 500})]
    await get_or_create_coverage(session_factory, finalized_block=0)

    await asyncio.gather(*[extend_candles(session_factory, samples) for _ in range(4)])

    candles = await read_candles(session_factory)
    assert candles["eth", "USD", "1d", floor_to_interval(now, Interval.D1), "volume"] == 500


async def test_candle_from_the_middle_of_a_period_merges_into_the_stored_one(session_factory):
    day_start = floor_to_interval(get_timestamp(), Interval.D1)
    await store_samples(session_factory, [create_sample(1, day_start, {"eth": 3_000})])
    later_candle = Candle(day_start + 300, first_block=2, open=3_000, high=3_100, low=3_000, close=3_100, volume=0)

    async with session_factory.begin() as session:
        await merge_into_stored_candles(session, {Series("eth", Currency.USD, Interval.D1): [later_candle]})

    candles = await read_candles(session_factory)
    assert candles["eth", "USD", "1d", day_start, "close"] == 3_100


async def test_old_blocks_produce_only_the_intervals_that_a_chart_shows(session_factory):
    await store_samples(session_factory, [create_sample(1, get_timestamp() - 100 * DAY_SECONDS, {"eth": 3_000})])

    assert await list_stored_intervals(session_factory) == {"1d", "1w"}


async def test_retention_deletes_short_intervals_first(session_factory):
    now = get_timestamp()
    await store_samples(session_factory, [create_sample(1, now, {"eth": 3_000})])

    with time_machine.travel(now + 20 * DAY_SECONDS):
        await delete_expired_candles(session_factory)

    assert await list_stored_intervals(session_factory) == {"4h", "1d", "1w"}
