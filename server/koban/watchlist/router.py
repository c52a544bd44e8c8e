from fastapi import APIRouter

from koban.accounts.dependencies import CurrentSession, CurrentUser
from koban.database import SessionDep
from koban.watchlist import service
from koban.watchlist.schemas import WatchlistPublic, WatchlistUpdate

router = APIRouter(prefix="/watchlist", tags=["watchlist"])


@router.get("")
async def get_watchlist(user: CurrentUser, session: SessionDep) -> WatchlistPublic:
    return WatchlistPublic(token_addresses=await service.list_token_addresses(session, user.id))


@router.put("")
async def update_watchlist(body: WatchlistUpdate, user_session: CurrentSession, session: SessionDep) -> WatchlistPublic:
    """Merge this device's edits with those of the user's other devices."""
    token_addresses = await service.apply_update(session, user_session, body)
    await session.commit()
    return WatchlistPublic(token_addresses=token_addresses)
