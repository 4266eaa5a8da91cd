"""Logging without personal data, share tokens or coordinates."""

import logging
import time
import traceback
from types import TracebackType

from flask import Flask, Response, g, request

type ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"
# gunicorn continues these messages with the URL or the client's address.
GUNICORN_REQUEST_MESSAGES = ("Error handling request", "Invalid request")

request_logger = logging.getLogger("outrider.requests")


class RedactingFormatter(logging.Formatter):
    """Prints an exception's frames and type, but not its message, which can quote user data."""

    def format(self, record: logging.LogRecord) -> str:
        record.exc_text = None  # Another handler may have cached the full text.
        return super().format(record)

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        lines: list[str] = []
        error = exception_info[1]
        while error is not None:
            lines += traceback.format_tb(error.__traceback__)
            lines.append(f"{type(error).__module__}.{type(error).__qualname__}\n")
            error = error.__cause__
        return "".join(lines).rstrip()


def configure_logging(level: str) -> None:
    """Send the process's logs to stderr."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler], force=True)
    # gunicorn has its own handlers, which log an exception raised while a response is streamed.
    gunicorn_logger = logging.getLogger("gunicorn.error")
    gunicorn_logger.addFilter(redact_gunicorn_record)
    for gunicorn_handler in gunicorn_logger.handlers:
        gunicorn_handler.setFormatter(handler.formatter)
    # At INFO, Flask-Limiter logs the client address of each refused request.
    logging.getLogger("flask-limiter").setLevel(logging.WARNING)


def redact_gunicorn_record(record: logging.LogRecord) -> bool:
    for prefix in GUNICORN_REQUEST_MESSAGES:
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, None
    return True


def init_request_log(app: Flask) -> None:
    app.before_request(record_start_time)
    app.after_request(log_request)


def record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the URL rule, never the URL: paths and queries hold tokens and coordinates."""
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    rule = request.url_rule or "(unmatched)"
    request_logger.info("%s %s %d %.0f ms", request.method, rule, response.status_code, duration_ms)
    return response
