from typing import Annotated

from fastapi import APIRouter, Path, Query

from koban.chain.accounts import fetch_account
from koban.chain.balances import fetch_allowances, fetch_balances
from koban.chain.broadcasts import submit_transaction
from koban.chain.estimates import estimate_transaction
from koban.chain.lookups import fetch_transaction
from koban.chain.relay import RelayRecordsDep
from koban.chain.schemas import (
    Allowances,
    Balances,
    BroadcastRequest,
    BroadcastResult,
    ChainAccount,
    EstimateRequest,
    GasEstimate,
    TransactionPublic,
)
from koban.node.client import NodeDep
from koban.node.fees import Fees, fetch_fees
from koban.schemas import Address, TransactionHash
from koban.settings import SettingsDep

AddressQuery = Annotated[Address, Query()]

router = APIRouter(tags=["chain"])


@router.get("/chain/balances")
async def get_balances(address: AddressQuery, node: NodeDep, settings: SettingsDep) -> Balances:
    return await fetch_balances(node, address, settings.max_block_age_seconds)


@router.get("/chain/allowances")
async def get_allowances(
    owner: AddressQuery, spender: AddressQuery, node: NodeDep, settings: SettingsDep
) -> Allowances:
    return await fetch_allowances(node, owner, spender, settings.max_block_age_seconds)


@router.get("/chain/account")
async def get_chain_account(address: AddressQuery, node: NodeDep, relay_records: RelayRecordsDep) -> ChainAccount:
    relayed_nonces = await relay_records.list_nonces(address) if relay_records else set()
    return await fetch_account(node, address, relayed_nonces)


@router.get("/chain/fee")
async def get_fees(node: NodeDep) -> Fees:
    return await fetch_fees(node)


@router.post("/chain/estimate")
async def estimate_gas(request: EstimateRequest, node: NodeDep) -> GasEstimate:
    """Simulate a transaction. A 422 says why it would fail."""
    return GasEstimate(gas_estimate=await estimate_transaction(node, request))


@router.post("/chain/broadcast")
async def broadcast_transaction(
    request: BroadcastRequest, node: NodeDep, relay_records: RelayRecordsDep, settings: SettingsDep
) -> BroadcastResult:
    """Idempotent. After a 409 or a 422 the transaction was not sent. After any other error the result is unknown."""
    transaction_hash = await submit_transaction(node, relay_records, request.raw_transaction, settings.chain_id)
    return BroadcastResult(hash=transaction_hash)


@router.get("/tx/{hash}")
async def get_transaction(
    transaction_hash: Annotated[TransactionHash, Path(alias="hash")], node: NodeDep, relay_records: RelayRecordsDep
) -> TransactionPublic:
    return await fetch_transaction(node, relay_records, transaction_hash)
