import pytest

from dev.synthetic_extract import SyntheticExtract, draw_arc
from outrider.geodata.region import Region
from tests.road_helpers import build_test_region


@pytest.fixture(scope="session")
def riviera(region_directory):
    return Region(region_directory)


@pytest.fixture(scope="session")
def drawn_region(tmp_path_factory):
    """Separate small networks, 10 km apart from south to north."""
    extract = SyntheticExtract()

    # North 0: eastwards, a left bend of 60 m radius, then northwards under another name.
    arc = draw_arc((1000, 60), 60, -90, 0)
    extract.add_way([(0, 0), *arc[:5]], name="Low Road", ref="D 1")
    extract.add_way([*arc[4:], (1060, 3000)], name="High Road", ref="D 2")

    # North 10 km: a main road with a side road that ends at a T junction.
    extract.add_way([(east, 10_000) for east in (0, 1000, 4000)], "primary", name="Main Road")
    extract.add_way([(1000, 10_000), (1000, 11_000)], "tertiary", name="Side Road")

    # North 20 km: a main road through a roundabout, with a lane to the south.
    extract.add_way(draw_arc((1000, 20_000), 25, 0, 360, step_deg=15), junction="roundabout")
    extract.add_way([(0, 20_000), (975, 20_000)], name="West Road")
    extract.add_way([(1025, 20_000), (4000, 20_000)], name="East Road")
    extract.add_way([(1000, 19_975), (1000, 19_000)], "unclassified")

    # North 30 km: two shores and a ferry.
    extract.add_way([(0, 30_000), (1000, 30_000)])
    extract.add_way([(1000, 30_000), (2000, 30_000)], None, route="ferry", motorcycle="yes")
    extract.add_way([(2000, 30_000), (3000, 30_000)])

    # North 40 km: a square of 2 km sides with a diagonal, and an access road from the west.
    corners = [(0, 40_000), (2000, 40_000), (2000, 42_000), (0, 42_000)]
    for index, corner in enumerate(corners):
        extract.add_way([corner, corners[(index + 1) % 4]], name=f"Side {index}")
    extract.add_way([corners[0], corners[2]], name="Diagonal")
    extract.add_way([(-1500, 40_000), corners[0]], name="Access Road")

    # North 50 km: a straight road and a stack of hairpins, of one class and one length.
    extract.add_way([(0, 50_000), (1000, 50_000)])
    hairpins = []
    for index in range(16):
        angles = (180, 0) if index % 2 == 0 else (-180, 0)
        hairpins += draw_arc((20 + 40 * index, 53_000), 20, *angles)
    extract.add_way(hairpins)

    return build_test_region(extract, tmp_path_factory)
