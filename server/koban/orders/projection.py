"""The state that the next fill will meet: the latest block plus the executor's own unmined fills."""

from collections import Counter

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.orders.matching import find_executable_quote
from koban.orders.models import LimitOrder
from koban.pools.graph import PoolGraph
from koban.quotes.projection import apply_routes
from koban.transactions.models import OutgoingTransaction, TransactionStatus


class ProjectedState:
    def __init__(self, graph: PoolGraph, executor_balance_wei: int) -> None:
        self.graph = graph
        self.executor_balance_wei = executor_balance_wei
        self._pending_amounts: Counter[tuple[str, str]] = Counter()

    def get_pending_amount(self, order: LimitOrder) -> int:
        """Return how much of the order's source token its maker's unmined fills will spend."""
        return self._pending_amounts[order.maker, order.src_token]

    def apply_fill(self, order: LimitOrder, transaction: OutgoingTransaction) -> None:
        self._pending_amounts[order.maker, order.src_token] += order.src_amount
        self.executor_balance_wei -= transaction.gas_limit * transaction.max_fee_per_gas
        # A fill that is no longer executable reverts, and leaves the pools as they are.
        if quote := find_executable_quote(self.graph, order):
            self.graph = apply_routes(self.graph, quote.routes)


async def load_projected_state(session: AsyncSession, graph: PoolGraph, executor_balance_wei: int) -> ProjectedState:
    is_after_graph_block = or_(
        OutgoingTransaction.status == TransactionStatus.PENDING,
        col(OutgoingTransaction.block_number) > graph.block.number,
    )
    fills = await session.exec(
        select(LimitOrder, OutgoingTransaction)
        .join(OutgoingTransaction)
        .where(is_after_graph_block)
        .order_by(col(OutgoingTransaction.id))
    )
    state = ProjectedState(graph, executor_balance_wei)
    for order, transaction in fills:
        state.apply_fill(order, transaction)
    return state
