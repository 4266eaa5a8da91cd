"""A size-limited tile cache in one SQLite file, which the processes of a host share."""

import logging
import sqlite3
from functools import cached_property
from pathlib import Path

logger = logging.getLogger(__name__)

FILE_NAME = "tile-cache-1.sqlite"
LOCK_TIMEOUT_S = 0.05
_END_OFFSET_QUERY = (
    "SELECT start_offset + length(png) FROM tiles ORDER BY start_offset DESC LIMIT 1"
)


class TileCache:
    """Evicts the oldest tiles first. A failure of the file is logged and counts as a miss."""

    def __init__(self, directory: Path, max_bytes: int) -> None:
        self._directory = directory
        self._max_bytes = max_bytes

    def get_tile(self, key: str) -> bytes | None:
        try:
            rows = self._connection.execute(
                "SELECT png FROM tiles WHERE key = ?", (key,)
            ).fetchall()
        except (sqlite3.Error, OSError) as error:
            logger.warning("Cannot read the tile cache in %s: %s", self._directory, error)
            return None
        return bytes(rows[0][0]) if rows else None

    def add_tile(self, key: str, png: bytes) -> None:
        try:
            self._connection.execute(
                f"INSERT OR IGNORE INTO tiles SELECT coalesce(({_END_OFFSET_QUERY}), 0), ?, ?",
                (key, png),
            )
            self._connection.execute(
                f"DELETE FROM tiles WHERE start_offset < ({_END_OFFSET_QUERY}) - ?",
                (self._max_bytes,),
            )
        except (sqlite3.Error, OSError) as error:
            logger.warning("Cannot write the tile cache in %s: %s", self._directory, error)

    @cached_property
    def _connection(self) -> sqlite3.Connection:
        self._directory.mkdir(parents=True, exist_ok=True)
        connection = sqlite3.connect(
            self._directory / FILE_NAME,
            timeout=LOCK_TIMEOUT_S,
            autocommit=True,
            check_same_thread=False,
            cached_statements=0,
        )
        connection.executescript("""
            PRAGMA journal_mode = WAL;
            PRAGMA synchronous = NORMAL;
            -- start_offset is the number of bytes that were added before this tile.
            CREATE TABLE IF NOT EXISTS tiles (
                start_offset INTEGER PRIMARY KEY, key TEXT UNIQUE, png BLOB
            );
        """)
        return connection
