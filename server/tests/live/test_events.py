"""The phone's events, against the production server."""

from uuid import uuid4

import pytest
import requests
from sqlalchemy import func, select

from dev.processes import wait_until
from outrider.database import db
from outrider.live.admission import MAX_CONCURRENT_UPLOADS
from outrider.trips.models import TrackPoint
from tests.factories import (
    build_northbound_line,
    build_points,
    create_rider,
    create_token,
    create_trip,
)
from tests.incident_factories import (
    build_incident_body,
    build_report_body,
    count_blocked_connections,
    create_open_incident,
)


@pytest.fixture
def phone(connect, rider):
    return connect({"token": create_token(rider)})


def test_trip_position_stores_the_points(phone, rider):
    points = build_points(build_northbound_line(500))

    ack = phone.emit("trip:position", {"trip_id": str(create_trip(rider).id), "points": points})

    assert ack == {"status": 204, "body": None}
    assert db.session.scalar(select(func.count()).select_from(TrackPoint)) == 500


def test_incident_create_is_acknowledged_with_the_http_body(phone, rider_client):
    incident_id = str(uuid4())

    ack = phone.emit("incident:create", build_incident_body(id=incident_id))

    assert ack == {"status": 200, "body": rider_client.get(f"/incidents/{incident_id}").json}


def test_incident_position_applies_the_movement_rule(phone, rider):
    incident = create_open_incident(rider)

    ack = phone.emit("incident:position", build_report_body(60, incident_id=str(incident.id)))

    assert ack["body"]["status"] == "cancelled_movement"


@pytest.mark.parametrize("event", ["trip:position", "incident:create", "incident:position"])
@pytest.mark.parametrize("payload", [None, "text", {"speed_mps": 11}])
def test_invalid_payload_is_acknowledged_with_an_error(phone, event, payload):
    ack = phone.emit(event, payload)

    assert (ack["status"], ack["body"]["code"]) == (422, "validation_error")


def test_foreign_incident_cannot_be_read_or_changed(phone):
    incident = create_open_incident(create_rider())

    acks = [
        phone.emit("incident:create", build_incident_body(id=str(incident.id), is_cancelled=True)),
        phone.emit("incident:position", build_report_body(60, incident_id=str(incident.id))),
    ]

    db.session.refresh(incident)
    assert [ack["status"] for ack in acks] == [404, 404]
    assert incident.status == "open"


def test_foreign_trip_takes_no_points(phone):
    payload = {"trip_id": str(create_trip(create_rider()).id), "points": []}

    assert phone.emit("trip:position", payload)["status"] == 404


def test_long_polling_is_refused(api_url):
    response = requests.get(f"{api_url}/socket.io/?EIO=4&transport=polling", timeout=15)

    assert response.status_code == 400


def test_blocked_uploads_leave_connections_for_an_incident(connect, phone, rider, settings):
    trip = create_trip(rider)
    uploader = connect({"token": create_token(rider)})
    db.session.refresh(trip, with_for_update=True)
    for _ in range(2 * settings.database_pool_size):
        uploader.emit_without_ack("trip:position", {"trip_id": str(trip.id), "points": []})
    wait_until(lambda: count_blocked_connections() >= MAX_CONCURRENT_UPLOADS, 15, "the uploads")

    ack = phone.emit("incident:create", build_incident_body(id=str(uuid4()), trip_id=str(trip.id)))

    assert ack["status"] == 200
    assert count_blocked_connections() == MAX_CONCURRENT_UPLOADS
