"""Reads the community rides that a rider may see."""

from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import contains_eager

from outrider.community.models import CommunityRide
from outrider.community.schemas import (
    CommunityRideDetail,
    CommunityRidePage,
    CommunityRideQuery,
    CommunityRideSchema,
)
from outrider.database import db
from outrider.errors import NotFoundError
from outrider.pagination import fetch_page
from outrider.riders.models import Rider

# Consent is read at query time, so withdrawing it hides the author's rides at once.
IS_LISTED = and_(CommunityRide.is_public, Rider.consent_community)
RIDE_COLUMN_FIELDS = CommunityRideSchema.model_fields.keys() - {"author_name", "is_mine"}


def list_rides(rider: Rider, query: CommunityRideQuery) -> CommunityRidePage:
    statement = select_rides().where(
        CommunityRide.author_id == rider.id if query.mine else IS_LISTED
    )
    if query.region:
        statement = statement.where(CommunityRide.region == query.region)
    if query.mode:
        statement = statement.where(CommunityRide.route_mode == query.mode)
    if query.min_distance_m is not None:
        statement = statement.where(CommunityRide.distance_m >= query.min_distance_m)
    if query.max_distance_m is not None:
        statement = statement.where(CommunityRide.distance_m <= query.max_distance_m)
    page = fetch_page(statement, CommunityRide.created_at, CommunityRide.id, query)
    items = [serialize_ride(ride, rider) for ride in page.items]
    return CommunityRidePage(items=items, next_cursor=page.next_cursor)


def list_regions() -> list[str]:
    """Return the regions that have a listed ride, with one index probe per region."""
    first_region = (
        select(CommunityRide.region)
        .join(Rider)
        .where(IS_LISTED)
        .order_by(CommunityRide.region)
        .limit(1)
    )
    regions = select(first_region.scalar_subquery().label("name")).cte(recursive=True)
    next_region = first_region.where(CommunityRide.region > regions.c.name).scalar_subquery()
    regions = regions.union_all(select(next_region).where(regions.c.name.is_not(None)))
    return list(db.session.scalars(select(regions.c.name).where(regions.c.name.is_not(None))))


def get_visible_ride(rider: Rider, ride_id: UUID) -> CommunityRide:
    is_visible = or_(CommunityRide.author_id == rider.id, IS_LISTED)
    ride = db.session.scalar(select_rides().where(CommunityRide.id == ride_id, is_visible))
    if ride is None:
        raise NotFoundError("ride")
    return ride


def get_own_ride(rider: Rider, ride_id: UUID) -> CommunityRide:
    ride = get_visible_ride(rider, ride_id)
    if ride.author_id != rider.id:
        raise NotFoundError("ride")
    return ride


def select_rides() -> Select[CommunityRide]:
    return select(CommunityRide).join(Rider).options(contains_eager(CommunityRide.author))


def serialize_ride(ride: CommunityRide, viewer: Rider) -> CommunityRideSchema:
    return CommunityRideSchema(
        author_name=ride.author.public_name,
        is_mine=ride.author_id == viewer.id,
        **{name: getattr(ride, name) for name in RIDE_COLUMN_FIELDS},
    )


def serialize_ride_detail(ride: CommunityRide, viewer: Rider) -> CommunityRideDetail:
    fields = dict(serialize_ride(ride, viewer), polyline=ride.polyline, bends=ride.bends)
    return CommunityRideDetail.model_validate(fields)
