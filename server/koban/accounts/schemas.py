from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from koban.schemas import ApiModel, Currency

EmailText = Annotated[str, StringConstraints(max_length=320)]
SignInCodeText = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30, pattern=r"^[^\x00-\x1f\x7f]*$")
]


class SignInCodeRequest(ApiModel):
    email: EmailText


class SignInRequest(ApiModel):
    """`currency` applies only when the sign-in creates the profile."""

    email: EmailText
    code: SignInCodeText
    currency: Currency = Currency.USD


class AccountPublic(ApiModel):
    id: UUID
    display_name: str
    currency: Currency
    notifications_enabled: bool
    notification_email: str | None


class AccountUpdate(ApiModel):
    """An absent or null field keeps its value."""

    display_name: DisplayName | None = None
    currency: Currency | None = None
    notifications_enabled: bool | None = None


class NotificationEmailUpdate(ApiModel):
    """`email` must be the sign-in address. Null disables email notifications and erases the address."""

    email: EmailText | None


class SessionPublic(ApiModel):
    session_token: str
    push_token: str
    account: AccountPublic


class AccountEvent(ApiModel):
    """The profile changed."""

    type: Literal["account"] = "account"


class SessionRevokedEvent(ApiModel):
    """A device signed out. `sessionId` is null when the account was deleted, which revokes every session."""

    type: Literal["sessionRevoked"] = "sessionRevoked"
    session_id: UUID | None
