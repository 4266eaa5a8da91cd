"""Runs the whole server for development: `python -m dev.stack --help`."""

import errno
import os
import signal
import socket
import time
from contextlib import ExitStack
from types import FrameType

import click

from dev.mail_sink import run_mail_sink, serve_messages
from dev.processes import Process, find_free_port, run_api, run_beat, run_worker, wait_until
from dev.seed import OPERATOR_EMAIL, RIDER_EMAIL, seed_database
from dev.services import (
    check_redis,
    create_temporary_database,
    create_temporary_redis_prefix,
    ensure_database,
    migrate_database,
)
from dev.settings import BUNDLED_REGION_DIRECTORY, RELAXED_RATE_LIMITS, create_dev_settings
from outrider.app import create_app
from outrider.auth.schemas import normalize_email
from outrider.config import Settings
from outrider.console.operators import add_operator
from outrider.database import db
from outrider.geodata.bundled import ensure_bundled_region
from outrider.jobs import get_worker_heartbeat_age_s

METRO_ORIGINS = ("http://localhost:8081", "http://127.0.0.1:8081")
WORKER_START_TIMEOUT_S = 120
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


@click.command(context_settings={"show_default": True})
@click.option("--host", default="127.0.0.1", help="Use 0.0.0.0 to serve a phone.")
@click.option("--port", default=8000, help="The API's port.")
@click.option("--smtp-port", default=1025, help="The mail sink's SMTP port; 0 picks a free one.")
@click.option("--mail-port", default=8025, help="The port of GET /messages.")
@click.option("--origin", "origins", multiple=True, default=METRO_ORIGINS, help="A web origin.")
@click.option("--web-processes", "process_count", default=2, help="gunicorn's worker count.")
@click.option("--temporary", is_flag=True, help="Use a new database, dropped on exit.")
@click.option("--seed/--no-seed", default=True, help="Add the sample data.")
@click.option("--operator", "operators", multiple=True, type=normalize_email, metavar="EMAIL")
@click.option("--relax-rate-limits", is_flag=True, help="Raise every limit, for test suites.")
def run_stack(
    host: str,
    port: int,
    smtp_port: int,
    mail_port: int,
    origins: tuple[str, ...],
    process_count: int,
    temporary: bool,
    seed: bool,
    operators: tuple[str, ...],
    relax_rate_limits: bool,
) -> None:
    """Migrate, seed, and run the API, Celery worker, beat and mail sink until interrupted."""
    smtp_port = smtp_port or find_free_port()
    for required_port in (port, smtp_port, mail_port):
        check_port_is_free(required_port)
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)

    with ExitStack() as stack:
        overrides: dict[str, object] = {
            "public_url": os.environ.get("PUBLIC_URL") or f"http://localhost:{port}",
            "extra_origins": origins,
            "mail_port": smtp_port,
            "log_level": os.environ.get("LOG_LEVEL") or "WARNING",
        }
        if temporary:
            overrides["database_url"] = stack.enter_context(create_temporary_database())
            overrides["redis_prefix"] = stack.enter_context(create_temporary_redis_prefix())
        if relax_rate_limits:
            overrides.update(RELAXED_RATE_LIMITS)
        settings = create_dev_settings(**overrides)
        ensure_database(settings.database_url)
        check_redis(settings.redis_url)
        if settings.geodata_dir == BUNDLED_REGION_DIRECTORY:
            ensure_bundled_region(BUNDLED_REGION_DIRECTORY)

        app = create_app(settings)
        stack.enter_context(app.app_context())
        migrate_database(app)
        if seed:
            seed_database()
        for email in operators:
            add_operator(email)
        db.session.close()
        db.engine.dispose()

        sink = stack.enter_context(run_mail_sink(smtp_port))
        stack.enter_context(serve_messages(sink, mail_port, settings.extra_origins))
        processes = {
            "The Celery worker": stack.enter_context(run_worker(settings)),
            "Celery beat": stack.enter_context(run_beat(settings)),
            "The API": stack.enter_context(run_api(settings, port, process_count, host)),
        }
        wait_until(has_worker_heartbeat, WORKER_START_TIMEOUT_S, "the worker's heartbeat")
        print_summary(settings, mail_port, seed)
        monitor_processes(processes)


def check_port_is_free(port: int) -> None:
    try:
        socket.create_server(("127.0.0.1", port)).close()
    except OSError as error:
        if error.errno != errno.EADDRINUSE:
            raise
        raise SystemExit(f"Port {port} is in use. Stop the process that holds it.") from None


def exit_on_signal(_number: int, _frame: FrameType | None) -> None:
    # A second signal must not interrupt the clean-up.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit(0)


def has_worker_heartbeat() -> bool:
    age_s = get_worker_heartbeat_age_s()
    return age_s is not None and age_s < 5


def print_summary(settings: Settings, mail_port: int, has_sample_data: bool) -> None:
    click.echo(f"API       {settings.public_url}")
    click.echo(f"Console   {settings.public_url}/console")
    click.echo(f"Mail      http://localhost:{mail_port}/messages (sign-in codes arrive here)")
    if has_sample_data:
        click.echo(f"Logins    {RIDER_EMAIL} (app), {OPERATOR_EMAIL} (console)")
    click.echo("Outrider server is ready")


def monitor_processes(processes: dict[str, Process]) -> None:
    while True:
        for name, process in processes.items():
            if process.poll() is not None:
                raise SystemExit(f"{name} exited with status {process.returncode}")
        time.sleep(0.5)


if __name__ == "__main__":
    run_stack()
