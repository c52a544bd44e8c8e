"""Properties of route planning on random pool graphs."""

from itertools import combinations

from hypothesis import given
from hypothesis import strategies as st

from koban.quotes.planner import plan_routes
from koban.quotes.projection import calculate_max_rates
from koban.quotes.route import calculate_net_output, simulate_route
from tests.support.pools import AAVE, DAI, LINK, UNI, UNIT, WETH, create_graph, create_v2_pool, create_v3_pool
from tests.support.quoters import enumerate_paths

token_pairs = st.sampled_from(list(combinations([WETH, DAI, LINK, UNI, AAVE], 2)))
reserves = st.integers(1, 5_000).map(lambda count: count * UNIT)
v2_pools = st.builds(
    lambda pair, *amounts: create_v2_pool(dict(zip(pair, amounts, strict=True))), token_pairs, reserves, reserves
)
v3_pools = st.builds(
    lambda pair, wide, narrow, fee, tick: create_v3_pool(
        pair, [(-600_000, 600_000, wide), (-600, 600, narrow)], fee, tick
    ),
    token_pairs,
    reserves,
    reserves,
    st.sampled_from([500, 3_000, 10_000]),
    st.integers(-1_000, 1_000),
)
graphs = st.lists(v2_pools | v3_pools, min_size=6, max_size=14).map(
    lambda pools: create_graph(create_v2_pool({WETH: 100 * UNIT, DAI: 100 * UNIT}), *pools)
)
amounts = st.builds(lambda mantissa, exponent: mantissa * 10**exponent + 7, st.integers(1, 999), st.integers(12, 18))


@given(graphs, amounts)
def test_plan_is_never_worse_net_of_gas_than_any_single_path(graph, src_amount):
    dst_per_gas = graph.get_gas_price(DAI)

    net_output = calculate_net_output(plan_routes(graph, WETH, DAI, src_amount), dst_per_gas)

    for hops in enumerate_paths(graph, WETH, DAI):
        assert net_output >= calculate_net_output([simulate_route(hops, src_amount)], dst_per_gas)


@given(graphs, amounts)
def test_routes_spend_exactly_the_input(graph, src_amount):
    routes = plan_routes(graph, WETH, DAI, src_amount)

    assert sum(route.src_amount for route in routes) == src_amount


@given(graphs, amounts)
def test_routes_share_no_pool(graph, src_amount):
    pools = [hop.pool for route in plan_routes(graph, WETH, DAI, src_amount) for hop in route.hops]

    assert len(pools) == len(set(pools))


@given(graphs, amounts)
def test_output_never_exceeds_the_maximum_rate(graph, src_amount):
    routes = plan_routes(graph, WETH, DAI, src_amount)

    assert sum(route.dst_amount for route in routes) <= src_amount * calculate_max_rates(graph, WETH)[DAI]
