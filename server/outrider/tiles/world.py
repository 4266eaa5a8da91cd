"""Natural Earth's land and borders, in map units."""

from functools import cache

import shapely
from shapely.geometry.base import BaseGeometry

from outrider.places.world import World, load_world
from outrider.tiles.projection import project_geometries


@cache
def load_projected_world() -> World:
    world = load_world()
    return World(
        land=shapely.STRtree(project_geometries(world.land.geometries)),
        country_names=world.country_names,
        borders=shapely.STRtree(project_geometries(world.borders.geometries)),
    )


def get_land_near(shape: BaseGeometry) -> BaseGeometry:
    """Return the union of the land polygons whose bounding box meets that of `shape`."""
    land = load_projected_world().land
    return shapely.union_all(shapely.make_valid(land.geometries[land.query(shape)]))
