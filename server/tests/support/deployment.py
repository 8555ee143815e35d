from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from benchmarks.processes import wait_until
from tests.support.api import EMAIL
from tests.support.smtp_sink import SmtpSink
from tests.support.tcp_proxy import TcpProxy

APP_TIMEOUT_SECONDS = 10
MAX_SEARCHES_PER_HOUR = 5


@dataclass
class Deployment:
    """gunicorn and a Celery worker, which reach each dependency through a proxy."""

    base_url: str
    log_path: Path
    smtp_sink: SmtpSink
    postgresql: TcpProxy
    redis: TcpProxy
    smtp: TcpProxy

    def send_request(self, method, path, **options):
        return requests.request(
            method, self.base_url + path, timeout=APP_TIMEOUT_SECONDS, **options
        )

    def request_code(self):
        self.smtp_sink.messages.clear()
        return self.send_request("POST", "/auth/code", json={"email": EMAIL})

    def wait_for_code(self):
        wait_until(lambda: self.smtp_sink.messages)
        return self.smtp_sink.get_latest_code()

    def verify_code(self, code):
        return self.send_request("POST", "/auth/verify", json={"email": EMAIL, "code": code})

    def read_log(self):
        return self.log_path.read_text()

    @contextmanager
    def wait_for_log_entry(self, text):
        """On exit, wait until `text` has been logged since entry."""
        start_index = len(self.read_log())
        yield
        wait_until(lambda: text in self.read_log()[start_index:])
