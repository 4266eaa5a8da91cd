import pytest

from outrider.database import db
from outrider.routing import service

EZE, ROQUEBRUNE, PARIS, NICE = "43.7279,7.3616", "43.7652,7.4602", "48.8566,2.3522", "43.70,7.20"


def get_routes(client, **query):
    return client.get("/routes", query_string={"from": EZE, "to": ROQUEBRUNE} | query)


@pytest.mark.parametrize("mode", ["fast", "fun", "compromise"])
def test_returns_up_to_three_routes_with_steps_and_bends(rider_client, region_directory, mode):
    body = get_routes(rider_client, mode=mode).json

    assert 1 <= len(body["routes"]) <= 3
    for route in body["routes"]:
        assert body["fastest_duration_s"] <= route["duration_s"]
        assert len(route["steps"]) > 2
        assert len(route["bends"]) > 2


def test_accepts_coordinates_with_spaces(rider_client, region_directory):
    response = get_routes(rider_client, to=" 43.7652, 7.4602 ")

    assert response.json == get_routes(rider_client).json


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("from", "43.7"),
        ("from", "43.7,7.4,100"),
        ("from", "north,east"),
        ("from", ""),
        ("to", "91,7.4"),
        ("to", "43.7,181"),
        ("to", "nan,7.4"),
        ("to", "inf,7.4"),
        ("mode", "scenic"),
        ("heading", "361"),
        ("heading", "nan"),
        ("speed", "50"),
    ],
)
def test_names_the_field_of_a_malformed_query(rider_client, region_directory, field, value):
    response = get_routes(rider_client, **{field: value})

    assert response.status_code == 422
    assert list(response.json["fields"]) == [field]


@pytest.mark.parametrize(
    ("query", "expected_code", "expected_text"),
    [
        ({"from": NICE}, "no_road_data", "start point"),
        ({"to": NICE}, "no_road_data", "destination"),
        ({"from": "90,180", "to": "89,-180"}, "no_road_data", "start point"),
        ({"to": EZE}, "same_endpoints", "same place"),
        ({"to": PARIS}, "too_far", "500 km"),
    ],
)
def test_explains_ends_that_cannot_be_routed(
    rider_client, region_directory, query, expected_code, expected_text
):
    response = get_routes(rider_client, **query)

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert expected_text in response.json["message"]


def test_limits_the_rate_of_route_requests(rider_client, region_directory, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_routes", "1 per hour")

    assert [get_routes(rider_client).status_code for _ in range(2)] == [200, 429]


@pytest.mark.parametrize("field", ["from", "to"])
def test_names_the_end_that_has_no_road_data(rider_client, region_directory, field):
    body = get_routes(rider_client, **{field: NICE}).json

    assert body["fields"] == {field: body["message"]}


def test_holds_no_database_connection_during_a_search(rider_client, region_directory, monkeypatch):
    transaction_states = []

    def record_transaction_state(function):
        transaction_states.append(db.session().in_transaction())
        return function()

    monkeypatch.setattr(service, "run_in_thread", record_transaction_state)

    get_routes(rider_client)

    assert transaction_states == [False]


def test_returns_the_lookahead_path_with_its_bends(rider_client, region_directory):
    step = get_routes(rider_client).json["routes"][0]["steps"][1]
    query = {"lat": step["lat"], "lon": step["lon"], "heading": step["bearing_after"]}

    response = rider_client.get("/lookahead-path", query_string=query)

    assert response.status_code == 200
    assert response.json["bends"]


@pytest.mark.parametrize(
    "path", [f"/routes?from={EZE}&to={ROQUEBRUNE}", "/lookahead-path?lat=43.7&lon=7.4&heading=0"]
)
def test_answers_503_without_a_region(rider_client, path):
    response = rider_client.get(path)

    assert (response.status_code, response.json["code"]) == (503, "maps_unavailable")
