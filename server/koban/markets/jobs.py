from sqlmodel import col, delete

from koban.database import SessionFactory
from koban.markets.intervals import Interval, get_retention_start_time, get_timestamp
from koban.markets.models import StoredCandle


async def delete_expired_candles(session_factory: SessionFactory) -> None:
    now = get_timestamp()
    async with session_factory.begin() as session:
        for interval in Interval:
            is_expired = col(StoredCandle.time) < get_retention_start_time(interval, now)
            await session.exec(delete(StoredCandle).where(col(StoredCandle.interval) == interval, is_expired))
