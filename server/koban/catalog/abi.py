"""ABI encoding of contract calls and event topics."""

from collections.abc import Sequence
from typing import Any

from eth_abi.abi import decode, encode
from eth_utils.crypto import keccak


class ContractFunction:
    """Encodes the calldata and decodes the return data of one contract function."""

    def __init__(self, name: str, input_types: Sequence[str], output_types: Sequence[str] = ()) -> None:
        self.selector = keccak(text=f"{name}({','.join(input_types)})")[:4]
        self.input_types = input_types
        self.output_types = output_types

    def encode(self, *arguments: Any) -> bytes:
        return self.selector + encode(self.input_types, arguments)

    def decode(self, return_data: bytes) -> tuple[Any, ...]:
        return decode(self.output_types, return_data)


def compute_event_topic(signature: str) -> str:
    """Return the first topic of the event with `signature`, such as `Transfer(address,address,uint256)`."""
    return f"0x{keccak(text=signature).hex()}"
