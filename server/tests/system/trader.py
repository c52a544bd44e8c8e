"""A signed-in user with work for the worker: a limit order, a price alert and a redeemed code."""

from sqlmodel import select

from koban.catalog.contracts import CONTRACTS
from koban.notifications.models import Notification
from tests.support.orders import fetch_balance, fund_maker, serialize_order, sign_order
from tests.support.promo_codes import DAI, PAYOUT_AMOUNT, store_code

START_PRICE_USD = 2_900
TARGET_PRICE_USD = 3_000


class Trader:
    def __init__(self, deployment, user_session, wallet, client):
        self.user_session = user_session
        self.wallet = wallet
        self.client = client
        self.code = None
        self._deployment = deployment

    async def create_due_work(self):
        """Create the order and the alert below their target price, redeem a code, and raise the price."""
        chain = self._deployment.chain
        await chain.set_price(CONTRACTS.weth, START_PRICE_USD)
        await self._deployment.mine_until(self._is_price_below_target)

        order = sign_order(self._deployment.settings, self.wallet, price=TARGET_PRICE_USD)
        await fund_maker(chain, self.wallet, order.src_token, order.src_amount)
        await self._post("/orders", serialize_order(order))
        await self._post(
            "/alerts", {"priceId": "eth", "direction": "above", "target": TARGET_PRICE_USD, "currency": "USD"}
        )
        self.code = await store_code(self._deployment.session_factory)
        await self._post("/redeem", {"code": self.code, "address": self.wallet.address})

        await chain.set_price(CONTRACTS.weth, TARGET_PRICE_USD + 100)

    async def is_work_complete(self):
        records = [(await self.client.get(path)).json()[0] for path in ("/orders", "/alerts", "/redemptions")]
        return [record["status"] for record in records] == ["filled", "triggered", "paid"]

    async def count_outcomes(self):
        async with self._deployment.session_factory() as session:
            query = select(Notification.kind).where(Notification.session_id == self.user_session.id)
            notification_kinds = list(await session.exec(query))
        return {
            "payouts": await fetch_balance(self._deployment.chain.node, DAI, self.wallet.address) / PAYOUT_AMOUNT,
            "fill_notifications": notification_kinds.count("order"),
            "alert_notifications": notification_kinds.count("alert"),
        }

    async def _post(self, path, body):
        response = await self.client.post(path, json=body)
        assert response.is_success, response.text

    async def _is_price_below_target(self):
        prices = (await self.client.get("/prices", params={"currency": "USD"})).json()["prices"]
        return any(price["priceId"] == "eth" and price["price"] < TARGET_PRICE_USD for price in prices)
