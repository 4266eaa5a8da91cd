"""What the views and the community rides call. Positions are (lat, lon) pairs."""

from collections.abc import Sequence

from outrider.routing.schemas import LookaheadPath, Route, RouteOptions
from outrider.schemas import RouteMode

Position = tuple[float, float]


def plan_routes(
    origin: Position, destination: Position, mode: RouteMode, heading: float | None = None
) -> RouteOptions:
    raise NotImplementedError


def find_lookahead_path(position: Position, heading: float) -> LookaheadPath:
    raise NotImplementedError


def match_track(points: Sequence[Position]) -> Route:
    raise NotImplementedError


def route_along_line(
    origin: Position,
    line: Sequence[Position],
    heading: float | None = None,
    remaining_m: float | None = None,
) -> Route:
    raise NotImplementedError
