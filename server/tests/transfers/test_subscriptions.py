from datetime import timedelta

import pytest
import time_machine

from koban.database import get_utc_now
from koban.node.follower import HISTORY_BLOCK_COUNT
from koban.transfers import history
from koban.transfers.jobs import delete_idle_subscriptions
from koban.transfers.models import IndexedBlock
from tests.transfers.helpers import SUBSCRIPTION_ID, fetch_page, fetch_transfers

OTHER_SUBSCRIPTION_ID = "second-device-0123456789"


@pytest.fixture
async def address(chain, wallet, sender, index_blocks):
    """An address with one recorded transfer."""
    await chain.send(sender, wallet.address, value=1)
    await index_blocks()
    return wallet.address


async def delete_subscription(client, address, subscription_id):
    response = await client.delete("/transfers", params={"address": address, "subscriptionId": subscription_id})
    response.raise_for_status()


async def test_removing_the_wallet_deletes_every_row_with_its_address(client, address, dump_database):
    await delete_subscription(client, address, SUBSCRIPTION_ID)

    assert address.lower() not in await dump_database()


async def test_another_device_cannot_delete_the_history(client, address):
    await fetch_page(client, address, OTHER_SUBSCRIPTION_ID)

    await delete_subscription(client, address, OTHER_SUBSCRIPTION_ID)

    assert len(await fetch_transfers(client, address)) == 1


async def test_new_subscription_does_not_reveal_that_the_address_was_tracked(client, address):
    assert await fetch_transfers(client, address, OTHER_SUBSCRIPTION_ID) == []


async def test_history_is_deleted_after_90_days_without_a_request(address, session_factory, dump_database):
    with time_machine.travel(get_utc_now() + timedelta(days=90, minutes=1)):
        await delete_idle_subscriptions(session_factory)

    assert address.lower() not in await dump_database()


async def test_request_restarts_the_90_days(client, address, session_factory):
    with time_machine.travel(get_utc_now() + timedelta(days=89)) as traveller:
        await fetch_page(client, address)
        traveller.shift(timedelta(days=89))
        await delete_idle_subscriptions(session_factory)

    assert len(await fetch_transfers(client, address)) == 1


async def test_page_ends_with_a_whole_block(client, chain, address, sender, index_blocks, monkeypatch):
    monkeypatch.setattr(history, "PAGE_SIZE", 2)
    await chain.set_automine(False)
    for values in ([2, 2], [3]):
        for value in values:
            await chain.send(sender, address, value=value)
        await chain.mine()
    await index_blocks()

    first_page = await fetch_page(client, address)
    second_page = await fetch_page(client, address, from_block=first_page["nextFromBlock"])

    assert ([transfer["amount"] for transfer in first_page["transfers"]], first_page["hasMore"]) == (
        ["1", "2", "2"],
        True,
    )
    assert ([transfer["amount"] for transfer in second_page["transfers"]], second_page["hasMore"]) == (["3"], False)


async def test_next_request_repeats_the_blocks_that_may_reorganize(client, address, session):
    session.add(IndexedBlock(number=1_000, hash="0x"))
    await session.commit()

    assert (await fetch_page(client, address))["nextFromBlock"] == 1_001 - HISTORY_BLOCK_COUNT
