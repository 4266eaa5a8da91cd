from typing import Literal

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.exc import SQLAlchemyError

from outrider.config import get_settings
from outrider.geodata.region import find_region, get_region_error
from outrider.health.schemas import Health
from outrider.incidents.queries import get_oldest_open_age_s
from outrider.jobs import get_worker_heartbeat_age_s

MAX_HEARTBEAT_AGE_S = 10
REDIS_TIMEOUT_S = 0.25


def get_health() -> Health:
    try:
        oldest_open_incident_age_s = get_oldest_open_age_s()
        heartbeat_age_s = get_worker_heartbeat_age_s()
        is_database_up = True
    except SQLAlchemyError:
        oldest_open_incident_age_s = heartbeat_age_s = None
        is_database_up = False
    is_redis_up = ping_redis()
    is_worker_up = heartbeat_age_s is not None and heartbeat_age_s <= MAX_HEARTBEAT_AGE_S
    is_region_loaded = find_region() is not None

    status: Literal["ok", "degraded", "down"] = "down"
    if is_database_up:
        status = "ok" if is_redis_up and is_worker_up and is_region_loaded else "degraded"
    return Health(
        status=status,
        is_database_up=is_database_up,
        is_redis_up=is_redis_up,
        is_worker_up=is_worker_up,
        worker_heartbeat_age_s=heartbeat_age_s,
        oldest_open_incident_age_s=oldest_open_incident_age_s,
        is_region_loaded=is_region_loaded,
        region_error=get_region_error(),
    )


def ping_redis() -> bool:
    try:
        with Redis.from_url(
            get_settings().redis_url,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            retry=Retry(NoBackoff(), 0),
        ) as client:
            return bool(client.ping())
    except RedisError:
        return False
