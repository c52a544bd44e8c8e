"""Reconstructs the pools of a past block from logs, because a default node keeps only 128 blocks of state."""

from collections.abc import Iterable
from dataclasses import replace

from koban.node.client import MAX_LOG_BLOCK_COUNT, NodeClient
from koban.node.transport import split_into_chunks
from koban.pools.events import (
    V2_SYNC_TOPIC,
    V3_BURN_TOPIC,
    V3_INITIALIZE_TOPIC,
    V3_MINT_TOPIC,
    V3_SWAP_TOPIC,
    PoolEvent,
    V2Sync,
    V3Initialize,
    V3LiquidityChange,
    decode_pool_log,
)
from koban.pools.pool import Pool
from koban.pools.v3_pool import V3Pool

PRICE_TOPICS = [V2_SYNC_TOPIC, V3_INITIALIZE_TOPIC, V3_SWAP_TOPIC]
LIQUIDITY_TOPICS = [V3_MINT_TOPIC, V3_BURN_TOPIC]

# About a week. A pool that has been idle for longer has no price until its next swap.
MAX_LOOKBACK_BLOCK_COUNT = 50_000
FIRST_WINDOW_BLOCK_COUNT = 16


def copy_pool(pool: Pool) -> Pool:
    return replace(pool, ticks=dict(pool.ticks)) if isinstance(pool, V3Pool) else replace(pool)


async def rewind_pools(node: NodeClient, pools: dict[str, Pool], current_block: int, target_block: int) -> None:
    """Change `pools` from their state at the end of `current_block` to that at the end of `target_block`."""
    await _undo_liquidity_changes(node, pools, target_block + 1, current_block)
    later_events = await _find_last_price_events(node, pools, target_block + 1, current_block)
    first_lookback_block = max(0, target_block - MAX_LOOKBACK_BLOCK_COUNT)
    earlier_events = await _find_last_price_events(node, later_events, first_lookback_block, target_block)
    for address in later_events:
        _restore_price(pools[address], earlier_events.get(address))


async def _undo_liquidity_changes(node: NodeClient, pools: dict[str, Pool], first_block: int, last_block: int) -> None:
    for window in split_into_chunks(range(last_block, first_block - 1, -1), MAX_LOG_BLOCK_COUNT):
        for log in reversed(await node.get_logs(window[-1], window[0], list(pools), [LIQUIDITY_TOPICS])):
            event = decode_pool_log(log)
            if isinstance(event, V3LiquidityChange):
                pools[log.address].apply_event(event._replace(liquidity_delta=-event.liquidity_delta))


async def _find_last_price_events(
    node: NodeClient, addresses: Iterable[str], first_block: int, last_block: int
) -> dict[str, PoolEvent | None]:
    """Return the last event in the range that set each pool's price, by address. A pool without one is absent.

    The search runs backward in growing windows, so that a busy pool leaves the filter after a few of its logs.
    """
    events: dict[str, PoolEvent | None] = {}
    remaining_addresses = set(addresses)
    window_block_count = FIRST_WINDOW_BLOCK_COUNT
    while remaining_addresses and last_block >= first_block:
        window_start = max(first_block, last_block - window_block_count + 1)
        logs = await node.get_logs(window_start, last_block, sorted(remaining_addresses), [PRICE_TOPICS])
        events |= {log.address: decode_pool_log(log) for log in logs}
        remaining_addresses -= events.keys()
        last_block = window_start - 1
        window_block_count = min(window_block_count * 4, MAX_LOG_BLOCK_COUNT)
    return events


def _restore_price(pool: Pool, event: PoolEvent | None) -> None:
    if isinstance(pool, V3Pool):
        pool.apply_event(event or V3Initialize(sqrt_price_x96=0, tick=0))
        # The event's liquidity lacks the positions that changed between its block and the target block.
        pool.liquidity = sum(liquidity.net for tick, liquidity in pool.ticks.items() if tick <= pool.tick)
    else:
        pool.apply_event(event or V2Sync(reserve0=0, reserve1=0))
