from datetime import timedelta

import pytest

from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.database import get_utc_now
from koban.redemptions.models import Code, CodeKind
from tests.support.chain import create_address

CODE = "M4TD9XHB7Q2K"


@pytest.fixture
def wallet_address():
    return create_address()


@pytest.fixture
def create_code(session_factory):
    """Store `CODE`, by default as a single-use promo code for 25 DAI."""

    async def create_code(symbol="DAI", **fields):
        defaults = {
            "code": CODE,
            "kind": CodeKind.PROMO,
            "token_address": TOKENS_BY_SYMBOL[symbol].address,
            "amount": 25 * 10**18,
            "max_uses": 1,
            "expires_at": get_utc_now() + timedelta(days=1),
        }
        async with session_factory.begin() as session:
            session.add(Code(**defaults | fields))

    return create_code


@pytest.fixture
def redeem_code(user_client, wallet_address):
    async def redeem_code(client=user_client, code=CODE):
        return await client.post("/redeem", json={"code": code, "address": wallet_address})

    return redeem_code
