"""ASGI middleware that applies to every request: the access log, and the limits on rate, size and duration."""

import asyncio
import time
from typing import cast

import structlog
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from koban.error_handlers import build_error_response
from koban.errors import ApiError
from koban.rate_limits.counter import WINDOW_SECONDS, PerMinuteCounter
from koban.rate_limits.service import normalize_client_address

logger = structlog.get_logger()


class AccessLogMiddleware:
    """Logs the route's template. The path, the query and the client's address would identify a wallet or a user."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            route = scope["route"].path if "route" in scope else None
            duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
            logger.info("request", method=scope["method"], route=route, status=status_code, duration_ms=duration_ms)


class RequestRateMiddleware:
    """Limits the requests and socket handshakes of one client address in this process."""

    def __init__(self, app: ASGIApp, requests_per_minute: int) -> None:
        self.app = app
        self._counter = PerMinuteCounter(requests_per_minute)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        client = scope.get("client")
        if client is None or self._counter.try_consume(normalize_client_address(client[0])):
            await self.app(scope, receive, send)
        elif scope["type"] == "websocket":
            await WebSocketClose()(scope, receive, send)
        else:
            headers = {"Retry-After": str(WINDOW_SECONDS)}
            error = ApiError(429, "rate_limited", "Too many requests. Try again in a minute.", headers)
            await build_error_response(error)(scope, receive, send)


class BodyLimitMiddleware:
    """Stops reading a body at `max_bytes`. FastAPI's `max_body_size` would answer in plain text instead of JSON."""

    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = app
        self._max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > self._max_bytes:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)


class TimeoutMiddleware:
    """Answers 503 when a dependency accepts a connection and then stops responding."""

    def __init__(self, app: ASGIApp, timeout_seconds: float) -> None:
        self.app = app
        self._timeout_seconds = timeout_seconds

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_task = cast(asyncio.Task[None], asyncio.current_task())
        timeout_response_task: asyncio.Task[None] | None = None

        def handle_timeout() -> None:
            nonlocal timeout_response_task
            # The answer does not wait for the cancellation, which takes psycopg up to 10 s on a dead connection.
            error = ApiError(503, "request_timeout", "Koban is taking too long to answer. Try again shortly.")
            timeout_response_task = asyncio.create_task(build_error_response(error)(scope, receive, send))
            request_task.cancel()

        async def send_unless_timed_out(message: Message) -> None:
            timer.cancel()
            if timeout_response_task is None:
                await send(message)

        timer = asyncio.get_running_loop().call_later(self._timeout_seconds, handle_timeout)
        try:
            await self.app(scope, receive, send_unless_timed_out)
        except asyncio.CancelledError:
            # Any cancellation besides the timer's comes from the server's shutdown.
            if timeout_response_task is None or request_task.uncancel() > 0:
                raise
        finally:
            timer.cancel()
            if timeout_response_task is not None:
                await timeout_response_task
