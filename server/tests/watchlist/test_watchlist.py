import asyncio
from uuid import uuid4

from koban.catalog.tokens import TOKENS
from tests.support.chain import create_address

FIRST, SECOND, THIRD = (token.address for token in TOKENS[:3])


async def put_watchlist(client, token_addresses, base=()):
    return await client.put("/watchlist", json={"tokenAddresses": token_addresses, "baseTokenAddresses": base})


async def fetch_watchlist(client):
    return (await client.get("/watchlist")).json()["tokenAddresses"]


async def test_first_sync_merges_with_the_stored_list(user_client):
    await put_watchlist(user_client, [SECOND, FIRST])

    response = await put_watchlist(user_client, [THIRD, FIRST])

    assert response.json()["tokenAddresses"] == [SECOND, FIRST, THIRD]


async def test_stale_device_does_not_restore_a_removed_token(user_client):
    await put_watchlist(user_client, [FIRST, SECOND])
    await put_watchlist(user_client, [FIRST], base=[FIRST, SECOND])

    await put_watchlist(user_client, [FIRST, SECOND, THIRD], base=[FIRST, SECOND])

    assert await fetch_watchlist(user_client) == [FIRST, THIRD]


async def test_repeated_update_does_not_restore_a_removed_token(device, create_device):
    update = {"updateId": str(uuid4()), "tokenAddresses": [FIRST], "baseTokenAddresses": []}
    await device.client.put("/watchlist", json=update)
    await put_watchlist((await create_device(device.user)).client, [], base=[FIRST])

    response = await device.client.put("/watchlist", json=update)

    assert response.json()["tokenAddresses"] == []


async def test_concurrent_additions_are_all_kept(user_client):
    addresses = [token.address for token in TOKENS[:8]]

    await asyncio.gather(*(put_watchlist(user_client, [address]) for address in addresses))

    assert sorted(await fetch_watchlist(user_client)) == sorted(addresses)


async def test_address_is_stored_once_in_any_letter_case(user_client):
    await put_watchlist(user_client, [SECOND.lower(), SECOND])

    assert await fetch_watchlist(user_client) == [SECOND]


async def test_501st_token_is_refused(user_client):
    await put_watchlist(user_client, [create_address() for _ in range(500)])

    response = await put_watchlist(user_client, [FIRST])

    assert response.json()["code"] == "watchlist_limit"


async def test_only_a_change_is_published(user, user_client, published_events):
    await put_watchlist(user_client, [FIRST])
    await put_watchlist(user_client, [FIRST], base=[FIRST])

    assert await published_events.drain() == [(str(user.id), {"type": "watchlist"})]


async def test_each_user_has_a_separate_list(user_client, create_device):
    other_client = (await create_device()).client
    await put_watchlist(user_client, [FIRST])

    await put_watchlist(other_client, [SECOND], base=[FIRST])

    assert await fetch_watchlist(user_client) == [FIRST]
    assert await fetch_watchlist(other_client) == [SECOND]
