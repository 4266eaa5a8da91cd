import re
from datetime import timedelta

import pytest

from outrider.clock import get_utc_now
from outrider.database import db
from tests.factories import LA_TURBIE, create_ended_trip, create_rider, create_track, create_trip
from tests.incident_factories import (
    create_called_incident,
    create_countdown,
    create_dispatched_incident,
    create_open_incident,
)

TOKEN = "A1b2" * 8
URL = f"/share/{TOKEN}"
NO_LONGER_SHARED = "This trip is no longer shared"


@pytest.fixture
def trip(rider):
    trip = create_trip(rider, share_token=TOKEN)
    create_track(trip, [LA_TURBIE])
    return trip


def read_page_text(client):
    body = client.get(URL).text.partition("<body")[2]
    return " ".join(re.sub(r"<[^>]*>", " ", body).split())


@pytest.mark.usefixtures("trip")
def test_active_trip_shows_the_rider_and_the_town(client):
    assert "Camille Roux Riding Near La Turbie" in read_page_text(client)


def test_trip_without_points_waits_for_a_position(client, rider):
    create_trip(rider, share_token=TOKEN)

    assert "Waiting for the first position" in read_page_text(client)


def test_silent_trip_shows_no_signal(client, trip):
    trip.last_signal_at = get_utc_now() - timedelta(seconds=61)
    db.session.commit()

    assert "No signal since" in read_page_text(client)


def test_countdown_shows_no_alert(client, rider, trip):
    create_countdown(rider, trip_id=trip.id)

    assert "Call 112" not in read_page_text(client)


@pytest.mark.parametrize(
    ("create_incident", "expected_text"),
    [
        (create_open_incident, "Our rescue desk has been alerted"),
        (lambda rider, **fields: create_called_incident(rider, 2, **fields), "2 of 3 calls made"),
        (create_dispatched_incident, "Rescue has been sent"),
    ],
)
def test_alert_shows_the_rescue_status(client, rider, trip, create_incident, expected_text):
    create_incident(rider, trip_id=trip.id)

    assert expected_text in read_page_text(client)


def test_alert_shows_the_position_and_the_emergency_number(client, rider, trip):
    create_open_incident(rider, trip_id=trip.id)

    assert "Call 112 Position La Turbie, France 43.74530, 7.40100" in read_page_text(client)


def test_alert_outside_coverage_promises_no_rescue(client, rider, trip):
    create_open_incident(rider, trip_id=trip.id, lat=51.5, lon=-0.12)

    assert "We can’t promise rescue" in read_page_text(client)


def test_alert_holds_no_medical_data_or_phone_number(client, rider, trip):
    rider.consent_medical, rider.medical_notes = True, "Asthma"
    create_open_incident(rider, trip_id=trip.id)

    assert not re.search("Asthma|639981248", client.get(URL).text)


@pytest.mark.parametrize(("has_arrived", "badge"), [(True, "Arrived"), (False, "Ended")])
def test_ended_trip_shows_how_it_ended(client, rider, has_arrived, badge):
    create_ended_trip(rider, share_token=TOKEN, has_arrived=has_arrived)

    assert re.search(f"Camille Roux {badge} .* {NO_LONGER_SHARED}", read_page_text(client))


def test_expired_unknown_and_malformed_links_are_identical(client, rider):
    create_ended_trip(rider, share_token=TOKEN, share_expires_at=get_utc_now())

    responses = [client.get(f"/share/{token}") for token in (TOKEN, "B" * 32, "short", "%00")]

    assert len({(response.status, response.text) for response in responses}) == 1
    assert NO_LONGER_SHARED in responses[0].text


def test_markup_in_the_name_is_escaped(client):
    create_trip(create_rider(display_name="</script><img src=x>"), share_token=TOKEN)

    assert "<img src=x" not in client.get(URL).text + client.get(f"{URL}/state").json["panel_html"]


@pytest.mark.usefixtures("trip")
@pytest.mark.parametrize("url", [URL, f"{URL}/state"])
def test_response_is_not_cached_indexed_or_referred(client, url):
    headers = client.get(url).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "no-referrer"
