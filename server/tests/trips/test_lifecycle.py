from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from outrider.clock import get_utc_now
from outrider.database import db
from outrider.trips.models import TripStatus
from outrider.trips.service import end_stale_trips
from outrider.trips.track_points import load_track
from tests.factories import (
    build_northbound_line,
    create_share_token,
    create_track,
    create_trip,
    report_crash,
)

PLAN = {"route_mode": "fun", "destination_lat": 43.76, "destination_lon": 7.45}


@pytest.fixture
def trip_url():
    return f"/trips/{uuid4()}"


def get_times(trip_json):
    return [datetime.fromisoformat(trip_json[name]) for name in ("started_at", "ended_at")]


def test_trip_starts_active_and_unshared(rider_client, trip_url):
    trip = rider_client.put(trip_url, json={}).json

    assert (trip["status"], trip["share_token"], trip["ended_at"]) == ("active", None, None)


def test_repeated_start_changes_nothing(rider_client, trip_url):
    body = PLAN | {"started_at": (get_utc_now() + timedelta(hours=1)).isoformat()}

    assert rider_client.put(trip_url, json=body).json == rider_client.put(trip_url, json=body).json


def test_omitted_fields_keep_their_values(rider_client, trip_url):
    trip = rider_client.put(trip_url, json=PLAN | {"share_token": create_share_token()}).json

    assert rider_client.put(trip_url, json={}).json == trip


def test_half_a_destination_is_refused(rider_client, trip_url):
    assert rider_client.put(trip_url, json={"destination_lat": 43.7}).status_code == 422


def test_late_start_does_not_reopen_an_ended_trip(rider_client, trip_url):
    rider_client.put(trip_url, json={})
    rider_client.post(f"{trip_url}/end", json={})

    assert rider_client.put(trip_url, json={}).json["status"] == "ended"


def test_end_summarizes_the_track(rider, rider_client):
    trip = create_trip(rider)
    create_track(trip, build_northbound_line(21, step_m=20))

    ended = rider_client.post(f"/trips/{trip.id}/end", json={"has_arrived": True}).json

    assert (ended["distance_m"], ended["has_arrived"]) == (400, True)
    assert ended["start_label"] == "La Turbie"
    assert ended["preview_polyline"]


def test_repeated_end_changes_nothing(rider, rider_client):
    url = f"/trips/{create_trip(rider).id}/end"
    ended = rider_client.post(url, json={"has_arrived": True}).json

    assert rider_client.post(url, json={}).json == ended


def test_trip_uploaded_later_keeps_its_times(rider_client, trip_url):
    started_at = get_utc_now() - timedelta(days=2)
    ended_at = started_at + timedelta(hours=3)
    rider_client.put(trip_url, json={"started_at": started_at.isoformat()})

    trip = rider_client.post(f"{trip_url}/end", json={"ended_at": ended_at.isoformat()}).json

    assert get_times(trip) == [started_at, ended_at]


@pytest.mark.parametrize("clock_error_days", [-9000, 1, 9000])
def test_wrong_phone_clock_keeps_the_duration_and_date(rider_client, trip_url, clock_error_days):
    phone_time = get_utc_now() + timedelta(days=clock_error_days)
    rider_client.put(trip_url, json={"started_at": phone_time.isoformat()})
    body = {"ended_at": (phone_time + timedelta(hours=2)).isoformat()}

    started_at, ended_at = get_times(rider_client.post(f"{trip_url}/end", json=body).json)

    assert ended_at - started_at == timedelta(hours=2)
    assert timedelta(0) <= get_utc_now() - ended_at < timedelta(minutes=5)


@pytest.mark.parametrize("clock_jump_days", [-1, 9000])
def test_clock_jump_during_a_trip_ends_it_now(rider_client, trip_url, clock_jump_days):
    started_at = get_utc_now() - timedelta(hours=1)
    rider_client.put(trip_url, json={"started_at": started_at.isoformat()})
    body = {"ended_at": (started_at + timedelta(days=clock_jump_days)).isoformat()}

    _, ended_at = get_times(rider_client.post(f"{trip_url}/end", json=body).json)

    assert timedelta(0) <= get_utc_now() - ended_at < timedelta(minutes=5)


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/end"), ("DELETE", "")])
def test_unresolved_incident_blocks_end_and_deletion(rider, rider_client, method, suffix):
    trip = create_trip(rider)
    report_crash(rider, trip, elapsed_s=0)

    response = rider_client.open(f"/trips/{trip.id}{suffix}", method=method, json={})

    assert (response.status_code, response.json["code"]) == (409, "incident_unresolved")


def test_deletion_removes_the_points(rider, rider_client):
    trip = create_trip(rider)
    trip_id = trip.id
    create_track(trip, build_northbound_line(5))

    assert rider_client.delete(f"/trips/{trip_id}").status_code == 204
    assert rider_client.get(f"/trips/{trip_id}").status_code == 404
    assert len(load_track(trip_id)) == 0


def test_stale_trip_ends_at_its_last_signal(rider):
    last_signal_at = get_utc_now() - timedelta(hours=25)
    started_at = last_signal_at - timedelta(hours=1)
    trip = create_trip(rider, started_at=started_at, last_signal_at=last_signal_at)

    end_stale_trips()

    db.session.refresh(trip)
    assert (trip.status, trip.ended_at) == (TripStatus.ENDED, last_signal_at)


def test_late_report_corrects_the_end_of_a_stale_trip(rider, rider_client):
    started_at = get_utc_now() - timedelta(days=2)
    ended_at = started_at + timedelta(hours=3)
    trip = create_trip(
        rider, started_at=started_at, phone_started_at=started_at, last_signal_at=started_at
    )
    end_stale_trips()

    rider_client.post(f"/trips/{trip.id}/end", json={"ended_at": ended_at.isoformat()})

    assert trip.ended_at == ended_at


def test_trip_silent_for_less_than_24_hours_stays_active(rider):
    trip = create_trip(rider, last_signal_at=get_utc_now() - timedelta(hours=23))

    end_stale_trips()

    assert trip.status is TripStatus.ACTIVE


def test_stale_trip_with_an_unresolved_incident_stays_active(rider):
    trip = create_trip(rider, last_signal_at=get_utc_now() - timedelta(hours=25))
    report_crash(rider, trip)

    end_stale_trips()

    assert trip.status is TripStatus.ACTIVE
