from koban.settings import WorkerSettings


def create_test_settings(database_url, chain_description, **overrides):
    accounts = chain_description["accounts"]
    values = {
        "database_url": database_url,
        "node_url": chain_description["url"],
        "broadcast_url": None,
        "chain_id": chain_description["chainId"],
        "settlement_address": chain_description["settlementAddress"],
        "executor_private_key": accounts["executor"]["privateKey"],
        "treasury_private_key": accounts["treasury"]["privateKey"],
        "session_secret": "session-secret-for-tests-0123456789",
        "hash_secret": "hash-secret-for-tests-0123456789abc",
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "smtp_username": None,
        "smtp_password": None,
        "mail_from": "Koban <koban@example.com>",
        # Tests mine and poll explicitly.
        "block_poll_interval_seconds": 3600,
        "max_block_age_seconds": 3600,
        "requests_per_minute": 10**9,
    }
    return WorkerSettings(**values | overrides)
