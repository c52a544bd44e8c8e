"""ABI encoding of integers. Loading the pools takes up to a million calls, for which eth-abi is too slow."""

from koban.node.multicall import WORD_BYTES


def encode_signed_words(*values: int) -> bytes:
    return b"".join(value.to_bytes(WORD_BYTES, signed=True) for value in values)


def decode_signed_words(data: bytes) -> list[int]:
    """Correct for signed types, and for unsigned values below 2 ** 255."""
    return [int.from_bytes(data[start : start + WORD_BYTES], signed=True) for start in range(0, len(data), WORD_BYTES)]
