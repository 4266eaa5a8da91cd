"""Queries and responses of the routing endpoints."""

from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, WithJsonSchema
from pydantic_core import PydanticCustomError

from outrider.schemas import Latitude, Longitude, RequestModel, ResponseModel, RouteMode


def parse_coordinates(text: str) -> tuple[float, float]:
    try:
        lat, lon = (float(part) for part in text.split(","))
    except ValueError:
        raise PydanticCustomError(
            "coordinates_format", "Give a position as latitude,longitude, such as 43.74,7.42."
        ) from None
    if not (abs(lat) <= 90 and abs(lon) <= 180):
        raise PydanticCustomError(
            "coordinates_range", "Latitude runs from -90 to 90, and longitude from -180 to 180."
        )
    return lat, lon


Coordinates = Annotated[
    tuple[float, float],
    BeforeValidator(parse_coordinates),
    WithJsonSchema({"type": "string", "description": "lat,lon", "examples": ["43.74,7.42"]}),
]
Heading = Annotated[float, Field(ge=0, le=360, description="Degrees clockwise from north")]


class RoutesQuery(RequestModel):
    origin: Coordinates = Field(alias="from")
    destination: Coordinates = Field(alias="to")
    mode: RouteMode = RouteMode("fast")
    heading: Heading | None = None


class LookaheadQuery(RequestModel):
    lat: Latitude
    lon: Longitude
    heading: Heading


# A response holds hundreds of steps and bends, and a dataclass is quicker to create than a model.
@dataclass(slots=True)
class Step:
    """A manoeuvre. `type` and `modifier` are OSRM's strings."""

    type: str
    modifier: str | None
    exit: int | None
    name: str
    ref: str | None
    destinations: str | None
    rotary_name: str | None
    is_ferry: bool
    bearing_after: int
    lat: float
    lon: float
    offset_m: Annotated[float, Field(description="Distance along the polyline to the manoeuvre")]
    duration_s: Annotated[float, Field(description="Duration from this manoeuvre to the next")]


@dataclass(slots=True)
class Bend:
    """A stretch of the polyline with a radius below 150 m. `lat` and `lon` are its apex."""

    start_m: float
    end_m: float
    lat: float
    lon: float
    radius_m: Annotated[float, Field(description="The smallest radius in the bend")]
    direction: Literal["left", "right"]
    angle_deg: float


class Route(ResponseModel):
    name: str = Field(description="The main road, distinct among options; may be empty")
    polyline: str
    distance_m: int
    duration_s: int
    bend_score: int = Field(description="Percentage of the length with a radius below 150 m")
    steps: list[Step]
    bends: list[Bend]


class RouteOptions(ResponseModel):
    fastest_duration_s: int
    routes: list[Route] = Field(description="One to three options, the mode's winner first")


class LookaheadPath(ResponseModel):
    polyline: str
    bends: list[Bend]
