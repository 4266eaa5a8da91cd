"""A rider with a row in every table that can hold a rider's data."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import select

from outrider.auth.codes import send_code
from outrider.database import Base, db
from outrider.incidents.models import CallAttempt, CallOutcome, IncidentStatus
from outrider.riders.models import Rider
from outrider.sharing.models import ShareMessage
from tests import factories

# Every text of the account contains this.
MARKER = "Confidential"


@dataclass(frozen=True)
class PopulatedAccount:
    rider: Rider
    headers: dict[str, str]
    # Keyed by the name of the path parameter.
    ids: dict[str, str]


def create_populated_account():
    rider = factories.create_rider(
        email=f"{MARKER.lower()}@example.com",
        display_name=MARKER,
        medical_notes=MARKER,
        consent_community=True,
    )
    send_code(rider.email, "rider")
    contact = factories.create_contact(rider, name=MARKER)
    trip = factories.create_ended_trip(
        rider, share_token=factories.create_share_token(), start_label=MARKER, distance_m=1980
    )
    factories.create_track(trip, factories.build_northbound_line(100))
    message = factories.save_row(
        ShareMessage(
            id=uuid4(), trip_id=trip.id, contact_id=contact.id, kind="start", status="queued"
        )
    )
    incident = factories.report_crash(rider, trip)
    incident.status = IncidentStatus.RESCUE_SENT
    factories.save_row(
        CallAttempt(
            incident_id=incident.id, n=1, at=incident.detected_at, outcome=CallOutcome.ANSWERED
        )
    )
    ride = factories.create_community_ride(rider, title=MARKER, region=MARKER, is_public=False)
    factories.create_support_message(rider, subject=MARKER)
    rows = {
        "contact": contact,
        "trip": trip,
        "message": message,
        "incident": incident,
        "ride": ride,
    }
    ids = {f"{name}_id": str(row.id) for name, row in rows.items()}
    return PopulatedAccount(rider, factories.create_auth_headers(rider), ids)


def dump_tables():
    """Return the set of rows of each table, as text."""
    return {
        table.name: {repr(row._asdict()) for row in db.session.execute(select(table))}
        for table in Base.metadata.sorted_tables
    }
