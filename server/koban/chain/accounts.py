"""The type and the nonces of an Ethereum account."""

from koban.addresses import ZERO_ADDRESS
from koban.catalog.erc20 import DECIMALS, TOTAL_SUPPLY
from koban.chain.schemas import AccountType, ChainAccount, Nonces
from koban.node.client import NodeClient
from koban.node.multicall import WORD_BYTES
from koban.node.simulation import RevertError, simulate_call

# EIP-7702.
DELEGATION_PREFIX = "0xef0100"


async def is_token_contract(node: NodeClient, address: str) -> bool:
    try:
        results = [
            await simulate_call(node, ZERO_ADDRESS, address, getter.encode()) for getter in (DECIMALS, TOTAL_SUPPLY)
        ]
    except RevertError:
        return False
    return all(len(result) == WORD_BYTES for result in results)


async def classify_account(node: NodeClient, address: str, code: str) -> AccountType:
    if code == "0x":
        return "eoa"
    if code.startswith(DELEGATION_PREFIX):
        return "delegated"
    return "token" if await is_token_contract(node, address) else "contract"


async def fetch_account(node: NodeClient, address: str, relayed_nonces: set[int]) -> ChainAccount:
    finalized_nonce = await node.get_finalized_nonce(address)
    code, latest_count, pending_count = await node.request_batch(
        [
            ("eth_getCode", [address, "latest"]),
            ("eth_getTransactionCount", [address, "latest"]),
            ("eth_getTransactionCount", [address, "pending"]),
        ]
    )
    latest_nonce = int(latest_count, 16)
    pending_nonce = max(int(pending_count, 16), latest_nonce)
    while pending_nonce in relayed_nonces:
        pending_nonce += 1
    nonces = Nonces(latest=latest_nonce, pending=pending_nonce, finalized=finalized_nonce)
    return ChainAccount(account_type=await classify_account(node, address, code), nonces=nonces)
