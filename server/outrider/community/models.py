from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outrider.clock import get_utc_now
from outrider.database import Base
from outrider.riders.models import Rider
from outrider.schemas import RouteMode


class CommunityRide(Base):
    """A published line. It keeps no reference to the trip that it came from."""

    __tablename__ = "community_rides"
    __table_args__ = (
        CheckConstraint("char_length(title) BETWEEN 3 AND 80", name="title_length"),
        CheckConstraint("char_length(description) <= 1000", name="description_length"),
        CheckConstraint("bend_score BETWEEN 0 AND 100", name="bend_score_range"),
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "region", "created_at", "id"),
        Index(None, "route_mode", "distance_m"),
        Index(None, "distance_m"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("riders.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str]
    route_mode: Mapped[RouteMode]
    distance_m: Mapped[int]
    # The router's estimate. The author's own time would reveal their speed.
    duration_s: Mapped[int]
    bend_score: Mapped[int]
    region: Mapped[str]
    is_public: Mapped[bool]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    preview_polyline: Mapped[str]
    polyline: Mapped[str] = mapped_column(deferred_group="geometry")
    bends: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred_group="geometry")

    author: Mapped[Rider] = relationship()
