WORD_BYTES = 32


def decode_signed_words(data: bytes) -> list[int]:
    """Split ABI-encoded integers into their values. Correct for signed types and unsigned ones below 256 bits."""
    return [int.from_bytes(data[start : start + WORD_BYTES], signed=True) for start in range(0, len(data), WORD_BYTES)]
