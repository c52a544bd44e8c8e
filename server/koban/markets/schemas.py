from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from koban.catalog.tokens import TOKENS
from koban.markets.intervals import Interval
from koban.schemas import ApiModel, Currency

PRICE_IDS = list(dict.fromkeys(token.price_id for token in TOKENS))


def check_price_id(price_id: str) -> str:
    if price_id not in PRICE_IDS:
        raise ValueError("price id is not in the token catalog")
    return price_id


PriceId = Annotated[str, AfterValidator(check_price_id), Field(examples=["eth"])]


class PricePublic(ApiModel):
    price_id: str
    price: float | None = Field(description="Null while no pool of the token has the minimum liquidity.")
    change_24h: float | None = Field(
        serialization_alias="change24h", description="In percent. Null without a price from 24 hours ago."
    )


class PriceEvent(PricePublic):
    type: Literal["price"] = "price"
    currency: Currency


class PricesPublic(ApiModel):
    currency: Currency
    block_number: int
    prices: list[PricePublic]


class SparklinesPublic(ApiModel):
    currency: Currency
    sparklines: dict[str, list[float | None]] = Field(
        description="The closes of the last 24 full hours by price id, oldest first. An hour without a price is null."
    )


class CandlePublic(ApiModel):
    time: int = Field(description="The start of the candle in Unix seconds.")
    open: float
    high: float
    low: float
    close: float
    volume: float = Field(description="The value of the token's swaps, in the requested currency.")


class ChartPublic(ApiModel):
    interval: Interval
    interval_seconds: int
    intervals: list[Interval] = Field(description="The intervals that the range offers.")
    start_time: int = Field(description="The start of the range's first candle. Earlier candles warm up indicators.")
    end_time: int = Field(description="The time of the response.")
    candles: list[CandlePublic] = Field(description="Oldest first. A period without a price has no candle.")


class MarketStatsPublic(ApiModel):
    """A figure is null unless the token's history spans its period."""

    high_24h: float | None = Field(serialization_alias="high24h")
    low_24h: float | None = Field(serialization_alias="low24h")
    volume_24h: float | None = Field(serialization_alias="volume24h")
    high_30d: float | None = Field(serialization_alias="high30d")
    low_30d: float | None = Field(serialization_alias="low30d")
    liquidity: float | None = Field(description="The value that the token's pools pay out within 2% of their prices.")
