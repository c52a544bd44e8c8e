"""A JSON-RPC proxy that gives anvil the smallest default limits of real nodes, and injects faults."""

import asyncio
import random
from contextlib import asynccontextmanager

from aiohttp import ClientSession, web
from aiohttp.test_utils import TestServer

MAX_BATCH_SIZE = 100
MAX_RETURN_BYTES = 100_000
MAX_CALL_GAS = 50_000_000
MAX_LOG_BLOCK_COUNT = 1_000
MAX_LOG_COUNT = 20_000
STATE_BLOCK_COUNT = 128
STATE_METHODS = {"eth_call", "eth_getBalance", "eth_getCode", "eth_getStorageAt", "eth_getTransactionCount"}

FAULT_PROBABILITY = 0.3
MAX_CONSECUTIVE_FAULT_COUNT = 3
MAX_LATENCY_SECONDS = 0.01


def build_error(request, message):
    return {"jsonrpc": "2.0", "id": request.get("id"), "error": {"code": -32000, "message": message}}


class NodeProxy:
    def __init__(self, upstream_url, http_session):
        self.url = None
        # The method of each request received, the number of HTTP requests, and each limit that a request exceeded.
        self.requests = []
        self.http_request_count = 0
        self.violations = []
        self.fault_count = 0
        # While down, the proxy resets connections. While unresponsive, it holds them open without answering.
        self.is_down = False
        self.is_unresponsive = False
        # A client cannot predict the number of logs, so exceeding this limit is not a violation.
        self.max_log_count = MAX_LOG_COUNT
        self._upstream_url = upstream_url
        self._http_session = http_session
        self._random = None
        self._fault_counts_by_body = {}
        self._error_messages = {}
        self._results = {}
        self._dropped_methods = set()

    def inject_faults(self, seed):
        """Delay every request, and answer some with a 429, a gateway timeout or a connection reset."""
        self._random = random.Random(seed)

    def fail_method(self, method, message):
        self._error_messages[method] = message

    def stub_method(self, method, result):
        self._results[method] = result

    def drop_responses(self, method):
        """Forward `method` to the node, then reset the connection instead of answering."""
        self._dropped_methods.add(method)

    def clear_faults(self):
        self.is_down = self.is_unresponsive = False
        self._random = None
        self._error_messages.clear()
        self._results.clear()
        self._dropped_methods.clear()

    async def handle_http_request(self, http_request):
        body = await http_request.json()
        requests = body if isinstance(body, list) else [body]
        self.http_request_count += 1
        self.requests += [request["method"] for request in requests]

        if self.is_unresponsive:
            await asyncio.Future()
        fault = "reset" if self.is_down else await self._choose_fault(await http_request.text())
        if fault is None:
            response_body = await (self._answer_batch(body) if isinstance(body, list) else self._answer(body))
            if not any(request["method"] in self._dropped_methods for request in requests):
                return web.json_response(response_body)
        if isinstance(fault, int):
            return web.Response(status=fault)
        http_request.transport.abort()
        return web.Response()

    async def _choose_fault(self, body):
        if self._random is None:
            return None
        generator = self._random
        await asyncio.sleep(generator.uniform(0, MAX_LATENCY_SECONDS))
        previous_fault_count = self._fault_counts_by_body.pop(body, 0)
        if previous_fault_count == MAX_CONSECUTIVE_FAULT_COUNT or generator.random() >= FAULT_PROBABILITY:
            return None
        self._fault_counts_by_body[body] = previous_fault_count + 1
        self.fault_count += 1
        return generator.choice([429, 504, "reset"])

    async def _answer_batch(self, requests):
        if len(requests) > MAX_BATCH_SIZE:
            return self._reject({}, f"batch of {len(requests)} exceeds limit {MAX_BATCH_SIZE}")
        responses = [await self._answer(request) for request in requests]
        # JSON-RPC 2.0 allows any order.
        return responses[::-1]

    async def _answer(self, request):
        method, params = request["method"], request["params"]
        if method in self._error_messages:
            return build_error(request, self._error_messages[method])
        if method in self._results:
            return {"jsonrpc": "2.0", "id": request["id"], "result": self._results[method]}
        if method in STATE_METHODS and await self._get_block_depth(params[-1]) > STATE_BLOCK_COUNT:
            return self._reject(request, "missing trie node")
        if method == "eth_getLogs" and "fromBlock" in params[0]:
            block_count = int(params[0]["toBlock"], 16) - int(params[0]["fromBlock"], 16) + 1
            if block_count > MAX_LOG_BLOCK_COUNT:
                return self._reject(request, f"block range of {block_count} exceeds limit {MAX_LOG_BLOCK_COUNT}")
        if method == "eth_call":
            params[0].setdefault("gas", hex(MAX_CALL_GAS))

        response = await self._forward(request)
        result = response.get("result") or ""
        if method == "eth_call" and len(result[2:]) // 2 > MAX_RETURN_BYTES:
            return self._reject(request, f"call returned {len(result[2:]) // 2} bytes, limit {MAX_RETURN_BYTES}")
        if method == "eth_getLogs" and len(result) > self.max_log_count:
            return build_error(request, f"query exceeds max results {self.max_log_count}")
        return response

    def _reject(self, request, message):
        self.violations.append(message)
        return build_error(request, message)

    async def _get_block_depth(self, block_parameter):
        if block_parameter in ("latest", "pending", "safe", "finalized"):
            return 0
        if isinstance(block_parameter, dict):
            block = await self._fetch_result("eth_getBlockByHash", block_parameter["blockHash"], False)
            if block is None:
                return 0
            block_parameter = block["number"]
        return int(await self._fetch_result("eth_blockNumber"), 16) - int(block_parameter, 16)

    async def _fetch_result(self, method, *params):
        response = await self._forward({"jsonrpc": "2.0", "id": 0, "method": method, "params": params})
        return response["result"]

    async def _forward(self, request):
        async with self._http_session.post(self._upstream_url, json=request) as response:
            return await response.json()


@asynccontextmanager
async def start_node_proxy(upstream_url):
    async with ClientSession() as http_session:
        proxy = NodeProxy(upstream_url, http_session)
        application = web.Application(client_max_size=5 * 1024 * 1024)
        application.router.add_post("/", proxy.handle_http_request)
        async with TestServer(application) as server:
            proxy.url = str(server.make_url("/"))
            yield proxy
