"""A Uniswap V3 pool: its price, active liquidity and every initialized tick."""

import math
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from typing import ClassVar, Literal

from koban.pools.events import PoolEvent, V3Initialize, V3LiquidityChange, V3Swap
from koban.pools.v3_math import Q96, calculate_output, get_sqrt_price_at_tick, get_tick_at_sqrt_price
from koban.pools.v3_swap_table import SwapStep, SwapTable
from koban.pools.v3_ticks import TickLiquidity, iterate_stop_ticks

# Depth is measured by the liquidity within a 2% price move, over which a V2 pair pays out about 1% of its reserve.
NEARBY_PRICE_RATIO = 1.02
NEARBY_SHARE_OF_DEPTH = 1 - 1 / math.sqrt(NEARBY_PRICE_RATIO)


@dataclass(eq=False, slots=True)
class V3Pool:
    protocol: ClassVar[Literal["v3"]] = "v3"

    address: str
    token0: str
    token1: str
    fee: int
    tick_spacing: int
    sqrt_price_x96: int = 0
    tick: int = 0
    liquidity: int = 0
    ticks: dict[int, TickLiquidity] = field(default_factory=dict, repr=False)
    # Derived from the fields above, keyed by token, and cleared by every event.
    _swap_tables: dict[str, SwapTable] = field(default_factory=dict, init=False, repr=False)
    _depths: dict[str, float] = field(default_factory=dict, init=False, repr=False)

    def get_other_token(self, token: str) -> str:
        return self.token1 if token == self.token0 else self.token0

    def get_mid_rate(self, src_token: str) -> float:
        """Return base units of the other token per base unit of `src_token`, or 0 for an uninitialized pool."""
        if self.sqrt_price_x96 == 0:
            return 0.0
        price = (self.sqrt_price_x96 / Q96) ** 2
        return price if src_token == self.token0 else 1 / price

    def get_depth(self, token: str) -> float:
        """Return the reserve of a V2 pair that would pay out as much of `token` within a 2% price move.

        Active liquidity alone is no measure of depth: a small position one tick wide makes it very large.
        """
        if token not in self._depths:
            self._depths[token] = self._sum_nearby_output(token) / NEARBY_SHARE_OF_DEPTH
        return self._depths[token]

    def simulate_swap(self, src_token: str, src_amount: int) -> tuple[int, int] | None:
        """Return the output and gas of selling `src_amount`, or None if the pool cannot take all of it."""
        if src_token not in self._swap_tables:
            sells_token0 = src_token == self.token0
            self._swap_tables[src_token] = SwapTable(self._iterate_steps(sells_token0), self.fee, sells_token0)
        return self._swap_tables[src_token].simulate_swap(src_amount)

    def copy_after_swap(self, src_token: str, src_amount: int) -> "V3Pool":
        """Return a copy in the state that follows a swap which `simulate_swap` accepted."""
        _, _, end_price, liquidity = self._swap_tables[src_token].find_last_step(src_amount)
        # A falling price that ends exactly on a tick has crossed that tick.
        tick = get_tick_at_sqrt_price(end_price - 1 if src_token == self.token0 else end_price)
        return replace(self, sqrt_price_x96=end_price, tick=tick, liquidity=liquidity, ticks=dict(self.ticks))

    def apply_event(self, event: PoolEvent) -> None:
        match event:
            case V3Initialize():
                self.sqrt_price_x96, self.tick = event.sqrt_price_x96, event.tick
            case V3Swap():
                self.sqrt_price_x96, self.tick, self.liquidity = event.sqrt_price_x96, event.tick, event.liquidity
            case V3LiquidityChange(tick_lower, tick_upper, liquidity_delta):
                self._update_tick(tick_lower, gross_delta=liquidity_delta, net_delta=liquidity_delta)
                self._update_tick(tick_upper, gross_delta=liquidity_delta, net_delta=-liquidity_delta)
                if tick_lower <= self.tick < tick_upper:
                    self.liquidity += liquidity_delta
        self._swap_tables.clear()
        self._depths.clear()

    def _update_tick(self, tick: int, gross_delta: int, net_delta: int) -> None:
        gross, net = self.ticks.pop(tick, TickLiquidity(gross=0, net=0))
        if gross + gross_delta > 0:
            self.ticks[tick] = TickLiquidity(gross + gross_delta, net + net_delta)

    def _iterate_steps(self, sells_token0: bool) -> Iterator[SwapStep]:
        start_price, liquidity = self.sqrt_price_x96, self.liquidity
        for stop_tick in iterate_stop_ticks(self.ticks, self.tick, self.tick_spacing, is_downward=sells_token0):
            end_price = get_sqrt_price_at_tick(stop_tick)
            tick_liquidity = self.ticks.get(stop_tick)
            yield SwapStep(start_price, end_price, liquidity, ends_at_initialized_tick=tick_liquidity is not None)
            start_price = end_price
            if tick_liquidity is not None:
                liquidity += -tick_liquidity.net if sells_token0 else tick_liquidity.net

    def _sum_nearby_output(self, dst_token: str) -> int:
        min_price = int(self.sqrt_price_x96 / math.sqrt(NEARBY_PRICE_RATIO))
        max_price = int(self.sqrt_price_x96 * math.sqrt(NEARBY_PRICE_RATIO))
        output = 0
        for step in self._iterate_steps(sells_token0=dst_token == self.token1):
            end_price = min(max(step.end_price, min_price), max_price)
            output += calculate_output(step.start_price, end_price, step.liquidity)
            if end_price != step.end_price:
                break
        return output
