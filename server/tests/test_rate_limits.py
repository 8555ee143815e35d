import pytest

from foxleaf.client_address import get_client_key
from tests.support.api import (
    SEARCH_PATH,
    UNKNOWN_SHARE_CODE,
    create_share,
    get_error,
    request_code,
    upload_image,
    verify_code,
)
from tests.support.builders import build_image
from tests.support.concurrency import count_concurrent_statuses

ONE_PER_HOUR = "1 per hour"
RATE_LIMITED = (429, "rate_limited")
UNKNOWN_SHARE_PATH = f"/shares/{UNKNOWN_SHARE_CODE}"


@pytest.fixture
def exhausted_unknown_code_limit(client, override_settings):
    override_settings(rate_limit_unknown_share_per_ip=ONE_PER_HOUR)
    assert client.get(UNKNOWN_SHARE_PATH).status_code == 404


@pytest.fixture
def exhausted_search_limit(client, override_settings):
    override_settings(rate_limit_search_per_ip=ONE_PER_HOUR)
    assert client.get(SEARCH_PATH).status_code == 200


@pytest.mark.usefixtures("smtp_sink")
def test_limits_code_requests_per_client(client, override_settings):
    override_settings(rate_limit_code_per_ip=ONE_PER_HOUR)
    request_code(client, "first@example.com")

    assert get_error(request_code(client, "second@example.com")) == RATE_LIMITED


@pytest.mark.usefixtures("smtp_sink")
@pytest.mark.parametrize(
    ("email", "expected_status"), [("FIRST@example.com", 429), ("second@example.com", 204)]
)
def test_limits_code_requests_per_email(client, override_settings, email, expected_status):
    override_settings(rate_limit_code_per_email=ONE_PER_HOUR)
    request_code(client, "first@example.com")

    assert request_code(client, email).status_code == expected_status


def test_limits_verification_per_client(client, override_settings):
    override_settings(rate_limit_verify_per_ip=ONE_PER_HOUR)
    verify_code(client, "000000")

    assert get_error(verify_code(client, "000000")) == RATE_LIMITED


def test_limits_uploads_per_account(owner, override_settings):
    override_settings(rate_limit_upload_per_account=ONE_PER_HOUR)
    upload_image(owner, build_image())

    assert get_error(upload_image(owner, build_image())) == RATE_LIMITED


def test_default_search_limit_allows_a_batch_of_500_barcodes(client):
    statuses = {client.get("/books/search?isbn=9780000000017").status_code for _ in range(500)}

    assert statuses == {200}


@pytest.mark.usefixtures("exhausted_search_limit")
class TestExhaustedSearchLimit:
    @pytest.mark.parametrize("query_string", ["q=dune", "isbn=9780000000017", "genre=Fiction"])
    def test_refuses_each_kind_of_search(self, client, query_string):
        assert get_error(client.get(f"/books/search?{query_string}")) == RATE_LIMITED

    def test_sets_retry_after(self, client):
        assert int(client.get(SEARCH_PATH).headers["Retry-After"]) > 0

    def test_serves_another_client(self, client):
        response = client.get(SEARCH_PATH, environ_base={"REMOTE_ADDR": "192.0.2.1"})

        assert response.status_code == 200

    def test_serves_a_snapshot(self, client, owner):
        assert client.get(f"/shares/{create_share(owner)}").status_code == 200


def test_counts_each_unknown_code_once(app, override_settings):
    override_settings(rate_limit_unknown_share_per_ip="3 per hour")

    statuses = count_concurrent_statuses(lambda: app.test_client().get(UNKNOWN_SHARE_PATH), 5)

    assert statuses == {404: 3, 429: 2}


def test_does_not_count_valid_codes(client, owner, override_settings):
    override_settings(rate_limit_unknown_share_per_ip=ONE_PER_HOUR)
    path = f"/shares/{create_share(owner)}"
    client.get(path)

    assert client.get(path).status_code == 200


@pytest.mark.usefixtures("exhausted_unknown_code_limit")
class TestExhaustedUnknownCodeLimit:
    def test_refuses_a_valid_code(self, client, owner):
        assert get_error(client.get(f"/shares/{create_share(owner)}")) == RATE_LIMITED

    def test_refuses_the_page(self, client):
        response = client.get(f"/s/{UNKNOWN_SHARE_CODE}")

        assert (response.status_code, response.mimetype) == (429, "text/html")

    def test_sets_retry_after(self, client):
        assert int(client.get(UNKNOWN_SHARE_PATH).headers["Retry-After"]) > 0

    def test_lets_the_owner_revoke(self, owner):
        assert owner.delete(f"/shares/{create_share(owner)}").status_code == 204

    def test_serves_another_client(self, client):
        response = client.get(UNKNOWN_SHARE_PATH, environ_base={"REMOTE_ADDR": "192.0.2.1"})

        assert response.status_code == 404

    def test_ignores_x_forwarded_for_without_a_trusted_proxy(self, client):
        response = client.get(UNKNOWN_SHARE_PATH, headers={"X-Forwarded-For": "192.0.2.1"})

        assert get_error(response) == RATE_LIMITED


@pytest.mark.parametrize(
    ("address", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1::7", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_key_identifies_one_subscriber(app, address, expected_key):
    with app.test_request_context(environ_base={"REMOTE_ADDR": address}):
        assert get_client_key() == expected_key
