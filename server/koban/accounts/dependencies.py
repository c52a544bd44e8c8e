from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from koban.accounts.models import User, UserSession
from koban.accounts.sessions import TokenAudience, UnauthorizedError, authenticate_session, find_session
from koban.database import SessionDep
from koban.settings import SettingsDep

SessionCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(scheme_name="SessionToken", auto_error=False))
]
PushCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(scheme_name="PushToken", auto_error=False))
]


async def get_current_session(
    session: SessionDep, settings: SettingsDep, credentials: SessionCredentials
) -> UserSession:
    if credentials is None:
        raise UnauthorizedError
    user_session = await authenticate_session(session, settings, credentials.credentials)
    if user_session is None:
        raise UnauthorizedError
    return user_session


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(session: SessionDep, user_session: CurrentSession) -> User:
    user = await session.get(User, user_session.user_id)
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_push_session(session: SessionDep, settings: SettingsDep, credentials: PushCredentials) -> UserSession:
    if credentials is None:
        raise UnauthorizedError
    user_session = await find_session(session, settings, credentials.credentials, TokenAudience.PUSH)
    if user_session is None:
        raise UnauthorizedError
    return user_session


PushSession = Annotated[UserSession, Depends(get_push_session)]
