"""The sentences that describe an alert to its user."""

from decimal import Decimal

from koban.alerts.models import AlertDirection, PriceAlert
from koban.catalog.tokens import TOKENS
from koban.notifications.models import NotificationKind
from koban.notifications.service import NotificationDraft
from koban.schemas import Currency

CURRENCY_SYMBOLS = {Currency.USD: "$", Currency.EUR: "€", Currency.GBP: "£"}
SIGNIFICANT_DIGIT_COUNT = 5

# Reversed, so that the catalog's first token names a shared price: ETH, not WETH.
TOKENS_BY_PRICE_ID = {token.price_id: token for token in reversed(TOKENS)}


def format_price(price: Decimal, currency: Currency) -> str:
    decimal_places = max(2, SIGNIFICANT_DIGIT_COUNT - 1 - price.adjusted())
    return f"{CURRENCY_SYMBOLS[currency]}{price:,.{decimal_places}f}"


def format_target(alert: PriceAlert) -> str:
    """Return the exact target: a whole number without decimals, any other with at least two."""
    _, _, fraction = f"{alert.target:f}".partition(".")
    digit_count = len(fraction.rstrip("0"))
    decimal_places = 2 if digit_count == 1 else digit_count
    return f"{CURRENCY_SYMBOLS[alert.currency]}{alert.target:,.{decimal_places}f}"


def describe_crossed_target(alert: PriceAlert, price: Decimal) -> str:
    symbol = TOKENS_BY_PRICE_ID[alert.price_id].symbol
    comparative = "higher" if alert.direction is AlertDirection.ABOVE else "lower"
    return f"{symbol} is already at {format_price(price, alert.currency)}. Choose a {comparative} target."


def build_notification(alert: PriceAlert, price: Decimal) -> NotificationDraft:
    token = TOKENS_BY_PRICE_ID[alert.price_id]
    verb = "rose" if alert.direction is AlertDirection.ABOVE else "fell"
    return NotificationDraft(
        user_id=alert.user_id,
        kind=NotificationKind.ALERT,
        title=f"{token.symbol} {verb} {alert.direction} {format_target(alert)}",
        body=f"{token.name} reached {format_price(price, alert.currency)}.",
        token_address=token.address,
    )
