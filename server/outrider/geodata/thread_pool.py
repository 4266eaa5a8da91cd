"""Runs CPU-bound map work outside the gevent event loop, which also serves incidents."""

from collections.abc import Callable
from functools import cache

from gevent import get_hub
from gevent.hub import Hub
from gevent.threadpool import ThreadPool

# Each thread competes with the event loop for the GIL, so further requests queue instead.
THREAD_COUNT = 2


def run_in_thread[Result](function: Callable[[], Result]) -> Result:
    """Call `function` in a native thread, which has no Flask context, and wait cooperatively."""

    def capture_outcome() -> Result | Exception:
        # gevent prints the traceback of any exception that leaves a pool thread.
        try:
            return function()
        except Exception as error:
            return error

    outcome = _get_pool(get_hub()).apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


@cache
def _get_pool(hub: Hub) -> ThreadPool:
    # Not the hub's own pool: that resolves the host names of PostgreSQL and Redis.
    return ThreadPool(THREAD_COUNT, hub=hub)
