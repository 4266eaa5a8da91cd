from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from outrider.auth.guards import get_current_rider, rider_auth
from outrider.live.admission import limit_concurrent_uploads
from outrider.pagination import PageQuery
from outrider.sharing import messages
from outrider.sharing.schemas import ShareMessageSchema, ShareMessageUpdate
from outrider.trips import queries, service
from outrider.trips.schemas import (
    TrackPointBatch,
    TripDetail,
    TripEnd,
    TripPage,
    TripSchema,
    TripTotals,
    TripTotalsQuery,
    TripUpdate,
)

blueprint = APIBlueprint("trips", __name__, url_prefix="/trips")


@blueprint.get("")
@blueprint.auth_required(rider_auth)
@blueprint.input(PageQuery, location="query")
@blueprint.output(TripPage)
def list_trips(query_data: PageQuery) -> TripPage:
    """List the rider's ended trips, newest first."""
    return TripPage.model_validate(queries.list_ended_trips(get_current_rider(), query_data))


@blueprint.get("/totals")
@blueprint.auth_required(rider_auth)
@blueprint.input(TripTotalsQuery, location="query")
@blueprint.output(TripTotals)
def get_trip_totals(query_data: TripTotalsQuery) -> TripTotals:
    """Sum the rider's ended trips."""
    return queries.get_trip_totals(get_current_rider(), query_data.since)


@blueprint.put("/<uuid:trip_id>")
@blueprint.auth_required(rider_auth)
@blueprint.input(TripUpdate)
@blueprint.output(TripSchema)
@blueprint.doc(responses=[409])
def save_trip(trip_id: UUID, json_data: TripUpdate) -> TripSchema:
    """Start a trip, or change its plan or share token."""
    return TripSchema.model_validate(service.save_trip(get_current_rider(), trip_id, json_data))


@blueprint.get("/<uuid:trip_id>")
@blueprint.auth_required(rider_auth)
@blueprint.output(TripDetail)
def get_trip(trip_id: UUID) -> TripDetail:
    return queries.get_trip_detail(get_current_rider(), trip_id)


@blueprint.delete("/<uuid:trip_id>")
@blueprint.auth_required(rider_auth)
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[409])
def delete_trip(trip_id: UUID) -> Response:
    service.delete_trip(get_current_rider(), trip_id)
    return Response(status=204)


@blueprint.post("/<uuid:trip_id>/points")
@limit_concurrent_uploads()
@blueprint.auth_required(rider_auth)
@blueprint.input(TrackPointBatch)
@blueprint.output({}, status_code=204)
def add_points(trip_id: UUID, json_data: TrackPointBatch) -> Response:
    """Add points in any order. A point whose `t` is already stored is ignored."""
    service.add_points(get_current_rider().id, trip_id, json_data.points)
    return Response(status=204)


@blueprint.post("/<uuid:trip_id>/end")
@blueprint.auth_required(rider_auth)
@blueprint.input(TripEnd)
@blueprint.output(TripSchema)
@blueprint.doc(responses=[409])
def end_trip(trip_id: UUID, json_data: TripEnd) -> TripSchema:
    return TripSchema.model_validate(service.end_trip(get_current_rider(), trip_id, json_data))


@blueprint.put("/<uuid:trip_id>/share-messages/<uuid:message_id>")
@blueprint.auth_required(rider_auth)
@blueprint.input(ShareMessageUpdate)
@blueprint.output(ShareMessageSchema)
def save_share_message(
    trip_id: UUID, message_id: UUID, json_data: ShareMessageUpdate
) -> ShareMessageSchema:
    """Record the status of a text message that the phone sends to a contact."""
    rider = get_current_rider()
    trip = service.lock_trip(rider.id, trip_id)
    message = messages.save_share_message(rider, trip, message_id, json_data)
    return ShareMessageSchema.model_validate(message)
