from koban.node.fees import fetch_fees

GWEI = 10**9


def create_fee_history(rewards):
    """`rewards` holds each block's tips in gwei."""
    history = {"oldestBlock": "0x64", "baseFeePerGas": ["0x1", "0x2", "0x3", "0x64"], "gasUsedRatio": [0.5] * 3}
    if rewards is None:
        return history
    return history | {"reward": [[hex(tip * GWEI) for tip in block_rewards] for block_rewards in rewards]}


def list_tips_in_gwei(fees):
    return [fee_caps.max_priority_fee_per_gas / GWEI for fee_caps in (fees.slow, fees.normal, fees.fast)]


async def test_tips_are_the_medians_of_recent_blocks(proxied_node, node_proxy):
    node_proxy.stub_method("eth_feeHistory", create_fee_history([[1, 10, 20], [2, 11, 9_000], [3, 12, 22]]))

    assert list_tips_in_gwei(await fetch_fees(proxied_node)) == [2, 11, 22]


async def test_tips_ignore_empty_blocks(proxied_node, node_proxy):
    node_proxy.stub_method("eth_feeHistory", create_fee_history([[0, 0, 0], [0, 0, 0], [3, 12, 22]]))

    assert list_tips_in_gwei(await fetch_fees(proxied_node)) == [3, 12, 22]


async def test_tips_come_from_the_node_when_the_history_has_no_rewards(proxied_node, node_proxy):
    node_proxy.stub_method("eth_feeHistory", create_fee_history(None))
    node_proxy.stub_method("eth_maxPriorityFeePerGas", hex(7 * GWEI))

    assert (await fetch_fees(proxied_node)).slow.max_priority_fee_per_gas == 7 * GWEI


async def test_speeds_differ_when_every_transaction_paid_the_same_tip(proxied_node, node_proxy):
    node_proxy.stub_method("eth_feeHistory", create_fee_history([[8, 8, 8]] * 3))

    assert list_tips_in_gwei(await fetch_fees(proxied_node)) == [8, 10, 15]


async def test_slow_tip_is_at_least_the_minimum_that_geth_mines(proxied_node, node_proxy):
    node_proxy.stub_method("eth_feeHistory", create_fee_history([[0, 1, 2]] * 3))

    assert list_tips_in_gwei(await fetch_fees(proxied_node)) == [0.001, 1, 2]


async def test_fee_cap_is_twice_the_next_base_fee_plus_the_tip(proxied_node, node_proxy):
    node_proxy.stub_method("eth_feeHistory", create_fee_history([[1, 10, 20]] * 3))

    fees = await fetch_fees(proxied_node)

    assert (fees.block_number, fees.base_fee_per_gas, fees.normal.max_fee_per_gas) == (102, 100, 200 + 10 * GWEI)
