import pytest

from koban.markets.sampling import calculate_liquidity, sample_block
from koban.pools.events import V2Swap
from tests.support.pools import LINK, UNIT, USDC, WETH, create_block, create_v2_pool

USDC_UNIT = 10**6
FEED_RATES = {"USDC": 1.0, "EUR": 1.25, "GBP": 1.5}
ETH_POOL = create_v2_pool({USDC: 3_000_000 * USDC_UNIT, WETH: 1_000 * UNIT})


def test_price_follows_the_usdc_feed_when_usdc_loses_its_peg():
    sample = sample_block(create_block(), [ETH_POOL], [], FEED_RATES | {"USDC": 0.9})

    assert sample.prices_usd == pytest.approx({"usdc": 0.9, "eth": 2_700})


def test_no_token_has_a_price_without_the_usdc_feed():
    assert sample_block(create_block(), [ETH_POOL], [], {"EUR": 1.25}).prices_usd == {}


def test_token_whose_only_pool_is_below_the_minimum_depth_has_no_price():
    shallow_pool = create_v2_pool({LINK: 200 * UNIT, WETH: UNIT})

    assert "link" not in sample_block(create_block(), [ETH_POOL, shallow_pool], [], FEED_RATES).prices_usd


def test_volume_counts_the_lesser_side_of_a_swap():
    swap = V2Swap(amount0=1_000_000 * USDC_UNIT, amount1=-UNIT)

    sample = sample_block(create_block(), [ETH_POOL], [(ETH_POOL, swap)], FEED_RATES)

    assert sample.volumes_usd == pytest.approx({"usdc": 3_000, "eth": 3_000})


def test_liquidity_of_a_v2_pair_within_two_percent_is_about_one_percent_of_its_reserves():
    liquidity = calculate_liquidity([ETH_POOL], "eth", {"eth": 3_000, "usdc": 1})

    assert liquidity == pytest.approx(60_000, rel=0.02)
