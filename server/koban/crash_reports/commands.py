import asyncio
from collections.abc import Sequence
from typing import Annotated

import typer
from sqlmodel import col, select

from koban.crash_reports.models import CrashReport
from koban.database import open_database
from koban.settings import DatabaseSettings

app = typer.Typer()


async def fetch_latest_reports(database_url: str, limit: int) -> Sequence[CrashReport]:
    async with open_database(database_url) as session_factory, session_factory() as session:
        return (await session.exec(select(CrashReport).order_by(col(CrashReport.id).desc()).limit(limit))).all()


@app.command("crash-reports")
def print_crash_reports(limit: Annotated[int, typer.Option(min=1, max=100_000)] = 20) -> None:
    """Print the latest crash reports as JSON lines, newest first."""
    for report in asyncio.run(fetch_latest_reports(DatabaseSettings().database_url, limit)):
        typer.echo(report.model_dump_json())
