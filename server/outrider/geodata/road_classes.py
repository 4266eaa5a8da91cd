"""The classes of road that a motorcycle may use, and the speed expected on a way."""

import re
from enum import IntFlag, auto
from typing import NamedTuple


class RoadFlag(IntFlag):
    THROUGH_ROAD = auto()
    RAMP = auto()
    RESIDENTIAL = auto()
    SERVICE = auto()
    ROUNDABOUT = auto()
    # Closed to motorcycles, or open only to some, such as residents.
    RESTRICTED = auto()


class RoadClass(NamedTuple):
    # Higher for a more important road.
    rank: int
    speed_kmh: float
    flags: RoadFlag


ROAD_CLASSES = {
    "motorway": RoadClass(7, 110, RoadFlag(0)),
    "trunk": RoadClass(6, 85, RoadFlag.THROUGH_ROAD),
    "primary": RoadClass(5, 70, RoadFlag.THROUGH_ROAD),
    "secondary": RoadClass(4, 65, RoadFlag.THROUGH_ROAD),
    "tertiary": RoadClass(3, 55, RoadFlag.THROUGH_ROAD),
    "unclassified": RoadClass(2, 40, RoadFlag.THROUGH_ROAD),
    "motorway_link": RoadClass(3, 60, RoadFlag.RAMP),
    "trunk_link": RoadClass(3, 50, RoadFlag.RAMP),
    "primary_link": RoadClass(2, 45, RoadFlag.RAMP),
    "secondary_link": RoadClass(2, 40, RoadFlag.RAMP),
    "tertiary_link": RoadClass(2, 35, RoadFlag.RAMP),
    "residential": RoadClass(1, 25, RoadFlag.RESIDENTIAL),
    "living_street": RoadClass(1, 10, RoadFlag.RESIDENTIAL),
    "service": RoadClass(0, 12, RoadFlag.SERVICE),
}

SPEED_LIMIT_FACTOR = 0.9
# A lane that carries the national limit of 90 km/h is still a lane.
MAX_CLASS_SPEED_FACTOR = 1.2
# The suffixes of implicit limits such as "FR:urban".
IMPLICIT_LIMITS_KMH = {
    "walk": 7,
    "living_street": 10,
    "urban": 50,
    "rural": 90,
    "trunk": 110,
    "motorway": 130,
    "none": 140,
}
KMH_PER_MPH = 1.609


def get_speed_kmh(road_class: RoadClass, maxspeed: str) -> float:
    limit_kmh = parse_speed_limit_kmh(maxspeed)
    if not limit_kmh:
        return road_class.speed_kmh
    return min(limit_kmh * SPEED_LIMIT_FACTOR, road_class.speed_kmh * MAX_CLASS_SPEED_FACTOR)


def parse_speed_limit_kmh(maxspeed: str) -> float | None:
    if number := re.search(r"[0-9]+", maxspeed):
        return int(number[0]) * (KMH_PER_MPH if "mph" in maxspeed else 1)
    return IMPLICIT_LIMITS_KMH.get(maxspeed.rpartition(":")[2])
