"""Seeded quote requests, and seeded swaps, mints and burns on the local chain."""

import math

from koban.catalog.abi import ContractFunction
from koban.pools.valuation import value_tokens
from tests.support.pools import USDC, WETH

SWAP = ContractFunction("swap", ["address", "bool", "uint256"])
MINT_POSITION = ContractFunction("mintPosition", ["address", "int24", "int24", "uint128"])
BURN_POSITION = ContractFunction("burnPosition", ["address", "int24", "int24", "uint128"])
CREATE_POOL = ContractFunction("createPool", ["address", "address", "uint24", "uint256"])
USDC_UNIT = 10**6


def generate_requests(generator, pools, request_count, min_usd=100, max_usd=1_000_000):
    """Return (src_token, dst_token, src_amount) with log-uniform values. Half have WETH or USDC on one side."""
    valuations = value_tokens(pools, USDC)
    tokens = sorted(valuations)
    requests = []
    while len(requests) < request_count:
        pair = [generator.choice(tokens), generator.choice(tokens if generator.random() < 0.5 else [WETH, USDC])]
        src_token, dst_token = generator.sample(pair, 2)
        value_usd = math.exp(generator.uniform(math.log(min_usd), math.log(max_usd)))
        if src_token != dst_token:
            requests.append((src_token, dst_token, math.ceil(value_usd * USDC_UNIT / valuations[src_token].rate)))
    return requests


class RandomTrader:
    def __init__(self, generator, chain):
        self._generator = generator
        self._chain = chain
        self._positions = []

    async def swap(self, pool):
        """Move the price of `pool` by up to about 6%."""
        src_token = self._generator.choice([pool.token0, pool.token1])
        amount = math.ceil(pool.get_depth(src_token) * self._generator.uniform(0, 0.03))
        await self._send(SWAP.encode(pool.address, src_token == pool.token0, amount))

    async def mint(self, pool):
        """Add a position within 300 tick spacings of the price, which may or may not contain it."""
        offsets = sorted(self._generator.sample(range(-300, 300), 2))
        lower_tick, upper_tick = ((pool.tick // pool.tick_spacing + offset) * pool.tick_spacing for offset in offsets)
        position = (pool.address, lower_tick, upper_tick, self._generator.randrange(2, pool.liquidity))
        await self._send(MINT_POSITION.encode(*position))
        self._positions.append(position)

    async def burn(self):
        """Remove all or half of the oldest position that `mint` added."""
        *position_key, liquidity = self._positions.pop(0)
        await self._send(BURN_POSITION.encode(*position_key, liquidity // self._generator.choice([1, 2])))

    def forget_positions(self):
        self._positions.clear()

    async def _send(self, data):
        receipt = await self._chain.request("eth_getTransactionReceipt", await self._chain.call_market(data))
        assert receipt["status"] == "0x1"
