import pytest

from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.orders.wording import format_token_amount


@pytest.mark.parametrize(
    ("amount", "symbol", "expected_text"),
    [
        (2_000 * 10**6, "USDC", "2,000 USDC"),
        (713_571_999_999_999_999, "ETH", "0.713571 ETH"),
        (1, "ETH", "0.000000000000000001 ETH"),
        (123_456_789 * 10**18 + 1, "SHIB", "123,456,789 SHIB"),
        (50, "SLP", "50 SLP"),
    ],
)
def test_format_token_amount_rounds_down_without_exponent(amount, symbol, expected_text):
    assert format_token_amount(amount, TOKENS_BY_SYMBOL[symbol].address) == expected_text
