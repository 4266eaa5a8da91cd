from collections.abc import Sequence
from pathlib import Path


def build_region(extracts: Sequence[Path], output_directory: Path) -> None:
    raise NotImplementedError


def rebuild_region(directory: Path) -> None:
    raise NotImplementedError
