from koban.transactions.health import (
    STUCK_TRANSACTION_AGE,
    count_stuck_transactions,
    list_low_balance_keys,
    record_key_balance,
)


async def test_only_overdue_transaction_counts_as_stuck(session, store_transaction, time_machine):
    overdue_transaction = await store_transaction()
    time_machine.move_to(overdue_transaction.created_at + 2 * STUCK_TRANSACTION_AGE)
    await store_transaction()

    assert await count_stuck_transactions(session) == 1


async def test_latest_check_decides_whether_balance_is_low(chain, session, session_factory):
    account = await chain.create_account(ether_wei=100)

    for name, reserve_wei in [("executor", 101), ("treasury", 101), ("treasury", 100)]:
        await record_key_balance(session_factory, chain.node, name, account.address, reserve_wei)

    assert await list_low_balance_keys(session) == ["executor"]
