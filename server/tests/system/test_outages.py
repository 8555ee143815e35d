import pytest

from foxleaf.auth.sign_in_codes import record_code_request
from foxleaf.auth.tasks import enqueue_sign_in_mail
from tests.support.api import EMAIL, SEARCH_PATH, create_share, get_error
from tests.support.builders import build_book
from tests.support.deployment import MAX_SEARCHES_PER_HOUR

SERVICE_UNAVAILABLE = (503, "service_unavailable")
MAIL_RETRY_LOG_ENTRY = "Retry in 1s: ConnectionRefusedError"


@pytest.fixture
def mailed_code(deployment):
    deployment.request_code()
    return deployment.wait_for_code()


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


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/shares/{code}", {"books": []}),
        ("DELETE", "/shares/{code}", None),
        ("DELETE", "/account", None),
    ],
)
class TestWriteDuringPostgresqlOutage:
    @pytest.fixture
    def share_code(self, owner):
        return create_share(owner, [build_book()])

    @pytest.fixture
    def send_write(self, deployment, auth_headers, share_code, method, path, body):
        return lambda: deployment.send_request(
            method, path.format(code=share_code), json=body, headers=auth_headers
        )

    @pytest.fixture(autouse=True)
    def outage_response(self, deployment, send_write):
        with deployment.postgresql.simulate_outage():
            return send_write()

    def test_gives_503(self, outage_response):
        assert get_error(outage_response) == SERVICE_UNAVAILABLE

    def test_keeps_the_snapshot(self, deployment, share_code):
        response = deployment.send_request("GET", f"/shares/{share_code}")

        assert response.json()["books"] == [build_book()]

    def test_succeeds_when_repeated_after_the_outage(self, send_write):
        assert send_write().ok


def test_code_submitted_during_a_postgresql_outage_stays_valid(deployment, mailed_code):
    with deployment.postgresql.simulate_outage():
        deployment.verify_code(mailed_code)

    assert deployment.verify_code(mailed_code).status_code == 200


def test_page_reports_a_postgresql_outage(deployment, share_code):
    with deployment.postgresql.simulate_outage():
        response = deployment.send_request("GET", f"/s/{share_code}")

    assert response.status_code == 503
    assert "We can’t load this shelf right now" in response.text


@pytest.mark.parametrize(
    ("dependency", "expected_message"),
    [("postgresql", "The database is unavailable."), ("redis", "Redis is unavailable.")],
)
def test_health_check_names_the_unavailable_dependency(deployment, dependency, expected_message):
    with getattr(deployment, dependency).simulate_outage():
        response = deployment.send_request("GET", "/health")

    assert (response.status_code, response.json()["error"]["message"]) == (503, expected_message)


def test_code_request_gives_503_during_a_redis_outage(deployment):
    with deployment.redis.simulate_outage():
        response = deployment.request_code()

    assert get_error(response) == SERVICE_UNAVAILABLE


def test_mailed_code_works_after_a_failed_request_during_a_redis_outage(deployment, mailed_code):
    with deployment.redis.simulate_outage():
        deployment.request_code()
        response = deployment.verify_code(mailed_code)

    assert response.status_code == 200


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
@pytest.mark.usefixtures("mailed_code")
def test_sign_in_works_after_a_dependency_restarts(deployment, dependency):
    getattr(deployment, dependency).simulate_restart()

    deployment.request_code()

    assert deployment.verify_code(deployment.wait_for_code()).status_code == 200


def test_worker_reconnects_after_a_redis_outage(deployment):
    with (
        deployment.redis.simulate_outage(),
        deployment.wait_for_log_entry("Cannot connect to redis"),
    ):
        deployment.request_code()

    deployment.request_code()

    assert deployment.verify_code(deployment.wait_for_code()).status_code == 200


def test_mail_arrives_after_an_smtp_outage(deployment):
    with deployment.smtp.simulate_outage(), deployment.wait_for_log_entry(MAIL_RETRY_LOG_ENTRY):
        deployment.request_code()

    assert deployment.verify_code(deployment.wait_for_code()).status_code == 200


def test_queued_mail_arrives_after_a_postgresql_outage(app, deployment):
    with app.app_context():
        request_id = record_code_request(EMAIL)
        with (
            deployment.postgresql.simulate_outage(),
            deployment.wait_for_log_entry("Retry in 1s: OperationalError"),
        ):
            enqueue_sign_in_mail(request_id)

    assert deployment.verify_code(deployment.wait_for_code()).status_code == 200


def test_mailed_code_stays_valid_while_an_smtp_outage_delays_the_next(deployment, mailed_code):
    with deployment.smtp.simulate_outage():
        with deployment.wait_for_log_entry(MAIL_RETRY_LOG_ENTRY):
            deployment.request_code()

        response = deployment.verify_code(mailed_code)

    assert response.status_code == 200
