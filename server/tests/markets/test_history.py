"""Candles built live, by catching up and by backfilling, on the local chain."""

from random import Random

import pytest
from sqlmodel import delete, select

from koban.markets.backfill import backfill_candles
from koban.markets.models import BlockSample, CandleCoverage, StoredCandle
from koban.node.errors import NodeError
from tests.support.candles import read_candles, set_exchange_rate, start_market_worker, store_samples
from tests.support.pools import LINK, UNI, USDC, WETH
from tests.support.random_market import CREATE_POOL, RandomTrader

FINALITY_BLOCK_COUNT = 64
# Divides the number of blocks in each backfill below, which therefore covers exactly the live blocks.
SEGMENT_BLOCK_COUNT = 4
BLOCK_INTERVAL_SECONDS = 70


@pytest.fixture
async def worker(chain, proxied_node, session_factory, monkeypatch):
    """A running worker. It loads the pools between four tokens only, which is much faster."""
    monkeypatch.setattr("koban.pools.discovery.POOL_TOKENS", sorted([WETH, USDC, LINK, UNI], key=str.lower))
    await chain.request("anvil_setBlockTimestampInterval", BLOCK_INTERVAL_SECONDS)
    # The local chain's pools are part of its genesis state, so unlike mainnet's they have no earlier logs.
    await chain.set_price(WETH, 2_950)
    await chain.set_price(LINK, 15)
    yield await start_market_worker(proxied_node, session_factory)
    await chain.request("anvil_removeBlockTimestampInterval")


async def trade_randomly(chain, worker, seed):
    """Mine eleven blocks of swaps, position changes and exchange rate updates."""
    generator = Random(seed)
    trader = RandomTrader(generator, chain)
    pools = [pool for pool in worker.registry.pools.values() if {pool.token0, pool.token1} <= {WETH, USDC, LINK}]
    for asset in ("EUR", "USDC"):
        await trader.mint(generator.choice([pool for pool in pools if pool.protocol == "v3"]))
        await trader.swap(generator.choice(pools))
        await set_exchange_rate(chain, asset, generator.uniform(0.95, 1.1))
        await chain.set_price(WETH, generator.uniform(2_700, 3_100))
        await trader.burn()
    await trader.swap(generator.choice(pools))


async def finalize_blocks(chain, worker, session_factory):
    """Follow the chain, finalize the blocks so far and merge them into the candles."""
    await worker.follower.poll()
    await chain.mine(FINALITY_BLOCK_COUNT)
    await worker.builder.catch_up()
    assert await list_samples(session_factory) == []


async def list_samples(session_factory):
    async with session_factory() as session:
        return (await session.exec(select(BlockSample).order_by(BlockSample.block_number))).all()


async def delete_candles(chain, session_factory):
    """Delete the candles, and return their values and the time of their first block."""
    candles = await read_candles(session_factory)
    async with session_factory.begin() as session:
        first_block = (await session.exec(select(CandleCoverage.first_block))).one()
        await session.exec(delete(StoredCandle))
        await session.exec(delete(CandleCoverage))
    return candles, (await chain.node.get_block(first_block)).timestamp


async def assert_backfill_reproduces(expected_candles, start_time, node, session_factory):
    async for _ in backfill_candles(node, session_factory, start_time, SEGMENT_BLOCK_COUNT):
        pass
    assert any(key[-1] == "volume" and value > 0 for key, value in expected_candles.items())
    # Only the order in which volumes are added differs.
    assert await read_candles(session_factory) == pytest.approx(expected_candles, rel=1e-13, abs=0)


async def test_backfill_through_a_limited_faulty_node_equals_live_candles(
    chain, worker, session_factory, node_proxy, proxied_node, monkeypatch
):
    await trade_randomly(chain, worker, seed=1)
    await chain.call_market(CREATE_POOL.encode(LINK, UNI, 3_000, 500_000_000))
    await chain.call_market(CREATE_POOL.encode(LINK, UNI, 0, 100_000))
    await chain.set_price(LINK, 16)
    await chain.mine()
    await finalize_blocks(chain, worker, session_factory)
    live_candles, start_time = await delete_candles(chain, session_factory)
    await worker.builder.catch_up()
    # The backfilled blocks are then older than the node's 128 blocks of state, and several log requests away.
    await chain.mine(70)
    monkeypatch.setattr("koban.markets.rewind.MAX_LOG_BLOCK_COUNT", 40)
    node_proxy.inject_faults(seed=1)
    node_proxy.max_log_count = 25

    await assert_backfill_reproduces(live_candles, start_time, proxied_node, session_factory)

    assert node_proxy.violations == []


async def test_candles_built_across_a_reorganization_equal_backfilled_ones(chain, worker, session_factory):
    await trade_randomly(chain, worker, seed=2)
    await chain.set_price(WETH, 5_000)
    await set_exchange_rate(chain, "EUR", 2)
    await worker.follower.poll()
    await chain.reorganize(depth=2)
    await chain.set_price(WETH, 2_800)

    await finalize_blocks(chain, worker, session_factory)

    await assert_backfill_reproduces(*await delete_candles(chain, session_factory), chain.node, session_factory)


async def test_candles_built_across_a_worker_restart_equal_uninterrupted_ones(chain, worker, session_factory):
    await trade_randomly(chain, worker, seed=3)
    await worker.follower.poll()
    live_samples = await list_samples(session_factory)
    async with session_factory.begin() as session:
        await session.exec(delete(BlockSample).where(BlockSample.block_number > live_samples[2].block_number))

    await finalize_blocks(chain, await start_market_worker(chain.node, session_factory), session_factory)

    candles, _ = await delete_candles(chain, session_factory)
    await store_samples(session_factory, live_samples)
    assert candles == await read_candles(session_factory)


async def test_interrupted_backfill_resumes_without_counting_a_block_twice(chain, worker, session_factory):
    await trade_randomly(chain, worker, seed=4)
    await finalize_blocks(chain, worker, session_factory)
    live_candles, start_time = await delete_candles(chain, session_factory)

    progress = backfill_candles(chain.node, session_factory, start_time, SEGMENT_BLOCK_COUNT)
    assert await anext(progress) > await anext(progress) > start_time
    await progress.aclose()

    await assert_backfill_reproduces(live_candles, start_time, chain.node, session_factory)


async def test_backfill_stops_where_the_node_has_pruned_its_receipts(
    chain, worker, session_factory, node_proxy, proxied_node
):
    await chain.mine(FINALITY_BLOCK_COUNT)
    node_proxy.stub_method("eth_getLogs", [])
    node_proxy.stub_method("eth_getBlockReceipts", None)

    with pytest.raises(NodeError, match="lacks the receipts"):
        async for _ in backfill_candles(proxied_node, session_factory, start_time=0):
            pass

    assert await read_candles(session_factory) == {}


async def test_restarted_worker_deletes_samples_that_were_orphaned_while_it_was_down(chain, worker, session_factory):
    await chain.set_price(WETH, 5_000)
    await worker.follower.poll()
    await chain.reorganize(depth=1)

    await start_market_worker(chain.node, session_factory)

    assert max(sample.prices_usd["eth"] for sample in await list_samples(session_factory)) == pytest.approx(2_950)
