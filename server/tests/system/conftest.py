import pytest

from tests.support.deployment import open_deployment


@pytest.fixture(scope="module")
async def deployment():
    async with open_deployment() as deployment:
        yield deployment
