"""EIP-55 address checksums."""

from functools import lru_cache

from eth_utils.address import to_checksum_address

ZERO_ADDRESS = "0x0000000000000000000000000000000000000000"


@lru_cache(maxsize=32_768)
def to_checksum(address: str | bytes) -> str:
    """Return the checksummed form of a hexadecimal or 20-byte address. Cached, because each call computes a hash."""
    return to_checksum_address(address)
