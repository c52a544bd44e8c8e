"""Gas model for ranking routes. The app estimates the real transaction before it signs."""

# Intrinsic gas, the router's multicall, and paying out or unwrapping the output.
TRANSACTION_GAS = 80_000
V2_HOP_GAS = 65_000
V3_HOP_GAS = 80_000
V3_INITIALIZED_TICK_GAS = 24_000
V3_BITMAP_WORD_GAS = 5_000

# A whole transaction that converts between ether and WETH.
WRAP_GAS = 45_000

# Leaves room for the app's margin under the 16,777,216 gas that EIP-7825 allows a transaction.
MAX_SWAP_GAS = 8_000_000
