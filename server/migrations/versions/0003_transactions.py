"""The operator's outgoing transactions."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "outgoing_transactions",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("reference", sa.String, nullable=False, index=True),
        sa.Column("sender", sa.String, nullable=False),
        sa.Column("nonce", sa.BigInteger, nullable=False),
        sa.Column("to", sa.String, nullable=False),
        sa.Column("data", sa.LargeBinary, nullable=False),
        sa.Column("value", sa.Numeric(78, 0), nullable=False),
        sa.Column("success_topic", sa.String),
        sa.Column("is_public", sa.Boolean, nullable=False),
        sa.Column("broadcast_count", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("raw_transaction", sa.LargeBinary, nullable=False),
        sa.Column("gas_limit", sa.BigInteger, nullable=False),
        sa.Column("max_fee_per_gas", sa.Numeric(78, 0), nullable=False),
        sa.Column("max_priority_fee_per_gas", sa.Numeric(78, 0), nullable=False),
        sa.Column("signed_block_number", sa.BigInteger, nullable=False),
        sa.Column("signed_hashes", sa.ARRAY(sa.String), nullable=False),
        sa.Column("cancellation_hashes", sa.ARRAY(sa.String), nullable=False),
        sa.Column("status", sa.String(9), nullable=False),
        sa.Column("is_final", sa.Boolean, nullable=False, index=True),
        sa.Column("tx_hash", sa.String, nullable=False),
        sa.Column("block_number", sa.BigInteger),
        sa.Column("block_hash", sa.String),
        sa.Column("success_log_data", sa.LargeBinary),
        sa.UniqueConstraint("sender", "nonce"),
    )
    op.create_index(
        "ix_outgoing_transactions_live_reference",
        "outgoing_transactions",
        ["reference"],
        unique=True,
        postgresql_where=sa.text("NOT is_final OR status = 'CONFIRMED'"),
    )
    op.create_table(
        "operator_keys",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("is_balance_low", sa.Boolean, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("operator_keys")
    op.drop_table("outgoing_transactions")
