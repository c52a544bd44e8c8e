"""Alembic's entry point. `koban migrate` passes the database URL; the `alembic` command reads DATABASE_URL."""

from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import koban
from koban.database import CONNECTION_PARAMETERS, build_engine_url
from koban.settings import DatabaseSettings

for models_path in sorted(Path(koban.__file__).parent.glob("*/models.py")):
    import_module(f"koban.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_engine_url(database_url), connect_args=CONNECTION_PARAMETERS, poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
