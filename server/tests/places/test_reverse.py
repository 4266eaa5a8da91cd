import pytest

from outrider.places.reverse import describe_position
from outrider.places.towns import find_nearest_town


@pytest.mark.usefixtures("app", "region_directory")
class TestInsideRegion:
    def test_position_on_a_road_names_it(self, rider_client):
        assert rider_client.get("/reverse?lat=43.7455&lon=7.401").json == {
            "label": "Rue Droite, La Turbie, France",
            "road": "Rue Droite",
            "town": "La Turbie",
            "region": "Provence-Alpes-Côte d'Azur",
            "country": "France",
        }

    def test_position_beside_a_road_gives_both_distances(self):
        assert describe_position(43.75, 7.39).label == (
            "70 m from La Provençale (A 8), 1.0 km north-west of La Turbie, France"
        )

    def test_position_far_from_any_road_names_none(self):
        assert describe_position(43.70, 7.45).road is None

    @pytest.mark.parametrize(
        ("position", "expected_country"),
        [((43.7475, 7.4365), "Monaco"), ((43.7345, 7.4115), "France")],
    )
    def test_country_follows_the_border_and_not_the_nearest_town(self, position, expected_country):
        assert describe_position(*position).country == expected_country


@pytest.mark.usefixtures("app")
class TestWithoutRegion:
    @pytest.mark.parametrize(
        ("position", "expected_label"),
        [
            ((43.7455, 7.401), "La Turbie, France"),
            ((-21.1, 55.5), "5.0 km north-east of Cilaos, Réunion"),
            ((47.14, 9.52), "3.2 km north-east of Sevelen (Switzerland), Liechtenstein"),
            ((51.5, -0.12), "51.50000, -0.12000, United Kingdom"),
            ((0, 0), "0.00000, 0.00000"),
            ((-90, 180), "-90.00000, 180.00000"),
        ],
    )
    def test_label_comes_from_the_bundled_data(self, position, expected_label):
        assert describe_position(*position).label == expected_label

    def test_search_is_unavailable(self, rider_client):
        assert rider_client.get("/places?q=eze").json["code"] == "maps_unavailable"

    @pytest.mark.parametrize("query", ["lat=43", "lat=91&lon=7", "lat=nan&lon=7", "lat=x&lon=7"])
    def test_invalid_position_is_refused(self, rider_client, query):
        assert rider_client.get(f"/reverse?{query}").status_code == 422


def test_nearest_town_has_its_region_and_country():
    town = find_nearest_town(48.137, 11.575)

    assert (town.name, town.region, town.country) == ("Munich", "Bavaria", "Germany")
