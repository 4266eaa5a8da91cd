"""A proxy in front of PostgreSQL, so that a test can cut it off without stopping it."""

import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event, Thread

POLL_INTERVAL_S = 0.05


class ProxyServer(ThreadingTCPServer):
    allow_reuse_address = True
    request_queue_size = 64


def connect_upstream(host, port):
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    upstream = socket.socket(socket.AF_UNIX)
    upstream.connect(f"{host}/.s.PGSQL.{port}")
    return upstream


def forward_bytes(client, upstream, stop_event):
    peers = {client: upstream, upstream: client}
    while not stop_event.is_set():
        readable, _, _ = select.select(list(peers), [], [], POLL_INTERVAL_S)
        for source in readable:
            data = source.recv(65536)
            if not data:
                return
            peers[source].sendall(data)


@contextmanager
def run_postgresql_proxy(port, upstream_host, upstream_port):
    """On exit, close every connection and refuse new ones."""
    stop_event = Event()

    class Handler(BaseRequestHandler):
        def handle(self):
            with connect_upstream(upstream_host, upstream_port) as upstream, suppress(OSError):
                self.request.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
                forward_bytes(self.request, upstream, stop_event)

    with ProxyServer(("127.0.0.1", port), Handler) as server:
        Thread(target=server.serve_forever, args=[POLL_INTERVAL_S], daemon=True).start()
        try:
            yield
        finally:
            stop_event.set()
            server.shutdown()
