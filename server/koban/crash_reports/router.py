from datetime import timedelta

from fastapi import APIRouter

from koban.crash_reports.models import CrashReport
from koban.crash_reports.schemas import CrashReportCreate
from koban.database import SessionDep, get_utc_now
from koban.rate_limits.service import ClientAddressDep, RateLimit, RateLimiterDep

CRASH_REPORT_LIMIT = RateLimit(
    "crash_report", max_count=60, window=timedelta(hours=1), message="Too many reports. Try again later."
)

router = APIRouter(tags=["crash reports"])


@router.post("/crash-reports", status_code=204)
async def create_crash_report(
    report: CrashReportCreate, session: SessionDep, rate_limiter: RateLimiterDep, client_address: ClientAddressDep
) -> None:
    await rate_limiter.consume(CRASH_REPORT_LIMIT, client_address)
    session.add(CrashReport(received_on=get_utc_now().date(), **report.model_dump(by_alias=False)))
    await session.commit()
