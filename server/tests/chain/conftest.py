import pytest

from koban.node.client import get_node


@pytest.fixture
async def account(chain):
    return await chain.create_account()


@pytest.fixture
def api_node_proxy(app, proxied_node, node_proxy):
    """The node proxy, placed between the API's endpoints and the chain."""
    app.dependency_overrides[get_node] = lambda: proxied_node
    return node_proxy
