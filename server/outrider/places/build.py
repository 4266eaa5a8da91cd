"""Builds a region's place database."""

from pathlib import Path

REQUIRED_KEYS = frozenset(
    {"amenity", "aeroway", "boundary", "highway", "historic", "leisure", "mountain_pass"}
    | {"natural", "place", "railway", "tourism"}
)


def build_places(extract_path: Path, region_directory: Path) -> None:
    """Write the place database of the sorted extract into `region_directory`."""
