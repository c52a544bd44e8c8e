"""Prefix sums over the steps of a V3 swap, so that a quote costs one binary search and one partial step."""

from bisect import bisect_right
from collections.abc import Iterator
from typing import NamedTuple

from koban.pools.fees import FEE_DENOMINATOR
from koban.pools.gas import MAX_SWAP_GAS, V3_BITMAP_WORD_GAS, V3_HOP_GAS, V3_INITIALIZED_TICK_GAS
from koban.pools.v3_math import calculate_end_price, calculate_input, calculate_output, divide_rounding_up


class SwapStep(NamedTuple):
    """A price range of constant liquidity, from where a swap enters it to where the swap leaves it."""

    start_price: int
    end_price: int
    liquidity: int
    ends_at_initialized_tick: bool


class SwapTable:
    """One direction of one pool state. A completed step's amounts do not depend on the size of the swap.

    `steps` is consumed only as far as the largest amount requested so far.
    """

    def __init__(self, steps: Iterator[SwapStep], fee: int, sells_token0: bool) -> None:
        self._remaining_steps = steps
        self._net_share = FEE_DENOMINATOR - fee
        self._sells_token0 = sells_token0
        self._steps: list[SwapStep] = []
        # Entry i of each list is the total before step i.
        self._input_totals = [0]
        self._output_totals = [0]
        self._gas_totals = [V3_HOP_GAS]

    def simulate_swap(self, src_amount: int) -> tuple[int, int] | None:
        while self._input_totals[-1] <= src_amount:
            next_step = next(self._remaining_steps, None)
            if next_step is None or self._gas_totals[-1] > MAX_SWAP_GAS:
                return None
            self._append_step(next_step)

        index, start_price, end_price, liquidity = self.find_last_step(src_amount)
        return self._output_totals[index] + calculate_output(start_price, end_price, liquidity), self._gas_totals[index]

    def find_last_step(self, src_amount: int) -> tuple[int, int, int, int]:
        """Return the index, start price, end price and liquidity of the partial step that ends a simulated swap."""
        index = bisect_right(self._input_totals, src_amount) - 1
        start_price, _, liquidity, _ = self._steps[index]
        net_input = (src_amount - self._input_totals[index]) * self._net_share // FEE_DENOMINATOR
        return index, start_price, calculate_end_price(start_price, liquidity, net_input, self._sells_token0), liquidity

    def _append_step(self, step: SwapStep) -> None:
        net_input = calculate_input(step.start_price, step.end_price, step.liquidity)
        gross_input = divide_rounding_up(net_input * FEE_DENOMINATOR, self._net_share)
        output = calculate_output(step.start_price, step.end_price, step.liquidity)
        gas = V3_INITIALIZED_TICK_GAS if step.ends_at_initialized_tick else V3_BITMAP_WORD_GAS

        self._steps.append(step)
        self._input_totals.append(self._input_totals[-1] + gross_input)
        self._output_totals.append(self._output_totals[-1] + output)
        self._gas_totals.append(self._gas_totals[-1] + gas)
