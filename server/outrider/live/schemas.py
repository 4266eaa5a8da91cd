"""The payloads that the phone emits: the HTTP body plus the id from the URL."""

from uuid import UUID

from outrider.incidents.schemas import IncidentCreate, IncidentPosition
from outrider.trips.schemas import TrackPointBatch


class TripPositionEvent(TrackPointBatch):
    trip_id: UUID


class IncidentCreateEvent(IncidentCreate):
    id: UUID


class IncidentPositionEvent(IncidentPosition):
    incident_id: UUID


EVENT_SCHEMAS = (TripPositionEvent, IncidentCreateEvent, IncidentPositionEvent)
