import asyncio

import pytest
from sqlmodel import select

from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.node.receipts import fetch_receipt
from koban.redemptions.models import CodeKind
from koban.redemptions.payouts import PayoutProcessor
from koban.redemptions.progress import MAX_FAILED_TRANSFERS_PER_USE
from koban.transactions.models import OutgoingTransaction
from koban.transactions.sender import TransactionSender
from koban.transactions.tracking import track_transactions
from tests.support.orders import fetch_balance
from tests.support.tokens import SET_BLOCKED

AMOUNT = 25 * 10**18
FINALITY_BLOCK_COUNT = 65
DAI_ADDRESS = TOKENS_BY_SYMBOL["DAI"].address
USDC_ADDRESS = TOKENS_BY_SYMBOL["USDC"].address


class Worker:
    """The payout steps of one worker process. A new instance shares only the database and the chain with the others."""

    def __init__(self, session_factory, chain, settings):
        self.session_factory = session_factory
        self.chain = chain
        self.treasury = TransactionSender(session_factory, chain.node, settings, settings.treasury_private_key)
        self.processor = PayoutProcessor(session_factory, chain.node, self.treasury, settings.max_gas_stipend_wei)

    async def process_block(self):
        await track_transactions(self.session_factory, self.chain.node)
        await self.processor.advance_payouts()
        await self.treasury.broadcast_pending()

    async def run_blocks(self, block_count=3):
        for _ in range(block_count):
            await self.chain.mine()
            await self.process_block()

    async def run_until_final(self):
        await self.run_blocks()
        await self.chain.mine(FINALITY_BLOCK_COUNT)
        await self.process_block()


@pytest.fixture
async def create_worker(session_factory, chain, settings):
    await chain.set_automine(False)
    return lambda **overrides: Worker(session_factory, chain, settings.model_copy(update=overrides))


@pytest.fixture
def worker(create_worker):
    return create_worker()


@pytest.fixture
def fetch_dai_balance(node, wallet_address):
    return lambda: fetch_balance(node, DAI_ADDRESS, wallet_address)


@pytest.fixture
async def pending_redemption(create_code, redeem_code):
    await create_code()
    await redeem_code()


@pytest.fixture
def block_recipient(chain, wallet_address):
    async def block_recipient():
        await chain.send(await chain.create_account(), USDC_ADDRESS, SET_BLOCKED.encode(wallet_address, True))
        await chain.mine()

    return block_recipient


@pytest.fixture
def sign_reverting_transfer(worker, block_recipient):
    async def sign_reverting_transfer():
        await worker.processor.advance_payouts()
        await block_recipient()

    return sign_reverting_transfer


async def fetch_redemption(client):
    return (await client.get("/redemptions")).json()[0]


async def test_payout_transfers_the_tokens_once(worker, pending_redemption, fetch_dai_balance):
    await worker.run_until_final()
    await worker.run_blocks()

    assert await fetch_dai_balance() == AMOUNT


async def test_ether_gift_card_pays_exactly_its_amount(worker, create_code, redeem_code, node, wallet_address):
    await create_code("ETH", kind=CodeKind.GIFT, amount=1_000)
    await redeem_code()

    await worker.run_blocks()

    assert await node.get_balance(wallet_address) == 1_000


async def test_each_change_of_a_redemption_is_published_once(worker, user, pending_redemption, published_events):
    await worker.run_until_final()

    events = [(recipient, event["status"]) for recipient, event in await published_events.drain()]
    assert events == [(str(user.id), "pending"), (str(user.id), "paid")]


async def test_50_concurrent_redemptions_of_3_uses_pay_3(
    worker, create_code, redeem_code, create_device, fetch_dai_balance
):
    await create_code(max_uses=3)
    devices = [await create_device() for _ in range(50)]

    responses = await asyncio.gather(*(redeem_code(device.client) for device in devices))
    await worker.run_blocks()

    assert sum(response.is_success for response in responses) == 3
    assert await fetch_dai_balance() == 3 * AMOUNT


async def test_worker_killed_before_the_commit_pays_once(
    create_worker, pending_redemption, fetch_dai_balance, monkeypatch
):
    async def cancel_worker(*arguments):
        raise asyncio.CancelledError

    with monkeypatch.context() as patch:
        patch.setattr("koban.redemptions.payouts.record_progress", cancel_worker)
        with pytest.raises(asyncio.CancelledError):
            await create_worker().process_block()

    await create_worker().run_blocks()

    assert await fetch_dai_balance() == AMOUNT


async def test_worker_killed_before_the_broadcast_pays_once(create_worker, pending_redemption, fetch_dai_balance):
    await create_worker().processor.advance_payouts()

    await create_worker().run_blocks()

    assert await fetch_dai_balance() == AMOUNT


async def test_worker_killed_after_the_broadcast_pays_once(create_worker, pending_redemption, fetch_dai_balance):
    await create_worker().process_block()

    await create_worker().run_blocks()

    assert await fetch_dai_balance() == AMOUNT


async def test_two_workers_pay_once(create_worker, pending_redemption, fetch_dai_balance):
    await asyncio.gather(create_worker().run_blocks(), create_worker().run_blocks())

    assert await fetch_dai_balance() == AMOUNT


async def test_stuck_payout_is_paid_with_a_higher_fee(worker, chain, user_client, pending_redemption):
    await worker.process_block()
    first_hash = (await fetch_redemption(user_client))["txHash"]

    for _ in range(5):
        await chain.request("anvil_setNextBlockBaseFeePerGas", hex(50 * 10**9))
        await worker.run_blocks(1)

    mined_hash = (await fetch_redemption(user_client))["txHash"]
    assert mined_hash != first_hash
    assert (await fetch_receipt(chain.node, mined_hash)).is_success


async def test_reorganized_payout_returns_to_pending(worker, chain, user_client, pending_redemption):
    await worker.run_blocks(2)

    await chain.reorganize(depth=1)
    await worker.process_block()

    assert (await fetch_redemption(user_client))["status"] == "pending"


async def test_failed_payout_does_not_use_up_the_code(worker, create_code, redeem_code):
    await create_code(amount=10**60)
    await redeem_code()
    await worker.process_block()

    response = await redeem_code()

    assert response.status_code == 201


async def test_failed_payout_notifies_the_user(worker, create_code, redeem_code, device):
    await create_code(amount=10**60)
    await redeem_code()

    await worker.process_block()

    [notification] = (await device.push_client.get("/notifications")).json()
    assert notification["body"] == "Your code ending 7Q2K wasn't used up. Try it again later."


async def test_token_that_would_return_false_costs_no_gas(worker, create_code, redeem_code, user_client):
    await create_code("ZRX", amount=10**60)
    await redeem_code()

    await worker.process_block()

    redemption = await fetch_redemption(user_client)
    assert (redemption["status"], redemption["txHash"]) == ("failed", None)


@pytest.mark.parametrize(
    ("previous_failure_count", "expected_error"),
    [(MAX_FAILED_TRANSFERS_PER_USE - 2, None), (MAX_FAILED_TRANSFERS_PER_USE - 1, "code_revoked")],
)
async def test_only_repeated_reverts_revoke_the_code(
    worker, create_code, redeem_code, sign_reverting_transfer, previous_failure_count, expected_error
):
    await create_code("USDC", amount=1, failed_transfer_count=previous_failure_count)
    await redeem_code()
    await sign_reverting_transfer()
    await worker.run_until_final()

    response = await redeem_code()

    assert response.json().get("code") == expected_error


async def test_reverted_transfer_stays_pending_until_final(
    worker, create_code, redeem_code, sign_reverting_transfer, user_client
):
    await create_code("USDC", amount=1)
    await redeem_code()
    await sign_reverting_transfer()

    await worker.run_blocks()
    status_before_finality = (await fetch_redemption(user_client))["status"]
    await worker.run_until_final()

    assert (status_before_finality, (await fetch_redemption(user_client))["status"]) == ("pending", "failed")


async def test_gift_card_pays_ether_to_an_empty_wallet(worker, create_code, redeem_code, user_client, node):
    await create_code(kind=CodeKind.GIFT)
    await redeem_code()

    await worker.run_until_final()

    redemption = await fetch_redemption(user_client)
    assert await node.get_balance(redemption["address"]) == int(redemption["stipendWei"]) > 0


async def test_gift_card_pays_no_ether_to_a_funded_wallet(worker, create_code, redeem_code, chain, wallet_address):
    await chain.request("anvil_setBalance", wallet_address, hex(10**18))
    await create_code(kind=CodeKind.GIFT)
    await redeem_code()

    await worker.run_blocks()

    assert await chain.node.get_balance(wallet_address) == 10**18


async def test_stipend_is_capped(create_worker, create_code, redeem_code, node, wallet_address):
    await create_code(kind=CodeKind.GIFT)
    await redeem_code()

    await create_worker(max_gas_stipend_wei=1_000).run_blocks()

    assert await node.get_balance(wallet_address) == 1_000


async def test_promo_code_pays_no_ether(worker, pending_redemption, node, wallet_address):
    await worker.run_blocks()

    assert await node.get_balance(wallet_address) == 0


async def test_failed_gift_card_pays_no_ether(
    worker, create_code, redeem_code, sign_reverting_transfer, node, wallet_address
):
    await create_code("USDC", kind=CodeKind.GIFT, amount=1)
    await redeem_code()
    await sign_reverting_transfer()

    await worker.run_until_final()

    assert await node.get_balance(wallet_address) == 0


async def test_transfer_that_fails_after_a_reorganization_leaves_no_nonce_gap(
    worker, chain, session, create_code, redeem_code, block_recipient
):
    await create_code("USDC", kind=CodeKind.GIFT, amount=1)
    await redeem_code()
    await worker.run_blocks(2)
    transfer, stipend = await session.exec(select(OutgoingTransaction).order_by(OutgoingTransaction.nonce))
    await chain.request("anvil_dropAllTransactions")
    await chain.reorganize(depth=1)
    await block_recipient()
    await worker.treasury.broadcast(transfer)
    await chain.mine(FINALITY_BLOCK_COUNT)

    await worker.run_blocks(2)

    assert await chain.node.get_nonce(worker.treasury.address) == stipend.nonce + 1


async def test_payout_finishes_after_account_deletion(worker, user_client, pending_redemption, fetch_dai_balance):
    await user_client.delete("/account")

    await worker.run_blocks()

    assert await fetch_dai_balance() == AMOUNT


async def test_wallet_address_does_not_outlive_account_and_payout(
    worker, create_code, redeem_code, user_client, wallet_address, dump_database
):
    await create_code(kind=CodeKind.GIFT)
    await redeem_code()
    await user_client.delete("/account")

    await worker.run_until_final()

    assert wallet_address.lower() not in await dump_database()
