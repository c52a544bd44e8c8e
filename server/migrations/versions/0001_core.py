"""Rate limits, the worker's last run, transactions sent to a private relay and the database's identity."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_attempts",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("key", sa.String, nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "worker_runs",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_step_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "relayed_transactions",
        sa.Column("hash", sa.String, primary_key=True),
        sa.Column("sender", sa.String, nullable=False, index=True),
        sa.Column("nonce", sa.Numeric(78, 0), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table("database_identities", sa.Column("identity", sa.String, primary_key=True))


def downgrade() -> None:
    op.drop_table("database_identities")
    op.drop_table("relayed_transactions")
    op.drop_table("worker_runs")
    op.drop_table("rate_limit_attempts")
