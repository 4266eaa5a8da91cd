"""What goes into the routing engine and comes out of it."""

from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

from outrider.geodata.lines import Floats, Integers
from outrider.geometry import LatLon


class Dataset(StrEnum):
    # Minimises the duration.
    DURATION = "duration"
    # Minimises a cost that favours bends. Its durations equal those of DURATION.
    BEND = "bend"
    # Has the costs, and so the paths, of BEND, but each metre of bend adds to its durations.
    # The difference of their duration tables is a table of bend lengths.
    BEND_LENGTH = "bend-length"


BEND_LENGTH_S_PER_M = 1.0


class NoPathError(Exception):
    """No road lies within a waypoint's radius, or no path connects the waypoints."""


class Waypoint(NamedTuple):
    position: LatLon
    # The direction of travel. None allows both.
    bearing: float | None = None
    # None snaps to a road at any distance.
    radius_m: float | None = None


@dataclass(frozen=True)
class RoadPath:
    """The first and last segments are partial: their outer nodes lie beyond the path's ends."""

    node_ids: Integers  # (n + 1,)
    lengths_m: Floats  # (n,)
    duration_s: float


class Manoeuvre(NamedTuple):
    type: str
    modifier: str | None
    exit: int | None
    name: str
    ref: str | None
    destinations: str | None
    rotary_name: str | None
    is_ferry: bool
    bearing_after: int
    position: LatLon
    # Both run to the next manoeuvre.
    distance_m: float
    duration_s: float


@dataclass(frozen=True)
class Directions:
    path: RoadPath
    line: Floats  # (n + 1, 2)
    manoeuvres: list[Manoeuvre]


class Table(NamedTuple):
    """Rows are sources and columns are destinations. Infinite where no path exists."""

    durations_s: Floats
    distances_m: Floats
