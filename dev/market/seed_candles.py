"""Fills the candles with a random walk that ends at the current prices: a year of it, or the time since the last one.

Standard input is JSON with `databaseUrl`, `blockNumber`, `exchangeRates`, and `tokens`, a list of
`{ priceId, priceUsd, isPegged, depthUsd }`.
"""

import asyncio
import json
import math
import sys
from collections.abc import Iterator
from random import Random
from typing import Any

from sqlmodel import func, select

from koban.database import open_database
from koban.markets.candle_store import get_or_create_coverage, merge_into_stored_candles
from koban.markets.candles import Candle, Series
from koban.markets.intervals import DAY_SECONDS, INTERVAL_SECONDS, Interval, get_retention_start_time, get_timestamp
from koban.markets.models import StoredCandle
from koban.schemas import Currency

DAILY_VOLATILITY = 0.032
PEGGED_DAILY_VOLATILITY = 0.00005
DAILY_VOLUME_PER_DEPTH = 0.4


def iterate_periods(start_time: int, now: int) -> Iterator[tuple[int, int]]:
    """Yield the start and length of periods, newest first. Each is as short as any candle retained at its time."""
    end_time = now
    for interval, interval_seconds in INTERVAL_SECONDS.items():
        for time in reversed(range(get_retention_start_time(interval, now), end_time, interval_seconds)):
            if time <= start_time:
                return
            yield time, end_time - time
            end_time = time


def generate_candles(token: dict[str, Any], periods: list[tuple[int, int]], block_number: int) -> list[Candle]:
    is_stablecoin = token["isPegged"] and token["priceUsd"] < 2
    # Any other pegged token is staked ether, and gets the same walk as ether.
    random = Random("eth" if token["isPegged"] and not is_stablecoin else token["priceId"])
    daily_volatility = PEGGED_DAILY_VOLATILITY if is_stablecoin else DAILY_VOLATILITY

    candles = []
    close = token["priceUsd"]
    for time, duration_seconds in periods:
        day_count = duration_seconds / DAY_SECONDS
        volatility = daily_volatility * math.sqrt(day_count)
        move = random.gauss()
        open_price = close * math.exp(move * volatility)
        high = max(open_price, close) * (1 + random.random() * volatility * 0.7)
        low = min(open_price, close) * (1 - random.random() * volatility * 0.7)
        volume = token["depthUsd"] * DAILY_VOLUME_PER_DEPTH * day_count * (random.random() + move**2) / 1.5
        candles.append(Candle(time, block_number, open_price, high, low, close, volume))
        close = open_price
    return candles


def list_series(
    price_id: str, candles_usd: list[Candle], exchange_rates: dict[str, float], now: int
) -> dict[Series, list[Candle]]:
    candles_by_series = {}
    for currency in Currency:
        rate = 1 if currency is Currency.USD else exchange_rates[currency]
        candles = [Candle(time, block, *[value / rate for value in values]) for time, block, *values in candles_usd]
        for interval in Interval:
            start_time = get_retention_start_time(interval, now)
            retained_candles = [candle for candle in candles if candle.time >= start_time]
            candles_by_series[Series(price_id, currency, interval)] = retained_candles
    return candles_by_series


async def seed_candles(options: dict[str, Any]) -> None:
    now = get_timestamp()
    async with open_database(options["databaseUrl"]) as session_factory:
        await get_or_create_coverage(session_factory, options["blockNumber"])
        async with session_factory.begin() as session:
            last_times = select(StoredCandle.price_id, func.max(StoredCandle.time)).group_by(StoredCandle.price_id)
            last_time_by_price_id = dict((await session.exec(last_times)).all())
            candles_by_series: dict[Series, list[Candle]] = {}
            for token in options["tokens"]:
                periods = list(iterate_periods(last_time_by_price_id.get(token["priceId"], 0), now))
                candles = generate_candles(token, periods, options["blockNumber"])
                candles_by_series |= list_series(token["priceId"], candles, options["exchangeRates"], now)
            await merge_into_stored_candles(session, candles_by_series)


if __name__ == "__main__":
    asyncio.run(seed_candles(json.load(sys.stdin)))
