"""Finds the transfers that a block's transactions and logs show."""

from collections import Counter
from collections.abc import Container
from dataclasses import dataclass
from typing import NamedTuple

from koban.addresses import to_checksum
from koban.catalog.erc20 import WITHDRAWAL_TOPIC
from koban.catalog.tokens import ETHER_ADDRESS
from koban.node.client import NodeClient
from koban.node.errors import NodeUnavailableError
from koban.node.receipts import decode_address_topic, decode_token_transfers, sum_weth_events
from koban.node.types import Block, Log, Receipt
from koban.transfers.models import IncomingTransfer

ADDRESS_TOPIC_PREFIX = "0x" + "00" * 12


class Transaction(NamedTuple):
    hash: str
    sender: str
    # None for a contract creation.
    recipient: str | None
    value: int


@dataclass(frozen=True)
class BlockContents:
    block: Block
    logs: list[Log]
    transactions: list[Transaction]


async def fetch_block_contents(node: NodeClient, block: Block, logs: list[Log]) -> BlockContents:
    if not block.transaction_hashes:
        return BlockContents(block, logs, [])
    result = await node.request("eth_getBlockByHash", block.hash, True)
    if result is None:
        raise NodeUnavailableError(f"node has no block {block.hash}")
    transactions = [
        Transaction(
            hash=transaction["hash"],
            sender=to_checksum(transaction["from"]),
            recipient=to_checksum(transaction["to"]) if transaction.get("to") else None,
            value=int(transaction["value"], 16),
        )
        for transaction in result["transactions"]
    ]
    return BlockContents(block, logs, transactions)


def list_mentioned_addresses(contents: BlockContents) -> set[str]:
    """Return every sender, recipient and indexed address of an event in the block."""
    topics = {topic for log in contents.logs for topic in log.topics[1:] if topic.startswith(ADDRESS_TOPIC_PREFIX)}
    senders = {transaction.sender for transaction in contents.transactions}
    recipients = {transaction.recipient for transaction in contents.transactions if transaction.recipient}
    return senders | recipients | {decode_address_topic(topic) for topic in topics}


async def fetch_tracked_receipts(
    node: NodeClient, contents: BlockContents, addresses: Container[str]
) -> dict[Transaction, Receipt]:
    """Return the receipt of each transaction from or to one of `addresses`."""
    tracked_transactions = [
        transaction
        for transaction in contents.transactions
        if transaction.sender in addresses or transaction.recipient in addresses
    ]
    if not tracked_transactions:
        return {}
    receipts = {receipt.transaction_hash: receipt for receipt in await node.get_block_receipts(contents.block)}
    return {transaction: receipts[transaction.hash] for transaction in tracked_transactions}


def extract_token_transfers(contents: BlockContents, addresses: Container[str]) -> list[IncomingTransfer]:
    """Omit what an address receives in its own transaction, such as a swap's output, which the app records itself."""
    senders_by_hash = {transaction.hash: transaction.sender for transaction in contents.transactions}
    return [
        IncomingTransfer(
            recipient=transfer.recipient,
            block_number=contents.block.number,
            id=f"{transfer.log.transaction_hash}:{transfer.log.log_index}",
            hash=transfer.log.transaction_hash,
            sender=transfer.sender,
            token_address=transfer.token_address,
            amount=transfer.amount,
            mined_at=contents.block.mined_at,
        )
        for transfer in decode_token_transfers(contents.logs)
        if transfer.recipient in addresses
        and transfer.amount > 0
        and senders_by_hash[transfer.log.transaction_hash] != transfer.recipient
    ]


def extract_ether_transfers(
    block: Block, receipts: dict[Transaction, Receipt], addresses: Container[str]
) -> list[IncomingTransfer]:
    return [
        IncomingTransfer(
            recipient=transaction.recipient,
            block_number=block.number,
            id=transaction.hash,
            hash=transaction.hash,
            sender=transaction.sender,
            token_address=ETHER_ADDRESS,
            amount=transaction.value,
            mined_at=block.mined_at,
        )
        for transaction, receipt in receipts.items()
        if transaction.recipient is not None
        and transaction.recipient in addresses
        and transaction.recipient != transaction.sender
        and transaction.value > 0
        and receipt.is_success
    ]


def calculate_balance_changes(receipts: dict[Transaction, Receipt]) -> Counter[str | None]:
    """Return the change in wei that the transactions explain for each of their senders and recipients."""
    changes: Counter[str | None] = Counter()
    for transaction, receipt in receipts.items():
        value = transaction.value if receipt.is_success else 0
        unwrapped_wei = sum_weth_events(receipt.logs, WITHDRAWAL_TOPIC)
        changes[transaction.sender] += unwrapped_wei - value - receipt.fee_wei
        changes[transaction.recipient] += value
    return changes
