"""Explains a revert in the user's words."""

import re

from koban.catalog.erc20 import APPROVE, TRANSFER
from koban.errors import ErrorResponse

FAILURE_MESSAGES = {
    "insufficient_funds": "You don't have enough ETH for this amount.",
    "insufficient_balance": "You don't have enough of this token.",
    "insufficient_allowance": "The swap couldn't take this token from your wallet. Check its balance and approval.",
    "slippage_exceeded": "The price moved by more than your slippage limit.",
    "deadline_passed": "This swap's deadline has passed. If you just started it, check your phone's date and time.",
    "out_of_gas": "The transaction ran out of gas.",
    "transfer_refused": "The token refused this transaction. It may be paused, or an address may be blocked.",
    "recipient_refused": "This address doesn't accept ETH.",
    "simulation_reverted": "The contract refused this transaction.",
}

# Node errors, and the reason strings of SwapRouter02 and of common tokens. The first match applies.
REASON_PATTERNS = {
    "insufficient_funds": r"insufficient ?(funds|sender balance)|outoffunds",
    "out_of_gas": r"out ?of ?gas|gas required exceeds",
    "slippage_exceeded": r"too little received|^insufficient (token|weth9)$",
    "deadline_passed": r"transaction too old",
    "insufficient_allowance": r"^stf$|(insufficient|exceeds).allowance",
    "insufficient_balance": r"balance",
    "transfer_refused": r"^(st|tf)$|transfer_failed",
    "recipient_refused": r"^ste$",
}


def create_failure(code: str) -> ErrorResponse:
    return ErrorResponse(code=code, message=FAILURE_MESSAGES[code])


def is_token_call(calldata: bytes) -> bool:
    return calldata.startswith((TRANSFER.selector, APPROVE.selector))


def explain_revert(reason: str, calldata: bytes) -> ErrorResponse:
    for code, pattern in REASON_PATTERNS.items():
        if re.search(pattern, reason, re.IGNORECASE):
            return create_failure(code)
    if not calldata:
        return create_failure("recipient_refused")
    return create_failure("transfer_refused" if is_token_call(calldata) else "simulation_reverted")
