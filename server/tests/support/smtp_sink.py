import re
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from benchmarks.processes import find_free_port


class SmtpSink(Message):
    def __init__(self):
        super().__init__()
        self.port = find_free_port()
        self.messages = []
        # Replies to the next RCPT commands. Once they are used up, every recipient is accepted.
        self.recipient_errors = []
        self.disconnects_on_quit = False

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if self.recipient_errors:
            return self.recipient_errors.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        if self.disconnects_on_quit:
            server.transport.abort()
        return "221 Bye"

    def handle_message(self, message):
        self.messages.append(message)

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_payload()).group()


@contextmanager
def run_smtp_sink(**controller_options):
    sink = SmtpSink()
    controller = Controller(sink, hostname="127.0.0.1", port=sink.port, **controller_options)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
