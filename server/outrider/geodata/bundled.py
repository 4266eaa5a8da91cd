"""The default region, built on first use from the Riviera extract in the package."""

import fcntl
import hashlib
import os
import subprocess
import sys
from pathlib import Path

from outrider.geodata.engine import get_engine_version
from outrider.geodata.errors import GeodataError
from outrider.geodata.manifest import validate_region

PACKAGE_DIRECTORY = Path(__file__).parent.parent
BUNDLED_EXTRACT = PACKAGE_DIRECTORY / "data" / "riviera.osm.pbf"
# The packages whose code decides what a region holds.
BUILD_PACKAGES = ("geodata", "places", "tiles")


def get_default_directory() -> Path:
    cache_directory = Path(os.environ.get("XDG_CACHE_HOME") or Path.home() / ".cache")
    return cache_directory / "outrider" / f"riviera-{get_build_hash()}"


def get_build_hash() -> str:
    """Return a digest of everything that the bundled region is built from."""
    digest = hashlib.sha256(get_engine_version().encode() + BUNDLED_EXTRACT.read_bytes())
    for package in BUILD_PACKAGES:
        for path in sorted((PACKAGE_DIRECTORY / package).iterdir()):
            if path.suffix in (".py", ".lua"):
                digest.update(path.read_bytes())
    return digest.hexdigest()[:12]


def ensure_bundled_region(directory: Path) -> None:
    """Build the bundled region into `directory`, unless a valid region is there."""
    if _is_valid(directory):
        return
    directory.parent.mkdir(parents=True, exist_ok=True)
    # Of the processes that start together, one builds while the others wait.
    with (directory.parent / f".{directory.name}.lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        if not _is_valid(directory):
            _run_build(directory)


def _is_valid(directory: Path) -> bool:
    try:
        validate_region(directory)
    except GeodataError:
        return False
    return True


def _run_build(directory: Path) -> None:
    # In a child process, so that a web process does not keep the build's memory.
    command = [sys.executable, "-m", "flask", "--app", "outrider.geodata.cli", "geodata", "build"]
    process = subprocess.run(
        [*command, BUNDLED_EXTRACT, "--output", directory], capture_output=True, text=True
    )
    if process.returncode != 0:
        cause = process.stderr.strip().rpartition("\n")[2]
        raise GeodataError(f"Cannot build the bundled region in {directory}: {cause}")
