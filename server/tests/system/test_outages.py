import pytest

from benchmarks.processes import wait_until
from tests.support.api import SEARCH_PATH, get_error
from tests.support.deployment import MAX_SEARCHES_PER_HOUR

SERVICE_UNAVAILABLE = (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/health", "/shares/{code}", SEARCH_PATH])
class TestPostgresqlOutage:
    def test_gives_503(self, deployment, share_code, path):
        with deployment.postgresql.simulate_outage():
            response = deployment.send_request("GET", path.format(code=share_code))

        assert get_error(response) == SERVICE_UNAVAILABLE

    def test_first_request_after_a_restart_succeeds(self, deployment, share_code, path):
        deployment.send_request("GET", path.format(code=share_code))

        deployment.postgresql.simulate_restart()

        assert deployment.send_request("GET", path.format(code=share_code)).status_code == 200


def test_page_reports_a_postgresql_outage(deployment, share_code):
    with deployment.postgresql.simulate_outage():
        response = deployment.send_request("GET", f"/s/{share_code}")

    assert response.status_code == 503
    assert "We can’t load this shelf right now" in response.text


def test_health_check_reports_a_redis_outage(deployment):
    with deployment.redis.simulate_outage():
        response = deployment.send_request("GET", "/health")

    assert get_error(response) == SERVICE_UNAVAILABLE


def test_code_request_gives_503_during_a_redis_outage(deployment):
    with deployment.redis.simulate_outage():
        response = deployment.request_code()

    assert get_error(response) == SERVICE_UNAVAILABLE


def test_serves_a_snapshot_during_a_redis_outage(deployment, share_code):
    with deployment.redis.simulate_outage():
        response = deployment.send_request("GET", f"/shares/{share_code}")

    assert response.status_code == 200


def test_serves_searches_up_to_the_limit_during_a_redis_outage(deployment):
    headers = {"X-Forwarded-For": "192.0.2.1"}

    with deployment.redis.simulate_outage():
        statuses = [
            deployment.send_request("GET", SEARCH_PATH, headers=headers).status_code
            for _ in range(MAX_SEARCHES_PER_HOUR + 1)
        ]

    assert statuses == [200] * MAX_SEARCHES_PER_HOUR + [429]


def test_revokes_a_share_during_a_redis_outage(deployment, auth_headers, share_code):
    with deployment.redis.simulate_outage():
        response = deployment.send_request("DELETE", f"/shares/{share_code}", headers=auth_headers)

    assert response.status_code == 204


@pytest.mark.parametrize("dependency", ["postgresql", "redis"])
def test_sign_in_works_after_a_dependency_restarts(deployment, dependency):
    deployment.request_code()
    deployment.wait_for_code()
    getattr(deployment, dependency).simulate_restart()

    deployment.request_code()

    assert deployment.verify_code(deployment.wait_for_code()).status_code == 200


def test_mail_arrives_after_an_smtp_outage(deployment):
    with deployment.smtp.simulate_outage():
        deployment.request_code()
        wait_until(lambda: "Retry in 1s: ConnectionRefusedError" in deployment.read_log())

    assert deployment.verify_code(deployment.wait_for_code()).status_code == 200
