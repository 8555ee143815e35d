def test_shows_the_operator_name(client, override_settings):
    override_settings(operator_contact="Example Books <privacy@example.com>")

    assert "run by Example Books" in client.get("/privacy").text


def test_links_to_the_operator_address(client, override_settings):
    override_settings(operator_contact="Example Books <privacy@example.com>")

    assert 'href="mailto:privacy@example.com"' in client.get("/privacy").text


def test_contact_defaults_to_the_mail_sender(client, override_settings):
    override_settings(mail_default_sender="hello@example.com")

    assert 'href="mailto:hello@example.com"' in client.get("/privacy").text


def test_has_the_account_deletion_anchor_for_store_listings(client):
    assert 'id="delete-account"' in client.get("/privacy").text


def test_content_security_policy_forbids_scripts(client):
    policy = client.get("/privacy").headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
