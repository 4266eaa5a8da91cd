"""Stores and loads the points of a trip."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
from sqlalchemy import select, text

from outrider.database import db
from outrider.geometry import LatLon
from outrider.trips.models import TrackPoint
from outrider.trips.schemas import TrackPointSchema
from outrider.trips.track import Track, clean_track, simplify_trail

# One statement for any batch size, so SQLAlchemy and PostgreSQL each compile it once.
INSERT_POINTS = text(
    """
    INSERT INTO track_points (trip_id, t, lat, lon, accuracy_m)
    SELECT :trip_id, * FROM unnest(
        CAST(:t AS timestamptz[]),
        CAST(:lat AS float8[]),
        CAST(:lon AS float8[]),
        CAST(:accuracy_m AS float8[])
    )
    ON CONFLICT DO NOTHING
    """
)
# A single value of big-endian doubles, which NumPy reads without a Python object per point.
SELECT_PACKED_TRACK = text(
    """
    SELECT string_agg(
        float8send(date_part('epoch', t))
            || float8send(lat) || float8send(lon) || float8send(accuracy_m),
        '' ORDER BY t
    )
    FROM track_points WHERE trip_id = :trip_id
    """
)
SELECT_POINTS_JSON = text(
    """
    SELECT array_to_json(ARRAY(
        SELECT points FROM (
            SELECT t, lat, lon, accuracy_m FROM track_points WHERE trip_id = :trip_id
        ) AS points ORDER BY t
    ))::text
    """
)


def insert_points(trip_id: UUID, points: Sequence[TrackPointSchema]) -> None:
    """Insert `points` in any order. A point whose `t` is already stored is ignored."""
    db.session.execute(
        INSERT_POINTS,
        {
            "trip_id": trip_id,
            "t": [point.t for point in points],
            "lat": [point.lat for point in points],
            "lon": [point.lon for point in points],
            "accuracy_m": [point.accuracy_m for point in points],
        },
    )


def load_track(trip_id: UUID) -> Track:
    packed = db.session.scalar(SELECT_PACKED_TRACK, {"trip_id": trip_id}) or b""
    return np.frombuffer(packed, dtype=">f8").astype(np.float64).reshape(-1, 4)


def load_points_json(trip_id: UUID) -> str:
    return str(db.session.scalar(SELECT_POINTS_JSON, {"trip_id": trip_id}))


def get_trail(trip_id: UUID) -> list[LatLon]:
    """Return the line that people other than the rider may see. It has no timestamps."""
    return simplify_trail(clean_track(load_track(trip_id)))


def find_latest_point(trip_id: UUID) -> TrackPoint | None:
    statement = select(TrackPoint).where(TrackPoint.trip_id == trip_id)
    return db.session.scalar(statement.order_by(TrackPoint.t.desc()).limit(1))
