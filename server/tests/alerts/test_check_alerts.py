import asyncio
import random
from datetime import timedelta
from decimal import Decimal

import pytest
from sqlmodel import select

from koban.alerts.jobs import check_alerts
from koban.alerts.models import AlertDirection, AlertStatus, PriceAlert
from koban.catalog.contracts import CONTRACTS
from koban.database import get_utc_now
from koban.schemas import Currency
from tests.support.fixed_prices import FixedPriceTracker


async def fetch_notifications(device):
    return (await device.push_client.get("/notifications")).json()


@pytest.fixture
def move_price(session_factory, price_tracker):
    async def move_price(price, currency=Currency.USD):
        price_tracker.set_price("eth", price, currency)
        await check_alerts(session_factory, price_tracker)

    return move_price


@pytest.fixture
async def crossed_on_chain(app, chain, create_alert):
    await create_alert()
    await chain.set_price(CONTRACTS.weth, 3_010)
    await app.state.block_follower.poll()


async def test_price_on_the_chain_triggers_an_alert(app, session_factory, crossed_on_chain, fetch_statuses):
    await check_alerts(session_factory, app.state.price_tracker)

    assert await fetch_statuses() == ["triggered"]


async def test_stale_price_triggers_nothing(app, session_factory, crossed_on_chain, fetch_statuses, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(seconds=2 * app.state.settings.max_block_age_seconds))

    await check_alerts(session_factory, app.state.price_tracker)

    assert await fetch_statuses() == ["active"]


@pytest.mark.parametrize(
    ("direction", "target", "price", "expected_title", "expected_body"),
    [
        ("above", "3000", 3_010, "ETH rose above $3,000", "Ether reached $3,010.00."),
        ("below", "7.5", 7.49, "ETH fell below $7.50", "Ether reached $7.4900."),
        ("below", "0.00000012", 1.1e-7, "ETH fell below $0.00000012", "Ether reached $0.00000011000."),
    ],
)
async def test_notification_names_target_and_price(
    device, create_alert, move_price, direction, target, price, expected_title, expected_body
):
    await create_alert(direction=direction, target=target)

    await move_price(price)

    [notification] = await fetch_notifications(device)
    assert (notification["title"], notification["body"]) == (expected_title, expected_body)


async def test_alert_is_checked_in_its_own_currency(create_alert, move_price, fetch_statuses):
    await create_alert(currency="EUR")

    await move_price(3_010, Currency.USD)

    assert await fetch_statuses() == ["active"]


async def test_price_from_before_the_alert_triggers_nothing(create_alert, move_price, price_tracker, fetch_statuses):
    await create_alert()
    price_tracker.block_timestamp -= 12

    await move_price(3_010)

    assert await fetch_statuses() == ["active"]


async def test_two_workers_queue_one_notification(device, create_alert, move_price):
    await create_alert()

    await asyncio.gather(move_price(3_010), move_price(3_010))

    assert len(await fetch_notifications(device)) == 1


async def test_price_that_crosses_and_returns_while_offline_notifies_once(device, create_alert, move_price):
    await create_alert()

    for price in (3_010, 2_900, 3_020, 2_900):
        await move_price(price)

    assert len(await fetch_notifications(device)) == 1


async def test_events_go_only_to_the_owner(user, create_device, create_alert, move_price, published_events):
    await create_device()
    await create_alert()
    await published_events.drain()

    await move_price(3_010)

    events = [(recipient, event["type"]) for recipient, event in await published_events.drain()]
    assert events == [(str(user.id), "alert"), (str(user.id), "notification")]


async def test_exactly_the_crossed_alerts_trigger_across_batches(session_factory, session, user, monkeypatch):
    monkeypatch.setattr("koban.alerts.jobs.BATCH_SIZE", 25)
    generator = random.Random(7)
    price_ids = ["eth", "uni", "dai"]
    values = [0.1, 0.2, 0.3]
    prices = {currency: {price_id: generator.choice(values) for price_id in price_ids} for currency in Currency}
    alerts = [
        PriceAlert(
            user_id=user.id,
            price_id=generator.choice(price_ids),
            currency=generator.choice(list(Currency)),
            direction=generator.choice(list(AlertDirection)),
            target=Decimal(str(generator.choice(values))),
        )
        for _ in range(200)
    ]
    session.add_all(alerts)
    await session.commit()

    def is_crossed(alert):
        price = prices[alert.currency][alert.price_id]
        return price >= float(alert.target) if alert.direction == "above" else price <= float(alert.target)

    await check_alerts(session_factory, FixedPriceTracker(prices))

    triggered_ids = await session.exec(select(PriceAlert.id).filter_by(status=AlertStatus.TRIGGERED))
    assert set(triggered_ids) == {alert.id for alert in alerts if is_crossed(alert)}
