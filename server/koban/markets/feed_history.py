"""Past exchange rates. A Chainlink proxy emits no logs, but every past round is readable from the current state."""

from bisect import bisect_right
from collections.abc import AsyncIterator

from koban.addresses import to_checksum
from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import FEEDS
from koban.markets.feeds import LATEST_ROUND_DATA, ROUND_BYTES, ROUND_TYPES, FeedRound, decode_round, select_valid_rates
from koban.node.client import NodeClient
from koban.node.transport import split_into_chunks
from koban.node.types import Call

GET_ROUND_DATA = ContractFunction("getRoundData", ["uint80"], ROUND_TYPES)
PHASE_AGGREGATORS = ContractFunction("phaseAggregators", ["uint16"], ["address"])
LATEST_ROUND = ContractFunction("latestRound", [], ["uint256"])

# A proxy's round id is `phase * PHASE_SIZE + round number`. Each replacement of the aggregator starts a phase.
PHASE_SIZE = 2**64
ROUNDS_PER_REQUEST = 100


class FeedHistory:
    """The rounds of every feed, from the time of the first `load_since` call back as far as requested."""

    def __init__(self, node: NodeClient) -> None:
        self._earlier_rounds = {asset: _iterate_rounds(node, proxy_address) for asset, proxy_address in FEEDS.items()}
        self._rounds: dict[str, list[FeedRound]] = {asset: [] for asset in FEEDS}

    async def load_since(self, timestamp: int) -> None:
        for asset, rounds in self._rounds.items():
            while not rounds or rounds[0].updated_at > timestamp:
                feed_round = await anext(self._earlier_rounds[asset], None)
                if feed_round is None:
                    break
                # A replaced aggregator keeps reporting for a while after its successor has started.
                if not rounds or feed_round.updated_at < rounds[0].updated_at:
                    rounds.insert(0, feed_round)

    def get_rates(self, timestamp: int) -> dict[str, float]:
        current_rounds = {}
        for asset, rounds in self._rounds.items():
            if round_count := bisect_right(rounds, timestamp, key=lambda feed_round: feed_round.updated_at):
                current_rounds[asset] = rounds[round_count - 1]
        return select_valid_rates(current_rounds, timestamp)


async def _iterate_rounds(node: NodeClient, proxy_address: str) -> AsyncIterator[FeedRound]:
    """Yield the feed's completed rounds, newest first."""
    latest_round = decode_round(await node.call(Call(proxy_address, LATEST_ROUND_DATA.encode())))
    latest_phase, round_count = divmod(latest_round.id, PHASE_SIZE)
    for phase in range(latest_phase, 0, -1):
        if phase != latest_phase:
            round_count = await _fetch_round_count(node, proxy_address, phase)
        for numbers in split_into_chunks(range(round_count, 0, -1), ROUNDS_PER_REQUEST):
            calls = [Call(proxy_address, GET_ROUND_DATA.encode(phase * PHASE_SIZE + number)) for number in numbers]
            for result in await node.multicall(calls, max_return_bytes=ROUND_BYTES):
                if result is not None and (feed_round := decode_round(result)).updated_at > 0:
                    yield feed_round


async def _fetch_round_count(node: NodeClient, proxy_address: str, phase: int) -> int:
    (aggregator,) = PHASE_AGGREGATORS.decode(await node.call(Call(proxy_address, PHASE_AGGREGATORS.encode(phase))))
    # An aggregator can refuse calls from contracts, so this one does not go through Multicall3.
    (round_count,) = LATEST_ROUND.decode(await node.call(Call(to_checksum(aggregator), LATEST_ROUND.encode())))
    return int(round_count)
