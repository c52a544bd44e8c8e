"""Copies the state of a payout to its redemption, which no longer exists if the account was deleted."""

from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.events.publisher import publish_event
from koban.notifications.models import NotificationKind
from koban.notifications.service import NotificationDraft, queue_notifications
from koban.redemptions.models import Code, CodeClaim, Payout, Redemption, RedemptionStatus
from koban.redemptions.schemas import RedemptionEvent
from koban.transactions.models import OutgoingTransaction, TransactionStatus

# A recipient's code can fail a transfer after its simulation, and the released use would allow that without end.
MAX_FAILED_TRANSFERS_PER_USE = 5


async def record_progress(
    session: AsyncSession, redemption_id: UUID, transfer: OutgoingTransaction, stipend: OutgoingTransaction | None
) -> None:
    redemption = await session.get(Redemption, redemption_id, with_for_update=True)
    if redemption is None:
        return
    is_paid = transfer.status is TransactionStatus.CONFIRMED
    redemption.status = RedemptionStatus.PAID if is_paid else RedemptionStatus.PENDING
    redemption.tx_hash = transfer.tx_hash
    if stipend is None or stipend.has_failed:
        redemption.stipend_wei, redemption.stipend_tx_hash = None, None
    else:
        redemption.stipend_wei, redemption.stipend_tx_hash = stipend.value, stipend.tx_hash
    if session.is_modified(redemption):
        await publish_event(session, redemption.user_id, RedemptionEvent.model_validate(redemption))


async def record_failure(session: AsyncSession, payout: Payout) -> None:
    code = await _release_code(session, payout)
    redemption = await session.get(Redemption, payout.redemption_id, with_for_update=True)
    if redemption is None:
        return
    redemption.status = RedemptionStatus.FAILED
    await publish_event(session, redemption.user_id, RedemptionEvent.model_validate(redemption))
    outcome = (
        "was cancelled. Contact whoever gave it to you" if code.is_revoked else "wasn't used up. Try it again later"
    )
    notification = NotificationDraft(
        user_id=redemption.user_id,
        kind=NotificationKind.REDEMPTION,
        title="We couldn't send your tokens",
        body=f"Your code ending {redemption.code_suffix} {outcome}.",
        token_address=redemption.token_address,
    )
    await queue_notifications(session, [notification])


async def _release_code(session: AsyncSession, payout: Payout) -> Code:
    """Return the reserved use, so that the user can redeem the code again."""
    code = await session.get_one(Code, payout.code, with_for_update=True, populate_existing=True)
    await session.exec(delete(CodeClaim).filter_by(claim_hash=payout.claim_hash))
    code.uses -= 1
    if payout.transfer is not None:
        code.failed_transfer_count += 1
    if code.failed_transfer_count >= MAX_FAILED_TRANSFERS_PER_USE * code.max_uses:
        code.is_revoked = True
    return code
