"""Applies and verifies the Alembic migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlmodel.ext.asyncio.session import AsyncSession

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()


async def fetch_database_revision(session: AsyncSession) -> str | None:
    connection = await session.connection()
    return await connection.run_sync(
        lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
    )
