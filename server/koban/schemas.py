"""The base model and the field types of every request, response and event."""

import re
from enum import StrEnum
from functools import lru_cache
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from koban.addresses import to_checksum

MAX_UINT256 = 2**256 - 1
AMOUNT_PATTERN = "^[0-9]{1,78}$"
HEX_DATA_PATTERN = "^0x([0-9a-fA-F]{2})*$"


class ApiModel(BaseModel):
    """A model with snake_case fields in Python and camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Currency(StrEnum):
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"


@lru_cache(maxsize=4_096)
def normalize_address(address: str) -> str:
    """Return `address` checksummed. A mixed-case address must already carry its EIP-55 checksum."""
    digits = address[2:]
    checksummed_address = to_checksum(address)
    if digits not in (digits.lower(), digits.upper()) and address != checksummed_address:
        raise ValueError("address has an invalid checksum")
    return checksummed_address


def parse_amount(value: object) -> object:
    if not isinstance(value, str):
        return value
    if not re.fullmatch(AMOUNT_PATTERN, value):
        raise ValueError("amount must be a decimal integer in base units")
    return int(value)


def parse_hex_data(value: object) -> object:
    if not isinstance(value, str):
        return value
    if not re.fullmatch(HEX_DATA_PATTERN, value):
        raise ValueError("data must be 0x followed by an even number of hexadecimal digits")
    return bytes.fromhex(value[2:])


Address = Annotated[str, StringConstraints(pattern="^0x[0-9a-fA-F]{40}$"), AfterValidator(normalize_address)]

TransactionHash = Annotated[str, StringConstraints(pattern="^0x[0-9a-fA-F]{64}$"), AfterValidator(str.lower)]

# Base units are a decimal string in JSON, because a JavaScript number holds only 53 bits.
Amount = Annotated[
    int,
    Field(strict=True, ge=0, le=MAX_UINT256),
    BeforeValidator(parse_amount),
    PlainSerializer(str, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]

PositiveAmount = Annotated[Amount, Field(gt=0), WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN})]

HexData = Annotated[
    bytes,
    BeforeValidator(parse_hex_data),
    PlainSerializer(lambda data: f"0x{data.hex()}", return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": HEX_DATA_PATTERN}),
]
