from eth_abi import encode
from hypothesis import given
from hypothesis import strategies as st

from koban.addresses import to_checksum
from koban.node.multicall import AGGREGATE3, calculate_max_call_count, decode_results, encode_calls
from koban.node.types import Call

addresses = st.binary(min_size=20, max_size=20).map(to_checksum)
payloads = st.binary(max_size=100)


@given(st.lists(st.builds(Call, addresses, payloads)))
def test_calldata_equals_that_of_eth_abi(calls):
    expected = AGGREGATE3.encode([(call.target, True, call.data) for call in calls])

    assert encode_calls(calls) == expected


@given(st.lists(st.tuples(st.booleans(), payloads)))
def test_decodes_results_that_eth_abi_encoded(outcomes):
    return_data = encode(AGGREGATE3.output_types, [outcomes])

    assert decode_results(return_data) == [data if is_success and data else None for is_success, data in outcomes]


def test_max_call_count_is_the_largest_that_fits():
    def measure_return_bytes(call_count):
        return len(encode(AGGREGATE3.output_types, [[(True, bytes(96))] * call_count]))

    call_count = calculate_max_call_count(max_total_bytes=100_000, max_return_bytes=96)

    assert measure_return_bytes(call_count) <= 100_000 < measure_return_bytes(call_count + 1)
