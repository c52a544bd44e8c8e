from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint


class WatchItem(SQLModel, table=True):
    __tablename__ = "watch_items"
    __table_args__ = (UniqueConstraint("user_id", "token_address"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    token_address: str
    position: int
