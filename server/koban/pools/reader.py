from collections.abc import Sequence
from dataclasses import dataclass

from koban.node.client import NodeClient
from koban.node.errors import NodeError
from koban.node.types import Call
from koban.pools.words import WORD_BYTES, decode_signed_words


@dataclass(frozen=True)
class StateReader:
    """Calls integer getters at one block, so that state read over many requests is consistent."""

    node: NodeClient
    block_hash: str

    async def read(self, calls: Sequence[Call], word_count: int = 1) -> list[list[int]]:
        """Return the `word_count` values of each call."""
        results = await self.node.multicall(calls, self.block_hash, max_return_bytes=word_count * WORD_BYTES)
        values = []
        for call, result in zip(calls, results, strict=True):
            if result is None:
                raise NodeError(f"getter with selector 0x{call.data[:4].hex()} reverted")
            values.append(decode_signed_words(result))
        return values
