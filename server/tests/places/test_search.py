import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from outrider.places.schemas import MAX_QUERY_LENGTH
from outrider.places.search import RESULT_COUNT, search_places

MONACO = (43.73, 7.42)

pytestmark = pytest.mark.usefixtures("app", "region_directory")


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("eze", "Èze"),
        ("MÜNCHEN", "Munich"),
        ("koeln", "Köln"),
        ("st etienne", "Saint-Étienne"),
        ("saint gallen", "Sankt Gallen"),
        ("  la   turb", "La Turbie"),
        ("cap d’ail", "Cap-d'Ail"),
        ("cap dail", "Cap-d'Ail"),
        ("roma", "Rome"),
        ("eu", "Eu"),
        ("nice, france", "Nice"),
        ("bd larvotto", "Boulevard du Larvotto"),
        ("12 avenue de la Costa, 98000 Monaco", "Avenue de la Costa"),
        ("boulevard grimaldi monaco", "Rue Grimaldi"),
        ("D2564", "D 2564"),
        ("casino monaco", "Casino de Monte Carlo"),
        ("la turbie town centre", "La Turbie"),
        ("marsielle", "Marseille"),
        ("roqebrune", "Roquebrune-Cap-Martin"),
    ],
)
def test_best_match_is_first(text, expected_name):
    assert search_places(text, MONACO)[0].name == expected_name


def test_larger_town_is_first_without_an_origin():
    assert search_places("frankfurt")[0].name == "Frankfurt am Main"


def test_nearby_town_is_first_with_an_origin():
    assert search_places("frankfurt", (52.34, 14.55))[0].name == "Frankfurt (Oder)"


def test_town_of_both_sources_is_listed_once():
    towns = [place for place in search_places("la turbie") if place.kind == "town"]

    assert [town.name for town in towns] == ["La Turbie"]


def test_fuel_stations_are_found_by_category_and_name_their_road():
    places = search_places("petrol", MONACO)

    assert {place.kind for place in places} == {"fuel"}
    assert "Fuel · Boulevard Charles III, Monaco" in [place.detail for place in places]


@pytest.mark.parametrize(("text", "expected"), [("eze", True), ("paris", False)])
def test_place_says_whether_it_has_road_data(text, expected):
    assert search_places(text)[0].has_road_data is expected


def test_coordinates_give_one_described_place():
    (place,) = search_places("43.7455, 7.401")

    assert (place.kind, place.lat, place.lon) == ("coordinates", 43.7455, 7.401)
    assert place.detail == "Rue Droite, La Turbie, France"


@pytest.mark.parametrize("text", ['"eze', "eze*", "^eze", "(eze)", "{eze}:", "-eze", "eze\0"])
def test_query_syntax_is_plain_text(text):
    assert search_places(text)[0].name == "Èze"


def test_operator_word_is_plain_text():
    assert search_places("eze OR paris") == []


@pytest.mark.parametrize("text", ["", "   ", "*", "\ud800"])
def test_text_without_words_finds_nothing(text):
    assert search_places(text) == []


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.text(max_size=40))
def test_any_text_gives_a_bounded_list(text):
    assert len(search_places(text, MONACO)) <= RESULT_COUNT


def test_endpoint_lists_places(rider_client):
    response = rider_client.get("/places?q=eze&lat=43.73&lon=7.42")

    assert response.json["items"][0]["detail"] == "Provence-Alpes-Côte d'Azur, France"


@pytest.mark.parametrize(
    "query", ["", "q=eze&lat=43", "q=eze&lat=91&lon=7", f"q={'a' * (MAX_QUERY_LENGTH + 1)}"]
)
def test_endpoint_refuses_an_invalid_query(rider_client, query):
    assert rider_client.get(f"/places?{query}").status_code == 422
