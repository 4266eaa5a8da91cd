"""Joins the directions of consecutive legs into the route that the API returns."""

from collections import Counter
from collections.abc import Container, Sequence

import numpy as np

from outrider.geodata.engine_types import Directions, Manoeuvre
from outrider.geodata.polylines import encode_line
from outrider.geodata.road_table import RoadTable
from outrider.routing.bends import find_bends
from outrider.routing.candidates import get_bend_score
from outrider.routing.schemas import Route
from outrider.routing.steps import build_steps, locate_manoeuvres

# A road's name says more than its number, so its metres count this many times.
NAME_WEIGHT = 2


def assemble_route(
    roads: RoadTable, legs: Sequence[Directions], taken_names: Container[str] = ()
) -> Route:
    """`taken_names` are those of the other options, which this one avoids where it can."""
    line = np.concatenate([legs[0].line[:1], *(leg.line[1:] for leg in legs)])
    edges = np.concatenate([roads.find_edges(leg.path.node_ids) for leg in legs])
    lengths_m = np.concatenate([leg.path.lengths_m for leg in legs])
    offsets_m = np.cumulative_sum(lengths_m, include_initial=True)

    manoeuvres = [manoeuvre for leg in legs for manoeuvre in leg.manoeuvres]
    indices: list[int] = []
    for leg in legs:
        first_index = indices[-1] if indices else 0
        indices += [first_index + index for index in locate_manoeuvres(leg)]
    directed_strokes = 2 * roads.get_values("stroke_id", edges, ferry_value=-1) + edges % 2

    return Route(
        name=_choose_name(manoeuvres, taken_names),
        polyline=encode_line(line),
        distance_m=round(offsets_m[-1]),
        duration_s=round(sum(leg.path.duration_s for leg in legs)),
        bend_score=round(get_bend_score(roads, edges, lengths_m)),
        steps=build_steps(manoeuvres, indices, offsets_m, directed_strokes),
        bends=find_bends(roads, line, offsets_m, edges),
    )


def _choose_name(manoeuvres: Sequence[Manoeuvre], taken_names: Container[str]) -> str:
    weights: Counter[str] = Counter()
    for manoeuvre in manoeuvres:
        weights[manoeuvre.name] += round(NAME_WEIGHT * manoeuvre.distance_m)
        weights[(manoeuvre.ref or "").partition(";")[0]] += round(manoeuvre.distance_m)
    del weights[""]
    return max(weights, key=lambda name: (name not in taken_names, weights[name]), default="")
