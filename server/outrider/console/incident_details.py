"""What the detail view shows beside the incident's own columns, and for how long."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select

from outrider.clock import get_utc_now
from outrider.contacts.models import Contact
from outrider.contacts.service import list_contacts
from outrider.database import db
from outrider.geodata.region import find_region
from outrider.geometry import encode_polyline, get_distance_m
from outrider.incidents.models import Incident, IncidentEvent, IncidentStatus
from outrider.incidents.movement import MOVEMENT_RADIUS_M, is_trusted
from outrider.incidents.queries import find_incident_trip
from outrider.incidents.states import can_dispatch
from outrider.trips.models import TrackPoint, Trip
from outrider.trips.track import simplify_trail

PERSONAL_DATA_PERIOD = timedelta(hours=24)
# The phone reports every 10 s.
SIGNAL_TIMEOUT = timedelta(seconds=30)
MAX_TRAIL_POINT_COUNT = 600


@dataclass(frozen=True)
class PositionReport:
    lat: float
    lon: float
    accuracy_m: float
    received_at: datetime
    distance_m: float
    # Whether both accuracies are good enough for distance_m to mean movement.
    is_trusted: bool
    # Whether rescuers should be given this position as well as the crash point.
    is_significant: bool


@dataclass(frozen=True)
class IncidentDetails:
    shows_phone_numbers: bool
    shows_medical_data: bool
    contacts: list[Contact]
    report: PositionReport | None
    has_moved: bool
    last_signal_at: datetime
    is_signal_lost: bool
    trail_polyline: str
    has_road_data: bool
    can_dispatch: bool


def load_incident_details(incident: Incident) -> IncidentDetails:
    now = get_utc_now()
    is_recent = incident.resolved_at is None or now - incident.resolved_at < PERSONAL_DATA_PERIOD
    needs_help = incident.resolved_at is None or (
        incident.status is IncidentStatus.RESCUE_SENT and is_recent
    )
    shows_phone_numbers = is_recent or incident.needs_acknowledgement
    # The desk stops following a rider who rides on, once it has acknowledged the cancellation.
    trip = find_incident_trip(incident) if needs_help or incident.needs_acknowledgement else None
    last_signal_at = incident.last_signal_at
    if trip is not None:
        last_signal_at = max(last_signal_at, trip.last_signal_at)
    region = find_region()
    return IncidentDetails(
        shows_phone_numbers=shows_phone_numbers,
        shows_medical_data=needs_help and incident.rider.consent_medical,
        contacts=list_contacts(incident.rider_id) if shows_phone_numbers else [],
        report=_get_position_report(incident),
        has_moved=incident.has_event(IncidentEvent.MOVED),
        last_signal_at=last_signal_at,
        is_signal_lost=needs_help and now - last_signal_at > SIGNAL_TIMEOUT,
        trail_polyline="" if trip is None else _load_trail_polyline(trip),
        has_road_data=region is not None and region.has_road_near(incident.lat, incident.lon),
        can_dispatch=can_dispatch(incident),
    )


def _get_position_report(incident: Incident) -> PositionReport | None:
    lat, lon, accuracy_m = incident.report_lat, incident.report_lon, incident.report_accuracy_m
    if lat is None or lon is None or accuracy_m is None or incident.report_received_at is None:
        return None
    distance_m = get_distance_m((incident.lat, incident.lon), (lat, lon))
    is_more_accurate = incident.accuracy_m - accuracy_m > MOVEMENT_RADIUS_M
    return PositionReport(
        lat=lat,
        lon=lon,
        accuracy_m=accuracy_m,
        received_at=incident.report_received_at,
        distance_m=distance_m,
        is_trusted=is_trusted(incident.accuracy_m, accuracy_m),
        is_significant=is_more_accurate or distance_m > max(MOVEMENT_RADIUS_M, accuracy_m),
    )


def _load_trail_polyline(trip: Trip) -> str:
    """Encode the end of the trail, without the timestamps and spacing that would reveal speed."""
    rows = db.session.execute(
        select(TrackPoint.lat, TrackPoint.lon)
        .where(TrackPoint.trip_id == trip.id)
        .order_by(TrackPoint.t.desc())
        .limit(MAX_TRAIL_POINT_COUNT)
    ).all()
    return encode_polyline(simplify_trail([(lat, lon) for lat, lon in reversed(rows)]))
