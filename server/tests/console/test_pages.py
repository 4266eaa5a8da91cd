import html
import json
import re
from uuid import uuid4

import pytest

from dev.processes import find_free_port
from outrider.console import page_views, queries
from outrider.database import db
from outrider.geometry import encode_polyline
from tests.factories import (
    build_northbound_line,
    create_contact,
    create_rider,
    create_support_message,
    create_track,
    create_trip,
)
from tests.incident_factories import (
    build_report_body,
    create_dispatched_incident,
    create_open_incident,
    list_queue_ids,
    move_time_back,
    post_action,
)


@pytest.fixture
def consenting_rider(app):
    return create_rider(consent_medical=True, blood_type="AB-", medical_notes="Penicillin allergy")


def get_page(console, incident):
    response = console.get(f"/console/incidents/{incident.id}")
    assert response.status_code == 200
    return response.text


def get_trail_polyline(console, incident):
    state = re.search(r"data-map-state='([^']*)'", get_page(console, incident))[1]
    return json.loads(state)["trail_polyline"]


def test_queue_is_oldest_first(rider, console):
    newer_incident = create_open_incident(rider)
    older_incident = create_open_incident(rider)
    move_time_back(older_incident, "opened_at", minutes=1)

    assert list_queue_ids(console) == [str(older_incident.id), str(newer_incident.id)]


def test_unresolved_incident_precedes_an_older_cancellation(rider, rider_client, console):
    cancelled_incident = create_open_incident(rider)
    rider_client.post(f"/incidents/{cancelled_incident.id}/cancel")
    open_incident = create_open_incident(rider)

    assert list_queue_ids(console) == [str(open_incident.id), str(cancelled_incident.id)]


def test_detail_shows_place_coordinates_and_phone_numbers(rider, console):
    create_contact(rider, phone_e164="+33639980011")

    page = html.unescape(get_page(console, create_open_incident(rider)))

    assert "La Turbie" in page
    assert "43.74530, 7.40100" in page
    assert "43°44'43.1\"N 7°24'03.6\"E" in page
    assert f"tel:{rider.phone_e164}" in page
    assert "tel:+33639980011" in page


def test_outside_coverage_is_flagged(rider, console):
    incident = create_open_incident(rider, lat=51.5072, lon=-0.1276)

    assert "No rescue was promised here" in get_page(console, incident)


def test_summary_adds_a_better_position_than_the_crash_point(rider, rider_client, console):
    incident = create_open_incident(rider, accuracy_m=800)

    rider_client.post(f"/incidents/{incident.id}/positions", json=build_report_body(300))

    assert "Phone’s latest position" in get_page(console, incident)


def test_silent_phone_is_flagged(rider, console):
    incident = create_open_incident(rider)
    move_time_back(incident, "last_signal_at", seconds=45)

    assert "Phone silent" in get_page(console, incident)


def test_medical_data_needs_consent(console):
    incident = create_open_incident(create_rider(medical_notes="Penicillin allergy"))

    assert "Penicillin" not in get_page(console, incident)


def test_medical_data_is_shown_while_unresolved(consenting_rider, console):
    assert "Penicillin" in get_page(console, create_open_incident(consenting_rider))


def test_medical_data_is_hidden_once_closed(consenting_rider, console):
    incident = create_open_incident(consenting_rider)

    post_action(console, incident, "close")

    assert "Penicillin" not in get_page(console, incident)


@pytest.mark.parametrize(("age_h", "is_shown"), [(23, True), (24, False)])
def test_personal_data_is_shown_for_a_day_after_dispatch(
    consenting_rider, console, age_h, is_shown
):
    incident = create_dispatched_incident(consenting_rider)
    move_time_back(incident, "resolved_at", hours=age_h)

    page = get_page(console, incident)

    assert ["Penicillin" in page, "AB-" in page, "98 12 48" in page] == [is_shown] * 3


def test_trail_is_shown_until_the_incident_is_closed(rider, console):
    trip, line = create_trip(rider), build_northbound_line(2)
    create_track(trip, line)
    incident = create_open_incident(rider, trip_id=trip.id)
    assert get_trail_polyline(console, incident) == encode_polyline(line)

    post_action(console, incident, "close")

    assert get_trail_polyline(console, incident) == ""


def test_trail_does_not_reveal_speed_by_its_spacing(rider, console):
    trip, line = create_trip(rider), build_northbound_line(30)
    create_track(trip, line)

    trail_polyline = get_trail_polyline(console, create_open_incident(rider, trip_id=trip.id))

    assert trail_polyline == encode_polyline([line[0], line[-1]])


def test_foreign_trip_shows_no_trail(rider, console):
    foreign_trip = create_trip(create_rider())
    create_track(foreign_trip, build_northbound_line(5))

    assert get_trail_polyline(console, create_open_incident(rider, trip_id=foreign_trip.id)) == ""


def test_names_and_notes_stay_text(console):
    incident = create_open_incident(create_rider(display_name="<b>李雷 O'Brien"))
    post_action(console, incident, "notes", note="<i>note")

    page = get_page(console, incident)

    assert "&lt;b&gt;李雷 O&#39;Brien" in page
    assert "&lt;i&gt;note" in page
    assert not re.search("<b>|<i>note", page)


def test_page_allows_no_other_host(rider, console):
    response = console.get(f"/console/incidents/{create_open_incident(rider).id}")

    assert "default-src 'self'" in response.headers["Content-Security-Policy"]
    assert not re.search(r'(src|href)="(https?:)?//', response.text)


@pytest.mark.parametrize(
    "path",
    [f"incidents/{uuid4()}", f"support/{uuid4()}", "history?cursor=x"],
    ids=["incident", "message", "cursor"],
)
def test_missing_object_keeps_the_console_on_screen(console, path):
    response = console.get(f"/console/{path}")

    assert 'id="navigation"' in response.text
    assert "no longer here" in response.text


def test_history_filters_by_outcome(rider, console):
    dispatched_incident = create_dispatched_incident(rider)
    closed_incident = create_open_incident(rider)
    post_action(console, closed_incident, "close")

    page = console.get("/console/history?status=rescue_sent").text

    assert str(dispatched_incident.id) in page
    assert str(closed_incident.id) not in page


def test_history_links_to_older_incidents(rider, console, monkeypatch):
    monkeypatch.setattr(page_views, "PAGE_SIZE", 1)
    older_incident = create_dispatched_incident(rider)
    create_dispatched_incident(rider)

    older_url = re.search(r'href="([^"]+)">Older', console.get("/console/history").text)[1]

    assert str(older_incident.id) in console.get(html.unescape(older_url)).text


def test_answer_is_emailed_and_moves_the_message(rider, console, mail_sink):
    message = create_support_message(rider)
    assert str(message.id) in console.get("/console/support").text

    console.post(f"/console/api/support-messages/{message.id}/answer", json={"answer": "Try this."})

    assert mail_sink.messages[0].to == rider.email
    assert str(message.id) not in console.get("/console/support").text
    assert "Try this." in console.get(f"/console/support/{message.id}?answered=1").text


def test_answer_that_cannot_be_sent_leaves_the_message_open(rider, console, settings, monkeypatch):
    message = create_support_message(rider)
    monkeypatch.setattr(settings, "mail_port", find_free_port())

    url = f"/console/api/support-messages/{message.id}/answer"

    assert console.post(url, json={"answer": "Try this."}).status_code == 503
    assert message.answered_at is None


def test_page_renders_when_the_incident_is_closed_between_its_queries(rider, console, monkeypatch):
    incident = create_open_incident(rider)
    list_recently_resolved = queries.list_recently_resolved

    def close_and_list():
        with db.engine.begin() as other_connection:
            other_connection.exec_driver_sql(
                "UPDATE incidents SET status = 'closed_ok', resolved_at = now()"
            )
        return list_recently_resolved()

    monkeypatch.setattr(queries, "list_recently_resolved", close_and_list)

    assert 'data-testid="incident-status">Rider OK' in get_page(console, incident)
