"""The current prices, which every process derives from its own pools."""

import time
from collections.abc import Mapping
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from koban.markets.feeds import fetch_feed_rates
from koban.markets.models import BlockSample
from koban.markets.sampling import sample_block
from koban.node.client import NodeClient
from koban.node.follower import BlockUpdate
from koban.pools.registry import PoolRegistry
from koban.schemas import Currency


class PriceTracker:
    def __init__(self, node: NodeClient, pool_registry: PoolRegistry, max_block_age_seconds: float) -> None:
        self._node = node
        self._pool_registry = pool_registry
        self._max_block_age_seconds = max_block_age_seconds
        self._sample: BlockSample | None = None

    async def apply_block(self, update: BlockUpdate) -> None:
        """Sample the block. This step follows the pools' step, and does nothing if that one failed."""
        registry = self._pool_registry
        if registry.block != update.block:
            return
        feed_rates = await fetch_feed_rates(self._node, update.block)
        self._sample = sample_block(update.block, registry.pools.values(), registry.block_events, feed_rates)

    def get_sample(self) -> BlockSample | None:
        """Return the latest block's sample, or None if it is stale."""
        if self._sample is None or time.time() - self._sample.timestamp > self._max_block_age_seconds:
            return None
        return self._sample

    def get_prices(self, currency: Currency) -> Mapping[str, float]:
        """Return prices by price id. The result is empty while the block or the currency's feed is stale."""
        sample = self.get_sample()
        if sample is None or currency not in sample.exchange_rates:
            return {}
        exchange_rate = sample.exchange_rates[currency]
        return {price_id: price_usd / exchange_rate for price_id, price_usd in sample.prices_usd.items()}

    def get_price(self, price_id: str, currency: Currency = Currency.USD) -> float | None:
        return self.get_prices(currency).get(price_id)


async def get_price_tracker(connection: HTTPConnection) -> PriceTracker:
    return cast(PriceTracker, connection.app.state.price_tracker)


PriceTrackerDep = Annotated[PriceTracker, Depends(get_price_tracker)]
