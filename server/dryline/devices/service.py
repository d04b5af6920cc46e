"""Device and destination writes.

Callers pass a session from `begin_write`. Its lock makes each check and the write that depends
on it atomic.
"""

from datetime import datetime

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session, selectinload

from dryline.alerts.service import drop_pending_alerts
from dryline.devices.models import Destination, Device
from dryline.devices.schemas import DestinationBody, DeviceBody, StoredDevice
from dryline.errors import DestinationLimitError, DeviceNotFoundError
from dryline.limits import MAX_DESTINATIONS_PER_DEVICE


def upsert_device(session: Session, *, device_id: str, body: DeviceBody, now: datetime) -> bool:
    """Create or replace the device, and return whether it is new."""
    is_new = session.get(Device, device_id) is None
    if body.push_token is not None:
        # A reinstalled app has a new device ID, but can have the token of the previous install.
        session.execute(
            update(Device)
            .where(Device.push_token == body.push_token, Device.id != device_id)
            .values(push_token=None)
        )
    session.merge(Device(id=device_id, last_seen_at=now, **body.model_dump(by_alias=False)))
    return is_new


def load_device(session: Session, *, device_id: str) -> StoredDevice:
    # Loaded eagerly: pydantic would turn a lazy load's database error into a ValidationError.
    query = select(Device).filter_by(id=device_id).options(selectinload(Device.destinations))
    return StoredDevice.model_validate(session.scalars(query).one())


def delete_device(session: Session, *, device_id: str) -> None:
    """Delete the device; foreign keys cascade to its destinations and alerts."""
    session.execute(delete(Device).filter_by(id=device_id))


def upsert_destination(
    session: Session, *, device_id: str, destination_id: str, body: DestinationBody, now: datetime
) -> None:
    """Raises DeviceNotFoundError or DestinationLimitError."""
    if session.get(Device, device_id) is None:
        raise DeviceNotFoundError
    other_destination_count = session.execute(
        select(func.count()).where(
            Destination.device_id == device_id, Destination.id != destination_id
        )
    ).scalar_one()
    if other_destination_count >= MAX_DESTINATIONS_PER_DEVICE:
        raise DestinationLimitError

    session.merge(
        Destination(device_id=device_id, id=destination_id, **body.model_dump(by_alias=False))
    )
    if not body.alerts_on:
        drop_pending_alerts(session, device_id=device_id, destination_id=destination_id)
    _update_last_seen(session, device_id=device_id, now=now)


def delete_destination(
    session: Session, *, device_id: str, destination_id: str, now: datetime
) -> None:
    """Delete the destination; a foreign key cascades to its alerts."""
    session.execute(delete(Destination).filter_by(device_id=device_id, id=destination_id))
    _update_last_seen(session, device_id=device_id, now=now)


def _update_last_seen(session: Session, *, device_id: str, now: datetime) -> None:
    session.execute(update(Device).filter_by(id=device_id).values(last_seen_at=now))
