"""Codes and redemptions."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "codes",
        sa.Column("code", sa.String, primary_key=True),
        sa.Column("kind", sa.String(5), nullable=False),
        sa.Column("token_address", sa.String, nullable=False),
        sa.Column("amount", sa.Numeric(78, 0), nullable=False),
        sa.Column("max_uses", sa.Integer, nullable=False),
        sa.Column("uses", sa.Integer, nullable=False),
        sa.Column("failed_transfer_count", sa.Integer, nullable=False),
        sa.Column("is_revoked", sa.Boolean, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("uses BETWEEN 0 AND max_uses", name="codes_uses_in_range"),
    )
    op.create_table("code_claims", sa.Column("claim_hash", sa.String, primary_key=True))
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("code", sa.String, sa.ForeignKey("codes.code"), nullable=False),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("kind", sa.String(5), nullable=False),
        sa.Column("address", sa.String, nullable=False),
        sa.Column("token_address", sa.String, nullable=False),
        sa.Column("amount", sa.Numeric(78, 0), nullable=False),
        sa.Column("status", sa.String(7), nullable=False),
        sa.Column("tx_hash", sa.String),
        sa.Column("stipend_wei", sa.Numeric(78, 0)),
        sa.Column("stipend_tx_hash", sa.String),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "payouts",
        sa.Column("redemption_id", sa.Uuid, primary_key=True),
        sa.Column("code", sa.String, sa.ForeignKey("codes.code"), nullable=False),
        sa.Column("claim_hash", sa.String, nullable=False),
        sa.Column("address", sa.String, nullable=False),
        sa.Column("is_stipend_due", sa.Boolean, nullable=False),
        sa.Column("transfer_id", sa.BigInteger, sa.ForeignKey("outgoing_transactions.id")),
        sa.Column("stipend_id", sa.BigInteger, sa.ForeignKey("outgoing_transactions.id")),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("payouts")
    op.drop_table("redemptions")
    op.drop_table("code_claims")
    op.drop_table("codes")
