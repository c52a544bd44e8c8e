import pytest

from koban.catalog.tokens import ETHER_ADDRESS

EMAIL = "trader@example.com"


async def test_update_changes_only_the_given_fields(user_client):
    await user_client.patch("/account", json={"currency": "EUR"})
    await user_client.patch("/account", json={"notificationsEnabled": False})

    account = (await user_client.get("/account")).json()

    assert (account["displayName"], account["currency"], account["notificationsEnabled"]) == ("Trader", "EUR", False)


async def test_update_leaves_other_users_unchanged(user_client, create_device):
    other_device = await create_device()

    await user_client.patch("/account", json={"displayName": "Savings"})

    assert (await other_device.client.get("/account")).json()["displayName"] == "Trader"


async def test_display_name_is_trimmed_and_otherwise_stored_as_typed(user_client):
    await user_client.patch("/account", json={"displayName": "  小判 <b>'; -- 🪙 "})

    response = await user_client.get("/account")

    assert response.json()["displayName"] == "小判 <b>'; -- 🪙"


@pytest.mark.parametrize("display_name", ["   ", "x" * 31, "two\nlines", "nul\x00"])
async def test_invalid_display_name_is_refused(user_client, display_name):
    response = await user_client.patch("/account", json={"displayName": display_name})

    assert response.status_code == 422


async def test_update_is_published_to_the_users_devices(user, user_client, published_events):
    await user_client.patch("/account", json={"currency": "EUR"})

    assert await published_events.drain() == [(str(user.id), {"type": "account"})]


async def test_notification_email_accepts_the_sign_in_address(sign_in):
    user_client = await sign_in(EMAIL)

    response = await user_client.put("/account/notification-email", json={"email": "Trader@example.com"})

    assert response.json()["notificationEmail"] == EMAIL


async def test_notification_email_refuses_any_other_address(sign_in):
    user_client = await sign_in(EMAIL)

    response = await user_client.put("/account/notification-email", json={"email": "other@example.com"})

    assert response.json()["code"] == "email_mismatch"


async def test_disabling_notification_email_erases_the_address(sign_in, dump_database):
    user_client = await sign_in(EMAIL)
    await user_client.put("/account/notification-email", json={"email": EMAIL})

    await user_client.put("/account/notification-email", json={"email": None})

    assert EMAIL not in await dump_database()


async def test_deletion_leaves_no_row_that_names_the_user(user, user_client, dump_database):
    alert = {"priceId": "eth", "direction": "above", "target": "1000000", "currency": "USD"}
    watchlist = {"tokenAddresses": [ETHER_ADDRESS], "baseTokenAddresses": []}
    (await user_client.post("/alerts", json=alert)).raise_for_status()
    (await user_client.put("/watchlist", json=watchlist)).raise_for_status()

    await user_client.delete("/account")

    assert str(user.id) not in await dump_database()


async def test_deletion_leaves_other_users_signed_in(user_client, create_device):
    other_device = await create_device()

    await user_client.delete("/account")

    assert (await other_device.client.get("/account")).status_code == 200
