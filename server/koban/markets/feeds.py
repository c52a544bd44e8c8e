"""Exchange rates from Chainlink's USD feeds."""

from collections.abc import Mapping
from typing import NamedTuple

from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import FEED_DECIMALS, FEEDS
from koban.markets.intervals import DAY_SECONDS
from koban.node.client import NodeClient
from koban.node.types import Block, Call

# A forex feed may publish nothing over a weekend with a holiday.
MAX_ROUND_AGE_SECONDS = 4 * DAY_SECONDS

ROUND_TYPES = ["uint80", "int256", "uint256", "uint256", "uint80"]
ROUND_BYTES = 32 * len(ROUND_TYPES)
LATEST_ROUND_DATA = ContractFunction("latestRoundData", [], ROUND_TYPES)


class FeedRound(NamedTuple):
    id: int
    rate: float
    updated_at: int


def decode_round(return_data: bytes) -> FeedRound:
    round_id, answer, _started_at, updated_at, _answered_in_round = LATEST_ROUND_DATA.decode(return_data)
    return FeedRound(round_id, answer / 10**FEED_DECIMALS, updated_at)


def select_valid_rates(rounds: Mapping[str, FeedRound], timestamp: int) -> dict[str, float]:
    """Return US dollars per unit of each asset whose round is usable at `timestamp`."""
    return {
        asset: feed_round.rate
        for asset, feed_round in rounds.items()
        if feed_round.rate > 0 and timestamp - feed_round.updated_at <= MAX_ROUND_AGE_SECONDS
    }


async def fetch_feed_rates(node: NodeClient, block: Block) -> dict[str, float]:
    """Return the valid rates at the end of `block`, whose state the node must still have."""
    calls = [Call(proxy_address, LATEST_ROUND_DATA.encode()) for proxy_address in FEEDS.values()]
    results = await node.multicall(calls, block.hash, max_return_bytes=ROUND_BYTES)
    rounds = {asset: decode_round(result) for asset, result in zip(FEEDS, results, strict=True) if result is not None}
    return select_valid_rates(rounds, block.timestamp)
