"""Prices, volumes and liquidity in US dollars, from the pools' state at the end of a block."""

from collections import defaultdict
from collections.abc import Iterable, Mapping

from koban.catalog.tokens import TOKENS_BY_ADDRESS, TOKENS_BY_SYMBOL
from koban.markets.models import BlockSample
from koban.node.types import Block
from koban.pools.events import PoolEvent, V2Swap, V3Swap
from koban.pools.pool import Pool
from koban.pools.v3_pool import NEARBY_SHARE_OF_DEPTH
from koban.pools.valuation import value_tokens
from koban.schemas import Currency

USDC = TOKENS_BY_SYMBOL["USDC"]

# Below this depth a $50 swap moves the price by 2%, so the pool's price says little about the token's value.
MIN_POOL_DEPTH_USD = 5_000


def sample_block(
    block: Block, pools: Iterable[Pool], events: Iterable[tuple[Pool, PoolEvent]], feed_rates: Mapping[str, float]
) -> BlockSample:
    """Sample the market from `pools`, to which the block's `events` have been applied."""
    prices_usd = _calculate_prices(pools, feed_rates[USDC.symbol]) if USDC.symbol in feed_rates else {}
    usd_rates = {**feed_rates, Currency.USD: 1.0}
    return BlockSample(
        block_number=block.number,
        block_hash=block.hash,
        timestamp=block.timestamp,
        exchange_rates={currency.value: usd_rates[currency] for currency in Currency if currency in usd_rates},
        prices_usd=prices_usd,
        volumes_usd=_calculate_volumes(events, prices_usd),
    )


def calculate_liquidity(pools: Iterable[Pool], price_id: str, prices: Mapping[str, float]) -> float:
    """Return the value that the token's pools pay out within 2% of their prices, in the currency of `prices`."""
    depth = 0.0
    for pool in pools:
        if price_id in (TOKENS_BY_ADDRESS[pool.token0].price_id, TOKENS_BY_ADDRESS[pool.token1].price_id):
            depth += sum(
                _value_amounts(pool, pool.get_depth(pool.token0), pool.get_depth(pool.token1), prices).values()
            )
    return depth * NEARBY_SHARE_OF_DEPTH


def _calculate_prices(pools: Iterable[Pool], usdc_price: float) -> dict[str, float]:
    usd_per_base_unit = usdc_price / 10**USDC.decimals
    prices = {}
    for address, valuation in value_tokens(pools, USDC.address).items():
        if valuation.depth * usd_per_base_unit >= MIN_POOL_DEPTH_USD:
            token = TOKENS_BY_ADDRESS[address]
            prices[token.price_id] = valuation.rate * 10**token.decimals * usd_per_base_unit
    return prices


def _calculate_volumes(events: Iterable[tuple[Pool, PoolEvent]], prices: Mapping[str, float]) -> dict[str, float]:
    volumes: defaultdict[str, float] = defaultdict(float)
    for pool, event in events:
        if isinstance(event, V2Swap | V3Swap):
            values = _value_amounts(pool, abs(event.amount0), abs(event.amount1), prices)
            for price_id in values:
                # The lesser side counts, because a mispriced pool accepts any amount in return for almost nothing.
                volumes[price_id] += min(values.values())
    return dict(volumes)


def _value_amounts(pool: Pool, amount0: float, amount1: float, prices: Mapping[str, float]) -> dict[str, float]:
    """Return the value of an amount of each of the pool's tokens that has a price, by price id."""
    sides = [(TOKENS_BY_ADDRESS[pool.token0], amount0), (TOKENS_BY_ADDRESS[pool.token1], amount1)]
    return {
        token.price_id: amount / 10**token.decimals * prices[token.price_id]
        for token, amount in sides
        if token.price_id in prices
    }
