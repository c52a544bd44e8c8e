"""Checks the maker's wallet at fill time."""

from datetime import timedelta
from typing import NamedTuple

from koban.catalog.erc20 import ALLOWANCE, BALANCE_OF
from koban.catalog.tokens import ETHER_ADDRESS, get_token
from koban.database import get_utc_now
from koban.node.client import NodeClient
from koban.node.types import Call
from koban.orders.models import LimitOrder, OrderStatus, StatusReason
from koban.orders.settlement import IS_NONCE_USED

# Some tokens change an allowance in two transactions, with zero in between.
ALLOWANCE_RESET_TIMEOUT = timedelta(minutes=30)


class OrderNotFillableError(Exception):
    """An executable order cannot fill in this block. It takes `status` and `reason`."""

    def __init__(self, status: OrderStatus, reason: StatusReason | None) -> None:
        super().__init__(f"order is not fillable: status={status}, reason={reason}")
        self.status = status
        self.reason = reason


class Funding(NamedTuple):
    balance: int
    allowance: int
    is_nonce_used: bool


async def fetch_funding(node: NodeClient, order: LimitOrder, settlement_address: str) -> Funding:
    """Read the latest block: an order can be newer than the block being matched, and so can its approval."""
    balance, allowance, is_nonce_used = await node.multicall(
        [
            Call(order.src_token, BALANCE_OF.encode(order.maker)),
            Call(order.src_token, ALLOWANCE.encode(order.maker, settlement_address)),
            Call(settlement_address, IS_NONCE_USED.encode(order.maker, order.nonce)),
        ],
        "latest",
    )
    if balance is None or allowance is None or is_nonce_used is None:
        raise OrderNotFillableError(OrderStatus.OPEN, StatusReason.FILL_FAILED)
    return Funding(*BALANCE_OF.decode(balance), *ALLOWANCE.decode(allowance), *IS_NONCE_USED.decode(is_nonce_used))


async def will_run_maker_code(node: NodeClient, order: LimitOrder) -> bool:
    """Paying ether runs the code of a maker delegated under EIP-7702, which can pass a simulation and then revert."""
    return order.dst_token == ETHER_ADDRESS and await node.request("eth_getCode", order.maker, "latest") != "0x"


def is_allowance_resetting(order: LimitOrder, allowance: int) -> bool:
    is_waiting = order.status_reason == StatusReason.ALLOWANCE_RESET
    has_timed_out = is_waiting and get_utc_now() - order.updated_at > ALLOWANCE_RESET_TIMEOUT
    return allowance == 0 and get_token(order.src_token).requires_approval_reset and not has_timed_out


def check_funding(order: LimitOrder, funding: Funding, pending_amount: int) -> None:
    """Raise unless `funding` covers `order` on top of `pending_amount`, which the maker's unmined fills will spend."""
    if funding.is_nonce_used:
        raise OrderNotFillableError(OrderStatus.CANCELLED, StatusReason.NONCE_USED)
    if funding.balance < order.src_amount:
        raise OrderNotFillableError(OrderStatus.INVALID, StatusReason.INSUFFICIENT_BALANCE)
    if is_allowance_resetting(order, funding.allowance):
        raise OrderNotFillableError(OrderStatus.OPEN, StatusReason.ALLOWANCE_RESET)
    if funding.allowance < order.src_amount:
        raise OrderNotFillableError(OrderStatus.INVALID, StatusReason.INSUFFICIENT_ALLOWANCE)
    if min(funding.balance, funding.allowance) < order.src_amount + pending_amount:
        # The other fills may yet fail, so the decision waits for their receipts.
        raise OrderNotFillableError(OrderStatus.OPEN, reason=None)
