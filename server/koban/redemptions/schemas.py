from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from koban.redemptions.models import CodeKind, RedemptionStatus
from koban.schemas import Address, Amount, ApiModel, TransactionHash


class RedemptionCreate(ApiModel):
    """Letter case, spaces and dashes in `code` are ignored. `address` receives the payout."""

    code: str = Field(max_length=100)
    address: Address


class RedemptionPublic(ApiModel):
    id: UUID
    kind: CodeKind
    code_suffix: str
    address: Address
    token_address: Address
    amount: Amount
    status: RedemptionStatus
    tx_hash: TransactionHash | None
    stipend_wei: Amount | None
    stipend_tx_hash: TransactionHash | None
    created_at: datetime


class RedemptionEvent(ApiModel):
    type: Literal["redemption"] = "redemption"
    id: UUID
    status: RedemptionStatus
    tx_hash: TransactionHash | None
