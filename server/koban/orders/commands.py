"""`koban orders`: the operator's commands for limit orders."""

import asyncio
import json
from importlib.resources import files
from typing import Annotated

import typer
from eth_account import Account
from pydantic import TypeAdapter

from koban.addresses import ZERO_ADDRESS
from koban.catalog.contracts import CONTRACTS
from koban.database import open_database
from koban.errors import StartupError
from koban.node.client import open_node
from koban.orders.service import cancel_all_orders
from koban.schemas import Address
from koban.settings import DatabaseSettings, NodeSettings, PrivateKey
from koban.startup import check_chain_id

DEPLOYMENT_TIMEOUT_SECONDS = 600

app = typer.Typer(help="Deploy the settlement contract, and cancel open orders.", no_args_is_help=True)


class DeploymentSettings(NodeSettings):
    deployer_private_key: PrivateKey


def parse_address(text: str) -> str:
    address: str = TypeAdapter(Address).validate_python(text)
    if address == ZERO_ADDRESS:
        raise typer.BadParameter("must not be the zero address")
    return address


@app.command("deploy-settlement")
def deploy_settlement(
    owner: Annotated[str, typer.Option(parser=parse_address, metavar="ADDRESS", help="May change the other two.")],
    executor: Annotated[str, typer.Option(parser=parse_address, metavar="ADDRESS", help="May fill orders.")],
    fee_recipient: Annotated[str, typer.Option(parser=parse_address, metavar="ADDRESS", help="Receives the fees.")],
) -> None:
    """Deploy LimitOrderSettlement to NODE_URL, paid by DEPLOYER_PRIVATE_KEY, and print its address."""
    typer.echo(asyncio.run(_deploy_settlement(DeploymentSettings(), owner, executor, fee_recipient)))


@app.command("cancel-open")
def cancel_open_orders() -> None:
    """Cancel every open order and notify its user. Run it before changing SETTLEMENT_ADDRESS."""
    typer.echo(f"Cancelled orders: {asyncio.run(_cancel_open_orders())}")


async def _deploy_settlement(settings: DeploymentSettings, owner: str, executor: str, fee_recipient: str) -> str:
    artifact = json.loads(files("koban.catalog").joinpath("LimitOrderSettlement.json").read_text())
    deployer = Account.from_key(settings.deployer_private_key.get_secret_value())
    async with open_node(settings.node_url) as node:
        await check_chain_id(node, settings.chain_id)
        contract = node.web3.eth.contract(abi=artifact["abi"], bytecode=artifact["bytecode"])
        constructor = contract.constructor(CONTRACTS.swap_router02, CONTRACTS.weth, owner, executor, fee_recipient)
        nonce = await node.get_nonce(deployer.address, "pending")
        transaction = await constructor.build_transaction({"from": deployer.address, "nonce": nonce})

        raw_transaction = deployer.sign_transaction(transaction).raw_transaction
        transaction_hash = await node.web3.eth.send_raw_transaction(raw_transaction)
        typer.echo(f"Waiting for transaction {transaction_hash.to_0x_hex()}", err=True)
        receipt = await node.web3.eth.wait_for_transaction_receipt(
            transaction_hash, timeout=DEPLOYMENT_TIMEOUT_SECONDS, poll_latency=settings.block_poll_interval_seconds
        )
    if receipt["status"] != 1:
        raise StartupError(f"deployment transaction {transaction_hash.to_0x_hex()} reverted")
    return str(receipt["contractAddress"])


async def _cancel_open_orders() -> int:
    async with open_database(DatabaseSettings().database_url) as session_factory, session_factory.begin() as session:
        return await cancel_all_orders(session)
