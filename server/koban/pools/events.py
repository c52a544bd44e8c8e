"""Decoding of the logs that change a pool. Every field of these events is one 32-byte word."""

from typing import NamedTuple

from koban.catalog.abi import compute_event_topic
from koban.node.types import Log
from koban.pools.words import decode_signed_words

V2_SYNC_TOPIC = compute_event_topic("Sync(uint112,uint112)")
V2_SWAP_TOPIC = compute_event_topic("Swap(address,uint256,uint256,uint256,uint256,address)")
V3_INITIALIZE_TOPIC = compute_event_topic("Initialize(uint160,int24)")
V3_SWAP_TOPIC = compute_event_topic("Swap(address,address,int256,int256,uint160,uint128,int24)")
V3_MINT_TOPIC = compute_event_topic("Mint(address,address,int24,int24,uint128,uint256,uint256)")
V3_BURN_TOPIC = compute_event_topic("Burn(address,int24,int24,uint128,uint256,uint256)")

POOL_TOPICS = [V2_SYNC_TOPIC, V2_SWAP_TOPIC, V3_INITIALIZE_TOPIC, V3_SWAP_TOPIC, V3_MINT_TOPIC, V3_BURN_TOPIC]


class V2Sync(NamedTuple):
    reserve0: int
    reserve1: int


class V2Swap(NamedTuple):
    """Net amounts, positive into the pair. The `V2Sync` before it carries the new state."""

    amount0: int
    amount1: int


class V3Initialize(NamedTuple):
    sqrt_price_x96: int
    tick: int


class V3Swap(NamedTuple):
    """Net amounts, positive into the pool, and the state after the swap."""

    amount0: int
    amount1: int
    sqrt_price_x96: int
    liquidity: int
    tick: int


class V3LiquidityChange(NamedTuple):
    """A mint (positive `liquidity_delta`) or a burn."""

    tick_lower: int
    tick_upper: int
    liquidity_delta: int


PoolEvent = V2Sync | V2Swap | V3Initialize | V3Swap | V3LiquidityChange


def decode_pool_log(log: Log) -> PoolEvent | None:
    """Decode a log that a pool emitted. Return None for events that affect no swap, such as fee collection."""
    topic = log.topics[0]
    words = decode_signed_words(log.data)

    if topic == V2_SYNC_TOPIC:
        return V2Sync(*words)
    if topic == V2_SWAP_TOPIC:
        amount0_in, amount1_in, amount0_out, amount1_out = words
        return V2Swap(amount0_in - amount0_out, amount1_in - amount1_out)
    if topic == V3_INITIALIZE_TOPIC:
        return V3Initialize(*words)
    if topic == V3_SWAP_TOPIC:
        return V3Swap(*words)
    if topic == V3_MINT_TOPIC:
        _sender, liquidity, _amount0, _amount1 = words
        return _decode_liquidity_change(log, liquidity)
    if topic == V3_BURN_TOPIC:
        liquidity, _amount0, _amount1 = words
        return _decode_liquidity_change(log, -liquidity)
    return None


def _decode_liquidity_change(log: Log, liquidity_delta: int) -> V3LiquidityChange:
    tick_lower, tick_upper = (int.from_bytes(bytes.fromhex(topic[2:]), signed=True) for topic in log.topics[2:])
    return V3LiquidityChange(tick_lower, tick_upper, liquidity_delta)
