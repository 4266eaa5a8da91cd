"""Create riders, sign-in, contacts, trips, sharing, community rides and support."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "riders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column(
            "blood_type",
            sa.Enum(
                "A+",
                "A-",
                "B+",
                "B-",
                "AB+",
                "AB-",
                "O+",
                "O-",
                name="bloodtype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("medical_notes", sa.Text(), nullable=True),
        sa.Column("share_default", sa.Boolean(), nullable=False),
        sa.Column("bend_alerts", sa.Boolean(), nullable=False),
        sa.Column("audio_alerts", sa.Boolean(), nullable=False),
        sa.Column("consent_community", sa.Boolean(), nullable=False),
        sa.Column("consent_medical", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(medical_notes) <= 300", name=op.f("ck_riders_medical_notes_length")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_riders")),
        sa.UniqueConstraint("email", name=op.f("uq_riders_email")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("audience", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("try_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", "audience", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "community_rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "route_mode",
            sa.Enum("fast", "fun", "compromise", name="routemode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=False),
        sa.Column("bend_score", sa.Integer(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("preview_polyline", sa.Text(), nullable=False),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("bends", postgresql.JSONB(), nullable=False),
        sa.CheckConstraint(
            "bend_score BETWEEN 0 AND 100", name=op.f("ck_community_rides_bend_score_range")
        ),
        sa.CheckConstraint(
            "char_length(description) <= 1000", name=op.f("ck_community_rides_description_length")
        ),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 3 AND 80", name=op.f("ck_community_rides_title_length")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["riders.id"],
            name=op.f("fk_community_rides_author_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_community_rides")),
    )
    op.create_index(
        op.f("ix_community_rides_author_id_created_at_id"),
        "community_rides",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_community_rides_created_at_id"),
        "community_rides",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_community_rides_distance_m"), "community_rides", ["distance_m"], unique=False
    )
    op.create_index(
        op.f("ix_community_rides_region_created_at_id"),
        "community_rides",
        ["region", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_community_rides_route_mode_distance_m"),
        "community_rides",
        ["route_mode", "distance_m"],
        unique=False,
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=False),
        sa.Column("share_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["riders.id"], name=op.f("fk_contacts_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
    )
    op.create_index(op.f("ix_contacts_rider_id"), "contacts", ["rider_id"], unique=False)
    op.create_table(
        "rider_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["riders.id"], name=op.f("fk_rider_sessions_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rider_sessions")),
    )
    op.create_index(
        op.f("ix_rider_sessions_rider_id"), "rider_sessions", ["rider_id"], unique=False
    )
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_by", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["rider_id"],
            ["riders.id"],
            name=op.f("fk_support_messages_rider_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_messages")),
    )
    op.create_index(
        op.f("ix_support_messages_created_at_id"),
        "support_messages",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_messages_rider_id"), "support_messages", ["rider_id"], unique=False
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "ended", name="tripstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("phone_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_signal_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "route_mode",
            sa.Enum("fast", "fun", "compromise", name="routemode", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("destination_lat", sa.Double(), nullable=True),
        sa.Column("destination_lon", sa.Double(), nullable=True),
        sa.Column("has_arrived", sa.Boolean(), nullable=False),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("share_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("start_label", sa.Text(), nullable=True),
        sa.Column("end_label", sa.Text(), nullable=True),
        sa.Column("preview_polyline", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "(status = 'ended') = (ended_at IS NOT NULL)", name=op.f("ck_trips_ended_at_status")
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["riders.id"], name=op.f("fk_trips_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
        sa.UniqueConstraint("share_token", name=op.f("uq_trips_share_token")),
    )
    op.create_index(
        "ix_trips_active",
        "trips",
        ["id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_trips_rider_id_started_at_id"),
        "trips",
        ["rider_id", "started_at", "id"],
        unique=False,
    )
    op.create_table(
        "share_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("start", "end", name="sharemessagekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "sent", "failed", name="sharemessagestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_share_messages_contact_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_share_messages_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_messages")),
    )
    op.create_index(
        op.f("ix_share_messages_contact_id"), "share_messages", ["contact_id"], unique=False
    )
    op.create_index(op.f("ix_share_messages_trip_id"), "share_messages", ["trip_id"], unique=False)
    op.create_table(
        "track_points",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("t", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column(
            "received_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_track_points_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "t", name=op.f("pk_track_points")),
    )


def downgrade() -> None:
    op.drop_table("track_points")
    op.drop_table("share_messages")
    op.drop_table("trips")
    op.drop_table("support_messages")
    op.drop_table("rider_sessions")
    op.drop_table("contacts")
    op.drop_table("community_rides")
    op.drop_table("sign_in_codes")
    op.drop_table("riders")
