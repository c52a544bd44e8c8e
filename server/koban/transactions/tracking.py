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
    for transaction in transactions:
        if transaction.nonce >= latest_nonce:
            record_status(transaction, TransactionStatus.PENDING, receipt=None)

    # The earlier nonces of one sender are in ancestors of the last one's block, so one lookup covers them all.
    recorded_transactions = [transaction for transaction in transactions if transaction.block_hash is not None]
    is_chain_unchanged = not recorded_transactions or await is_block_canonical(node, recorded_transactions[-1])
    for transaction in transactions:
        if transaction.nonce < finalized_nonce:
            await finalize_transaction(node, transaction)
        elif transaction.nonce < latest_nonce and (transaction.block_hash is None or not is_chain_unchanged):
            await update_from_receipt(node, transaction)


async def finalize_transaction(node: NodeClient, transaction: OutgoingTransaction) -> None:
    """Settle a transaction whose nonce is used in a finalized block. A wrong failure here would be paid again.

    A node that lags or has pruned its index answers null for a mined hash. So a recorded receipt stands while its block
    is canonical, and the lack of any receipt counts only when a second pass confirms it.
    """
    was_replaced = transaction.status == TransactionStatus.REPLACED
    if not await is_block_canonical(node, transaction):
        await update_from_receipt(node, transaction)
    transaction.is_final = transaction.block_hash is not None or was_replaced


async def is_block_canonical(node: NodeClient, transaction: OutgoingTransaction) -> bool:
    if transaction.block_number is None:
        return False
    return (await node.get_block(transaction.block_number)).hash == transaction.block_hash


async def update_from_receipt(node: NodeClient, transaction: OutgoingTransaction) -> None:
    receipt = await find_receipt(node, transaction)
    record_status(transaction, classify_receipt(transaction, receipt), receipt)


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
