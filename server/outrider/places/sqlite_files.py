"""The read-only SQLite files of a region directory."""

import logging
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from outrider.errors import ApiError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RegionDatabase:
    file_name: str
    format_version: int
    schema: str

    @contextmanager
    def create(self, region_directory: Path) -> Iterator[sqlite3.Connection]:
        """Yield an empty database. It gets its format version only when the block succeeds."""
        path = region_directory / self.file_name
        path.unlink(missing_ok=True)
        with closing(sqlite3.connect(path)) as connection:
            connection.executescript("PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF;")
            connection.executescript(self.schema)
            yield connection
            connection.execute(f"PRAGMA user_version = {self.format_version}")
            connection.commit()

    def open(self, region_directory: Path) -> sqlite3.Connection:
        """Return the process's shared connection. Raises ApiError 503 for an unusable file."""
        path = region_directory / self.file_name
        try:
            return _open_read_only(path, self.format_version)
        except sqlite3.Error as error:
            logger.error("Cannot open %s: %s", path, error)
            raise ApiError(503, "maps_unavailable", "Maps are unavailable right now.") from error


@lru_cache(maxsize=16)
def _open_read_only(path: Path, expected_version: int) -> sqlite3.Connection:
    uri = f"{path.resolve().as_uri()}?mode=ro&immutable=1"
    # Python's statement cache is not safe on a connection that threads share.
    connection = sqlite3.connect(uri, uri=True, check_same_thread=False, cached_statements=0)
    (version,) = connection.execute("PRAGMA user_version").fetchone()
    if version != expected_version:
        connection.close()
        raise sqlite3.DatabaseError(
            f"format version is {version}, expected {expected_version}; rebuild the region"
        )
    return connection
