import pytest
from sqlmodel import select, text

from koban.errors import StartupError
from koban.orders.models import LimitOrder
from koban.orders.settlement import FILL, get_signed_fields
from koban.redemptions.models import Payout
from koban.restores.commands import apply_restore
from koban.restores.service import check_not_restored
from tests.support.chain import create_address
from tests.support.orders import fund_maker, sign_order
from tests.support.promo_codes import store_code

POOL_FEE = 500
RECREATE_TABLE = """
    ALTER TABLE database_identities RENAME TO original_identities;
    CREATE TABLE database_identities (LIKE original_identities INCLUDING ALL);
    INSERT INTO database_identities SELECT * FROM original_identities;
    DROP TABLE original_identities
"""


@pytest.fixture
async def restored_database_url(database_url, session_factory):
    """A database that a server has used, and whose table was then created again, as pg_restore does."""
    await check_not_restored(database_url)
    async with session_factory.begin() as session:
        await session.exec(text(RECREATE_TABLE))
    return database_url


@pytest.fixture
async def open_order(chain, settings, session_factory, user):
    maker = await chain.create_account()
    order = sign_order(settings, maker, price=2800, user_id=user.id)
    await fund_maker(chain, maker, order.src_token, order.src_amount)
    async with session_factory.begin() as session:
        session.add(order)
    return order


async def test_server_refuses_a_restored_database_until_the_restore_is_finished(settings, restored_database_url):
    with pytest.raises(StartupError, match="koban finish-restore"):
        await check_not_restored(restored_database_url)

    await apply_restore(settings, is_lossless=False)

    await check_not_restored(restored_database_url)


async def test_order_that_was_open_in_the_backup_is_cancelled(settings, session, open_order):
    await apply_restore(settings, is_lossless=False)

    assert await session.scalar(select(LimitOrder.status)) == "cancelled"


async def test_order_that_filled_after_the_backup_is_filled(chain, settings, session, open_order, monkeypatch):
    monkeypatch.setattr("koban.restores.fills.MAX_LOG_BLOCK_COUNT", 2)
    routes = [(open_order.src_amount, [(open_order.dst_token, POOL_FEE)])]
    data = FILL.encode(get_signed_fields(open_order), open_order.signature, routes, 0)
    await chain.request("evm_increaseTime", 60)
    fill_hash = await chain.send(chain.accounts["executor"], chain.settlement_address, data)
    await chain.mine(4)

    await apply_restore(settings, is_lossless=False)

    assert (await session.exec(select(LimitOrder.status, LimitOrder.fill_tx))).one() == ("filled", fill_hash)


async def test_lossless_restore_keeps_an_open_order(settings, user_client, open_order):
    await apply_restore(settings, is_lossless=True)

    assert (await user_client.get("/orders")).json()[0]["status"] == "open"


async def test_code_that_was_unused_in_the_backup_cannot_be_redeemed(settings, session_factory, create_device):
    code = await store_code(session_factory)

    await apply_restore(settings, is_lossless=False)

    response = await (await create_device()).client.post("/redeem", json={"code": code, "address": create_address()})
    assert response.json()["code"] == "code_revoked"


async def test_payout_that_was_unsigned_in_the_backup_is_reported_and_not_paid(
    settings, session_factory, session, user_client
):
    code, address = await store_code(session_factory), create_address()
    await user_client.post("/redeem", json={"code": code, "address": address})

    summary = await apply_restore(settings, is_lossless=False)

    assert summary.abandoned_payouts == [(code, address)]
    assert (await session.exec(select(Payout))).all() == []


async def test_session_that_was_valid_in_the_backup_is_signed_out(settings, user_client):
    await apply_restore(settings, is_lossless=False)

    assert (await user_client.get("/account")).status_code == 401
