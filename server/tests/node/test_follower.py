import pytest
from structlog.testing import capture_logs

from koban.catalog.tokens import TOKENS_BY_SYMBOL
from koban.node.errors import NodeError
from koban.node.follower import HISTORY_BLOCK_COUNT, BlockFollower
from tests.support.chain import create_address

USDC = TOKENS_BY_SYMBOL["USDC"].address


class RecordingStep:
    def __init__(self):
        self.updates = []
        self.should_fail = False

    async def __call__(self, update):
        if self.should_fail:
            raise RuntimeError("step failed")
        self.updates.append(update)


@pytest.fixture
def step():
    return RecordingStep()


@pytest.fixture
def later_step():
    return RecordingStep()


@pytest.fixture
async def follower(proxied_node, step, later_step):
    follower = BlockFollower(proxied_node, [step, later_step])
    await follower.poll()
    step.updates.clear()
    later_step.updates.clear()
    return follower


async def test_first_block_is_a_reset(node, step):
    await BlockFollower(node, [step]).poll()

    assert [(update.block, update.is_reset) for update in step.updates] == [(await node.get_block(), True)]


async def test_delivers_nothing_without_a_new_block(follower, step):
    await follower.poll()

    assert step.updates == []


async def test_delivers_missed_blocks_in_order_and_marks_only_the_head(chain, follower, step):
    start = follower.latest_block.number
    await chain.mine(3)

    await follower.poll()

    assert [(update.block.number - start, update.is_head, update.is_reset) for update in step.updates] == [
        (1, False, False),
        (2, False, False),
        (3, True, False),
    ]


async def test_delivers_each_block_with_its_logs_despite_faults(chain, follower, step, node_proxy):
    hashes = [await chain.mint(USDC, create_address(), 1) for _ in range(10)]
    node_proxy.inject_faults(seed=1)

    await follower.poll()

    assert [update.logs[0].transaction_hash for update in step.updates] == hashes
    assert node_proxy.fault_count > 0


async def test_reports_the_blocks_that_a_reorganization_removed(chain, follower, step):
    ancestor = follower.latest_block
    await chain.mint(USDC, create_address(), 1)
    await chain.mine()
    await follower.poll()
    expected = [(update.block, update.logs) for update in step.updates]

    await chain.reorganize(2)
    await follower.poll()

    first_of_branch = step.updates[2]
    assert first_of_branch.orphaned_blocks == expected
    assert first_of_branch.block.parent_hash == ancestor.hash
    assert not first_of_branch.is_reset


async def test_resets_when_a_reorganization_is_deeper_than_its_history(chain, follower, step):
    await chain.reorganize(1)

    await follower.poll()

    assert [(update.is_reset, update.is_head) for update in step.updates] == [(True, True)]


async def test_resets_at_the_head_after_a_long_gap(chain, follower, step):
    await chain.mine(HISTORY_BLOCK_COUNT + 1)

    await follower.poll()

    assert [(update.is_reset, update.is_head) for update in step.updates] == [(True, True)]


async def test_ignores_an_older_head_from_a_lagging_node(chain, follower, step, node_proxy):
    older_head = await chain.request("eth_getBlockByNumber", "latest", False)
    await chain.mine()
    await follower.poll()
    node_proxy.stub_method("eth_getBlockByNumber", older_head)

    await follower.poll()

    assert len(step.updates) == 1


async def test_ignores_a_head_that_precedes_its_history(chain, follower, step, node_proxy):
    older_head = await chain.request("eth_getBlockByHash", follower.latest_block.parent_hash, False)
    node_proxy.stub_method("eth_getBlockByNumber", older_head)

    await follower.poll()

    assert step.updates == []


async def test_delivers_a_block_with_more_logs_than_a_log_query_returns(chain, follower, step, node_proxy):
    transaction_hash = await chain.mint(USDC, create_address(), 1)
    node_proxy.max_log_count = 0

    await follower.poll()

    assert [log.transaction_hash for log in step.updates[0].logs] == [transaction_hash]


@pytest.mark.parametrize("receipts", [None, []])
async def test_withholds_a_block_whose_receipts_the_node_lacks(chain, follower, step, node_proxy, receipts):
    await chain.mint(USDC, create_address(), 1)
    node_proxy.stub_method("eth_getBlockReceipts", receipts)
    node_proxy.stub_method("eth_getLogs", [])

    await follower.try_poll()

    assert step.updates == []


async def test_resumes_at_the_block_whose_logs_it_could_not_fetch(chain, follower, step, node_proxy):
    await chain.mine()
    await chain.mint(USDC, create_address(), 1)
    node_proxy.fail_method("eth_getBlockReceipts", "unknown block")
    with pytest.raises(NodeError):
        await follower.poll()
    node_proxy.clear_faults()

    await follower.poll()

    assert [update.is_reset for update in step.updates] == [False, False]


async def test_resets_only_the_step_that_failed(chain, follower, step, later_step):
    step.should_fail = True
    await chain.mine()
    await follower.poll()
    step.should_fail = False
    await chain.mine()

    await follower.poll()

    assert [update.is_reset for update in step.updates] == [True]
    assert [update.is_reset for update in later_step.updates] == [False, False]


async def test_logs_the_nodes_reason_for_a_failed_step(node):
    async def read_pruned_state(update):
        raise NodeError("missing trie node")

    with capture_logs() as records:
        await BlockFollower(node, [read_pruned_state]).poll()

    assert [(record["event"], record["reason"]) for record in records] == [("block_step_failed", "missing trie node")]


async def test_added_step_starts_with_a_reset(chain, follower, step):
    added_step = RecordingStep()
    follower.steps = [step, added_step]
    await chain.mine(2)

    await follower.poll()

    assert [update.is_reset for update in added_step.updates] == [True, False]
