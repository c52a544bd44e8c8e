from datetime import datetime
from decimal import Context, Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer

from koban.alerts.models import AlertDirection, AlertStatus
from koban.schemas import ApiModel, Currency

MAX_TARGET_DIGIT_COUNT = 30

TargetPrice = Annotated[
    Decimal,
    Field(gt=0, max_digits=MAX_TARGET_DIGIT_COUNT, decimal_places=18),
    AfterValidator(lambda target: target.normalize(Context(prec=MAX_TARGET_DIGIT_COUNT))),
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
