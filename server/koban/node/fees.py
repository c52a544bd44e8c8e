"""EIP-1559 fee suggestions from the tips paid in recent blocks."""

from statistics import median_low

from koban.node.client import NodeClient
from koban.schemas import Amount, ApiModel

HISTORY_BLOCK_COUNT = 10
# The percentiles of the slow, normal and fast tips.
TIP_PERCENTILES = [10.0, 50.0, 85.0]
# geth builds no block with a lower tip, although private transactions in recent blocks often paid none.
MIN_TIP_WEI = 10**6


class FeeCaps(ApiModel):
    max_fee_per_gas: Amount
    max_priority_fee_per_gas: Amount


class Fees(ApiModel):
    block_number: int
    base_fee_per_gas: Amount
    slow: FeeCaps
    normal: FeeCaps
    fast: FeeCaps


def calculate_fee_caps(next_base_fee: int, tip: int) -> FeeCaps:
    """Twice the base fee covers five full blocks, each of which raises it by 12.5%."""
    return FeeCaps(max_fee_per_gas=2 * next_base_fee + tip, max_priority_fee_per_gas=tip)


def separate_tips(slow_tip: int, normal_tip: int, fast_tip: int) -> tuple[int, int, int]:
    """When recent transactions all paid the same tip, a faster speed must still outbid them."""
    slow_tip = max(slow_tip, MIN_TIP_WEI)
    normal_tip = max(normal_tip, slow_tip * 5 // 4)
    return slow_tip, normal_tip, max(fast_tip, normal_tip * 3 // 2)


async def fetch_fees(node: NodeClient) -> Fees:
    history = await node.web3.eth.fee_history(HISTORY_BLOCK_COUNT, "latest", TIP_PERCENTILES)
    next_base_fee = history["baseFeePerGas"][-1]

    # `reward` is optional, and an empty block reports zeros.
    rewards = [block_rewards for block_rewards in history.get("reward") or [] if any(block_rewards)]
    if rewards:
        tips = [median_low(percentile_rewards) for percentile_rewards in zip(*rewards, strict=True)]
    else:
        tips = [await node.web3.eth.max_priority_fee] * len(TIP_PERCENTILES)

    slow, normal, fast = (calculate_fee_caps(next_base_fee, tip) for tip in separate_tips(*tips))
    block_number = history["oldestBlock"] + len(history["gasUsedRatio"]) - 1
    return Fees(block_number=block_number, base_fee_per_gas=next_base_fee, slow=slow, normal=normal, fast=fast)
