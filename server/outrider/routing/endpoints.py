"""Checks the ends of a route and puts them on the road network."""

from outrider.errors import ApiError
from outrider.geodata.engine_types import Waypoint
from outrider.geodata.region import MAX_ROAD_DISTANCE_M, Region
from outrider.geometry import LatLon, get_distance_m

MAX_ENDPOINT_DISTANCE_M = 500_000
MIN_ENDPOINT_DISTANCE_M = 10
# A heading counts only if a road this near runs that way.
HEADING_RADIUS_M = 40
DESCRIPTIONS_BY_FIELD = {"from": "your start point", "to": "this destination"}


def create_no_route_error() -> ApiError:
    return ApiError(422, "no_route", "No road open to motorcycles connects these two points.")


def check_within_reach(origin: LatLon, destination: LatLon) -> None:
    if get_distance_m(origin, destination) > MAX_ENDPOINT_DISTANCE_M:
        message = "These points are more than 500 km apart. Plan the ride in shorter stages."
        raise ApiError(422, "too_far", message)


def check_endpoints_differ(distance_m: float) -> None:
    if distance_m < MIN_ENDPOINT_DISTANCE_M:
        raise ApiError(422, "same_endpoints", "The start and the destination are the same place.")


def resolve_endpoints(
    region: Region, origin: LatLon, destination: LatLon, heading: float | None
) -> tuple[Waypoint, Waypoint]:
    check_within_reach(origin, destination)
    start_position = _snap_position(region, origin, "from")
    end_position = _snap_position(region, destination, "to")
    check_endpoints_differ(get_distance_m(start_position, end_position))
    return _orient_start(region, origin, heading), Waypoint(destination, None, MAX_ROAD_DISTANCE_M)


def resolve_start(region: Region, origin: LatLon, heading: float | None) -> Waypoint:
    _snap_position(region, origin, "from")
    return _orient_start(region, origin, heading)


def _orient_start(region: Region, origin: LatLon, heading: float | None) -> Waypoint:
    if heading is not None and region.engine.snap(Waypoint(origin, heading, HEADING_RADIUS_M)):
        return Waypoint(origin, heading, MAX_ROAD_DISTANCE_M)
    return Waypoint(origin, None, MAX_ROAD_DISTANCE_M)


def _snap_position(region: Region, position: LatLon, field: str) -> LatLon:
    snapped = region.engine.snap(Waypoint(position, radius_m=MAX_ROAD_DISTANCE_M))
    if snapped is None:
        message = f"There is no road data near {DESCRIPTIONS_BY_FIELD[field]}."
        raise ApiError(422, "no_road_data", message, {field: message})
    return snapped
