import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from benchmarks.environment import UNREACHABLE_RATE_LIMIT

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
SEED = 1
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=SEED))
generation_settings = settings(
    max_examples=25, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)


@pytest.fixture
def call_as_owner(app, owner, smtp_sink, override_settings):
    override_settings(
        rate_limit_code_per_ip=UNREACHABLE_RATE_LIMIT,
        rate_limit_code_per_email=UNREACHABLE_RATE_LIMIT,
        rate_limit_verify_per_ip=UNREACHABLE_RATE_LIMIT,
        rate_limit_unknown_share_per_ip=UNREACHABLE_RATE_LIMIT,
        rate_limit_upload_per_account=UNREACHABLE_RATE_LIMIT,
    )
    headers = {"Authorization": owner.environ_base["HTTP_AUTHORIZATION"]}
    return lambda case: case.call(app=app, headers=headers)


def test_openapi_file_matches_the_routes(app):
    assert json.loads(OPENAPI_PATH.read_text()) == app.spec


@schema.parametrize()
@generation_settings
def test_generated_request_gets_a_documented_response(case, call_as_owner):
    response = call_as_owner(case)

    case.validate_response(response, checks=CHECKS)


@schema.include(operation_id="updateShare").parametrize()
@generation_settings
def test_page_renders_any_generated_snapshot(case, call_as_owner, client, share_code):
    case.path_parameters = {"code": share_code}

    update_response = call_as_owner(case)

    assert update_response.status_code < 500
    assert client.get(f"/s/{share_code}").status_code == 200
