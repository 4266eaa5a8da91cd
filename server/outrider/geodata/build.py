"""Builds a region directory from OpenStreetMap extracts."""

import shutil
import tempfile
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from tqdm import tqdm

from outrider.geodata.curvature import measure_curvatures
from outrider.geodata.engine import Engine, contract_graph, extract_graph
from outrider.geodata.engine_types import Dataset
from outrider.geodata.errors import GeodataError
from outrider.geodata.extracts import merge_extracts
from outrider.geodata.lines import Floats
from outrider.geodata.manifest import has_manifest, write_manifest
from outrider.geodata.road_reader import read_segments
from outrider.geodata.road_table import write_road_table
from outrider.geodata.segment_speeds import write_speed_file
from outrider.geodata.strokes import Strokes, build_strokes
from outrider.geodata.via_points import write_via_points
from outrider.places.build import build_places
from outrider.tiles.build import build_features

EXTRACT_NAME = "extract.osm.pbf"
STEP_COUNT = 6 + len(Dataset)


def build_region(extracts: Sequence[Path], output_directory: Path) -> None:
    """Replace `output_directory` with a new region. On GeodataError it is left as it was."""
    output_directory = output_directory.resolve()
    try:
        _check_replaceable(output_directory)
        output_directory.parent.mkdir(parents=True, exist_ok=True)
        # Beside the output, so that the result moves into place by a rename.
        with tempfile.TemporaryDirectory(
            prefix=f".{output_directory.name}-", dir=output_directory.parent
        ) as work_directory:
            new_directory = Path(work_directory) / "new"
            new_directory.mkdir()
            _write_region(extracts, new_directory)
            _replace_directory(output_directory, new_directory, Path(work_directory) / "old")
    except OSError as error:
        raise GeodataError(f"Cannot write {output_directory}: {error}") from error


def rebuild_region(directory: Path) -> None:
    if not (directory / EXTRACT_NAME).is_file():
        raise GeodataError(f"{directory} has no {EXTRACT_NAME} to rebuild from")
    build_region([directory / EXTRACT_NAME], directory)


def _check_replaceable(directory: Path) -> None:
    if directory.exists() and any(directory.iterdir()) and not has_manifest(directory):
        raise GeodataError(f"{directory} is neither empty nor a region, so it is not replaced")


def _write_region(extracts: Sequence[Path], directory: Path) -> None:
    extract_path = directory / EXTRACT_NAME
    with (
        tqdm(total=STEP_COUNT, bar_format="{n}/{total} {elapsed} {desc}") as progress,
        ThreadPoolExecutor(max_workers=1) as executor,
    ):

        def report_step(description: str) -> None:
            progress.n += 1
            progress.set_description_str(description)

        report_step("Reading the extracts")
        merge_extracts(extracts, extract_path)
        report_step("Measuring bends")
        strokes = _read_strokes(extract_path)
        curvatures = measure_curvatures(strokes)
        write_road_table(directory, strokes, curvatures)

        # OSRM's tools are child processes, so they run alongside the indexing.
        datasets = executor.submit(_write_datasets, directory, strokes, curvatures, report_step)
        report_step("Indexing places")
        build_places(extract_path, directory)
        report_step("Indexing map features")
        build_features(extract_path, directory)
        datasets.result()

        report_step("Choosing via points")
        write_via_points(directory, strokes, curvatures, Engine(directory))
    write_manifest(directory)


def _read_strokes(extract_path: Path) -> Strokes:
    segments = read_segments(extract_path)
    if len(segments.node_ids) == 0:
        raise GeodataError("The extracts hold no road with its nodes")
    return build_strokes(segments)


def _write_datasets(
    directory: Path, strokes: Strokes, curvatures: Floats, report_step: Callable[[str], None]
) -> None:
    report_step("Extracting the road graph")
    with tempfile.TemporaryDirectory(dir=directory) as graph_directory:
        extract_graph(directory / EXTRACT_NAME, Path(graph_directory))
        for dataset in Dataset:
            report_step(f"Contracting the {dataset} dataset")
            speed_file = directory / f"{dataset}.csv"
            write_speed_file(speed_file, dataset, strokes, curvatures)
            shutil.copytree(graph_directory, directory / dataset)
            contract_graph(directory / dataset, speed_file)
            speed_file.unlink()
            _make_readable(directory / dataset)


def _make_readable(directory: Path) -> None:
    # OSRM writes its spatial index for the owner only, and the server may run as another user.
    directory.chmod(0o755)
    for path in directory.iterdir():
        path.chmod(0o644)


def _replace_directory(directory: Path, new_directory: Path, backup_directory: Path) -> None:
    if directory.exists():
        directory.rename(backup_directory)
    try:
        new_directory.rename(directory)
    except BaseException:
        if backup_directory.exists():
            backup_directory.rename(directory)
        raise
