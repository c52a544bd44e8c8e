"""Incoming transfers."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "tracked_addresses",
        sa.Column("address", sa.String, primary_key=True),
        sa.Column("expected_balance", sa.Numeric(78, 0)),
        sa.Column("balance_block_number", sa.BigInteger, index=True),
    )
    op.create_table(
        "transfer_subscriptions",
        sa.Column(
            "address", sa.String, sa.ForeignKey("tracked_addresses.address", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("id_hash", sa.String, primary_key=True),
        sa.Column("start_block_number", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_requested_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "incoming_transfers",
        sa.Column(
            "recipient", sa.String, sa.ForeignKey("tracked_addresses.address", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("block_number", sa.BigInteger, primary_key=True, index=True),
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("hash", sa.String),
        sa.Column("sender", sa.String),
        sa.Column("token_address", sa.String, nullable=False),
        sa.Column("amount", sa.Numeric(78, 0), nullable=False),
        sa.Column("mined_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "indexed_blocks",
        sa.Column("number", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("hash", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("indexed_blocks")
    op.drop_table("incoming_transfers")
    op.drop_table("transfer_subscriptions")
    op.drop_table("tracked_addresses")
