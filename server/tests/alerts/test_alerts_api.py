import asyncio
from collections import Counter

import pytest

from koban.alerts.jobs import check_alerts

pytestmark = pytest.mark.usefixtures("price_tracker")


@pytest.fixture
async def triggered_alert_id(create_alert, session_factory, price_tracker):
    alert_id = (await create_alert()).json()["id"]
    price_tracker.set_price("eth", 3_010)
    await check_alerts(session_factory, price_tracker)
    price_tracker.set_price("eth", 2_900)
    return alert_id


async def test_created_alert_is_listed(user_client, create_alert):
    alert = (await create_alert()).json()

    assert (await user_client.get("/alerts")).json() == [alert]


@pytest.mark.parametrize(("direction", "target"), [("below", "0.00000012"), ("above", "9" * 12 + "." + "9" * 18)])
async def test_extreme_target_is_returned_exactly(create_alert, direction, target):
    response = await create_alert(direction=direction, target=target)

    assert response.json()["target"] == target


@pytest.mark.parametrize(
    "target",
    ["0", "-1", "NaN", "Infinity", "1e13", "1e-19", "1e999999"],
)
async def test_invalid_target_is_refused(create_alert, target):
    response = await create_alert(direction="below", target=target)

    assert response.status_code == 422


async def test_trailing_zeros_of_a_target_are_dropped(create_alert):
    response = await create_alert(target="3000." + "0" * 20_000)

    assert response.json()["target"] == "3000"


async def test_unknown_token_is_refused(create_alert):
    response = await create_alert(priceId="unlisted")

    assert response.json()["code"] == "unknown_token"


async def test_token_without_a_price_is_refused(create_alert):
    response = await create_alert(priceId="dai")

    assert response.json()["code"] == "price_unavailable"


@pytest.mark.parametrize(
    ("direction", "target", "expected_message"),
    [
        ("above", "2900", "ETH is already at $2,900.00. Choose a higher target."),
        ("below", "3000", "ETH is already at $2,900.00. Choose a lower target."),
    ],
)
async def test_crossed_target_is_explained(create_alert, direction, target, expected_message):
    response = await create_alert(direction=direction, target=target)

    assert (response.status_code, response.json()["message"]) == (409, expected_message)


async def test_concurrent_creates_never_exceed_30_alerts(create_alert, fetch_statuses):
    responses = await asyncio.gather(*(create_alert(target=str(3_000 + index)) for index in range(40)))

    assert Counter(response.status_code for response in responses) == {201: 30, 409: 10}
    assert await fetch_statuses() == ["active"] * 30


async def test_deleted_alert_is_not_listed(user_client, create_alert, fetch_statuses):
    alert_id = (await create_alert()).json()["id"]

    await user_client.delete(f"/alerts/{alert_id}")

    assert await fetch_statuses() == []


async def test_rearm_activates_a_triggered_alert(user_client, triggered_alert_id):
    alert = (await user_client.post(f"/alerts/{triggered_alert_id}/rearm")).json()

    assert (alert["status"], alert["triggeredAt"]) == ("active", None)


async def test_rearm_is_refused_while_the_target_is_crossed(user_client, triggered_alert_id, price_tracker):
    price_tracker.set_price("eth", 3_010)

    response = await user_client.post(f"/alerts/{triggered_alert_id}/rearm")

    assert response.json()["code"] == "target_already_crossed"


async def test_rearm_counts_against_the_limit(user_client, triggered_alert_id, create_alert, monkeypatch):
    monkeypatch.setattr("koban.alerts.service.MAX_ACTIVE_ALERTS", 1)
    (await create_alert()).raise_for_status()

    response = await user_client.post(f"/alerts/{triggered_alert_id}/rearm")

    assert response.json()["code"] == "active_alert_limit"


async def test_another_user_cannot_read_an_alert(create_alert, create_device):
    await create_alert()

    response = await (await create_device()).client.get("/alerts")

    assert response.json() == []


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("POST", "/rearm")])
async def test_another_user_cannot_change_an_alert(triggered_alert_id, create_device, fetch_statuses, method, suffix):
    response = await (await create_device()).client.request(method, f"/alerts/{triggered_alert_id}{suffix}")

    assert response.status_code == 404
    assert await fetch_statuses() == ["triggered"]
