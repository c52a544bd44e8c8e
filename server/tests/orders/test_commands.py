import asyncio

import pytest
from typer.testing import CliRunner

from koban.addresses import to_checksum
from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.cli import app as cli
from koban.node.types import Call
from tests.support.chain import create_address

ROLES = {"owner": create_address(), "executor": create_address(), "feeRecipient": create_address()}


@pytest.fixture
def run_command(chain, database_url):
    async def run_command(*arguments, **variables):
        environment = {
            "DATABASE_URL": database_url,
            "NODE_URL": chain.url,
            "CHAIN_ID": str(chain.chain_id),
            "BLOCK_POLL_INTERVAL_SECONDS": "0.01",
            "DEPLOYER_PRIVATE_KEY": chain.accounts["owner"].key.hex(),
        }
        return await asyncio.to_thread(CliRunner().invoke, cli, ["orders", *arguments], env=environment | variables)

    return run_command


def build_deploy_arguments(owner=ROLES["owner"]):
    return (
        "deploy-settlement",
        "--owner",
        owner,
        "--executor",
        ROLES["executor"],
        "--fee-recipient",
        ROLES["feeRecipient"],
    )


async def test_deploy_settlement_prints_configured_contract(node, run_command):
    result = await run_command(*build_deploy_arguments())

    expected_addresses = ROLES | {"router": CONTRACTS.swap_router02, "weth": CONTRACTS.weth}
    calls = [Call(result.stdout.strip(), ContractFunction(name, []).encode()) for name in expected_addresses]
    assert [to_checksum(word[12:]) for word in await node.multicall(calls)] == list(expected_addresses.values())


async def test_deploy_settlement_refuses_another_chain(run_command):
    result = await run_command(*build_deploy_arguments(), CHAIN_ID="1")

    assert "CHAIN_ID is 1" in result.stderr


async def test_deploy_settlement_refuses_malformed_address(run_command):
    result = await run_command(*build_deploy_arguments(owner="0x1234"))

    assert result.exit_code == 2
    assert "Invalid value for" in result.stderr


async def test_deploy_settlement_reports_unfunded_deployer(run_command):
    result = await run_command(*build_deploy_arguments(), DEPLOYER_PRIVATE_KEY="11" * 32)

    assert "insufficient funds" in result.stderr.lower()


async def test_cancel_open_closes_orders_and_notifies(run_command, store_order, get_status, list_notification_titles):
    order = await store_order(is_funded=False)

    await run_command("cancel-open")

    assert await get_status(order) == ("cancelled", "cancelled_by_operator")
    assert await list_notification_titles() == ["Order cancelled"]
