"""Candles, the block samples that precede them, and the range of blocks that they cover."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "block_samples",
        sa.Column("block_number", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("block_hash", sa.String, nullable=False),
        sa.Column("timestamp", sa.BigInteger, nullable=False),
        sa.Column("exchange_rates", JSONB, nullable=False),
        sa.Column("prices_usd", JSONB, nullable=False),
        sa.Column("volumes_usd", JSONB, nullable=False),
    )
    op.create_table(
        "candles",
        sa.Column("price_id", sa.String, primary_key=True),
        sa.Column("currency", sa.String, primary_key=True),
        sa.Column("interval", sa.String, primary_key=True),
        sa.Column("time", sa.BigInteger, primary_key=True),
        sa.Column("open", sa.Float, nullable=False),
        sa.Column("high", sa.Float, nullable=False),
        sa.Column("low", sa.Float, nullable=False),
        sa.Column("close", sa.Float, nullable=False),
        sa.Column("volume", sa.Float, nullable=False),
        sa.Column("first_block", sa.BigInteger, nullable=False),
        sa.Index("ix_candles_interval_time", "interval", "time"),
    )
    op.create_table(
        "candle_coverage",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("first_block", sa.BigInteger, nullable=False),
        sa.Column("last_block", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("candle_coverage")
    op.drop_table("candles")
    op.drop_table("block_samples")
