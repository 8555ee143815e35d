import pytest

from benchmarks.environment import (
    create_migrated_app,
    create_temporary_environment,
    delete_redis_keys,
)
from benchmarks.sample_data import create_auth_headers
from foxleaf.extensions import db
from tests.support.api import EMAIL, create_share
from tests.support.smtp_sink import run_smtp_sink


@pytest.fixture(scope="session")
def environment():
    with create_temporary_environment() as variables:
        yield variables


@pytest.fixture(scope="session")
def session_app(environment):
    """The application without clean-up between tests, for fixtures of a wider scope."""
    return create_migrated_app(environment)


@pytest.fixture
def app(session_app, environment):
    """The application. Every table and Redis key is emptied after the test."""
    yield session_app
    with session_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    delete_redis_keys(environment["REDIS_KEY_PREFIX"])


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def override_settings(app, monkeypatch):
    def set_values(**values):
        settings = app.config["SETTINGS"].model_copy(update=values)
        monkeypatch.setitem(app.config, "SETTINGS", settings)

    return set_values


@pytest.fixture
def smtp_sink(app, override_settings, monkeypatch):
    """A real SMTP server. Celery tasks run inside the request that enqueues them."""
    monkeypatch.setitem(app.extensions["celery"].conf, "task_always_eager", True)
    with run_smtp_sink() as sink:
        override_settings(mail_port=sink.port)
        yield sink


@pytest.fixture
def create_signed_in_client(app):
    def create_client(email):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = create_auth_headers(app, email)["Authorization"]
        return client

    return create_client


@pytest.fixture
def owner(create_signed_in_client):
    return create_signed_in_client(EMAIL)


@pytest.fixture
def other_user(create_signed_in_client):
    return create_signed_in_client("other@example.com")


@pytest.fixture
def share_code(owner):
    return create_share(owner)
