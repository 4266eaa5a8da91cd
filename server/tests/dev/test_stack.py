import os
import signal
import socket
import subprocess
import sys

import pytest
import requests
from sqlalchemy import func, select

from dev.processes import find_free_port
from dev.seed import RIDER_EMAIL, seed_database
from dev.settings import SERVER_DIRECTORY
from outrider.community.models import CommunityRide
from outrider.database import db
from tests.populated_account import dump_tables


def start_stack(port, mail_port, **environment):
    options = f"--port {port} --mail-port {mail_port} --smtp-port 0 --temporary --web-processes 1"
    return subprocess.Popen(
        [sys.executable, "-m", "dev.stack", *options.split()],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


@pytest.mark.parametrize(
    ("variable", "scheme", "service"),
    [("DATABASE_URL", "postgresql", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")],
)
def test_unreachable_service_is_named_in_one_line(variable, scheme, service):
    address = f"127.0.0.1:{find_free_port()}"
    url = f"{scheme}://user:hunter2@{address}"

    output, _ = start_stack(find_free_port(), find_free_port(), **{variable: url}).communicate()

    (line,) = output.splitlines()
    assert line.startswith(f"{service} is unreachable")
    assert address in line
    assert "hunter2" not in line


def test_occupied_port_is_named():
    with socket.create_server(("127.0.0.1", 0)) as server:
        port = server.getsockname()[1]

        output, _ = start_stack(port, find_free_port()).communicate()

    assert output.startswith(f"Port {port} is in use")


def test_stack_serves_until_it_is_interrupted():
    port, mail_port = find_free_port(), find_free_port()
    with start_stack(port, mail_port) as stack:
        try:
            assert "Outrider server is ready\n" in stack.stdout
            requests.post(f"http://127.0.0.1:{port}/auth/request", json={"email": RIDER_EMAIL})
            messages = requests.get(f"http://127.0.0.1:{mail_port}/messages").json()
            health = requests.get(f"http://127.0.0.1:{port}/health").json()
        finally:
            stack.send_signal(signal.SIGINT)
            # The pipe closes only when every child process has exited.
            stack.stdout.read()

    assert (health["status"], messages[0]["to"], stack.returncode) == ("ok", RIDER_EMAIL, 0)


@pytest.mark.usefixtures("app", "region_directory")
def test_seeding_twice_adds_the_sample_data_once():
    seed_database()
    rows = dump_tables()

    seed_database()

    assert db.session.scalar(select(func.count(CommunityRide.id))) == 6
    assert dump_tables() == rows
