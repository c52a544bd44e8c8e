from datetime import timedelta

import time_machine

from koban.crash_reports.commands import fetch_latest_reports
from koban.crash_reports.jobs import delete_expired_crash_reports
from koban.crash_reports.router import CRASH_REPORT_LIMIT
from koban.database import get_utc_now

REPORT = {
    "errorName": "TypeError",
    "message": "Cannot read property 'symbol' of undefined",
    "stack": "at TokenRow\n\tat HomeScreen",
    "componentStack": "in TokenRow",
    "appVersion": "1.0.0",
    "platform": "ios",
    "osVersion": "18.2",
    "deviceModel": "iPhone 15",
}


async def test_report_is_stored(client, database_url):
    response = await client.post("/crash-reports", json=REPORT)

    (report,) = await fetch_latest_reports(database_url, limit=10)
    assert response.status_code == 204
    assert (report.message, report.stack, report.device_model) == (REPORT["message"], REPORT["stack"], "iPhone 15")


async def test_control_characters_are_replaced(client, database_url):
    await client.post("/crash-reports", json=REPORT | {"message": "a\x00b\x1b[2J"})

    (report,) = await fetch_latest_reports(database_url, limit=10)
    assert report.message == "a\ufffdb\ufffd[2J"


async def test_oversized_field_is_refused_by_name(client):
    response = await client.post("/crash-reports", json=REPORT | {"stack": "x" * 8_001})

    assert response.json()["message"] == "Invalid stack: String should have at most 8000 characters"


async def test_reports_are_rate_limited(client):
    for _ in range(CRASH_REPORT_LIMIT.max_count):
        await client.post("/crash-reports", json=REPORT)

    assert (await client.post("/crash-reports", json=REPORT)).status_code == 429


async def test_report_is_deleted_after_30_days(client, session_factory, database_url):
    await client.post("/crash-reports", json=REPORT)

    with time_machine.travel(get_utc_now() + timedelta(days=31)):
        await delete_expired_crash_reports(session_factory)

    assert await fetch_latest_reports(database_url, limit=10) == []
