"""A Uniswap V2 pair: the constant-product formula with a 0.3% fee on the input."""

from dataclasses import dataclass, replace
from typing import ClassVar, Literal

from koban.pools.events import PoolEvent, V2Sync
from koban.pools.fees import FEE_DENOMINATOR, V2_FEE
from koban.pools.gas import V2_HOP_GAS

MAX_RESERVE = (1 << 112) - 1


@dataclass(eq=False, slots=True)
class V2Pool:
    protocol: ClassVar[Literal["v2"]] = "v2"
    fee: ClassVar[int] = V2_FEE

    address: str
    token0: str
    token1: str
    reserve0: int = 0
    reserve1: int = 0

    def get_other_token(self, token: str) -> str:
        return self.token1 if token == self.token0 else self.token0

    def get_mid_rate(self, src_token: str) -> float:
        """Return base units of the other token per base unit of `src_token`, or 0 for an empty pair."""
        src_reserve, dst_reserve = self._get_reserves(src_token)
        return dst_reserve / src_reserve if src_reserve else 0.0

    def get_depth(self, token: str) -> float:
        """Return the reserve of `token` in base units."""
        return float(self.reserve0 if token == self.token0 else self.reserve1)

    def simulate_swap(self, src_token: str, src_amount: int) -> tuple[int, int] | None:
        """Return the output and gas of selling `src_amount`, or None if the pair cannot take all of it."""
        src_reserve, dst_reserve = self._get_reserves(src_token)
        if src_reserve == 0 or dst_reserve == 0 or src_reserve + src_amount > MAX_RESERVE:
            return None
        return _calculate_output(src_amount, src_reserve, dst_reserve), V2_HOP_GAS

    def copy_after_swap(self, src_token: str, src_amount: int) -> "V2Pool":
        """Return a copy in the state that follows a swap which `simulate_swap` accepted."""
        dst_amount = _calculate_output(src_amount, *self._get_reserves(src_token))
        if src_token == self.token0:
            return replace(self, reserve0=self.reserve0 + src_amount, reserve1=self.reserve1 - dst_amount)
        return replace(self, reserve0=self.reserve0 - dst_amount, reserve1=self.reserve1 + src_amount)

    def apply_event(self, event: PoolEvent) -> None:
        if isinstance(event, V2Sync):
            self.reserve0 = event.reserve0
            self.reserve1 = event.reserve1

    def _get_reserves(self, src_token: str) -> tuple[int, int]:
        if src_token == self.token0:
            return self.reserve0, self.reserve1
        return self.reserve1, self.reserve0


def _calculate_output(src_amount: int, src_reserve: int, dst_reserve: int) -> int:
    scaled_input = src_amount * (FEE_DENOMINATOR - V2_FEE)
    return scaled_input * dst_reserve // (src_reserve * FEE_DENOMINATOR + scaled_input)
