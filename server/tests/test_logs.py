import sys

import pytest
from hypothesis import given
from hypothesis import strategies as st

from koban.logs import describe_exceptions, redact_free_text


def redact(text):
    return redact_free_text(None, "info", {"reason": text})["reason"]


sensitive_values = st.one_of(
    st.emails(),
    st.ip_addresses().map(str),
    st.binary(min_size=20, max_size=65).map(lambda data: f"0x{data.hex()}"),
    st.binary(min_size=32, max_size=32).map(bytes.hex),
    st.integers(min_value=1_000).map(str),
    st.decimals(min_value=0, max_value=10**6, places=2).map(str),
    st.just("https://node.example/v3/api-key"),
    st.just("eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiJhIn0.c2ln-bmF0_dXJl"),
)


@given(sensitive_values)
def test_sensitive_value_is_removed_from_free_text(value):
    assert redact(f"refused {value} at once") == "refused [redacted] at once"


@pytest.mark.parametrize("text", ["node answered with HTTP status 429", "nonce_too_low", "SMTPRecipientsRefused"])
def test_diagnostic_text_is_kept(text):
    assert redact(text) == text


def test_exception_is_described_without_its_message():
    secret = "GIFTCODE7Q2K"
    try:
        raise RuntimeError(secret) from KeyError(secret)
    except RuntimeError:
        descriptions = describe_exceptions(sys.exc_info())

    assert [description["type"] for description in descriptions] == ["RuntimeError", "KeyError"]
    assert secret not in str(descriptions)
