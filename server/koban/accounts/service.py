from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.accounts.email_addresses import compute_auth_id, parse_email_address
from koban.accounts.models import User
from koban.accounts.schemas import AccountEvent, AccountUpdate, SessionRevokedEvent
from koban.accounts.sessions import UnauthorizedError
from koban.errors import ApiError
from koban.events.publisher import publish_event
from koban.schemas import Currency
from koban.settings import Settings


async def get_or_create_user(session: AsyncSession, auth_id: str, initial_currency: Currency) -> User:
    new_user = User(auth_id=auth_id, currency=initial_currency)
    await session.exec(insert(User).values(new_user.model_dump()).on_conflict_do_nothing())
    return (await session.exec(select(User).where(User.auth_id == auth_id))).one()


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Exclude the user's other writes and deletion until the transaction ends, so that per-user limits hold."""
    # FOR NO KEY UPDATE, which does not block the worker from inserting rows that reference the user.
    result = await session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    if result.first() is None:
        raise UnauthorizedError


async def update_user(session: AsyncSession, user: User, changes: AccountUpdate) -> None:
    await lock_user(session, user.id)
    user.sqlmodel_update(changes.model_dump(exclude_none=True, by_alias=False))
    await publish_event(session, user.id, AccountEvent())


async def set_notification_email(session: AsyncSession, settings: Settings, user: User, text: str | None) -> None:
    """Store the address for email notifications, or erase it when `text` is None.

    Only the sign-in address is accepted, because the user has proved control of no other.
    """
    email_address = None if text is None else parse_email_address(text)
    if email_address is not None and compute_auth_id(settings, email_address) != user.auth_id:
        raise ApiError(422, "email_mismatch", "Emails can only go to the address you sign in with.")
    await lock_user(session, user.id)
    user.notification_email = email_address
    await publish_event(session, user.id, AccountEvent())


async def delete_user(session: AsyncSession, user: User) -> None:
    """Delete the user. Foreign keys delete the records of every feature."""
    await session.exec(delete(User).filter_by(id=user.id))
    await publish_event(session, user.id, SessionRevokedEvent(session_id=None))
