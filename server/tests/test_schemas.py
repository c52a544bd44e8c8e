import pytest
from eth_utils import to_checksum_address
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from koban.schemas import MAX_UINT256, Address, Amount, PositiveAmount

AMOUNT = TypeAdapter(Amount)
ADDRESS = TypeAdapter(Address)


@given(st.integers(0, MAX_UINT256))
def test_amount_round_trips_through_a_decimal_string(amount):
    encoded = AMOUNT.dump_json(amount)

    assert (encoded.decode(), AMOUNT.validate_json(encoded)) == (f'"{amount}"', amount)


@pytest.mark.parametrize("value", ["", "-1", "1.0", "1e3", "1_0", " 1", "1\n", "0x1", "٣", str(2**256), 1.0, True])
def test_amount_refuses_anything_but_a_uint256(value):
    with pytest.raises(ValidationError):
        AMOUNT.validate_python(value)


def test_positive_amount_refuses_zero():
    with pytest.raises(ValidationError, match="greater than 0"):
        TypeAdapter(PositiveAmount).validate_python("0")


@given(st.binary(min_size=20, max_size=20), st.sampled_from([str.lower, str.upper]))
def test_address_in_one_letter_case_is_checksummed(address_bytes, convert_case):
    assert ADDRESS.validate_python(f"0x{convert_case(address_bytes.hex())}") == to_checksum_address(address_bytes)
