import asyncio
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlmodel import delete

from koban.accounts.models import User
from koban.catalog.tokens import ETHER_ADDRESS
from koban.database import get_utc_now
from koban.notifications.jobs import EMAIL_RETRY_DELAY, delete_expired_notifications, send_notification_emails
from koban.notifications.service import NotificationDraft, queue_notifications
from tests.support.accounts import create_user

EMAIL = "trader@example.com"
TITLE = "ETH rose above €3,000"


async def notify_users(session_factory, *users):
    content = {"kind": "alert", "title": TITLE, "body": "Ether reached €3,010.00.", "token_address": ETHER_ADDRESS}
    async with session_factory.begin() as session:
        await queue_notifications(session, [NotificationDraft(user_id=user.id, **content) for user in users])


async def fetch_notification_ids(device):
    return [notification["id"] for notification in (await device.push_client.get("/notifications")).json()]


async def acknowledge_notifications(device, ids):
    await device.push_client.post("/notifications/acknowledge", json={"ids": ids})


@pytest.fixture
async def email_user(session_factory):
    return await create_user(session_factory, notification_email=EMAIL)


async def test_event_and_fetch_carry_the_same_id(session_factory, device, published_events):
    await notify_users(session_factory, device.user)

    [(_, event)] = await published_events.drain()

    assert await fetch_notification_ids(device) == [event["id"]]


async def test_acknowledgement_removes_the_notification_from_that_device_only(session_factory, device, create_device):
    second_device = await create_device(device.user)
    await notify_users(session_factory, device.user)
    ids = await fetch_notification_ids(device)

    await acknowledge_notifications(device, ids)

    assert await fetch_notification_ids(device) == []
    assert len(await fetch_notification_ids(second_device)) == 1


async def test_another_user_cannot_read_a_notification(session_factory, device, create_device):
    other_device = await create_device()

    await notify_users(session_factory, device.user)

    assert await fetch_notification_ids(other_device) == []


async def test_another_user_cannot_acknowledge_a_notification(session_factory, device, create_device):
    await notify_users(session_factory, device.user)

    await acknowledge_notifications(await create_device(), await fetch_notification_ids(device))

    assert len(await fetch_notification_ids(device)) == 1


async def test_nothing_is_queued_while_notifications_are_disabled(session_factory, create_device, published_events):
    device = await create_device(await create_user(session_factory, notifications_enabled=False))

    await notify_users(session_factory, device.user)

    assert await fetch_notification_ids(device) == []
    assert await published_events.drain() == []


async def test_deletion_in_progress_does_not_hold_up_other_users(session_factory, session, device, create_device):
    deleted_device = await create_device()
    await session.exec(delete(User).filter_by(id=deleted_device.user.id))

    await notify_users(session_factory, deleted_device.user, device.user)

    assert len(await fetch_notification_ids(device)) == 1


async def test_user_count_may_exceed_the_parameter_limit_of_a_statement(session_factory, device):
    deleted_users = [SimpleNamespace(id=uuid4()) for _ in range(2**16)]

    await notify_users(session_factory, *deleted_users, device.user)

    assert len(await fetch_notification_ids(device)) == 1


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_notification_is_kept_for_30_days(session_factory, device, time_machine, age_days, expected_count):
    await notify_users(session_factory, device.user)
    time_machine.move_to(get_utc_now() + timedelta(days=age_days))

    await delete_expired_notifications(session_factory)

    assert len(await fetch_notification_ids(device)) == expected_count


async def test_no_email_is_sent_by_default(session_factory, settings, mail_server, user):
    await notify_users(session_factory, user)

    await send_notification_emails(session_factory, settings)

    assert mail_server.messages == []


async def test_two_workers_send_one_email(session_factory, settings, mail_server, email_user):
    await notify_users(session_factory, email_user)

    await asyncio.gather(*(send_notification_emails(session_factory, settings) for _ in range(2)))

    assert [(message["To"], message["Subject"]) for message in mail_server.messages] == [(EMAIL, TITLE)]


async def test_sent_email_is_not_retried(session_factory, settings, mail_server, email_user, time_machine):
    await notify_users(session_factory, email_user)
    await send_notification_emails(session_factory, settings)
    time_machine.move_to(get_utc_now() + EMAIL_RETRY_DELAY)

    await send_notification_emails(session_factory, settings)

    assert len(mail_server.messages) == 1


async def test_email_is_retried_after_an_smtp_outage(session_factory, settings, mail_server, email_user, time_machine):
    await notify_users(session_factory, email_user)
    mail_server.stop()
    await send_notification_emails(session_factory, settings)
    await mail_server.start(mail_server.port)
    time_machine.move_to(get_utc_now() + EMAIL_RETRY_DELAY)

    await send_notification_emails(session_factory, settings)

    assert len(mail_server.messages) == 1


async def test_queued_email_is_dropped_after_opting_out(
    session_factory, settings, mail_server, email_user, create_device
):
    device = await create_device(email_user)
    await notify_users(session_factory, email_user)
    await device.client.put("/account/notification-email", json={"email": None})

    await send_notification_emails(session_factory, settings)

    assert mail_server.messages == []
