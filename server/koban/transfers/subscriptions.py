"""Starts and ends the recording of an address."""

import hashlib
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, exists, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import get_utc_now, is_any_of
from koban.transfers.models import IndexedBlock, TrackedAddress, TransferSubscription

LAST_REQUEST_RESOLUTION = timedelta(hours=1)


def hash_subscription_id(subscription_id: str) -> str:
    return hashlib.sha256(subscription_id.encode()).hexdigest()


async def get_next_block_number(session: AsyncSession) -> int:
    """Return the number of the first block that is not indexed yet."""
    return (await session.exec(select(func.coalesce(func.max(IndexedBlock.number) + 1, 0)))).one()


async def renew_subscription(session: AsyncSession, address: str, id_hash: str) -> TransferSubscription | None:
    subscription = await session.get(TransferSubscription, (address, id_hash))
    now = get_utc_now()
    if subscription is not None and now - subscription.last_requested_at > LAST_REQUEST_RESOLUTION:
        statement = update(TransferSubscription).filter_by(address=address, id_hash=id_hash)
        await session.exec(statement.values(last_requested_at=now))
    return subscription


async def create_subscription(session: AsyncSession, address: str, id_hash: str) -> TransferSubscription:
    # The update changes nothing, but it locks an existing row against a concurrent `delete_subscriptions`.
    track_address = insert(TrackedAddress).values(address=address)
    await session.exec(track_address.on_conflict_do_update(index_elements=["address"], set_={"address": address}))

    now = get_utc_now()
    subscription = TransferSubscription(
        address=address,
        id_hash=id_hash,
        start_block_number=await get_next_block_number(session),
        created_at=now,
        last_requested_at=now,
    )
    await session.exec(insert(TransferSubscription).values(subscription.model_dump()).on_conflict_do_nothing())
    return subscription


async def delete_subscriptions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching subscriptions, and each of their addresses, with its transfers, that has no other one."""
    statement = delete(TransferSubscription).where(*conditions).returning(col(TransferSubscription.address))
    is_affected = is_any_of(col(TrackedAddress.address), (await session.exec(statement)).scalars())

    # Once the lock is granted, the next statement sees any subscription that was being created.
    await session.exec(select(TrackedAddress.address).where(is_affected).with_for_update())
    has_subscription = exists().where(col(TransferSubscription.address) == TrackedAddress.address)
    await session.exec(delete(TrackedAddress).where(is_affected, ~has_subscription))
