"""The alert check: compares each road's scores with each device's threshold and stores alerts.

The check is idempotent, so one that was interrupted can run again.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from itertools import chain
from uuid import uuid4

from sqlalchemy import Insert, bindparam, select, tuple_, update
from sqlalchemy.dialects.sqlite import insert

from dryline.alerts.batches import DEVICES_PER_TRANSACTION, BatchWriter, split_into_batches
from dryline.alerts.models import AlertCheck, AlertRecord
from dryline.alerts.road_scores import SCORE_INPUTS, AlertCandidate, score_roads
from dryline.alerts.service import IS_PENDING
from dryline.database import SessionFactory, begin_write
from dryline.devices.models import Destination, Device
from dryline.forecasts.hours import MAX_RUN_AGE_HOURS
from dryline.forecasts.service import ForecastService

# Small, so that the reads fill the intervals that BatchWriter leaves between transactions.
DEVICES_PER_QUERY = 100
KEY_COLUMNS = (AlertRecord.device_id, AlertRecord.destination_id, AlertRecord.ride_date)
SCORE_COLUMN_NAMES = (
    "score",
    "score_inputs",
    "window_start",
    "window_end",
    "hazards",
    "expires_at",
)


@dataclass(frozen=True)
class CheckSummary:
    scored_road_count: int
    skipped_road_count: int
    qualifying_day_count: int


@dataclass
class DeviceChanges:
    alerts: list[Mapping[str, object]] = field(default_factory=list)
    cancelled_keys: list[tuple[str, str, date]] = field(default_factory=list)


def _build_upsert_statement() -> Insert:
    """Build the statement that inserts an alert, or updates it while it is pending.

    It selects from the destination, which may have been deleted or switched off since it was read.
    """
    column_names = ("id", "ride_date", *SCORE_COLUMN_NAMES)
    values = [bindparam(name, type_=AlertRecord.__table__.c[name].type) for name in column_names]
    source = select(Destination.device_id, Destination.id, *values).where(
        Destination.device_id == bindparam("device_id"),
        Destination.id == bindparam("destination_id"),
        Destination.alerts_on,
    )
    statement = insert(AlertRecord).from_select(
        ["device_id", "destination_id", *column_names], source
    )
    return statement.on_conflict_do_update(
        index_elements=KEY_COLUMNS,
        set_={name: statement.excluded[name] for name in SCORE_COLUMN_NAMES},
        where=IS_PENDING,
    )


UPSERT_ALERT = _build_upsert_statement()
SELECT_DESTINATIONS = (
    select(Destination.device_id, Destination.id, Device.alert_threshold, SCORE_INPUTS)
    .join(Device)
    .where(Device.id.between(bindparam("first_id"), bindparam("last_id")), Destination.alerts_on)
)
SELECT_PENDING_KEYS = select(*KEY_COLUMNS).where(
    AlertRecord.device_id.between(bindparam("first_id"), bindparam("last_id")), IS_PENDING
)


def has_current_run(forecast_service: ForecastService, now: datetime) -> bool:
    run_time = forecast_service.get_latest_run_time()
    return run_time is not None and now - run_time <= timedelta(hours=MAX_RUN_AGE_HOURS)


def run_check(
    *, session_factory: SessionFactory, forecast_service: ForecastService, now: datetime
) -> CheckSummary:
    """Without a current model run at its start, the check is not recorded, and so stays due."""
    had_current_run = has_current_run(forecast_service, now)
    days_by_inputs = score_roads(
        session_factory=session_factory, forecast_service=forecast_service, now=now
    )
    with session_factory() as session:
        device_ids = session.scalars(select(Device.id).order_by(Device.id)).all()
    device_changes = chain.from_iterable(
        _list_device_changes(session_factory, page, days_by_inputs)
        for page in split_into_batches(device_ids, DEVICES_PER_QUERY)
    )
    writer = BatchWriter(session_factory)
    qualifying_day_count = 0
    # A transaction holds whole devices, so a concurrent delivery never splits a device's push.
    for batch in split_into_batches(device_changes, DEVICES_PER_TRANSACTION):
        _write_changes(writer, batch, now)
        qualifying_day_count += sum(len(changes.alerts) for changes in batch)
    if had_current_run:
        with begin_write(session_factory) as session:
            session.merge(AlertCheck(started_at=now))

    scored_road_count = sum(1 for days in days_by_inputs.values() if days)
    return CheckSummary(
        scored_road_count=scored_road_count,
        skipped_road_count=len(days_by_inputs) - scored_road_count,
        qualifying_day_count=qualifying_day_count,
    )


def _list_device_changes(
    session_factory: SessionFactory,
    sorted_device_ids: Sequence[str],
    days_by_inputs: Mapping[str, list[AlertCandidate]],
) -> list[DeviceChanges]:
    id_range = {"first_id": sorted_device_ids[0], "last_id": sorted_device_ids[-1]}
    with session_factory() as session:
        connection = session.connection()
        destinations = connection.execute(SELECT_DESTINATIONS, id_range).all()
        pending_keys = {tuple(row) for row in connection.execute(SELECT_PENDING_KEYS, id_range)}

    changes_by_device_id: dict[str, DeviceChanges] = defaultdict(DeviceChanges)
    for device_id, destination_id, threshold, score_inputs in destinations:
        for day in days_by_inputs.get(score_inputs, []):
            key = (device_id, destination_id, day.ride_date)
            is_pending = key in pending_keys
            # Today raises no alert, but one that is still pending takes today's new score.
            if day.score >= threshold and (is_pending or not day.is_today):
                alert = {
                    "id": str(uuid4()),
                    "device_id": device_id,
                    "destination_id": destination_id,
                    "score_inputs": score_inputs,
                    **day._asdict(),
                }
                changes_by_device_id[device_id].alerts.append(alert)
            elif is_pending:
                changes_by_device_id[device_id].cancelled_keys.append(key)
    return list(changes_by_device_id.values())


def _write_changes(
    writer: BatchWriter, device_changes: Sequence[DeviceChanges], now: datetime
) -> None:
    alerts = [alert for changes in device_changes for alert in changes.alerts]
    cancelled_keys = [key for changes in device_changes for key in changes.cancelled_keys]
    with writer.begin_transaction() as session:
        if alerts:
            session.connection().execute(UPSERT_ALERT, alerts)
        if cancelled_keys:
            # Expired, not deleted: a delivery may be sending the alert, and must record that.
            session.connection().execute(
                update(AlertRecord)
                # SQLite uses no index for a row-value IN, so the device IDs narrow the search.
                .where(AlertRecord.device_id.in_({device_id for device_id, _, _ in cancelled_keys}))
                .where(tuple_(*KEY_COLUMNS).in_(cancelled_keys), IS_PENDING)
                .values(expires_at=now)
            )
