import asyncio

from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.catalog.erc20 import TRANSFER
from koban.catalog.tokens import ETHER_ADDRESS
from koban.transfers import indexer
from koban.transfers.models import IndexedBlock
from koban.transfers.subscriptions import hash_subscription_id
from tests.chain.helpers import ONE_ETHER, encode_ether_swap
from tests.support.chain import create_address
from tests.transfers.helpers import SUBSCRIPTION_ID, USDC, fetch_page, fetch_transfers


async def send_ether_through_contract(chain, sender, recipient, value):
    contract = create_address()
    # PUSH20 recipient, SELFDESTRUCT: forwards the contract's balance without a log.
    await chain.request("anvil_setCode", contract, f"0x73{recipient[2:]}ff")
    await chain.send(sender, contract, value=value)


async def test_records_ether(client, chain, wallet, sender, index_blocks):
    transaction_hash = await chain.send(sender, wallet.address, value=5)
    block = await chain.node.get_block()

    await index_blocks()

    assert (await fetch_page(client, wallet.address))["transfers"] == [
        {
            "id": transaction_hash,
            "hash": transaction_hash,
            "tokenAddress": ETHER_ADDRESS,
            "from": sender.address,
            "amount": "5",
            "blockNumber": block.number,
            "minedAt": f"{block.mined_at:%Y-%m-%dT%H:%M:%SZ}",
        }
    ]


async def test_records_a_catalog_token(client, chain, wallet, sender, index_blocks):
    await chain.mint(USDC, sender.address, 7)
    await chain.send(sender, USDC, TRANSFER.encode(wallet.address, 7))

    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == [(USDC, sender.address, 7)]


async def test_records_ether_from_a_contract_without_a_sender(client, chain, wallet, sender, index_blocks):
    await send_ether_through_contract(chain, sender, wallet.address, 9)

    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == [(ETHER_ADDRESS, None, 9)]


async def test_separates_ether_from_a_contract_from_the_rest_of_its_block(client, chain, wallet, sender, index_blocks):
    await chain.set_automine(False)
    await chain.send(wallet, create_address(), value=1_000)
    await chain.send(sender, wallet.address, value=5)
    await send_ether_through_contract(chain, sender, wallet.address, 9)
    await chain.mine()

    await index_blocks()

    expected = {(ETHER_ADDRESS, sender.address, 5), (ETHER_ADDRESS, None, 9)}
    assert set(await fetch_transfers(client, wallet.address)) == expected


async def test_request_count_does_not_grow_with_a_blocks_transactions(chain, wallet, sender, index_blocks, node_proxy):
    async def count_requests(transaction_count):
        for _ in range(transaction_count):
            await chain.send(sender, wallet.address, value=5)
        await chain.mine()
        node_proxy.requests.clear()
        await index_blocks()
        return len(node_proxy.requests)

    await chain.set_automine(False)

    assert await count_requests(1) >= await count_requests(10)


async def test_rotation_reaches_every_address(client, chain, wallet, sender, index_blocks, monkeypatch):
    for _ in range(4):
        await fetch_page(client, create_address())
    await chain.mine()
    await index_blocks()
    monkeypatch.setattr(indexer, "ROTATION_ADDRESS_COUNT", 2)

    await send_ether_through_contract(chain, sender, wallet.address, 9)
    await chain.mine(2)
    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == [(ETHER_ADDRESS, None, 9)]


async def test_omits_zero_value_transfers(client, chain, wallet, sender, index_blocks):
    await chain.send(sender, wallet.address, value=0)
    await chain.send(sender, USDC, TRANSFER.encode(wallet.address, 0))

    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == []


async def test_omits_a_reverted_ether_transfer(client, chain, wallet, sender, index_blocks):
    reverting_code = "0x5f5ffd"
    await chain.request("anvil_setCode", wallet.address, reverting_code)
    await chain.send(sender, wallet.address, value=5)

    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == []


async def test_omits_the_output_of_the_wallets_own_swap(client, chain, wallet, index_blocks):
    await chain.send(wallet, CONTRACTS.swap_router02, encode_ether_swap(wallet.address), ONE_ETHER)

    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == []


async def test_omits_ether_that_the_wallet_unwrapped(client, chain, wallet, index_blocks):
    await chain.send(wallet, CONTRACTS.weth, ContractFunction("deposit", []).encode(), ONE_ETHER)
    await chain.send(wallet, CONTRACTS.weth, ContractFunction("withdraw", ["uint256"]).encode(ONE_ETHER))

    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == []


async def test_announces_a_transfer_to_its_subscription(chain, wallet, sender, index_blocks, published_events):
    await chain.send(sender, wallet.address, value=5)

    await index_blocks()

    expected = (hash_subscription_id(SUBSCRIPTION_ID), {"type": "transfer", "address": wallet.address})
    assert await published_events.drain() == [expected]


async def test_reorganization_removes_a_transfer(client, chain, wallet, sender, index_blocks):
    await chain.send(sender, wallet.address, value=1)
    await chain.send(sender, wallet.address, value=2)
    await index_blocks()

    await chain.reorganize(1)
    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == [(ETHER_ADDRESS, sender.address, 1)]


async def test_reorganized_payment_does_not_return_as_received_ether(client, chain, wallet, index_blocks):
    await chain.send(wallet, create_address(), value=1_000)
    await index_blocks()

    await chain.reorganize(1)
    await index_blocks()

    assert await fetch_transfers(client, wallet.address) == []


async def test_detects_a_reorganization_during_downtime(client, chain, wallet, sender, index_blocks, start_indexer):
    await chain.send(sender, wallet.address, value=2)
    await chain.mine(2)
    await index_blocks()

    await chain.reorganize(3)
    await start_indexer()()

    assert await fetch_transfers(client, wallet.address) == []


async def test_catches_up_beyond_the_nodes_state_history(client, chain, wallet, sender, index_blocks, node_proxy):
    await chain.mine()
    await index_blocks()
    await chain.send(sender, wallet.address, value=5)
    await send_ether_through_contract(chain, sender, wallet.address, 9)
    await chain.mine(66)
    node_proxy.inject_faults(seed=2)

    for _ in range(3):
        await chain.mine()
        await index_blocks()

    assert await fetch_transfers(client, wallet.address) == [
        (ETHER_ADDRESS, sender.address, 5),
        (ETHER_ADDRESS, None, 9),
    ]
    assert node_proxy.violations == []


async def test_two_workers_record_a_transfer_once(client, chain, wallet, sender, index_blocks, start_indexer):
    await chain.send(sender, wallet.address, value=5)

    await asyncio.gather(index_blocks(), start_indexer()())

    assert await fetch_transfers(client, wallet.address) == [(ETHER_ADDRESS, sender.address, 5)]


async def test_waits_for_a_node_that_is_behind_the_index(client, chain, sender, session_factory, start_indexer):
    address = create_address()
    await fetch_page(client, address)
    async with session_factory.begin() as session:
        session.add(IndexedBlock(number=1_000_000, hash="0x"))
    await chain.send(sender, address, value=5)

    await start_indexer()()

    assert await fetch_transfers(client, address) == []
