import pytest

from benchmarks.environment import (
    create_migrated_app,
    create_temporary_environment,
    delete_redis_keys,
)
from foxleaf.extensions import db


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
