"""Bundled map data. CREDITS.md lists the sources and licences."""

from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent
