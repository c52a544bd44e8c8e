import string

import pytest
from hypothesis import given
from hypothesis import strategies as st

from koban.redemptions.code_format import InvalidCodeError, format_code, parse_code

codes = st.text(string.ascii_uppercase + string.digits, min_size=12, max_size=12)
separators = st.text(" \t\n-\u00a0\u200b\u2011\u2013\u2014", max_size=3)


@given(code=codes, separator=separators)
def test_parse_ignores_case_and_separators(code, separator):
    assert parse_code(format_code(code).lower().replace("-", separator)) == code


@pytest.mark.parametrize("text", ["", "A" * 11, "A" * 13, "A" * 11 + "!", "A" * 11 + "ß", "A" * 11 + "\x00"])
def test_parse_rejects_anything_but_12_ascii_letters_or_digits(text):
    with pytest.raises(InvalidCodeError):
        parse_code(text)
