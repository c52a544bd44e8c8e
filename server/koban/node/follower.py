"""Follows the chain's head and passes each block, with its logs, to a list of steps."""

import asyncio
from collections import deque
from collections.abc import Awaitable, Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field, replace
from typing import NamedTuple

import structlog

from koban.node.client import NodeClient
from koban.node.errors import NodeError
from koban.node.types import Block, Log

# Two epochs: the depth at which mainnet finalizes a block.
HISTORY_BLOCK_COUNT = 64

logger = structlog.get_logger()


class BlockWithLogs(NamedTuple):
    block: Block
    logs: list[Log]


@dataclass(frozen=True)
class BlockUpdate:
    block: Block
    logs: list[Log]
    # False while the follower is catching up with newer blocks.
    is_head: bool = True
    # True when the step's previous block is unknown or unrelated, so that it must rebuild its state.
    is_reset: bool = False
    # Delivered blocks that a reorganization has removed, oldest first. `block` is then the first of the new branch.
    orphaned_blocks: list[BlockWithLogs] = field(default_factory=list)


BlockStep = Callable[[BlockUpdate], Awaitable[None]]


class BlockFollower:
    def __init__(self, node: NodeClient, steps: Sequence[BlockStep]) -> None:
        # May be replaced at any time, with effect from the next block.
        self.steps = steps
        # The most recent block that every step has received, and the number of steps that raised on it.
        self.latest_block: Block | None = None
        self.failed_step_count = 0
        self._node = node
        self._history: deque[BlockWithLogs] = deque(maxlen=HISTORY_BLOCK_COUNT)
        self._completed_steps: list[BlockStep] = []
        self._lock = asyncio.Lock()

    async def run(self, interval_seconds: float, stop_event: asyncio.Event) -> None:
        """Poll until `stop_event` is set. The poll in progress is completed first."""
        while not stop_event.is_set():
            await self.try_poll()
            with suppress(TimeoutError):
                async with asyncio.timeout(interval_seconds):
                    await stop_event.wait()

    async def try_poll(self) -> None:
        try:
            await self.poll()
        except NodeError as error:
            logger.warning("block_poll_failed", reason=str(error))
        except Exception:
            logger.exception("block_poll_failed")

    async def poll(self) -> None:
        """Deliver every block up to the node's head. After a `NodeError`, the next poll resumes at the same block."""
        async with self._lock:
            head = await self._node.get_block("latest")
            # Such a head is either unchanged or comes from a lagging node behind a load balancer.
            if self._is_delivered(head.hash) or self.precedes_history(head):
                return
            for block in await self._fetch_branch(head):
                logs = await self._node.get_block_logs(block)
                await self._deliver(BlockWithLogs(block, logs), is_head=block is head)

    def precedes_history(self, block: Block) -> bool:
        return bool(self._history) and block.number < self._history[0].block.number

    def clear_history(self) -> None:
        """Make the next block a reset for every step."""
        self._history.clear()
        self._completed_steps.clear()

    def _is_delivered(self, block_hash: str) -> bool:
        return any(entry.block.hash == block_hash for entry in self._history)

    async def _fetch_branch(self, head: Block) -> list[Block]:
        """Return the blocks that link the history to `head`, oldest first, or `head` alone if too many are missing."""
        if not self._history or head.number - self._history[-1].block.number > HISTORY_BLOCK_COUNT:
            return [head]
        branch = deque([head])
        while not self._is_delivered(branch[0].parent_hash):
            if branch[0].number <= self._history[0].block.number:
                return [head]
            branch.appendleft(await self._node.get_block(branch[0].parent_hash))
        return list(branch)

    async def _deliver(self, entry: BlockWithLogs, is_head: bool) -> None:
        if not self._is_delivered(entry.block.parent_hash):
            self.clear_history()
        orphaned_blocks: list[BlockWithLogs] = []
        while self._history and self._history[-1].block.hash != entry.block.parent_hash:
            orphaned_blocks.insert(0, self._history.pop())
        if orphaned_blocks:
            logger.warning("chain_reorganized", block_number=entry.block.number, depth=len(orphaned_blocks))
        self._history.append(entry)

        await self._run_steps(BlockUpdate(entry.block, entry.logs, is_head, orphaned_blocks=orphaned_blocks))

    async def _run_steps(self, update: BlockUpdate) -> None:
        steps = self.steps
        completed_steps = []
        for step in steps:
            try:
                await step(replace(update, is_reset=step not in self._completed_steps))
            except NodeError as error:
                logger.exception("block_step_failed", block_number=update.block.number, reason=str(error))
            except Exception:
                logger.exception("block_step_failed", block_number=update.block.number)
            else:
                completed_steps.append(step)
        self._completed_steps = completed_steps
        self.failed_step_count = len(steps) - len(completed_steps)
        self.latest_block = update.block
