"""The incident state table, and the only function that changes a status."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.errors import ApiError
from outrider.incidents.models import (
    ESCALATED_STATUSES,
    MAX_CALL_ATTEMPTS,
    UNRESOLVED_STATUSES,
    ActorRole,
    CallOutcome,
    Incident,
    IncidentEvent,
    IncidentStatus,
    TimelineEntry,
)

UNATTENDED_TIMEOUT = timedelta(seconds=60)

# event: (statuses that allow it, resulting status)
TRANSITIONS: dict[IncidentEvent, tuple[tuple[IncidentStatus, ...], IncidentStatus]] = {
    IncidentEvent.DEADLINE_PASSED: ((IncidentStatus.COUNTDOWN,), IncidentStatus.OPEN),
    IncidentEvent.ESCALATED: ((IncidentStatus.COUNTDOWN,), IncidentStatus.OPEN),
    IncidentEvent.CANCELLED: (UNRESOLVED_STATUSES, IncidentStatus.CANCELLED_BY_RIDER),
    IncidentEvent.MOVED: (UNRESOLVED_STATUSES, IncidentStatus.CANCELLED_MOVEMENT),
    IncidentEvent.CALL_UNANSWERED: (ESCALATED_STATUSES, IncidentStatus.CALLING),
    IncidentEvent.CALL_ANSWERED: (ESCALATED_STATUSES, IncidentStatus.CALLING),
    IncidentEvent.CLOSED: (ESCALATED_STATUSES, IncidentStatus.CLOSED_OK),
    IncidentEvent.DISPATCHED: ((IncidentStatus.CALLING,), IncidentStatus.RESCUE_SENT),
}


@dataclass(frozen=True)
class Actor:
    role: ActorRole
    operator_name: str | None = None


RIDER = Actor(ActorRole.RIDER)
SYSTEM = Actor(ActorRole.SYSTEM)


def lock_incident(incident_id: UUID) -> Incident | None:
    """Lock the row until the transaction ends, and reload it and its collections."""
    # Without populate_existing, a row that the session already holds keeps its stale status.
    return db.session.get(Incident, incident_id, with_for_update=True, populate_existing=True)


def can_apply(incident: Incident, event: IncidentEvent) -> bool:
    allowed_statuses, _ = TRANSITIONS[event]
    return incident.status in allowed_statuses


def can_dispatch(incident: Incident) -> bool:
    """An answered call that confirms that the rider is OK closes the incident instead."""
    has_answer = any(call.outcome is CallOutcome.ANSWERED for call in incident.calls)
    return can_apply(incident, IncidentEvent.DISPATCHED) and (
        has_answer or incident.attempts == MAX_CALL_ATTEMPTS
    )


def apply_transition(
    incident: Incident, event: IncidentEvent, actor: Actor, note: str | None = None
) -> None:
    """Lock the row, check `event` against its current status, and record the transition.

    The caller commits. Raises a 409 ApiError when the table does not allow `event`.
    """
    db.session.flush()
    lock_incident(incident.id)
    is_dispatch = event is IncidentEvent.DISPATCHED
    if is_dispatch and incident.status in ESCALATED_STATUSES and not can_dispatch(incident):
        raise ApiError(
            409,
            "dispatch_locked",
            "Dispatch unlocks after three unanswered calls, or a call that asks for help.",
        )
    if not can_apply(incident, event):
        raise ApiError(409, "illegal_transition", "This incident has already been resolved.")

    now = get_utc_now()
    _, incident.status = TRANSITIONS[event]
    if incident.status is IncidentStatus.OPEN:
        incident.opened_at = now
        incident.reminder_due_at = now + UNATTENDED_TIMEOUT
    elif incident.status not in UNRESOLVED_STATUSES:
        incident.resolved_at = now
        incident.reminder_due_at = None
        # A passer-by may have cancelled, or driven the rider away, so an operator must check.
        incident.needs_acknowledgement = actor is RIDER and incident.opened_at is not None
    record_event(incident, event, actor, note)


def record_event(
    incident: Incident, event: IncidentEvent, actor: Actor, note: str | None = None
) -> None:
    """Append to the timeline of a locked incident."""
    incident.revision += 1
    incident.timeline.append(
        TimelineEntry(
            at=get_utc_now(),
            event=event,
            status=incident.status,
            actor_role=actor.role,
            operator_name=actor.operator_name,
            note=note or None,
        )
    )
