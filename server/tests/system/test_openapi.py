"""Seeded property tests, generated from the OpenAPI document, against a running API process."""

import re

import psycopg
import pytest
import schemathesis
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Sink
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from koban.accounts.sessions import TokenAudience
from koban.catalog.tokens import TOKENS
from koban.main import create_base_app
from tests.support.processes import find_free_port

SCHEMA = schemathesis.openapi.from_dict(create_base_app().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]


@pytest.fixture(scope="module")
async def api(deployment):
    smtp_server = Controller(Sink(), hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost")
    smtp_server.start()
    yield await deployment.start_api(smtp_port=smtp_server.port)
    smtp_server.stop()


@pytest.fixture(scope="module")
def connection(deployment):
    with psycopg.connect(deployment.settings.database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
async def headers(deployment, operation):
    audience = TokenAudience.PUSH if operation.path.startswith("/notifications") else TokenAudience.SESSION
    return deployment.build_headers(await deployment.create_user_session(), audience)


def substitute_catalog_values(fields, draw):
    """A random address or price id is refused at once, so replace each with one of the catalog."""
    for name, value in fields.items():
        if name.lower().endswith("priceid"):
            fields[name] = draw(st.sampled_from(TOKENS)).price_id
        elif re.fullmatch("0x[0-9a-fA-F]{40}", str(value)):
            fields[name] = draw(st.sampled_from(TOKENS)).address


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=30, suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_response_is_not_a_500_and_matches_its_schema(api, connection, headers, operation, data):
    valid_and_invalid_cases = [operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode]
    case = data.draw(st.one_of(valid_and_invalid_cases))
    for fields in (case.query, case.body):
        if isinstance(fields, dict):
            substitute_catalog_values(fields, data.draw)
    connection.execute("DELETE FROM rate_limit_attempts")

    response = case.call(base_url=api.url, headers=headers)

    assert response.status_code != 500, api.read_log()[-3_000:]
    case.validate_response(response, checks=CHECKS)
