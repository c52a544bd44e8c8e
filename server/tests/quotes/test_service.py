import pytest

from koban.catalog.tokens import ETHER_ADDRESS
from koban.errors import ApiError
from koban.quotes.service import create_quote
from tests.support.pools import AAVE, DAI, LINK, UNI, UNIT, WETH, create_graph, create_v2_pool, create_v3_pool


def create_even_pair(token, other_token, reserve=1_000 * UNIT):
    return create_v2_pool({token: reserve, other_token: reserve})


def create_full_range_pool(token, other_token, fee=3_000):
    return create_v3_pool([token, other_token], [(-600_000, 600_000, 1_000 * UNIT)], fee, tick=0)


def get_error_code(graph, src_token, dst_token, src_amount):
    with pytest.raises(ApiError) as error_info:
        create_quote(graph, src_token, dst_token, src_amount)
    return error_info.value.code


def test_route_mixes_protocols_over_three_hops():
    graph = create_graph(create_even_pair(LINK, WETH), create_full_range_pool(WETH, DAI), create_even_pair(DAI, UNI))

    [route] = create_quote(graph, LINK, UNI, UNIT).routes

    assert [(hop.protocol, hop.dst_token) for hop in route.hops] == [("v2", WETH), ("v3", DAI), ("v2", UNI)]


def test_pair_that_needs_four_hops_has_no_route():
    graph = create_graph(*(create_even_pair(*pair) for pair in [(LINK, WETH), (WETH, DAI), (DAI, UNI), (UNI, AAVE)]))

    assert get_error_code(graph, LINK, AAVE, UNIT) == "no_route"


def test_large_swap_splits_evenly_over_equal_pools():
    graph = create_graph(create_even_pair(WETH, DAI), create_full_range_pool(WETH, DAI))

    quote = create_quote(graph, WETH, DAI, 2 * UNIT)

    assert [route.src_amount for route in quote.routes] == [UNIT, UNIT]


def test_swap_is_not_split_when_the_gas_costs_more_than_the_gain():
    graph = create_graph(create_even_pair(WETH, DAI), create_full_range_pool(WETH, DAI), base_fee_gwei=40)

    assert len(create_quote(graph, WETH, DAI, 2 * UNIT).routes) == 1


def test_swap_splits_over_at_most_three_routes():
    graph = create_graph(*(create_full_range_pool(WETH, DAI, fee) for fee in (100, 500, 3_000, 10_000)))

    assert len(create_quote(graph, WETH, DAI, 500 * UNIT).routes) == 3


def test_small_swap_prefers_less_gas_to_a_better_rate():
    low_fee_pools = [create_full_range_pool(WETH, LINK, 100), create_full_range_pool(LINK, DAI, 100)]
    graph = create_graph(create_even_pair(WETH, DAI), *low_fee_pools)

    assert len(create_quote(graph, WETH, DAI, UNIT // 1_000).routes[0].hops) == 1
    assert len(create_quote(graph, WETH, DAI, UNIT // 4).routes[0].hops) == 2


def test_pool_that_would_run_out_of_liquidity_does_not_take_the_whole_swap():
    narrow_pool = create_v3_pool([WETH, DAI], [(-10, 10, 100 * UNIT)], fee=500)

    [route] = create_quote(create_graph(narrow_pool, create_even_pair(WETH, DAI)), WETH, DAI, UNIT).routes

    assert route.hops[0].protocol == "v2"


@pytest.mark.parametrize("src_amount", [2**112, 2**256 - 1])
def test_amount_that_no_pool_can_take_has_no_route(src_amount):
    graph = create_graph(create_even_pair(WETH, DAI), create_v3_pool([WETH, DAI], [(-60, 60, UNIT)]))

    assert get_error_code(graph, WETH, DAI, src_amount) == "no_route"


def test_token_without_a_pool_has_no_route():
    assert get_error_code(create_graph(create_even_pair(WETH, DAI)), WETH, LINK, UNIT) == "no_route"


def test_output_of_zero_is_refused():
    assert get_error_code(create_graph(create_even_pair(WETH, DAI)), WETH, DAI, 1) == "amount_too_small"


def test_same_token_is_refused():
    assert get_error_code(create_graph(), DAI, DAI, UNIT) == "same_token"


@pytest.mark.parametrize(("src_token", "dst_token"), [(ETHER_ADDRESS, WETH), (WETH, ETHER_ADDRESS)])
def test_ether_and_weth_convert_one_to_one_without_a_route(src_token, dst_token):
    quote = create_quote(create_graph(), src_token, dst_token, UNIT)

    assert (quote.dst_amount, quote.routes) == (UNIT, [])


def test_price_impact_excludes_the_pool_fee():
    quote = create_quote(create_graph(create_even_pair(WETH, DAI, reserve=997 * UNIT)), WETH, DAI, 250 * UNIT)

    assert quote.price_impact_bps == 2_000


def test_price_impact_includes_the_loss_in_a_mispriced_pool():
    market_pool = create_v3_pool([WETH, DAI], [(-60, 60, 100_000 * UNIT)])
    mispriced_pool = create_v2_pool({WETH: 10_000 * UNIT, DAI: 100 * UNIT})

    quote = create_quote(create_graph(market_pool, mispriced_pool), WETH, DAI, 10_000 * UNIT)

    assert quote.price_impact_bps > 9_800
