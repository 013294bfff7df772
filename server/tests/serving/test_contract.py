"""Schemathesis generates valid and invalid requests from the OpenAPI document."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import positive_data_acceptance

from tests.serving.servers import SERVER_DIRECTORY, run_api

# The rules between fields, which the schema does not express.
CROSS_FIELD_MESSAGES = ("yearTo must not be less than yearFrom", "text must not be empty")

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture(scope="module")
def server_url(starter_settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("contract") / "server.log"
    with run_api(starter_settings, log_path, RATE_LIMIT_PER_MINUTE="0") as client:
        yield str(client.base_url)


def breaks_only_cross_field_rules(response):
    return response.status_code == 422 and all(
        any(message in error["msg"] for message in CROSS_FIELD_MESSAGES)
        for error in response.json()["detail"]
    )


@schema.parametrize()
@settings(max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_responses_follow_the_contract(case, server_url):
    response = case.call(base_url=server_url)

    excluded_checks = [positive_data_acceptance] if breaks_only_cross_field_rules(response) else []
    case.validate_response(response, excluded_checks=excluded_checks)
