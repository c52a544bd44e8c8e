from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.models import UserSession
from koban.accounts.service import lock_user
from koban.errors import ApiError
from koban.events.publisher import publish_event
from koban.watchlist.merge import merge_watchlists
from koban.watchlist.models import LastWatchlistUpdate, WatchItem
from koban.watchlist.schemas import MAX_TOKEN_COUNT, WatchlistEvent, WatchlistUpdate


async def list_token_addresses(session: AsyncSession, user_id: UUID) -> list[str]:
    query = select(WatchItem.token_address).filter_by(user_id=user_id).order_by(col(WatchItem.position))
    return list(await session.exec(query))


async def apply_update(session: AsyncSession, user_session: UserSession, update: WatchlistUpdate) -> list[str]:
    """Merge a device's edits into the stored list and return the result.

    Addresses are not checked against the catalog: a device with another version of it must still be able to sync.
    """
    user_id = user_session.user_id
    await lock_user(session, user_id)
    stored = await list_token_addresses(session, user_id)
    last_update = await session.get(LastWatchlistUpdate, user_session.id)
    if last_update is not None and last_update.update_id == update.update_id:
        return stored
    await session.merge(LastWatchlistUpdate(session_id=user_session.id, update_id=update.update_id))

    merged = merge_watchlists(base=update.base_token_addresses, local=update.token_addresses, stored=stored)
    if len(merged) > MAX_TOKEN_COUNT:
        raise ApiError(409, "watchlist_limit", f"A watchlist holds up to {MAX_TOKEN_COUNT} tokens.")
    if merged != stored:
        await session.exec(delete(WatchItem).filter_by(user_id=user_id))
        session.add_all(
            WatchItem(user_id=user_id, token_address=address, position=position)
            for position, address in enumerate(merged)
        )
        await publish_event(session, user_id, WatchlistEvent())
    return merged
