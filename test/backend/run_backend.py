"""Run the API, the Celery worker and an SMTP sink on temporary data, until a signal arrives.

Usage, in server/ with PYTHONPATH=.: run_backend.py API_PORT MAIL_DIRECTORY
"""

import shutil
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from threading import Event

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from benchmarks.environment import create_migrated_app, create_temporary_environment
from benchmarks.processes import find_free_port, run_module
from foxleaf.config import Settings

# Every test sends its requests from the same address.
RATE_LIMIT_OVERRIDES = {
    name.upper(): "10000 per minute"
    for name in Settings.model_fields
    if name.startswith("rate_limit_")
}
WORKER_ARGUMENTS = ["celery", "--quiet", "--app=foxleaf.worker", "worker", "--pool=solo"]


class MailFileHandler:
    """Writes each recipient's latest message to `<recipient>.eml` in `directory`."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        for recipient in envelope.rcpt_tos:
            # The rename is atomic, so a test never reads half a message.
            partial_path = self.directory / "partial"
            partial_path.write_bytes(envelope.original_content or b"")
            partial_path.replace(self.directory / f"{recipient}.eml")
        return "250 OK"


@contextmanager
def run_mail_sink(directory: Path) -> Iterator[int]:
    """Yield the sink's port, and delete `directory` on exit."""
    directory.mkdir(parents=True, exist_ok=True)
    controller = Controller(
        MailFileHandler(directory), "127.0.0.1", find_free_port(), ready_timeout=60
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
        shutil.rmtree(directory)


def prepare_database(environment: dict[str, str]) -> None:
    runner = create_migrated_app(environment).test_cli_runner()
    result = runner.invoke(args=["catalogue", "load-bundled"], catch_exceptions=False)
    if result.exit_code != 0:
        sys.exit(result.output)


def create_shutdown_event() -> Event:
    """The signals raise no exception, so a repeated one cannot interrupt the clean-up."""
    event = Event()
    for signal_number in (signal.SIGHUP, signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: event.set())
    return event


def main(api_port: str, mail_directory: str) -> None:
    shutdown_event = create_shutdown_event()
    address = f"127.0.0.1:{api_port}"
    api_arguments = ["gunicorn", f"--bind={address}", "--workers=1", "--log-level=warning"]
    with (
        run_mail_sink(Path(mail_directory)) as mail_port,
        create_temporary_environment(
            MAIL_PORT=str(mail_port), PUBLIC_BASE_URL=f"http://{address}", **RATE_LIMIT_OVERRIDES
        ) as environment,
    ):
        prepare_database(environment)
        with run_module(WORKER_ARGUMENTS, environment), run_module(api_arguments, environment):
            shutdown_event.wait()


if __name__ == "__main__":
    main(*sys.argv[1:])
