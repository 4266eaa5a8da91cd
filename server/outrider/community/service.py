"""Publishes, edits and deletes community rides, and routes along them."""

from statistics import mode
from uuid import UUID

from outrider.community.models import CommunityRide
from outrider.community.queries import get_own_ride, get_visible_ride
from outrider.community.schemas import (
    CommunityRideCreate,
    CommunityRidePreview,
    CommunityRideUpdate,
    CommunityRouteQuery,
)
from outrider.database import apply_changes, db
from outrider.errors import ApiError
from outrider.geometry import (
    LatLon,
    decode_polyline,
    drop_line_start,
    encode_preview_polyline,
    get_length_m,
)
from outrider.places.towns import find_nearest_town
from outrider.riders.models import Rider
from outrider.routing.schemas import Route
from outrider.routing.service import match_track, route_along_line
from outrider.schemas import RouteMode
from outrider.trips.models import TripStatus
from outrider.trips.queries import get_trip
from outrider.trips.track import clean_track
from outrider.trips.track_points import load_track

HIDDEN_END_LENGTH_M = 500
MIN_RIDE_LENGTH_M = 500
REGION_SAMPLE_COUNT = 9


def preview_ride(rider: Rider, trip_id: UUID) -> CommunityRidePreview:
    """Return what publishing the trip would show. It stores nothing and needs no consent."""
    trip = get_trip(rider, trip_id)
    if trip.status is not TripStatus.ENDED:
        raise ApiError(409, "trip_active", "End this ride before you publish it.")
    # The track is cleaned first, so that drift in the driveway does not count towards the 500 m.
    line = strip_line_ends(clean_track(load_track(trip.id)))
    if get_length_m(line) < MIN_RIDE_LENGTH_M:
        raise ApiError(
            422,
            "trip_too_short",
            "This trip is too short to publish. We remove its first and last 500 m for your "
            "privacy, so it needs to be at least 1.5 km long.",
        )
    route = match_track(line)
    return CommunityRidePreview(
        polyline=route.polyline,
        distance_m=route.distance_m,
        duration_s=route.duration_s,
        bend_score=route.bend_score,
        bends=route.bends,
        region=find_main_region(line),
    )


def publish_ride(rider: Rider, data: CommunityRideCreate) -> CommunityRide:
    trip = get_trip(rider, data.trip_id)
    if not rider.consent_community:
        message = "Turn on “Allow publishing my rides” in Profile first."
        raise ApiError(403, "consent_required", message)
    preview = preview_ride(rider, trip.id)
    ride = CommunityRide(
        author=rider,
        title=data.title,
        description=data.description,
        is_public=data.is_public,
        route_mode=data.route_mode or trip.route_mode or RouteMode.FUN,
        preview_polyline=encode_preview_polyline(decode_polyline(preview.polyline)),
        **preview.model_dump(),
    )
    db.session.add(ride)
    db.session.commit()
    return ride


def update_ride(rider: Rider, ride_id: UUID, changes: CommunityRideUpdate) -> CommunityRide:
    ride = get_own_ride(rider, ride_id)
    apply_changes(ride, changes)
    db.session.commit()
    return ride


def delete_ride(rider: Rider, ride_id: UUID) -> None:
    db.session.delete(get_own_ride(rider, ride_id))
    db.session.commit()


def plan_ride_route(rider: Rider, ride_id: UUID, query: CommunityRouteQuery) -> Route:
    line = decode_polyline(get_visible_ride(rider, ride_id).polyline)
    return route_along_line(query.origin, line, query.heading, query.remaining_m)


def strip_line_ends(line: list[LatLon]) -> list[LatLon]:
    without_start = drop_line_start(line, HIDDEN_END_LENGTH_M)
    return drop_line_start(without_start[::-1], HIDDEN_END_LENGTH_M)[::-1]


def find_main_region(line: list[LatLon]) -> str:
    """Return the region in which most of `line` lies."""
    samples = line[:: max(len(line) // REGION_SAMPLE_COUNT, 1)]
    return mode(find_nearest_town(*position).region for position in samples)
