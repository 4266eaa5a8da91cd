import pytest

from outrider.places.build import build_places
from outrider.places.database import PLACE_DATABASE
from outrider.places.nearby_roads import find_nearby_road
from tests.map_extracts import ExtractBuilder, build_square


@pytest.fixture(scope="module")
def connection(tmp_path_factory):
    extract = ExtractBuilder()
    extract.add_node((45.1, 6.5), place="village", name="Testeville", population="about 300")
    extract.add_node((45.11, 6.5), mountain_pass="yes", name="Col du\nTest")
    extract.add_way([(45.1, 6.5), (45.1, 6.501)], highway="residential", name="Rue Haute")
    extract.add_way([(45.1, 6.501), (45.1, 6.51)], highway="residential", name="Rue Haute")
    extract.add_way([(45.1001, 6.5), (45.1001, 6.51)], highway="primary", ref="N 1", tunnel="yes")
    cut_road = [(45.2, 6.5), (45.2, 6.501), None, (45.2, 6.52), (45.2, 6.521)]
    extract.add_way(cut_road, highway="secondary", name="Route Coupée", ref="D 2;D 3")
    outline = extract.add_way(build_square(45.12, 6.5, 0.001))
    extract.add_relation([outline], type="multipolygon", tourism="museum", name="Musée du Test")
    directory = tmp_path_factory.mktemp("places")
    build_places(extract.write(directory), directory)
    return PLACE_DATABASE.open(directory)


def list_entries(connection, name):
    return connection.execute("SELECT kind, detail FROM places WHERE name = ?", [name]).fetchall()


def test_street_of_several_ways_is_one_entry(connection):
    assert list_entries(connection, "Rue Haute") == [("street", "Testeville, France")]


def test_pass_is_indexed_with_its_name_on_one_line(connection):
    assert list_entries(connection, "Col du Test") == [("pass", "Pass · Testeville, France")]


def test_multipolygon_landmark_is_indexed(connection):
    assert list_entries(connection, "Musée du Test") == [
        ("landmark", "Museum · Testeville, France")
    ]


def test_cut_road_keeps_its_located_parts(connection):
    assert find_nearby_road(connection, 45.2, 6.5205).name == "Route Coupée (D 2)"


def test_cut_road_is_not_joined_across_the_gap(connection):
    assert find_nearby_road(connection, 45.2, 6.51) is None


def test_street_is_preferred_to_a_slightly_nearer_tunnel(connection):
    assert find_nearby_road(connection, 45.10008, 6.505).name == "Rue Haute"
