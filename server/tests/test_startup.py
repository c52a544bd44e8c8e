import pytest
from typer.testing import CliRunner

from koban import cli
from koban.catalog.contracts import CONTRACTS, FEEDS
from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.errors import StartupError
from koban.settings import WorkerSettings
from koban.startup import run_startup_checks
from tests.support.chain import create_address
from tests.support.database import create_temporary_database
from tests.support.processes import SERVER_DIRECTORY, build_environment


async def test_accepts_a_correct_deployment_within_the_nodes_limits(settings, node_proxy):
    await run_startup_checks(settings.model_copy(update={"node_url": node_proxy.url}))

    assert node_proxy.violations == []


async def test_refuses_an_unmigrated_database(settings):
    with create_temporary_database() as database_url, pytest.raises(StartupError, match="run `koban migrate`"):
        await run_startup_checks(settings.model_copy(update={"database_url": database_url}))


async def test_refuses_a_node_on_another_chain(settings):
    with pytest.raises(StartupError, match="serves chain 31337, but CHAIN_ID is 1"):
        await run_startup_checks(settings.model_copy(update={"chain_id": 1}))


async def test_refuses_a_settlement_address_without_code(settings):
    with pytest.raises(StartupError, match="no contract code for SETTLEMENT_ADDRESS"):
        await run_startup_checks(settings.model_copy(update={"settlement_address": create_address()}))


@pytest.mark.parametrize(("address", "name"), [(CONTRACTS.swap_router02, "swapRouter02"), (FEEDS["EUR"], "EUR/USD")])
async def test_names_a_contract_without_code(settings, chain, address, name):
    await chain.request("anvil_setCode", address, "0x")

    with pytest.raises(StartupError, match=name):
        await run_startup_checks(settings)


async def test_refuses_a_catalog_with_wrong_decimals(settings, monkeypatch):
    monkeypatch.setattr(TOKENS_BY_SYMBOL["USDC"], "decimals", 18)

    with pytest.raises(StartupError, match="USDC has 6 decimals, expected 18"):
        await run_startup_checks(settings)


@pytest.mark.parametrize(
    ("command", "name", "value"),
    [
        ("api", "SESSION_SECRET", None),
        ("api", "HASH_SECRET", "short-secret"),
        ("worker", "TREASURY_PRIVATE_KEY", None),
        ("worker", "EXECUTOR_PRIVATE_KEY", "0x" + "ab" * 31),
    ],
)
def test_names_a_missing_or_short_secret_without_printing_it(settings, command, name, value):
    result = CliRunner().invoke(cli.app, [command], env=build_environment(settings) | {name: value})

    assert result.exit_code == 1
    assert name in result.stderr
    assert str(value) not in result.stderr


def test_refuses_one_key_for_both_roles(settings):
    environment = build_environment(settings)
    environment["TREASURY_PRIVATE_KEY"] = environment["EXECUTOR_PRIVATE_KEY"].removeprefix("0x")

    assert "must differ" in CliRunner().invoke(cli.app, ["worker"], env=environment).stderr


def test_example_environment_file_lists_every_setting():
    example_text = (SERVER_DIRECTORY / ".env.example").read_text()

    assert [name for name in WorkerSettings.model_fields if f"{name.upper()}=" not in example_text] == []
