"""The only module that imports OSRM."""

import os
import subprocess
import sys
import weakref
from collections.abc import Callable, Sequence
from importlib.metadata import version
from importlib.resources import files
from pathlib import Path
from typing import Any

import numpy as np
import osrm

from outrider.geodata.engine_types import (
    Dataset,
    Directions,
    Manoeuvre,
    NoPathError,
    RoadPath,
    Table,
    Waypoint,
)
from outrider.geodata.errors import GeodataError
from outrider.geodata.lines import Floats, Integers, get_distances_m
from outrider.geodata.polylines import decode_line
from outrider.geometry import LatLon

BASE_NAME = "roads.osrm"
BEARING_TOLERANCE_DEG = 45
NO_PATH_CODES = ("NoSegment", "NoRoute", "NoTable", "NoMatch")
PATH_OPTIONS = {"annotations": ["nodes", "distance"], "overview": "false"}

# OSRM's results are untyped wrappers. Each subscript copies the whole value that it returns.
type OsrmObject = Any


def get_engine_version() -> str:
    """Return what must match for OSRM to open a dataset: its minor version and the system."""
    major, minor, *_ = version("osrm-bindings").split(".")
    return f"osrm-{major}.{minor}-{sys.platform}"


def extract_graph(extract_path: Path, dataset_directory: Path) -> None:
    profile_path = files("outrider.geodata") / "motorcycle.lua"
    output_path = dataset_directory / BASE_NAME
    _run_tool(
        "extract",
        *(extract_path, "--profile", profile_path, "--output", output_path),
        *("--driving-side-index", "off"),
    )


def contract_graph(dataset_directory: Path, speed_file: Path) -> None:
    _run_tool("contract", dataset_directory / BASE_NAME, "--segment-speed-file", speed_file)
    for suffix in ("cnbg", "cnbg_to_ebg", "ebg", "enw", "restrictions", "turn_penalties_index"):
        (dataset_directory / f"{BASE_NAME}.{suffix}").unlink()


class Engine:
    """Thread-safe. Every query releases the GIL."""

    def __init__(self, region_directory: Path) -> None:
        self._datasets = {
            dataset: osrm.OSRM(
                storage_config=str(region_directory / dataset / BASE_NAME),
                algorithm="CH",
                use_shared_memory=False,
                use_mmap=True,
            )
            for dataset in Dataset
        }
        # The bindings print a leak warning for each instance that is still alive at exit.
        weakref.finalize(self, self._datasets.clear)

    def snap(self, waypoint: Waypoint) -> LatLon | None:
        """Return the nearest point of a road that fits the waypoint's bearing and radius."""
        parameters = osrm.NearestParameters(**_get_waypoint_arguments([waypoint]))
        try:
            nearest = _query(self._datasets[Dataset.DURATION].Nearest, parameters)["waypoints"][0]
        except NoPathError:
            return None
        return _parse_position(nearest["location"])

    def find_paths(
        self, dataset: Dataset, start: Waypoint, end: Waypoint, alternative_count: int = 0
    ) -> list[RoadPath]:
        routes = self._route(
            dataset, [start, end], number_of_alternatives=alternative_count, **PATH_OPTIONS
        )
        return [_parse_path(route["legs"][0]) for route in routes]

    def find_directions(
        self, dataset: Dataset, waypoints: Sequence[Waypoint], alternative_count: int = 0
    ) -> list[Directions]:
        """Return the paths of `find_paths`, in its order, with their lines and manoeuvres."""
        routes = self._route(
            dataset,
            waypoints,
            number_of_alternatives=alternative_count,
            # The waypoints in between shape the route but start no leg of their own.
            waypoints=[0, len(waypoints) - 1] if len(waypoints) > 2 else [],
            annotations=["nodes"],
            steps=True,
            overview="full",
            geometries="polyline6",
        )
        return [_parse_directions(route) for route in routes]

    def find_leg_paths(self, dataset: Dataset, waypoints: Sequence[Waypoint]) -> list[RoadPath]:
        """Return the path from each waypoint to the next."""
        (route,) = self._route(dataset, waypoints, **PATH_OPTIONS)
        return [_parse_path(leg) for leg in route["legs"]]

    def get_table(
        self, dataset: Dataset, sources: Sequence[Waypoint], destinations: Sequence[Waypoint]
    ) -> Table:
        result = self._tabulate(dataset, sources, destinations, ["duration", "distance"])
        return Table(_parse_matrix(result["durations"]), _parse_matrix(result["distances"]))

    def get_durations_s(
        self, dataset: Dataset, sources: Sequence[Waypoint], destinations: Sequence[Waypoint]
    ) -> Floats:
        """Return the durations of `get_table`, without the cost of its distances."""
        result = self._tabulate(dataset, sources, destinations, ["duration"])
        return _parse_matrix(result["durations"])

    def match_positions(
        self, positions: Sequence[LatLon], accuracy_m: float
    ) -> list[LatLon | None]:
        """Return each fix on the road that was most probably ridden, or None for an outlier."""
        waypoints = [Waypoint(position, radius_m=accuracy_m) for position in positions]
        parameters = osrm.MatchParameters(overview="false", **_get_waypoint_arguments(waypoints))
        points = _query(self._datasets[Dataset.DURATION].Match, parameters)["tracepoints"]
        return [
            _parse_position(p["location"]) if isinstance(p, osrm.Object) else None for p in points
        ]

    def _route(
        self, dataset: Dataset, waypoints: Sequence[Waypoint], /, **options: object
    ) -> OsrmObject:
        parameters = osrm.RouteParameters(
            continue_straight=False, **_get_waypoint_arguments(waypoints), **options
        )
        return _query(self._datasets[dataset].Route, parameters)["routes"]

    def _tabulate(
        self,
        dataset: Dataset,
        sources: Sequence[Waypoint],
        destinations: Sequence[Waypoint],
        annotations: list[str],
    ) -> OsrmObject:
        # Snapping is much of a table's cost, so a waypoint on both sides is listed once.
        indices = {point: i for i, point in enumerate(dict.fromkeys([*sources, *destinations]))}
        parameters = osrm.TableParameters(
            sources=[indices[source] for source in sources],
            destinations=[indices[destination] for destination in destinations],
            annotations=annotations,
            **_get_waypoint_arguments(list(indices)),
        )
        parameters.skip_waypoints = True
        return _query(self._datasets[dataset].Table, parameters)


def _run_tool(name: str, *arguments: object) -> None:
    process = subprocess.run(
        [sys.executable, "-m", "osrm", name, "--verbosity", "ERROR", *map(str, arguments)],
        env={**os.environ, "LUA_PATH": str(files("osrm") / "share" / "profiles" / "?.lua")},
        capture_output=True,
        text=True,
    )
    if process.returncode != 0:
        output = (process.stdout + process.stderr).strip()
        raise GeodataError(f"osrm {name} exited with status {process.returncode}: {output}")


def _query(service: Callable[[OsrmObject], OsrmObject], parameters: OsrmObject) -> OsrmObject:
    try:
        return service(parameters)
    except RuntimeError as error:
        if str(error).startswith(NO_PATH_CODES):
            raise NoPathError(str(error)) from error
        raise


def _get_waypoint_arguments(waypoints: Sequence[Waypoint]) -> dict[str, object]:
    return {
        "coordinates": [(lon, lat) for (lat, lon), _, _ in waypoints],
        "bearings": [
            None if bearing is None else osrm.Bearing((round(bearing) % 360, BEARING_TOLERANCE_DEG))
            for _, bearing, _ in waypoints
        ],
        "radiuses": [waypoint.radius_m for waypoint in waypoints],
        "generate_hints": False,
    }


def _parse_position(location: OsrmObject) -> LatLon:
    lon, lat = location
    return lat, lon


def _parse_matrix(rows: OsrmObject) -> Floats:
    matrix = np.array([list(row) for row in rows], dtype=float)
    return np.where(np.isnan(matrix), np.inf, matrix)


def _parse_node_ids(annotation: OsrmObject) -> Integers:
    return np.fromiter(annotation["nodes"], dtype=float).astype(np.int64)


def _parse_path(leg: OsrmObject) -> RoadPath:
    annotation = leg["annotation"]
    return RoadPath(
        node_ids=_parse_node_ids(annotation),
        lengths_m=np.fromiter(annotation["distance"], dtype=float),
        duration_s=leg["duration"],
    )


def _parse_directions(route: OsrmObject) -> Directions:
    (leg,) = route["legs"]
    line = decode_line(route["geometry"])
    lengths_m = get_distances_m(line[:-1], line[1:])
    path = RoadPath(_parse_node_ids(leg["annotation"]), lengths_m, leg["duration"])
    return Directions(path, line, [_parse_manoeuvre(step) for step in leg["steps"]])


def _parse_manoeuvre(step: OsrmObject) -> Manoeuvre:
    maneuver = step["maneuver"]
    return Manoeuvre(
        type=maneuver["type"],
        modifier=_get_optional(maneuver, "modifier"),
        exit=int(maneuver["exit"]) if "exit" in maneuver else None,
        name=step["name"],
        ref=_get_optional(step, "ref"),
        destinations=_get_optional(step, "destinations"),
        rotary_name=_get_optional(step, "rotary_name"),
        is_ferry=step["mode"] == "ferry",
        bearing_after=int(maneuver["bearing_after"]),
        position=_parse_position(maneuver["location"]),
        distance_m=step["distance"],
        duration_s=step["duration"],
    )


def _get_optional(source: OsrmObject, key: str) -> str | None:
    return source[key] if key in source else None
