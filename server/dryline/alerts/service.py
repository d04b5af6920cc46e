"""Deletion of alerts that must no longer be sent, and of data past its retention period."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from dryline.alerts.batches import DEVICES_PER_TRANSACTION, BatchWriter, split_into_batches
from dryline.alerts.models import AlertCheck, AlertRecord
from dryline.database import SessionFactory, begin_write
from dryline.devices.models import Device

RECORD_RETENTION = timedelta(days=30)
DEVICE_RETENTION = timedelta(days=365)

IS_PENDING = AlertRecord.sent_at.is_(None)


def build_unleased_condition(now: datetime) -> ColumnElement[bool]:
    return AlertRecord.leased_until.is_(None) | (AlertRecord.leased_until <= now)


def drop_pending_alerts(session: Session, *, device_id: str, destination_id: str) -> None:
    """Sent records stay, so switching alerts off and on again does not repeat a push."""
    session.execute(
        delete(AlertRecord)
        .filter_by(device_id=device_id, destination_id=destination_id)
        .where(IS_PENDING)
    )


def drop_expired_alerts(*, session_factory: SessionFactory, now: datetime) -> None:
    is_expired = IS_PENDING & (AlertRecord.expires_at <= now) & build_unleased_condition(now)
    _delete_in_batches(session_factory, AlertRecord.device_id, is_expired)


def delete_old_data(*, session_factory: SessionFactory, now: datetime) -> None:
    record_cutoff = now - RECORD_RETENTION
    _delete_in_batches(session_factory, Device.id, Device.last_seen_at < now - DEVICE_RETENTION)
    _delete_in_batches(
        session_factory, AlertRecord.device_id, AlertRecord.expires_at < record_cutoff
    )
    with begin_write(session_factory) as session:
        session.execute(delete(AlertCheck).where(AlertCheck.started_at < record_cutoff))


def _delete_in_batches(
    session_factory: SessionFactory,
    device_id_column: InstrumentedAttribute[str],
    condition: ColumnElement[bool],
) -> None:
    """Delete the rows that match `condition` from the table of `device_id_column`."""
    with session_factory() as session:
        device_ids = session.scalars(select(device_id_column).where(condition).distinct()).all()
    writer = BatchWriter(session_factory)
    for batch in split_into_batches(device_ids, DEVICES_PER_TRANSACTION):
        with writer.begin_transaction() as session:
            session.execute(
                delete(device_id_column.class_).where(device_id_column.in_(batch), condition)
            )
