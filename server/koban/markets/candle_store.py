"""Writes of the price history. The lock on the coverage row ensures that each block enters the candles once."""

import asyncio
from collections.abc import Sequence
from typing import cast

from psycopg import AsyncConnection, sql
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import SessionFactory
from koban.markets.candle_queries import CANDLE_COLUMNS, SERIES_COLUMNS
from koban.markets.candles import Candle, Series, aggregate_samples, merge_candles
from koban.markets.intervals import floor_to_interval, get_timestamp
from koban.markets.models import BlockSample, CandleCoverage, StoredCandle

# The most blocks that one transaction adds, and so the most work that an interruption loses.
SEGMENT_BLOCK_COUNT = 3_600

COPY_STATEMENT = sql.SQL("COPY candles ({}) FROM STDIN").format(
    sql.SQL(", ").join(map(sql.Identifier, Series._fields + Candle._fields))
)


async def get_or_create_coverage(session_factory: SessionFactory, finalized_block: int) -> CandleCoverage:
    """Return the coverage. A new one is empty, and lies before the first sample and the first unfinalized block."""
    async with session_factory.begin() as session:
        first_sampled_block = await session.scalar(select(func.min(BlockSample.block_number)))
        last_block = finalized_block if first_sampled_block is None else min(finalized_block, first_sampled_block - 1)
        empty_coverage = CandleCoverage(first_block=last_block + 1, last_block=last_block)
        await session.exec(insert(CandleCoverage).values(empty_coverage.model_dump()).on_conflict_do_nothing())
        return (await session.exec(select(CandleCoverage))).one()


async def extend_candles(session_factory: SessionFactory, samples: Sequence[BlockSample]) -> bool:
    """Merge the samples of consecutive finalized blocks into the candles, at either end of the coverage.

    Return False, and change nothing, if another process has moved that end.
    """
    first_block, last_block = samples[0].block_number, samples[-1].block_number
    candles_by_series = await asyncio.to_thread(aggregate_samples, samples, get_timestamp())
    async with session_factory.begin() as session:
        coverage = (await session.exec(select(CandleCoverage).with_for_update())).one()
        if first_block == coverage.last_block + 1:
            coverage.last_block = last_block
        elif last_block == coverage.first_block - 1:
            coverage.first_block = first_block
        else:
            return False
        await merge_into_stored_candles(session, candles_by_series)
        await session.exec(delete(BlockSample).where(col(BlockSample.block_number) <= last_block))
    return True


async def merge_into_stored_candles(session: AsyncSession, candles_by_series: dict[Series, list[Candle]]) -> None:
    periods = {
        (series.interval, floor_to_interval(candle.time, series.interval))
        for series, candles in candles_by_series.items()
        for candle in candles
    }
    connection = await session.connection()
    replaced_rows = await connection.execute(
        delete(StoredCandle)
        .where(tuple_(col(StoredCandle.interval), col(StoredCandle.time)).in_(periods))
        .returning(*SERIES_COLUMNS, *CANDLE_COLUMNS)
    )
    for price_id, currency, interval, *values in replaced_rows:
        candles_by_series.setdefault(Series(price_id, currency, interval), []).append(Candle(*values))

    driver_connection = cast(AsyncConnection, (await connection.get_raw_connection()).driver_connection)
    async with driver_connection.cursor().copy(COPY_STATEMENT) as copy:
        for series, candles in candles_by_series.items():
            for candle in merge_candles(candles, series.interval):
                await copy.write_row([*map(str, series), *candle])
