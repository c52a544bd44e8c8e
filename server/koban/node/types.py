"""Blocks, logs and receipts. Hashes and topics are lowercase hexadecimal, and addresses are checksummed."""

import time
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, NamedTuple

from koban.addresses import to_checksum

# A block number, a block hash, or a tag such as "latest".
BlockId = int | str


class Call(NamedTuple):
    target: str
    data: bytes


@dataclass(frozen=True, slots=True)
class Block:
    number: int
    hash: str
    parent_hash: str
    timestamp: int
    base_fee_per_gas: int
    transaction_hashes: tuple[str, ...] = ()

    @property
    def age_seconds(self) -> float:
        return time.time() - self.timestamp

    @property
    def mined_at(self) -> datetime:
        return datetime.fromtimestamp(self.timestamp, UTC)


@dataclass(frozen=True, slots=True)
class Log:
    address: str
    topics: tuple[str, ...]
    data: bytes
    block_number: int
    block_hash: str
    transaction_hash: str
    log_index: int


@dataclass(frozen=True, slots=True)
class Receipt:
    transaction_hash: str
    block_number: int
    block_hash: str
    is_success: bool
    gas_used: int
    effective_gas_price: int
    logs: list[Log]

    @property
    def fee_wei(self) -> int:
        return self.gas_used * self.effective_gas_price


def parse_block(result: dict[str, Any]) -> Block:
    return Block(
        number=int(result["number"], 16),
        hash=result["hash"],
        parent_hash=result["parentHash"],
        timestamp=int(result["timestamp"], 16),
        base_fee_per_gas=int(result["baseFeePerGas"], 16),
        transaction_hashes=tuple(result["transactions"]),
    )


def parse_log(result: dict[str, Any]) -> Log:
    return Log(
        address=to_checksum(result["address"]),
        topics=tuple(result["topics"]),
        data=bytes.fromhex(result["data"][2:]),
        block_number=int(result["blockNumber"], 16),
        block_hash=result["blockHash"],
        transaction_hash=result["transactionHash"],
        log_index=int(result["logIndex"], 16),
    )


def parse_receipt(result: dict[str, Any]) -> Receipt:
    return Receipt(
        transaction_hash=result["transactionHash"],
        block_number=int(result["blockNumber"], 16),
        block_hash=result["blockHash"],
        is_success=int(result["status"], 16) == 1,
        gas_used=int(result["gasUsed"], 16),
        effective_gas_price=int(result["effectiveGasPrice"], 16),
        logs=[parse_log(log) for log in result["logs"]],
    )


def is_block_hash(block_id: BlockId) -> bool:
    return isinstance(block_id, str) and block_id.startswith("0x")


def encode_block_id(block_id: BlockId) -> str | dict[str, BlockId]:
    """Return the block parameter of a state query. A hash takes the object form of EIP-1898."""
    if is_block_hash(block_id):
        return {"blockHash": block_id}
    return hex(block_id) if isinstance(block_id, int) else block_id
