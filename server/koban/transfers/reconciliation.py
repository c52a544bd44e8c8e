"""Detects ether that a contract sent. It has no transaction and no log, so only the balance shows it."""

from collections.abc import Sequence

from koban.catalog.tokens import ETHER_ADDRESS
from koban.node.client import NodeClient
from koban.node.errors import NodeUnavailableError
from koban.node.multicall import build_ether_balance_call
from koban.node.types import Block
from koban.transfers.models import IncomingTransfer, TrackedAddress


async def fetch_ether_balances(
    node: NodeClient, tracked_addresses: Sequence[TrackedAddress], block_hash: str
) -> list[int]:
    calls = [build_ether_balance_call(tracked.address) for tracked in tracked_addresses]
    balances = [int.from_bytes(result) for result in await node.multicall(calls, block_hash) if result is not None]
    if len(balances) != len(calls):
        raise NodeUnavailableError(f"Multicall3 returned {len(balances)} of {len(calls)} ether balances")
    return balances


async def initialize_balances(node: NodeClient, tracked_addresses: Sequence[TrackedAddress], block: Block) -> None:
    """Give each address without an expected balance its balance before `block`."""
    uninitialized = [tracked for tracked in tracked_addresses if tracked.expected_balance is None]
    balances = await fetch_ether_balances(node, uninitialized, block.parent_hash)
    for tracked, balance in zip(uninitialized, balances, strict=True):
        tracked.expected_balance = balance
        tracked.balance_block_number = block.number - 1


async def reconcile_balances(
    node: NodeClient, tracked_addresses: Sequence[TrackedAddress], block: Block
) -> list[IncomingTransfer]:
    """Set each expected balance to the balance after `block`, and return every surplus as a transfer."""
    transfers = []
    balances = await fetch_ether_balances(node, tracked_addresses, block.hash)
    for tracked, balance in zip(tracked_addresses, balances, strict=True):
        if tracked.expected_balance is None or tracked.expected_balance == balance:
            continue
        surplus_wei = balance - tracked.expected_balance
        tracked.expected_balance = balance
        tracked.balance_block_number = block.number
        # A deficit is ether that left without a transaction of its own, which an EIP-7702 delegation allows.
        if surplus_wei > 0:
            transfers.append(
                IncomingTransfer(
                    recipient=tracked.address,
                    block_number=block.number,
                    id=block.hash,
                    hash=None,
                    sender=None,
                    token_address=ETHER_ADDRESS,
                    amount=surplus_wei,
                    mined_at=block.mined_at,
                )
            )
    return transfers
