"""An address's balances and allowances for the whole catalog, each in one node request."""

import time
from collections.abc import Mapping

from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.catalog.erc20 import ALLOWANCE, BALANCE_OF
from koban.catalog.tokens import ERC20_TOKENS, ETHER_ADDRESS
from koban.chain.schemas import Allowances, Balances
from koban.errors import ApiError
from koban.node.client import NodeClient
from koban.node.multicall import build_ether_balance_call, read_word
from koban.node.types import Call

BLOCK_CALLS = {
    "block_number": Call(CONTRACTS.multicall3, ContractFunction("getBlockNumber", []).encode()),
    "timestamp": Call(CONTRACTS.multicall3, ContractFunction("getCurrentBlockTimestamp", []).encode()),
}


async def fetch_amounts(
    node: NodeClient, calls_by_token: Mapping[str, Call], max_block_age_seconds: int
) -> tuple[int, dict[str, int]]:
    """Return the latest block's number, and the amount that each successful call returned in that block."""
    calls = {**BLOCK_CALLS, **calls_by_token}
    results = await node.multicall(list(calls.values()))
    values = {key: read_word(result, 0) for key, result in zip(calls, results, strict=True) if result is not None}
    if time.time() - values.pop("timestamp") > max_block_age_seconds:
        raise ApiError(503, "node_stale", "Koban is catching up with Ethereum. Try again shortly.")
    return values.pop("block_number"), values


async def fetch_balances(node: NodeClient, address: str, max_block_age_seconds: int) -> Balances:
    calldata = BALANCE_OF.encode(address)
    calls = {token.address: Call(token.address, calldata) for token in ERC20_TOKENS}
    calls[ETHER_ADDRESS] = build_ether_balance_call(address)
    block_number, amounts = await fetch_amounts(node, calls, max_block_age_seconds)
    return Balances(block_number=block_number, balances=amounts)


async def fetch_allowances(node: NodeClient, owner: str, spender: str, max_block_age_seconds: int) -> Allowances:
    calldata = ALLOWANCE.encode(owner, spender)
    calls = {token.address: Call(token.address, calldata) for token in ERC20_TOKENS}
    block_number, amounts = await fetch_amounts(node, calls, max_block_age_seconds)
    return Allowances(block_number=block_number, allowances=amounts)
