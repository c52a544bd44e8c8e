"""Builders for block samples, and a worker's market steps on the local chain."""

from sqlmodel import select

from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import FEEDS
from koban.markets.builder import CandleBuilder
from koban.markets.candle_store import extend_candles, get_or_create_coverage
from koban.markets.models import BlockSample, StoredCandle
from koban.markets.recorder import SampleRecorder
from koban.markets.tracker import PriceTracker
from koban.node.follower import BlockFollower
from koban.pools.registry import PoolRegistry
from koban.pools.synchronizer import PoolSynchronizer

SET_ANSWER = ContractFunction("setAnswer", ["int256"])
MAX_BLOCK_AGE_SECONDS = 3_600


def create_sample(block_number, timestamp, prices_usd, volumes_usd=None, eur_rate=1.25):
    return BlockSample(
        block_number=block_number,
        block_hash=f"0x{abs(block_number):064x}",
        timestamp=timestamp,
        exchange_rates={"USD": 1.0, "EUR": eur_rate},
        prices_usd=prices_usd,
        volumes_usd=volumes_usd or {},
    )


async def store_samples(session_factory, samples):
    """Merge the samples of consecutive blocks into empty candles."""
    await get_or_create_coverage(session_factory, samples[0].block_number - 1)
    assert await extend_candles(session_factory, samples)


async def read_candles(session_factory):
    """Return every stored value, keyed by its candle and its column."""
    async with session_factory() as session:
        candles = (await session.exec(select(*StoredCandle.__table__.columns))).all()
    return {
        (candle.price_id, candle.currency, candle.interval, candle.time, column): getattr(candle, column)
        for candle in candles
        for column in ("open", "high", "low", "close", "volume")
    }


async def set_exchange_rate(chain, asset, rate):
    await chain.send(chain.accounts["marketMaker"], FEEDS[asset], SET_ANSWER.encode(round(rate * 10**8)))


class MarketWorker:
    def __init__(self, node, session_factory):
        self.registry = PoolRegistry(MAX_BLOCK_AGE_SECONDS)
        tracker = PriceTracker(node, self.registry, MAX_BLOCK_AGE_SECONDS)
        steps = [PoolSynchronizer(node, self.registry), tracker, SampleRecorder(node, tracker, session_factory)]
        self.follower = BlockFollower(node, [step.apply_block for step in steps])
        self.builder = CandleBuilder(node, self.registry, session_factory)


async def start_market_worker(node, session_factory):
    worker = MarketWorker(node, session_factory)
    await worker.follower.poll()
    return worker
