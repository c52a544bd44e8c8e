import asyncio
import csv
import io

import pytest
from typer.testing import CliRunner

from koban.redemptions.commands import app

CREATE_GIFT = ("create", "--kind", "gift", "--token", "DAI", "--amount", "25")


@pytest.fixture
def run_command(database_url, session_factory):
    """Run in a thread, because a command starts its own event loop."""
    runner = CliRunner(env={"DATABASE_URL": database_url, "COLUMNS": "200"})
    return lambda *arguments: asyncio.to_thread(runner.invoke, app, arguments, catch_exceptions=False)


@pytest.fixture
def export_codes(run_command):
    async def export_codes(*options):
        return list(csv.DictReader(io.StringIO((await run_command("export", *options)).stdout)))

    return export_codes


async def test_created_code_can_be_redeemed(run_command, redeem_code):
    result = await run_command("create", "--kind", "gift", "--token", "usdc", "--amount", "12.5")

    response = await redeem_code(code=result.stdout)

    assert response.json()["amount"] == "12500000"


async def test_create_prints_every_stored_code(run_command, export_codes):
    result = await run_command(*CREATE_GIFT, "--count", "3")

    assert len(result.stdout.split()) == 3
    assert set(result.stdout.split()) == {row["code"] for row in await export_codes()}


@pytest.mark.parametrize(("symbol", "amount"), [("SLP", "100"), ("DAI", "10"), ("PEPE", "1" * 20 + "." + "1" * 18)])
async def test_export_shows_the_exact_amount(run_command, export_codes, symbol, amount):
    await run_command("create", "--kind", "promo", "--token", symbol, "--amount", amount)

    assert [row["amount"] for row in await export_codes()] == [amount]


@pytest.mark.parametrize(
    ("symbol", "amount", "expected_message"),
    [
        ("NOPE", "1", "not in the catalog"),
        ("USDC", "0", "greater than 0"),
        ("USDC", "1,000", "optional decimal point"),
        ("USDC", "0.0000001", "6 decimal places"),
    ],
)
async def test_create_names_the_invalid_option(run_command, symbol, amount, expected_message):
    result = await run_command("create", "--kind", "gift", "--token", symbol, "--amount", amount)

    assert result.exit_code == 2
    assert expected_message in result.stderr


async def test_create_refuses_an_existing_code(run_command):
    await run_command(*CREATE_GIFT, "--code", "WELCOME2KOBA")

    result = await run_command(*CREATE_GIFT, "--code", "welc-ome2-koba")

    assert "already exists" in result.stderr


async def test_list_shows_a_row_per_code(run_command, create_code):
    await create_code(max_uses=3, uses=1)

    _, row = (await run_command("list")).stdout.splitlines()

    assert row.split()[:6] == ["M4TD-9XHB-7Q2K", "promo", "25", "DAI", "1", "3"]


async def test_export_includes_a_token_that_has_left_the_catalog(create_code, export_codes):
    token_address = "0x" + "11" * 20
    await create_code(token_address=token_address)

    assert [row["token"] for row in await export_codes()] == [token_address]


async def test_revoke_changes_only_the_given_code(run_command, export_codes):
    revoked_code, active_code = (await run_command(*CREATE_GIFT, "--count", "2")).stdout.split()

    await run_command("revoke", revoked_code)

    assert [row["code"] for row in await export_codes("--status", "active")] == [active_code]


async def test_revoke_changes_nothing_if_a_code_is_unknown(run_command, export_codes):
    code = (await run_command(*CREATE_GIFT)).stdout

    result = await run_command("revoke", code, "AAAA-AAAA-AAAA")

    assert "unknown codes: AAAA-AAAA-AAAA" in result.stderr
    assert [row["status"] for row in await export_codes()] == ["active"]
