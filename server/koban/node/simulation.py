"""Runs a transaction on the node without sending it."""

import re
from typing import Any

from eth_abi.exceptions import DecodingError

from koban.catalog.abi import ContractFunction
from koban.node.client import NodeClient
from koban.node.errors import RpcError
from koban.node.types import BlockId, encode_block_id

GAS_MARGIN_PERCENT = 25
# EIP-7825.
MAX_TRANSACTION_GAS = 2**24

SOLIDITY_ERROR = ContractFunction("Error", ["string"], ["string"])
EXECUTION_REVERTED_CODE = 3
# Failures of the transaction itself, as opposed to failures of the node, in the wording of each client.
EXECUTION_FAILURE_PATTERN = re.compile(
    r"revert|insufficient ?(funds|sender balance)|out ?of ?(gas|funds)|gas required exceeds"
    r"|invalid ?(fe)?(opcode|jump)|stack (under|over)flow|vm (execution )?error",
    re.IGNORECASE,
)


class RevertError(Exception):
    """The transaction would fail. `reason` is the contract's reason string, or else the node's message."""

    def __init__(self, reason: str, data: bytes = b"") -> None:
        super().__init__(reason)
        self.reason = reason
        self.data = data


def add_gas_margin(gas_estimate: int) -> int:
    return min(gas_estimate * (100 + GAS_MARGIN_PERCENT) // 100, MAX_TRANSACTION_GAS)


def parse_revert(error: RpcError) -> RevertError:
    # Nethermind prefixes the revert data with "Reverted ".
    data_match = re.search(r"0x((?:[0-9a-fA-F]{2})*)", str(error.data))
    data = bytes.fromhex(data_match[1]) if data_match else b""
    if not data.startswith(SOLIDITY_ERROR.selector):
        return RevertError(error.message, data)
    try:
        (reason,) = SOLIDITY_ERROR.decode(data[4:])
    except (DecodingError, OverflowError, UnicodeDecodeError):
        return RevertError(error.message, data)
    return RevertError(reason, data)


async def request_execution(node: NodeClient, method: str, transaction: dict[str, Any], block_id: BlockId) -> str:
    """Run `transaction` with eth_call or eth_estimateGas, and raise `RevertError` if it fails."""
    try:
        result: str = await node.request(method, transaction, encode_block_id(block_id))
    except RpcError as error:
        if error.code == EXECUTION_REVERTED_CODE or EXECUTION_FAILURE_PATTERN.search(error.message):
            raise parse_revert(error) from error
        raise
    return result


def build_transaction(sender: str, to: str, data: bytes, value: int) -> dict[str, Any]:
    """Omit the fee caps, so that the node does not require a balance for the fee."""
    return {"from": sender, "to": to, "data": f"0x{data.hex()}", "value": hex(value)}


async def estimate_gas(node: NodeClient, sender: str, to: str, data: bytes = b"", value: int = 0) -> int:
    transaction = build_transaction(sender, to, data, value)
    return int(await request_execution(node, "eth_estimateGas", transaction, "latest"), 16)


async def simulate_call(node: NodeClient, sender: str, to: str, data: bytes = b"", value: int = 0) -> bytes:
    transaction = build_transaction(sender, to, data, value)
    return_data = await request_execution(node, "eth_call", transaction, "latest")
    return bytes.fromhex(return_data[2:])
