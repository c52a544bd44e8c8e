"""Temporary databases on the PostgreSQL server of DATABASE_URL."""

import os
import secrets
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from sqlalchemy import MetaData

DEFAULT_DATABASE_URL = "postgresql:///koban_dev"


def build_database_url(database_name):
    server_url = urlsplit(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return f"postgresql://{server_url.netloc}/{database_name}?{server_url.query}".removesuffix("?")


def execute_on_server(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database without tables, and drop it afterwards."""
    database_name = f"koban_test_{secrets.token_hex(6)}"
    execute_on_server(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        yield build_database_url(database_name)
    finally:
        execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


async def list_tables(session_factory):
    """Return the migrated tables, each before the tables that it references."""
    metadata = MetaData()
    async with session_factory() as session:
        connection = await session.connection()
        await connection.run_sync(metadata.reflect)
    return [table for table in reversed(metadata.sorted_tables) if table.name != "alembic_version"]


async def delete_all_rows(session_factory, tables):
    async with session_factory.begin() as session:
        for table in tables:
            await session.exec(table.delete())
