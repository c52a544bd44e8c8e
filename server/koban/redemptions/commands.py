"""`koban codes`: the operator's commands for gift cards and promo codes."""

import asyncio
import csv
import re
import sys
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from fractions import Fraction
from typing import Annotated

import typer
from rich.console import Console
from rich.table import Table
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.catalog.tokens import TOKENS, TOKENS_BY_ADDRESS, Token
from koban.database import get_utc_now, open_database
from koban.redemptions.code_format import InvalidCodeError, format_code, generate_code, parse_code
from koban.redemptions.models import Code, CodeKind, CodeStatus
from koban.settings import DatabaseSettings

COLUMNS = ("code", "kind", "amount", "token", "uses", "max_uses", "expires", "status")

StatusFilter = Annotated[CodeStatus | None, typer.Option(help="Only codes with this status.")]

app = typer.Typer(help="Create, list, export and revoke gift cards and promo codes.", no_args_is_help=True)


@app.command("create")
def create_codes(
    kind: Annotated[CodeKind, typer.Option(case_sensitive=False, help="A gift card also pays ether for fees.")],
    symbol: Annotated[str, typer.Option("--token", help="A symbol of the catalog, such as DAI.")],
    amount_text: Annotated[str, typer.Option("--amount", help="Tokens per redemption, such as 12.5.")],
    count: Annotated[int, typer.Option(min=1, max=10_000, help="Number of codes.")] = 1,
    max_uses: Annotated[int, typer.Option(min=1, max=1_000_000, help="Number of users per code.")] = 1,
    valid_days: Annotated[int, typer.Option(min=1, max=3_650)] = 365,
    custom_code: Annotated[str | None, typer.Option("--code", help="Use this code, not a random one.")] = None,
) -> None:
    """Create codes and print them, one a line."""
    if custom_code is not None and count > 1:
        raise typer.BadParameter(f"--code creates one code, but --count is {count}")
    token = _find_token(symbol)
    amount = _parse_token_amount(amount_text, token)
    expires_at = get_utc_now() + timedelta(days=valid_days)
    values = [generate_code() for _ in range(count)] if custom_code is None else [_parse_code_argument(custom_code)]
    codes = [
        Code(
            code=value, kind=kind, token_address=token.address, amount=amount, max_uses=max_uses, expires_at=expires_at
        )
        for value in values
    ]
    asyncio.run(_insert_codes(codes))
    for value in values:
        typer.echo(format_code(value))


@app.command("list")
def list_codes(status: StatusFilter = None) -> None:
    """Show the codes as a table."""
    table = Table(*COLUMNS, box=None, pad_edge=False)
    for column in table.columns:
        column.overflow = "fold"
    for code in asyncio.run(_load_codes(status)):
        table.add_row(*_format_row(code))
    Console().print(table)


@app.command("export")
def export_codes(status: StatusFilter = None) -> None:
    """Write the codes to standard output as CSV."""
    writer = csv.writer(sys.stdout)
    writer.writerow(COLUMNS)
    writer.writerows(_format_row(code) for code in asyncio.run(_load_codes(status)))


@app.command("revoke")
def revoke_codes(codes: list[str]) -> None:
    """Refuse further redemptions of the codes. Payouts that are under way still finish."""
    values = {_parse_code_argument(text) for text in codes}
    asyncio.run(_revoke_codes(values))
    typer.echo(f"Revoked codes: {len(values)}")


@asynccontextmanager
async def _open_transaction() -> AsyncIterator[AsyncSession]:
    async with open_database(DatabaseSettings().database_url) as session_factory, session_factory.begin() as session:
        yield session


async def _insert_codes(codes: Sequence[Code]) -> None:
    async with _open_transaction() as session:
        query = select(Code.code).where(col(Code.code).in_([code.code for code in codes]))
        if existing_code := (await session.exec(query)).first():
            raise typer.BadParameter(f"code {format_code(existing_code)} already exists")
        session.add_all(codes)


async def _load_codes(status: CodeStatus | None) -> list[Code]:
    async with _open_transaction() as session:
        codes = await session.exec(select(Code).order_by(col(Code.created_at)))
        return [code for code in codes if status is None or code.status is status]


async def _revoke_codes(values: set[str]) -> None:
    statement = update(Code).where(col(Code.code).in_(values)).values(is_revoked=True).returning(col(Code.code))
    async with _open_transaction() as session:
        revoked_values = set((await session.exec(statement)).scalars())
        if unknown_values := values - revoked_values:
            unknown_codes = ", ".join(format_code(value) for value in sorted(unknown_values))
            raise typer.BadParameter(f"nothing was revoked; unknown codes: {unknown_codes}")


def _find_token(symbol: str) -> Token:
    for token in TOKENS:
        if token.symbol.lower() == symbol.strip().lower():
            return token
    raise typer.BadParameter(f"--token {symbol!r} is not in the catalog")


def _parse_code_argument(text: str) -> str:
    try:
        return parse_code(text)
    except InvalidCodeError as error:
        raise typer.BadParameter(f"{error}, got {text!r}") from error


def _parse_token_amount(text: str, token: Token) -> int:
    """Return `text` in base units. A comma is refused, since 1,000 is either one token or a thousand."""
    if not re.fullmatch(r"[0-9]{1,30}(\.[0-9]{1,30})?", text.strip()):
        raise typer.BadParameter(f"--amount must be digits with an optional decimal point, got {text!r}")
    base_units = Fraction(text) * 10**token.decimals
    if base_units.denominator != 1:
        raise typer.BadParameter(f"{token.symbol} has {token.decimals} decimal places, got --amount {text}")
    if base_units == 0:
        raise typer.BadParameter("--amount must be greater than 0")
    return int(base_units)


def _format_token_amount(amount: int, token: Token) -> str:
    whole, fraction = divmod(amount, 10**token.decimals)
    return f"{whole}.{fraction:0{token.decimals}d}".rstrip("0").rstrip(".")


def _format_row(code: Code) -> tuple[str, ...]:
    """A token that has left the catalog appears as its address, with the amount in base units."""
    token = TOKENS_BY_ADDRESS.get(code.token_address)
    return (
        format_code(code.code),
        code.kind,
        _format_token_amount(code.amount, token) if token else str(code.amount),
        token.symbol if token else code.token_address,
        str(code.uses),
        str(code.max_uses),
        code.expires_at.date().isoformat(),
        code.status,
    )
