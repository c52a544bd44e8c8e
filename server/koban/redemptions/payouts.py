"""Pays redemptions from the treasury.

Each block advances every payout by one database transaction: sign the transfer, wait for its receipt, sign the gas
stipend, and delete the payout once both are final. The sender broadcasts only what has been committed, so a crash at
any point neither loses a payout nor repeats it.
"""

from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.catalog.erc20 import TRANSFER, TRANSFER_TOPIC
from koban.catalog.tokens import ETHER_ADDRESS
from koban.database import SessionFactory
from koban.node.client import NodeClient
from koban.node.errors import RpcError
from koban.node.fees import fetch_fees
from koban.node.simulation import RevertError, simulate_call
from koban.redemptions.models import Code, Payout, Redemption, RedemptionStatus
from koban.redemptions.progress import record_failure, record_progress
from koban.transactions.models import OutgoingTransaction, TransactionStatus
from koban.transactions.sender import TransactionRequest, TransactionSender

# The recipient may be a contract that burns gas at the treasury's expense.
MAX_TRANSFER_GAS = 500_000
ENCODED_FALSE = bytes(32)

APPROVAL_GAS = 100_000
SWAP_GAS = 400_000
STIPEND_GAS = APPROVAL_GAS + 2 * SWAP_GAS

logger = structlog.get_logger()


class PayoutProcessor:
    def __init__(
        self, session_factory: SessionFactory, node: NodeClient, treasury: TransactionSender, max_stipend_wei: int
    ) -> None:
        self._session_factory = session_factory
        self._node = node
        self._treasury = treasury
        self._max_stipend_wei = max_stipend_wei

    async def advance_payouts(self) -> None:
        async with self._session_factory() as session:
            redemption_ids = await _list_due_redemption_ids(session)
        for redemption_id in redemption_ids:
            try:
                async with self._session_factory.begin() as session:
                    if payout := await session.get(Payout, redemption_id, with_for_update={"skip_locked": True}):
                        await self._advance_payout(session, payout)
            except RpcError as error:
                # The error may be specific to this recipient, so it must not hold up the other payouts.
                logger.error("payout_postponed", redemption_id=str(redemption_id), rpc_error_code=error.code)

    async def _advance_payout(self, session: AsyncSession, payout: Payout) -> None:
        if payout.transfer is None:
            payout.transfer = await self._sign_transfer(session, payout)
        # Deleting a stipend that is not final could leave a gap in the treasury's nonces.
        if payout.transfer is None or (payout.transfer.has_failed and payout.is_final):
            await record_failure(session, payout)
            await session.delete(payout)
            return

        # The stipend follows the transfer, so that a failed payout, whose code stays valid, pays nothing.
        if payout.is_stipend_due and payout.transfer.status is TransactionStatus.CONFIRMED:
            payout.stipend = await self._sign_stipend(session, payout)
            payout.is_stipend_due = False

        await record_progress(session, payout.redemption_id, payout.transfer, payout.stipend)
        if payout.is_final:
            await session.delete(payout)

    async def _sign_transfer(self, session: AsyncSession, payout: Payout) -> OutgoingTransaction | None:
        code = await session.get_one(Code, payout.code)
        if code.token_address == ETHER_ADDRESS:
            request = TransactionRequest(to=payout.address, value=code.amount, is_public=True)
        else:
            data = TRANSFER.encode(payout.address, code.amount)
            request = TransactionRequest(to=code.token_address, data=data, success_topic=TRANSFER_TOPIC)
        return await self._sign_request(session, request, f"redemption:{payout.redemption_id}:transfer")

    async def _sign_stipend(self, session: AsyncSession, payout: Payout) -> OutgoingTransaction | None:
        """Raise the wallet's ether to the fee of one approval and two swaps. Return None if it has that much."""
        fees = await fetch_fees(self._node)
        required_wei = min(STIPEND_GAS * fees.normal.max_fee_per_gas, self._max_stipend_wei)
        shortfall_wei = required_wei - await self._node.get_balance(payout.address)
        if shortfall_wei <= 0:
            return None
        request = TransactionRequest(to=payout.address, value=shortfall_wei, is_public=True)
        return await self._sign_request(session, request, f"redemption:{payout.redemption_id}:stipend")

    async def _sign_request(
        self, session: AsyncSession, request: TransactionRequest, reference: str
    ) -> OutgoingTransaction | None:
        """Return None, having signed nothing, if the transaction would revert or exceed `MAX_TRANSFER_GAS`."""
        try:
            gas_limit = await self._simulate_transfer(request)
        except RevertError:
            logger.error("treasury_transfer_reverts", reference=reference)
            return None
        if gas_limit > MAX_TRANSFER_GAS:
            logger.warning("treasury_transfer_exceeds_gas_limit", reference=reference, gas_limit=gas_limit)
            return None
        return await self._treasury.sign(session, request, gas_limit=gas_limit, reference=reference)

    async def _simulate_transfer(self, request: TransactionRequest) -> int:
        """Return the gas limit. Some tokens return false instead of reverting, which a gas estimate does not show."""
        return_data = await simulate_call(self._node, self._treasury.address, request.to, request.data, request.value)
        if request.success_topic is not None and return_data == ENCODED_FALSE:
            raise RevertError("transfer returned false")
        return await self._treasury.estimate_gas(request)


async def _list_due_redemption_ids(session: AsyncSession) -> Sequence[UUID]:
    """Omit the payouts that are recorded as paid and only wait for finality, which are nearly all of them."""
    transfer = aliased(OutgoingTransaction)
    stipend = aliased(OutgoingTransaction)
    is_awaiting_finality = and_(
        transfer.status == TransactionStatus.CONFIRMED,
        not_(transfer.is_final),
        Redemption.status == RedemptionStatus.PAID,
        col(Redemption.stipend_tx_hash).is_not_distinct_from(stipend.tx_hash),
    )
    query = (
        select(Payout.redemption_id)
        .outerjoin(Redemption, col(Redemption.id) == Payout.redemption_id)
        .outerjoin(transfer, col(transfer.id) == Payout.transfer_id)
        .outerjoin(stipend, col(stipend.id) == Payout.stipend_id)
        .where(is_awaiting_finality.is_not(True))
        .order_by(col(Payout.created_at))
    )
    return (await session.exec(query)).all()
