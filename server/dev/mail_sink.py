"""An SMTP server that keeps its messages in memory and lists them at `GET /messages`."""

import email
import email.policy
import json
import re
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

MAX_MESSAGE_COUNT = 2000


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    subject: str
    text: str


class MailSink:
    def __init__(self, smtp_port: int) -> None:
        self.smtp_port = smtp_port
        # Newest first, with one entry per recipient.
        self.messages: deque[ReceivedMail] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        text = message.get_content().replace("\r\n", "\n")
        for recipient in envelope.rcpt_tos:
            self.messages.appendleft(ReceivedMail(recipient, str(message["subject"]), text))
        return "250 OK"

    def get_code(self, recipient: str) -> str:
        """Return the newest sign-in code sent to `recipient`."""
        for message in list(self.messages):
            if message.to == recipient and (match := re.search(r"\b\d{6}\b", message.text)):
                return match[0]
        raise LookupError(f"No sign-in code was sent to {recipient}")


@contextmanager
def run_mail_sink(smtp_port: int) -> Iterator[MailSink]:
    sink = MailSink(smtp_port)
    controller = Controller(sink, hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()


@contextmanager
def serve_messages(sink: MailSink, http_port: int, allowed_origins: list[str]) -> Iterator[None]:
    class MessagesHandler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            if self.path.partition("?")[0] != "/messages":
                self.send_error(404)
                return
            self.send_response(200)
            self.send_header("Content-Type", "application/json")
            self.send_header("Cache-Control", "no-store")
            if self.headers["Origin"] in allowed_origins:
                self.send_header("Access-Control-Allow-Origin", self.headers["Origin"])
            self.end_headers()
            self.wfile.write(json.dumps([asdict(item) for item in list(sink.messages)]).encode())

        def log_message(self, format: str, *args: object) -> None:
            """Log nothing: the simulator panel polls this server."""

    with ThreadingHTTPServer(("127.0.0.1", http_port), MessagesHandler) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield
        finally:
            server.shutdown()
