"""Copies the state of a payout to its redemption, which no longer exists if the account was deleted."""

from uuid import UUID

from sqlmodel import delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.events.publisher import publish_event
from koban.notifications.models import NotificationKind
from koban.notifications.service import NotificationDraft, queue_notifications
from koban.redemptions.models import Code, CodeClaim, Payout, Redemption, RedemptionStatus
from koban.redemptions.schemas import RedemptionEvent
from koban.transactions.models import OutgoingTransaction, TransactionStatus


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
    """Release the code's reserved use and tell the user to redeem it again."""
    await session.exec(update(Code).filter_by(code=payout.code).values(uses=Code.uses - 1))
    await session.exec(delete(CodeClaim).filter_by(claim_hash=payout.claim_hash))

    redemption = await session.get(Redemption, payout.redemption_id, with_for_update=True)
    if redemption is None:
        return
    redemption.status = RedemptionStatus.FAILED
    await publish_event(session, redemption.user_id, RedemptionEvent.model_validate(redemption))
    notification = NotificationDraft(
        user_id=redemption.user_id,
        kind=NotificationKind.REDEMPTION,
        title="We couldn't send your tokens",
        body=f"Your code ending {redemption.code_suffix} wasn't used up. Try it again later.",
        token_address=redemption.token_address,
    )
    await queue_notifications(session, [notification])
