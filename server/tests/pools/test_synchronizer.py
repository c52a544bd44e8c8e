import pytest

from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.errors import ApiError
from koban.quotes.service import create_quote
from tests.support.chain import create_address
from tests.support.pools import DAI, LINK, UNI, UNIT, USDC, WETH, follow_pools, get_pool_state
from tests.support.random_market import BURN_POSITION, CREATE_POOL, MINT_POSITION, SWAP

CREATE_EMPTY_PAIR = ContractFunction("createPair", ["address", "address"])
CREATE_EMPTY_POOL = ContractFunction("createPool", ["address", "address", "uint24"])
AGGREGATE = ContractFunction("aggregate", ["(address,bytes)[]"])
LARGE_GAS_LIMIT = 16_000_000


def get_states(registry):
    return {address: get_pool_state(pool) for address, pool in registry.pools.items()}


async def load_states(node):
    registry, _ = await follow_pools(node)
    return get_states(registry)


def find_pool(registry, src_token, dst_token, protocol="v3"):
    hops = registry.get_graph().hops[src_token][dst_token]
    return next(hop.pool for hop in hops if hop.pool.protocol == protocol)


async def emit_every_event(chain, registry):
    """Mine six blocks: swaps in and creations of both kinds of pool, a mint and a burn."""
    v3_pool = find_pool(registry, WETH, USDC)
    await chain.call_market(MINT_POSITION.encode(v3_pool.address, -600_000, 600_000, 2 * UNIT))
    await chain.call_market(SWAP.encode(v3_pool.address, False, 1_000 * UNIT))
    await chain.call_market(SWAP.encode(find_pool(registry, WETH, USDC, "v2").address, False, UNIT))
    await chain.call_market(BURN_POSITION.encode(v3_pool.address, -600_000, 600_000, UNIT))
    await chain.call_market(CREATE_POOL.encode(LINK, UNI, 3_000, 100_000))
    await chain.call_market(CREATE_POOL.encode(LINK, UNI, 0, 100_000))


async def test_pools_that_follow_logs_equal_pools_loaded_afterwards(chain):
    registry, follower = await follow_pools(chain.node)
    await emit_every_event(chain, registry)

    await follower.poll()

    assert get_states(registry) == await load_states(chain.node)


async def test_reorganization_reverts_changes_and_removes_created_pools(chain):
    registry, follower = await follow_pools(chain.node)
    await emit_every_event(chain, registry)
    await follower.poll()

    await chain.reorganize(depth=5)
    await follower.poll()

    assert UNI not in registry.get_graph().hops[LINK]
    assert get_states(registry) == await load_states(chain.node)


async def test_loading_and_following_survive_faults_within_the_smallest_node_limits(chain, node_proxy, proxied_node):
    node_proxy.inject_faults(seed=9)
    registry, follower = await follow_pools(proxied_node)
    await emit_every_event(chain, registry)
    await follower.poll()
    await chain.reorganize(depth=4)
    await follower.poll()

    assert node_proxy.fault_count > 0
    assert node_proxy.violations == []
    assert get_states(registry) == await load_states(chain.node)


async def test_pool_with_more_ticks_than_one_response_holds_loads_completely(chain, node_proxy, proxied_node):
    registry, follower = await follow_pools(chain.node)
    pool = find_pool(registry, DAI, USDC)
    account = await chain.create_account()
    for first_index in range(1, 201, 50):
        ticks = [index * 1_000 for index in range(first_index, first_index + 50)]
        mints = [(chain.market_address, MINT_POSITION.encode(pool.address, -tick, tick, 10**9)) for tick in ticks]
        await chain.send(account, CONTRACTS.multicall3, AGGREGATE.encode(mints), gas=LARGE_GAS_LIMIT)
    await follower.poll()

    loaded_states = await load_states(proxied_node)

    assert len(pool.ticks) > 400
    assert loaded_states[pool.address] == get_pool_state(pool)
    assert node_proxy.violations == []


async def test_following_blocks_reads_no_state(chain, node_proxy, proxied_node):
    registry, follower = await follow_pools(proxied_node)
    await emit_every_event(chain, registry)
    node_proxy.requests.clear()

    await follower.poll()

    assert "eth_getBlockReceipts" in node_proxy.requests
    assert "eth_call" not in node_proxy.requests


async def test_quotes_are_refused_from_a_failed_reload_until_the_next_block(chain, node_proxy, proxied_node):
    registry, follower = await follow_pools(proxied_node)
    await chain.set_price(WETH, 3_000)
    await follower.poll()
    await chain.reorganize(depth=1)

    node_proxy.fail_method("eth_call", "missing trie node")
    await follower.poll()
    with pytest.raises(ApiError, match="unavailable"):
        registry.get_graph()

    node_proxy.clear_faults()
    await chain.mine()
    await follower.poll()
    assert create_quote(registry.get_graph(), WETH, USDC, UNIT).dst_amount == pytest.approx(2_900e6, rel=0.01)


async def test_empty_and_uninitialized_pools_do_not_change_a_quote(app, chain):
    registry = app.state.pool_registry
    expected_routes = create_quote(registry.get_graph(), LINK, UNI, UNIT).routes
    account = await chain.create_account()
    await chain.send(account, CONTRACTS.uniswap_v2_factory, CREATE_EMPTY_PAIR.encode(LINK, UNI), gas=LARGE_GAS_LIMIT)
    await chain.send(
        account, CONTRACTS.uniswap_v3_factory, CREATE_EMPTY_POOL.encode(LINK, UNI, 100), gas=LARGE_GAS_LIMIT
    )

    await app.state.block_follower.poll()

    assert len(registry.get_graph().hops[LINK][UNI]) == 2
    assert create_quote(registry.get_graph(), LINK, UNI, UNIT).routes == expected_routes


async def test_pool_of_a_token_outside_the_catalog_is_ignored(app, chain):
    expected_addresses = set(app.state.pool_registry.pools)
    calldata = CREATE_EMPTY_PAIR.encode(WETH, create_address())
    await chain.send(await chain.create_account(), CONTRACTS.uniswap_v2_factory, calldata, gas=LARGE_GAS_LIMIT)

    await app.state.block_follower.poll()

    assert set(app.state.pool_registry.pools) == expected_addresses
