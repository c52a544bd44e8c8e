from hypothesis import given
from hypothesis import strategies as st

from koban.node.fees import calculate_fee_caps
from koban.transactions.fees import calculate_replacement_fee_caps, is_within_fee_limit, limit_fee_caps

fees_per_gas = st.integers(min_value=0, max_value=10**13)
fee_caps = st.builds(calculate_fee_caps, fees_per_gas, fees_per_gas)


@given(previous=fee_caps, market=fee_caps)
def test_replacement_raises_both_caps_by_over_ten_percent(previous, market):
    replacement = calculate_replacement_fee_caps(previous, market)

    assert 10 * replacement.max_fee_per_gas > 11 * previous.max_fee_per_gas
    assert 10 * replacement.max_priority_fee_per_gas > 11 * previous.max_priority_fee_per_gas


@given(previous=fee_caps, market=fee_caps, max_fee_per_gas=fees_per_gas)
def test_replacement_tip_never_exceeds_its_fee_cap(previous, market, max_fee_per_gas):
    replacement = calculate_replacement_fee_caps(previous, limit_fee_caps(market, max_fee_per_gas))

    assert replacement.max_priority_fee_per_gas <= replacement.max_fee_per_gas


@given(market=fee_caps)
def test_fee_is_raised_at_most_nine_times_in_a_steady_market(market):
    replacement = market
    for _ in range(10):
        replacement = calculate_replacement_fee_caps(replacement, market)

    assert not is_within_fee_limit(replacement, market, max_fee_per_gas=10**18)
