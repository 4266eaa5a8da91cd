"""Create operators and incidents."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("email", name=op.f("uq_operators_email")),
    )
    op.create_table(
        "incidents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("rider_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("peak_g", sa.Double(), nullable=False),
        sa.Column("place_label", sa.Text(), nullable=True),
        sa.Column("is_covered", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "countdown",
                "open",
                "calling",
                "rescue_sent",
                "cancelled_by_rider",
                "cancelled_movement",
                "closed_ok",
                name="incidentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("detected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("operator_id", sa.Uuid(), nullable=True),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_signal_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("report_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("report_phone_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("report_lat", sa.Double(), nullable=True),
        sa.Column("report_lon", sa.Double(), nullable=True),
        sa.Column("report_accuracy_m", sa.Double(), nullable=True),
        sa.CheckConstraint("attempts BETWEEN 0 AND 3", name=op.f("ck_incidents_attempts_range")),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["operators.id"],
            name=op.f("fk_incidents_operator_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"], ["riders.id"], name=op.f("fk_incidents_rider_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
    )
    op.create_index(op.f("ix_incidents_detected_at"), "incidents", ["detected_at"])
    op.create_index(op.f("ix_incidents_resolved_at"), "incidents", ["resolved_at"])
    op.create_index(op.f("ix_incidents_rider_id"), "incidents", ["rider_id"])
    op.create_index("ix_incidents_status_deadline_at", "incidents", ["status", "deadline_at"])
    op.create_index(op.f("ix_incidents_trip_id"), "incidents", ["trip_id"])
    op.create_index(
        "ix_incidents_unacknowledged",
        "incidents",
        ["opened_at"],
        postgresql_where=sa.text("needs_acknowledgement"),
    )
    op.create_table(
        "operator_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"],
            ["operators.id"],
            name=op.f("fk_operator_sessions_operator_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sessions")),
    )
    op.create_index(op.f("ix_operator_sessions_operator_id"), "operator_sessions", ["operator_id"])
    op.create_table(
        "call_attempts",
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("n", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("answered", "no_answer", name="calloutcome", native_enum=False, length=32),
            nullable=False,
        ),
        sa.CheckConstraint("n BETWEEN 1 AND 3", name=op.f("ck_call_attempts_n_range")),
        sa.ForeignKeyConstraint(
            ["incident_id"],
            ["incidents.id"],
            name=op.f("fk_call_attempts_incident_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("incident_id", "n", name=op.f("pk_call_attempts")),
    )
    op.create_table(
        "incident_timeline_entries",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("incident_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "detected",
                "deadline_passed",
                "escalated",
                "cancelled",
                "moved",
                "call_unanswered",
                "call_answered",
                "dispatched",
                "closed",
                "taken",
                "released",
                "acknowledged",
                "note_added",
                "reminder_sent",
                name="incidentevent",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "countdown",
                "open",
                "calling",
                "rescue_sent",
                "cancelled_by_rider",
                "cancelled_movement",
                "closed_ok",
                name="incidentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor_role",
            sa.Enum("rider", "operator", "system", name="actorrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("operator_name", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["incident_id"],
            ["incidents.id"],
            name=op.f("fk_incident_timeline_entries_incident_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident_timeline_entries")),
    )
    op.create_index(
        op.f("ix_incident_timeline_entries_incident_id"),
        "incident_timeline_entries",
        ["incident_id"],
    )


def downgrade() -> None:
    op.drop_table("incident_timeline_entries")
    op.drop_table("call_attempts")
    op.drop_table("operator_sessions")
    op.drop_table("incidents")
    op.drop_table("operators")
