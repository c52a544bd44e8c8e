"""The text of order notifications."""

from decimal import ROUND_DOWN, Context

from koban.catalog.tokens import TOKENS_BY_ADDRESS
from koban.notifications.models import NotificationKind
from koban.notifications.service import NotificationDraft
from koban.orders.models import LimitOrder, OrderStatus, StatusReason

SIGNIFICANT_DIGIT_COUNT = 6

CANCELLATION_CAUSES = {
    StatusReason.INSUFFICIENT_BALANCE: "Your balance was too low when it reached its price.",
    StatusReason.INSUFFICIENT_ALLOWANCE: "Its approval was missing when it reached its price.",
    StatusReason.REPEATED_FAILURES: "The network refused the trade several times.",
    StatusReason.CANCELLED_BY_OPERATOR: "Koban closed all open orders after maintenance. You can place it again.",
}


def format_token_amount(amount: int, token_address: str) -> str:
    """Round the fraction down, as the app does for balances."""
    token = TOKENS_BY_ADDRESS.get(token_address)
    if token is None:
        return "a token that is no longer listed"
    whole_digit_count = len(str(amount)) - token.decimals
    context = Context(prec=max(SIGNIFICANT_DIGIT_COUNT, whole_digit_count), rounding=ROUND_DOWN)
    return f"{context.normalize(context.scaleb(amount, -token.decimals)):,f} {token.symbol}"


def build_notification(order: LimitOrder) -> NotificationDraft | None:
    """Return the notification for the order's new status, or None if the user needs none."""
    sold = format_token_amount(order.src_amount, order.src_token)
    if order.dst_amount is not None and not order.is_fill_notified:
        title, body = "Order filled", f"You sold {sold} for {format_token_amount(order.dst_amount, order.dst_token)}."
    elif order.status == OrderStatus.EXPIRED:
        title, body = "Order expired", f"Your order to sell {sold} expired without filling. Nothing left your wallet."
    elif order.status_reason in CANCELLATION_CAUSES:
        cause = CANCELLATION_CAUSES[order.status_reason]
        title, body = "Order cancelled", f"Your order to sell {sold} was cancelled. {cause}"
    else:
        return None
    return NotificationDraft(
        user_id=order.user_id, kind=NotificationKind.ORDER, title=title, body=body, token_address=order.dst_token
    )
