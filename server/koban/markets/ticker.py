"""The price payloads of an API process, serialized once per block instead of once per client."""

from collections.abc import Mapping
from typing import NamedTuple, cast

from fastapi.requests import HTTPConnection
from pydantic import TypeAdapter

from koban.database import SessionFactory
from koban.errors import ApiError
from koban.markets.candle_queries import fetch_hourly_closes, fetch_prices_at
from koban.markets.intervals import DAY_SECONDS, get_timestamp
from koban.markets.schemas import PRICE_IDS, PriceEvent, PricesPublic, SparklinesPublic
from koban.markets.tracker import PriceTracker
from koban.node.follower import BlockUpdate
from koban.schemas import Currency

PRICE_DIGIT_COUNT = 8
SPARKLINE_DIGIT_COUNT = 5
CHANGE_DECIMALS = 4

FRAME_ADAPTER = TypeAdapter(list[PriceEvent])


class PricePayloads(NamedTuple):
    response_body: str
    socket_frame: str


class Ticker:
    def __init__(self, price_tracker: PriceTracker, session_factory: SessionFactory) -> None:
        self._price_tracker = price_tracker
        self._session_factory = session_factory
        self._payloads: dict[Currency, PricePayloads] = {}
        self._sparkline_bodies: dict[Currency, str] = {}

    async def apply_block(self, update: BlockUpdate) -> None:
        sample = self._price_tracker.get_sample()
        if sample is None or not update.is_head:
            return
        previous_prices: dict[tuple[str, str], float] = {}
        try:
            async with self._session_factory() as session:
                previous_prices = await fetch_prices_at(session, sample.timestamp - DAY_SECONDS)
            self._sparkline_bodies = {}
        finally:
            # Prices stay live through a database outage; only their 24h change is missing.
            self._payloads = {
                currency: _serialize_prices(currency, sample.block_number, prices, previous_prices)
                for currency in Currency
                if (prices := self._price_tracker.get_prices(currency))
            }

    def get_frame(self, currency: Currency) -> str | None:
        """Return the JSON array of the block's `price` events, or None while prices are stale."""
        payloads = self._get_payloads(currency)
        return payloads.socket_frame if payloads else None

    def get_prices_body(self, currency: Currency) -> str:
        payloads = self._get_payloads(currency)
        if payloads is None:
            raise ApiError(503, "prices_stale", "Live prices are unavailable right now. Try again in a moment.")
        return payloads.response_body

    async def fetch_sparklines_body(self, currency: Currency) -> str:
        if currency not in self._sparkline_bodies:
            async with self._session_factory() as session:
                closes_by_price_id = await fetch_hourly_closes(session, currency, get_timestamp())
            sparklines = {
                price_id: [_round_price(close, SPARKLINE_DIGIT_COUNT) for close in closes]
                for price_id, closes in closes_by_price_id.items()
            }
            response = SparklinesPublic(currency=currency, sparklines=sparklines)
            self._sparkline_bodies[currency] = response.model_dump_json()
        return self._sparkline_bodies[currency]

    def _get_payloads(self, currency: Currency) -> PricePayloads | None:
        return self._payloads.get(currency) if self._price_tracker.get_sample() else None


def _serialize_prices(
    currency: Currency, block_number: int, prices: Mapping[str, float], previous_prices: Mapping[tuple[str, str], float]
) -> PricePayloads:
    events = [
        PriceEvent(
            price_id=price_id,
            currency=currency,
            price=_round_price(prices.get(price_id), PRICE_DIGIT_COUNT),
            change_24h=_calculate_change(prices.get(price_id), previous_prices.get((price_id, currency))),
        )
        for price_id in PRICE_IDS
    ]
    response = PricesPublic(currency=currency, block_number=block_number, prices=[*events])
    return PricePayloads(response.model_dump_json(), FRAME_ADAPTER.dump_json(events).decode())


def _round_price(price: float | None, digit_count: int) -> float | None:
    return None if price is None else float(f"{price:.{digit_count}g}")


def _calculate_change(price: float | None, previous_price: float | None) -> float | None:
    if price is None or previous_price is None:
        return None
    return round((price / previous_price - 1) * 100, CHANGE_DECIMALS)


def get_ticker(connection: HTTPConnection) -> Ticker:
    """Not a FastAPI dependency, because resolving one takes longer than the rest of the /prices endpoint."""
    return cast(Ticker, connection.app.state.ticker)
