import pytest

from tests.support.api import EMAIL


@pytest.fixture
def run_deletion(app):
    def invoke_command(email, answer="y"):
        return app.test_cli_runner().invoke(args=["auth", "delete-account", email], input=answer)

    return invoke_command


@pytest.mark.parametrize("email", [EMAIL, EMAIL.upper()])
def test_deletion_revokes_the_shares(client, share_code, run_deletion, email):
    run_deletion(email)

    assert client.get(f"/shares/{share_code}").status_code == 404


def test_declined_confirmation_keeps_the_shares(client, share_code, run_deletion):
    run_deletion(EMAIL, answer="n")

    assert client.get(f"/shares/{share_code}").status_code == 200


def test_unknown_email_is_reported(run_deletion):
    result = run_deletion("unknown@example.com")

    assert "No account has the email 'unknown@example.com'" in result.output
