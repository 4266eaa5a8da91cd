"""Periodic Celery jobs. No request enqueues a job, so none depends on Redis or the worker."""

import logging
import time
from collections.abc import Callable
from dataclasses import dataclass

from celery import Celery
from flask import Flask, current_app
from redis import Redis, RedisError

from outrider.auth.codes import delete_expired_codes
from outrider.auth.sessions import delete_expired_sessions
from outrider.config import Settings, get_settings
from outrider.console.sessions import delete_expired_operator_sessions
from outrider.incidents.escalation import open_overdue_incidents
from outrider.incidents.reminders import send_unattended_reminders
from outrider.trips.service import end_stale_trips

BROKER_TIMEOUT_S = 1
HEARTBEAT_TIMEOUT_S = 0.25
HEARTBEAT_CLIENT_EXTENSION = "heartbeat_client"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    function: Callable[[], object]
    interval_s: int


def check_deadlines() -> None:
    """The heartbeat follows the check, so it proves that beat, worker and database all work."""
    open_overdue_incidents()
    _get_heartbeat_client().set(_get_heartbeat_key(), time.time())


JOBS = (
    Job(check_deadlines, interval_s=1),
    Job(send_unattended_reminders, interval_s=2),
    Job(end_stale_trips, interval_s=600),
    Job(delete_expired_codes, interval_s=3600),
    Job(delete_expired_sessions, interval_s=3600),
    Job(delete_expired_operator_sessions, interval_s=3600),
)


def init_jobs(app: Flask) -> None:
    settings = get_settings()
    celery = _create_celery(settings)
    for job in JOBS:
        _schedule_job(app, celery, job)
    app.extensions["celery"] = celery
    app.extensions[HEARTBEAT_CLIENT_EXTENSION] = Redis.from_url(
        settings.redis_url,
        socket_timeout=HEARTBEAT_TIMEOUT_S,
        socket_connect_timeout=HEARTBEAT_TIMEOUT_S,
    )


def get_worker_heartbeat_age_s() -> float | None:
    """Return None when the worker has never run, or Redis is unreachable."""
    try:
        heartbeat_time = _get_heartbeat_client().get(_get_heartbeat_key())
    except RedisError:
        return None
    return None if heartbeat_time is None else max(0.0, time.time() - float(heartbeat_time))


def _create_celery(settings: Settings) -> Celery:
    celery = Celery("outrider", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_prefix}:jobs:",
            "socket_timeout": BROKER_TIMEOUT_S,
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        # The jobs wait on I/O. With spare threads, a slow SMTP server delays no deadline.
        worker_pool="threads",
        worker_concurrency=8,
        worker_enable_remote_control=False,
        # Keeps the formatter that removes personal data from exceptions.
        worker_hijack_root_logger=False,
    )
    return celery


def _schedule_job(app: Flask, celery: Celery, job: Job) -> None:
    name = job.function.__name__

    def run_job() -> bool:
        """Return whether the job succeeded."""
        try:
            with app.app_context():
                job.function()
        except Exception:
            # Celery would log the exception's message, which can quote a row.
            logger.exception("Job %s failed", name)
            return False
        return True

    task = celery.task(name=name, shared=False)(run_job)
    # Without an expiry, beat queues a backlog while the worker is down.
    celery.add_periodic_task(job.interval_s, task.s(), name=name, expires=2 * job.interval_s)


def _get_heartbeat_client() -> Redis:
    client: Redis = current_app.extensions[HEARTBEAT_CLIENT_EXTENSION]
    return client


def _get_heartbeat_key() -> str:
    return f"{get_settings().redis_prefix}:worker-heartbeat"
