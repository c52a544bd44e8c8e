"""Charts and statistics of one token."""

from typing import Annotated

from fastapi import Depends
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import SessionDep
from koban.errors import ApiError
from koban.markets.candle_queries import list_candles
from koban.markets.candles import Candle, Series, divide_candles
from koban.markets.intervals import (
    DAY_SECONDS,
    INTERVAL_SECONDS,
    RANGES,
    ChartRange,
    Interval,
    floor_to_interval,
    get_timestamp,
    get_warm_up_start_time,
)
from koban.markets.sampling import calculate_liquidity
from koban.markets.schemas import CandlePublic, ChartPublic, MarketStatsPublic
from koban.markets.tracker import PriceTracker, PriceTrackerDep
from koban.pools.registry import PoolRegistry
from koban.schemas import Currency


class MarketReader:
    """Reads the market in one currency as of one moment. `session` must be REPEATABLE READ."""

    def __init__(self, session: AsyncSession, price_tracker: PriceTracker, currency: Currency) -> None:
        self._session = session
        self._currency = currency
        self._live_sample = price_tracker.get_sample()
        self._prices = price_tracker.get_prices(currency)
        self._now = get_timestamp()

    async def read_chart(
        self, price_id: str, quote_price_id: str | None, chart_range: ChartRange, interval: Interval | None
    ) -> ChartPublic:
        definition = RANGES[chart_range]
        interval = interval or definition.default_interval
        if interval not in definition.intervals:
            raise ApiError(422, "unsupported_interval", f"The {chart_range} chart has no {interval} candles.")

        start_time = floor_to_interval(self._now - definition.duration_seconds, interval)
        warm_up_start_time = get_warm_up_start_time(start_time, interval)
        candles = await self._list_candles(price_id, interval, warm_up_start_time)
        if quote_price_id is not None:
            candles = divide_candles(candles, await self._list_candles(quote_price_id, interval, warm_up_start_time))
        return ChartPublic(
            interval=interval,
            interval_seconds=INTERVAL_SECONDS[interval],
            intervals=definition.intervals,
            start_time=start_time,
            end_time=self._now,
            candles=[CandlePublic.model_validate(candle) for candle in candles],
        )

    async def read_stats(self, price_id: str, pool_registry: PoolRegistry) -> MarketStatsPublic:
        day_candles = await self._list_full_period(price_id, Interval.M5, DAY_SECONDS)
        month_candles = await self._list_full_period(price_id, Interval.H4, 30 * DAY_SECONDS)
        has_price = price_id in self._prices
        return MarketStatsPublic(
            high_24h=max((candle.high for candle in day_candles), default=None),
            low_24h=min((candle.low for candle in day_candles), default=None),
            volume_24h=sum(candle.volume for candle in day_candles) if day_candles else None,
            high_30d=max((candle.high for candle in month_candles), default=None),
            low_30d=min((candle.low for candle in month_candles), default=None),
            liquidity=calculate_liquidity(pool_registry.pools.values(), price_id, self._prices) if has_price else None,
        )

    async def _list_full_period(self, price_id: str, interval: Interval, duration_seconds: int) -> list[Candle]:
        """Return the period's candles, or none if the history starts within the period."""
        start_time = floor_to_interval(self._now - duration_seconds, interval)
        candles = await self._list_candles(price_id, interval, start_time)
        return candles if candles and candles[0].time == start_time else []

    async def _list_candles(self, price_id: str, interval: Interval, start_time: int) -> list[Candle]:
        series = Series(price_id, self._currency, interval)
        return await list_candles(self._session, series, start_time, self._live_sample)


async def create_market_reader(
    session: SessionDep, price_tracker: PriceTrackerDep, currency: Currency = Currency.USD
) -> MarketReader:
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return MarketReader(session, price_tracker, currency)


MarketReaderDep = Annotated[MarketReader, Depends(create_market_reader)]
