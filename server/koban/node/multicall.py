"""The ABI encoding of Multicall3's `aggregate3`.

Loading mainnet's pools takes about a million calls, and eth-abi's generic encoder costs more than the node does to
execute them. The layout is fixed, so this module writes it directly; a property test holds it equal to eth-abi's.
"""

from collections.abc import Sequence
from itertools import accumulate

from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.node.types import Call

AGGREGATE3 = ContractFunction("aggregate3", ["(address,bool,bytes)[]"], ["(bool,bytes)[]"])
GET_ETH_BALANCE = ContractFunction("getEthBalance", ["address"], ["uint256"])
WORD_BYTES = 32
# The array's offset and length precede the offsets of its elements.
HEADER_BYTES = 2 * WORD_BYTES
# A result's offset, success flag, data offset and data length.
RESULT_OVERHEAD_BYTES = 4 * WORD_BYTES


def encode_word(value: int) -> bytes:
    return value.to_bytes(WORD_BYTES)


def read_word(data: bytes, offset: int) -> int:
    return int.from_bytes(data[offset : offset + WORD_BYTES])


def encode_call(call: Call) -> bytes:
    target = encode_word(int(call.target, 16))
    allow_failure = encode_word(True)
    data_offset = encode_word(3 * WORD_BYTES)
    padding = bytes(-len(call.data) % WORD_BYTES)
    return b"".join([target, allow_failure, data_offset, encode_word(len(call.data)), call.data, padding])


def encode_calls(calls: Sequence[Call]) -> bytes:
    elements = [encode_call(call) for call in calls]
    *offsets, _ = accumulate(map(len, elements), initial=WORD_BYTES * len(elements))
    header = encode_word(WORD_BYTES) + encode_word(len(elements))
    return b"".join([AGGREGATE3.selector, header, *map(encode_word, offsets), *elements])


def decode_results(return_data: bytes) -> list[bytes | None]:
    """Return each call's return data, or None where it reverted or returned nothing."""
    results: list[bytes | None] = []
    for index in range(read_word(return_data, WORD_BYTES)):
        result_offset = HEADER_BYTES + read_word(return_data, HEADER_BYTES + index * WORD_BYTES)
        is_success = read_word(return_data, result_offset)
        byte_count = read_word(return_data, result_offset + 2 * WORD_BYTES)
        data_offset = result_offset + 3 * WORD_BYTES
        results.append(return_data[data_offset : data_offset + byte_count] if is_success and byte_count else None)
    return results


def build_ether_balance_call(address: str) -> Call:
    return Call(CONTRACTS.multicall3, GET_ETH_BALANCE.selector + encode_word(int(address, 16)))


def calculate_max_call_count(max_total_bytes: int, max_return_bytes: int) -> int:
    """Return the number of results of `max_return_bytes` each that fit in `max_total_bytes`."""
    return (max_total_bytes - HEADER_BYTES) // (RESULT_OVERHEAD_BYTES + max_return_bytes)
