import pytest

from koban.node.follower import BlockFollower
from koban.transfers.indexer import TransferIndexer
from tests.transfers.helpers import fetch_page


@pytest.fixture
def start_indexer(proxied_node, session_factory):
    """Return a function that creates an indexer without memory of earlier blocks, as after a worker's restart."""

    def start_indexer():
        follower = BlockFollower(proxied_node, [TransferIndexer(proxied_node, session_factory).apply_block])

        async def index_blocks():
            await follower.poll()
            assert follower.failed_step_count == 0

        return index_blocks

    return start_indexer


@pytest.fixture
async def index_blocks(start_indexer):
    index_blocks = start_indexer()
    await index_blocks()
    return index_blocks


@pytest.fixture
async def sender(chain):
    return await chain.create_account()


@pytest.fixture
async def wallet(chain, client, sender, index_blocks):
    """An account with ether, whose transfers are recorded from the next block on."""
    wallet = await chain.create_account()
    await chain.mine()
    await index_blocks()
    await fetch_page(client, wallet.address)
    return wallet
