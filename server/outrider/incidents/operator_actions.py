"""What an operator does to an incident. Ownership informs; it never blocks another operator."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from outrider.clock import get_utc_now
from outrider.console.models import Operator
from outrider.database import db
from outrider.errors import ApiError, NotFoundError
from outrider.incidents.events import publish_incident_change
from outrider.incidents.models import (
    ESCALATED_STATUSES,
    MAX_CALL_ATTEMPTS,
    ActorRole,
    CallAttempt,
    CallOutcome,
    Incident,
    IncidentEvent,
)
from outrider.incidents.states import (
    UNATTENDED_TIMEOUT,
    Actor,
    apply_transition,
    lock_incident,
    record_event,
)

# An incident that its operator leaves alone for this long counts as unattended again.
IDLE_TIMEOUT = timedelta(minutes=5)

CALL_EVENTS = {
    CallOutcome.ANSWERED: IncidentEvent.CALL_ANSWERED,
    CallOutcome.NO_ANSWER: IncidentEvent.CALL_UNANSWERED,
}


def require_opened(incident: Incident | None) -> Incident:
    """Operators never see a countdown, or a false alarm that ended in one."""
    if incident is None or incident.opened_at is None:
        raise NotFoundError("incident")
    return incident


def take_incident(operator: Operator, incident_id: UUID) -> Incident:
    with _change_incident(incident_id) as incident:
        if incident.operator_id != operator.id:
            _assign(incident, operator)
            record_event(incident, IncidentEvent.TAKEN, _get_actor(operator))
    return incident


def release_incident(operator: Operator, incident_id: UUID) -> Incident:
    with _change_incident(incident_id) as incident:
        if incident.operator_id == operator.id and incident.status in ESCALATED_STATUSES:
            incident.operator = None
            incident.reminder_due_at = get_utc_now() + UNATTENDED_TIMEOUT
            record_event(incident, IncidentEvent.RELEASED, _get_actor(operator))
    return incident


def log_call(
    operator: Operator,
    incident_id: UUID,
    n: int,
    outcome: CallOutcome,
    *,
    is_rider_ok: bool = False,
    note: str | None = None,
) -> Incident:
    """Log attempt `n`. Naming the attempt keeps a repeated request from counting twice."""
    with _change_incident(incident_id) as incident:
        if n > MAX_CALL_ATTEMPTS:
            raise ApiError(409, "call_limit", "No more than three calls can be logged.")
        if n != incident.attempts + 1:
            raise ApiError(
                409, "call_already_logged", "The call list has changed. Check it before you log."
            )
        apply_transition(incident, CALL_EVENTS[outcome], _get_actor(operator), note)
        incident.attempts = n
        incident.calls.append(CallAttempt(n=n, at=get_utc_now(), outcome=outcome))
        _assign(incident, operator)
        if is_rider_ok:
            apply_transition(incident, IncidentEvent.CLOSED, _get_actor(operator))
    return incident


def dispatch_rescue(operator: Operator, incident_id: UUID, note: str | None = None) -> Incident:
    with _change_incident(incident_id) as incident:
        apply_transition(incident, IncidentEvent.DISPATCHED, _get_actor(operator), note)
        _assign(incident, operator)
    return incident


def close_incident(operator: Operator, incident_id: UUID, note: str | None = None) -> Incident:
    with _change_incident(incident_id) as incident:
        apply_transition(incident, IncidentEvent.CLOSED, _get_actor(operator), note)
        _assign(incident, operator)
    return incident


def acknowledge_incident(
    operator: Operator, incident_id: UUID, note: str | None = None
) -> Incident:
    with _change_incident(incident_id) as incident:
        if not incident.needs_acknowledgement:
            raise ApiError(409, "illegal_transition", "There is nothing left to acknowledge.")
        incident.needs_acknowledgement = False
        incident.operator = incident.operator or operator
        record_event(incident, IncidentEvent.ACKNOWLEDGED, _get_actor(operator), note)
    return incident


def add_note(operator: Operator, incident_id: UUID, note: str) -> Incident:
    with _change_incident(incident_id) as incident:
        if incident.operator_id == operator.id:
            _assign(incident, operator)
        record_event(incident, IncidentEvent.NOTE_ADDED, _get_actor(operator), note)
    return incident


@contextmanager
def _change_incident(incident_id: UUID) -> Iterator[Incident]:
    """Yield the locked incident, then commit, and only then publish."""
    incident = require_opened(lock_incident(incident_id))
    yield incident
    db.session.commit()
    publish_incident_change(incident)


def _assign(incident: Incident, operator: Operator) -> None:
    """Make `operator` the owner, and restart the idle timeout."""
    incident.operator = operator
    if incident.status in ESCALATED_STATUSES:
        incident.reminder_due_at = get_utc_now() + IDLE_TIMEOUT


def _get_actor(operator: Operator) -> Actor:
    return Actor(ActorRole.OPERATOR, operator.name)
