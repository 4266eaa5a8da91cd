"""Live events about an incident. Call these after the commit; they never raise.

Operators get only the id, status and revision, and then load the incident over HTTP.
"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from outrider.auth.sessions import list_active_session_ids
from outrider.console.sessions import list_operator_session_ids
from outrider.database import db
from outrider.incidents.models import Incident
from outrider.incidents.queries import find_incident_trip
from outrider.incidents.schemas import IncidentSchema
from outrider.live.publishing import publish_event
from outrider.live.rooms import get_operator_session_room, get_rider_session_room
from outrider.sharing.service import publish_share_update

logger = logging.getLogger(__name__)


def publish_incident_change(incident: Incident, *, is_newly_opened: bool = False) -> None:
    with _log_failure():
        _publish_to_operators("incident:create" if is_newly_opened else "incident:update", incident)
        _publish_to_rider(incident)
        _publish_to_contacts(incident)


def publish_incident_position(incident: Incident) -> None:
    with _log_failure():
        _publish_to_operators("incident:position", incident)


@contextmanager
def _log_failure() -> Iterator[None]:
    try:
        yield
    except Exception:
        logger.exception("Cannot load the recipients of an incident event")
        db.session.rollback()


def _publish_to_operators(event: str, incident: Incident) -> None:
    if incident.opened_at is None:
        return
    payload = {"id": str(incident.id), "status": incident.status, "revision": incident.revision}
    rooms = [get_operator_session_room(session_id) for session_id in list_operator_session_ids()]
    publish_event(event, payload, rooms)


def _publish_to_rider(incident: Incident) -> None:
    payload = IncidentSchema.model_validate(incident).model_dump(mode="json")
    session_ids = list_active_session_ids(incident.rider_id)
    rooms = [get_rider_session_room(session_id) for session_id in session_ids]
    publish_event("incident:update", payload, rooms)


def _publish_to_contacts(incident: Incident) -> None:
    if incident.opened_at is None:
        return
    trip = find_incident_trip(incident)
    if trip is not None:
        publish_share_update(trip)
