import asyncio
from typing import Annotated

import typer

from koban.database import open_database
from koban.restores.service import RestoreSummary, reset_identity, revoke_stale_records
from koban.settings import DatabaseSettings
from koban.startup import check_migrations

app = typer.Typer()


async def apply_restore(database_url: str, is_lossless: bool) -> RestoreSummary | None:
    async with open_database(database_url) as session_factory, session_factory.begin() as session:
        await check_migrations(session_factory)
        await reset_identity(session)
        return None if is_lossless else await revoke_stale_records(session)


@app.command("finish-restore")
def finish_restore(
    is_lossless: Annotated[
        bool, typer.Option("--lossless", help="Revoke nothing: the server was stopped before the dump was taken.")
    ] = False,
) -> None:
    """After restoring a backup: cancel open orders, revoke codes and sign every user out."""
    summary = asyncio.run(apply_restore(DatabaseSettings().database_url, is_lossless))
    if summary is None:
        typer.echo("Nothing was revoked.")
        return
    typer.echo(f"Cancelled orders: {summary.cancelled_order_count}")
    typer.echo(f"Revoked codes: {summary.revoked_code_count}")
    for code, address in summary.abandoned_payouts:
        typer.echo(f"Check whether the treasury paid code {code} to {address}")
