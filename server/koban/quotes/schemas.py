from typing import Literal

from pydantic import Field

from koban.schemas import Address, Amount, ApiModel, PositiveAmount


class QuoteQuery(ApiModel):
    src_token: Address
    dst_token: Address
    src_amount: PositiveAmount


class QuoteHop(ApiModel):
    """A swap in one pool. Pools hold WETH in place of ether."""

    protocol: Literal["v2", "v3"]
    src_token: Address
    dst_token: Address
    fee: int = Field(description="The pool's fee in millionths of the input.")


class QuoteRoute(ApiModel):
    src_amount: Amount
    dst_amount: Amount
    hops: list[QuoteHop]


class Quote(ApiModel):
    src_token: Address
    dst_token: Address
    src_amount: Amount
    dst_amount: Amount
    routes: list[QuoteRoute] = Field(description="No two routes share a pool. Empty between ether and WETH.")
    price_impact_bps: int = Field(description="Output lost against the market rate, not counting pool fees.")
    gas_estimate: int
    block_number: int
