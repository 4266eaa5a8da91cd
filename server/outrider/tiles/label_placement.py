"""Chooses the labels of each zoom, so that none overlap."""

from collections.abc import Callable, Iterator

import numpy as np
import shapely
from numpy.typing import NDArray

from outrider.places.shapes import Geometries, create_points
from outrider.tiles.labels import (
    Label,
    LabelKind,
    estimate_width_em,
    get_offset_below_pt,
    get_size_pt,
)
from outrider.tiles.projection import MAX_ZOOM, get_units_per_point

# Distances between the centre lines of two labels. Overviews, which have no roads, are denser.
POINT_CLEARANCE_PT = 30
OVERVIEW_CLEARANCE_PT = 15
OVERVIEW_MAX_ZOOM = 6
ROAD_CLEARANCE_PT = 18
# The distance between the centres of two labels of the same road.
REPEAT_DISTANCE_PT = 280


def place_labels(
    points: list[Label], list_road_labels: Callable[[int], list[Label]]
) -> Iterator[Label]:
    """Yield the labels that fit. Both inputs list the most important candidate first.

    A point label appears at the first zoom that has room for it, and stays at higher zooms.
    """
    horizontal = _HorizontalLabels(points)
    min_zooms = np.array([label.min_zoom for label in points])
    max_zooms = np.array([label.max_zoom for label in points])
    is_placed = np.zeros(len(points), dtype=bool)
    for zoom in range(MAX_ZOOM + 1):
        is_visible = (min_zooms <= zoom) & (zoom <= max_zooms)
        pending = np.flatnonzero(is_visible & ~is_placed)
        roads = list_road_labels(zoom)
        if len(pending) == 0 and not roads:
            continue
        lines = horizontal.get_centre_lines(zoom)
        clearance_pt = OVERVIEW_CLEARANCE_PT if zoom <= OVERVIEW_MAX_ZOOM else POINT_CLEARANCE_PT
        clearance = clearance_pt * get_units_per_point(zoom)
        placed = pending[_select_clear(lines[pending], lines[is_visible & is_placed], clearance)]
        is_placed[placed] = True
        yield from (points[index]._replace(min_zoom=zoom) for index in placed)
        if roads:
            yield from _place_road_labels(roads, lines[is_visible & is_placed], zoom)


class _HorizontalLabels:
    def __init__(self, labels: list[Label]) -> None:
        self._centres = np.array([label.path[0] for label in labels]).reshape(-1, 2)
        self._widths_em = np.array([estimate_width_em(item.kind, item.text) for item in labels])
        kind_indices = {kind: index for index, kind in enumerate(LabelKind)}
        self._kind_indices = np.array([kind_indices[label.kind] for label in labels], dtype=int)

    def get_centre_lines(self, zoom: int) -> Geometries:
        sizes_pt = np.array([get_size_pt(kind, zoom) for kind in LabelKind])[self._kind_indices]
        widths = self._widths_em * sizes_pt * get_units_per_point(zoom)
        half_widths = np.outer(widths / 2, [1, 0])
        offsets = np.array([get_offset_below_pt(kind, zoom) for kind in LabelKind])
        centres = self._centres + np.outer(
            offsets[self._kind_indices], [0, get_units_per_point(zoom)]
        )
        ends = np.stack([centres - half_widths, centres + half_widths], axis=1)
        return np.asarray(shapely.linestrings(ends))


def _place_road_labels(labels: list[Label], obstacles: Geometries, zoom: int) -> list[Label]:
    paths = np.array([label.path for label in labels])
    lines = np.asarray(shapely.linestrings(paths))
    units_per_point = get_units_per_point(zoom)
    centres = create_points(paths[:, paths.shape[1] // 2])
    pairs = shapely.STRtree(centres).query(centres, "dwithin", REPEAT_DISTANCE_PT * units_per_point)
    _, text_ids = np.unique([label.text for label in labels], return_inverse=True)
    repeats = pairs[:, text_ids[pairs[0]] == text_ids[pairs[1]]]
    is_selected = _select_clear(lines, obstacles, ROAD_CLEARANCE_PT * units_per_point, repeats)
    return [labels[index] for index in np.flatnonzero(is_selected)]


def _select_clear(
    lines: Geometries,
    obstacles: Geometries,
    clearance: float,
    extra_conflicts: NDArray[np.int64] | None = None,
) -> NDArray[np.bool_]:
    """Select each line that is clear of the obstacles and of every earlier selected line."""
    tree = shapely.STRtree(lines)
    is_clear = np.ones(len(lines), dtype=bool)
    is_clear[tree.query(obstacles, "dwithin", clearance)[1]] = False
    conflicts = tree.query(lines, "dwithin", clearance)
    if extra_conflicts is not None:
        conflicts = np.hstack([conflicts, extra_conflicts])
    conflicts = conflicts[:, conflicts[0] < conflicts[1]]

    is_selected = is_clear.tolist()
    for earlier, later in conflicts[:, np.argsort(conflicts[0])].T.tolist():
        if is_selected[earlier]:
            is_selected[later] = False
    return np.array(is_selected, dtype=bool)
