from apiflask import APIBlueprint
from flask import Response, stream_with_context

from outrider.auth.guards import get_current_rider, get_rider_key, rider_auth
from outrider.config import get_settings
from outrider.rate_limits import limiter
from outrider.riders import service
from outrider.riders.export import RiderExport, stream_export
from outrider.riders.schemas import RiderSchema, RiderUpdate

blueprint = APIBlueprint("riders", __name__, url_prefix="/me")


@blueprint.get("")
@blueprint.auth_required(rider_auth)
@blueprint.output(RiderSchema)
def get_rider() -> RiderSchema:
    return RiderSchema.model_validate(get_current_rider())


@blueprint.patch("")
@blueprint.auth_required(rider_auth)
@blueprint.input(RiderUpdate)
@blueprint.output(RiderSchema)
def update_rider(json_data: RiderUpdate) -> RiderSchema:
    return RiderSchema.model_validate(service.update_rider(get_current_rider(), json_data))


@blueprint.delete("")
@blueprint.auth_required(rider_auth)
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[409])
def delete_rider() -> Response:
    """Delete the account and all its data."""
    service.delete_rider(get_current_rider())
    return Response(status=204)


@blueprint.get("/export")
@blueprint.auth_required(rider_auth)
@blueprint.output(RiderExport)
@blueprint.doc(responses=[429])
@limiter.limit(lambda: get_settings().rate_limit_exports, key_func=get_rider_key)
def export_rider() -> Response:
    """Download all the rider's data."""
    return Response(
        stream_with_context(stream_export(get_current_rider().id)),
        mimetype="application/json",
        headers={"Content-Disposition": "attachment; filename=outrider-export.json"},
    )
