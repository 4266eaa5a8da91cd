import enum
from typing import Self

from pydantic import Field, model_validator

from outrider.schemas import Latitude, Longitude, RequestModel, ResponseModel

# Long enough for a pasted map link.
MAX_QUERY_LENGTH = 500


class PlaceKind(enum.StrEnum):
    TOWN = "town"
    STREET = "street"
    PASS = "pass"
    FUEL = "fuel"
    LANDMARK = "landmark"
    COORDINATES = "coordinates"


class PlaceQuery(RequestModel):
    q: str = Field(max_length=MAX_QUERY_LENGTH, description="A name, its prefix, or coordinates.")
    lat: Latitude | None = Field(None, description="With `lon`, ranks nearby places higher.")
    lon: Longitude | None = None

    @model_validator(mode="after")
    def require_complete_position(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self


class Place(ResponseModel):
    name: str
    detail: str
    kind: PlaceKind
    lat: float
    lon: float
    has_road_data: bool


class PlaceList(ResponseModel):
    items: list[Place]


class ReverseQuery(RequestModel):
    lat: Latitude
    lon: Longitude


class PlaceDescription(ResponseModel):
    label: str = Field(description="One line that an operator can read to an ambulance.")
    road: str | None
    town: str | None
    region: str | None
    country: str | None
