"""Functions that commit a row with valid defaults. Keyword arguments set its columns."""

import secrets
from datetime import timedelta
from uuid import uuid4

from outrider.auth.sessions import create_session
from outrider.clock import get_utc_now
from outrider.community.models import CommunityRide
from outrider.contacts.models import Contact
from outrider.database import db
from outrider.geometry import METRES_PER_DEGREE, encode_polyline
from outrider.incidents.schemas import IncidentCreate
from outrider.incidents.service import create_incident
from outrider.riders.models import Rider
from outrider.schemas import RouteMode
from outrider.support.models import SupportMessage
from outrider.trips.models import Trip, TripStatus
from outrider.trips.schemas import TrackPointSchema
from outrider.trips.track_points import insert_points

LA_TURBIE = (43.7453, 7.4010)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_rider(**columns):
    defaults = {
        "email": f"rider-{secrets.token_hex(4)}@example.com",
        "display_name": "Camille Roux",
        "phone_e164": "+33639981248",
    }
    return save_row(Rider(**defaults | columns))


def create_token(rider):
    return create_session(rider).token


def create_auth_headers(rider):
    return {"Authorization": f"Bearer {create_token(rider)}"}


def create_contact(rider, **columns):
    defaults = {"name": "Léa Moreau", "phone_e164": "+33639981234"}
    return save_row(Contact(rider_id=rider.id, **defaults | columns))


def create_share_token():
    return secrets.token_hex(16)


def create_trip(rider, **columns):
    return save_row(Trip(rider_id=rider.id, **{"id": uuid4()} | columns))


def create_ended_trip(rider, **columns):
    started_at = columns.pop("started_at", get_utc_now() - timedelta(hours=1))
    defaults = {"started_at": started_at, "ended_at": started_at + timedelta(minutes=30)}
    return create_trip(rider, status=TripStatus.ENDED, **defaults | columns)


def build_northbound_line(point_count, step_m=20, start=LA_TURBIE):
    step_deg = step_m / METRES_PER_DEGREE
    return [(start[0] + index * step_deg, start[1]) for index in range(point_count)]


def build_points(line, started_at=None, interval_s=1):
    """Return the JSON track points of a rider who passes each position of `line`."""
    started_at = started_at or get_utc_now() - timedelta(seconds=len(line) * interval_s)
    return [
        {
            "t": (started_at + timedelta(seconds=index * interval_s)).isoformat(),
            "lat": lat,
            "lon": lon,
            "accuracy_m": 5,
        }
        for index, (lat, lon) in enumerate(line)
    ]


def create_track(trip, line, interval_s=1):
    points = build_points(line, trip.started_at, interval_s)
    insert_points(trip.id, [TrackPointSchema.model_validate(point) for point in points])
    db.session.commit()


def create_community_ride(author, **columns):
    polyline = encode_polyline(build_northbound_line(3, step_m=1000))
    defaults = {
        "title": "Grande Corniche",
        "description": "",
        "route_mode": RouteMode.FUN,
        "distance_m": 2000,
        "duration_s": 150,
        "bend_score": 40,
        "region": "Provence-Alpes-Côte d'Azur",
        "is_public": True,
        "polyline": polyline,
        "preview_polyline": polyline,
        "bends": [],
    }
    return save_row(CommunityRide(author_id=author.id, **defaults | columns))


def create_support_message(rider, **columns):
    defaults = {"subject": "Intercom", "body": "The warnings are quiet."}
    return save_row(SupportMessage(rider_id=rider.id, **defaults | columns))


def report_crash(rider, trip, elapsed_s=60):
    """Create an incident as the phone does. After 60 s its countdown is over."""
    report = IncidentCreate(
        trip_id=trip.id, lat=43.75, lon=7.41, accuracy_m=8, peak_g=6, elapsed_s=elapsed_s
    )
    return create_incident(rider, uuid4(), report)
