import asyncio
from typing import Annotated

import typer
from rich.progress import Progress

from koban.database import open_database
from koban.markets.backfill import ConcurrentBackfillError, backfill_candles
from koban.markets.intervals import DAY_SECONDS, get_timestamp
from koban.node.client import open_node
from koban.node.errors import NodeError
from koban.settings import DatabaseSettings, NodeSettings
from koban.startup import check_chain_id, check_migrations

# A year plus the weekly candles' warm-up, beyond which no candle is retained.
MAX_BACKFILL_DAYS = 800

app = typer.Typer()


@app.command()
def backfill(
    days: Annotated[int, typer.Option(min=1, max=MAX_BACKFILL_DAYS, help="Length of the history.")] = 365,
) -> None:
    """Build price history from the node's logs, newest first. A repeated run resumes where the last one stopped."""
    try:
        asyncio.run(_backfill_with_progress(days))
    except (NodeError, ConcurrentBackfillError) as error:
        raise SystemExit(f"Backfill stopped: {error}. Run the command again to resume.") from error


async def _backfill_with_progress(days: int) -> None:
    now = get_timestamp()
    total_seconds = days * DAY_SECONDS
    node_settings = NodeSettings()
    async with (
        open_database(DatabaseSettings().database_url) as session_factory,
        open_node(node_settings.node_url) as node,
    ):
        await check_migrations(session_factory)
        await check_chain_id(node, node_settings.chain_id)
        with Progress(speed_estimate_period=3_600) as progress:
            task_id = progress.add_task("Backfilling", total=total_seconds)
            async for first_timestamp in backfill_candles(node, session_factory, now - total_seconds):
                progress.update(task_id, completed=now - first_timestamp)
            progress.update(task_id, completed=total_seconds)
    typer.echo(f"Price history covers {(now - first_timestamp) / DAY_SECONDS:.1f} days.")
