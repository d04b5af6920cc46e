"""Tables of anonymous devices and the destinations that they have saved."""

from datetime import datetime, time

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dryline.database import Base, UtcDateTime
from dryline.schemas import Language, Platform, RidingStyle


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[str] = mapped_column(primary_key=True)
    push_token: Mapped[str | None] = mapped_column(index=True)
    platform: Mapped[Platform] = mapped_column(String)
    alert_threshold: Mapped[int]
    quiet_start: Mapped[time]
    quiet_end: Mapped[time]
    riding_style: Mapped[RidingStyle] = mapped_column(String)
    time_zone: Mapped[str]
    language: Mapped[Language] = mapped_column(String)
    last_seen_at: Mapped[datetime] = mapped_column(UtcDateTime)

    destinations: Mapped[list["Destination"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )


class Destination(Base):
    __tablename__ = "destinations"

    # Clients choose `id`, so the key includes the device: no device can overwrite another's row.
    device_id: Mapped[str] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    catalog_id: Mapped[str | None]
    elevation_m: Mapped[int | None]
    bearing_deg: Mapped[int | None]
    shaded: Mapped[bool]
    alerts_on: Mapped[bool]
