import asyncio
from contextlib import ExitStack
from queue import Queue

import pytest
from socketio import Client
from sqlalchemy import make_url

from benchmarks.environment import UNREACHABLE_RATE_LIMIT
from benchmarks.processes import run_gunicorn, run_module
from benchmarks.sample_data import create_auth_headers
from foxleaf.extensions import db
from tests.support.api import EMAIL
from tests.support.deployment import MAX_SEARCHES_PER_HOUR, Deployment
from tests.support.smtp_sink import run_smtp_sink
from tests.support.tcp_proxy import TcpProxy

DEFAULT_REDIS_PORT = 6379


def create_tcp_proxy(host, port):
    return TcpProxy(lambda: asyncio.open_connection(host, port))


def create_postgresql_proxy(app):
    with app.app_context(), db.engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    if host.startswith("/"):
        return TcpProxy(lambda: asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}"))
    return create_tcp_proxy(host, port)


def create_redis_proxy(redis_url):
    url = make_url(redis_url)
    return create_tcp_proxy(url.host, url.port or DEFAULT_REDIS_PORT)


def build_proxy_url(url, proxy):
    proxy_url = make_url(url).difference_update_query(["host", "port"])
    return proxy_url.set(host="127.0.0.1", port=proxy.port).render_as_string(hide_password=False)


@pytest.fixture(scope="module")
def module_deployment(session_app, environment, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("deployment") / "output.log"
    with (
        log_path.open("ab") as log_file,
        run_smtp_sink() as smtp_sink,
        create_postgresql_proxy(session_app) as postgresql,
        create_redis_proxy(environment["REDIS_URL"]) as redis,
        create_tcp_proxy("127.0.0.1", smtp_sink.port) as smtp,
    ):
        variables = {
            **environment,
            "DATABASE_URL": build_proxy_url(environment["DATABASE_URL"], postgresql),
            "REDIS_URL": build_proxy_url(environment["REDIS_URL"], redis),
            "MAIL_PORT": str(smtp.port),
            "TRUSTED_PROXY_COUNT": "1",
            # After a Redis outage the counts are in memory, where no fixture resets them.
            "RATE_LIMIT_CODE_PER_EMAIL": UNREACHABLE_RATE_LIMIT,
            "RATE_LIMIT_UNKNOWN_SHARE_PER_IP": "1 per hour",
            "RATE_LIMIT_SEARCH_PER_IP": f"{MAX_SEARCHES_PER_HOUR} per hour",
        }
        worker_arguments = [
            "celery",
            "--app=foxleaf.worker",
            "worker",
            "--concurrency=1",
            "--loglevel=debug",
        ]
        gunicorn_options = ["--workers=1", "--log-level=debug", "--access-logfile=-"]
        with (
            run_module(worker_arguments, variables, log_file),
            run_gunicorn(variables, options=gunicorn_options, log_file=log_file) as base_url,
        ):
            yield Deployment(base_url, log_path, smtp_sink, postgresql, redis, smtp)


@pytest.fixture
def deployment(module_deployment, app):
    """The running server. It shares its database and Redis keys with the `app` fixture."""
    module_deployment.smtp_sink.messages.clear()
    return module_deployment


@pytest.fixture
def auth_headers(app):
    return create_auth_headers(app, EMAIL)


@pytest.fixture
def connect_viewer(deployment):
    """Return a function that opens a socket and returns a queue of (event, payload) pairs."""
    with ExitStack() as stack:

        def open_socket(auth, headers=None):
            events = Queue()
            client = Client(reconnection=False)
            client.on("connect", lambda: events.put(("connect", None)))
            client.on(
                "connect_error", lambda error: events.put(("connect_error", error["message"]))
            )
            client.on("*", lambda event, payload: events.put((event, payload)))
            client.connect(deployment.base_url, headers or {}, auth, ["websocket"], wait=False)
            stack.callback(client.disconnect)
            return events

        yield open_socket
