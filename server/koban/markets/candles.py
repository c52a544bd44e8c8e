"""Candle arithmetic. A block's sample is a candle with one price, so one merge builds every interval."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby, product
from typing import NamedTuple

from koban.markets.intervals import Interval, floor_to_interval, get_retention_start_time
from koban.markets.models import BlockSample
from koban.markets.schemas import PRICE_IDS
from koban.schemas import Currency


class Candle(NamedTuple):
    time: int
    first_block: int
    open: float
    high: float
    low: float
    close: float
    volume: float


class Series(NamedTuple):
    price_id: str
    currency: Currency
    interval: Interval


def create_block_candle(
    timestamp: int, block_number: int, price_usd: float, volume_usd: float | None, exchange_rate: float
) -> Candle:
    price = price_usd / exchange_rate
    return Candle(timestamp, block_number, price, price, price, price, (volume_usd or 0) / exchange_rate)


def convert_samples(samples: Iterable[BlockSample], price_id: str, currency: Currency) -> list[Candle]:
    """Return a candle for each sample in which the token has a price and the currency a rate."""
    return [
        create_block_candle(sample.timestamp, sample.block_number, price_usd, sample.volumes_usd.get(price_id), rate)
        for sample in samples
        if (price_usd := sample.prices_usd.get(price_id)) and (rate := sample.exchange_rates.get(currency))
    ]


def merge_candles(candles: Iterable[Candle], interval: Interval) -> list[Candle]:
    """Combine `candles`, which cover disjoint ranges of blocks, into one candle per period of `interval`."""
    merged_candles = []
    for start_time, group in groupby(sorted(candles), key=lambda candle: floor_to_interval(candle.time, interval)):
        _, first_blocks, opens, highs, lows, closes, volumes = zip(*group, strict=True)
        merged_candles.append(
            Candle(start_time, first_blocks[0], opens[0], max(highs), min(lows), closes[-1], sum(volumes))
        )
    return merged_candles


def aggregate_intervals(candles: Iterable[Candle], now: int) -> Iterator[tuple[Interval, list[Candle]]]:
    """Yield `candles` merged into each interval, less those that are already past retention at `now`."""
    shortest_candles = merge_candles(candles, Interval.M5)
    for interval in Interval:
        start_time = get_retention_start_time(interval, now)
        if retained_candles := [candle for candle in shortest_candles if candle.time >= start_time]:
            yield interval, merge_candles(retained_candles, interval)


def aggregate_samples(samples: Sequence[BlockSample], now: int) -> dict[Series, list[Candle]]:
    return {
        Series(price_id, currency, interval): candles
        for price_id, currency in product(PRICE_IDS, Currency)
        for interval, candles in aggregate_intervals(convert_samples(samples, price_id, currency), now)
    }


def divide_candles(base_candles: Iterable[Candle], quote_candles: Iterable[Candle]) -> list[Candle]:
    """Return the candles of one token priced in another, for the periods in which both have a price.

    Open and close are exact. The two highs need not coincide, but the rate was at least their ratio at the base's
    high and at most their ratio at the quote's, and likewise for the lows. So high and low never overstate the range,
    and they are exact when either price is constant.
    """
    quote_candles_by_time = {candle.time: candle for candle in quote_candles}
    pair_candles = []
    for base in base_candles:
        if quote := quote_candles_by_time.get(base.time):
            rates = [base.open / quote.open, base.high / quote.high, base.low / quote.low, base.close / quote.close]
            pair_candles.append(base._replace(open=rates[0], high=max(rates), low=min(rates), close=rates[-1]))
    return pair_candles
