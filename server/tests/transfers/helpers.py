from koban.catalog.tokens import TOKENS_BY_SYMBOL

USDC = TOKENS_BY_SYMBOL["USDC"].address
SUBSCRIPTION_ID = "first-device-0123456789"


async def fetch_page(client, address, subscription_id=SUBSCRIPTION_ID, from_block=0):
    parameters = {"address": address, "subscriptionId": subscription_id, "fromBlock": from_block}
    return (await client.get("/transfers", params=parameters)).raise_for_status().json()


async def fetch_transfers(client, address, subscription_id=SUBSCRIPTION_ID):
    """Return each transfer as `(token address, sender, amount)`."""
    page = await fetch_page(client, address, subscription_id)
    return [(transfer["tokenAddress"], transfer["from"], int(transfer["amount"])) for transfer in page["transfers"]]
