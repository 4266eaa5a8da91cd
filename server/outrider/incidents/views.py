"""The incident endpoints. None of them is rate-limited."""

from uuid import UUID

from apiflask import APIBlueprint

from outrider.auth.guards import get_current_rider, rider_auth
from outrider.incidents import service
from outrider.incidents.schemas import IncidentCreate, IncidentPosition, IncidentSchema

blueprint = APIBlueprint("incidents", __name__, url_prefix="/incidents")


@blueprint.put("/<uuid:incident_id>")
@blueprint.auth_required(rider_auth)
@blueprint.input(IncidentCreate)
@blueprint.output(IncidentSchema)
def create_incident(incident_id: UUID, json_data: IncidentCreate) -> IncidentSchema:
    """Report a suspected crash. A retry never postpones the deadline."""
    incident = service.create_incident(get_current_rider(), incident_id, json_data)
    return IncidentSchema.model_validate(incident)


@blueprint.get("/<uuid:incident_id>")
@blueprint.auth_required(rider_auth)
@blueprint.output(IncidentSchema)
def get_incident(incident_id: UUID) -> IncidentSchema:
    """Get the current state of an incident."""
    return IncidentSchema.model_validate(service.get_incident(get_current_rider(), incident_id))


@blueprint.post("/<uuid:incident_id>/positions")
@blueprint.auth_required(rider_auth)
@blueprint.input(IncidentPosition)
@blueprint.output(IncidentSchema)
def report_position(incident_id: UUID, json_data: IncidentPosition) -> IncidentSchema:
    """Report the phone's position. Movement cancels an unresolved incident."""
    incident = service.report_position(get_current_rider(), incident_id, json_data)
    return IncidentSchema.model_validate(incident)


@blueprint.post("/<uuid:incident_id>/cancel")
@blueprint.auth_required(rider_auth)
@blueprint.output(IncidentSchema)
def cancel_incident(incident_id: UUID) -> IncidentSchema:
    """Cancel an incident. After a dispatch the status stays, and the operator is told."""
    return IncidentSchema.model_validate(service.cancel_incident(get_current_rider(), incident_id))


@blueprint.post("/<uuid:incident_id>/escalate")
@blueprint.auth_required(rider_auth)
@blueprint.output(IncidentSchema)
def escalate_incident(incident_id: UUID) -> IncidentSchema:
    """End the countdown and alert the operators now."""
    return IncidentSchema.model_validate(
        service.escalate_incident(get_current_rider(), incident_id)
    )
