from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from koban.markets.candles import Candle, create_block_candle, divide_candles, merge_candles
from koban.markets.intervals import Interval, floor_to_interval

PRICES = st.floats(min_value=1e-9, max_value=1e6)


def create_block_candles(prices, block_interval_seconds=100):
    return [
        create_block_candle(number * block_interval_seconds, number, price, volume_usd=number, exchange_rate=1)
        for number, price in enumerate(prices)
    ]


def merge_into_one_candle(prices):
    return merge_candles(create_block_candles(prices, block_interval_seconds=0), Interval.M5)


def test_merge_takes_open_high_low_close_and_volume_of_each_period():
    candles = merge_candles(create_block_candles([5, 9, 4, 7]), Interval.M5)

    assert candles == [
        Candle(time=0, first_block=0, open=5, high=9, low=4, close=4, volume=3),
        Candle(time=300, first_block=3, open=7, high=7, low=7, close=7, volume=3),
    ]


@given(st.lists(PRICES), st.integers(min_value=0, max_value=30), st.sampled_from(Interval))
def test_merging_two_ranges_in_reverse_equals_merging_at_once(prices, split_index, interval):
    block_candles = create_block_candles(prices)
    earlier_candles = merge_candles(block_candles[:split_index], interval)
    later_candles = merge_candles(block_candles[split_index:], interval)

    assert merge_candles(later_candles + earlier_candles, interval) == merge_candles(block_candles, interval)


@given(st.lists(st.tuples(PRICES, PRICES), min_size=1))
def test_pair_candle_never_overstates_the_range_of_the_rate(price_pairs):
    base_prices, quote_prices = zip(*price_pairs, strict=True)
    rates = [base_price / quote_price for base_price, quote_price in price_pairs]

    [candle] = divide_candles(merge_into_one_candle(base_prices), merge_into_one_candle(quote_prices))

    assert min(rates) <= candle.low <= min(rates[0], rates[-1])
    assert max(rates) >= candle.high >= max(rates[0], rates[-1])


def test_pair_candle_is_exact_against_a_constant_price():
    [candle] = divide_candles(merge_into_one_candle([1, 1, 1, 1]), merge_into_one_candle([4, 10, 2, 5]))

    assert (candle.open, candle.high, candle.low, candle.close) == pytest.approx((0.25, 0.5, 0.1, 0.2))


def test_weekly_candle_starts_on_monday_at_midnight_utc():
    sunday_evening = datetime(2027, 1, 10, 23, 59, tzinfo=UTC)

    start_time = floor_to_interval(int(sunday_evening.timestamp()), Interval.W1)

    assert datetime.fromtimestamp(start_time, UTC) == datetime(2027, 1, 4, tzinfo=UTC)
