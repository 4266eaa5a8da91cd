"""What a share link shows, and the events that keep its page current."""

import re

from sqlalchemy import or_, select

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.geometry import encode_polyline
from outrider.incidents.models import ESCALATED_STATUSES, Incident, IncidentStatus
from outrider.incidents.queries import find_latest_incident
from outrider.live.publishing import publish_event
from outrider.live.rooms import get_share_room
from outrider.riders.models import Rider
from outrider.sharing.schemas import (
    SHARE_TOKEN_PATTERN,
    SharedIncident,
    SharedPosition,
    ShareState,
    ShareStatus,
)
from outrider.trips.distance import measure_distance_m
from outrider.trips.models import Trip, TripStatus
from outrider.trips.track import clean_track, simplify_trail
from outrider.trips.track_points import find_latest_point, load_track

NO_SIGNAL_AGE_S = 60
ALERT_STATUSES = (*ESCALATED_STATUSES, IncidentStatus.RESCUE_SENT)


def find_shared_trip(token: str) -> Trip | None:
    """Return None alike for an expired, a revoked and an unknown token."""
    if not re.fullmatch(SHARE_TOKEN_PATTERN, token):
        return None
    is_unexpired = or_(Trip.share_expires_at.is_(None), Trip.share_expires_at > get_utc_now())
    return db.session.scalar(select(Trip).where(Trip.share_token == token, is_unexpired))


def get_share_state(token: str) -> ShareState:
    trip = find_shared_trip(token)
    if trip is None:
        return ShareState(status=ShareStatus.UNAVAILABLE)
    rider_name = db.session.get_one(Rider, trip.rider_id).public_name
    incident = find_alert_incident(trip)
    status = get_share_status(trip, incident)
    if trip.status is TripStatus.ENDED:
        return ShareState(status=status, rider_name=rider_name, ended_at=trip.ended_at)

    track = load_track(trip.id)
    position = find_latest_point(trip.id) or incident
    last_signal_at = max(trip.last_signal_at, (incident or trip).last_signal_at)
    return ShareState(
        status=status,
        rider_name=rider_name,
        started_at=trip.started_at,
        distance_m=round(measure_distance_m(track)),
        position=SharedPosition.model_validate(position) if position else None,
        trail=encode_polyline(simplify_trail(clean_track(track))),
        last_update_age_s=(get_utc_now() - last_signal_at).total_seconds(),
        incident=SharedIncident.model_validate(incident) if incident else None,
    )


def find_alert_incident(trip: Trip) -> Incident | None:
    incident = find_latest_incident(trip)
    return incident if incident and incident.status in ALERT_STATUSES else None


def get_share_status(trip: Trip, incident: Incident | None) -> ShareStatus:
    if trip.status is TripStatus.ENDED:
        return ShareStatus.ARRIVED if trip.has_arrived else ShareStatus.ENDED
    if incident:
        return ShareStatus.INCIDENT
    if (get_utc_now() - trip.last_signal_at).total_seconds() >= NO_SIGNAL_AGE_S:
        return ShareStatus.NO_SIGNAL
    return ShareStatus.RIDING


def publish_share_position(token: str, position: SharedPosition) -> None:
    publish_event("trip:position", position.model_dump(), get_share_room(token))


def publish_share_update(trip: Trip) -> None:
    """Tell open contact pages the current status of the trip."""
    if trip.share_token:
        publish_share_status(trip.share_token, get_share_status(trip, find_alert_incident(trip)))


def publish_share_revocation(token: str) -> None:
    publish_share_status(token, ShareStatus.UNAVAILABLE)


def publish_share_status(token: str, status: ShareStatus) -> None:
    publish_event("incident:update", {"status": status.value}, get_share_room(token))
