"""Fee caps of the operator's transactions and of their replacements."""

from koban.node.fees import FeeCaps

# Nodes accept a replacement only if both caps rise by at least 10%.
REPLACEMENT_FEE_PERCENT = 113
# Beyond this multiple of the market's fee cap, the fee is not what keeps a transaction from being mined.
MAX_MARKET_FEE_MULTIPLE = 3


def limit_fee_caps(fee_caps: FeeCaps, max_fee_per_gas: int) -> FeeCaps:
    return FeeCaps(
        max_fee_per_gas=min(fee_caps.max_fee_per_gas, max_fee_per_gas),
        max_priority_fee_per_gas=min(fee_caps.max_priority_fee_per_gas, max_fee_per_gas),
    )


def raise_fee(previous_fee: int, market_fee: int) -> int:
    return max(previous_fee * REPLACEMENT_FEE_PERCENT // 100 + 1, market_fee)


def calculate_replacement_fee_caps(previous: FeeCaps, market: FeeCaps) -> FeeCaps:
    return FeeCaps(
        max_fee_per_gas=raise_fee(previous.max_fee_per_gas, market.max_fee_per_gas),
        max_priority_fee_per_gas=raise_fee(previous.max_priority_fee_per_gas, market.max_priority_fee_per_gas),
    )


def is_within_fee_limit(replacement: FeeCaps, market: FeeCaps, max_fee_per_gas: int) -> bool:
    return replacement.max_fee_per_gas <= min(MAX_MARKET_FEE_MULTIPLE * market.max_fee_per_gas, max_fee_per_gas)
