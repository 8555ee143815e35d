import pytest

from foxleaf.config import load_settings


@pytest.fixture(autouse=True)
def valid_environment(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "JWT_SECRET_KEY",
        "MAIL_SERVER",
        "MAIL_PORT",
        "MAIL_DEFAULT_SENDER",
        "PUBLIC_BASE_URL",
        "MEDIA_DIRECTORY",
    ],
)
def test_exits_with_the_name_of_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///foxleaf.db"),
        ("JWT_SECRET_KEY", "short"),
        ("MAIL_PORT", "smtp"),
        ("PUBLIC_BASE_URL", "foxleaf.example.com"),
        ("RATE_LIMIT_CODE_PER_IP", "often"),
    ],
)
def test_exits_with_the_name_of_an_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_exit_message_omits_the_invalid_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:password123@localhost/foxleaf")

    with pytest.raises(SystemExit) as exit_info:
        load_settings()

    assert "password123" not in str(exit_info.value)


def test_splits_cors_origins_on_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, https://example.com")

    assert load_settings().cors_origins == ["http://localhost:8081", "https://example.com"]


def test_removes_the_trailing_slash_of_public_base_url(monkeypatch):
    monkeypatch.setenv("PUBLIC_BASE_URL", "https://example.com/")

    assert load_settings().public_base_url == "https://example.com"
