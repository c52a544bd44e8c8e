import json

import pytest
import time_machine

from koban.markets.intervals import DAY_SECONDS, HOUR_SECONDS, get_timestamp
from koban.markets.schemas import PRICE_IDS
from tests.support.candles import create_sample, set_exchange_rate, store_samples
from tests.support.pools import WETH


async def fetch_prices(client, currency="USD"):
    response = await client.get("/prices", params={"currency": currency})
    return {quote["priceId"]: quote for quote in response.json()["prices"]}


async def fetch_candles(client, **parameters):
    response = await client.get("/chart", params={"priceId": "eth", "range": "1D"} | parameters)
    return response.json()["candles"]


async def store_ether_history(session_factory, prices_by_age, **sample_fields):
    """Store one block per age in seconds, oldest first, numbered before the local chain's blocks."""
    now = get_timestamp()
    samples = [
        create_sample(block_number, now - age_seconds, {"eth": price}, **sample_fields)
        for block_number, (age_seconds, price) in enumerate(prices_by_age.items(), start=-len(prices_by_age))
    ]
    await store_samples(session_factory, samples)


def list_prices_a_day_ago(price):
    """Spans several candles, because the time advances during the test."""
    return {DAY_SECONDS - offset_seconds: price for offset_seconds in (-300, 0, 300)}


async def mine_and_follow(app, chain):
    await chain.mine()
    await app.state.block_follower.poll()


async def test_every_token_has_a_price(client):
    prices = await fetch_prices(client)

    assert [price_id for price_id, quote in prices.items() if quote["price"] > 0] == PRICE_IDS


@pytest.mark.parametrize(("currency", "exchange_rate"), [("USD", 1), ("EUR", 1.08), ("GBP", 1.27)])
async def test_price_follows_the_pools_in_each_currency(app, client, chain, currency, exchange_rate):
    await chain.set_price(WETH, 3_010)
    await app.state.block_follower.poll()

    assert (await fetch_prices(client, currency))["eth"]["price"] == pytest.approx(3_010 / exchange_rate)


async def test_socket_frame_has_a_price_event_for_each_token(app):
    events = json.loads(app.state.ticker.get_frame("USD"))

    assert len(events) == len(PRICE_IDS)
    assert events[0] == {"type": "price", "priceId": "eth", "currency": "USD", "price": 2_900, "change24h": None}


async def test_change_compares_with_the_price_and_exchange_rate_of_a_day_ago(app, client, chain, session_factory):
    await store_ether_history(session_factory, list_prices_a_day_ago(2_000), eur_rate=2.16)
    await mine_and_follow(app, chain)

    assert (await fetch_prices(client, "USD"))["eth"]["change24h"] == 45
    assert (await fetch_prices(client, "EUR"))["eth"]["change24h"] == 190


async def test_prices_are_refused_once_the_block_is_stale(client, settings):
    with time_machine.travel(get_timestamp() + 2 * settings.max_block_age_seconds):
        response = await client.get("/prices")

    assert (response.status_code, response.json()["code"]) == (503, "prices_stale")


async def test_invalid_feed_answer_affects_only_its_currency(app, client, chain):
    await set_exchange_rate(chain, "EUR", 0)
    await app.state.block_follower.poll()

    assert (await client.get("/prices?currency=EUR")).status_code == 503
    assert (await client.get("/prices?currency=GBP")).status_code == 200


async def test_trade_reversed_within_a_block_adds_volume_but_no_spike(app, client, chain):
    await chain.set_automine(False)
    await chain.set_price(WETH, 3_500)
    await chain.set_price(WETH, 2_900)
    await mine_and_follow(app, chain)

    [candle] = await fetch_candles(client)

    assert candle["high"] == pytest.approx(2_900)
    assert candle["volume"] > 1_000_000


async def test_chart_converts_history_at_the_exchange_rate_of_its_time(client, session_factory):
    await store_ether_history(session_factory, {2 * HOUR_SECONDS: 2_900}, eur_rate=2)

    candles = await fetch_candles(client, currency="EUR")

    assert [candle["close"] for candle in candles] == pytest.approx([1_450, 2_900 / 1.08])


async def test_chart_includes_unfinalized_blocks(client, session):
    session.add(create_sample(1, get_timestamp() - HOUR_SECONDS, {"eth": 2_800}))
    await session.commit()

    assert [candle["close"] for candle in await fetch_candles(client)] == pytest.approx([2_800, 2_900])


async def test_chart_counts_the_latest_block_once_after_the_worker_records_it(app, client, chain, session):
    await chain.set_price(WETH, 3_000)
    await app.state.block_follower.poll()
    expected_candles = await fetch_candles(client)

    await session.merge(app.state.price_tracker.get_sample())
    await session.commit()

    assert await fetch_candles(client) == expected_candles


@pytest.mark.parametrize(("chart_range", "expected_count"), [("1D", 1), ("7D", 2), ("30D", 3), ("1Y", 4)])
async def test_chart_reaches_back_over_its_range(client, session_factory, chart_range, expected_count):
    await store_ether_history(session_factory, {day_count * DAY_SECONDS: 2_000 for day_count in (360, 29, 7)})

    assert len(await fetch_candles(client, range=chart_range)) == expected_count


async def test_pair_chart_is_priced_in_the_quote_token(client):
    [candle] = await fetch_candles(client, priceId="usdc", quotePriceId="eth", currency="GBP")

    assert candle["close"] == pytest.approx(1 / 2_900)


@pytest.mark.parametrize("query", ["priceId=xyz&range=1D", "priceId=eth&range=2D", "priceId=eth&range=1Y&interval=5m"])
async def test_chart_refuses_invalid_parameters(client, query):
    assert (await client.get(f"/chart?{query}")).status_code == 422


async def test_sparkline_leaves_hours_without_a_price_empty(client, session_factory):
    await store_ether_history(session_factory, {5 * HOUR_SECONDS: 2_800, 3 * HOUR_SECONDS: 2_850})

    closes = (await client.get("/sparklines")).json()["sparklines"]["eth"]

    first_index = closes.index(2_800)
    assert closes[first_index : first_index + 3] == [2_800, None, 2_850]


async def test_stats_cover_the_last_24_hours(client, session_factory):
    prices_by_age = {2 * DAY_SECONDS: 9_000, **list_prices_a_day_ago(2_700), HOUR_SECONDS: 3_100}
    await store_ether_history(session_factory, prices_by_age)

    stats = (await client.get("/stats?priceId=eth")).json()

    assert (stats["low24h"], stats["high24h"]) == (2_700, 3_100)


async def test_stats_are_missing_while_the_history_is_shorter_than_their_period(client, session_factory):
    await store_ether_history(session_factory, {HOUR_SECONDS: 3_100})

    stats = (await client.get("/stats?priceId=eth")).json()

    assert [name for name, value in stats.items() if value is not None] == ["liquidity"]
