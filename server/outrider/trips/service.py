"""Starts, extends, ends and deletes trips. The phone retries, so every change is idempotent."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.errors import ApiError, NotFoundError
from outrider.geometry import LatLon, encode_preview_polyline
from outrider.incidents.queries import has_unresolved_incident
from outrider.places.reverse import find_locality
from outrider.riders.models import Rider
from outrider.sharing.schemas import SharedPosition
from outrider.sharing.service import (
    publish_share_position,
    publish_share_revocation,
    publish_share_update,
)
from outrider.trips.distance import measure_distance_m
from outrider.trips.models import Trip, TripStatus
from outrider.trips.schemas import TrackPointSchema, TripEnd, TripUpdate
from outrider.trips.times import resolve_interval, resolve_start
from outrider.trips.track import clean_track
from outrider.trips.track_points import insert_points, load_track

SHARE_LIFETIME_AFTER_END = timedelta(hours=24)
STALE_TRIP_AGE = timedelta(hours=24)
MAX_DISTANCE_M = 2**31 - 1
PLAN_FIELDS = {"route_mode", "destination_lat", "destination_lon"}
# Built once, because it runs for every position upload. It locks the trip until the commit.
RECORD_SIGNAL = (
    update(Trip)
    .where(Trip.id == bindparam("trip_id"), Trip.rider_id == bindparam("owner_id"))
    .values(last_signal_at=bindparam("now"))
    .returning(Trip.status, Trip.share_token)
)


def save_trip(rider: Rider, trip_id: UUID, data: TripUpdate) -> Trip:
    # With this lock, a concurrent request that turns sharing off revokes the token set here.
    is_sharing_on = db.session.scalar(
        select(Rider.share_default).where(Rider.id == rider.id).with_for_update(read=True)
    )
    db.session.execute(insert(Trip).values(id=trip_id, rider_id=rider.id).on_conflict_do_nothing())
    trip = lock_trip(rider.id, trip_id)
    if data.started_at and trip.phone_started_at is None and trip.status is TripStatus.ACTIVE:
        trip.phone_started_at = data.started_at
        trip.started_at = resolve_start(data.started_at, trip.started_at)
    for name in PLAN_FIELDS & data.model_fields_set:
        setattr(trip, name, getattr(data, name))
    previous_token = trip.share_token
    if "share_token" in data.model_fields_set:
        # With sharing off, the token is dropped. A refusal would also lose the trip.
        set_share_token(trip, data.share_token if is_sharing_on else None)
    db.session.commit()
    if previous_token and previous_token != trip.share_token:
        publish_share_revocation(previous_token)
    return trip


def add_points(rider_id: UUID, trip_id: UUID, points: Sequence[TrackPointSchema]) -> None:
    """Store `points`, also after the end of the trip, and pass the newest to its contacts."""
    parameters = {"trip_id": trip_id, "owner_id": rider_id, "now": get_utc_now()}
    row = db.session.connection().execute(RECORD_SIGNAL, parameters).first()
    if row is None:
        raise NotFoundError("trip")
    insert_points(trip_id, points)
    if row.status is TripStatus.ENDED:
        summarize_track(lock_trip(rider_id, trip_id))
    db.session.commit()
    if points and row.share_token and row.status is TripStatus.ACTIVE:
        newest_point = max(points, key=lambda point: point.t)
        publish_share_position(row.share_token, SharedPosition.model_validate(newest_point))


def end_trip(rider: Rider, trip_id: UUID, data: TripEnd) -> Trip:
    trip = lock_trip(rider.id, trip_id)
    # The phone's report also corrects the estimate of `end_stale_trips`.
    if trip.status is TripStatus.ACTIVE or trip.phone_started_at is not None:
        check_no_unresolved_incident(trip)
        trip.has_arrived = data.has_arrived
        trip.started_at, ended_at = resolve_interval(
            trip.started_at, trip.phone_started_at, data.ended_at, get_utc_now()
        )
        trip.phone_started_at = None
        mark_ended(trip, ended_at)
    db.session.commit()
    publish_share_update(trip)
    return trip


def end_stale_trips() -> None:
    """End each trip that has sent nothing for 24 h and has no unresolved incident."""
    is_stale = (Trip.status == TripStatus.ACTIVE) & (
        Trip.last_signal_at <= get_utc_now() - STALE_TRIP_AGE
    )
    for trip_id in db.session.scalars(select(Trip.id).where(is_stale)).all():
        trip = db.session.scalar(select(Trip).where(Trip.id == trip_id, is_stale).with_for_update())
        if trip is None or has_unresolved_incident(trip_id=trip_id):
            db.session.rollback()
            continue
        mark_ended(trip, max(trip.started_at, trip.last_signal_at))
        db.session.commit()
        publish_share_update(trip)


def delete_trip(rider: Rider, trip_id: UUID) -> None:
    trip = lock_trip(rider.id, trip_id)
    check_no_unresolved_incident(trip)
    db.session.delete(trip)
    db.session.commit()
    if trip.share_token:
        publish_share_revocation(trip.share_token)


def revoke_share_tokens(rider: Rider) -> list[str]:
    """Revoke every link of `rider`, without a commit, and return the tokens."""
    is_shared = (Trip.rider_id == rider.id) & Trip.share_token.is_not(None)
    tokens = db.session.scalars(select(Trip.share_token).where(is_shared)).all()
    db.session.execute(
        update(Trip).where(is_shared).values(share_token=None, share_expires_at=None)
    )
    return [token for token in tokens if token]


def lock_trip(rider_id: UUID, trip_id: UUID) -> Trip:
    trip = db.session.scalar(
        select(Trip).where(Trip.id == trip_id, Trip.rider_id == rider_id).with_for_update(),
        execution_options={"populate_existing": True},
    )
    if trip is None:
        raise NotFoundError("trip")
    return trip


def check_no_unresolved_incident(trip: Trip) -> None:
    if has_unresolved_incident(trip_id=trip.id):
        message = "This ride has a crash alert in progress. Cancel the alert first."
        raise ApiError(409, "incident_unresolved", message)


def set_share_token(trip: Trip, token: str | None) -> None:
    trip.share_token = token
    update_share_expiry(trip)
    try:
        db.session.flush()
    except IntegrityError:  # The unique constraint on share_token.
        message = "This link can’t be used. Share the ride again."
        raise ApiError(409, "share_token_taken", message) from None


def update_share_expiry(trip: Trip) -> None:
    if trip.share_token and trip.ended_at:
        trip.share_expires_at = trip.ended_at + SHARE_LIFETIME_AFTER_END
    else:
        trip.share_expires_at = None


def mark_ended(trip: Trip, ended_at: datetime) -> None:
    trip.status = TripStatus.ENDED
    trip.ended_at = ended_at
    update_share_expiry(trip)
    summarize_track(trip)


def summarize_track(trip: Trip) -> None:
    track = load_track(trip.id)
    line = clean_track(track)
    trip.distance_m = min(round(measure_distance_m(track)), MAX_DISTANCE_M)
    trip.preview_polyline = encode_preview_polyline(line)
    if line:
        trip.start_label = find_town_name(line[0])
        trip.end_label = find_town_name(line[-1])


def find_town_name(position: LatLon) -> str | None:
    town = find_locality(*position).town
    return town.name if town else None
