from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from outrider.auth.guards import get_current_rider, get_rider_key, rider_auth
from outrider.community import queries, service
from outrider.community.schemas import (
    CommunityRideCreate,
    CommunityRideDetail,
    CommunityRidePage,
    CommunityRidePreview,
    CommunityRidePreviewRequest,
    CommunityRideQuery,
    CommunityRideUpdate,
    CommunityRouteQuery,
    RegionList,
)
from outrider.config import get_settings
from outrider.rate_limits import limiter
from outrider.routing.schemas import Route

blueprint = APIBlueprint("community", __name__, url_prefix="/community-rides")

publishing_limit = limiter.shared_limit(
    lambda: get_settings().rate_limit_publishing, scope="publishing", key_func=get_rider_key
)


@blueprint.get("")
@blueprint.auth_required(rider_auth)
@blueprint.input(CommunityRideQuery, location="query")
@blueprint.output(CommunityRidePage)
def list_rides(query_data: CommunityRideQuery) -> CommunityRidePage:
    """List public rides, or with `mine` all the rider's own, newest first."""
    return queries.list_rides(get_current_rider(), query_data)


@blueprint.get("/regions")
@blueprint.auth_required(rider_auth)
@blueprint.output(RegionList)
def list_regions() -> RegionList:
    """List the regions that have a public ride."""
    return RegionList(items=queries.list_regions())


@blueprint.post("/preview")
@blueprint.auth_required(rider_auth)
@blueprint.input(CommunityRidePreviewRequest)
@blueprint.output(CommunityRidePreview)
@blueprint.doc(responses=[404, 409, 429, 503])
@publishing_limit
def preview_ride(json_data: CommunityRidePreviewRequest) -> CommunityRidePreview:
    """Show a trip as it would be published: without its first and last 500 m, map-matched."""
    return service.preview_ride(get_current_rider(), json_data.trip_id)


@blueprint.post("")
@blueprint.auth_required(rider_auth)
@blueprint.input(CommunityRideCreate)
@blueprint.output(CommunityRideDetail, status_code=201)
@blueprint.doc(responses=[403, 404, 409, 429, 503])
@publishing_limit
def publish_ride(json_data: CommunityRideCreate) -> CommunityRideDetail:
    """Publish an ended trip. It needs `consent_community`."""
    rider = get_current_rider()
    return queries.serialize_ride_detail(service.publish_ride(rider, json_data), rider)


@blueprint.get("/<uuid:ride_id>")
@blueprint.auth_required(rider_auth)
@blueprint.output(CommunityRideDetail)
def get_ride(ride_id: UUID) -> CommunityRideDetail:
    rider = get_current_rider()
    return queries.serialize_ride_detail(queries.get_visible_ride(rider, ride_id), rider)


@blueprint.patch("/<uuid:ride_id>")
@blueprint.auth_required(rider_auth)
@blueprint.input(CommunityRideUpdate)
@blueprint.output(CommunityRideDetail)
def update_ride(ride_id: UUID, json_data: CommunityRideUpdate) -> CommunityRideDetail:
    rider = get_current_rider()
    return queries.serialize_ride_detail(service.update_ride(rider, ride_id, json_data), rider)


@blueprint.delete("/<uuid:ride_id>")
@blueprint.auth_required(rider_auth)
@blueprint.output({}, status_code=204)
def delete_ride(ride_id: UUID) -> Response:
    service.delete_ride(get_current_rider(), ride_id)
    return Response(status=204)


@blueprint.get("/<uuid:ride_id>/route")
@blueprint.auth_required(rider_auth)
@blueprint.input(CommunityRouteQuery, location="query")
@blueprint.output(Route)
@blueprint.doc(responses=[429, 503])
@limiter.limit(lambda: get_settings().rate_limit_routes, key_func=get_rider_key)
def get_ride_route(ride_id: UUID, query_data: CommunityRouteQuery) -> Route:
    """Route to the ride's start and along it. With `remaining_m`, rejoin its last metres."""
    return service.plan_ride_route(get_current_rider(), ride_id, query_data)
