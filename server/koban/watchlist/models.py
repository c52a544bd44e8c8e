from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel, UniqueConstraint


class WatchItem(SQLModel, table=True):
    __tablename__ = "watch_items"
    __table_args__ = (UniqueConstraint("user_id", "token_address"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    token_address: str
    position: int


class LastWatchlistUpdate(SQLModel, table=True):
    """The last update that a device applied. Applying it again could restore a token that was removed since."""

    __tablename__ = "last_watchlist_updates"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    update_id: UUID
