from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer

from koban.alerts.models import AlertDirection, AlertStatus
from koban.schemas import ApiModel, Currency

TargetPrice = Annotated[
    Decimal,
    Field(gt=0, max_digits=30, decimal_places=18),
    AfterValidator(lambda target: target.normalize()),
    PlainSerializer(lambda target: f"{target:f}", return_type=str, when_used="json"),
]


class AlertCreate(ApiModel):
    price_id: str = Field(max_length=50)
    direction: AlertDirection
    target: TargetPrice
    currency: Currency


class AlertPublic(AlertCreate):
    id: UUID
    status: AlertStatus
    triggered_at: datetime | None
    created_at: datetime


class AlertEvent(ApiModel):
    type: Literal["alert"] = "alert"
    id: UUID
    status: AlertStatus
