"""What a rider's phone does to an incident, over HTTP or Socket.IO.

Every function is idempotent and returns the current state, because the phone retries.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.errors import NotFoundError
from outrider.incidents.escalation import open_if_overdue, open_overdue_incidents
from outrider.incidents.events import publish_incident_change, publish_incident_position
from outrider.incidents.models import Incident, IncidentEvent, IncidentStatus
from outrider.incidents.movement import shows_movement
from outrider.incidents.schemas import IncidentCreate, IncidentPosition
from outrider.incidents.states import (
    RIDER,
    apply_transition,
    can_apply,
    lock_incident,
    record_event,
)
from outrider.places.coverage import is_covered
from outrider.places.reverse import describe_position
from outrider.riders.models import Rider

COUNTDOWN_DURATION = timedelta(seconds=60)
# The phone reports every 10 s. Older times that persist for this long mean that its clock was
# set back, not that a report was overtaken.
REORDERING_PERIOD = timedelta(seconds=30)

logger = logging.getLogger(__name__)


def get_incident(rider: Rider, incident_id: UUID) -> Incident:
    open_overdue_incidents()
    return _require_ownership(rider, db.session.get(Incident, incident_id))


def create_incident(rider: Rider, incident_id: UUID, request: IncidentCreate) -> Incident:
    detected_at = get_utc_now() - timedelta(seconds=request.elapsed_s)
    is_new = _insert_if_absent(rider, incident_id, request, detected_at)
    with _change_incident(rider, incident_id) as incident:
        if is_new:
            record_event(incident, IncidentEvent.DETECTED, RIDER)
        else:
            open_if_overdue(incident)
        if request.is_cancelled:
            _apply_cancellation(incident, IncidentEvent.CANCELLED)
        elif incident.status is IncidentStatus.COUNTDOWN:
            # A first attempt that was slow in transit dated the crash too late.
            incident.detected_at = min(incident.detected_at, detected_at)
            incident.deadline_at = incident.detected_at + COUNTDOWN_DURATION
            open_if_overdue(incident)
    return incident


def escalate_incident(rider: Rider, incident_id: UUID) -> Incident:
    with _change_incident(rider, incident_id) as incident:
        open_if_overdue(incident)
        if can_apply(incident, IncidentEvent.ESCALATED):
            apply_transition(incident, IncidentEvent.ESCALATED, RIDER)
    return incident


def cancel_incident(rider: Rider, incident_id: UUID) -> Incident:
    with _change_incident(rider, incident_id) as incident:
        open_if_overdue(incident)
        _apply_cancellation(incident, IncidentEvent.CANCELLED)
    return incident


def report_position(rider: Rider, incident_id: UUID, report: IncidentPosition) -> Incident:
    with _change_incident(rider, incident_id) as incident:
        open_if_overdue(incident)
        if _accepts_report(incident, report):
            incident.report_received_at = get_utc_now()
            incident.report_phone_time = report.t
            incident.report_lat = report.lat
            incident.report_lon = report.lon
            incident.report_accuracy_m = report.accuracy_m
            if shows_movement(incident, report):
                _apply_cancellation(incident, IncidentEvent.MOVED)
    publish_incident_position(incident)
    return incident


@contextmanager
def _change_incident(rider: Rider, incident_id: UUID) -> Iterator[Incident]:
    """Yield the rider's locked incident, then commit, and only then publish."""
    incident = _require_ownership(rider, lock_incident(incident_id))
    previous_revision = incident.revision
    was_opened = incident.opened_at is not None
    incident.last_signal_at = get_utc_now()
    yield incident
    db.session.commit()
    if incident.revision != previous_revision:
        is_newly_opened = incident.opened_at is not None and not was_opened
        publish_incident_change(incident, is_newly_opened=is_newly_opened)


def _require_ownership(rider: Rider, incident: Incident | None) -> Incident:
    if incident is None or incident.rider_id != rider.id:
        raise NotFoundError("alert")
    return incident


def _apply_cancellation(incident: Incident, event: IncidentEvent) -> None:
    """Cancel an unresolved incident. After a dispatch, only tell the operator, once per event."""
    if can_apply(incident, event):
        apply_transition(incident, event, RIDER)
    elif incident.status is IncidentStatus.RESCUE_SENT and not incident.has_event(event):
        record_event(incident, event, RIDER)
        incident.needs_acknowledgement = True


def _accepts_report(incident: Incident, report: IncidentPosition) -> bool:
    """Refuse a report that a newer one overtook, and stop tracking a rider who needs no help."""
    needs_help = incident.resolved_at is None or incident.status is IncidentStatus.RESCUE_SENT
    return needs_help and not _is_overtaken(incident, report)


def _is_overtaken(incident: Incident, report: IncidentPosition) -> bool:
    if incident.report_phone_time is None or incident.report_received_at is None:
        return False
    is_recent = get_utc_now() - incident.report_received_at < REORDERING_PERIOD
    return is_recent and report.t < incident.report_phone_time


def _insert_if_absent(
    rider: Rider, incident_id: UUID, request: IncidentCreate, detected_at: datetime
) -> bool:
    """Return whether this call inserted the row. A concurrent duplicate waits for its commit."""
    inserted_id = db.session.scalar(
        insert(Incident)
        .values(
            **request.model_dump(include={"trip_id", "lat", "lon", "accuracy_m", "peak_g"}),
            id=incident_id,
            rider_id=rider.id,
            place_label=_find_place_label(request.lat, request.lon),
            is_covered=_check_coverage(request.lat, request.lon),
            status=IncidentStatus.COUNTDOWN,
            attempts=0,
            revision=0,
            detected_at=detected_at,
            deadline_at=detected_at + COUNTDOWN_DURATION,
            needs_acknowledgement=False,
            last_signal_at=get_utc_now(),
        )
        .on_conflict_do_nothing()
        .returning(Incident.id)
    )
    return inserted_id is not None


def _find_place_label(lat: float, lon: float) -> str | None:
    try:
        return describe_position(lat, lon).label
    except Exception:
        logger.exception("describe_position failed; storing the incident without place_label")
        return None


def _check_coverage(lat: float, lon: float) -> bool:
    try:
        return is_covered(lat, lon)
    except Exception:
        logger.exception("is_covered failed; storing the incident with is_covered=False")
        return False
