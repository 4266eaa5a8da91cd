"""The JSON endpoints behind the console's pages. They accept the operator cookie only."""

from uuid import UUID

from apiflask import APIBlueprint

from outrider.console import queries
from outrider.console.schemas import (
    ActionRequest,
    AnswerRequest,
    CallRequest,
    IncidentDetail,
    NoteRequest,
    Queue,
    QueueItem,
)
from outrider.console.sessions import authenticate_operator, get_current_operator
from outrider.errors import UnauthorizedError
from outrider.incidents import operator_actions
from outrider.incidents.escalation import open_overdue_incidents
from outrider.incidents.models import Incident
from outrider.support.service import answer_message

type JsonObject = dict[str, object]

blueprint = APIBlueprint("console_api", __name__, url_prefix="/console/api", enable_openapi=False)


@blueprint.before_request
def require_operator() -> None:
    if not authenticate_operator():
        raise UnauthorizedError


@blueprint.get("/queue")
def get_queue() -> JsonObject:
    items = [QueueItem.model_validate(incident) for incident in queries.list_queue()]
    return Queue(items=items).model_dump(mode="json")


@blueprint.get("/incidents/<uuid:incident_id>")
def get_incident(incident_id: UUID) -> JsonObject:
    open_overdue_incidents()
    return _serialize(queries.get_opened_incident(incident_id))


@blueprint.post("/incidents/<uuid:incident_id>/take")
def take_incident(incident_id: UUID) -> JsonObject:
    return _serialize(operator_actions.take_incident(get_current_operator(), incident_id))


@blueprint.post("/incidents/<uuid:incident_id>/release")
def release_incident(incident_id: UUID) -> JsonObject:
    return _serialize(operator_actions.release_incident(get_current_operator(), incident_id))


@blueprint.post("/incidents/<uuid:incident_id>/calls")
@blueprint.input(CallRequest)
def log_call(incident_id: UUID, json_data: CallRequest) -> JsonObject:
    operator = get_current_operator()
    return _serialize(operator_actions.log_call(operator, incident_id, **json_data.model_dump()))


@blueprint.post("/incidents/<uuid:incident_id>/dispatch")
@blueprint.input(ActionRequest)
def dispatch_rescue(incident_id: UUID, json_data: ActionRequest) -> JsonObject:
    operator = get_current_operator()
    return _serialize(operator_actions.dispatch_rescue(operator, incident_id, json_data.note))


@blueprint.post("/incidents/<uuid:incident_id>/close")
@blueprint.input(ActionRequest)
def close_incident(incident_id: UUID, json_data: ActionRequest) -> JsonObject:
    operator = get_current_operator()
    return _serialize(operator_actions.close_incident(operator, incident_id, json_data.note))


@blueprint.post("/incidents/<uuid:incident_id>/acknowledge")
@blueprint.input(ActionRequest)
def acknowledge_incident(incident_id: UUID, json_data: ActionRequest) -> JsonObject:
    operator = get_current_operator()
    return _serialize(operator_actions.acknowledge_incident(operator, incident_id, json_data.note))


@blueprint.post("/incidents/<uuid:incident_id>/notes")
@blueprint.input(NoteRequest)
def add_note(incident_id: UUID, json_data: NoteRequest) -> JsonObject:
    operator = get_current_operator()
    return _serialize(operator_actions.add_note(operator, incident_id, json_data.note))


@blueprint.post("/support-messages/<uuid:message_id>/answer")
@blueprint.input(AnswerRequest)
def answer_support_message(message_id: UUID, json_data: AnswerRequest) -> tuple[str, int]:
    answer_message(message_id, json_data.answer, get_current_operator().email)
    return "", 204


def _serialize(incident: Incident) -> JsonObject:
    return IncidentDetail.model_validate(incident).model_dump(mode="json")
