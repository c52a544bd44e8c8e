import pytest

from koban.pools.valuation import value_tokens
from tests.support.pools import DAI, LINK, UNIT, WETH, create_v2_pool, create_v3_pool

MARKET_POOL = create_v2_pool({WETH: 100 * UNIT, LINK: 20_000 * UNIT})


def test_rates_multiply_along_the_path_to_the_base_token():
    pools = [MARKET_POOL, create_v2_pool({WETH: 1_000 * UNIT, DAI: 3_000_000 * UNIT})]

    assert value_tokens(pools, DAI)[LINK].rate == pytest.approx(15)


def test_depth_is_that_of_the_shallowest_pool_on_the_path():
    pools = [MARKET_POOL, create_v2_pool({WETH: UNIT, DAI: 3_000 * UNIT})]

    assert value_tokens(pools, DAI)[LINK].depth == pytest.approx(3_000 * UNIT)


@pytest.mark.parametrize(
    "mispriced_pool",
    [
        pytest.param(create_v2_pool({WETH: UNIT, LINK: 10**9 * UNIT}), id="shallow"),
        pytest.param(create_v2_pool({WETH: 0, LINK: 0}), id="empty V2"),
        pytest.param(create_v3_pool([WETH, LINK]), id="empty V3"),
        pytest.param(create_v3_pool([WETH, LINK], [(-1, 1, 1_000 * UNIT)], fee=100), id="two ticks wide"),
        pytest.param(create_v3_pool([WETH, LINK], [(-600, 0, 10**6 * UNIT)]), id="one-sided"),
    ],
)
def test_mispriced_pool_does_not_set_the_rate(mispriced_pool):
    assert value_tokens([mispriced_pool, MARKET_POOL], WETH)[LINK].pool is MARKET_POOL


def test_token_with_only_empty_pools_has_no_valuation():
    assert LINK not in value_tokens([create_v3_pool([WETH, LINK])], WETH)
