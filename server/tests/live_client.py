"""A real Socket.IO client that records what it receives."""

import socketio

from dev.processes import wait_until

EVENT_TIMEOUT_S = 15


class LiveClient:
    def __init__(self, url, auth=None, headers=None, **websocket_options):
        self.events = []
        self._client = socketio.Client(
            reconnection=False, handle_sigint=False, websocket_extra_options=websocket_options
        )
        self._client.on("*", lambda event, payload: self.events.append((event, payload)))
        self._client.connect(
            url, headers or {}, auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_S
        )

    def emit(self, event, payload):
        """Return the acknowledgement."""
        return self._client.call(event, payload, timeout=EVENT_TIMEOUT_S)

    def emit_without_ack(self, event, payload):
        self._client.emit(event, payload)

    def list_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    def wait_for_event(self, event, timeout_s=EVENT_TIMEOUT_S):
        wait_until(lambda: self.list_payloads(event), timeout_s, f"the event {event}")
        return self.list_payloads(event)[0]

    def close(self):
        self._client.disconnect()
