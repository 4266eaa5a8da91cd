"""Read-only questions about incidents, for other domains."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.incidents.models import UNRESOLVED_STATUSES, Incident, IncidentStatus
from outrider.incidents.schemas import IncidentSchema
from outrider.trips.models import Trip


def has_unresolved_incident(*, rider_id: UUID | None = None, trip_id: UUID | None = None) -> bool:
    query = select(Incident.id).where(Incident.status.in_(UNRESOLVED_STATUSES))
    if rider_id is not None:
        query = query.where(Incident.rider_id == rider_id)
    if trip_id is not None:
        query = query.join(Trip, Trip.id == Incident.trip_id).where(
            Trip.id == trip_id, Trip.rider_id == Incident.rider_id
        )
    return db.session.scalar(query.limit(1)) is not None


def find_latest_incident(trip: Trip) -> Incident | None:
    """Return the trip's newest incident that passed its countdown, preferring an unresolved one."""
    return db.session.scalar(
        select(Incident)
        .where(
            Incident.trip_id == trip.id,
            Incident.rider_id == trip.rider_id,
            Incident.opened_at.is_not(None),
        )
        .order_by(Incident.resolved_at.is_(None).desc(), Incident.opened_at.desc())
        .limit(1)
    )


def find_incident_trip(incident: Incident) -> Trip | None:
    return db.session.scalar(
        select(Trip).where(Trip.id == incident.trip_id, Trip.rider_id == incident.rider_id)
    )


def get_oldest_open_age_s() -> float | None:
    """Return the wait of the oldest incident without a logged call, or None when there is none."""
    opened_at = db.session.scalar(
        select(func.min(Incident.opened_at)).where(Incident.status == IncidentStatus.OPEN)
    )
    return None if opened_at is None else (get_utc_now() - opened_at).total_seconds()


def list_rider_incidents(rider_id: UUID) -> list[IncidentSchema]:
    incidents = db.session.scalars(
        select(Incident)
        .where(Incident.rider_id == rider_id)
        .order_by(Incident.detected_at)
        .options(selectinload(Incident.calls))
    )
    return [IncidentSchema.model_validate(incident) for incident in incidents]
