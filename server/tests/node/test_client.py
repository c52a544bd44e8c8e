import pytest

from koban.catalog.erc20 import BALANCE_OF, TRANSFER_TOPIC
from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.node.errors import NodeUnavailableError, RpcError
from koban.node.multicall import build_ether_balance_call
from koban.node.types import Call
from tests.support.chain import create_address

USDC = TOKENS_BY_SYMBOL["USDC"].address


async def test_multicall_stays_within_the_return_data_limit(chain, proxied_node, node_proxy):
    addresses = [create_address() for _ in range(1_500)]
    addresses[1_000] = (await chain.create_account(ether_wei=7)).address

    results = await proxied_node.multicall([build_ether_balance_call(address) for address in addresses])

    assert [int.from_bytes(result) for result in results] == [0] * 1_000 + [7] + [0] * 499
    assert node_proxy.violations == []


async def test_multicall_returns_none_for_a_revert_and_for_an_address_without_code(node):
    calls = [Call(USDC, b"\xde\xad\xbe\xef"), Call(create_address(), BALANCE_OF.encode(USDC))]

    assert await node.multicall(calls) == [None, None]


async def test_multicall_reads_the_state_of_a_block_hash(chain, node):
    owner = create_address()
    block = await node.get_block()
    await chain.mint(USDC, owner, 5)

    assert await node.multicall([Call(USDC, BALANCE_OF.encode(owner))], block.hash) == [bytes(32)]


async def test_batch_keeps_its_order_through_limits_and_faults(proxied_node, node_proxy):
    node_proxy.inject_faults(seed=4)
    numbers = [index % 3 for index in range(250)]

    blocks = await proxied_node.get_blocks(numbers)

    assert [block.number for block in blocks] == numbers
    assert node_proxy.violations == []
    assert node_proxy.fault_count > 0


async def test_get_logs_stays_within_the_block_range_limit(proxied_node, node_proxy):
    node_proxy.stub_method("eth_getLogs", [])

    await proxied_node.get_logs(1, 2_001)

    assert node_proxy.requests == ["eth_getLogs"] * 3


async def test_get_logs_splits_a_range_with_too_many_results(chain, proxied_node, node_proxy):
    first_block = await proxied_node.get_block()
    for amount in range(1, 8):
        await chain.mint(USDC, create_address(), amount)
    node_proxy.max_log_count = 2

    logs = await proxied_node.get_logs(first_block.number, first_block.number + 7, [USDC], [TRANSFER_TOPIC])

    assert [int.from_bytes(log.data) for log in logs] == [1, 2, 3, 4, 5, 6, 7]


async def test_get_logs_raises_an_error_that_splitting_does_not_resolve(proxied_node, node_proxy):
    node_proxy.fail_method("eth_getLogs", "pruned history unavailable")

    with pytest.raises(RpcError, match="pruned history"):
        await proxied_node.get_logs(0, 999)


async def test_get_logs_matches_nothing_for_an_empty_address_list(chain, node):
    await chain.mint(USDC, create_address(), 1)
    block = await node.get_block()

    assert await node.get_logs(block.number, block.number, addresses=[]) == []


async def test_get_block_raises_for_a_future_block(node):
    with pytest.raises(NodeUnavailableError, match="no block 1000000"):
        await node.get_block(1_000_000)
