"""Reads of the price history."""

from sqlalchemy import select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.markets.candles import Candle, Series, convert_samples, create_block_candle, merge_candles
from koban.markets.intervals import DAY_SECONDS, HOUR_SECONDS, Interval, floor_to_interval
from koban.markets.models import BlockSample, StoredCandle
from koban.schemas import Currency

SERIES_COLUMNS = [col(getattr(StoredCandle, name)) for name in Series._fields]
CANDLE_COLUMNS = [col(getattr(StoredCandle, name)) for name in Candle._fields]


async def list_candles(
    session: AsyncSession, series: Series, start_time: int, live_sample: BlockSample | None
) -> list[Candle]:
    """Return the series from `start_time` through the latest block, which the worker may not have recorded yet.

    The session's isolation level must be REPEATABLE READ, because the worker moves blocks between the two tables.
    """
    block_candles = await _list_block_candles(session, series, start_time)
    if live_sample and (not block_candles or block_candles[-1].first_block < live_sample.block_number):
        block_candles += convert_samples([live_sample], series.price_id, series.currency)

    statement = select(*CANDLE_COLUMNS).filter_by(**series._asdict()).where(col(StoredCandle.time) >= start_time)
    connection = await session.connection()
    stored_candles = [Candle(*row) for row in await connection.execute(statement)]
    return merge_candles(stored_candles + block_candles, series.interval)


async def _list_block_candles(session: AsyncSession, series: Series, start_time: int) -> list[Candle]:
    price_usd = col(BlockSample.prices_usd)[series.price_id].as_float()
    volume_usd = col(BlockSample.volumes_usd)[series.price_id].as_float()
    exchange_rate = col(BlockSample.exchange_rates)[series.currency.value].as_float()
    statement = (
        select(col(BlockSample.timestamp), col(BlockSample.block_number), price_usd, volume_usd, exchange_rate)
        .where(col(BlockSample.timestamp) >= start_time, price_usd.is_not(None), exchange_rate.is_not(None))
        .order_by(col(BlockSample.block_number))
    )
    connection = await session.connection()
    return [create_block_candle(*row) for row in await connection.execute(statement)]


async def fetch_prices_at(session: AsyncSession, timestamp: int) -> dict[tuple[str, str], float]:
    """Return the prices at the start of the five minutes that contain `timestamp`, by price id and currency."""
    statement = select(col(StoredCandle.price_id), col(StoredCandle.currency), col(StoredCandle.open)).filter_by(
        interval=Interval.M5, time=floor_to_interval(timestamp, Interval.M5)
    )
    connection = await session.connection()
    return {(price_id, currency): price for price_id, currency, price in await connection.execute(statement)}


async def fetch_hourly_closes(session: AsyncSession, currency: Currency, now: int) -> dict[str, list[float | None]]:
    """Return the closes of the last 24 full hours by price id, with None for an hour without a candle."""
    end_time = floor_to_interval(now, Interval.H1)
    hours = range(end_time - DAY_SECONDS, end_time, HOUR_SECONDS)
    statement = (
        select(col(StoredCandle.price_id), col(StoredCandle.time), col(StoredCandle.close))
        .filter_by(interval=Interval.H1, currency=currency)
        .where(col(StoredCandle.time).between(hours[0], hours[-1]))
    )
    connection = await session.connection()
    closes: dict[str, list[float | None]] = {}
    for price_id, time, close in await connection.execute(statement):
        closes.setdefault(price_id, [None] * len(hours))[hours.index(time)] = close
    return closes
