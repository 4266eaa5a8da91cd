from datetime import timedelta

import pytest

from outrider.clock import get_utc_now
from tests.factories import create_rider
from tests.incident_factories import (
    build_report_body,
    create_called_incident,
    create_countdown,
    create_dispatched_incident,
    create_open_incident,
    list_events,
    list_queue_ids,
    move_time_back,
    post_action,
)


def post_report(client, incident, **fields):
    return client.post(f"/incidents/{incident.id}/positions", json=build_report_body(**fields))


@pytest.mark.parametrize(
    ("incident_accuracy_m", "report_accuracy_m", "distance_m", "expected_status"),
    [
        (6, 6, 60, "cancelled_movement"),
        (20, 20, 51, "cancelled_movement"),
        (6, 6, 49, "open"),
        (6, 21, 300, "open"),
        (21, 6, 300, "open"),
        (6, 0, 300, "open"),
        (6, -1, 300, "open"),
    ],
)
def test_distance_cancels_only_between_accurate_fixes(
    rider, rider_client, incident_accuracy_m, report_accuracy_m, distance_m, expected_status
):
    incident = create_open_incident(rider, accuracy_m=incident_accuracy_m)

    response = post_report(
        rider_client, incident, distance_m=distance_m, accuracy_m=report_accuracy_m
    )

    assert response.json["status"] == expected_status


def test_riding_cancels_at_any_accuracy(rider, rider_client):
    incident = create_called_incident(rider, 2)

    response = post_report(rider_client, incident, is_riding=True, accuracy_m=80)

    assert response.json["status"] == "cancelled_movement"


def test_movement_during_the_countdown_never_reaches_the_desk(rider, rider_client, console):
    incident = create_countdown(rider)

    post_report(rider_client, incident, distance_m=60)

    assert incident.status == "cancelled_movement"
    assert list_queue_ids(console) == []


def test_movement_while_open_stays_in_view_with_the_phone_number(rider, rider_client, console):
    incident = create_open_incident(rider)

    post_report(rider_client, incident, distance_m=60)

    assert f"tel:{rider.phone_e164}" in console.get("/console", follow_redirects=True).text


def test_overtaken_report_cancels_nothing(rider, rider_client):
    incident = create_open_incident(rider)
    post_report(rider_client, incident, distance_m=2)
    earlier_time = (get_utc_now() - timedelta(seconds=10)).isoformat()

    response = post_report(rider_client, incident, distance_m=60, t=earlier_time)

    assert response.json["status"] == "open"


def test_reports_resume_after_the_phone_clock_was_set_back(rider, rider_client):
    incident = create_open_incident(rider)
    post_report(rider_client, incident, distance_m=2)
    move_time_back(incident, "report_received_at", seconds=30)
    earlier_time = (get_utc_now() - timedelta(hours=1)).isoformat()

    post_report(rider_client, incident, distance_m=30, t=earlier_time)

    assert incident.report_lat == build_report_body(distance_m=30)["lat"]


@pytest.mark.parametrize("offset_h", [-1, 1])
def test_wrong_phone_clock_does_not_affect_the_rule(rider, rider_client, offset_h):
    incident = create_open_incident(rider)
    phone_time = (get_utc_now() + timedelta(hours=offset_h)).isoformat()

    response = post_report(rider_client, incident, distance_m=60, t=phone_time)

    assert response.json["status"] == "cancelled_movement"


def test_report_after_a_cancellation_is_not_stored(rider, rider_client):
    incident = create_open_incident(rider)
    rider_client.post(f"/incidents/{incident.id}/cancel")

    post_report(rider_client, incident, distance_m=500)

    assert incident.report_lat is None


def test_foreign_report_is_not_found_and_cancels_nothing(rider_client):
    incident = create_open_incident(create_rider())

    assert post_report(rider_client, incident, is_riding=True).status_code == 404
    assert incident.status == "open"


def test_movement_after_dispatch_returns_to_the_queue_as_an_update(rider, rider_client, console):
    incident = create_dispatched_incident(rider)

    response = post_report(rider_client, incident, distance_m=60)

    assert response.json["status"] == "rescue_sent"
    assert list_queue_ids(console) == [str(incident.id)]


def test_acknowledged_movement_does_not_return_with_each_report(rider, rider_client, console):
    incident = create_dispatched_incident(rider)
    post_report(rider_client, incident, distance_m=60)
    post_action(console, incident, "acknowledge")

    post_report(rider_client, incident, distance_m=200)

    assert list_queue_ids(console) == []


def test_cancel_after_dispatch_is_one_update_and_keeps_the_status(rider, rider_client):
    incident = create_dispatched_incident(rider)

    responses = [rider_client.post(f"/incidents/{incident.id}/cancel") for _ in range(2)]

    assert [response.json["status"] for response in responses] == ["rescue_sent", "rescue_sent"]
    assert list_events(incident.id)[-2:] == ["dispatched", "cancelled"]
    assert incident.needs_acknowledgement
