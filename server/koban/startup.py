"""The checks that an API or worker process passes before it serves anything."""

from koban.catalog.contracts import CONTRACTS, FEED_DECIMALS, FEEDS
from koban.catalog.erc20 import DECIMALS
from koban.catalog.tokens import ERC20_TOKENS
from koban.database import SessionFactory, open_database
from koban.errors import StartupError
from koban.migrations import fetch_database_revision, get_head_revision
from koban.node.client import NodeClient, open_node
from koban.node.types import Call
from koban.settings import Settings


async def check_migrations(session_factory: SessionFactory) -> None:
    async with session_factory() as session:
        revision = await fetch_database_revision(session)
    head_revision = get_head_revision()
    if revision != head_revision:
        raise StartupError(f"database is at revision {revision}, expected {head_revision}: run `koban migrate`")


async def check_chain_id(node: NodeClient, expected_chain_id: int) -> None:
    chain_id = await node.web3.eth.chain_id
    if chain_id != expected_chain_id:
        raise StartupError(f"NODE_URL serves chain {chain_id}, but CHAIN_ID is {expected_chain_id}")


async def check_contract_code(node: NodeClient, settlement_address: str) -> None:
    feed_addresses = {f"the {asset}/USD feed": address for asset, address in FEEDS.items()}
    addresses = CONTRACTS.model_dump() | feed_addresses | {"SETTLEMENT_ADDRESS": settlement_address}
    codes = await node.request_batch([("eth_getCode", [address, "latest"]) for address in addresses.values()])
    missing_names = [name for name, code in zip(addresses, codes, strict=True) if code == "0x"]
    if missing_names:
        raise StartupError(f"the node has no contract code for {', '.join(missing_names)}")


async def check_decimals(node: NodeClient) -> None:
    """Wrong decimals would scale every price and amount of a token by a power of ten."""
    expectations = [(token.symbol, token.address, token.decimals) for token in ERC20_TOKENS]
    expectations += [(f"the {asset}/USD feed", address, FEED_DECIMALS) for asset, address in FEEDS.items()]
    results = await node.multicall([Call(address, DECIMALS.encode()) for _, address, _ in expectations])
    for (name, _, expected_decimals), result in zip(expectations, results, strict=True):
        # `decimals` is optional in ERC-20, and one token that stops answering must not stop the server.
        if result is not None and int.from_bytes(result[:32]) != expected_decimals:
            raise StartupError(f"{name} has {int.from_bytes(result[:32])} decimals, expected {expected_decimals}")


async def run_startup_checks(settings: Settings) -> None:
    async with open_database(settings.database_url) as session_factory, open_node(settings.node_url) as node:
        await check_migrations(session_factory)
        await check_chain_id(node, settings.chain_id)
        await check_contract_code(node, settings.settlement_address)
        await check_decimals(node)
