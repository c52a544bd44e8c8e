from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from koban.markets.intervals import ChartRange, Interval
from koban.markets.schemas import ChartPublic, MarketStatsPublic, PriceId, PricesPublic, SparklinesPublic
from koban.markets.service import MarketReaderDep
from koban.markets.ticker import get_ticker
from koban.pools.dependencies import PoolRegistryDep
from koban.schemas import Currency

router = APIRouter(tags=["markets"])

PriceIdQuery = Annotated[PriceId, Query(alias="priceId")]


@router.get("/prices", response_model=PricesPublic)
async def get_prices(request: Request, currency: Currency = Currency.USD) -> Response:
    return Response(get_ticker(request).get_prices_body(currency), media_type="application/json")


@router.get("/sparklines", response_model=SparklinesPublic)
async def get_sparklines(request: Request, currency: Currency = Currency.USD) -> Response:
    return Response(await get_ticker(request).fetch_sparklines_body(currency), media_type="application/json")


@router.get("/chart")
async def get_chart(
    market_reader: MarketReaderDep,
    price_id: PriceIdQuery,
    chart_range: Annotated[ChartRange, Query(alias="range")],
    interval: Interval | None = None,
    quote_price_id: Annotated[PriceId | None, Query(alias="quotePriceId")] = None,
) -> ChartPublic:
    """Return a token's candles in `currency`, or in the token `quotePriceId`."""
    return await market_reader.read_chart(price_id, quote_price_id, chart_range, interval)


@router.get("/stats")
async def get_market_stats(
    market_reader: MarketReaderDep, pool_registry: PoolRegistryDep, price_id: PriceIdQuery
) -> MarketStatsPublic:
    return await market_reader.read_stats(price_id, pool_registry)
