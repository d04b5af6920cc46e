"""Create the alert_records and alert_checks tables, and index the push tokens."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "alert_records",
        sa.Column("device_id", sa.String(), primary_key=True),
        sa.Column("destination_id", sa.String(), primary_key=True),
        sa.Column("ride_date", sa.Date(), primary_key=True),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("window_start", sa.Time(), nullable=False),
        sa.Column("window_end", sa.Time(), nullable=False),
        sa.Column("hazards", sa.JSON(), nullable=False),
        sa.Column("score_inputs", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("leased_until", sa.DateTime()),
        sa.Column("sent_at", sa.DateTime()),
        sa.ForeignKeyConstraint(
            ["device_id", "destination_id"],
            ["destinations.device_id", "destinations.id"],
            ondelete="CASCADE",
        ),
        sqlite_with_rowid=False,
    )
    op.create_index(
        None, "alert_records", ["device_id", "expires_at"], sqlite_where=sa.text("sent_at IS NULL")
    )
    op.create_table("alert_checks", sa.Column("started_at", sa.DateTime(), primary_key=True))
    op.create_index("ix_devices_push_token", "devices", ["push_token"])


def downgrade() -> None:
    op.drop_index("ix_devices_push_token")
    op.drop_table("alert_checks")
    op.drop_table("alert_records")
