"""Reads the complete state of pools from the node."""

from collections.abc import Sequence
from dataclasses import replace

from koban.catalog.abi import ContractFunction
from koban.pools.pool import Pool
from koban.pools.reader import StateReader
from koban.pools.v2_pool import V2Pool
from koban.pools.v3_math import MAX_TICK
from koban.pools.v3_pool import V3Pool
from koban.pools.v3_ticks import TICKS_PER_BITMAP_WORD, TickLiquidity

GET_RESERVES = ContractFunction("getReserves", [], ["uint112", "uint112", "uint32"])
SLOT0 = ContractFunction("slot0", [], ["uint160", "int24", "uint16", "uint16", "uint16", "uint8", "bool"])
LIQUIDITY = ContractFunction("liquidity", [], ["uint128"])
TICK_BITMAP = ContractFunction("tickBitmap", ["int16"], ["uint256"])
TICKS = ContractFunction(
    "ticks", ["int24"], ["uint128", "int128", "uint256", "uint256", "int56", "uint160", "uint32", "bool"]
)


async def load_pools(reader: StateReader, pools: Sequence[Pool]) -> list[Pool]:
    """Return copies of `pools` that hold their state at the reader's block."""
    v2_pools = await _load_v2_pools(reader, [pool for pool in pools if isinstance(pool, V2Pool)])
    v3_pools = await _load_v3_pools(reader, [pool for pool in pools if isinstance(pool, V3Pool)])
    return [*v2_pools, *v3_pools]


async def _load_v2_pools(reader: StateReader, pools: list[V2Pool]) -> list[V2Pool]:
    results = await reader.read(GET_RESERVES, [(pool.address, []) for pool in pools])
    return [
        replace(pool, reserve0=reserve0, reserve1=reserve1)
        for pool, (reserve0, reserve1, _timestamp) in zip(pools, results, strict=True)
    ]


async def _load_v3_pools(reader: StateReader, pools: list[V3Pool]) -> list[V3Pool]:
    slots = await reader.read(SLOT0, [(pool.address, []) for pool in pools])
    liquidities = await reader.read(LIQUIDITY, [(pool.address, []) for pool in pools])
    return [
        replace(pool, sqrt_price_x96=price, tick=tick, liquidity=liquidity, ticks=await _load_ticks(reader, pool))
        for pool, (price, tick, *_), (liquidity,) in zip(pools, slots, liquidities, strict=True)
    ]


async def _load_ticks(reader: StateReader, pool: V3Pool) -> dict[int, TickLiquidity]:
    ticks = await _scan_tick_bitmap(reader, pool)
    results = await reader.read(TICKS, [(pool.address, [tick]) for tick in ticks])
    return {tick: TickLiquidity(gross, net) for tick, (gross, net, *_) in zip(ticks, results, strict=True)}


async def _scan_tick_bitmap(reader: StateReader, pool: V3Pool) -> list[int]:
    word_span = TICKS_PER_BITMAP_WORD * pool.tick_spacing
    word_indexes = range(-MAX_TICK // word_span, MAX_TICK // word_span + 1)
    words = await reader.read(TICK_BITMAP, [(pool.address, [word_index]) for word_index in word_indexes])
    return [
        word_index * word_span + bit * pool.tick_spacing
        for word_index, (word,) in zip(word_indexes, words, strict=True)
        if word != 0
        for bit in range(TICKS_PER_BITMAP_WORD)
        if word & (1 << bit)
    ]
