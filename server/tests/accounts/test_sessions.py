from datetime import timedelta

import jwt
from sqlmodel import select

from koban.accounts.jobs import delete_expired_credentials
from koban.accounts.models import UserSession
from koban.database import get_utc_now
from tests.support.accounts import create_authenticated_client


async def test_request_without_a_token_is_refused(client):
    response = await client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_signed_with_another_secret_is_refused(app, device):
    claims = jwt.decode(device.session_token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-secret-of-32-characters!", "HS256"))

    response = await create_authenticated_client(app, token).get("/account")

    assert response.status_code == 401


async def test_push_token_is_not_a_session_token(device):
    response = await device.push_client.get("/account")

    assert response.status_code == 401


async def test_session_expires_90_days_after_its_last_use(user_client, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(days=90, seconds=1))

    response = await user_client.get("/account")

    assert response.status_code == 401


async def test_use_extends_a_session(user_client, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(days=89))
    await user_client.get("/account")
    time_machine.shift(timedelta(days=89))

    response = await user_client.get("/account")

    assert response.status_code == 200


async def test_background_fetch_does_not_extend_a_session(device, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(days=89))
    await device.push_client.get("/notifications")
    time_machine.shift(timedelta(days=2))

    response = await device.client.get("/account")

    assert response.status_code == 401


async def test_sign_out_revokes_both_tokens(device):
    await device.client.delete("/auth/session")

    assert (await device.client.get("/account")).status_code == 401
    assert (await device.push_client.get("/notifications")).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(device, create_device):
    other_device = await create_device(device.user)

    await device.client.delete("/auth/session")

    assert (await other_device.client.get("/account")).status_code == 200


async def test_account_deletion_revokes_every_session(device, create_device):
    other_device = await create_device(device.user)

    await device.client.delete("/account")

    assert (await other_device.client.get("/account")).status_code == 401


async def test_cleanup_deletes_only_expired_sessions(create_device, session_factory, session, time_machine):
    await create_device()
    time_machine.move_to(get_utc_now() + timedelta(days=91))
    recent_device = await create_device()

    await delete_expired_credentials(session_factory)

    assert (await session.exec(select(UserSession.user_id))).all() == [recent_device.user.id]
