"""Reconciles the phone's clock with the server's. Pure functions.

A trip can be uploaded hours after it was ridden, so the phone's times are used when they are
plausible. A duration on the phone's clock is right even when that clock is wrong.
"""

from datetime import datetime, timedelta

MAX_UPLOAD_DELAY = timedelta(days=30)
MAX_DURATION = timedelta(days=7)


def resolve_start(phone_started_at: datetime, now: datetime) -> datetime:
    return phone_started_at if now - MAX_UPLOAD_DELAY <= phone_started_at <= now else now


def resolve_interval(
    started_at: datetime,
    phone_started_at: datetime | None,
    phone_ended_at: datetime | None,
    now: datetime,
) -> tuple[datetime, datetime]:
    """Return the start and end of a trip. The end is never in the future or before the start."""
    if phone_ended_at is None:
        return started_at, max(started_at, now)
    duration = phone_ended_at - (phone_started_at or started_at)
    if not timedelta(0) <= duration <= MAX_DURATION:
        return started_at, max(started_at, now)
    ended_at = min(started_at + duration, now)
    return ended_at - duration, ended_at
