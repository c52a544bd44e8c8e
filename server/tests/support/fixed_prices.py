from types import SimpleNamespace

from koban.schemas import Currency


class FixedPriceTracker:
    """The read interface of `PriceTracker`, with prices that the caller sets."""

    def __init__(self, prices_by_currency):
        self._prices_by_currency = prices_by_currency
        self.block_timestamp = 1_800_000_000

    def set_price(self, price_id, price, currency=Currency.USD):
        self._prices_by_currency[currency][price_id] = price

    def get_sample(self):
        return SimpleNamespace(timestamp=self.block_timestamp)

    def get_prices(self, currency):
        return self._prices_by_currency.get(currency, {})

    def get_price(self, price_id, currency=Currency.USD):
        return self.get_prices(currency).get(price_id)
