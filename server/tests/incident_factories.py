"""Builds incidents through the service, and signed-in operators."""

import secrets
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, text, update

from dev.console_client import read_csrf_token
from outrider.clock import get_utc_now
from outrider.console.models import Operator, OperatorSession
from outrider.console.sessions import COOKIE_KEY, IDLE_LIFETIME
from outrider.database import db
from outrider.geometry import METRES_PER_DEGREE
from outrider.incidents import operator_actions, service
from outrider.incidents.models import CallOutcome, Incident, TimelineEntry
from outrider.incidents.schemas import IncidentCreate
from tests.factories import LA_TURBIE, save_row


def build_incident_body(**fields):
    defaults = {
        "trip_id": str(uuid4()),
        "lat": LA_TURBIE[0],
        "lon": LA_TURBIE[1],
        "accuracy_m": 6,
        "peak_g": 6.2,
        "elapsed_s": 0,
    }
    return defaults | fields


def build_report_body(distance_m=0, **fields):
    """Return a position report `distance_m` north of the default incident point."""
    defaults = {
        "t": get_utc_now().isoformat(),
        "lat": LA_TURBIE[0] + distance_m / METRES_PER_DEGREE,
        "lon": LA_TURBIE[1],
        "accuracy_m": 6,
        "is_riding": False,
    }
    return defaults | fields


def create_countdown(rider, **fields):
    request = IncidentCreate.model_validate(build_incident_body(**fields))
    return service.create_incident(rider, uuid4(), request)


def create_overdue_countdown(rider, **fields):
    incident = create_countdown(rider, **fields)
    move_time_back(incident, "deadline_at", seconds=61)
    return incident


def create_open_incident(rider, **fields):
    return create_countdown(rider, elapsed_s=60, **fields)


def create_called_incident(rider, call_count, **fields):
    incident = create_open_incident(rider, **fields)
    operator = create_operator()
    for n in range(1, call_count + 1):
        operator_actions.log_call(operator, incident.id, n, CallOutcome.NO_ANSWER)
    return incident


def create_dispatched_incident(rider, **fields):
    incident = create_called_incident(rider, 3, **fields)
    return operator_actions.dispatch_rescue(incident.operator, incident.id)


def move_time_back(incident, column_name, **duration):
    earlier_time = getattr(Incident, column_name) - timedelta(**duration)
    db.session.execute(
        update(Incident).where(Incident.id == incident.id).values({column_name: earlier_time})
    )
    db.session.commit()


def list_events(incident_id):
    query = select(TimelineEntry.event).where(TimelineEntry.incident_id == incident_id)
    return list(db.session.scalars(query.order_by(TimelineEntry.id)))


def create_operator(**columns):
    defaults = {"email": f"operator-{secrets.token_hex(4)}@example.com", "name": "Samir Okafor"}
    return save_row(Operator(**defaults | columns))


def create_console_client(app, operator):
    """Return a test client with `operator`'s cookie and CSRF header."""
    expires_at = get_utc_now() + IDLE_LIFETIME
    operator_session = save_row(OperatorSession(operator_id=operator.id, expires_at=expires_at))
    client = app.test_client()
    with client.session_transaction() as session:
        session[COOKIE_KEY] = operator_session.id
    client.environ_base["HTTP_X_CSRFTOKEN"] = read_csrf_token(client.get("/console/history").text)
    return client


def post_action(console_client, incident, action, **body):
    return console_client.post(f"/console/api/incidents/{incident.id}/{action}", json=body)


def list_queue_ids(console_client):
    return [item["id"] for item in console_client.get("/console/api/queue").json["items"]]


def count_blocked_connections():
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with db.engine.connect() as connection:
        return connection.scalar(query)
