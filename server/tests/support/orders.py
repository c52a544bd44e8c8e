"""Signed limit orders, for tests and benchmarks."""

import secrets
from datetime import timedelta
from fractions import Fraction

from koban.catalog.erc20 import APPROVE, BALANCE_OF
from koban.catalog.tokens import ETHER_ADDRESS, TOKENS_BY_SYMBOL
from koban.database import get_utc_now
from koban.node.types import Call
from koban.orders.models import LimitOrder
from koban.orders.schemas import OrderCreate
from koban.orders.settlement import RATE_SCALE, encode_order_message


def sign_order(settings, maker, sell="WETH", amount=1, buy="USDC", price=3000, **fields):
    """Sell `amount` whole tokens for `price` whole tokens each. The local chain starts with ether at $2,900."""
    src_token, dst_token = TOKENS_BY_SYMBOL[sell], TOKENS_BY_SYMBOL[buy]
    default_fields = {
        "maker": maker.address,
        "src_token": src_token.address,
        "dst_token": dst_token.address,
        "src_amount": int(Fraction(str(amount)) * 10**src_token.decimals),
        "target_rate": Fraction(str(price)) * RATE_SCALE * 10**dst_token.decimals // 10**src_token.decimals,
        "nonce": secrets.randbits(128),
        "expires_at": get_utc_now().replace(microsecond=0) + timedelta(days=1),
    }
    order = LimitOrder(**default_fields | fields)
    order.signature = bytes(maker.sign_message(encode_order_message(order, settings)).signature)
    return order


def serialize_order(order):
    return OrderCreate.model_validate(order).model_dump(mode="json")


async def fund_maker(chain, maker, token_address, amount):
    await chain.mint(token_address, maker.address, amount)
    await set_allowance(chain, maker, token_address, amount)


async def set_allowance(chain, maker, token_address, amount):
    await chain.send(maker, token_address, APPROVE.encode(chain.settlement_address, amount))


async def fetch_balance(node, token_address, owner):
    if token_address == ETHER_ADDRESS:
        return await node.get_balance(owner)
    return int.from_bytes(await node.call(Call(token_address, BALANCE_OF.encode(owner))))
