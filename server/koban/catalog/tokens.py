"""The supported tokens. The app bundles a generated copy of tokens.json."""

from pathlib import Path

from pydantic import TypeAdapter

from koban.errors import ApiError
from koban.schemas import Address, ApiModel

# ERC-7528.
ETHER_ADDRESS = "0xEeeeeEeeeEeEeeEeEeEeeEEEeeeeEeeeeeeeEEeE"


class Token(ApiModel):
    address: Address
    symbol: str
    name: str
    decimals: int
    price_id: str
    swappable: bool
    requires_approval_reset: bool


TOKENS = TypeAdapter(list[Token]).validate_json(Path(__file__).with_name("tokens.json").read_bytes())
ERC20_TOKENS = [token for token in TOKENS if token.address != ETHER_ADDRESS]
TOKENS_BY_ADDRESS = {token.address: token for token in TOKENS}
TOKENS_BY_SYMBOL = {token.symbol: token for token in TOKENS}


def get_token(address: str) -> Token:
    if address not in TOKENS_BY_ADDRESS:
        raise ApiError(422, "unknown_token", "Koban doesn't support this token.")
    return TOKENS_BY_ADDRESS[address]
