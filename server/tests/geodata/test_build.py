import json
import shutil

import pytest
from click.testing import CliRunner

from dev.synthetic_extract import SyntheticExtract
from outrider.geodata.build import build_region
from outrider.geodata.bundled import BUNDLED_EXTRACT
from outrider.geodata.cli import geodata
from outrider.geodata.errors import GeodataError
from outrider.geodata.region import Region
from tests.road_helpers import plan_route


def create_extract(length_m, highway="secondary"):
    extract = SyntheticExtract()
    extract.add_way([(east, 0) for east in range(0, length_m + 1, 100)], highway)
    return extract


def run_command(*arguments):
    return CliRunner().invoke(geodata, [str(argument) for argument in arguments])


def read_tree(directory):
    return {path: path.is_file() and path.read_bytes() for path in directory.rglob("*")}


def edit_manifest(directory, **changes):
    path = directory / "region.json"
    path.write_text(json.dumps(json.loads(path.read_text()) | changes))


@pytest.fixture(scope="module")
def built_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("build")
    build_region([create_extract(1000).write(directory / "road.osm.pbf")], directory / "region")
    return directory / "region"


@pytest.fixture
def directory(built_directory, tmp_path):
    """A region of one 1 km road, alone in its parent directory."""
    return shutil.copytree(built_directory, tmp_path / "regions" / "region")


def test_overlapping_extracts_replace_the_region_with_one_network(directory, tmp_path):
    extract = create_extract(10_000)
    west = extract.write(tmp_path / "west.osm.pbf", east_m=6000)
    east = extract.write(tmp_path / "east.osm.pbf", west_m=4000)

    result = run_command("build", west, east, "--output", directory)

    assert result.exit_code == 0
    assert "Measuring bends" in result.stderr
    assert plan_route(Region(directory), (50, 0), (9950, 0)).distance_m == pytest.approx(
        9900, abs=2
    )
    assert list(directory.parent.iterdir()) == [directory]


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("truncated.osm.pbf", BUNDLED_EXTRACT.read_bytes()[:700_000]),
        ("page.osm.pbf", b"<html>404 Not Found</html>"),
        ("empty.osm.pbf", b""),
        ("notes.txt", b"not a map"),
    ],
    ids=["truncated", "html", "empty", "text"],
)
def test_a_bad_file_stops_the_build_and_keeps_the_old_region(directory, tmp_path, name, content):
    (tmp_path / name).write_bytes(content)
    expected_tree = read_tree(directory.parent)

    result = run_command("build", tmp_path / name, "--output", directory)

    assert result.exit_code == 1
    assert f"{name} is truncated or is not an OpenStreetMap extract" in result.stderr
    assert read_tree(directory.parent) == expected_tree


def test_an_extract_without_roads_is_refused(tmp_path):
    path = create_extract(1000, "footway").write(tmp_path / "paths.osm.pbf")

    with pytest.raises(GeodataError, match="no road"):
        build_region([path], tmp_path / "region")


def test_a_failure_of_osrm_keeps_the_old_region(directory, tmp_path):
    extract = SyntheticExtract()
    extract.add_way([(0, 0), (1000, 0)], motorcycle="no")
    expected_tree = read_tree(directory.parent)

    with pytest.raises(GeodataError, match="osrm extract"):
        build_region([extract.write(tmp_path / "closed.osm.pbf")], directory)

    assert read_tree(directory.parent) == expected_tree


def test_a_directory_that_is_not_a_region_is_not_replaced(tmp_path):
    path = create_extract(1000).write(tmp_path / "road.osm.pbf")

    with pytest.raises(GeodataError, match="neither empty nor a region"):
        build_region([path], tmp_path)

    assert list(tmp_path.iterdir()) == [path]


def test_rebuild_upgrades_a_region_from_its_kept_extract(directory):
    edit_manifest(directory, format_version=0)

    assert run_command("rebuild", directory).exit_code == 0
    assert plan_route(Region(directory), (50, 0), (950, 0)).distance_m == 900


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"format_version": 2}, "format version is 2, expected 1.*geodata rebuild"),
        ({"engine_version": "osrm-5.27-linux"}, "built with osrm-5.27-linux"),
        ({"file_sizes": None}, "malformed"),
    ],
)
def test_a_region_of_another_version_is_refused(directory, changes, expected_message):
    edit_manifest(directory, **changes)

    with pytest.raises(GeodataError, match=expected_message):
        Region(directory)


def test_a_region_with_a_truncated_file_is_refused(directory):
    path = directory / "bend" / "roads.osrm.hsgr"
    path.write_bytes(path.read_bytes()[:100])

    with pytest.raises(GeodataError, match=r"bend/roads\.osrm\.hsgr"):
        Region(directory)


def test_every_file_is_readable_by_other_users(built_directory):
    assert all(path.stat().st_mode & 0o004 for path in built_directory.rglob("*"))
