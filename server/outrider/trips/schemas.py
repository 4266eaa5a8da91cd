from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from outrider.schemas import Latitude, Longitude, RequestModel, ResponseModel, RouteMode, Timestamp
from outrider.sharing.schemas import ShareMessageSchema, ShareToken
from outrider.trips.models import TripStatus

MAX_BATCH_SIZE = 500


class TripUpdate(RequestModel):
    """An omitted field keeps its value. A null `share_token` revokes the link."""

    started_at: Timestamp | None = None
    route_mode: RouteMode | None = None
    destination_lat: Latitude | None = None
    destination_lon: Longitude | None = None
    share_token: ShareToken | None = None

    @model_validator(mode="after")
    def check_destination(self) -> Self:
        if (self.destination_lat is None) != (self.destination_lon is None):
            raise ValueError("destination_lat and destination_lon must be given together")
        return self


class TripEnd(RequestModel):
    ended_at: Timestamp | None = None
    has_arrived: bool = False


class TrackPointSchema(RequestModel):
    t: Timestamp
    lat: Latitude
    lon: Longitude
    accuracy_m: float = Field(ge=0)


class TrackPointBatch(RequestModel):
    points: Annotated[list[TrackPointSchema], Field(max_length=MAX_BATCH_SIZE)]


class TripSchema(ResponseModel):
    id: UUID
    status: TripStatus
    started_at: datetime
    ended_at: datetime | None
    route_mode: RouteMode | None
    destination_lat: float | None
    destination_lon: float | None
    distance_m: int
    share_token: str | None
    share_expires_at: datetime | None
    has_arrived: bool
    start_label: str | None
    end_label: str | None
    preview_polyline: str


class TripDetail(TripSchema):
    polyline: str
    share_messages: list[ShareMessageSchema]


class TripPage(ResponseModel):
    items: list[TripSchema]
    next_cursor: str | None


class TripTotalsQuery(RequestModel):
    since: Timestamp | None = None


class TripTotals(ResponseModel):
    trip_count: int
    distance_m: int
    duration_s: int
