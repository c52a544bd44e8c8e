import io

import psycopg
from alembic import command

from koban.migrations import create_alembic_config, upgrade_database
from tests.support.database import create_temporary_database


def test_migrations_produce_the_schema_of_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        upgrade_database(database_url)

        command.downgrade(create_alembic_config(database_url), "base")

        with psycopg.connect(database_url) as connection:
            tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").fetchall()
    assert tables == [("alembic_version",)]
