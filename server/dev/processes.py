"""Runs the production processes. Each context manager stops its process on exit."""

import os
import signal
import socket
import subprocess
import sys
import tempfile
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import requests

from dev.settings import build_environment
from outrider.config import Settings

type Process = subprocess.Popen[bytes]

START_TIMEOUT_S = 120
STOP_TIMEOUT_S = 10


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_s: float, description: str) -> None:
    deadline = time.monotonic() + timeout_s
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_s} s waiting for {description}")
        time.sleep(0.05)


@contextmanager
def run_module(arguments: list[str], environment: dict[str, str]) -> Iterator[Process]:
    """Run `python -m ARGUMENTS` in its own process group, which Ctrl-C does not reach."""
    command = [sys.executable, "-m", *arguments]
    process = subprocess.Popen(command, env=environment, process_group=0)
    try:
        yield process
    finally:
        stop_process(process)


def stop_process(process: Process) -> None:
    process.terminate()
    try:
        process.wait(STOP_TIMEOUT_S)
    except subprocess.TimeoutExpired:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_api(
    settings: Settings, port: int, process_count: int = 1, host: str = "127.0.0.1"
) -> Iterator[Process]:
    """Run gunicorn with the production configuration, and wait until it answers."""
    environment = build_environment(settings)
    environment.update(HOST=host, PORT=str(port), WEB_CONCURRENCY=str(process_count))
    arguments = ["gunicorn", "-c", "python:outrider.gunicorn_config", "--log-level", "warning"]
    with run_module([*arguments, "outrider.wsgi:app"], environment) as process:

        def is_ready() -> bool:
            if process.poll() is not None:
                raise RuntimeError(f"gunicorn exited with status {process.returncode}")
            with suppress(requests.RequestException):
                requests.get(f"http://{host}:{port}/health", timeout=5)
                return True
            return False

        wait_until(is_ready, START_TIMEOUT_S, f"the API on port {port}")
        yield process


@contextmanager
def run_worker(settings: Settings) -> Iterator[Process]:
    arguments = ["celery", "--quiet", "-A", "outrider.worker", "worker"]
    with run_module(arguments, build_environment(settings)) as process:
        yield process


@contextmanager
def run_beat(settings: Settings) -> Iterator[Process]:
    with tempfile.TemporaryDirectory() as directory:
        arguments = ["celery", "--quiet", "-A", "outrider.worker", "beat"]
        arguments += ["--schedule", str(Path(directory) / "schedule")]
        with run_module(arguments, build_environment(settings)) as process:
            yield process
