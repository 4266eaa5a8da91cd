"""Candidates for road names, which follow the road, and road numbers, which stand beside it."""

import re
from collections import defaultdict
from functools import cached_property
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from outrider.places.names import get_name, get_road_number
from outrider.places.osm import Tags
from outrider.places.shapes import Geometries
from outrider.tiles.labels import MAX_TEXT_LENGTH, Label, LabelKind, estimate_width_em, get_size_pt
from outrider.tiles.projection import MAX_ZOOM, Points, get_units_per_point, project_geometries

# Road class: the first zoom with its label. The most important class is first.
NAME_MIN_ZOOMS = {
    "motorway": 15,
    "primary": 15,
    "secondary": 15,
    "tertiary": 15,
    "minor": 16,
    "service": 17,
}
NUMBER_MIN_ZOOMS = {"motorway": 9, "primary": 11, "secondary": 13}
NUMBER_MAX_ZOOM = 14  # Below every name, so that a zoom has one kind of label.
NUMBER_OFFSET_PT = 10
MAX_NUMBER_LENGTH = 8
# Higher zooms show the labels of this one.
LAST_PLACED_ZOOM = 18

# Roads look straighter at high zooms, where fewer candidates are enough.
CANDIDATE_SPACING_PT = 80
MIN_CANDIDATE_SPACING = 150  # In map units.
PATH_POINT_COUNT = 9
MAX_CORNER_RAD = np.radians(24)
MAX_TOTAL_TURN_RAD = np.radians(65)

_ABBREVIATIONS = {"Avenue": "Av.", "Avenida": "Av.", "Avinguda": "Av.", "Boulevard": "Bd"}
_ABBREVIATED_WORD = re.compile(f"^({'|'.join(_ABBREVIATIONS)})(?= )")


class _Road(NamedTuple):
    kind: LabelKind
    road_class: str
    text: str

    def list_zooms(self) -> range:
        if self.kind is LabelKind.ROAD:
            return range(NAME_MIN_ZOOMS[self.road_class], LAST_PLACED_ZOOM + 1)
        return range(NUMBER_MIN_ZOOMS[self.road_class], NUMBER_MAX_ZOOM + 1)


class RoadLabelSource:
    """Collects named ways, then proposes labels along them for each zoom."""

    def __init__(self) -> None:
        self._ways: dict[_Road, list[shapely.LineString]] = defaultdict(list)

    def add_way(self, layer: str, tags: Tags, lines: list[shapely.LineString]) -> None:
        road_class = layer.removesuffix("_bridge")
        if road_class not in NAME_MIN_ZOOMS or tags.get("junction") == "roundabout":
            return
        number = get_road_number(tags)
        name = _ABBREVIATED_WORD.sub(lambda word: _ABBREVIATIONS[word[0]], get_name(tags)) or number
        if 0 < len(name) <= MAX_TEXT_LENGTH:
            self._ways[_Road(LabelKind.ROAD, road_class, name)] += lines
        if 0 < len(number) <= MAX_NUMBER_LENGTH and road_class in NUMBER_MIN_ZOOMS:
            self._ways[_Road(LabelKind.ROAD_NUMBER, road_class, number)] += lines

    def list_candidates(self, zoom: int) -> list[Label]:
        """Return the candidates of `zoom`, the most important first. Add every way before."""
        sections = [(road, line) for road, line in self._sections if zoom in road.list_zooms()]
        return _propose_labels(sections, zoom) if sections else []

    @cached_property
    def _sections(self) -> list[tuple[_Road, shapely.LineString]]:
        class_ranks = {road_class: rank for rank, road_class in enumerate(NAME_MIN_ZOOMS)}
        return [
            (road, line)
            for road in sorted(self._ways, key=lambda road: (class_ranks[road.road_class], road))
            for line in shapely.get_parts(
                shapely.line_merge(shapely.MultiLineString(self._ways[road]))
            )
        ]


def _propose_labels(sections: list[tuple[_Road, shapely.LineString]], zoom: int) -> list[Label]:
    roads = [road for road, _ in sections]
    kind, units_per_point = roads[0].kind, get_units_per_point(zoom)
    widths_em = np.array([estimate_width_em(kind, road.text) + 1 for road in roads])
    paths, indices = _sample_paths(
        project_geometries([line for _, line in sections]),
        widths=widths_em * get_size_pt(kind, zoom) * units_per_point,
        spacing=max(CANDIDATE_SPACING_PT * units_per_point, MIN_CANDIDATE_SPACING),
    )
    is_backwards = paths[:, -1, 0] < paths[:, 0, 0]
    paths[is_backwards] = paths[is_backwards, ::-1]
    is_legible = _is_straight_enough(paths)
    if kind is LabelKind.ROAD_NUMBER:
        paths = _move_above_road(paths, NUMBER_OFFSET_PT * units_per_point)
    max_zoom = MAX_ZOOM if zoom == LAST_PLACED_ZOOM else zoom
    return [
        Label(kind, roads[index].text, zoom, max_zoom, path)
        for index, path in zip(indices[is_legible], paths[is_legible], strict=True)
    ]


def _sample_paths(
    lines: Geometries, widths: Points, spacing: float
) -> tuple[Points, NDArray[np.int64]]:
    """Return stretches of each line that are its `widths` long, and the index of each one's line.

    A line's stretches start at its middle and alternate outwards.
    """
    points, point_indices = shapely.get_coordinates(lines, return_index=True)
    # One running distance through all the lines lets one interpolation serve them all.
    offsets = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
    lengths = shapely.length(lines)
    middles = offsets[np.searchsorted(point_indices, np.arange(len(lines)))] + lengths / 2
    slacks = (lengths - widths) / 2
    side_counts = np.rint(slacks / spacing + 0.3).astype(np.int64)
    steps = np.minimum(spacing, slacks / np.maximum(side_counts, 1))

    indices = np.repeat(np.arange(len(lines)), np.where(slacks >= 0, 2 * side_counts + 1, 0))
    ranks = np.arange(len(indices)) - np.searchsorted(indices, indices)
    centres = middles[indices] + (ranks + 1) // 2 * (-1) ** ranks * steps[indices]
    samples = centres[:, None] + np.outer(widths[indices], np.linspace(-0.5, 0.5, PATH_POINT_COUNT))
    return np.stack([np.interp(samples, offsets, axis) for axis in points.T], axis=-1), indices


def _is_straight_enough(paths: Points) -> NDArray[np.bool_]:
    steps = np.diff(paths[..., 0] + 1j * paths[..., 1])
    turns = np.abs(np.angle(steps[:, 1:] * steps[:, :-1].conj()))
    return np.asarray(
        (turns.max(axis=1) < MAX_CORNER_RAD) & (turns.sum(axis=1) < MAX_TOTAL_TURN_RAD)
    )


def _move_above_road(paths: Points, distance: float) -> Points:
    """Straighten each path and shift it sideways, where a route line does not cover it."""
    chords = paths[:, -1] - paths[:, 0]
    angles = np.arctan2(chords[:, 1], chords[:, 0])
    centres = paths.mean(axis=1) + np.column_stack([np.sin(angles), -np.cos(angles)]) * distance
    shares = np.linspace(-0.5, 0.5, PATH_POINT_COUNT)[:, None]
    return np.asarray(centres[:, None] + shares * chords[:, None])
