"""Builders for in-memory pools and graphs, and a registry that follows the local chain."""

import time
from dataclasses import fields
from itertools import count

from koban.addresses import to_checksum
from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.node.follower import BlockFollower
from koban.node.types import Block
from koban.pools.events import V3Initialize, V3LiquidityChange
from koban.pools.fees import V3_TICK_SPACING_BY_FEE
from koban.pools.graph import PoolGraph
from koban.pools.registry import PoolRegistry
from koban.pools.synchronizer import PoolSynchronizer
from koban.pools.v2_pool import V2Pool
from koban.pools.v3_math import get_sqrt_price_at_tick
from koban.pools.v3_pool import V3Pool

WETH, USDC, DAI, LINK, UNI, AAVE = (
    TOKENS_BY_SYMBOL[symbol].address for symbol in ("WETH", "USDC", "DAI", "LINK", "UNI", "AAVE")
)
UNIT = 10**18

_pool_numbers = count(1)


def create_pool_address():
    return to_checksum(next(_pool_numbers).to_bytes(20))


def create_v2_pool(reserves_by_token):
    token0, token1 = sorted(reserves_by_token, key=str.lower)
    return V2Pool(create_pool_address(), token0, token1, reserves_by_token[token0], reserves_by_token[token1])


def create_v3_pool(tokens, positions=(), fee=3_000, tick=0):
    """Each position is a lower tick, an upper tick and a liquidity."""
    token0, token1 = sorted(tokens, key=str.lower)
    pool = V3Pool(create_pool_address(), token0, token1, fee, V3_TICK_SPACING_BY_FEE[fee])
    pool.apply_event(V3Initialize(get_sqrt_price_at_tick(tick), tick))
    for position in positions:
        pool.apply_event(V3LiquidityChange(*position))
    return pool


def create_block(base_fee_gwei=1, age_seconds=0):
    return Block(1, "0x01", "0x00", int(time.time() - age_seconds), base_fee_gwei * 10**9)


def create_graph(*pools, base_fee_gwei=1):
    return PoolGraph(pools, create_block(base_fee_gwei))


def get_pool_state(pool):
    return {field.name: getattr(pool, field.name) for field in fields(pool) if field.init}


async def follow_pools(node):
    """Load the chain's pools, and return their registry with the follower that updates it."""
    registry = PoolRegistry(max_block_age_seconds=3_600)
    follower = BlockFollower(node, [PoolSynchronizer(node, registry).apply_block])
    await follower.poll()
    return registry, follower
