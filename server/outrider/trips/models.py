import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from outrider.clock import get_utc_now
from outrider.database import Base
from outrider.schemas import RouteMode


class TripStatus(enum.StrEnum):
    ACTIVE = "active"
    ENDED = "ended"


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint("(status = 'ended') = (ended_at IS NOT NULL)", name="ended_at_status"),
        Index(None, "rider_id", "started_at", "id"),
        Index("ix_trips_active", "id", postgresql_where=text("status = 'active'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    rider_id: Mapped[UUID] = mapped_column(ForeignKey("riders.id", ondelete="CASCADE"))
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.ACTIVE)
    started_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    ended_at: Mapped[datetime | None]
    # The start on the phone's clock, kept until the phone reports the end on that clock.
    phone_started_at: Mapped[datetime | None]
    # The server's time of the latest upload.
    last_signal_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    route_mode: Mapped[RouteMode | None]
    destination_lat: Mapped[float | None]
    destination_lon: Mapped[float | None]
    has_arrived: Mapped[bool] = mapped_column(default=False)
    share_token: Mapped[str | None] = mapped_column(unique=True)
    share_expires_at: Mapped[datetime | None]

    # Derived from the track points when the trip ends.
    distance_m: Mapped[int] = mapped_column(default=0)
    start_label: Mapped[str | None]
    end_label: Mapped[str | None]
    preview_polyline: Mapped[str] = mapped_column(default="")


class TrackPoint(Base):
    """`t` is on the phone's clock. It orders and deduplicates the points of a trip."""

    __tablename__ = "track_points"

    trip_id: Mapped[UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    t: Mapped[datetime] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lon: Mapped[float]
    accuracy_m: Mapped[float]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now())
