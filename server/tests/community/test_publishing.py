import pytest
import shapely

from dev.sample_data import EZE, MONACO, ROQUEBRUNE
from dev.tracks import add_noise, sample_line
from outrider.geometry import METRES_PER_DEGREE, decode_polyline, get_distance_m, get_length_m
from outrider.routing.service import plan_routes
from outrider.schemas import RouteMode
from tests.factories import (
    build_northbound_line,
    create_ended_trip,
    create_rider,
    create_track,
    create_trip,
)

pytestmark = pytest.mark.usefixtures("region_directory")

STEP_M = 10
STRIPPED_POINT_COUNT = 500 // STEP_M


@pytest.fixture
def rider(app):
    return create_rider(consent_community=True)


@pytest.fixture
def route(app):
    return plan_routes(EZE, ROQUEBRUNE, RouteMode.FAST).routes[0]


@pytest.fixture
def line(route):
    return sample_line(decode_polyline(route.polyline), STEP_M)


def record_trip(rider, line, **columns):
    trip = create_ended_trip(rider, **columns)
    create_track(trip, line)
    return trip


def publish_trip(client, trip):
    return client.post("/community-rides", json={"trip_id": trip.id, "title": "Corniche"})


def test_first_and_last_500_m_are_stripped(rider, rider_client, line):
    ride = publish_trip(rider_client, record_trip(rider, line)).json

    published_line = decode_polyline(ride["polyline"])
    assert get_distance_m(published_line[0], line[STRIPPED_POINT_COUNT]) < 30
    assert get_distance_m(published_line[-1], line[-1 - STRIPPED_POINT_COUNT]) < 30
    assert ride["distance_m"] == pytest.approx(get_length_m(line) - 1000, rel=0.02)


def test_drift_while_parked_does_not_count_towards_the_500_m(rider, rider_client, line):
    parked = add_noise([line[0]] * 600, sigma_m=3)

    ride = publish_trip(rider_client, record_trip(rider, parked + line)).json

    assert get_distance_m(decode_polyline(ride["polyline"])[0], line[STRIPPED_POINT_COUNT]) < 30


def test_gps_noise_does_not_change_the_bend_score(rider, rider_client, line):
    exact_ride = publish_trip(rider_client, record_trip(rider, line)).json
    noisy_ride = publish_trip(rider_client, record_trip(rider, add_noise(line, sigma_m=4))).json

    assert noisy_ride["bend_score"] == pytest.approx(exact_ride["bend_score"], abs=2)


def test_preview_shows_what_is_published(rider, rider_client, line):
    trip = record_trip(rider, line)

    preview = rider_client.post("/community-rides/preview", json={"trip_id": trip.id}).json

    assert preview.items() <= publish_trip(rider_client, trip).json.items()


def test_ride_takes_the_trip_mode_and_a_region_from_the_towns(rider, rider_client, line):
    trip = record_trip(rider, line, route_mode=RouteMode.COMPROMISE)

    ride = publish_trip(rider_client, trip).json

    assert ride["route_mode"] == "compromise"
    assert ride["region"] == "Provence-Alpes-Côte d'Azur"


def test_publishing_needs_consent(rider, rider_client, line):
    rider_client.patch("/me", json={"consent_community": False})

    response = publish_trip(rider_client, record_trip(rider, line))

    assert (response.status_code, response.json["code"]) == (403, "consent_required")


def test_active_trip_is_refused(rider, rider_client):
    assert publish_trip(rider_client, create_trip(rider)).json["code"] == "trip_active"


@pytest.mark.parametrize("point_count", [0, 1, 140])
def test_short_trip_is_refused(rider, rider_client, line, point_count):
    response = publish_trip(rider_client, record_trip(rider, line[:point_count]))

    assert (response.status_code, response.json["code"]) == (422, "trip_too_short")


def test_trip_without_road_data_is_refused(rider, rider_client):
    trip = record_trip(rider, build_northbound_line(200, start=(48.85, 2.35)))

    assert publish_trip(rider_client, trip).json["code"] == "no_road_data"


def test_ride_outlives_its_trip(rider, rider_client, line):
    trip = record_trip(rider, line)
    ride_id = publish_trip(rider_client, trip).json["id"]

    rider_client.delete(f"/trips/{trip.id}")

    assert rider_client.get(f"/community-rides/{ride_id}").status_code == 200


def test_route_leads_to_the_start_and_follows_the_line(rider, rider_client, line):
    ride = publish_trip(rider_client, record_trip(rider, line)).json
    query = {"from": f"{MONACO[0]},{MONACO[1]}"}

    route = rider_client.get(f"/community-rides/{ride['id']}/route", query_string=query).json

    route_line = decode_polyline(route["polyline"])
    corridor = shapely.LineString(route_line).buffer(15 / METRES_PER_DEGREE)
    assert get_distance_m(route_line[0], MONACO) < 100
    assert corridor.contains(shapely.LineString(decode_polyline(ride["polyline"])))
