"""Fixtures for signed-in users."""

from dataclasses import dataclass
from uuid import uuid4

import httpx
import pytest

from koban.accounts.models import User, UserSession
from koban.accounts.sessions import TokenAudience, encode_token


@dataclass(frozen=True)
class Device:
    """One session of `user`. `client` sends the session token and `push_client` the push token."""

    user: User
    session_token: str
    push_token: str
    client: httpx.AsyncClient
    push_client: httpx.AsyncClient


async def create_user(session_factory, **fields):
    user = User(**{"auth_id": uuid4().hex, **fields})
    async with session_factory.begin() as session:
        session.add(user)
    return user


def create_authenticated_client(app, token):
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://koban.test", headers={"Authorization": f"Bearer {token}"}
    )


@pytest.fixture
async def user(session_factory):
    return await create_user(session_factory)


@pytest.fixture
def create_device(app, session_factory, settings):
    async def create_device(user=None):
        user = user or await create_user(session_factory)
        user_session = UserSession(user_id=user.id)
        async with session_factory.begin() as session:
            session.add(user_session)
        session_token = encode_token(settings, user_session, TokenAudience.SESSION)
        push_token = encode_token(settings, user_session, TokenAudience.PUSH)
        return Device(
            user=user,
            session_token=session_token,
            push_token=push_token,
            client=create_authenticated_client(app, session_token),
            push_client=create_authenticated_client(app, push_token),
        )

    return create_device


@pytest.fixture
async def device(create_device, user):
    return await create_device(user)


@pytest.fixture
def user_client(device):
    return device.client


@pytest.fixture
def sign_in(app, client, mail_server):
    """Sign in as the app does, with a mailed code, and return a client that sends the session token."""

    async def sign_in(email):
        await client.post("/auth/code", json={"email": email})
        response = await client.post("/auth/verify", json={"email": email, "code": mail_server.read_sign_in_code()})
        return create_authenticated_client(app, response.raise_for_status().json()["sessionToken"])

    return sign_in


@pytest.fixture
def dump_database(session_factory, tables):
    """Return every row of every table as lowercase text."""

    async def dump_database():
        async with session_factory() as session:
            return str([(await session.exec(table.select())).all() for table in tables]).lower()

    return dump_database
