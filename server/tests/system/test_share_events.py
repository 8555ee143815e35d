import pytest

from benchmarks.processes import wait_until
from tests.support.api import UNKNOWN_SHARE_CODE, create_share

UNKNOWN_SHARE_PATH = f"/shares/{UNKNOWN_SHARE_CODE}"


def get_next_event(received_events):
    return received_events.get(timeout=30)


@pytest.fixture
def received_events(connect_viewer, share_code):
    received_events = connect_viewer({"code": share_code})
    assert get_next_event(received_events) == ("connect", None)
    return received_events


def test_update_in_another_process_notifies_the_viewer(owner, share_code, received_events):
    owner.put(f"/shares/{share_code}", json={"books": []})

    assert get_next_event(received_events) == ("share_updated", {"code": share_code})


def test_revocation_notifies_the_viewer(owner, share_code, received_events):
    owner.delete(f"/shares/{share_code}")

    assert get_next_event(received_events) == ("share_revoked", {"code": share_code})


def test_account_deletion_notifies_the_viewer(owner, share_code, received_events):
    owner.delete("/account")

    assert get_next_event(received_events) == ("share_revoked", {"code": share_code})


def test_viewer_receives_no_event_of_another_share(owner, share_code, received_events):
    owner.delete(f"/shares/{create_share(owner)}")
    owner.delete(f"/shares/{share_code}")

    assert get_next_event(received_events) == ("share_revoked", {"code": share_code})


@pytest.mark.parametrize("auth", [{"code": UNKNOWN_SHARE_CODE}, {"code": ["\0"]}, None])
def test_refuses_a_connection_without_a_valid_code(connect_viewer, auth):
    assert get_next_event(connect_viewer(auth)) == ("connect_error", "share_not_found")


def test_unknown_socket_code_counts_toward_the_http_limit(deployment, connect_viewer):
    get_next_event(connect_viewer({"code": UNKNOWN_SHARE_CODE}))

    assert deployment.send_request("GET", UNKNOWN_SHARE_PATH).status_code == 429


@pytest.mark.parametrize(
    ("forwarded_for", "expected_error"),
    [
        ("192.0.2.1", "rate_limited"),
        ("192.0.2.2, 192.0.2.1", "rate_limited"),
        ("192.0.2.2", "share_not_found"),
    ],
)
def test_limit_uses_the_address_that_the_trusted_proxy_appended(
    deployment, connect_viewer, forwarded_for, expected_error
):
    deployment.send_request("GET", UNKNOWN_SHARE_PATH, headers={"X-Forwarded-For": "192.0.2.1"})

    received_events = connect_viewer(
        {"code": UNKNOWN_SHARE_CODE}, {"X-Forwarded-For": forwarded_for}
    )

    assert get_next_event(received_events) == ("connect_error", expected_error)


def test_refuses_a_connection_during_a_postgresql_outage(deployment, connect_viewer, share_code):
    with deployment.postgresql.simulate_outage():
        event = get_next_event(connect_viewer({"code": share_code}))

    assert event == ("connect_error", "service_unavailable")


def test_notifies_a_viewer_of_the_same_process_during_a_redis_outage(
    deployment, auth_headers, share_code, received_events
):
    with deployment.redis.simulate_outage():
        deployment.send_request("DELETE", f"/shares/{share_code}", headers=auth_headers)

    assert get_next_event(received_events) == ("share_revoked", {"code": share_code})


def test_events_of_another_process_resume_after_a_redis_outage(
    deployment, owner, share_code, received_events
):
    def is_update_delivered():
        owner.put(f"/shares/{share_code}", json={"books": []})
        return not received_events.empty()

    deployment.redis.simulate_restart()
    wait_until(is_update_delivered)

    assert get_next_event(received_events) == ("share_updated", {"code": share_code})
