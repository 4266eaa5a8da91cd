from datetime import timedelta

import pytest
from sqlalchemy import update

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.geometry import decode_polyline
from outrider.sharing import service
from outrider.sharing.schemas import ShareState, ShareStatus
from outrider.sharing.service import get_share_state
from outrider.trips.models import TrackPoint
from tests.factories import (
    build_northbound_line,
    build_points,
    create_rider,
    create_track,
    create_trip,
    report_crash,
)

TOKEN = "A1b2" * 8
LINE = build_northbound_line(11, step_m=20)
UNAVAILABLE = ShareState(status=ShareStatus.UNAVAILABLE)


@pytest.fixture
def trip(rider):
    trip = create_trip(rider, share_token=TOKEN)
    create_track(trip, LINE)
    return trip


@pytest.fixture
def published_events(monkeypatch):
    events = []
    monkeypatch.setattr(service, "publish_event", lambda *arguments: events.append(arguments))
    return events


def test_active_trip_shows_the_name_position_and_trail(trip):
    state = get_share_state(TOKEN)

    assert (state.status, state.rider_name, state.distance_m) == ("riding", "Camille Roux", 200)
    assert (state.position.lat, state.position.lon) == LINE[-1]
    assert decode_polyline(state.trail)[0] == LINE[0]


def test_trail_does_not_keep_the_spacing_of_fixes(trip):
    assert len(decode_polyline(get_share_state(TOKEN).trail)) == 2


def upload_position(client, trip, position, t):
    client.post(f"/trips/{trip.id}/points", json={"points": build_points([position], t)})


def age_uploads(seconds):
    earlier_time = TrackPoint.received_at - timedelta(seconds=seconds)
    db.session.execute(update(TrackPoint).values(received_at=earlier_time))
    db.session.commit()


def test_position_follows_a_phone_whose_clock_was_set_back(rider_client, trip):
    age_uploads(15)

    upload_position(rider_client, trip, (43.8, 7.5), trip.started_at - timedelta(hours=1))

    assert get_share_state(TOKEN).position.lat == 43.8


def test_overtaken_upload_does_not_move_the_position_back(rider_client, trip):
    upload_position(rider_client, trip, (43.8, 7.5), trip.started_at - timedelta(seconds=5))

    assert get_share_state(TOKEN).position.lat == LINE[-1][0]


def test_late_duplicate_does_not_move_the_position_back(rider_client, trip):
    age_uploads(60)

    upload_position(rider_client, trip, LINE[0], trip.started_at)

    assert get_share_state(TOKEN).position.lat == LINE[-1][0]


def test_trip_without_points_has_no_position(rider):
    create_trip(rider, share_token=TOKEN)

    state = get_share_state(TOKEN)

    assert (state.status, state.position, state.trail) == ("riding", None, "")


@pytest.mark.parametrize(("age_s", "expected_status"), [(30, "riding"), (60, "no_signal")])
def test_signal_is_lost_after_60_seconds(trip, age_s, expected_status):
    trip.last_signal_at = get_utc_now() - timedelta(seconds=age_s)
    db.session.commit()

    assert get_share_state(TOKEN).status == expected_status


def test_upload_restores_the_signal_whatever_the_phone_clock(rider_client, trip):
    trip.last_signal_at = get_utc_now() - timedelta(minutes=5)
    db.session.commit()
    points = build_points(LINE, started_at=get_utc_now() - timedelta(days=400))

    rider_client.post(f"/trips/{trip.id}/points", json={"points": points})

    assert get_share_state(TOKEN).status == "riding"


def test_countdown_does_not_alarm_contacts(rider, trip):
    report_crash(rider, trip, elapsed_s=0)

    assert get_share_state(TOKEN).incident is None


def test_incident_past_its_countdown_shows_an_alert(rider, trip):
    incident = report_crash(rider, trip)

    state = get_share_state(TOKEN)

    assert (state.status, state.incident.status) == ("incident", "open")
    assert (state.incident.lat, state.incident.lon) == (incident.lat, incident.lon)


def test_overdue_countdown_shows_an_alert_without_the_worker(client, rider, trip):
    report_crash(rider, trip, elapsed_s=0).deadline_at = get_utc_now()
    db.session.commit()

    assert client.get(f"/share/{TOKEN}/state").json["status"] == "incident"


def test_cancelled_incident_clears_the_alert(rider, rider_client, trip):
    rider_client.post(f"/incidents/{report_crash(rider, trip).id}/cancel", json={})

    assert get_share_state(TOKEN).status == "riding"


def test_alert_holds_no_medical_data_or_phone_number(app):
    rider = create_rider(medical_notes="Asthma", blood_type="AB+", consent_medical=True)
    report_crash(rider, create_trip(rider, share_token=TOKEN))

    text = get_share_state(TOKEN).model_dump_json()

    assert not [
        value for value in ("Asthma", "AB+", rider.phone_e164, rider.email) if value in text
    ]


@pytest.mark.parametrize(("has_arrived", "status"), [(True, "arrived"), (False, "ended")])
def test_ended_trip_shows_only_the_name_and_outcome(rider_client, trip, has_arrived, status):
    rider_client.post(f"/trips/{trip.id}/end", json={"has_arrived": has_arrived})

    expected = ShareState(status=status, rider_name="Camille Roux", ended_at=trip.ended_at)
    assert get_share_state(TOKEN) == expected


def test_link_expires_24_hours_after_the_end(rider_client, trip, monkeypatch):
    rider_client.post(f"/trips/{trip.id}/end", json={})
    assert trip.share_expires_at == trip.ended_at + timedelta(hours=24)

    monkeypatch.setattr(service, "get_utc_now", lambda: trip.share_expires_at)

    assert get_share_state(TOKEN) == UNAVAILABLE


def test_revoked_link_is_unavailable(rider_client, trip):
    rider_client.put(f"/trips/{trip.id}", json={"share_token": None})

    assert get_share_state(TOKEN) == UNAVAILABLE


@pytest.mark.parametrize("token", ["x" * 32, TOKEN.lower(), "", "\x00", f"{TOKEN}\n"], ids=ascii)
def test_unknown_token_is_unavailable(trip, token):
    assert get_share_state(token) == UNAVAILABLE


def test_upload_publishes_the_newest_position_without_its_time(
    rider_client, trip, published_events
):
    rider_client.post(f"/trips/{trip.id}/points", json={"points": build_points(LINE)[::-1]})

    position = {"lat": LINE[-1][0], "lon": LINE[-1][1], "accuracy_m": 5}
    assert published_events == [("trip:position", position, f"share:{TOKEN}")]


def test_revoked_link_receives_no_later_position(rider_client, trip, published_events):
    rider_client.put(f"/trips/{trip.id}", json={"share_token": None})
    rider_client.post(f"/trips/{trip.id}/points", json={"points": build_points(LINE)})

    assert published_events == [("incident:update", {"status": "unavailable"}, f"share:{TOKEN}")]


def test_ended_trip_publishes_no_late_position(rider_client, trip, published_events):
    rider_client.post(f"/trips/{trip.id}/end", json={})
    rider_client.post(f"/trips/{trip.id}/points", json={"points": build_points(LINE)})

    assert published_events == [("incident:update", {"status": "ended"}, f"share:{TOKEN}")]
