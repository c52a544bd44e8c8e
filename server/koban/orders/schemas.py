from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from koban.orders.models import OrderStatus, StatusReason
from koban.orders.settlement import FEE_BPS
from koban.schemas import Address, Amount, ApiModel, HexData, PositiveAmount, TransactionHash


class SignedFields(ApiModel):
    maker: Address
    src_token: Address = Field(description="An ERC-20 token. Ether is wrapped before it is sold.")
    dst_token: Address
    src_amount: PositiveAmount
    target_rate: PositiveAmount = Field(description="Base units of dstToken per base unit of srcToken, times 10^36.")
    nonce: Amount = Field(description="A random 128-bit value.")
    expires_at: AwareDatetime = Field(description="Signed as Unix seconds.")


class OrderCreate(SignedFields):
    signature: HexData = Field(description="The maker's 65-byte EIP-712 signature.")


class OrderPublic(SignedFields):
    id: UUID
    fee_bps: int = FEE_BPS
    status: OrderStatus
    status_reason: StatusReason | None
    is_cancel_requested: bool = Field(description="A cancel came after the fill was signed, and applies if it fails.")
    created_at: datetime
    updated_at: datetime
    touched_at: datetime | None = Field(description="When the mid rate first reached the target.")
    fill_tx: TransactionHash | None
    fill_block_number: int | None
    filled_at: datetime | None
    dst_amount: Amount | None = Field(description="What the maker received, after the fee.")
    fee_amount: Amount | None


class OrderTerms(ApiModel):
    min_value_usd: int
    min_src_amount: Amount


class OrderEvent(ApiModel):
    """An order was created, or its status or the reason for it changed."""

    type: Literal["order"] = "order"
    id: UUID
    status: OrderStatus
    fill_tx: TransactionHash | None
