from datetime import datetime

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class RateLimitAttempt(SQLModel, table=True):
    """One attempt that counts against a limit until `expires_at`."""

    __tablename__ = "rate_limit_attempts"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    # A keyed hash of the limit's name and the subject.
    key: str = Field(index=True)
    expires_at: datetime = Field(index=True)
