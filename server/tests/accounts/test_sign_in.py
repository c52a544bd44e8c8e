import asyncio
import dataclasses
from datetime import timedelta

import pytest

from koban.accounts import router
from koban.database import get_utc_now

EMAIL = "trader@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL, **fields):
    return await client.post("/auth/verify", json={"email": email, "code": code, **fields})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
async def code(client, mail_server):
    await request_code(client)
    return mail_server.read_sign_in_code()


async def test_mailed_code_yields_a_session(sign_in):
    user_client = await sign_in(EMAIL)

    response = await user_client.get("/account")

    assert response.json()["displayName"] == "Trader"


async def test_address_is_mailed_without_spaces_and_in_lowercase(client, mail_server):
    await request_code(client, "  Trader@Example.COM ")

    assert [message["To"] for message in mail_server.messages] == [EMAIL]


async def test_letter_case_does_not_create_a_second_profile(sign_in):
    first_client = await sign_in(EMAIL)
    second_client = await sign_in("TRADER@example.com")

    assert (await first_client.get("/account")).json() == (await second_client.get("/account")).json()


async def test_new_profile_takes_the_currency_of_the_device(client, code):
    response = await verify_code(client, code, currency="GBP")

    assert response.json()["account"]["currency"] == "GBP"


async def test_existing_profile_keeps_its_currency(client, sign_in, mail_server):
    await sign_in(EMAIL)
    await request_code(client)

    response = await verify_code(client, mail_server.read_sign_in_code(), currency="GBP")

    assert response.json()["account"]["currency"] == "USD"


@pytest.mark.parametrize(
    "email",
    [
        "trader",
        "trader@example",
        f"{EMAIL}\r\nBcc: other@example.com",
        f"{EMAIL},{EMAIL}",
        "=?utf-8?q?two=0D=0Alines?=@example.com",
        "=?utf-8?q?other=40example.org=2C?=@example.com",
    ],
)
async def test_malformed_address_is_refused(client, mail_server, email):
    response = await request_code(client, email)

    assert response.json()["code"] == "invalid_email"
    assert mail_server.messages == []


async def test_code_request_does_not_reveal_whether_a_profile_exists(client, sign_in):
    await sign_in(EMAIL)

    known_response = await request_code(client)
    unknown_response = await request_code(client, "newcomer@example.com")

    assert (known_response.status_code, known_response.text) == (unknown_response.status_code, unknown_response.text)


async def test_database_holds_no_email_address(sign_in, dump_database):
    await sign_in(EMAIL)

    assert "example.com" not in await dump_database()


async def test_database_holds_no_sign_in_code(code, dump_database):
    assert repr(code) not in await dump_database()


async def test_code_works_once_under_concurrency(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_code_does_not_work_for_another_address(client, code):
    response = await verify_code(client, code, "other@example.com")

    assert response.status_code == 400


async def test_code_expires_after_10_minutes(client, code, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(minutes=10))

    response = await verify_code(client, code)

    assert response.json()["code"] == "sign_in_code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_5_attempts(client, code, failure_count, expected_status):
    await asyncio.gather(*(verify_code(client, get_wrong_code(code)) for _ in range(failure_count)))

    response = await verify_code(client, code)

    assert response.status_code == expected_status


async def test_sixth_code_for_one_address_is_refused(client, mail_server):
    responses = [await request_code(client) for _ in range(6)]

    assert responses[-1].status_code == 429
    assert len(mail_server.messages) == 5


async def test_attempts_for_one_address_are_limited_across_codes(client, mail_server):
    for _ in range(30):
        await verify_code(client, "000000")
    await request_code(client)

    response = await verify_code(client, mail_server.read_sign_in_code())

    assert response.status_code == 429


async def test_code_requests_are_limited_per_client(client, mail_server, monkeypatch):
    monkeypatch.setattr(router, "CODES_PER_CLIENT", dataclasses.replace(router.CODES_PER_CLIENT, max_count=2))

    responses = [await request_code(client, f"trader{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_attempts_are_limited_per_client(client, monkeypatch):
    monkeypatch.setattr(router, "ATTEMPTS_PER_CLIENT", dataclasses.replace(router.ATTEMPTS_PER_CLIENT, max_count=2))

    responses = [await verify_code(client, "000000", f"trader{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]


async def test_smtp_outage_is_reported(client, mail_server):
    mail_server.stop()

    response = await request_code(client)

    assert response.status_code == 503
    assert response.json()["message"] == "We can't send email right now. Try again in a few minutes."


async def test_smtp_outage_leaves_the_previous_code_valid(client, code, mail_server):
    mail_server.stop()
    await request_code(client)

    response = await verify_code(client, code)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("reply", "expected_code"),
    [
        ("550 No such mailbox", "email_refused"),
        ("451 Try again later", "email_unavailable"),
        ("554 Relay access denied", "email_unavailable"),
    ],
)
async def test_only_a_mailbox_error_is_attributed_to_the_address(client, mail_server, reply, expected_code):
    mail_server.refusals_by_recipient[EMAIL] = reply

    response = await request_code(client)

    assert response.json()["code"] == expected_code


async def test_code_is_not_sent_in_cleartext_when_starttls_is_required(client, mail_server, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_security", "starttls")

    response = await request_code(client)

    assert response.status_code == 503
    assert mail_server.messages == []
