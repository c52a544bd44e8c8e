from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.models import User
from koban.accounts.service import lock_user
from koban.catalog.tokens import ETHER_ADDRESS
from koban.errors import ApiError
from koban.hashing import compute_keyed_hash
from koban.redemptions.code_format import CODE_LENGTH, InvalidCodeError, parse_code
from koban.redemptions.models import Code, CodeClaim, CodeKind, CodeStatus, Payout, Redemption
from koban.redemptions.schemas import RedemptionCreate
from koban.settings import Settings

REFUSAL_MESSAGES = {
    CodeStatus.REVOKED: "This code was cancelled. Contact whoever gave it to you.",
    CodeStatus.EXHAUSTED: "This code has no uses left.",
    CodeStatus.EXPIRED: "This code has expired.",
}


async def create_redemption(
    session: AsyncSession, settings: Settings, user: User, request: RedemptionCreate
) -> Redemption:
    """Reserve one use of the code and queue its payout for the worker."""
    await lock_user(session, user.id)
    code = await _lock_code(session, request.code)
    claim_hash = compute_keyed_hash(settings.hash_secret, "code_claim", code.code, user.auth_id)
    if await session.get(CodeClaim, claim_hash) is not None:
        raise ApiError(409, "code_already_used", "Code already used")
    if (status := code.status) is not CodeStatus.ACTIVE:
        raise ApiError(409, f"code_{status}", REFUSAL_MESSAGES[status])

    code.uses += 1
    redemption = Redemption(
        code=code.code,
        user_id=user.id,
        kind=code.kind,
        address=request.address,
        token_address=code.token_address,
        amount=code.amount,
    )
    payout = Payout(
        redemption_id=redemption.id,
        code=code.code,
        claim_hash=claim_hash,
        address=request.address,
        is_stipend_due=code.kind is CodeKind.GIFT and code.token_address != ETHER_ADDRESS,
    )
    session.add_all([CodeClaim(claim_hash=claim_hash), redemption, payout])
    return redemption


async def list_redemptions(session: AsyncSession, user_id: UUID) -> Sequence[Redemption]:
    query = select(Redemption).filter_by(user_id=user_id).order_by(col(Redemption.created_at).desc())
    return (await session.exec(query)).all()


async def _lock_code(session: AsyncSession, text: str) -> Code:
    try:
        code = await session.get(Code, parse_code(text), with_for_update=True)
    except InvalidCodeError as error:
        raise ApiError(422, "invalid_code", f"A code has {CODE_LENGTH} letters and digits.") from error
    if code is None:
        raise ApiError(404, "unknown_code", "We don't recognize this code. Check it and try again.")
    return code
