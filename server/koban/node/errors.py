"""Failures of a JSON-RPC request."""

from typing import Any


class NodeError(Exception):
    """A request to the node returned no usable result."""


class NodeUnavailableError(NodeError):
    """The node is unreachable, timed out, rate limited the request or lacks the requested block."""


class RpcError(NodeError):
    """The node answered with a JSON-RPC error object."""

    def __init__(self, code: int, message: str, data: Any = None) -> None:
        super().__init__(f"JSON-RPC error {code}: {message}")
        self.code = code
        self.message = message
        self.data = data
