"""The interface of contracts/LimitOrderSettlement.sol: its constants, typed data, calldata and events."""

from eth_abi.abi import decode
from eth_account import Account
from eth_account.messages import SignableMessage, encode_typed_data
from eth_keys.constants import SECPK1_N
from eth_keys.exceptions import BadSignature
from eth_utils.crypto import keccak

from koban.catalog.abi import ContractFunction, compute_event_topic
from koban.orders.models import LimitOrder
from koban.quotes.schemas import Quote
from koban.quotes.service import BPS_DENOMINATOR
from koban.settings import Settings
from koban.transactions.sender import TransactionRequest

RATE_SCALE = 10**36
FEE_BPS = 10
V2_POOL = 0
FILL_SLIPPAGE_BPS = 50
FILL_REFERENCE_PREFIX = "order:"

ORDER_FIELD_TYPES = {
    "maker": "address",
    "src": "address",
    "dst": "address",
    "srcAmount": "uint256",
    "targetRate": "uint256",
    "nonce": "uint256",
    "expiresAt": "uint256",
}
ORDER_TYPE = f"({','.join(ORDER_FIELD_TYPES.values())})"

FILL = ContractFunction("fill", [ORDER_TYPE, "bytes", "(uint256,(address,uint24)[])[]", "uint256"])
IS_NONCE_USED = ContractFunction("isNonceUsed", ["address", "uint256"], ["bool"])
ORDER_FILLED_TOPIC = compute_event_topic("OrderFilled(address,uint256,uint256,uint256)")


def get_signed_fields(order: LimitOrder) -> tuple[str, str, str, int, int, int, int]:
    expires_at = int(order.expires_at.timestamp())
    return order.maker, order.src_token, order.dst_token, order.src_amount, order.target_rate, order.nonce, expires_at


def encode_order_message(order: LimitOrder, settings: Settings) -> SignableMessage:
    return encode_typed_data(
        domain_data={
            "name": "Koban Limit Orders",
            "version": "1",
            "chainId": settings.chain_id,
            "verifyingContract": settings.settlement_address,
        },
        message_types={"Order": [{"name": name, "type": abi_type} for name, abi_type in ORDER_FIELD_TYPES.items()]},
        message_data=dict(zip(ORDER_FIELD_TYPES, get_signed_fields(order), strict=True)),
    )


def is_signed_by_maker(order: LimitOrder, settings: Settings) -> bool:
    """Accept only what OpenZeppelin's ECDSA accepts: 65 bytes, a low `s` (EIP-2) and a `v` of 27 or 28."""
    signature = order.signature
    if len(signature) != 65:
        return False
    r, s, v = int.from_bytes(signature[:32]), int.from_bytes(signature[32:64]), signature[64]
    if not (0 < r < SECPK1_N and 0 < s <= SECPK1_N // 2 and v in (27, 28)):
        return False
    try:
        signer: str = Account.recover_message(encode_order_message(order, settings), signature=signature)
    except BadSignature:
        return False
    return signer == order.maker


def get_fill_reference(order: LimitOrder) -> str:
    return FILL_REFERENCE_PREFIX + keccak(order.signature).hex()


def build_fill_request(
    order: LimitOrder, quote: Quote, settlement_address: str, *, is_public: bool
) -> TransactionRequest:
    routes = [
        (route.src_amount, [(hop.dst_token, V2_POOL if hop.protocol == "v2" else hop.fee) for hop in route.hops])
        for route in quote.routes
    ]
    min_output = quote.dst_amount * (BPS_DENOMINATOR - FILL_SLIPPAGE_BPS) // BPS_DENOMINATOR
    data = FILL.encode(get_signed_fields(order), order.signature, routes, min_output)
    return TransactionRequest(to=settlement_address, data=data, success_topic=ORDER_FILLED_TOPIC, is_public=is_public)


def decode_fill_amounts(log_data: bytes) -> tuple[int, int]:
    """Return the maker's amount and the fee from an `OrderFilled` event."""
    dst_amount, fee_amount = decode(["uint256", "uint256"], log_data)
    return dst_amount, fee_amount
