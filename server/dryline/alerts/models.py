"""Tables of alerts and of completed checks."""

from datetime import date, datetime, time

from sqlalchemy import JSON, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dryline.database import Base, UtcDateTime
from dryline.devices.models import Destination


class AlertRecord(Base):
    """An alert, pending until `sent_at` is set. The key allows one per destination and date."""

    __tablename__ = "alert_records"
    __table_args__ = (
        ForeignKeyConstraint(
            ["device_id", "destination_id"],
            ["destinations.device_id", "destinations.id"],
            ondelete="CASCADE",
        ),
        Index(None, "device_id", "expires_at", sqlite_where=text("sent_at IS NULL")),
        # Stores a device's rows together, so that a batch of devices writes few pages.
        {"sqlite_with_rowid": False},
    )

    device_id: Mapped[str] = mapped_column(primary_key=True)
    destination_id: Mapped[str] = mapped_column(primary_key=True)
    ride_date: Mapped[date] = mapped_column(primary_key=True)
    # Identifies the push at the gateway, which must not see `device_id`, a credential.
    id: Mapped[str]
    score: Mapped[int]
    window_start: Mapped[time]
    window_end: Mapped[time]
    hazards: Mapped[list[str]] = mapped_column(JSON)
    # The value of `SCORE_INPUTS` from which `score` was computed.
    score_inputs: Mapped[str]
    # The end of `ride_date` at the destination, or the time at which a check cancelled the alert.
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime)
    # Set while a delivery is sending the alert. It expires if that process is killed.
    leased_until: Mapped[datetime | None] = mapped_column(UtcDateTime)
    sent_at: Mapped[datetime | None] = mapped_column(UtcDateTime)

    destination: Mapped[Destination] = relationship()


class AlertCheck(Base):
    """A check that ran to completion with a current model run."""

    __tablename__ = "alert_checks"

    started_at: Mapped[datetime] = mapped_column(UtcDateTime, primary_key=True)
