"""The status and the receipt of a transaction."""

from koban.catalog.erc20 import DEPOSIT_TOPIC, WITHDRAWAL_TOPIC
from koban.chain.failures import create_failure, explain_revert
from koban.chain.relay import RelayRecords
from koban.chain.schemas import ReceiptPublic, ReceiptTransfer, TransactionPublic
from koban.errors import ApiError, ErrorResponse
from koban.node.client import NodeClient
from koban.node.errors import RpcError
from koban.node.receipts import decode_token_transfers, fetch_receipt, is_transaction_known, sum_weth_events
from koban.node.simulation import RevertError, request_execution
from koban.node.types import Receipt

GETH_INDEXING_MESSAGE = "transaction indexing is in progress"


async def explain_failure(node: NodeClient, receipt: Receipt) -> ErrorResponse:
    """A receipt has no revert reason, so run the transaction again on the state at the end of its block."""
    unexplained_failure = create_failure("simulation_reverted")
    transaction = await node.request("eth_getTransactionByHash", receipt.transaction_hash)
    if transaction is None:
        return unexplained_failure
    call = {field: transaction.get(field) for field in ("from", "to", "value", "gas")} | {"data": transaction["input"]}
    try:
        await request_execution(node, "eth_call", call, receipt.block_hash)
    except RevertError as error:
        return explain_revert(error.reason, bytes.fromhex(transaction["input"][2:]))
    except RpcError:
        # The node has pruned the state of that block.
        return unexplained_failure
    return unexplained_failure


async def describe_mined_transaction(node: NodeClient, receipt: Receipt) -> TransactionPublic:
    # In this order, a receipt that a reorganization has just removed is never reported as finalized.
    finalized_block = await node.get_block("finalized")
    block = await node.get_block(receipt.block_number)
    if block.hash != receipt.block_hash:
        return TransactionPublic(hash=receipt.transaction_hash, status="pending")

    receipt_public = ReceiptPublic(
        block_number=block.number,
        mined_at=block.mined_at,
        is_finalized=block.number <= finalized_block.number,
        gas_used=receipt.gas_used,
        fee_wei=receipt.fee_wei,
        transfers=[ReceiptTransfer.model_validate(transfer) for transfer in decode_token_transfers(receipt.logs)],
        wrapped_wei=sum_weth_events(receipt.logs, DEPOSIT_TOPIC),
        unwrapped_wei=sum_weth_events(receipt.logs, WITHDRAWAL_TOPIC),
        failure=None if receipt.is_success else await explain_failure(node, receipt),
    )
    return TransactionPublic(
        hash=receipt.transaction_hash, status="confirmed" if receipt.is_success else "failed", receipt=receipt_public
    )


async def is_pending(node: NodeClient, relay_records: RelayRecords | None, transaction_hash: str) -> bool:
    relayed = await relay_records.find_transaction(transaction_hash) if relay_records else None
    if relayed is not None and await node.get_nonce(relayed.sender) <= relayed.nonce:
        return True
    return await is_transaction_known(node, transaction_hash)


async def fetch_transaction(
    node: NodeClient, relay_records: RelayRecords | None, transaction_hash: str
) -> TransactionPublic:
    try:
        if receipt := await fetch_receipt(node, transaction_hash):
            return await describe_mined_transaction(node, receipt)
        if await is_pending(node, relay_records, transaction_hash):
            return TransactionPublic(hash=transaction_hash, status="pending")
    except RpcError as error:
        if GETH_INDEXING_MESSAGE in error.message:
            raise ApiError(503, "node_indexing", "Koban is catching up with Ethereum. Try again shortly.") from error
        raise
    return TransactionPublic(hash=transaction_hash, status="unknown")
