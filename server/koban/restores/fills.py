"""Finds the fills that a backup lacks. Listed as cancelled, such an order would invite its user to trade twice."""

from collections.abc import AsyncIterator
from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.node.client import MAX_LOG_BLOCK_COUNT, NodeClient
from koban.node.receipts import decode_address_topic
from koban.node.types import Log
from koban.orders.models import LimitOrder, OrderStatus
from koban.orders.settlement import ORDER_FILLED_TOPIC, decode_fill_amounts
from koban.orders.status import IS_OPEN, set_status


async def record_missing_fills(session: AsyncSession, node: NodeClient, settlement_address: str) -> None:
    open_orders = {(order.maker, order.nonce): order for order in await session.exec(select(LimitOrder).where(IS_OPEN))}
    if not open_orders:
        return
    start_time = min(order.created_at for order in open_orders.values())
    async for log in iterate_fill_logs(node, settlement_address, start_time):
        _, maker_topic, nonce_topic = log.topics
        if order := open_orders.get((decode_address_topic(maker_topic), int(nonce_topic, 16))):
            # The backup's transaction lacks the mined hash if its fee was raised later, and would count as failed.
            order.transaction_id = None
            order.fill_tx, order.fill_block_number = log.transaction_hash, log.block_number
            order.filled_at = (await node.get_block(log.block_hash)).mined_at
            order.dst_amount, order.fee_amount = decode_fill_amounts(log.data)
            await set_status(session, [order], OrderStatus.FILLED)


async def iterate_fill_logs(node: NodeClient, settlement_address: str, start_time: datetime) -> AsyncIterator[Log]:
    """Yield the `OrderFilled` events from the latest block back to `start_time`."""
    head = await node.get_block()
    for last_number in range(head.number, 0, -MAX_LOG_BLOCK_COUNT):
        first_number = max(last_number - MAX_LOG_BLOCK_COUNT + 1, 1)
        for log in await node.get_logs(first_number, last_number, [settlement_address], [ORDER_FILLED_TOPIC]):
            yield log
        if (await node.get_block(first_number)).mined_at < start_time:
            return
