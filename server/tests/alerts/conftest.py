import pytest

from koban.markets.tracker import get_price_tracker
from koban.schemas import Currency
from tests.support.fixed_prices import FixedPriceTracker


@pytest.fixture
def price_tracker(app):
    price_tracker = FixedPriceTracker({Currency.USD: {"eth": 2_900.0, "uni": 7.6}, Currency.EUR: {"eth": 2_700.0}})
    app.dependency_overrides[get_price_tracker] = lambda: price_tracker
    return price_tracker


@pytest.fixture
def create_alert(user_client):
    async def create_alert(**fields):
        alert = {"priceId": "eth", "direction": "above", "target": "3000", "currency": "USD", **fields}
        return await user_client.post("/alerts", json=alert)

    return create_alert


@pytest.fixture
def fetch_statuses(user_client):
    async def fetch_statuses():
        return [alert["status"] for alert in (await user_client.get("/alerts")).json()]

    return fetch_statuses
