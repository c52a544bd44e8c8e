"""Keeps the status of every outgoing transaction equal to the chain's, until its block is finalized."""

from collections.abc import Sequence

import structlog
from sqlmodel import col, not_, select

from koban.database import SessionFactory
from koban.node.client import NodeClient
from koban.node.receipts import fetch_receipt
from koban.node.types import Log, Receipt
from koban.transactions.models import OutgoingTransaction, TransactionStatus

logger = structlog.get_logger()


async def track_transactions(session_factory: SessionFactory, node: NodeClient) -> None:
    """Update the transactions of all keys. This needs no private key, so it also covers keys that were rotated out."""
    async with session_factory() as session:
        # The row locks keep another worker from signing a hash that this pass would not look up.
        result = await session.exec(
            select(OutgoingTransaction)
            .where(not_(OutgoingTransaction.is_final))
            .order_by(col(OutgoingTransaction.id))
            .with_for_update(key_share=True)
        )
        transactions = result.all()
        for sender in {transaction.sender for transaction in transactions}:
            await track_sender(
                node, sender, [transaction for transaction in transactions if transaction.sender == sender]
            )
        await session.commit()


async def track_sender(node: NodeClient, sender: str, transactions: Sequence[OutgoingTransaction]) -> None:
    # Nonces are read before receipts. In the other order, a transaction mined in between would appear replaced.
    finalized_nonce = await node.get_finalized_nonce(sender) or 0
    latest_nonce = await node.get_nonce(sender, "latest")
    mined_transactions = [transaction for transaction in transactions if transaction.nonce < latest_nonce]
    is_reorganized = await is_last_receipt_orphaned(node, mined_transactions)

    for transaction in transactions:
        if transaction.nonce >= latest_nonce:
            record_status(transaction, TransactionStatus.PENDING, receipt=None)
            continue
        transaction.is_final = transaction.nonce < finalized_nonce
        if transaction.block_hash is None or transaction.is_final or is_reorganized:
            receipt = await find_receipt(node, transaction)
            record_status(transaction, classify_receipt(transaction, receipt), receipt)


async def is_last_receipt_orphaned(node: NodeClient, transactions: Sequence[OutgoingTransaction]) -> bool:
    """The earlier nonces of one sender are in ancestors of the last receipt's block, so one lookup covers them all."""
    recorded_transactions = [transaction for transaction in transactions if transaction.block_hash is not None]
    if not recorded_transactions:
        return False
    last_transaction = recorded_transactions[-1]
    receipt = await fetch_receipt(node, last_transaction.tx_hash)
    return receipt is None or receipt.block_hash != last_transaction.block_hash


async def find_receipt(node: NodeClient, transaction: OutgoingTransaction) -> Receipt | None:
    for transaction_hash in reversed(transaction.signed_hashes + transaction.cancellation_hashes):
        if receipt := await fetch_receipt(node, transaction_hash):
            return receipt
    return None


def find_success_log(transaction: OutgoingTransaction, receipt: Receipt) -> Log | None:
    logs = (log for log in receipt.logs if log.address == transaction.to)
    return next((log for log in logs if log.topics[:1] == (transaction.success_topic,)), None)


def classify_receipt(transaction: OutgoingTransaction, receipt: Receipt | None) -> TransactionStatus:
    """Return the status of a transaction whose nonce is used on the chain."""
    if receipt is None or receipt.transaction_hash in transaction.cancellation_hashes:
        return TransactionStatus.REPLACED
    has_success_log = transaction.success_topic is None or find_success_log(transaction, receipt) is not None
    return TransactionStatus.CONFIRMED if receipt.is_success and has_success_log else TransactionStatus.REVERTED


def record_status(transaction: OutgoingTransaction, status: TransactionStatus, receipt: Receipt | None) -> None:
    if status != transaction.status:
        logger.info("transaction_status_changed", transaction_id=transaction.id, status=status)
    success_log = find_success_log(transaction, receipt) if receipt else None
    transaction.status = status
    transaction.tx_hash = receipt.transaction_hash if receipt else transaction.signed_hashes[-1]
    transaction.block_number = receipt.block_number if receipt else None
    transaction.block_hash = receipt.block_hash if receipt else None
    transaction.success_log_data = success_log.data if success_log else None
