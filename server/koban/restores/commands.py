import asyncio
from typing import Annotated

import typer

from koban.database import open_database
from koban.node.client import open_node
from koban.restores.fills import record_missing_fills
from koban.restores.service import RestoreSummary, reset_identity, revoke_stale_records
from koban.settings import Settings
from koban.startup import check_migrations

app = typer.Typer()


async def apply_restore(settings: Settings, is_lossless: bool) -> RestoreSummary | None:
    async with open_database(settings.database_url) as session_factory, session_factory.begin() as session:
        await check_migrations(session_factory)
        await reset_identity(session)
        if is_lossless:
            return None
        async with open_node(settings.node_url) as node:
            await record_missing_fills(session, node, settings.settlement_address)
        return await revoke_stale_records(session)


@app.command("finish-restore")
def finish_restore(
    is_lossless: Annotated[
        bool, typer.Option("--lossless", help="Revoke nothing: the server was stopped before the dump was taken.")
    ] = False,
) -> None:
    """After restoring a backup: record later fills, cancel open orders, revoke codes and sign every user out."""
    summary = asyncio.run(apply_restore(Settings(), is_lossless))
    if summary is None:
        typer.echo("Nothing was revoked.")
        return
    typer.echo(f"Cancelled orders: {summary.cancelled_order_count}")
    typer.echo(f"Revoked codes: {summary.revoked_code_count}")
    for code, address in summary.abandoned_payouts:
        typer.echo(f"Check whether the treasury paid code {code} to {address}")
