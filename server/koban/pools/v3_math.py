"""Concentrated-liquidity formulas from section 6 of the Uniswap V3 whitepaper.

A price is the square root of token1 per token0, in Q64.96 fixed point. Every division rounds in the pool's favor, as
the contracts do, so results equal the on-chain results to the wei.
"""

from bisect import bisect_right
from decimal import Decimal, localcontext
from functools import lru_cache

Q96 = 1 << 96
Q128 = 1 << 128
UINT256_MAX = (1 << 256) - 1
MAX_TICK = 887_272


def _calculate_tick_factors() -> list[int]:
    """Return sqrt(1.0001) ** -(2 ** bit) in Q128.128 for each bit of a tick's magnitude."""
    with localcontext(prec=80):
        sqrt_base = Decimal("1.0001").sqrt()
        return [round(Q128 / sqrt_base ** (1 << bit)) for bit in range(MAX_TICK.bit_length())]


_TICK_FACTORS = _calculate_tick_factors()


def divide_rounding_up(numerator: int, denominator: int) -> int:
    return -(-numerator // denominator)


@lru_cache(maxsize=65_536)
def get_sqrt_price_at_tick(tick: int) -> int:
    """Return sqrt(1.0001 ** tick) in Q64.96."""
    ratio, magnitude = Q128, abs(tick)
    for bit, factor in enumerate(_TICK_FACTORS):
        if magnitude & (1 << bit):
            ratio = (ratio * factor) >> 128
    if tick > 0:
        ratio = UINT256_MAX // ratio
    return divide_rounding_up(ratio, Q128 // Q96)


def get_tick_at_sqrt_price(sqrt_price: int) -> int:
    """Return the greatest tick whose price is at most `sqrt_price`."""
    ticks = range(-MAX_TICK, MAX_TICK + 1)
    return ticks[bisect_right(ticks, sqrt_price, key=get_sqrt_price_at_tick) - 1]


def calculate_input(start_price: int, end_price: int, liquidity: int) -> int:
    """Return the input, excluding the fee, that moves the price from `start_price` to `end_price`."""
    if end_price < start_price:
        return divide_rounding_up(liquidity * Q96 * (start_price - end_price), start_price * end_price)
    return divide_rounding_up(liquidity * (end_price - start_price), Q96)


def calculate_output(start_price: int, end_price: int, liquidity: int) -> int:
    """Return the output of moving the price from `start_price` to `end_price`."""
    if end_price < start_price:
        return liquidity * (start_price - end_price) // Q96
    return liquidity * Q96 * (end_price - start_price) // (start_price * end_price)


def calculate_end_price(start_price: int, liquidity: int, net_input: int, sells_token0: bool) -> int:
    """Return the price after `net_input`, which excludes the fee, enters the pool."""
    if not sells_token0:
        return start_price + net_input * Q96 // liquidity

    scaled_liquidity = liquidity * Q96
    denominator = scaled_liquidity + net_input * start_price
    if denominator > UINT256_MAX:
        # The pool uses this less precise form where the other would overflow 256 bits.
        return divide_rounding_up(scaled_liquidity, scaled_liquidity // start_price + net_input)
    return divide_rounding_up(scaled_liquidity * start_price, denominator)
