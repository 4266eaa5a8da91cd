"""Reads a rider's trips."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Interval, func, select, type_coerce

from outrider.database import db
from outrider.errors import NotFoundError
from outrider.geometry import encode_polyline
from outrider.pagination import Page, PageQuery, fetch_page
from outrider.riders.models import Rider
from outrider.sharing.messages import list_share_messages
from outrider.trips.distance import measure_distance_m
from outrider.trips.models import Trip, TripStatus
from outrider.trips.schemas import TripDetail, TripSchema, TripTotals
from outrider.trips.track import drop_inaccurate_fixes, get_positions
from outrider.trips.track_points import load_track


def get_trip(rider: Rider, trip_id: UUID) -> Trip:
    trip = db.session.get(Trip, trip_id)
    if trip is None or trip.rider_id != rider.id:
        raise NotFoundError("trip")
    return trip


def get_trip_detail(rider: Rider, trip_id: UUID) -> TripDetail:
    trip = get_trip(rider, trip_id)
    track = load_track(trip.id)
    fields = dict(TripSchema.model_validate(trip))
    if trip.status is TripStatus.ACTIVE:
        fields["distance_m"] = round(measure_distance_m(track))
    fields["polyline"] = encode_polyline(get_positions(drop_inaccurate_fixes(track)))
    fields["share_messages"] = list_share_messages(trip.id)
    return TripDetail.model_validate(fields)


def list_ended_trips(rider: Rider, query: PageQuery) -> Page[Trip]:
    statement = select(Trip).where(Trip.rider_id == rider.id, Trip.status == TripStatus.ENDED)
    return fetch_page(statement, Trip.started_at, Trip.id, query)


def get_trip_totals(rider: Rider, since: datetime | None) -> TripTotals:
    statement = select(
        func.count(),
        func.sum(Trip.distance_m),
        func.sum(type_coerce(Trip.ended_at - Trip.started_at, Interval)),
    ).where(Trip.rider_id == rider.id, Trip.status == TripStatus.ENDED)
    if since:
        statement = statement.where(Trip.started_at >= since)
    trip_count, distance_m, duration = db.session.execute(statement).one()
    return TripTotals(
        trip_count=trip_count,
        distance_m=distance_m or 0,
        duration_s=round((duration or timedelta()).total_seconds()),
    )
