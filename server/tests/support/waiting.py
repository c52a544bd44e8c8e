import asyncio
import inspect

POLL_INTERVAL_SECONDS = 0.01


async def wait_until(get_result, timeout_seconds=60, interval_seconds=POLL_INTERVAL_SECONDS):
    """Return the first truthy result of `get_result`, which may return an awaitable."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = get_result()
            if inspect.isawaitable(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(interval_seconds)
