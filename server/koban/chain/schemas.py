from datetime import datetime
from typing import Literal

from pydantic import Field

from koban.errors import ErrorResponse
from koban.schemas import Address, Amount, ApiModel, HexData, TransactionHash


class Balances(ApiModel):
    """Base units by token address. A token whose contract did not answer is absent."""

    block_number: int
    balances: dict[str, Amount]


class Allowances(ApiModel):
    """Base units by token address. A token whose contract did not answer is absent."""

    block_number: int
    allowances: dict[str, Amount]


class Nonces(ApiModel):
    """The next unused nonce. `finalized` is null while the node has no state for its finalized block."""

    latest: int
    pending: int
    finalized: int | None


AccountType = Literal["eoa", "delegated", "token", "contract"]


class ChainAccount(ApiModel):
    account_type: AccountType
    nonces: Nonces


class EstimateRequest(ApiModel):
    sender: Address = Field(alias="from")
    to: Address
    value: Amount
    data: HexData


class GasEstimate(ApiModel):
    gas_estimate: int


class BroadcastRequest(ApiModel):
    raw_transaction: HexData


class BroadcastResult(ApiModel):
    hash: TransactionHash


class ReceiptTransfer(ApiModel):
    token_address: Address
    sender: Address = Field(serialization_alias="from")
    recipient: Address = Field(serialization_alias="to")
    amount: Amount


class ReceiptPublic(ApiModel):
    block_number: int
    mined_at: datetime
    is_finalized: bool
    gas_used: int
    fee_wei: Amount
    transfers: list[ReceiptTransfer]
    wrapped_wei: Amount
    unwrapped_wei: Amount
    failure: ErrorResponse | None


class TransactionPublic(ApiModel):
    """`confirmed` means status 1 in the receipt. A token transfer succeeded only if `transfers` lists it."""

    hash: TransactionHash
    status: Literal["unknown", "pending", "confirmed", "failed"]
    receipt: ReceiptPublic | None = None
