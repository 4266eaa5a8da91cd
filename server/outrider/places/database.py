"""places.sqlite: what a region's search and reverse look-up read."""

from outrider.places.sqlite_files import RegionDatabase

CELL_SIZE_DEG = 0.2

PLACE_DATABASE = RegionDatabase(
    file_name="places.sqlite",
    format_version=1,
    schema="""
        -- Ids ascend as importance descends. `names` is "|primary|alternate|...|", normalised.
        CREATE TABLE places (
            id INTEGER PRIMARY KEY, name TEXT, detail TEXT, kind TEXT,
            lat REAL, lon REAL, importance REAL, names TEXT
        );
        -- `context` is the words of the place's town and country, and `cell` its grid cell.
        CREATE VIRTUAL TABLE place_words USING fts5(
            names, context, cell, content='', columnsize=0, tokenize='ascii', prefix='1 2 3'
        );

        CREATE TABLE towns (
            name TEXT, lat REAL, lon REAL, region TEXT, country TEXT, population INTEGER
        );
        -- Lines are WKB, in degrees.
        CREATE TABLE borders (line BLOB);
        CREATE TABLE roads (id INTEGER PRIMARY KEY, name TEXT, is_tunnel INTEGER, line BLOB);
        CREATE VIRTUAL TABLE road_boxes USING rtree(id, west, east, south, north);
    """,
)


def get_cell_token(lat: float, lon: float) -> str:
    return f"{int((lat + 90) // CELL_SIZE_DEG)}x{int((lon + 180) // CELL_SIZE_DEG)}"
