import pytest
from sqlmodel import select

from koban.notifications.models import Notification
from koban.orders.executor import OrderExecutor
from koban.orders.models import LimitOrder
from koban.transactions.models import OutgoingTransaction
from koban.transactions.sender import TransactionSender
from koban.transactions.tracking import track_transactions
from tests.support.orders import fund_maker, sign_order

FINALITY_BLOCK_COUNT = 65


class OrderWorker:
    """The worker's order steps, on the API's pools. It turns automine off, so that a fill waits for `mine`."""

    def __init__(self, app, chain, session_factory, settings):
        self._app = app
        self._chain = chain
        self._session_factory = session_factory
        self.sender = TransactionSender(session_factory, chain.node, settings, settings.executor_private_key)
        self._executor = OrderExecutor(session_factory, chain.node, settings, app.state.pool_registry, self.sender)

    async def process_block(self):
        await self._chain.set_automine(False)
        await self._app.state.block_follower.poll()
        await track_transactions(self._session_factory, self._chain.node)
        await self._executor.process_block()
        await self.sender.broadcast_pending()

    async def mine(self, block_count=1):
        await self._chain.mine(block_count)
        await self.process_block()

    async def fill_orders(self):
        await self.process_block()
        await self.mine()

    async def finalize(self):
        await self.mine(FINALITY_BLOCK_COUNT)


@pytest.fixture
def create_worker(app, chain, session_factory, settings):
    return lambda **overrides: OrderWorker(app, chain, session_factory, settings.model_copy(update=overrides))


@pytest.fixture
def worker(create_worker):
    return create_worker()


@pytest.fixture
async def maker(chain):
    return await chain.create_account()


@pytest.fixture
def store_order(chain, session_factory, settings, device, maker):
    """Store an open order. By default it is funded, and executable at the chain's starting prices."""

    async def store_order(price=2800, is_funded=True, maker=maker, **fields):
        order = sign_order(settings, maker, price=price, user_id=device.user.id, **fields)
        if is_funded:
            await fund_maker(chain, maker, order.src_token, order.src_amount)
        async with session_factory.begin() as session:
            session.add(order)
        return order

    return store_order


@pytest.fixture
def reload_order(session_factory):
    async def reload_order(order):
        async with session_factory() as session:
            return await session.get(LimitOrder, order.id)

    return reload_order


@pytest.fixture
def get_status(reload_order):
    async def get_status(order):
        stored_order = await reload_order(order)
        return stored_order.status, stored_order.status_reason

    return get_status


@pytest.fixture
def list_transactions(session_factory):
    async def list_transactions():
        async with session_factory() as session:
            return (await session.exec(select(OutgoingTransaction).order_by(OutgoingTransaction.id))).all()

    return list_transactions


@pytest.fixture
def list_notification_titles(session_factory):
    async def list_notification_titles():
        async with session_factory() as session:
            return (await session.exec(select(Notification.title))).all()

    return list_notification_titles
