from collections.abc import Sequence
from datetime import timedelta

from fastapi import APIRouter

from koban.accounts.dependencies import CurrentUser
from koban.database import SessionDep
from koban.rate_limits.service import RateLimit, RateLimiterDep
from koban.redemptions import service
from koban.redemptions.models import Redemption
from koban.redemptions.schemas import RedemptionCreate, RedemptionPublic
from koban.settings import SettingsDep

ATTEMPTS_PER_USER = RateLimit(
    "redeem_attempts_per_user",
    max_count=5,
    window=timedelta(minutes=1),
    message="Too many attempts. Try again in a minute.",
)

router = APIRouter(tags=["redemptions"])


@router.post("/redeem", status_code=201, response_model=RedemptionPublic)
async def redeem_code(
    body: RedemptionCreate, user: CurrentUser, session: SessionDep, settings: SettingsDep, rate_limiter: RateLimiterDep
) -> Redemption:
    """Redeem a code. The redemption is pending until its payout is mined, which a `redemption` event reports."""
    await rate_limiter.consume(ATTEMPTS_PER_USER, str(user.id))
    redemption = await service.create_redemption(session, settings, user, body)
    await session.commit()
    return redemption


@router.get("/redemptions", response_model=list[RedemptionPublic])
async def list_redemptions(user: CurrentUser, session: SessionDep) -> Sequence[Redemption]:
    return await service.list_redemptions(session, user.id)
