import osmium
import pytest
from osmium.osm import mutable

from dev.synthetic_extract import SyntheticExtract
from outrider.geodata.errors import GeodataError
from outrider.geodata.extracts import merge_extracts
from outrider.geodata.road_reader import read_segments


@pytest.fixture
def extract():
    extract = SyntheticExtract()
    extract.add_way([(east, 0) for east in range(0, 1001, 100)])
    return extract


def write_objects(path, *objects):
    with osmium.SimpleWriter(path) as writer:
        for item in objects:
            writer.add(item)
    return path


def merge_ways(tmp_path, *ways):
    paths = [write_objects(tmp_path / f"{i}.osm.pbf", way) for i, way in enumerate(ways)]
    merge_extracts(paths, tmp_path / "merged.osm.pbf")
    return [
        [node.ref for node in w.nodes] for w in osmium.FileProcessor(tmp_path / "merged.osm.pbf")
    ]


def test_a_way_cut_at_the_edge_keeps_its_remaining_segments(extract, tmp_path):
    path = extract.write(tmp_path / "west.osm.pbf", east_m=600)

    assert len(read_segments(path).node_ids) == 6


def test_overlapping_extracts_hold_each_object_once(extract, tmp_path):
    west = extract.write(tmp_path / "west.osm.pbf", east_m=600)
    east = extract.write(tmp_path / "east.osm.pbf", west_m=400)

    merge_extracts([west, east], tmp_path / "merged.osm.pbf")

    types = [item.type_str() for item in osmium.FileProcessor(tmp_path / "merged.osm.pbf")]
    assert types == ["n"] * 11 + ["w"]


def test_the_longest_copy_of_a_clipped_way_wins(tmp_path):
    ways = mutable.Way(id=1, nodes=[1, 2]), mutable.Way(id=1, nodes=[1, 2, 3])

    assert merge_ways(tmp_path, *ways) == [[1, 2, 3]]


def test_the_newest_version_of_a_way_wins(tmp_path):
    ways = mutable.Way(id=1, version=1, nodes=[1, 2, 3]), mutable.Way(id=1, version=2, nodes=[1, 3])

    assert merge_ways(tmp_path, *ways) == [[1, 3]]


def test_an_unsorted_extract_is_refused_by_name(extract, tmp_path):
    nodes = [mutable.Node(id=node_id, location=(1, 1)) for node_id in (500, 400)]
    paths = [extract.write(tmp_path / "a.osm.pbf"), write_objects(tmp_path / "b.osm.pbf", *nodes)]

    with pytest.raises(GeodataError, match=r"b\.osm\.pbf is not sorted"):
        merge_extracts(paths, tmp_path / "merged.osm.pbf")
