"""Finds the pools between swappable catalog tokens: from the factories' getters, and afterwards from their logs."""

from itertools import combinations

from koban.addresses import to_checksum
from koban.catalog.abi import ContractFunction, compute_event_topic
from koban.catalog.contracts import CONTRACTS
from koban.catalog.tokens import ERC20_TOKENS
from koban.node.types import Log
from koban.pools.fees import V3_TICK_SPACING_BY_FEE
from koban.pools.pool import Pool
from koban.pools.reader import StateReader
from koban.pools.v2_pool import V2Pool
from koban.pools.v3_pool import V3Pool
from koban.pools.words import decode_signed_words

GET_PAIR = ContractFunction("getPair", ["address", "address"], ["address"])
GET_POOL = ContractFunction("getPool", ["address", "address", "uint24"], ["address"])
PAIR_CREATED_TOPIC = compute_event_topic("PairCreated(address,address,address,uint256)")
POOL_CREATED_TOPIC = compute_event_topic("PoolCreated(address,address,uint24,int24,address)")

# In numeric order, which is how a pool assigns token0 and token1.
POOL_TOKENS = sorted((token.address for token in ERC20_TOKENS if token.swappable), key=str.lower)


async def discover_pools(reader: StateReader) -> list[Pool]:
    """Return every existing pool, without its state."""
    token_pairs = list(combinations(POOL_TOKENS, 2))
    pair_arguments = [[int(token0, 16), int(token1, 16)] for token0, token1 in token_pairs]
    pools: list[Pool] = []

    results = await reader.read(GET_PAIR, [(CONTRACTS.uniswap_v2_factory, pair) for pair in pair_arguments])
    for (token0, token1), (address,) in zip(token_pairs, results, strict=True):
        if address != 0:
            pools.append(V2Pool(_format_address(address), token0, token1))

    for fee, tick_spacing in V3_TICK_SPACING_BY_FEE.items():
        results = await reader.read(GET_POOL, [(CONTRACTS.uniswap_v3_factory, [*pair, fee]) for pair in pair_arguments])
        for (token0, token1), (address,) in zip(token_pairs, results, strict=True):
            if address != 0:
                pools.append(V3Pool(_format_address(address), token0, token1, fee, tick_spacing))
    return pools


def decode_created_pool(log: Log) -> Pool | None:
    """Return the empty pool that `log` announces, if `discover_pools` would find it."""
    is_v2_creation = log.address == CONTRACTS.uniswap_v2_factory and log.topics[0] == PAIR_CREATED_TOPIC
    is_v3_creation = log.address == CONTRACTS.uniswap_v3_factory and log.topics[0] == POOL_CREATED_TOPIC
    if not (is_v2_creation or is_v3_creation):
        return None

    token0, token1 = (_format_address(int(topic, 16)) for topic in log.topics[1:3])
    if token0 not in POOL_TOKENS or token1 not in POOL_TOKENS:
        return None
    if is_v2_creation:
        address, _pair_count = decode_signed_words(log.data)
        return V2Pool(_format_address(address), token0, token1)

    fee = int(log.topics[3], 16)
    if fee not in V3_TICK_SPACING_BY_FEE:
        return None
    tick_spacing, address = decode_signed_words(log.data)
    return V3Pool(_format_address(address), token0, token1, fee, tick_spacing)


def _format_address(word: int) -> str:
    return to_checksum(word.to_bytes(20))
