"""The initialized ticks of a V3 pool, and the order in which a swap reaches them."""

from bisect import bisect_right
from collections.abc import Iterable, Iterator
from typing import NamedTuple

TICKS_PER_BITMAP_WORD = 256


class TickLiquidity(NamedTuple):
    gross: int
    """Liquidity of all positions that start or end at the tick. The tick is initialized while this is positive."""
    net: int
    """Change in active liquidity when the price crosses the tick upward."""


def iterate_stop_ticks(
    initialized_ticks: Iterable[int], current_tick: int, tick_spacing: int, is_downward: bool
) -> Iterator[int]:
    """Yield each tick at which a swap ends a step, as far as the last initialized tick.

    The pool stops at the edge of each word of its tick bitmap as well as at initialized ticks. It rounds at every
    stop, so an exact result needs both kinds.
    """
    sorted_ticks = sorted(initialized_ticks)
    split_index = bisect_right(sorted_ticks, current_tick)
    word_span = TICKS_PER_BITMAP_WORD * tick_spacing

    if is_downward:
        for initialized_tick in reversed(sorted_ticks[:split_index]):
            first_tick_of_word = current_tick // word_span * word_span
            yield from range(first_tick_of_word, initialized_tick, -word_span)
            yield initialized_tick
            current_tick = initialized_tick - 1
    else:
        for initialized_tick in sorted_ticks[split_index:]:
            last_tick_of_word = ((current_tick + tick_spacing) // word_span + 1) * word_span - tick_spacing
            yield from range(last_tick_of_word, initialized_tick, word_span)
            yield initialized_tick
            current_tick = initialized_tick
