from datetime import timedelta

from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.database import get_utc_now
from koban.redemptions.code_format import generate_code
from koban.redemptions.models import Code, CodeKind

DAI = TOKENS_BY_SYMBOL["DAI"].address
PAYOUT_AMOUNT = 25_123_456_789 * 10**9


async def store_code(session_factory):
    expires_at = get_utc_now() + timedelta(days=1)
    code = Code(
        code=generate_code(),
        kind=CodeKind.PROMO,
        token_address=DAI,
        amount=PAYOUT_AMOUNT,
        max_uses=1,
        expires_at=expires_at,
    )
    async with session_factory.begin() as session:
        session.add(code)
    return code.code
