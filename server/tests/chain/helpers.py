from koban.catalog.abi import ContractFunction
from koban.catalog.contracts import CONTRACTS
from koban.catalog.tokens import TOKENS_BY_SYMBOL

USDC = TOKENS_BY_SYMBOL["USDC"].address
ONE_ETHER = 10**18

MULTICALL = ContractFunction("multicall", ["uint256", "bytes[]"])
EXACT_INPUT_SINGLE = ContractFunction("exactInputSingle", ["(address,address,uint24,address,uint256,uint256,uint160)"])


def encode_ether_swap(recipient, min_output=0, deadline=2**40):
    """Return SwapRouter02's calldata for a swap of `ONE_ETHER` to USDC."""
    swap = EXACT_INPUT_SINGLE.encode((CONTRACTS.weth, USDC, 500, recipient, ONE_ETHER, min_output, 0))
    return MULTICALL.encode(deadline, [swap])


async def post_broadcast(client, raw_transaction):
    return await client.post("/chain/broadcast", json={"rawTransaction": f"0x{raw_transaction.hex()}"})


async def fetch_transaction(client, transaction_hash):
    return (await client.get(f"/tx/{transaction_hash}")).raise_for_status().json()


async def fetch_account(client, address):
    return (await client.get("/chain/account", params={"address": address})).raise_for_status().json()


def get_error(response):
    return response.status_code, response.json().get("code")
