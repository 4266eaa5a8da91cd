"""Stores and loads the points of a trip."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

import numpy as np
from pydantic import TypeAdapter
from sqlalchemy import bindparam, func, select, text

from outrider.database import db
from outrider.trips.models import TrackPoint
from outrider.trips.schemas import TrackPointSchema
from outrider.trips.track import Track

# Uploads can overtake each other, so those that arrive within this period are ordered by `t`.
REORDERING_PERIOD = timedelta(seconds=10)
POINTS_ADAPTER = TypeAdapter(Sequence[TrackPointSchema])

# One statement for any batch size, so SQLAlchemy and PostgreSQL each compile it once.
INSERT_POINTS = text(
    """
    INSERT INTO track_points (trip_id, t, lat, lon, accuracy_m)
    SELECT :trip_id, *
    FROM json_to_recordset(:points) AS (t timestamptz, lat float8, lon float8, accuracy_m float8)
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
SELECT_LATEST_POINT = (
    select(TrackPoint)
    .where(
        TrackPoint.trip_id == bindparam("trip_id"),
        TrackPoint.received_at
        >= select(func.max(TrackPoint.received_at) - REORDERING_PERIOD)
        .where(TrackPoint.trip_id == bindparam("trip_id"))
        .scalar_subquery(),
    )
    .order_by(TrackPoint.t.desc())
    .limit(1)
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
    points_json = POINTS_ADAPTER.dump_json(points).decode()
    db.session.connection().execute(INSERT_POINTS, {"trip_id": trip_id, "points": points_json})


def load_track(trip_id: UUID) -> Track:
    packed = db.session.scalar(SELECT_PACKED_TRACK, {"trip_id": trip_id}) or b""
    return np.frombuffer(packed, dtype=">f8").astype(np.float64).reshape(-1, 4)


def load_points_json(trip_id: UUID) -> str:
    return str(db.session.scalar(SELECT_POINTS_JSON, {"trip_id": trip_id}))


def find_latest_point(trip_id: UUID) -> TrackPoint | None:
    """Return the newest of the points that arrived last.

    The largest `t` of all would stay the same for as long as the phone's clock was set back.
    """
    return db.session.scalar(SELECT_LATEST_POINT, {"trip_id": trip_id})
