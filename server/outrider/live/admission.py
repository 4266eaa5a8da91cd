"""Keeps position uploads from crowding out incidents."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

from outrider.errors import ApiError

# Per process, and well below the size of the database pool.
MAX_CONCURRENT_UPLOADS = 4
QUEUE_TIMEOUT_S = 10

_upload_slots = BoundedSemaphore(MAX_CONCURRENT_UPLOADS)


@contextmanager
def limit_concurrent_uploads() -> Iterator[None]:
    """Wait for a slot. Enter this before the request's first query takes a connection.

    In an overload, uploads then queue here, and incidents and the console find the database pool
    free. After QUEUE_TIMEOUT_S this raises a 503, and the phone keeps its points and retries.
    """
    if not _upload_slots.acquire(timeout=QUEUE_TIMEOUT_S):
        raise ApiError(503, "service_unavailable", "Outrider is busy. Try again.")
    try:
        yield
    finally:
        _upload_slots.release()
