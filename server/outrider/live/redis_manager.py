import logging
import time
from typing import Any

import socketio
from redis import Redis, RedisError

PUBLISH_TIMEOUT_S = 0.25
PUBLISH_SUSPENSION_S = 2.0

logger = logging.getLogger(__name__)


class BoundedRedisManager(socketio.RedisManager):  # type: ignore[misc]
    """A RedisManager whose emit does not block while Redis is frozen.

    A socket timeout on the manager itself would also time out its listener, which then loses
    events, so it publishes through a second client. After a failure it suspends publishing, so
    that a request with many events waits for one timeout only. Clients of the emitting process
    still receive every event.
    """

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(url, channel=channel, redis_options={"socket_timeout": None})
        self._publisher = Redis.from_url(
            url, socket_timeout=PUBLISH_TIMEOUT_S, socket_connect_timeout=PUBLISH_TIMEOUT_S
        )
        self._suspended_until = 0.0

    def _publish(self, data: dict[str, Any]) -> None:
        """Implement PubSubManager's hook for subclasses."""
        if time.monotonic() < self._suspended_until:
            return
        try:
            self._publisher.publish(self.channel, self.json.dumps(data))
        except RedisError as error:
            logger.warning("Publishing suspended for %s s: %s", PUBLISH_SUSPENSION_S, error)
            self._suspended_until = time.monotonic() + PUBLISH_SUSPENSION_S
