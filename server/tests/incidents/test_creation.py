"""Nothing refuses an incident."""

from datetime import timedelta
from uuid import uuid4

import pytest

from outrider.database import db
from outrider.incidents import service
from outrider.incidents.models import Incident
from outrider.incidents.queries import find_latest_incident, has_unresolved_incident
from outrider.incidents.schemas import UNKNOWN_ACCURACY_M
from tests.factories import create_auth_headers, create_ended_trip, create_rider, create_trip
from tests.incident_factories import (
    build_incident_body,
    create_dispatched_incident,
    create_open_incident,
    list_events,
    list_queue_ids,
)


def put_incident(client, incident_id=None, headers=None, **fields):
    url = f"/incidents/{incident_id or uuid4()}"
    return client.put(url, json=build_incident_body(**fields), headers=headers)


def raise_error(*_arguments):
    raise RuntimeError("simulated failure")


def test_new_incident_starts_a_countdown_with_a_place_name(rider_client):
    incident = put_incident(rider_client).json

    assert incident["status"] == "countdown"
    assert "La Turbie" in incident["place_label"]
    assert incident["is_covered"] is True


def test_incident_outside_coverage_is_stored_and_flagged(rider_client):
    incident = put_incident(rider_client, lat=51.5072, lon=-0.1276, elapsed_s=60).json

    assert (incident["status"], incident["is_covered"]) == ("open", False)


def test_retry_creates_nothing_new(rider_client):
    incident_id = uuid4()

    revisions = [put_incident(rider_client, incident_id).json["revision"] for _ in range(2)]

    assert revisions == [1, 1]
    assert list_events(incident_id) == ["detected"]


def test_retry_never_postpones_the_deadline(rider_client):
    incident_id = uuid4()
    put_incident(rider_client, incident_id, elapsed_s=30)
    first_deadline = db.session.get(Incident, incident_id).deadline_at

    put_incident(rider_client, incident_id, elapsed_s=0)

    assert db.session.get(Incident, incident_id).deadline_at == first_deadline


def test_retry_corrects_a_first_attempt_that_was_slow_in_transit(rider_client):
    incident_id = uuid4()
    put_incident(rider_client, incident_id, elapsed_s=0)
    first_deadline = db.session.get(Incident, incident_id).deadline_at

    put_incident(rider_client, incident_id, elapsed_s=45)

    deadline = db.session.get(Incident, incident_id).deadline_at
    assert deadline < first_deadline - timedelta(seconds=30)


def test_retry_does_not_reopen_a_cancelled_incident(rider_client):
    incident_id = uuid4()
    put_incident(rider_client, incident_id, is_cancelled=True)

    incident = put_incident(rider_client, incident_id, elapsed_s=90).json

    assert incident["status"] == "cancelled_by_rider"


def test_offline_cancel_never_reaches_the_desk(rider_client, console):
    incident = put_incident(rider_client, elapsed_s=600, is_cancelled=True).json

    assert incident["status"] == "cancelled_by_rider"
    assert list_queue_ids(console) == []
    assert console.get(f"/console/api/incidents/{incident['id']}").status_code == 404


def test_offline_cancel_of_an_incident_that_already_opened_stays_in_view(
    rider, rider_client, console
):
    incident = create_open_incident(rider)

    put_incident(rider_client, incident.id, elapsed_s=600, is_cancelled=True)

    assert incident.status == "cancelled_by_rider"
    assert list_queue_ids(console) == [str(incident.id)]


def test_unsynced_trip_is_linked_once_it_arrives(rider):
    trip_id = uuid4()
    incident = create_open_incident(rider, trip_id=trip_id)

    trip = create_trip(rider, id=trip_id)

    assert find_latest_incident(trip) is incident


def test_ended_trip_is_accepted(rider, rider_client):
    trip = create_ended_trip(rider)

    assert put_incident(rider_client, trip_id=str(trip.id)).status_code == 200


def test_deleting_the_trip_keeps_its_incident(rider, rider_client, console):
    trip = create_ended_trip(rider)
    incident = create_dispatched_incident(rider, trip_id=trip.id)

    assert rider_client.delete(f"/trips/{trip.id}").status_code == 204

    assert console.get(f"/console/incidents/{incident.id}").status_code == 200


def test_foreign_trip_id_is_accepted_and_does_not_affect_that_trip(rider_client):
    foreign_trip = create_trip(create_rider())

    response = put_incident(rider_client, trip_id=str(foreign_trip.id), elapsed_s=60)

    assert response.json["status"] == "open"
    assert find_latest_incident(foreign_trip) is None
    assert not has_unresolved_incident(trip_id=foreign_trip.id)


def test_earlier_incident_does_not_block_a_new_one(rider, rider_client, console):
    create_open_incident(rider)

    put_incident(rider_client, elapsed_s=60)

    assert len(list_queue_ids(console)) == 2


def test_rider_without_name_or_phone_reaches_the_desk(client, console):
    headers = create_auth_headers(create_rider(display_name=None, phone_e164=None))

    put_incident(client, headers=headers, elapsed_s=60)

    page = console.get("/console", follow_redirects=True).text
    assert "Unnamed rider" in page
    assert "No number on file" in page


@pytest.mark.parametrize(
    ("elapsed_s", "expected_status"),
    [(-3600, "countdown"), (None, "countdown"), (60, "open"), (1e300, "open")],
)
def test_any_elapsed_time_is_accepted(rider_client, elapsed_s, expected_status):
    assert put_incident(rider_client, elapsed_s=elapsed_s).json["status"] == expected_status


@pytest.mark.parametrize("accuracy_m", [-1, 0, None, 1e300])
def test_invalid_accuracy_is_stored_as_unknown(rider_client, accuracy_m):
    incident = put_incident(rider_client, accuracy_m=accuracy_m).json

    assert incident["accuracy_m"] == UNKNOWN_ACCURACY_M


@pytest.mark.parametrize("peak_g", [-1, None, 1e300])
def test_any_peak_is_accepted(rider_client, peak_g):
    assert put_incident(rider_client, peak_g=peak_g).status_code == 200


@pytest.mark.parametrize("function_name", ["describe_position", "is_covered"])
def test_failed_place_lookup_refuses_nothing(rider_client, monkeypatch, function_name):
    monkeypatch.setattr(service, function_name, raise_error)

    assert put_incident(rider_client, elapsed_s=60).json["status"] == "open"


def test_failed_publish_refuses_nothing(app, rider_client, monkeypatch):
    monkeypatch.setattr(app.extensions["socketio"], "emit", raise_error)

    assert put_incident(rider_client, elapsed_s=60).json["status"] == "open"


def test_speed_is_refused(rider_client):
    response = put_incident(rider_client, speed_mps=11)

    assert response.status_code == 422
    assert "speed_mps" in response.json["fields"]


@pytest.mark.parametrize("action", ["", "/cancel", "/escalate"])
def test_foreign_incident_is_not_found_and_unchanged(rider_client, action):
    incident = create_open_incident(create_rider())

    response = rider_client.open(
        f"/incidents/{incident.id}{action}", method="POST" if action else "GET"
    )

    assert response.status_code == 404
    assert incident.status == "open"


def test_foreign_incident_cannot_be_cancelled_by_a_create(rider_client):
    incident = create_open_incident(create_rider())

    assert put_incident(rider_client, incident.id, is_cancelled=True).status_code == 404
    assert incident.status == "open"
