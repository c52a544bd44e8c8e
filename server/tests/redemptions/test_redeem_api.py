import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from koban.database import get_utc_now


async def test_redemption_starts_pending(create_code, redeem_code):
    await create_code()

    redemption = (await redeem_code()).json()

    assert (redemption["status"], redemption["amount"]) == ("pending", str(25 * 10**18))


async def test_response_reveals_only_the_end_of_the_code(create_code, redeem_code):
    await create_code()

    response = await redeem_code()

    assert response.json()["codeSuffix"] == "7Q2K"
    assert "M4TD" not in response.text


async def test_case_spaces_and_dashes_are_ignored(create_code, redeem_code):
    await create_code()

    response = await redeem_code(code=" m4td-9xhb 7q2K\n")

    assert response.status_code == 201


@pytest.mark.parametrize(("code", "expected_error"), [("M4TD9XHB7Q2", "invalid_code"), ("A" * 12, "unknown_code")])
async def test_mistyped_code_is_refused(create_code, redeem_code, code, expected_error):
    await create_code()

    response = await redeem_code(code=code)

    assert response.json()["code"] == expected_error


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"expires_at": datetime(2020, 1, 1, tzinfo=UTC)}, "code_expired"),
        ({"uses": 1}, "code_exhausted"),
        ({"is_revoked": True}, "code_revoked"),
    ],
)
async def test_unavailable_code_is_refused(create_code, redeem_code, fields, expected_error):
    await create_code(**fields)

    response = await redeem_code()

    assert (response.status_code, response.json()["code"]) == (409, expected_error)


async def test_second_redemption_is_refused(create_code, redeem_code):
    await create_code()
    await redeem_code()

    response = await redeem_code()

    assert (response.status_code, response.json()["message"]) == (409, "Code already used")


async def test_concurrent_requests_of_one_user_redeem_once(create_code, redeem_code):
    await create_code(max_uses=10)

    responses = await asyncio.gather(*(redeem_code() for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_new_account_with_the_same_email_cannot_redeem_again(create_code, redeem_code, sign_in):
    await create_code(max_uses=10)
    first_client = await sign_in("trader@example.com")
    await redeem_code(first_client)
    (await first_client.delete("/account")).raise_for_status()

    response = await redeem_code(await sign_in("Trader@example.com"))

    assert response.json()["message"] == "Code already used"


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(0, 429), (60, 201)])
async def test_user_has_5_attempts_a_minute(create_code, redeem_code, time_machine, delay_seconds, expected_status):
    await create_code()
    time_machine.move_to(get_utc_now(), tick=False)
    for _ in range(5):
        await redeem_code(code="A" * 12)
    time_machine.shift(timedelta(seconds=delay_seconds))

    response = await redeem_code()

    assert response.status_code == expected_status


async def test_another_user_cannot_read_a_redemption(create_code, redeem_code, create_device):
    await create_code()
    await redeem_code()

    response = await (await create_device()).client.get("/redemptions")

    assert response.json() == []
