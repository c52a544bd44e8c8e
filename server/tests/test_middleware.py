import asyncio

import httpx
import pytest
from fastapi import FastAPI
from structlog.testing import capture_logs

from koban.error_handlers import EXCEPTION_HANDLERS
from koban.main import MAX_BODY_BYTES
from koban.middleware import RequestRateMiddleware, TimeoutMiddleware


@pytest.fixture
def sample_app():
    app = FastAPI(exception_handlers=EXCEPTION_HANDLERS)

    @app.get("/empty")
    async def get_nothing():
        return None

    @app.get("/unresponsive")
    async def wait_forever():
        await asyncio.Future()

    @app.get("/failing")
    async def raise_error():
        raise RuntimeError("internal detail")

    return app


async def send_request(app, path, client_host="203.0.113.7"):
    transport = httpx.ASGITransport(app, client=(client_host, 1), raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport, base_url="http://koban.test") as client:
        return await client.get(path)


async def test_request_rate_is_limited_per_client_address(sample_app):
    sample_app.add_middleware(RequestRateMiddleware, requests_per_minute=2)

    responses = [await send_request(sample_app, "/empty", f"203.0.113.{host}") for host in (1, 1, 1, 2)]

    assert [response.status_code for response in responses] == [200, 200, 429, 200]


async def test_unresponsive_endpoint_answers_503(sample_app):
    sample_app.add_middleware(TimeoutMiddleware, timeout_seconds=0.01)

    response = await send_request(sample_app, "/unresponsive")

    assert (response.status_code, response.json()["code"]) == (503, "request_timeout")


async def test_timeout_response_does_not_wait_for_a_slow_cancellation():
    messages = asyncio.Queue()
    has_cleaned_up = asyncio.Event()

    async def clean_up_slowly(scope, receive, send):
        try:
            await asyncio.Future()
        finally:
            await has_cleaned_up.wait()

    request_task = asyncio.create_task(TimeoutMiddleware(clean_up_slowly, 0)({"type": "http"}, None, messages.put))
    response_start = await messages.get()
    has_cleaned_up.set()
    await request_task

    assert response_start["status"] == 503


async def test_cancellation_at_shutdown_passes_through_the_timeout():
    async def cancel_request(scope, receive, send):
        request_task.cancel()
        await asyncio.Future()

    request_task = asyncio.create_task(TimeoutMiddleware(cancel_request, 3_600)({"type": "http"}, None, None))

    with pytest.raises(asyncio.CancelledError):
        await request_task


async def test_unexpected_error_reveals_no_detail(sample_app):
    response = await send_request(sample_app, "/failing")

    assert response.json() == {"code": "internal_error", "message": "Something went wrong on our side. Try again."}


async def test_oversized_body_is_refused(client):
    response = await client.post("/chain/broadcast", json={"rawTransaction": "0x" + "00" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_endless_body_without_a_length_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await client.post("/chain/broadcast", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_access_log_has_the_route_template_instead_of_the_url(client):
    with capture_logs() as records:
        await client.get(f"/tx/0x{'ab' * 32}?address=0x{'cd' * 20}")

    (record,) = records
    del record["duration_ms"]
    assert record == {"event": "request", "log_level": "info", "method": "GET", "route": "/tx/{hash}", "status": 200}
