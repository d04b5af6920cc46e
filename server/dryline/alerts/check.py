"""The alert check: compares each road's scores with each device's threshold and stores alerts.

The check is idempotent, so one that was interrupted is simply run again.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy import Insert, bindparam, select, tuple_, update
from sqlalchemy.dialects.sqlite import insert

from dryline.alerts.batches import DEVICES_PER_TRANSACTION, split_into_batches
from dryline.alerts.models import AlertCheck, AlertRecord
from dryline.alerts.road_scores import ROAD_KEY_COLUMNS, RideDay, RoadKey, score_roads
from dryline.alerts.service import IS_PENDING
from dryline.database import SessionFactory, begin_write
from dryline.devices.models import Destination, Device
from dryline.forecasts.service import ForecastService

KEY_COLUMNS = (AlertRecord.device_id, AlertRecord.destination_id, AlertRecord.ride_date)
FORECAST_COLUMN_NAMES = ("score", "window_start", "window_end", "hazards", "expires_at")


@dataclass(frozen=True)
class CheckSummary:
    scored_road_count: int
    skipped_road_count: int
    qualifying_day_count: int


def _build_upsert_statement() -> Insert:
    """Build the statement that inserts an alert, or updates it while it is pending.

    It selects from the destination, which may have been deleted or switched off since it was read.
    """
    column_names = ("id", "ride_date", *FORECAST_COLUMN_NAMES)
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
        set_={name: statement.excluded[name] for name in FORECAST_COLUMN_NAMES},
        where=IS_PENDING,
    )


UPSERT_ALERT = _build_upsert_statement()


def run_check(
    *, session_factory: SessionFactory, forecast_service: ForecastService, now: datetime
) -> CheckSummary:
    days_by_road = score_roads(
        session_factory=session_factory, forecast_service=forecast_service, now=now
    )
    with session_factory() as session:
        device_ids = session.scalars(select(Device.id).order_by(Device.id)).all()
    # A transaction holds whole devices, so a concurrent delivery never splits a device's push.
    qualifying_day_count = sum(
        _check_devices(session_factory, batch, days_by_road, now)
        for batch in split_into_batches(device_ids, DEVICES_PER_TRANSACTION)
    )
    with begin_write(session_factory) as session:
        session.merge(AlertCheck(started_at=now))

    scored_road_count = sum(1 for days in days_by_road.values() if days)
    return CheckSummary(
        scored_road_count=scored_road_count,
        skipped_road_count=len(days_by_road) - scored_road_count,
        qualifying_day_count=qualifying_day_count,
    )


def _check_devices(
    session_factory: SessionFactory,
    device_ids: Sequence[str],
    days_by_road: Mapping[RoadKey, list[RideDay]],
    now: datetime,
) -> int:
    """Store and cancel the alerts of `device_ids`, and return the number of qualifying days."""
    with session_factory() as session:
        destinations = session.execute(
            select(Destination.device_id, Destination.id, Device.alert_threshold, *ROAD_KEY_COLUMNS)
            .join(Device)
            .where(Destination.device_id.in_(device_ids), Destination.alerts_on)
        ).all()
        pending_query = select(*KEY_COLUMNS).where(
            AlertRecord.device_id.in_(device_ids), IS_PENDING
        )
        pending_keys = {tuple(row) for row in session.execute(pending_query)}

    alerts = []
    cancelled_keys = []
    for device_id, destination_id, threshold, *road_key in destinations:
        for day in days_by_road.get(RoadKey._make(road_key), []):
            key = (device_id, destination_id, day.ride_date)
            if day.score < threshold:
                if key in pending_keys:
                    cancelled_keys.append(key)
            # Today raises no alert, but one that was held overnight takes today's new score.
            elif not day.is_today or key in pending_keys:
                ids = {"id": str(uuid4()), "device_id": device_id, "destination_id": destination_id}
                alerts.append(ids | day._asdict())

    if alerts or cancelled_keys:
        with begin_write(session_factory) as session:
            connection = session.connection()
            if alerts:
                connection.execute(UPSERT_ALERT, alerts)
            if cancelled_keys:
                # Expired, not deleted: a delivery may be sending the alert, and must record that.
                is_cancelled = tuple_(*KEY_COLUMNS).in_(cancelled_keys)
                connection.execute(update(AlertRecord).where(is_cancelled).values(expires_at=now))
    return len(alerts)
