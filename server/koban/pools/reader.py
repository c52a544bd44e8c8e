from collections.abc import Iterable
from dataclasses import dataclass

from koban.catalog.abi import ContractFunction
from koban.node.client import NodeClient
from koban.node.errors import NodeError
from koban.node.multicall import WORD_BYTES
from koban.node.types import Call
from koban.pools.words import decode_signed_words, encode_signed_words


@dataclass(frozen=True)
class StateReader:
    """Calls getters at one block, so that state read over many requests is consistent."""

    node: NodeClient
    block_hash: str

    async def read(self, getter: ContractFunction, requests: Iterable[tuple[str, list[int]]]) -> list[list[int]]:
        """Call `getter` for each contract address and argument list. Arguments and results are all integers."""
        calls = [Call(address, getter.selector + encode_signed_words(*arguments)) for address, arguments in requests]
        results = await self.node.multicall(calls, self.block_hash, len(getter.output_types) * WORD_BYTES)
        values = []
        for result in results:
            if result is None:
                raise NodeError(f"getter with selector 0x{getter.selector.hex()} reverted")
            values.append(decode_signed_words(result))
        return values
