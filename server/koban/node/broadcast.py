"""Broadcasts a signed transaction, and tells a definite rejection from an unknown result."""

import re
from enum import StrEnum

from eth_utils.crypto import keccak

from koban.node.client import NodeClient
from koban.node.errors import RpcError
from koban.node.receipts import is_transaction_known


class RejectionReason(StrEnum):
    NONCE_TOO_LOW = "nonce_too_low"
    REPLACEMENT_UNDERPRICED = "replacement_underpriced"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    FEE_TOO_LOW = "fee_too_low"
    FEE_TOO_HIGH = "fee_too_high"
    DELEGATED_ACCOUNT_LIMIT = "delegated_account_limit"
    INVALID_TRANSACTION = "invalid_transaction"


# Error codes differ between geth, Nethermind, Erigon and reth, so the message decides. The first match applies.
DUPLICATE_PATTERN = r"already ?known|already imported|existing txn with same hash"
REJECTION_PATTERNS = {
    RejectionReason.NONCE_TOO_LOW: r"nonce too low|oldnonce",
    RejectionReason.REPLACEMENT_UNDERPRICED: (
        r"replacement transaction underpriced|replacementnotallowed|ownnoncealreadyused|could not replace existing"
    ),
    RejectionReason.INSUFFICIENT_FUNDS: r"insufficient ?funds",
    RejectionReason.DELEGATED_ACCOUNT_LIMIT: r"delegated account|delegation nonce gap",
    RejectionReason.FEE_TOO_HIGH: r"exceeds the configured cap",
    RejectionReason.FEE_TOO_LOW: r"underpriced|fee[ _]?too[ _]?low|less than block base fee|price below minimum",
    RejectionReason.INVALID_TRANSACTION: (
        r"intrinsic gas|gas ?limit|invalid (sender|signature|chain id)|oversized data|higher than max fee"
    ),
}


class BroadcastRejectedError(Exception):
    """The node refused the transaction and does not have it."""

    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(f"transaction rejected: {reason}")
        self.reason = reason


def find_rejection_reason(message: str) -> RejectionReason | None:
    for reason, pattern in REJECTION_PATTERNS.items():
        if re.search(pattern, message, re.IGNORECASE):
            return reason
    return None


def compute_transaction_hash(raw_transaction: bytes) -> str:
    return f"0x{keccak(raw_transaction).hex()}"


async def broadcast_transaction(node: NodeClient, raw_transaction: bytes, *, is_public: bool = False) -> str:
    """Return the hash of a transaction that is now pending or mined. After a `NodeError` the result is unknown.

    The transaction goes to BROADCAST_URL when that is set, unless `is_public`.
    """
    transaction_hash = compute_transaction_hash(raw_transaction)
    web3 = node.web3 if is_public else node.broadcast_web3
    try:
        await web3.eth.send_raw_transaction(raw_transaction)
    except RpcError as error:
        if re.search(DUPLICATE_PATTERN, error.message, re.IGNORECASE):
            return transaction_hash
        reason = find_rejection_reason(error.message)
        if reason is None:
            raise
        # A transaction that is already mined is rejected too, usually for its nonce.
        if not await is_transaction_known(node, transaction_hash):
            raise BroadcastRejectedError(reason) from error
    return transaction_hash
