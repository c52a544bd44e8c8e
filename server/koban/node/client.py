"""Reads from the node, split to stay within the smallest default limits of geth, Nethermind, Erigon and reth."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from typing import Annotated, Any, cast

import httpx
from fastapi import Depends
from fastapi.requests import HTTPConnection
from web3 import AsyncWeb3

from koban.catalog.contracts import CONTRACTS
from koban.node.errors import NodeUnavailableError, RpcError
from koban.node.multicall import calculate_max_call_count, decode_results, encode_calls
from koban.node.transport import (
    BACKGROUND_RETRY_POLICY,
    RetryPolicy,
    RpcTransport,
    TransportProvider,
    split_into_chunks,
)
from koban.node.types import (
    Block,
    BlockId,
    Call,
    Log,
    Receipt,
    encode_block_id,
    is_block_hash,
    parse_block,
    parse_log,
    parse_receipt,
)

MAX_RETURN_BYTES = 100_000
MAX_LOG_BLOCK_COUNT = 1_000
MAX_LOG_ADDRESS_COUNT = 1_000
MAX_CONCURRENT_CALL_COUNT = 4

Topics = Sequence[str | Sequence[str] | None]


class NodeClient(RpcTransport):
    def __init__(
        self, http_client: httpx.AsyncClient, node_url: str, broadcast_url: str | None, retry_policy: RetryPolicy
    ) -> None:
        super().__init__(http_client, node_url, retry_policy)
        broadcast_transport = RpcTransport(http_client, broadcast_url or node_url, retry_policy)
        # The default middleware would resolve ENS names and add eth_chainId requests to each call.
        self.web3 = AsyncWeb3(TransportProvider(self), middleware=[])
        self.broadcast_web3 = AsyncWeb3(TransportProvider(broadcast_transport), middleware=[])

    async def call(self, call: Call, block: BlockId = "latest") -> bytes:
        transaction = {"to": call.target, "data": f"0x{call.data.hex()}"}
        return_data = await self.request("eth_call", transaction, encode_block_id(block))
        return bytes.fromhex(return_data[2:])

    async def multicall(
        self, calls: Sequence[Call], block: BlockId = "latest", max_return_bytes: int = 32
    ) -> list[bytes | None]:
        """Return each call's return data, or None where it reverted or returned nothing.

        `max_return_bytes` bounds the return data of one call. Many calls take several requests, so pass a block hash
        as `block` when the results must be consistent.
        """
        chunks = list(split_into_chunks(calls, calculate_max_call_count(MAX_RETURN_BYTES, max_return_bytes)))
        results: list[bytes | None] = []
        for concurrent_chunks in split_into_chunks(chunks, MAX_CONCURRENT_CALL_COUNT):
            requests = [
                self.call(Call(CONTRACTS.multicall3, encode_calls(chunk)), block) for chunk in concurrent_chunks
            ]
            for return_data in await asyncio.gather(*requests):
                results += decode_results(return_data)
        if len(results) != len(calls):
            raise NodeUnavailableError(f"Multicall3 returned {len(results)} results for {len(calls)} calls")
        return results

    async def get_block(self, block_id: BlockId = "latest") -> Block:
        if is_block_hash(block_id):
            result = await self.request("eth_getBlockByHash", block_id, False)
        else:
            result = await self.request("eth_getBlockByNumber", encode_block_id(block_id), False)
        if result is None:
            raise NodeUnavailableError(f"node has no block {block_id}")
        return parse_block(result)

    async def get_blocks(self, numbers: Iterable[int]) -> list[Block]:
        results = await self.request_batch([("eth_getBlockByNumber", [hex(number), False]) for number in numbers])
        if None in results:
            raise NodeUnavailableError(f"node lacks {results.count(None)} of {len(results)} requested blocks")
        return [parse_block(result) for result in results]

    async def get_nonce(self, address: str, block_id: BlockId = "latest") -> int:
        return int(await self.request("eth_getTransactionCount", address, encode_block_id(block_id)), 16)

    async def get_finalized_nonce(self, address: str) -> int | None:
        """Return None if the node has pruned the finalized block's state, as geth does when finality is delayed."""
        try:
            return await self.get_nonce(address, "finalized")
        except RpcError:
            return None

    async def get_balance(self, address: str, block_id: BlockId = "latest") -> int:
        return int(await self.request("eth_getBalance", address, encode_block_id(block_id)), 16)

    async def get_block_receipts(self, block: Block) -> list[Receipt]:
        """Return one receipt for each of the block's transactions, in order."""
        if not block.transaction_hashes:
            return []
        results = await self.request("eth_getBlockReceipts", block.hash)
        if results is None or len(results) != len(block.transaction_hashes):
            raise NodeUnavailableError(f"node lacks the receipts of block {block.number}")
        return [parse_receipt(result) for result in results]

    async def get_block_logs(self, block: Block) -> list[Log]:
        """Read the receipts, because eth_getLogs has a result limit and can report missing receipts as no logs."""
        return [log for receipt in await self.get_block_receipts(block) for log in receipt.logs]

    async def get_logs(
        self, from_block: int, to_block: int, addresses: Sequence[str] | None = None, topics: Topics | None = None
    ) -> list[Log]:
        """Return the logs of the inclusive block range in chain order. `addresses=None` matches every contract."""
        log_filters: list[dict[str, Any]] = [{"topics": topics or []}]
        if addresses is not None:
            address_chunks = split_into_chunks(addresses, MAX_LOG_ADDRESS_COUNT)
            log_filters = [{"topics": topics or [], "address": chunk} for chunk in address_chunks]
        logs: list[Log] = []
        for block_numbers in split_into_chunks(range(from_block, to_block + 1), MAX_LOG_BLOCK_COUNT):
            for log_filter in log_filters:
                logs += await self._get_logs_in_range(log_filter, block_numbers[0], block_numbers[-1])
        return sorted(logs, key=lambda log: (log.block_number, log.log_index))

    async def _get_logs_in_range(self, log_filter: dict[str, Any], from_block: int, to_block: int) -> list[Log]:
        block_range = {"fromBlock": hex(from_block), "toBlock": hex(to_block)}
        try:
            results = await self.request("eth_getLogs", log_filter | block_range)
        except RpcError:
            # Every client words its result limit differently. Any other error recurs, and is raised at one block.
            if from_block == to_block:
                raise
            middle_block = (from_block + to_block) // 2
            earlier_logs = await self._get_logs_in_range(log_filter, from_block, middle_block)
            return earlier_logs + await self._get_logs_in_range(log_filter, middle_block + 1, to_block)
        return [parse_log(result) for result in results]


@asynccontextmanager
async def open_node(
    node_url: str, broadcast_url: str | None = None, retry_policy: RetryPolicy = BACKGROUND_RETRY_POLICY
) -> AsyncIterator[NodeClient]:
    async with httpx.AsyncClient() as http_client:
        yield NodeClient(http_client, node_url, broadcast_url, retry_policy)


async def get_node(connection: HTTPConnection) -> NodeClient:
    return cast(NodeClient, connection.app.state.node)


NodeDep = Annotated[NodeClient, Depends(get_node)]
