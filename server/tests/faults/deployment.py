"""The production processes, with a Redis and a PostgreSQL proxy of their own."""

import os
import signal
import subprocess
import tempfile
from contextlib import ExitStack, contextmanager, suppress

from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.processes import find_free_port, run_api, run_beat, run_worker, stop_process, wait_until
from dev.services import connect_to_server
from tests.faults.tcp_proxy import run_postgresql_proxy

START_TIMEOUT_S = 60


@contextmanager
def run_redis(port):
    def is_ready():
        with suppress(RedisError), Redis.from_url(f"redis://127.0.0.1:{port}") as client:
            return client.ping()

    with tempfile.TemporaryDirectory() as directory:
        options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--dir", directory]
        command = ["redis-server", *options]
        process = subprocess.Popen(command, stdout=subprocess.DEVNULL, process_group=0)
        try:
            wait_until(is_ready, START_TIMEOUT_S, f"Redis on port {port}")
            yield process
        finally:
            stop_process(process)


class Component:
    """A process or proxy that a test can take down, and that comes back afterwards."""

    def __init__(self, run):
        self._run = run
        self._stack = ExitStack()
        self.process = None

    def start(self):
        self.process = self._stack.enter_context(self._run())

    def close(self):
        self._stack.close()

    @contextmanager
    def stop_temporarily(self):
        self.close()
        try:
            yield
        finally:
            self.start()

    def kill_temporarily(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        return self.stop_temporarily()

    @contextmanager
    def freeze_temporarily(self):
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)


class Deployment:
    def __init__(self, base_settings):
        api_port, redis_port, proxy_port = (find_free_port() for _ in range(3))
        with connect_to_server(base_settings.database_url) as connection:
            host, port, user = connection.info.host, connection.info.port, connection.info.user
        proxy_url = make_url(base_settings.database_url).set(
            host="127.0.0.1", port=proxy_port, username=user, query={}
        )
        self.url = f"http://127.0.0.1:{api_port}"
        self.settings = base_settings.model_copy(
            update={
                "public_url": self.url,
                "database_url": proxy_url.render_as_string(hide_password=False),
                "redis_url": f"redis://127.0.0.1:{redis_port}",
                "log_level": "WARNING",
            }
        )
        self.database = Component(lambda: run_postgresql_proxy(proxy_port, host, port))
        self.redis = Component(lambda: run_redis(redis_port))
        self.worker = Component(lambda: run_worker(self.settings))
        self.beat = Component(lambda: run_beat(self.settings))
        self.api = Component(lambda: run_api(self.settings, api_port))

    @contextmanager
    def run(self):
        with ExitStack() as stack:
            for component in (self.database, self.redis, self.worker, self.beat, self.api):
                stack.callback(component.close)
                component.start()
            yield self

    def create_redis_client(self):
        return Redis.from_url(self.settings.redis_url)

    def wait_for_heartbeat(self):
        """Wait until beat and the worker complete a new deadline check."""
        key = f"{self.settings.redis_prefix}:worker-heartbeat"
        with self.create_redis_client() as client:
            client.delete(key)
            wait_until(lambda: client.exists(key), START_TIMEOUT_S, "the worker's heartbeat")
