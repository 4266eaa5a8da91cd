"""The events that the phone emits. Each calls the same service function as its HTTP endpoint."""

from typing import Any, TypedDict

from pydantic import ValidationError

from outrider.auth.sessions import get_session_rider_id, load_session_rider
from outrider.error_handlers import convert_exception, convert_validation_error
from outrider.incidents.models import Incident
from outrider.incidents.schemas import IncidentSchema
from outrider.incidents.service import create_incident, report_position
from outrider.live.admission import limit_concurrent_uploads
from outrider.live.connections import get_connected_session_id
from outrider.live.schemas import IncidentCreateEvent, IncidentPositionEvent, TripPositionEvent
from outrider.trips.service import add_points


class Acknowledgement(TypedDict):
    """The status and body of the matching HTTP response."""

    status: int
    body: dict[str, Any] | None


@limit_concurrent_uploads()
def handle_trip_position(payload: object = None) -> Acknowledgement:
    rider_id = get_session_rider_id(get_connected_session_id())
    event = TripPositionEvent.model_validate(payload)
    add_points(rider_id, event.trip_id, event.points)
    return {"status": 204, "body": None}


def handle_incident_create(payload: object = None) -> Acknowledgement:
    rider = load_session_rider(get_connected_session_id())
    event = IncidentCreateEvent.model_validate(payload)
    return _acknowledge_incident(create_incident(rider, event.id, event))


def handle_incident_position(payload: object = None) -> Acknowledgement:
    rider = load_session_rider(get_connected_session_id())
    event = IncidentPositionEvent.model_validate(payload)
    return _acknowledge_incident(report_position(rider, event.incident_id, event))


def handle_error(exception: Exception) -> Acknowledgement:
    """Without this, a handler's exception sends no acknowledgement."""
    if isinstance(exception, ValidationError):
        error = convert_validation_error(exception)
    else:
        error = convert_exception(exception)
    return {"status": error.status, "body": error.to_body()}


def _acknowledge_incident(incident: Incident) -> Acknowledgement:
    return {"status": 200, "body": IncidentSchema.model_validate(incident).model_dump(mode="json")}
