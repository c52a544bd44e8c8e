from datetime import date

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class CrashReport(SQLModel, table=True):
    """Linked to no user, device or client address. Only the day is kept, so that no request log dates it either."""

    __tablename__ = "crash_reports"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    received_on: date = Field(index=True)
    error_name: str
    message: str
    stack: str
    component_stack: str
    app_version: str
    platform: str
    os_version: str
    device_model: str
