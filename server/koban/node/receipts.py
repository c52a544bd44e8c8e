"""Transaction lookups, and the token transfers in a list of logs."""

from collections.abc import Iterable
from typing import NamedTuple

from eth_typing import HexStr
from web3.exceptions import TransactionNotFound
from web3.types import LogReceipt

from koban.addresses import to_checksum
from koban.catalog.contracts import CONTRACTS
from koban.catalog.erc20 import TRANSFER_TOPIC
from koban.catalog.tokens import ETHER_ADDRESS, TOKENS_BY_ADDRESS
from koban.node.client import NodeClient
from koban.node.types import Log, Receipt


class TokenTransfer(NamedTuple):
    token_address: str
    sender: str
    recipient: str
    amount: int
    log: Log


def convert_log(log: LogReceipt) -> Log:
    return Log(
        address=log["address"],
        topics=tuple(topic.to_0x_hex() for topic in log["topics"]),
        data=bytes(log["data"]),
        block_number=log["blockNumber"],
        block_hash=log["blockHash"].to_0x_hex(),
        transaction_hash=log["transactionHash"].to_0x_hex(),
        log_index=log["logIndex"],
    )


async def fetch_receipt(node: NodeClient, transaction_hash: str) -> Receipt | None:
    """Return None if the transaction is not mined. A node that is still indexing raises `RpcError` instead."""
    try:
        receipt = await node.web3.eth.get_transaction_receipt(HexStr(transaction_hash))
    except TransactionNotFound:
        return None
    return Receipt(
        transaction_hash=receipt["transactionHash"].to_0x_hex(),
        block_number=receipt["blockNumber"],
        block_hash=receipt["blockHash"].to_0x_hex(),
        is_success=receipt["status"] == 1,
        gas_used=receipt["gasUsed"],
        effective_gas_price=receipt["effectiveGasPrice"],
        logs=[convert_log(log) for log in receipt["logs"]],
    )


async def is_transaction_known(node: NodeClient, transaction_hash: str) -> bool:
    """Return whether the transaction is mined or in the node's pool."""
    return await node.request("eth_getTransactionByHash", transaction_hash) is not None


def decode_address_topic(topic: str) -> str:
    return to_checksum(f"0x{topic[-40:]}")


def is_token_transfer(log: Log) -> bool:
    """ERC-721 transfers and EIP-7708 ether transfers have the same first topic, so the contract decides."""
    is_catalog_token = log.address in TOKENS_BY_ADDRESS and log.address != ETHER_ADDRESS
    return is_catalog_token and len(log.topics) == 3 and log.topics[0] == TRANSFER_TOPIC


def decode_token_transfers(logs: Iterable[Log]) -> list[TokenTransfer]:
    """Return the `Transfer` events of the catalog's tokens."""
    return [
        TokenTransfer(
            token_address=log.address,
            sender=decode_address_topic(log.topics[1]),
            recipient=decode_address_topic(log.topics[2]),
            amount=int.from_bytes(log.data[:32]),
            log=log,
        )
        for log in logs
        if is_token_transfer(log)
    ]


def sum_weth_events(logs: Iterable[Log], topic: str) -> int:
    """Return the total wei of WETH9's `Deposit` or `Withdrawal` events, as selected by `topic`."""
    return sum(int.from_bytes(log.data) for log in logs if log.address == CONTRACTS.weth and log.topics[0] == topic)
