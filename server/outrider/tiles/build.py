"""Builds a region's map feature database."""

from pathlib import Path

REQUIRED_KEYS = frozenset(
    {"aeroway", "boundary", "building", "highway", "landuse", "leisure", "man_made"}
    | {"mountain_pass", "natural", "place", "railway", "waterway"}
)


def build_features(extract_path: Path, region_directory: Path) -> None:
    """Write the feature database of the sorted extract into `region_directory`."""
