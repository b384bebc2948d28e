import json

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from instep_dev.databases import SERVER_DIRECTORY
from instep_server.openapi import build_openapi_document
from tests.support.api_client import build_auth_headers

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
# The test server has one client, which the default limits would soon refuse.
UNREACHABLE_LIMIT = 100_000

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def api(start_api):
    return start_api(
        min_send_interval_s=0,
        max_hourly_sends_per_email=UNREACHABLE_LIMIT,
        max_hourly_sends_per_ip=UNREACHABLE_LIMIT,
    )


def test_openapi_file_matches_the_routes():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document()


@schema.parametrize()
@hypothesis.settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=50,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_requests_get_a_documented_response_and_no_5xx(case, api, token):
    case.call_and_validate(
        base_url=str(api.base_url),
        headers=build_auth_headers(token),
        checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
    )
