from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query
from sqlmodel import col

from koban.database import SessionDep
from koban.rate_limits.service import ClientAddressDep, RateLimit, RateLimiterDep
from koban.schemas import Address
from koban.transfers.history import read_transfer_page
from koban.transfers.models import TransferSubscription
from koban.transfers.schemas import SubscriptionId, TransferPage
from koban.transfers.subscriptions import (
    create_subscription,
    delete_subscriptions,
    hash_subscription_id,
    renew_subscription,
)

MAX_BLOCK_NUMBER = 2**53 - 1
NEW_SUBSCRIPTION_LIMIT = RateLimit(
    "new_subscription", max_count=1_000, window=timedelta(hours=1), message="Too many new wallets. Try again later."
)

SubscriptionIdQuery = Annotated[SubscriptionId, Query(alias="subscriptionId")]

router = APIRouter(tags=["transfers"])


@router.get("/transfers")
async def list_transfers(
    address: Annotated[Address, Query()],
    subscription_id: SubscriptionIdQuery,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
    from_block: Annotated[int, Query(alias="fromBlock", ge=0, le=MAX_BLOCK_NUMBER)] = 0,
) -> TransferPage:
    """List the incoming transfers of an address. The first request with a `subscriptionId` starts its history."""
    id_hash = hash_subscription_id(subscription_id)
    subscription = await renew_subscription(session, address, id_hash)
    if subscription is None:
        await rate_limiter.consume(NEW_SUBSCRIPTION_LIMIT, client_address)
        subscription = await create_subscription(session, address, id_hash)
    page = await read_transfer_page(session, subscription, from_block)
    await session.commit()
    return page


@router.delete("/transfers", status_code=204)
async def delete_transfers(
    address: Annotated[Address, Query()], subscription_id: SubscriptionIdQuery, session: SessionDep
) -> None:
    """End a subscription. The address and its transfers are deleted unless another device subscribes to them."""
    await delete_subscriptions(
        session,
        col(TransferSubscription.address) == address,
        col(TransferSubscription.id_hash) == hash_subscription_id(subscription_id),
    )
    await session.commit()
