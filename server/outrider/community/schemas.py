from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from outrider.pagination import PageQuery
from outrider.routing.schemas import Bend, Coordinates, Heading
from outrider.schemas import (
    MULTI_LINE,
    SINGLE_LINE,
    RequestModel,
    ResponseModel,
    RouteMode,
    make_omittable_field,
)

Title = Annotated[str, Field(min_length=3, max_length=80), SINGLE_LINE]
Description = Annotated[str, Field(max_length=1000), MULTI_LINE]
DistanceFilter = Annotated[int, Field(ge=0, le=100_000_000)]


class CommunityRideQuery(PageQuery):
    region: Annotated[str, Field(max_length=100), SINGLE_LINE] | None = None
    mode: RouteMode | None = None
    min_distance_m: DistanceFilter | None = None
    max_distance_m: DistanceFilter | None = None
    mine: bool = False


class CommunityRouteQuery(RequestModel):
    origin: Coordinates = Field(alias="from")
    heading: Heading | None = None
    remaining_m: float | None = Field(default=None, ge=0)


class CommunityRidePreviewRequest(RequestModel):
    trip_id: UUID


class CommunityRideCreate(RequestModel):
    trip_id: UUID
    title: Title
    description: Description = ""
    is_public: bool = True
    route_mode: RouteMode | None = Field(
        default=None, description="Defaults to the trip's mode, or to fun when it has none"
    )


class CommunityRideUpdate(RequestModel):
    title: Title = make_omittable_field()
    description: Description = make_omittable_field()
    is_public: bool = make_omittable_field()
    route_mode: RouteMode = make_omittable_field()


class CommunityRidePreview(ResponseModel):
    polyline: str
    distance_m: int
    duration_s: int
    bend_score: int
    bends: list[Bend]
    region: str


class CommunityRideSchema(ResponseModel):
    id: UUID
    title: str
    description: str
    author_name: str
    is_mine: bool
    route_mode: RouteMode
    preview_polyline: str
    distance_m: int
    duration_s: int
    bend_score: int
    region: str
    is_public: bool
    created_at: datetime


class CommunityRideDetail(CommunityRideSchema):
    polyline: str
    bends: list[Bend]


class CommunityRidePage(ResponseModel):
    items: list[CommunityRideSchema]
    next_cursor: str | None


class RegionList(ResponseModel):
    items: list[str]
