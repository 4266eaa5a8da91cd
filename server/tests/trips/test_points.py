import json
from datetime import UTC, datetime
from itertools import batched
from uuid import uuid4

import numpy as np
import pytest

from outrider.geometry import decode_polyline
from outrider.trips.track_points import load_track
from tests.factories import build_northbound_line, build_points, create_ended_trip, create_trip


@pytest.fixture
def trip(rider):
    return create_trip(rider)


def upload_points(client, trip, points):
    return client.post(f"/trips/{trip.id}/points", json={"points": points})


def get_detail(client, trip):
    return client.get(f"/trips/{trip.id}").json


def test_reordered_and_repeated_batches_give_a_complete_trail(rider_client, trip):
    line = build_northbound_line(30)
    points = build_points(line)

    for batch in (points[20:], points[:12], points[8:22][::-1], points[:12], [points[3]] * 2):
        assert upload_points(rider_client, trip, batch).status_code == 204

    trail = decode_polyline(get_detail(rider_client, trip)["polyline"])
    np.testing.assert_allclose(trail, line, atol=1e-6)


def test_two_hour_trip_with_a_late_half_hour_has_the_right_distance(rider_client, trip):
    points = build_points(build_northbound_line(7201, step_m=20))

    for batch in batched(points[:1800] + points[3600:] + points[1800:3600], 500):
        upload_points(rider_client, trip, batch)
    ended = rider_client.post(f"/trips/{trip.id}/end", json={}).json

    assert len(load_track(trip.id)) == 7201
    assert ended["distance_m"] == 144_000


def test_active_trip_reports_the_distance_so_far(rider_client, trip):
    upload_points(rider_client, trip, build_points(build_northbound_line(11, step_m=20)))

    assert get_detail(rider_client, trip)["distance_m"] == 200


def test_points_after_the_end_update_the_distance(rider, rider_client):
    trip = create_ended_trip(rider)

    upload_points(rider_client, trip, build_points(build_northbound_line(11, step_m=20)))

    assert trip.distance_m == 200


@pytest.mark.parametrize("year", [1970, 2099])
def test_points_from_a_wrong_clock_are_stored(rider_client, trip, year):
    points = build_points(build_northbound_line(3), started_at=datetime(year, 1, 1, tzinfo=UTC))

    upload_points(rider_client, trip, points)

    assert len(load_track(trip.id)) == 3


def test_empty_batch_is_accepted(rider_client, trip):
    assert upload_points(rider_client, trip, []).status_code == 204


def test_batch_over_500_points_is_refused(rider_client, trip):
    response = upload_points(rider_client, trip, build_points(build_northbound_line(501)))

    assert list(response.json["fields"]) == ["points"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lat", 90.1),
        ("lon", float("nan")),
        ("accuracy_m", float("inf")),
        ("accuracy_m", -1),
        ("t", "2027-01-10T10:00:00"),
        ("t", "0001-01-01T00:00:00+23:00"),
        ("speed", 12),
    ],
)
def test_invalid_point_is_named_and_the_batch_is_not_stored(rider_client, trip, field, value):
    points = build_points(build_northbound_line(2))
    points[1][field] = value

    response = rider_client.post(f"/trips/{trip.id}/points", data=json.dumps({"points": points}))

    assert list(response.json["fields"]) == [f"points.1.{field}"]
    assert len(load_track(trip.id)) == 0


def test_points_do_not_create_a_trip(rider_client):
    response = rider_client.post(f"/trips/{uuid4()}/points", json={"points": []})

    assert response.status_code == 404
