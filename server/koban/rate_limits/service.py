"""Sliding-window rate limits that hold across every API process."""

import math
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import SecretStr
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from koban.database import SessionDep, get_utc_now
from koban.errors import ApiError
from koban.hashing import compute_keyed_hash
from koban.rate_limits.models import RateLimitAttempt
from koban.settings import SettingsDep


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    message: str


class RateLimiter:
    def __init__(self, session: AsyncSession, hash_secret: SecretStr) -> None:
        self._session = session
        self._hash_secret = hash_secret

    async def consume(self, limit: RateLimit, subject: str) -> None:
        """Count one attempt by `subject`, or raise a 429 if it has used up `limit`.

        Commits the session, so that the attempt counts even when the request fails afterwards.
        """
        key = compute_keyed_hash(self._hash_secret, "rate_limit", limit.name, subject)
        await self._session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))

        now = get_utc_now()
        usage = select(func.count(), func.min(RateLimitAttempt.expires_at)).where(
            RateLimitAttempt.key == key, RateLimitAttempt.expires_at > now
        )
        attempt_count, earliest_expiry = (await self._session.exec(usage)).one()
        is_allowed = attempt_count < limit.max_count
        if is_allowed:
            self._session.add(RateLimitAttempt(key=key, expires_at=now + limit.window))
        await self._session.commit()

        if not is_allowed:
            retry_after_seconds = math.ceil((earliest_expiry - now).total_seconds())
            raise ApiError(429, "rate_limited", limit.message, {"Retry-After": str(retry_after_seconds)})


@lru_cache(maxsize=16_384)
def normalize_client_address(host: str) -> str:
    """Return the /64 network of an IPv6 host, since one subscriber controls all of it, and any other host as it is."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


async def get_client_address(connection: HTTPConnection) -> str:
    return normalize_client_address(connection.client.host if connection.client else "")


async def get_rate_limiter(session: SessionDep, settings: SettingsDep) -> RateLimiter:
    return RateLimiter(session, settings.hash_secret)


ClientAddressDep = Annotated[str, Depends(get_client_address)]
RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
