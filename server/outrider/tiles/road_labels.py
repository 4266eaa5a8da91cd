"""Candidates for road names, which follow the road, and for road numbers."""

import re
from collections import defaultdict
from collections.abc import Iterator

import numpy as np
import shapely

from outrider.places.names import get_name, get_road_number
from outrider.places.osm import Tags
from outrider.tiles.labels import MAX_TEXT_LENGTH, Label, LabelKind, estimate_width_em, get_size_pt
from outrider.tiles.projection import MAX_ZOOM, Points, get_units_per_point, project_points

# Road class: the first zoom with its label. The most important class is first.
NAME_MIN_ZOOMS = {
    "motorway": 15,
    "primary": 15,
    "secondary": 15,
    "tertiary": 15,
    "minor": 16,
    "service": 17,
}
NUMBER_MIN_ZOOMS = {"motorway": 9, "primary": 11, "secondary": 14}
NUMBER_MAX_ZOOM = 14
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


class RoadLabelSource:
    """Collects named ways, then proposes labels along them for each zoom."""

    def __init__(self) -> None:
        self._ways: dict[tuple[LabelKind, str, str], list[shapely.LineString]] = defaultdict(list)

    def add_way(self, layer: str, tags: Tags, lines: list[shapely.LineString]) -> None:
        road_class = layer.removesuffix("_bridge")
        if road_class not in NAME_MIN_ZOOMS or tags.get("junction") == "roundabout":
            return
        number = get_road_number(tags)
        name = _ABBREVIATED_WORD.sub(lambda word: _ABBREVIATIONS[word[0]], get_name(tags)) or number
        if 0 < len(name) <= MAX_TEXT_LENGTH:
            self._ways[LabelKind.ROAD, road_class, name] += lines
        if 0 < len(number) <= MAX_NUMBER_LENGTH and road_class in NUMBER_MIN_ZOOMS:
            self._ways[LabelKind.ROAD_NUMBER, road_class, number] += lines

    def list_candidates(self) -> dict[int, list[Label]]:
        """Return the candidates of each zoom, the most important first."""
        candidates = defaultdict(list)
        class_ranks = {road_class: rank for rank, road_class in enumerate(NAME_MIN_ZOOMS)}
        for key in sorted(self._ways, key=lambda key: (class_ranks[key[1]], key)):
            merged = shapely.line_merge(shapely.MultiLineString(self._ways[key]))
            for line in sorted(shapely.get_parts(merged), key=lambda part: -part.length):
                for label in _propose_labels(*key, project_points(shapely.get_coordinates(line))):
                    candidates[label.min_zoom].append(label)
        return candidates


def _propose_labels(kind: LabelKind, road_class: str, text: str, line: Points) -> Iterator[Label]:
    offsets = np.concatenate([[0], np.cumsum(np.hypot(*np.diff(line, axis=0).T))])
    width_em = estimate_width_em(kind, text)
    zooms = (
        range(NAME_MIN_ZOOMS[road_class], LAST_PLACED_ZOOM + 1)
        if kind is LabelKind.ROAD
        else range(NUMBER_MIN_ZOOMS[road_class], NUMBER_MAX_ZOOM + 1)
    )
    for zoom in zooms:
        units_per_point = get_units_per_point(zoom)
        width = (width_em + 1) * get_size_pt(kind, zoom) * units_per_point
        if offsets[-1] < width:
            continue
        spacing = max(CANDIDATE_SPACING_PT * units_per_point, MIN_CANDIDATE_SPACING)
        paths = _sample_paths(line, offsets, width, spacing)
        paths = (
            _select_legible(paths) if kind is LabelKind.ROAD else paths[:, [PATH_POINT_COUNT // 2]]
        )
        max_zoom = MAX_ZOOM if zoom == LAST_PLACED_ZOOM else zoom
        yield from (Label(kind, text, zoom, max_zoom, path) for path in paths)


def _sample_paths(line: Points, offsets: Points, width: float, spacing: float) -> Points:
    """Return stretches of `line` that are `width` long, from its middle outwards."""
    slack = (offsets[-1] - width) / 2
    step_count = round(slack / spacing + 0.3)
    shifts = np.arange(-step_count, step_count + 1) * min(spacing, slack / max(step_count, 1))
    centres = offsets[-1] / 2 + shifts[np.argsort(np.abs(shifts), kind="stable")]
    samples = (
        centres[:, None] + (np.arange(PATH_POINT_COUNT) / (PATH_POINT_COUNT - 1) - 0.5) * width
    )
    return np.stack([np.interp(samples, offsets, axis) for axis in line.T], axis=-1)


def _select_legible(paths: Points) -> Points:
    """Drop the paths that bend too much, and make the rest read from left to right."""
    steps = np.diff(paths[..., 0] + 1j * paths[..., 1])
    turns = np.abs(np.angle(steps[:, 1:] * steps[:, :-1].conj()))
    paths = paths[(turns.max(axis=1) < MAX_CORNER_RAD) & (turns.sum(axis=1) < MAX_TOTAL_TURN_RAD)]
    is_backwards = paths[:, -1, 0] < paths[:, 0, 0]
    paths[is_backwards] = paths[is_backwards, ::-1]
    return paths
