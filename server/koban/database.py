"""PostgreSQL connections, sessions and column types."""

from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, TypeVar, cast

import psycopg
import sqlalchemy.exc
from fastapi import Depends
from fastapi.requests import HTTPConnection
from psycopg.conninfo import make_conninfo
from sqlalchemy import ARRAY, URL, ColumnElement, Dialect, Numeric, TypeDecorator, any_, literal, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import InstrumentedAttribute, Mapped
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 5

# libpq parameters. Without the keepalives, a connection to a host that has vanished stays open for hours.
CONNECTION_PARAMETERS: dict[str, int | str] = {
    "connect_timeout": 3,
    "keepalives_idle": 10,
    "keepalives_interval": 3,
    "keepalives_count": 3,
    "tcp_user_timeout": 20_000,
    # The same on PostgreSQL's side, so that it releases the locks of a process whose host has vanished.
    "options": "-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=3 -c tcp_keepalives_count=3",
}

DATABASE_OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]
Value = TypeVar("Value")


class Uint256(TypeDecorator[int]):
    """A Python `int` stored as NUMERIC(78, 0)."""

    impl = Numeric(78, 0)
    cache_ok = True

    def process_result_value(self, value: Decimal | None, dialect: Dialect) -> int | None:
        return None if value is None else int(value)


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def is_any_of(column: Mapped[Value], values: Iterable[Value]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one array parameter, since a statement takes at most 65,535 parameters."""
    column_type = cast(InstrumentedAttribute[Value], column).type
    return column == any_(literal(list(values), ARRAY(column_type)))


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        build_engine_url(database_url),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


async def connect_directly(database_url: str) -> psycopg.AsyncConnection:
    """Open an autocommit connection outside the pool, for LISTEN and for session-level locks."""
    return await psycopg.AsyncConnection.connect(make_conninfo(database_url, **CONNECTION_PARAMETERS), autocommit=True)


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with connection.app.state.session_factory() as session:
        yield session


# The function scope returns the connection to the pool before the response is sent to a slow client.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
