"""The `koban` command."""

import asyncio
import gc
from typing import Any

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from typer.core import TyperGroup

from koban.crash_reports.commands import app as crash_report_commands
from koban.errors import StartupError
from koban.logs import configure_logging
from koban.main import REQUEST_TIMEOUT_SECONDS, create_app
from koban.markets.commands import app as market_commands
from koban.migrations import upgrade_database
from koban.node.errors import NodeError
from koban.orders.commands import app as order_commands
from koban.realtime.reader import MAX_MESSAGE_BYTES
from koban.redemptions.commands import app as code_commands
from koban.restores.commands import app as restore_commands
from koban.restores.service import check_not_restored
from koban.settings import DatabaseSettings, Settings, WorkerSettings
from koban.startup import run_startup_checks
from koban.worker import run_worker

UVICORN_OPTIONS: dict[str, Any] = {
    "log_config": None,
    "access_log": False,
    "server_header": False,
    # Longer than the 60 s after which common proxies close an idle connection, so that they always close it first.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": REQUEST_TIMEOUT_SECONDS + 1,
    "ws_max_size": MAX_MESSAGE_BYTES,
    # Compressing each price frame once per socket costs several times the memory and the time of sending it.
    "ws_per_message_deflate": False,
}

# One block's frames allocate a few short-lived objects per socket. At the default thresholds, they trigger a full
# garbage collection every few blocks, which stalls every socket.
API_GC_THRESHOLDS = (50_000, 3, 3)


def describe_invalid_settings(error: ValidationError) -> str:
    problems = [f"{' '.join(map(str, detail['loc'])).upper()}: {detail['msg']}" for detail in error.errors()]
    return "\n  ".join(["invalid settings", *(problem.removeprefix(": ") for problem in problems)])


class OperatorCommands(TyperGroup):
    """Reports a misconfiguration as a message instead of a traceback."""

    def invoke(self, ctx: Any) -> Any:
        try:
            return super().invoke(ctx)
        except ValidationError as error:
            message = describe_invalid_settings(error)
        except OperationalError as error:
            message = f"cannot use DATABASE_URL: {error.orig}"
        except NodeError as error:
            message = f"cannot use NODE_URL: {error}"
        except StartupError as error:
            message = str(error)
        typer.echo(f"Error: {message}", err=True)
        raise typer.Exit(1)


app = typer.Typer(
    cls=OperatorCommands,
    help="Run and operate Koban's server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(market_commands)
app.add_typer(crash_report_commands)
app.add_typer(restore_commands)
app.add_typer(code_commands, name="codes")
app.add_typer(order_commands, name="orders")


def prepare_process(settings: Settings) -> None:
    configure_logging(settings.log_level)
    asyncio.run(run_startup_checks(settings))
    asyncio.run(check_not_restored(settings.database_url))


@app.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    upgrade_database(DatabaseSettings().database_url)


@app.command("api")
def start_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API and the WebSocket."""
    settings = Settings()
    prepare_process(settings)
    gc.set_threshold(*API_GC_THRESHOLDS)
    uvicorn.run(create_app(settings), host=host, port=port, **UVICORN_OPTIONS)


@app.command("worker")
def start_worker() -> None:
    """Fill orders, pay codes, check alerts and record history. Every worker but one is a standby."""
    settings = WorkerSettings()
    prepare_process(settings)
    asyncio.run(run_worker(settings))
