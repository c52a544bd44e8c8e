"""The mainnet addresses of the third-party contracts that the server reads."""

from pathlib import Path

from koban.schemas import Address, ApiModel, HexData


class Contracts(ApiModel):
    weth: Address
    multicall3: Address
    uniswap_v2_factory: Address
    uniswap_v3_factory: Address
    quoter_v2: Address
    tick_lens: Address
    swap_router02: Address


class InitCodeHashes(ApiModel):
    uniswap_v2_pair: HexData
    uniswap_v3_pool: HexData


class ContractCatalog(ApiModel):
    contracts: Contracts
    init_code_hashes: InitCodeHashes
    feeds: dict[str, Address]


_catalog = ContractCatalog.model_validate_json(Path(__file__).with_name("contracts.json").read_bytes())

CONTRACTS = _catalog.contracts
INIT_CODE_HASHES = _catalog.init_code_hashes
# Chainlink's USD feed proxies, by base asset.
FEEDS = _catalog.feeds
