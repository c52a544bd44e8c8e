"""A maker that is delegated under EIP-7702 runs its own code when a fill pays it ether."""

import pytest

from tests.support.chain import create_address

# STOP.
PAYABLE_CODE = "0x00"
# PUSH3 0x100000, MLOAD, STOP: expands memory to 1 MB, for 2.2 million gas.
GAS_CONSUMING_CODE = "0x621000005100"


@pytest.fixture
def store_delegated_order(chain, maker, store_order):
    """Store an order whose fee covers the gas of an ordinary fill."""

    async def store_delegated_order(delegate_code, buy="ETH"):
        order = await store_order(sell="USDC", amount=30_000, buy=buy, target_rate=1)
        delegate = create_address()
        await chain.request("anvil_setCode", delegate, delegate_code)
        await chain.request("anvil_setCode", maker.address, f"0xef0100{delegate[2:]}")
        return order

    return store_delegated_order


async def test_fill_that_needs_excessive_gas_is_not_signed(worker, store_delegated_order, list_transactions):
    await store_delegated_order(GAS_CONSUMING_CODE)

    await worker.process_block()

    assert await list_transactions() == []


async def test_maker_code_cannot_spend_executor_reserve(create_worker, store_delegated_order, get_status):
    order = await store_delegated_order(PAYABLE_CODE)

    await create_worker(executor_reserve_wei=10**30).fill_orders()

    assert await get_status(order) == ("open", "gas_reserve")


@pytest.mark.parametrize(("buy", "is_public"), [("ETH", True), ("WETH", False)])
async def test_only_fill_that_runs_maker_code_bypasses_relay(
    worker, store_delegated_order, list_transactions, buy, is_public
):
    await store_delegated_order(PAYABLE_CODE, buy)

    await worker.process_block()

    assert [transaction.is_public for transaction in await list_transactions()] == [is_public]
