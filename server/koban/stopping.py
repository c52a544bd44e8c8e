import asyncio
from contextlib import suppress


async def wait_for_stop(stop_event: asyncio.Event, timeout_seconds: float) -> bool:
    """Sleep until `stop_event` is set or `timeout_seconds` have passed, and return whether it is set."""
    with suppress(TimeoutError):
        async with asyncio.timeout(timeout_seconds):
            await stop_event.wait()
    return stop_event.is_set()
