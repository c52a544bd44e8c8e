"""Watchlists and price alerts."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "watch_items",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("token_address", sa.String, nullable=False),
        sa.Column("position", sa.Integer, nullable=False),
        sa.UniqueConstraint("user_id", "token_address"),
    )
    op.create_table(
        "last_watchlist_updates",
        sa.Column("session_id", sa.Uuid, sa.ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("update_id", sa.Uuid, nullable=False),
    )
    op.create_table(
        "price_alerts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("price_id", sa.String, nullable=False),
        sa.Column("direction", sa.String(5), nullable=False),
        sa.Column("target", sa.Numeric, nullable=False),
        sa.Column("currency", sa.String(3), nullable=False),
        sa.Column("status", sa.String(9), nullable=False),
        sa.Column("armed_block_timestamp", sa.BigInteger, nullable=False),
        sa.Column("triggered_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_price_alerts_target", "price_alerts", ["status", "price_id", "currency", "direction", "target"])


def downgrade() -> None:
    op.drop_table("price_alerts")
    op.drop_table("last_watchlist_updates")
    op.drop_table("watch_items")
