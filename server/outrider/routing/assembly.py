"""Joins the directions of consecutive legs into the route that the API returns."""

from collections.abc import Sequence

import numpy as np

from outrider.geodata.engine_types import Directions
from outrider.geodata.lines import get_offsets_m
from outrider.geodata.polylines import encode_line
from outrider.geodata.road_table import RoadTable
from outrider.routing.bends import find_bends
from outrider.routing.candidates import get_bend_score
from outrider.routing.schemas import Route
from outrider.routing.steps import build_steps, get_main_road_name, locate_manoeuvres


def assemble_route(roads: RoadTable, legs: Sequence[Directions]) -> Route:
    line = np.concatenate([legs[0].line[:1], *(leg.line[1:] for leg in legs)])
    edges = np.concatenate([roads.find_edges(leg.path.node_ids) for leg in legs])
    lengths_m = np.concatenate([leg.path.lengths_m for leg in legs])
    offsets_m = get_offsets_m(line)

    manoeuvres = [manoeuvre for leg in legs for manoeuvre in leg.manoeuvres]
    indices: list[int] = []
    for leg in legs:
        first_index = indices[-1] if indices else 0
        indices += [first_index + index for index in locate_manoeuvres(leg)]
    # Each direction of a stroke has its own id here, so that a U-turn leaves the road.
    stroke_ids = 2 * roads.get_values("stroke_id", edges, ferry_value=-1) + edges % 2

    return Route(
        name=get_main_road_name(manoeuvres),
        polyline=encode_line(line),
        distance_m=round(offsets_m[-1]),
        duration_s=round(sum(leg.path.duration_s for leg in legs)),
        bend_score=round(get_bend_score(roads, edges, lengths_m)),
        steps=build_steps(manoeuvres, indices, offsets_m, stroke_ids),
        bends=find_bends(roads, line, offsets_m, edges),
    )
