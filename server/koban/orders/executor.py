"""The worker's per-block step: signs and broadcasts a fill for each executable order."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col

from koban.database import SessionFactory, get_utc_now
from koban.node.client import NodeClient
from koban.node.errors import RpcError
from koban.node.fees import Fees, fetch_fees
from koban.node.simulation import RevertError
from koban.orders.funding import OrderNotFillableError, check_funding, fetch_funding, will_run_maker_code
from koban.orders.matching import find_executable_quote, match_orders
from koban.orders.models import LimitOrder, OrderStatus, StatusReason
from koban.orders.outcomes import apply_fill_outcomes
from koban.orders.projection import ProjectedState, load_projected_state
from koban.orders.settlement import FEE_BPS, build_fill_request, get_fill_reference
from koban.orders.status import lock_idle_orders, set_status
from koban.pools.graph import PoolGraph
from koban.pools.registry import PoolRegistry
from koban.quotes.schemas import Quote
from koban.quotes.service import BPS_DENOMINATOR, get_pool_token
from koban.settings import Settings
from koban.transactions.models import OutgoingTransaction
from koban.transactions.sender import TransactionRequest, TransactionSender

# Each attempt costs node requests. The remaining orders are first in the next block.
MAX_ATTEMPTS_PER_BLOCK = 50
# What the contract adds to the gas of the swap itself.
SETTLEMENT_GAS = 100_000
# A maker delegated under EIP-7702 runs its own code when it is paid ether, at the executor's expense.
MAX_GAS_MULTIPLE = 5
# Two mainnet blocks. A simulation uses the latest block's time, so a later fill would pass it and then revert.
EXPIRY_MARGIN = timedelta(seconds=24)

logger = structlog.get_logger()


def is_gas_covered(quote: Quote, graph: PoolGraph, fees: Fees) -> bool:
    """Return whether the fee on the quote's output pays for the gas of its fill."""
    output_wei = quote.dst_amount * graph.valuations[get_pool_token(quote.dst_token)].rate
    order_fee_wei = output_wei * FEE_BPS / BPS_DENOMINATOR
    gas_price = fees.base_fee_per_gas + fees.fast.max_priority_fee_per_gas
    return order_fee_wei >= (quote.gas_estimate + SETTLEMENT_GAS) * gas_price


class OrderExecutor:
    def __init__(
        self,
        session_factory: SessionFactory,
        node: NodeClient,
        settings: Settings,
        registry: PoolRegistry,
        sender: TransactionSender,
    ) -> None:
        self._session_factory = session_factory
        self._node = node
        self._settings = settings
        self._registry = registry
        self._sender = sender

    async def process_block(self) -> None:
        """Run at the head block, after the pools and the outgoing transactions were updated."""
        await apply_fill_outcomes(self._session_factory, self._node)
        graph = self._registry.get_graph()
        async with self._session_factory.begin() as session:
            matched_orders = await match_orders(session, graph)
        orders = [order for order in matched_orders if order.expires_at > get_utc_now() + EXPIRY_MARGIN]
        attempted_ids = await self._fill_orders(graph, orders) if orders else []
        if len(attempted_ids) < MAX_ATTEMPTS_PER_BLOCK:
            await self._clear_outdated_reasons(executable_ids=attempted_ids)

    async def _clear_outdated_reasons(self, executable_ids: list[UUID]) -> None:
        """An order that is no longer executable waits only for its price."""
        async with self._session_factory.begin() as session:
            has_reason = col(LimitOrder.status_reason).is_not(None)
            orders = await lock_idle_orders(session, has_reason, col(LimitOrder.id).not_in(executable_ids))
            await set_status(session, orders, OrderStatus.OPEN)

    async def _fill_orders(self, graph: PoolGraph, orders: Sequence[LimitOrder]) -> list[UUID]:
        """Attempt the orders that stay executable after the fills before them, and return their ids."""
        executor_balance_wei = await self._node.get_balance(self._sender.address)
        async with self._session_factory() as session:
            state = await load_projected_state(session, graph, executor_balance_wei)
        fees = await fetch_fees(self._node)

        attempted_ids = []
        for order in orders:
            if quote := find_executable_quote(state.graph, order):
                await self._attempt_fill(order, quote, state, fees)
                attempted_ids.append(order.id)
            if len(attempted_ids) == MAX_ATTEMPTS_PER_BLOCK:
                break
        return attempted_ids

    async def _attempt_fill(self, order: LimitOrder, quote: Quote, state: ProjectedState, fees: Fees) -> None:
        runs_maker_code = await will_run_maker_code(self._node, order)
        request = build_fill_request(order, quote, self._settings.settlement_address, is_public=runs_maker_code)
        may_spend_reserve = not runs_maker_code and is_gas_covered(quote, state.graph, fees)
        try:
            funding = await fetch_funding(self._node, order, self._settings.settlement_address)
            check_funding(order, funding, state.get_pending_amount(order))
            gas_limit = await self._simulate_fill(request, quote)
            self._check_executor_balance(state, gas_limit * fees.fast.max_fee_per_gas, may_spend_reserve)
        except OrderNotFillableError as error:
            await self._record_refusal(order.id, error)
            return

        if transaction := await self._sign_fill(order.id, request, gas_limit):
            state.apply_fill(order, transaction)
            await self._sender.broadcast(transaction)
            logger.info("fill_signed", order_id=str(order.id), transaction_id=transaction.id)

    async def _simulate_fill(self, request: TransactionRequest, quote: Quote) -> int:
        """Return the fill's gas limit."""
        try:
            gas_limit = await self._sender.estimate_gas(request)
        except (RevertError, RpcError) as error:
            # A node's error that is specific to this order must not end the pass for the others.
            logger.warning("fill_simulation_failed", reason=str(error))
            raise OrderNotFillableError(OrderStatus.OPEN, StatusReason.FILL_FAILED) from error
        if gas_limit > MAX_GAS_MULTIPLE * (quote.gas_estimate + SETTLEMENT_GAS):
            raise OrderNotFillableError(OrderStatus.OPEN, StatusReason.FILL_FAILED)
        return gas_limit

    def _check_executor_balance(self, state: ProjectedState, max_cost_wei: int, may_spend_reserve: bool) -> None:
        is_below_reserve = state.executor_balance_wei < self._settings.executor_reserve_wei
        if state.executor_balance_wei < max_cost_wei or (is_below_reserve and not may_spend_reserve):
            raise OrderNotFillableError(OrderStatus.OPEN, StatusReason.GAS_RESERVE)

    async def _record_refusal(self, order_id: UUID, error: OrderNotFillableError) -> None:
        async with self._session_factory.begin() as session:
            for order in await lock_idle_orders(session, col(LimitOrder.id) == order_id):
                order.attempted_at = get_utc_now()
                await set_status(session, [order], error.status, error.reason)

    async def _sign_fill(
        self, order_id: UUID, request: TransactionRequest, gas_limit: int
    ) -> OutgoingTransaction | None:
        """Return None if the order was cancelled, deleted or taken by another worker since it was matched."""
        async with self._session_factory.begin() as session:
            orders = await lock_idle_orders(session, col(LimitOrder.id) == order_id)
            if not orders:
                return None
            (order,) = orders
            reference = get_fill_reference(order)
            transaction = await self._sender.sign(session, request, gas_limit=gas_limit, reference=reference)
            order.transaction_id = transaction.id
            order.attempted_at = get_utc_now()
            await set_status(session, [order], OrderStatus.OPEN, StatusReason.FILL_PENDING)
            return transaction
