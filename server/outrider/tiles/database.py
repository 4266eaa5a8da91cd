"""features.sqlite: a region's shapes, cut into tiles, and its placed labels."""

from outrider.places.sqlite_files import RegionDatabase

FEATURE_DATABASE = RegionDatabase(
    file_name="features.sqlite",
    format_version=1,
    schema="""
        -- One row: a random id, which tells this build's tiles from another's in the cache,
        -- and the bounds of the features in map units, which are null when there are none.
        CREATE TABLE build (id TEXT, min_x REAL, min_y REAL, max_x REAL, max_y REAL);

        -- `shapes` is a geometry collection in map units, as zlib-compressed WKB.
        CREATE TABLE features (zoom INTEGER, x INTEGER, y INTEGER, layer TEXT, shapes BLOB);
        CREATE INDEX features_by_tile ON features (zoom, x, y);

        -- x and y are the tile that holds the label's centre at min_zoom.
        -- `path` is pairs of little-endian doubles, in map units.
        CREATE TABLE labels (
            min_zoom INTEGER, x INTEGER, y INTEGER, max_zoom INTEGER,
            kind TEXT, text TEXT, path BLOB
        );
        CREATE INDEX labels_by_tile ON labels (min_zoom, x, y);
    """,
)
