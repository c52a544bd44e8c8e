"""JSON-RPC over HTTP, with timeouts, retries and batches."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

import httpx
from tenacity import AsyncRetrying, retry_if_exception_type, stop_after_attempt, wait_random_exponential
from web3.providers import AsyncBaseProvider
from web3.types import RPCEndpoint, RPCResponse

from koban.node.errors import NodeUnavailableError, RpcError

# Erigon's default, the smallest among the clients.
MAX_BATCH_SIZE = 100
# A request for a block that the node has not received yet, in the wording of each client.
MISSING_BLOCK_PATTERN = re.compile(
    r"header (for hash )?not found|unknown block|block (\w+ )?not found|0x\w+ could not be found", re.IGNORECASE
)

Item = TypeVar("Item")
RpcRequest = tuple[str, Sequence[Any]]


@dataclass(frozen=True)
class RetryPolicy:
    timeout_seconds: float
    max_attempt_count: int
    backoff_seconds: float = 0.1


# The app abandons a call after 10 s, so an endpoint must report an outage well before that.
ENDPOINT_RETRY_POLICY = RetryPolicy(timeout_seconds=3, max_attempt_count=2)
BACKGROUND_RETRY_POLICY = RetryPolicy(timeout_seconds=20, max_attempt_count=6)


def split_into_chunks(items: Sequence[Item], chunk_size: int) -> Iterator[Sequence[Item]]:
    for start_index in range(0, len(items), chunk_size):
        yield items[start_index : start_index + chunk_size]


def is_rate_limited(response: dict[str, Any]) -> bool:
    """Hosted providers report a rate limit inside a batch as a JSON-RPC error with HTTP status 200."""
    error = response.get("error") or {}
    return error.get("code") == httpx.codes.TOO_MANY_REQUESTS or "rate limit" in error.get("message", "").lower()


def is_missing_block(response: dict[str, Any]) -> bool:
    """Behind a load balancer, the node that reported a block can be ahead of the one that serves the next request."""
    error = response.get("error") or {}
    return MISSING_BLOCK_PATTERN.match(error.get("message", "")) is not None


def is_rpc_response(value: object) -> bool:
    return isinstance(value, dict) and ("result" in value or isinstance(value.get("error"), dict))


def parse_body(http_response: httpx.Response) -> Any:
    # Some providers send a JSON-RPC error, such as too many logs, with status 400.
    if http_response.status_code not in (httpx.codes.OK, httpx.codes.BAD_REQUEST):
        raise NodeUnavailableError(f"node answered with HTTP status {http_response.status_code}")
    try:
        body = http_response.json()
    except ValueError as error:
        raise NodeUnavailableError("node answered with invalid JSON") from error
    responses = body if isinstance(body, list) else [body]
    if not all(map(is_rpc_response, responses)):
        raise NodeUnavailableError("node answered without a JSON-RPC result or error")
    if any(map(is_rate_limited, responses)):
        raise NodeUnavailableError("node rate limited the request")
    if any(map(is_missing_block, responses)):
        raise NodeUnavailableError("node lacks the requested block")
    return body


def extract_result(response: dict[str, Any]) -> Any:
    if error := response.get("error"):
        raise RpcError(error["code"], error["message"], error.get("data"))
    return response["result"]


class RpcTransport:
    """Sends requests to one URL. Every method that Koban calls is idempotent, so any request may be retried."""

    def __init__(self, http_client: httpx.AsyncClient, url: str, retry_policy: RetryPolicy) -> None:
        self._http_client = http_client
        self._url = httpx.URL(url)
        self._retry_policy = retry_policy

    async def request(self, method: str, *params: Any) -> Any:
        response = await self._post_with_retries({"jsonrpc": "2.0", "id": 0, "method": method, "params": params})
        return extract_result(response)

    async def request_batch(self, requests: Sequence[RpcRequest]) -> list[Any]:
        """Return the results in the order of `requests`, or raise the first error among them."""
        results: list[Any] = []
        for chunk in split_into_chunks(requests, MAX_BATCH_SIZE):
            payload = [
                {"jsonrpc": "2.0", "id": index, "method": method, "params": params}
                for index, (method, params) in enumerate(chunk)
            ]
            responses = await self._post_with_retries(payload)
            if not isinstance(responses, list) or len(responses) != len(chunk):
                raise NodeUnavailableError(f"node refused a batch of {len(chunk)} requests")
            # JSON-RPC 2.0 allows the responses of a batch in any order.
            responses.sort(key=lambda response: response["id"])
            results.extend(extract_result(response) for response in responses)
        return results

    async def _post_with_retries(self, payload: object) -> Any:
        retrying = AsyncRetrying(
            retry=retry_if_exception_type(NodeUnavailableError),
            stop=stop_after_attempt(self._retry_policy.max_attempt_count),
            wait=wait_random_exponential(multiplier=self._retry_policy.backoff_seconds),
            reraise=True,
        )
        return await retrying(self._post, payload)

    async def _post(self, payload: object) -> Any:
        # The messages omit the URL, which may contain an API key.
        try:
            response = await self._http_client.post(self._url, json=payload, timeout=self._retry_policy.timeout_seconds)
        except httpx.HTTPError as error:
            raise NodeUnavailableError(f"node request failed with {type(error).__name__}") from error
        return parse_body(response)


class TransportProvider(AsyncBaseProvider):
    """Runs web3.py on an `RpcTransport`, so that its requests share the retry policy and the error types."""

    # CCIP-read (EIP-3668) would let a contract make the server fetch a URL.
    global_ccip_read_enabled = False

    def __init__(self, transport: RpcTransport) -> None:
        super().__init__()
        self._transport = transport

    async def make_request(self, method: RPCEndpoint, params: Any) -> RPCResponse:
        return {"jsonrpc": "2.0", "id": 0, "result": await self._transport.request(method, *params)}
