from outrider.database import db
from outrider.incidents.escalation import open_overdue_incidents
from outrider.incidents.queries import get_oldest_open_age_s
from tests.factories import create_trip
from tests.incident_factories import (
    create_countdown,
    create_open_incident,
    create_overdue_countdown,
    list_events,
    list_queue_ids,
    move_time_back,
    post_action,
)


def test_countdown_stays_hidden_before_its_deadline(rider, console):
    incident = create_countdown(rider)

    assert list_queue_ids(console) == []
    assert incident.status == "countdown"


def test_overdue_countdown_opens_once(rider):
    incident = create_overdue_countdown(rider)

    open_overdue_incidents()
    open_overdue_incidents()

    assert list_events(incident.id) == ["detected", "deadline_passed"]


def test_console_read_opens_an_overdue_countdown(rider, console):
    incident = create_overdue_countdown(rider)

    assert list_queue_ids(console) == [str(incident.id)]


def test_phone_read_opens_an_overdue_countdown(rider, rider_client):
    incident = create_overdue_countdown(rider)

    assert rider_client.get(f"/incidents/{incident.id}").json["status"] == "open"


def test_locked_countdown_does_not_delay_the_others(rider, console):
    locked_incident = create_overdue_countdown(rider)
    other_incident = create_overdue_countdown(rider)
    db.session.refresh(locked_incident, with_for_update=True)

    assert list_queue_ids(console) == [str(other_incident.id)]


def test_escalation_opens_at_once_and_is_idempotent(rider, rider_client):
    incident = create_countdown(rider)

    responses = [rider_client.post(f"/incidents/{incident.id}/escalate") for _ in range(2)]

    assert [response.json["status"] for response in responses] == ["open", "open"]
    assert list_events(incident.id) == ["detected", "escalated"]


def test_cancel_during_the_countdown_leaves_no_trace_at_the_desk(rider, rider_client, console):
    incident = create_countdown(rider)

    response = rider_client.post(f"/incidents/{incident.id}/cancel")

    assert response.json["status"] == "cancelled_by_rider"
    assert list_queue_ids(console) == []
    assert str(incident.id) not in console.get("/console/history").text


def test_cancel_after_the_deadline_needs_acknowledgement_even_without_a_worker(rider, rider_client):
    incident = create_overdue_countdown(rider)

    rider_client.post(f"/incidents/{incident.id}/cancel")

    assert list_events(incident.id) == ["detected", "deadline_passed", "cancelled"]
    assert incident.needs_acknowledgement


def test_cancelled_incident_leaves_the_queue_when_acknowledged(rider, rider_client, console):
    incident = create_open_incident(rider)
    rider_client.post(f"/incidents/{incident.id}/cancel")
    assert list_queue_ids(console) == [str(incident.id)]

    post_action(console, incident, "acknowledge")

    assert list_queue_ids(console) == []


def test_unresolved_incident_blocks_the_end_of_its_trip(rider, rider_client):
    trip = create_trip(rider)
    create_countdown(rider, trip_id=trip.id)

    assert rider_client.post(f"/trips/{trip.id}/end", json={}).status_code == 409


def test_unresolved_incident_blocks_account_deletion(rider, rider_client):
    create_countdown(rider)

    assert rider_client.delete("/me").status_code == 409


def test_oldest_open_age_is_the_longest_wait(rider):
    create_open_incident(rider)
    move_time_back(create_open_incident(rider), "opened_at", minutes=10)

    assert 600 <= get_oldest_open_age_s() < 660
