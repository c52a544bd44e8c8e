"""The mainnet addresses of the third-party contracts that the server reads."""

from pathlib import Path

from koban.schemas import Address, ApiModel


class Contracts(ApiModel):
    weth: Address
    multicall3: Address
    uniswap_v2_factory: Address
    uniswap_v3_factory: Address
    quoter_v2: Address
    swap_router02: Address


class ContractCatalog(ApiModel):
    contracts: Contracts
    feeds: dict[str, Address]


_catalog = ContractCatalog.model_validate_json(Path(__file__).with_name("contracts.json").read_bytes())

CONTRACTS = _catalog.contracts
# Chainlink's USD feed proxies, by base asset.
FEEDS = _catalog.feeds
FEED_DECIMALS = 8
