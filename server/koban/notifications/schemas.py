from typing import Literal
from uuid import UUID

from pydantic import Field

from koban.notifications.models import NotificationKind
from koban.schemas import Address, ApiModel

PAGE_SIZE = 100


class NotificationPublic(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    token_address: Address


class NotificationEvent(NotificationPublic):
    type: Literal["notification"] = "notification"


class NotificationAcknowledgement(ApiModel):
    ids: list[UUID] = Field(max_length=PAGE_SIZE)
