"""Pytest plugin: the bundled region, rebuilt only when its build code or extract changes."""

from pathlib import Path

import pytest

from outrider.geodata.bundled import ensure_bundled_region, get_build_hash

CACHE_DIRECTORY = Path(__file__).parent.parent / "var" / "test-regions"


@pytest.fixture(scope="session")
def region_directory():
    directory = CACHE_DIRECTORY / f"riviera-{get_build_hash()}"
    ensure_bundled_region(directory)
    return directory
