from uuid import uuid4

import pytest

from koban.transactions.models import OutgoingTransaction
from koban.transactions.sender import TransactionRequest, TransactionSender
from koban.transactions.tracking import track_transactions
from tests.support.chain import create_address


@pytest.fixture
async def create_sender(chain, session_factory, settings):
    await chain.set_automine(False)

    def create_sender(node=chain.node, **overrides):
        sender_settings = settings.model_copy(update=overrides)
        return TransactionSender(session_factory, node, sender_settings, settings.treasury_private_key)

    return create_sender


@pytest.fixture
def sender(create_sender):
    return create_sender()


@pytest.fixture
def store_transaction(session_factory, sender):
    """Sign and commit `request`, by default a payment of 1 wei, without broadcasting it."""

    async def store_transaction(request=None, reference=None, sender=sender):
        request = request or TransactionRequest(to=create_address(), value=1)
        async with session_factory.begin() as session:
            return await sender.sign(session, request, gas_limit=200_000, reference=reference or uuid4().hex)

    return store_transaction


@pytest.fixture
def track_transaction(session_factory, node):
    async def track_transaction(transaction, node=node):
        await track_transactions(session_factory, node)
        async with session_factory() as session:
            return await session.get(OutgoingTransaction, transaction.id)

    return track_transaction
