import random

from koban.quotes.projection import apply_routes, get_pool
from koban.quotes.service import create_quote
from tests.support.pools import follow_pools, get_pool_state
from tests.support.quoters import install_quoter
from tests.support.random_market import SWAP, RandomTrader, generate_requests

ROUND_COUNT = 21
QUOTES_PER_ROUND = 50
REORGANIZED_ROUND_INDEX = 10


async def trade_randomly(generator, trader, pools):
    for pool in generator.sample([pool for pool in pools if pool.protocol == "v3"], 4):
        await trader.mint(pool)
        await trader.swap(pool)
    await trader.swap(generator.choice(pools))
    await trader.burn()


async def test_over_1000_quotes_equal_the_chain_across_swaps_mints_burns_and_a_reorganization(chain):
    generator = random.Random(5)
    trader = RandomTrader(generator, chain)
    quoter = await install_quoter(chain.node)
    registry, follower = await follow_pools(chain.node)

    for round_index in range(ROUND_COUNT):
        await trade_randomly(generator, trader, list(registry.pools.values()))
        await follower.poll()
        if round_index == REORGANIZED_ROUND_INDEX:
            await chain.reorganize(depth=15)
            trader.forget_positions()
            await follower.poll()

        for request in generate_requests(generator, registry.pools.values(), QUOTES_PER_ROUND, min_usd=1):
            quote = create_quote(registry.get_graph(), *request)
            expected = [await quoter.quote_route(route.hops, route.src_amount) for route in quote.routes]
            assert [route.dst_amount for route in quote.routes] == expected


async def test_apply_routes_predicts_the_pools_after_the_swap(chain):
    registry, follower = await follow_pools(chain.node)

    for request in generate_requests(random.Random(8), registry.pools.values(), 5, min_usd=100_000):
        graph = registry.get_graph()
        routes = create_quote(graph, *request).routes
        predicted = [get_pool_state(pool) for pool in apply_routes(graph, routes).pools]

        for route in routes:
            await execute_route(chain, graph, route)
        await follower.poll()

        assert [get_pool_state(pool) for pool in registry.pools.values()] == predicted


async def execute_route(chain, graph, route):
    amount = route.src_amount
    for hop in route.hops:
        pool = get_pool(graph, hop)
        await chain.call_market(SWAP.encode(pool.address, hop.src_token == pool.token0, amount))
        amount, _ = pool.simulate_swap(hop.src_token, amount)
