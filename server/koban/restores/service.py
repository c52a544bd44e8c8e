"""Makes a restored backup safe. It lacks every later cancellation, redemption and sign-out."""

from dataclasses import dataclass

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select, text, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.models import SignInCode, User, UserSession
from koban.database import get_utc_now, open_database
from koban.errors import StartupError
from koban.orders.service import cancel_all_orders
from koban.redemptions.models import Code, Payout, Redemption, RedemptionStatus
from koban.restores.models import DatabaseIdentity

# Restoring a dump creates each table again, with a new object id or in another cluster.
IDENTITY_QUERY = text(
    "SELECT system_identifier || '/' || 'database_identities'::regclass::oid FROM pg_control_system()"
)


@dataclass(frozen=True)
class RestoreSummary:
    cancelled_order_count: int
    revoked_code_count: int
    # The code and the address of each payout that was unsigned in the backup and may have been paid since.
    abandoned_payouts: list[tuple[str, str]]


async def fetch_current_identity(session: AsyncSession) -> str:
    return str(await session.scalar(IDENTITY_QUERY))


async def check_not_restored(database_url: str) -> None:
    """Record the identity of a new database, and refuse a database that holds another one's rows."""
    async with open_database(database_url) as session_factory, session_factory.begin() as session:
        identity = await fetch_current_identity(session)
        if (await session.exec(select(DatabaseIdentity).where(DatabaseIdentity.identity != identity))).first():
            raise StartupError("the database was restored from a backup: run `koban finish-restore`")
        await session.exec(insert(DatabaseIdentity).values(identity=identity).on_conflict_do_nothing())


async def reset_identity(session: AsyncSession) -> None:
    await session.exec(delete(DatabaseIdentity))
    session.add(DatabaseIdentity(identity=await fetch_current_identity(session)))


async def revoke_codes(session: AsyncSession) -> int:
    """Include the exhausted codes, since a payout that fails later would release one of their uses."""
    statement = update(Code).filter_by(is_revoked=False).where(col(Code.expires_at) > get_utc_now())
    return (await session.exec(statement.values(is_revoked=True))).rowcount


async def abandon_unsigned_payouts(session: AsyncSession) -> list[tuple[str, str]]:
    """A signed payout stays, because its nonce keeps it from being paid twice."""
    await session.exec(update(Payout).values(is_stipend_due=False))
    payouts = (await session.exec(select(Payout).where(col(Payout.transfer_id).is_(None)))).all()
    for payout in payouts:
        await session.exec(update(Redemption).filter_by(id=payout.redemption_id).values(status=RedemptionStatus.FAILED))
        await session.delete(payout)
    return [(payout.code, payout.address) for payout in payouts]


async def revoke_credentials(session: AsyncSession) -> None:
    await session.exec(delete(UserSession))
    await session.exec(delete(SignInCode))
    await session.exec(update(User).values(notification_email=None))


async def revoke_stale_records(session: AsyncSession) -> RestoreSummary:
    await revoke_credentials(session)
    return RestoreSummary(
        cancelled_order_count=await cancel_all_orders(session),
        revoked_code_count=await revoke_codes(session),
        abandoned_payouts=await abandon_unsigned_payouts(session),
    )
