"""The errors that the API returns and that stop a process at startup."""

from collections.abc import Mapping

from koban.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """A refusal. The app branches on `code` and shows `message` to the user."""

    def __init__(self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


class StartupError(Exception):
    """A misconfiguration. The message tells the operator how to correct it."""
