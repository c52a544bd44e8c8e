"""Broadcasts the transactions that the app has signed."""

from typing import Any

from eth_account import Account
from eth_account.typed_transactions.dynamic_fee_transaction import DynamicFeeTransaction
from eth_keys.exceptions import BadSignature
from eth_utils.exceptions import ValidationError
from hexbytes import HexBytes
from rlp.exceptions import RLPException  # type: ignore[import-untyped]

from koban.catalog.contracts import CONTRACTS
from koban.chain.relay import RelayRecords
from koban.errors import ApiError
from koban.node.broadcast import (
    BroadcastRejectedError,
    RejectionReason,
    broadcast_transaction,
    compute_transaction_hash,
)
from koban.node.client import NodeClient

REJECTION_MESSAGES = {
    RejectionReason.NONCE_TOO_LOW: "Another transaction from this wallet was confirmed first.",
    RejectionReason.REPLACEMENT_UNDERPRICED: "This wallet has a pending transaction that only a higher fee replaces.",
    RejectionReason.INSUFFICIENT_FUNDS: "You don't have enough ETH for this amount and the network fee.",
    RejectionReason.FEE_TOO_LOW: "The network fee has risen. Review the new fee and try again.",
    RejectionReason.FEE_TOO_HIGH: "The network fee is too high to send safely. Try again later.",
    RejectionReason.DELEGATED_ACCOUNT_LIMIT: "This wallet can have one pending transaction at a time. Wait for it.",
    RejectionReason.INVALID_TRANSACTION: "Ethereum refused this transaction as invalid.",
}
DECODING_ERRORS = (RLPException, BadSignature, ValidationError, ValueError, TypeError, RecursionError)


def decode_transaction(raw_transaction: bytes, chain_id: int) -> dict[str, Any]:
    """Return the fields of an EIP-1559 transaction for `chain_id`, with its sender under `from`."""
    try:
        fields = DynamicFeeTransaction.from_bytes(HexBytes(raw_transaction)).as_dict()
        sender = Account.recover_transaction(raw_transaction)
    except DECODING_ERRORS as error:
        raise ApiError(422, "invalid_transaction", "This isn't a valid signed transaction.") from error
    if fields["chainId"] != chain_id:
        raise ApiError(422, "invalid_transaction", "This transaction was signed for another network.")
    return fields | {"from": sender}


async def broadcast_to_relay(
    node: NodeClient, relay_records: RelayRecords, raw_transaction: bytes, sender: str, nonce: int
) -> str:
    # The record precedes the broadcast, because the relay may accept a transaction whose response is lost.
    transaction_hash = compute_transaction_hash(raw_transaction)
    await relay_records.save_transaction(transaction_hash, sender, nonce)
    try:
        return await broadcast_transaction(node, raw_transaction)
    except BroadcastRejectedError:
        await relay_records.delete_transaction(transaction_hash)
        raise


async def submit_transaction(
    node: NodeClient, relay_records: RelayRecords | None, raw_transaction: bytes, chain_id: int
) -> str:
    """Return the hash. Only a swap can be front-run, so every other transaction goes to the public pool."""
    transaction = decode_transaction(raw_transaction, chain_id)
    is_swap = HexBytes(transaction["to"]) == HexBytes(CONTRACTS.swap_router02)
    try:
        if relay_records is not None and is_swap:
            sender, nonce = transaction["from"], transaction["nonce"]
            return await broadcast_to_relay(node, relay_records, raw_transaction, sender, nonce)
        return await broadcast_transaction(node, raw_transaction, is_public=True)
    except BroadcastRejectedError as error:
        raise ApiError(409, error.reason, REJECTION_MESSAGES[error.reason]) from error
