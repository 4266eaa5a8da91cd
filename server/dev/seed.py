"""Adds the sample data through the services that the API calls. It can run any number of times."""

from datetime import timedelta
from uuid import NAMESPACE_URL, uuid5

import click
from sqlalchemy import select

from dev.sample_data import (
    COMMUNITY_RIDERS,
    TEST_RIDER,
    TEST_RIDER_CONTACTS,
    SampleRider,
    SampleTrip,
)
from dev.tracks import sample_line
from outrider.clock import get_utc_now
from outrider.community.schemas import CommunityRideCreate
from outrider.community.service import publish_ride
from outrider.console.operators import add_operator
from outrider.contacts.schemas import ContactCreate
from outrider.contacts.service import create_contact
from outrider.database import db
from outrider.errors import ApiError
from outrider.geometry import decode_polyline
from outrider.riders.models import BloodType, Rider
from outrider.riders.schemas import RiderUpdate
from outrider.riders.service import ensure_rider, update_rider
from outrider.routing.service import plan_routes
from outrider.trips.models import Trip
from outrider.trips.schemas import TrackPointSchema, TripEnd, TripUpdate
from outrider.trips.service import add_points, end_trip, save_trip

RIDER_EMAIL = TEST_RIDER.email
OPERATOR_EMAIL = "operator@example.com"


def seed_database() -> None:
    add_operator(OPERATOR_EMAIL, "Noor Haddad (sample)")
    for sample_rider in (TEST_RIDER, *COMMUNITY_RIDERS):
        rider = db.session.scalar(select(Rider).where(Rider.email == sample_rider.email))
        rider = rider or seed_rider(sample_rider)
        for sample_trip in sample_rider.trips:
            try:
                seed_trip(rider, sample_trip)
            except ApiError as error:  # GEODATA_DIR names a region without these roads.
                click.echo(f"Skipped a sample trip of {rider.email}: {error.code}", err=True)


def seed_rider(sample: SampleRider) -> Rider:
    profile = RiderUpdate(
        display_name=sample.name, phone_e164=sample.phone_e164, consent_community=True
    )
    rider = update_rider(ensure_rider(sample.email), profile)
    if sample is TEST_RIDER:
        medical_data = RiderUpdate(
            blood_type=BloodType.O_POSITIVE,
            medical_notes="Allergic to penicillin. Asthma, inhaler in left pocket.",
            consent_medical=True,
        )
        update_rider(rider, medical_data)
        for name, phone_e164 in TEST_RIDER_CONTACTS:
            create_contact(rider, ContactCreate(name=name, phone_e164=phone_e164))
    return rider


def seed_trip(rider: Rider, sample: SampleTrip) -> None:
    trip_id = uuid5(NAMESPACE_URL, f"{rider.email}/{sample.age_days}")
    if db.session.get(Trip, trip_id):
        return
    route = plan_routes(sample.origin, sample.destination, sample.mode).routes[0]
    positions = sample_line(decode_polyline(route.polyline), route.distance_m / route.duration_s)
    # The minutes only vary the time of day.
    started_at = get_utc_now() - timedelta(days=sample.age_days, minutes=sample.age_days * 53)
    points = [
        TrackPointSchema(t=started_at + timedelta(seconds=index), lat=lat, lon=lon, accuracy_m=5)
        for index, (lat, lon) in enumerate(positions)
    ]
    plan = TripUpdate(
        started_at=started_at,
        route_mode=sample.mode,
        destination_lat=sample.destination[0],
        destination_lon=sample.destination[1],
    )
    save_trip(rider, trip_id, plan)
    add_points(rider.id, trip_id, points)
    end_trip(rider, trip_id, TripEnd(ended_at=points[-1].t, has_arrived=True))
    if sample.title:
        ride = publish_ride(
            rider,
            CommunityRideCreate(
                trip_id=trip_id, title=sample.title, description=sample.description
            ),
        )
        ride.created_at = points[-1].t
        db.session.commit()
