"""Signs, stores, broadcasts and replaces the transactions of one operator key.

A transaction is committed before it is broadcast, so a process can die at any point and another one resumes.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import structlog
from eth_account import Account
from pydantic import SecretStr
from sqlmodel import col, func, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import SessionFactory
from koban.node.broadcast import BroadcastRejectedError, broadcast_transaction, compute_transaction_hash
from koban.node.client import NodeClient
from koban.node.errors import NodeError, RpcError
from koban.node.fees import FeeCaps, Fees, fetch_fees
from koban.node.simulation import RevertError, add_gas_margin, estimate_gas
from koban.settings import WorkerSettings
from koban.transactions.fees import calculate_replacement_fee_caps, is_within_fee_limit, limit_fee_caps
from koban.transactions.models import OutgoingTransaction, TransactionStatus

REPLACEMENT_DELAY_BLOCKS = 3
# Five minutes on mainnet. By then the cause is not the fee but, for example, a relay's filter or the key's balance.
MAX_BROADCAST_COUNT = 25

logger = structlog.get_logger()


@dataclass(frozen=True)
class TransactionRequest:
    to: str
    data: bytes = b""
    value: int = 0
    # If set, a receipt without this event from `to` counts as reverted. Some tokens return false with status 1.
    success_topic: str | None = None
    # Bypasses a private relay. Set it if a user's code can make the transaction revert, which would stall the relay.
    is_public: bool = False


class TransactionSender:
    def __init__(
        self, session_factory: SessionFactory, node: NodeClient, settings: WorkerSettings, private_key: SecretStr
    ) -> None:
        self._session_factory = session_factory
        self._node = node
        self._chain_id = settings.chain_id
        self._max_fee_per_gas = settings.max_fee_per_gas_wei
        self._account = Account.from_key(private_key.get_secret_value())
        self.address: str = self._account.address

    async def estimate_gas(self, request: TransactionRequest) -> int:
        """Return a gas limit with a margin, or raise `RevertError` if `request` would fail."""
        return add_gas_margin(await estimate_gas(self._node, self.address, request.to, request.data, request.value))

    async def sign(
        self, session: AsyncSession, request: TransactionRequest, *, gas_limit: int, reference: str
    ) -> OutgoingTransaction:
        """Add a transaction with the next nonce to `session`. The caller commits it with its own status change."""
        fees = await fetch_fees(self._node)
        transaction = OutgoingTransaction(
            reference=reference,
            sender=self.address,
            nonce=await self._allocate_nonce(session),
            to=request.to,
            data=request.data,
            value=request.value,
            success_topic=request.success_topic,
            is_public=request.is_public,
            gas_limit=gas_limit,
        )
        fee_caps = limit_fee_caps(fees.fast, self._max_fee_per_gas)
        transaction.tx_hash = self._sign_request(transaction, request, fee_caps, fees.block_number)
        transaction.signed_hashes = [transaction.tx_hash]
        session.add(transaction)
        await session.flush()
        return transaction

    async def broadcast(self, transaction: OutgoingTransaction) -> None:
        """Broadcast a committed transaction. After a failure it stays pending, and `broadcast_pending` retries it."""
        try:
            await broadcast_transaction(self._node, transaction.raw_transaction, is_public=transaction.is_public)
        except BroadcastRejectedError as error:
            logger.warning("broadcast_rejected", transaction_id=transaction.id, reason=error.reason)
        except NodeError as error:
            logger.warning("broadcast_result_unknown", transaction_id=transaction.id, error=type(error).__name__)

    async def broadcast_pending(self) -> None:
        """Broadcast this key's pending transactions in nonce order, after replacing those that are overdue."""
        async with self._session_factory() as session:
            transactions = await self._lock_pending_transactions(session)
            if not transactions:
                return
            fees = await fetch_fees(self._node)
            if transactions[0].max_fee_per_gas > fees.base_fee_per_gas:
                transactions[0].broadcast_count += 1
            for transaction in transactions:
                if fees.block_number - transaction.signed_block_number >= REPLACEMENT_DELAY_BLOCKS:
                    await self._replace_transaction(transaction, fees)
            await session.commit()

        for transaction in transactions:
            await self.broadcast(transaction)

    async def _allocate_nonce(self, session: AsyncSession) -> int:
        """Count stored transactions and not the node's pool, which never sees those sent to a private relay."""
        await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(self.address, 0))))
        next_nonce = func.coalesce(func.max(OutgoingTransaction.nonce) + 1, 0)
        result = await session.exec(select(next_nonce).where(OutgoingTransaction.sender == self.address))
        return max(result.one(), await self._node.get_nonce(self.address, "latest"))

    async def _lock_pending_transactions(self, session: AsyncSession) -> Sequence[OutgoingTransaction]:
        result = await session.exec(
            select(OutgoingTransaction)
            .where(not_(OutgoingTransaction.is_final))
            .where(OutgoingTransaction.sender == self.address, OutgoingTransaction.status == TransactionStatus.PENDING)
            .order_by(col(OutgoingTransaction.nonce))
            .with_for_update(key_share=True, skip_locked=True)
        )
        return result.all()

    async def _replace_transaction(self, transaction: OutgoingTransaction, fees: Fees) -> None:
        """Raise the fee, or cancel a transaction that will not be mined, since its nonce blocks all later ones."""
        market_fee_caps = limit_fee_caps(fees.fast, self._max_fee_per_gas)
        fee_caps = calculate_replacement_fee_caps(FeeCaps.model_validate(transaction), market_fee_caps)
        request = TransactionRequest(transaction.to, transaction.data, transaction.value)
        cancellation = TransactionRequest(to=self.address)

        is_cancelled = bool(transaction.cancellation_hashes)
        has_timed_out = transaction.broadcast_count > MAX_BROADCAST_COUNT
        must_cancel = not is_cancelled and (has_timed_out or await self._would_revert(request))
        if not must_cancel and not is_within_fee_limit(fee_caps, market_fee_caps, self._max_fee_per_gas):
            return

        if is_cancelled or must_cancel:
            transaction.gas_limit = await self.estimate_gas(cancellation)
            # A private relay may treat a self-transfer as a request to forget the nonce, and never mine it.
            transaction.is_public = True
            cancellation_hash = self._sign_request(transaction, cancellation, fee_caps, fees.block_number)
            transaction.cancellation_hashes = [*transaction.cancellation_hashes, cancellation_hash]
            logger.info("transaction_cancellation_signed", transaction_id=transaction.id)
        else:
            transaction.tx_hash = self._sign_request(transaction, request, fee_caps, fees.block_number)
            transaction.signed_hashes = [*transaction.signed_hashes, transaction.tx_hash]
            logger.info("transaction_fee_raised", transaction_id=transaction.id)

    async def _would_revert(self, request: TransactionRequest) -> bool:
        """A private relay never mines a transaction that reverts."""
        try:
            await self.estimate_gas(request)
        except RevertError:
            return True
        except RpcError as error:
            logger.warning("transaction_simulation_failed", rpc_error_code=error.code)
        return False

    def _sign_request(
        self, transaction: OutgoingTransaction, request: TransactionRequest, fee_caps: FeeCaps, block_number: int
    ) -> str:
        """Sign `request` with the nonce and gas limit of `transaction`, store it there and return its hash."""
        signed_transaction = self._account.sign_transaction(
            {
                "chainId": self._chain_id,
                "nonce": transaction.nonce,
                "to": request.to,
                "data": request.data,
                "value": request.value,
                "gas": transaction.gas_limit,
                "maxFeePerGas": fee_caps.max_fee_per_gas,
                "maxPriorityFeePerGas": fee_caps.max_priority_fee_per_gas,
            }
        )
        transaction.raw_transaction = bytes(signed_transaction.raw_transaction)
        transaction.max_fee_per_gas = fee_caps.max_fee_per_gas
        transaction.max_priority_fee_per_gas = fee_caps.max_priority_fee_per_gas
        transaction.signed_block_number = block_number
        return compute_transaction_hash(transaction.raw_transaction)
