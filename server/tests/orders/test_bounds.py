import math
import random
from contextlib import suppress

import pytest

from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.errors import ApiError
from koban.orders.bounds import QuoteBounds
from koban.quotes.projection import apply_routes
from koban.quotes.service import create_quote, get_pool_token

# Hubs, thin pools, and 0 to 18 decimals.
SYMBOLS = ["ETH", "USDC", "USDT", "DAI", "WBTC", "LINK", "SHIB", "GUSD", "SLP", "GODS"]


def generate_quote(generator, graph):
    """Quote between two random tokens for a value of 0.000001 to 1,000 ether."""
    while True:
        src_token, dst_token = (TOKENS_BY_SYMBOL[symbol].address for symbol in generator.sample(SYMBOLS, 2))
        src_amount = math.ceil(10 ** generator.uniform(12, 21) / graph.valuations[get_pool_token(src_token)].rate)
        with suppress(ApiError):
            return create_quote(graph, src_token, dst_token, src_amount)


def test_no_quote_exceeds_its_bounds(app):
    generator = random.Random(1)
    graph = app.state.pool_registry.get_graph()

    for _ in range(30):
        bounds = QuoteBounds(graph)
        for _ in range(30):
            quote = generate_quote(generator, graph)
            pair = (quote.src_token, quote.dst_token)

            assert quote.dst_amount <= bounds.get_max_rate(*pair) * quote.src_amount
            assert quote.dst_amount <= bounds.calculate_max_output(*pair, quote.src_amount)
        # Leaves the pools at prices that disagree with each other.
        graph = apply_routes(graph, quote.routes)


def test_output_bound_counts_most_of_the_price_impact(app):
    graph = app.state.pool_registry.get_graph()
    request = (TOKENS_BY_SYMBOL["USDC"].address, TOKENS_BY_SYMBOL["GODS"].address, 1_000 * 10**6)
    quote = create_quote(graph, *request)

    max_output = QuoteBounds(graph).calculate_max_output(*request)

    assert quote.price_impact_bps > 500
    assert max_output == pytest.approx(quote.dst_amount, rel=0.02)
