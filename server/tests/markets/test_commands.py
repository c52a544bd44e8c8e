import asyncio

import pytest
from typer.testing import CliRunner

from koban.cli import app
from tests.support.candles import read_candles
from tests.support.pools import USDC, WETH


@pytest.fixture
def run_backfill(chain, database_url, session_factory, monkeypatch):
    monkeypatch.setattr("koban.pools.discovery.POOL_TOKENS", [USDC, WETH])

    async def run_command(chain_id=chain.chain_id):
        environment = {"DATABASE_URL": database_url, "NODE_URL": chain.url, "CHAIN_ID": str(chain_id)}
        return await asyncio.to_thread(CliRunner().invoke, app, ["backfill", "--days", "1"], env=environment)

    return run_command


async def test_backfill_stores_the_finalized_history(chain, session_factory, run_backfill):
    await chain.set_price(WETH, 3_010)
    await chain.mine(64)

    result = await run_backfill()

    assert result.exit_code == 0, result.output
    candles = await read_candles(session_factory)
    highs = [value for key, value in candles.items() if key[:2] == ("eth", "USD") and key[-1] == "high"]
    assert max(highs) == pytest.approx(3_010)


async def test_backfill_refuses_a_node_of_another_chain(run_backfill):
    result = await run_backfill(chain_id=1)

    assert (result.exit_code, "CHAIN_ID" in result.output) == (1, True)
