"""Limit orders."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "limit_orders",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("maker", sa.String, nullable=False),
        sa.Column("src_token", sa.String, nullable=False),
        sa.Column("dst_token", sa.String, nullable=False),
        sa.Column("src_amount", sa.Numeric(78, 0), nullable=False),
        sa.Column("target_rate", sa.Numeric(78, 0), nullable=False),
        sa.Column("nonce", sa.Numeric(78, 0), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signature", sa.LargeBinary, nullable=False),
        sa.Column("status", sa.String(9), nullable=False),
        sa.Column("status_reason", sa.String(22)),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("touched_at", sa.DateTime(timezone=True)),
        sa.Column("transaction_id", sa.BigInteger, sa.ForeignKey("outgoing_transactions.id"), index=True),
        sa.Column("attempted_at", sa.DateTime(timezone=True)),
        sa.Column("failed_fill_count", sa.Integer, nullable=False),
        sa.Column("is_cancel_requested", sa.Boolean, nullable=False),
        sa.Column("is_fill_notified", sa.Boolean, nullable=False),
        sa.Column("fill_tx", sa.String),
        sa.Column("fill_block_number", sa.BigInteger),
        sa.Column("filled_at", sa.DateTime(timezone=True)),
        sa.Column("dst_amount", sa.Numeric(78, 0)),
        sa.Column("fee_amount", sa.Numeric(78, 0)),
        sa.UniqueConstraint("maker", "nonce"),
    )
    open_order_indexes = {
        "ix_open_orders_rate": ["src_token", "dst_token", "target_rate"],
        "ix_open_orders_expires_at": ["expires_at"],
        "ix_open_orders_status_reason": ["status_reason"],
    }
    for index_name, column_names in open_order_indexes.items():
        op.create_index(index_name, "limit_orders", column_names, postgresql_where=sa.text("status = 'OPEN'"))


def downgrade() -> None:
    op.drop_table("limit_orders")
