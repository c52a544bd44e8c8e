import pytest
from hypothesis import given
from hypothesis import strategies as st

from koban.pools.events import V3LiquidityChange
from koban.pools.gas import V3_HOP_GAS, V3_INITIALIZED_TICK_GAS
from koban.pools.v3_math import MAX_TICK, Q96, get_sqrt_price_at_tick, get_tick_at_sqrt_price
from koban.pools.v3_ticks import iterate_stop_ticks
from tests.support.pools import LINK, UNIT, WETH, create_v3_pool

ticks = st.integers(-MAX_TICK, MAX_TICK)
NESTED_POSITIONS = [(-60, 60, 1_000 * UNIT), (-600, 1_200, 100 * UNIT), (-887_220, 887_220, 10 * UNIT)]


@given(ticks)
def test_sqrt_price_follows_the_tick_formula(tick):
    assert get_sqrt_price_at_tick(tick) == pytest.approx(1.0001 ** (tick / 2) * Q96, rel=1e-9)


@given(ticks)
def test_tick_at_sqrt_price_inverts_sqrt_price_at_tick(tick):
    assert get_tick_at_sqrt_price(get_sqrt_price_at_tick(tick)) == tick


def test_downward_swap_stops_at_the_first_tick_of_each_bitmap_word():
    stop_ticks = iterate_stop_ticks([-3_000, 2_560, 9_000], current_tick=5_125, tick_spacing=10, is_downward=True)

    assert list(stop_ticks) == [5_120, 2_560, 0, -2_560, -3_000]


def test_upward_swap_stops_at_the_last_tick_of_each_bitmap_word():
    stop_ticks = iterate_stop_ticks([-3_000, 2_550, 6_000], current_tick=-2_565, tick_spacing=10, is_downward=False)

    assert list(stop_ticks) == [-10, 2_550, 5_110, 6_000]


@given(st.lists(st.integers(1, 10**24), min_size=2, max_size=5), st.sampled_from([LINK, WETH]))
def test_output_does_not_depend_on_earlier_simulations(amounts, src_token):
    shared_pool = create_v3_pool([LINK, WETH], NESTED_POSITIONS)

    for amount in amounts:
        expected = create_v3_pool([LINK, WETH], NESTED_POSITIONS).simulate_swap(src_token, amount)
        assert shared_pool.simulate_swap(src_token, amount) == expected


def test_swap_beyond_the_last_position_is_rejected():
    pool = create_v3_pool([LINK, WETH], [(-60, 60, 1_000 * UNIT)])

    assert pool.simulate_swap(WETH, 4 * UNIT) is None


def test_swap_crosses_a_range_without_liquidity():
    pool = create_v3_pool([LINK, WETH], [(6_960, 7_200, 1_000 * UNIT)])

    dst_amount, _ = pool.simulate_swap(pool.token1, UNIT // 1_000)

    assert dst_amount == pytest.approx(UNIT / 1_000 * 0.997 / 1.0001**6_960, rel=1e-5)


def test_gas_includes_each_crossed_tick():
    pool = create_v3_pool([LINK, WETH], NESTED_POSITIONS)

    _, gas = pool.simulate_swap(pool.token1, 5 * UNIT)

    assert gas == V3_HOP_GAS + V3_INITIALIZED_TICK_GAS


def test_swap_across_more_ticks_than_a_transaction_has_gas_for_is_rejected():
    pool = create_v3_pool([LINK, WETH], [(-tick, tick, UNIT) for tick in range(1, 3_000)], fee=100)

    assert pool.simulate_swap(WETH, 10 * UNIT) is not None
    assert pool.simulate_swap(WETH, 100 * UNIT) is None


def test_burning_a_whole_position_uninitializes_its_ticks():
    pool = create_v3_pool([LINK, WETH], [(-60, 60, UNIT), (60, 120, UNIT)])

    pool.apply_event(V3LiquidityChange(-60, 60, -UNIT))

    assert sorted(pool.ticks) == [60, 120]


def test_full_range_depth_equals_the_virtual_reserve():
    pool = create_v3_pool([LINK, WETH], [(-887_220, 887_220, 10 * UNIT)])

    assert pool.get_depth(WETH) == pytest.approx(10 * UNIT)
