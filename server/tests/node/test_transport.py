import httpx
import pytest

from koban.node.client import open_node
from koban.node.errors import NodeUnavailableError, RpcError
from koban.node.transport import RetryPolicy, RpcTransport

SUCCESS = {"jsonrpc": "2.0", "id": 0, "result": "0x1"}


def create_transport(*responses):
    remaining_responses = iter(responses)
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(lambda request: next(remaining_responses)))
    retry_policy = RetryPolicy(timeout_seconds=1, max_attempt_count=len(responses), backoff_seconds=0)
    return RpcTransport(http_client, "https://node.test/api-key", retry_policy)


def create_error_response(message):
    return httpx.Response(200, json={"id": 0, "error": {"code": -32000, "message": message}})


@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(429),
        httpx.Response(502),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"status": "maintenance"}),
        httpx.Response(200, json={"id": 0, "error": {"code": 429, "message": "capacity exceeded"}}),
        httpx.Response(200, json={"id": 0, "error": {"code": -32005, "message": "Rate limit reached"}}),
    ],
)
async def test_retries_a_transient_failure(failure):
    transport = create_transport(failure, httpx.Response(200, json=SUCCESS))

    assert await transport.request("eth_chainId") == "0x1"


@pytest.mark.parametrize(
    "message",
    [
        "header not found",
        "header for hash not found",
        "unknown block",
        "block not found: hash 0xab",
        "block ab not found",
        "0xab could not be found",
    ],
)
async def test_retries_a_request_for_a_block_that_the_node_lacks(message):
    transport = create_transport(create_error_response(message), httpx.Response(200, json=SUCCESS))

    assert await transport.request("eth_call") == "0x1"


@pytest.mark.parametrize("message", ["nonce too low", "finalized block not found", "execution reverted: unknown block"])
async def test_does_not_retry_an_rpc_error(message):
    transport = create_transport(create_error_response(message), httpx.Response(200, json=SUCCESS))

    with pytest.raises(RpcError, match=message):
        await transport.request("eth_call")


async def test_reads_an_rpc_error_that_has_http_status_400():
    transport = create_transport(httpx.Response(400, json={"id": 0, "error": {"code": -32602, "message": "too large"}}))

    with pytest.raises(RpcError, match="too large"):
        await transport.request("eth_getLogs", {})


async def test_error_message_omits_the_url():
    transport = create_transport(httpx.Response(401))

    with pytest.raises(NodeUnavailableError) as raised:
        await transport.request("eth_chainId")

    assert str(raised.value) == "node answered with HTTP status 401"


async def test_times_out_on_an_unresponsive_node(node_proxy):
    node_proxy.is_unresponsive = True

    async with open_node(node_proxy.url, retry_policy=RetryPolicy(timeout_seconds=0.05, max_attempt_count=1)) as node:
        with pytest.raises(NodeUnavailableError, match="Timeout"):
            await node.get_block()
