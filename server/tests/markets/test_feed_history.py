from eth_abi import decode, encode

from koban.markets.feed_history import GET_ROUND_DATA, LATEST_ROUND, PHASE_AGGREGATORS, PHASE_SIZE, FeedHistory
from koban.markets.feeds import LATEST_ROUND_DATA, MAX_ROUND_AGE_SECONDS, ROUND_TYPES


class FakeFeedNode:
    """Answers for every feed from `phases`, each a list of (rate, timestamp). An aggregator's address is its phase."""

    def __init__(self, *phases):
        self.phases = phases

    async def call(self, call):
        selector, arguments = call.data[:4], call.data[4:]
        if selector == LATEST_ROUND_DATA.selector:
            return self.encode_round(len(self.phases), len(self.phases[-1]))
        if selector == GET_ROUND_DATA.selector:
            return self.encode_round(*divmod(decode(["uint80"], arguments)[0], PHASE_SIZE))
        if selector == PHASE_AGGREGATORS.selector:
            return arguments
        assert selector == LATEST_ROUND.selector
        return encode(["uint256"], [len(self.phases[int(call.target, 16) - 1])])

    async def multicall(self, calls, max_return_bytes):
        return [await self.call(call) for call in calls]

    def encode_round(self, phase, round_number):
        rate, timestamp = self.phases[phase - 1][round_number - 1]
        round_id = phase * PHASE_SIZE + round_number
        return encode(ROUND_TYPES, [round_id, rate * 10**8, timestamp, timestamp, round_id])


async def fetch_eur_rate(node, timestamp):
    history = FeedHistory(node)
    await history.load_since(timestamp)
    return history.get_rates(timestamp).get("EUR")


async def test_rate_is_that_of_the_last_round_at_or_before_the_timestamp():
    node = FakeFeedNode([(number, number * 10) for number in range(1, 251)])

    assert [await fetch_eur_rate(node, timestamp) for timestamp in (29, 30, 2_600)] == [2, 3, 250]


async def test_history_continues_into_the_previous_aggregator():
    node = FakeFeedNode([(1, 100), (2, 200), (9, 350)], [(3, 300), (4, 400)])

    assert await fetch_eur_rate(node, 250) == 2


async def test_incomplete_round_is_skipped():
    assert await fetch_eur_rate(FakeFeedNode([(1, 100), (0, 0), (3, 300)]), 250) == 1


async def test_there_is_no_rate_before_the_first_round():
    assert await fetch_eur_rate(FakeFeedNode([(1, 100)]), 99) is None


async def test_rate_expires_after_four_days():
    assert await fetch_eur_rate(FakeFeedNode([(1, 100)]), 101 + MAX_ROUND_AGE_SECONDS) is None
