"""A copy of everything that the server holds about a rider."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer_group

from outrider.clock import get_utc_now
from outrider.community.models import CommunityRide
from outrider.community.queries import select_rides, serialize_ride_detail
from outrider.community.schemas import CommunityRideDetail
from outrider.contacts.schemas import ContactSchema
from outrider.contacts.service import list_contacts
from outrider.database import db
from outrider.incidents.queries import list_rider_incidents
from outrider.incidents.schemas import IncidentSchema
from outrider.riders.models import Rider
from outrider.riders.schemas import RiderSchema
from outrider.schemas import ResponseModel
from outrider.sharing.messages import list_share_messages
from outrider.sharing.schemas import ShareMessageSchema
from outrider.support.models import SupportMessage
from outrider.support.schemas import SupportMessageSchema
from outrider.trips.models import Trip
from outrider.trips.schemas import TripSchema
from outrider.trips.track_points import load_points_json

EXPORT_FORMAT_VERSION = 1


class ExportedPoint(ResponseModel):
    t: datetime
    lat: float
    lon: float
    accuracy_m: float


class ExportedTrip(TripSchema):
    share_messages: list[ShareMessageSchema]
    # Last, because `export_trip` replaces it.
    points: list[ExportedPoint]


class RiderExport(ResponseModel):
    format_version: int
    exported_at: datetime
    rider: RiderSchema
    contacts: list[ContactSchema]
    incidents: list[IncidentSchema]
    community_rides: list[CommunityRideDetail]
    support_messages: list[SupportMessageSchema]
    # Last, because `stream_export` appends to it.
    trips: list[ExportedTrip]


def stream_export(rider_id: UUID) -> Iterator[str]:
    """Yield the JSON of a RiderExport, one trip at a time: years of points exceed the memory."""
    rider = db.session.get_one(Rider, rider_id)
    trips = db.session.scalars(
        select(Trip).where(Trip.rider_id == rider_id).order_by(Trip.started_at)
    ).all()
    account_json = export_account(rider).model_dump_json()
    # Each commit returns the connection to the pool while a slow client reads.
    db.session.commit()
    yield account_json.removesuffix("]}")
    for index, trip in enumerate(trips):
        trip_json = export_trip(trip)
        db.session.commit()
        yield f",{trip_json}" if index else trip_json
    yield "]}"


def export_account(rider: Rider) -> RiderExport:
    rides = db.session.scalars(
        select_rides()
        .where(CommunityRide.author_id == rider.id)
        .order_by(CommunityRide.created_at)
        .options(undefer_group("geometry"))
    )
    support_messages = db.session.scalars(
        select(SupportMessage)
        .where(SupportMessage.rider_id == rider.id)
        .order_by(SupportMessage.created_at)
    )
    return RiderExport.model_validate(
        {
            "format_version": EXPORT_FORMAT_VERSION,
            "exported_at": get_utc_now(),
            "rider": rider,
            "contacts": list_contacts(rider.id),
            "incidents": list_rider_incidents(rider.id),
            "community_rides": [serialize_ride_detail(ride, rider) for ride in rides],
            "support_messages": support_messages.all(),
            "trips": [],
        }
    )


def export_trip(trip: Trip) -> str:
    """Return the JSON of an ExportedTrip. PostgreSQL writes its points, which is far faster."""
    fields = dict(TripSchema.model_validate(trip))
    fields.update(share_messages=list_share_messages(trip.id), points=[])
    trip_json = ExportedTrip.model_validate(fields).model_dump_json()
    return trip_json.removesuffix("[]}") + load_points_json(trip.id) + "}"
