"""The seeded local chain, and the operations that tests and benchmarks perform on it."""

import json
import secrets
import subprocess
from contextlib import contextmanager
from pathlib import Path

from eth_account import Account

from koban.addresses import to_checksum
from koban.catalog.abi import ContractFunction
from koban.node.fees import fetch_fees
from tests.support.waiting import wait_until

PROJECT_DIRECTORY = Path(__file__).parents[3]
FUND = ContractFunction("fund", ["address", "address", "uint256"])
SET_PRICE = ContractFunction("setPrice", ["address", "uint256"])
DEFAULT_GAS_LIMIT = 1_000_000
MARKET_GAS_LIMIT = 16_000_000


def create_address():
    return to_checksum(secrets.token_bytes(20))


@contextmanager
def start_chain(*anvil_arguments):
    """Run the chain on a free port, and yield its URL, contract addresses and accounts."""
    command = ["node", "dev/chain/serve.js", *anvil_arguments]
    # Leaving the `with` block closes standard input, which stops the chain.
    with subprocess.Popen(command, cwd=PROJECT_DIRECTORY, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as process:
        yield json.loads(process.stdout.readline())


class LocalChain:
    def __init__(self, description, node):
        self.url = description["url"]
        self.chain_id = description["chainId"]
        self.settlement_address = description["settlementAddress"]
        self.market_address = description["marketAddress"]
        self.accounts = {role: Account.from_key(keys["privateKey"]) for role, keys in description["accounts"].items()}
        self.node = node

    async def request(self, method, *params):
        return await self.node.request(method, *params)

    async def mine(self, block_count=1):
        await self.request("anvil_mine", hex(block_count), "0x0")

    async def set_automine(self, is_enabled):
        await self.request("evm_setAutomine", is_enabled)

    async def reorganize(self, depth):
        """Replace the latest `depth` blocks with empty ones, then mine one more."""
        await self.randomize_coinbase()
        await self.request("anvil_reorg", depth, [])
        await self.mine()

    async def randomize_coinbase(self):
        """Give the next block a hash that no reverted or reorganized block had."""
        await self.request("anvil_setCoinbase", create_address())

    async def create_account(self, ether_wei=10**20):
        account = Account.create()
        await self.request("anvil_setBalance", account.address, hex(ether_wei))
        return account

    async def mint(self, token_address, owner, amount):
        return await self.call_market(FUND.encode(owner, token_address, amount))

    async def set_price(self, token_address, price_usd):
        return await self.call_market(SET_PRICE.encode(token_address, int(price_usd * 10**18)))

    async def call_market(self, data):
        """Call the TestMarket contract from an unlocked account, and return the transaction's hash."""
        transaction = {
            "from": self.accounts["marketMaker"].address,
            "to": self.market_address,
            "data": f"0x{data.hex()}",
            "gas": hex(MARKET_GAS_LIMIT),
        }
        return await self.wait_for_automine(await self.request("eth_sendTransaction", transaction))

    async def sign(self, account, to, data=b"", value=0, **overrides):
        """Return a raw transaction. `overrides` takes eth-account's field names, such as `nonce` and `gas`."""
        fee_caps = (await fetch_fees(self.node)).normal
        transaction = {
            "chainId": self.chain_id,
            "nonce": await self.node.get_nonce(account.address, "pending"),
            "to": to,
            "data": data,
            "value": value,
            "gas": DEFAULT_GAS_LIMIT,
            **fee_caps.model_dump(),
            **overrides,
        }
        return bytes(account.sign_transaction(transaction).raw_transaction)

    async def send(self, account, to, data=b"", value=0, **overrides):
        raw_transaction = await self.sign(account, to, data, value, **overrides)
        return await self.wait_for_automine(await self.request("eth_sendRawTransaction", f"0x{raw_transaction.hex()}"))

    async def wait_for_automine(self, transaction_hash):
        """anvil returns a transaction's hash before it has mined it."""
        if await self.request("anvil_getAutomine"):
            await wait_until(lambda: self.request("eth_getTransactionReceipt", transaction_hash))
        return transaction_hash
