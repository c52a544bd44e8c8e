"""Crash reports."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "crash_reports",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("received_on", sa.Date, nullable=False, index=True),
        sa.Column("error_name", sa.String, nullable=False),
        sa.Column("message", sa.String, nullable=False),
        sa.Column("stack", sa.String, nullable=False),
        sa.Column("component_stack", sa.String, nullable=False),
        sa.Column("app_version", sa.String, nullable=False),
        sa.Column("platform", sa.String, nullable=False),
        sa.Column("os_version", sa.String, nullable=False),
        sa.Column("device_model", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("crash_reports")
