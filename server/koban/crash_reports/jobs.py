from datetime import timedelta

from sqlmodel import col, delete

from koban.crash_reports.models import CrashReport
from koban.database import SessionFactory, get_utc_now

CRASH_REPORT_RETENTION = timedelta(days=30)


async def delete_expired_crash_reports(session_factory: SessionFactory) -> None:
    oldest_date = (get_utc_now() - CRASH_REPORT_RETENTION).date()
    async with session_factory.begin() as session:
        await session.exec(delete(CrashReport).where(col(CrashReport.received_on) < oldest_date))
