import random
from datetime import UTC, datetime

from eth_utils import keccak
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from koban.addresses import to_checksum
from koban.catalog.abi import ContractFunction
from koban.catalog.tokens import ETHER_ADDRESS, TOKENS_BY_SYMBOL
from koban.node.types import Call
from koban.orders.models import LimitOrder
from koban.orders.settlement import ORDER_TYPE, encode_order_message, get_signed_fields, is_signed_by_maker

HASH_ORDER = ContractFunction("hashOrder", [ORDER_TYPE])

# src/ethereum/order.test.js asserts the same digest for the same order.
REFERENCE_DIGEST = "0x7d14f5e46055d706747b717aa5116a97ce270ecc8574ad01bb42160a9acfa3b5"
REFERENCE_ORDER = LimitOrder(
    maker="0x976EA74026E726554dB657fA54763abd0C3a0aa9",
    src_token=TOKENS_BY_SYMBOL["USDC"].address,
    dst_token=ETHER_ADDRESS,
    src_amount=2_000 * 10**6,
    target_rate=4 * 10**44,
    nonce=2**128 - 1,
    expires_at=datetime(2030, 1, 1, tzinfo=UTC),
)


def compute_server_digest(order, settings):
    message = encode_order_message(order, settings)
    return keccak(b"\x19" + message.version + message.header + message.body)


async def fetch_contract_digest(chain, order):
    return await chain.node.call(Call(chain.settlement_address, HASH_ORDER.encode(get_signed_fields(order))))


async def test_contract_computes_the_digest_that_the_app_signs(chain):
    assert f"0x{(await fetch_contract_digest(chain, REFERENCE_ORDER)).hex()}" == REFERENCE_DIGEST


async def test_server_and_contract_compute_same_digest(chain, settings):
    generator = random.Random(1)
    for _ in range(20):
        addresses = {name: to_checksum(generator.randbytes(20)) for name in ("maker", "src_token", "dst_token")}
        integers = {name: generator.getrandbits(256) for name in ("src_amount", "target_rate", "nonce")}
        order = LimitOrder(**addresses, **integers, expires_at=datetime.fromtimestamp(generator.getrandbits(32), UTC))

        assert compute_server_digest(order, settings) == await fetch_contract_digest(chain, order)


@hypothesis_settings(max_examples=30)
@given(signature=st.binary(max_size=70) | st.binary(min_size=64, max_size=64).map(lambda rs: rs + b"\x1b"))
def test_arbitrary_bytes_are_not_a_signature(settings, signature):
    order = LimitOrder(**REFERENCE_ORDER.model_dump() | {"signature": signature})

    assert not is_signed_by_maker(order, settings)
