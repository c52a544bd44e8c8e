"""Uniswap's on-chain quoter for V2, V3 and mixed routes: the oracle for the in-memory math."""

import json

from eth_abi import encode

from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.node.errors import RpcError
from koban.node.types import Call
from koban.pools.v3_math import MAX_TICK, get_sqrt_price_at_tick
from tests.support.chain import PROJECT_DIRECTORY, create_address

ARTIFACT_PATH = (
    PROJECT_DIRECTORY
    / "node_modules/@uniswap/swap-router-contracts/artifacts/contracts/lens"
    / "MixedRouteQuoterV1.sol/MixedRouteQuoterV1.json"
)
QUOTE_EXACT_INPUT = ContractFunction(
    "quoteExactInput", ["bytes", "uint256"], ["uint256", "uint160[]", "uint32[]", "uint256"]
)
V2_FEE_FLAG = 0x800000
# A swap that ends at one of these prices ran out of liquidity.
PRICE_LIMITS = {get_sqrt_price_at_tick(-MAX_TICK) + 1, get_sqrt_price_at_tick(MAX_TICK) - 1}


class OnChainQuoter:
    def __init__(self, node, address):
        self._node = node
        self._address = address

    async def quote_route(self, hops, src_amount):
        """Return the output along `hops`, a list of `QuoteHop`, or None if the route reverts or fills partly."""
        path = bytes.fromhex(hops[0].src_token[2:])
        for hop in hops:
            fee = V2_FEE_FLAG if hop.protocol == "v2" else hop.fee
            path += fee.to_bytes(3) + bytes.fromhex(hop.dst_token[2:])
        try:
            return_data = await self._node.call(Call(self._address, QUOTE_EXACT_INPUT.encode(path, src_amount)))
        except RpcError:
            return None
        dst_amount, end_prices, _, _ = QUOTE_EXACT_INPUT.decode(return_data)
        return dst_amount if PRICE_LIMITS.isdisjoint(end_prices) else None


async def install_quoter(node):
    arguments = [CONTRACTS.uniswap_v3_factory, CONTRACTS.uniswap_v2_factory, CONTRACTS.weth]
    init_code = json.loads(ARTIFACT_PATH.read_text())["bytecode"] + encode(["address"] * 3, arguments).hex()
    address = create_address()
    await node.request("anvil_setCode", address, await node.request("eth_call", {"data": init_code}, "latest"))
    return OnChainQuoter(node, address)


def enumerate_paths(graph, src_token, dst_token, earlier_hops=()):
    """Yield every path of up to three hops that repeats no token, with no pruning."""
    visited_tokens = {hop.src_token for hop in earlier_hops}
    for next_token, hops in graph.hops[src_token].items():
        for hop in hops:
            if next_token == dst_token:
                yield (*earlier_hops, hop)
            elif len(earlier_hops) < 2 and next_token not in visited_tokens:
                yield from enumerate_paths(graph, next_token, dst_token, (*earlier_hops, hop))
