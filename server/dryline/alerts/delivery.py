"""Delivery: sends each device's due alerts as one push.

A batch takes three steps: lease its alerts, send them with no transaction open, record the
outcomes. The lease keeps other jobs, in any process, from sending the same alerts.
"""

import logging
from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from heapq import nlargest
from threading import Event
from zoneinfo import ZoneInfoNotFoundError

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session, joinedload

from dryline.alerts.batches import DEVICES_PER_TRANSACTION, BatchWriter, split_into_batches
from dryline.alerts.clock import start_clock
from dryline.alerts.models import AlertRecord
from dryline.alerts.push import PushMessage, PushOutcome, PushSender
from dryline.alerts.push_text import format_body, format_title
from dryline.alerts.quiet_hours import is_in_quiet_hours
from dryline.alerts.road_scores import SCORE_INPUTS
from dryline.alerts.service import IS_PENDING, build_unleased_condition, drop_expired_alerts
from dryline.database import SessionFactory
from dryline.devices.models import Destination, Device

# Longer than the gateway requests of one batch can take before they time out.
LEASE_DURATION = timedelta(minutes=3)
# A listed alert takes 48 bytes, and APNs and FCM limit a payload to 4,096.
MAX_LISTED_ALERT_COUNT = 20

# An alert that does not match stays pending until the next check updates or cancels it.
MATCHES_CURRENT_SETTINGS = (
    select(Destination.id)
    .join(Device)
    .where(
        Destination.device_id == AlertRecord.device_id,
        Destination.id == AlertRecord.destination_id,
        AlertRecord.score_inputs == SCORE_INPUTS,
        AlertRecord.score >= Device.alert_threshold,
    )
    .correlate(AlertRecord)
    .exists()
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DevicePush:
    device_id: str
    alert_ids: list[str]
    message: PushMessage


def deliver_alerts(
    *,
    session_factory: SessionFactory,
    push_sender: PushSender | None,
    now: datetime,
    stop_event: Event | None = None,
) -> Counter[PushOutcome]:
    """Push every due alert and count the outcomes. Without `push_sender`, alerts stay pending.

    Once `stop_event` is set, the batch in flight records its outcomes and no other starts.
    """
    get_current_time = start_clock(now)
    outcome_counts: Counter[PushOutcome] = Counter()
    drop_expired_alerts(session_factory=session_factory, now=now)
    if push_sender is None:
        return outcome_counts

    with session_factory() as session:
        due_device_ids = select(AlertRecord.device_id).where(_build_due_condition(now))
        device_ids = _list_reachable_device_ids(session, Device.id.in_(due_device_ids), now)
    writer = BatchWriter(session_factory)
    for batch in split_into_batches(device_ids, DEVICES_PER_TRANSACTION):
        if stop_event and stop_event.is_set():
            break
        batch_time = get_current_time()
        pushes = _lease_pushes(writer, batch, batch_time)
        if pushes:
            outcomes = _send_pushes(push_sender, pushes)
            _record_outcomes(writer, pushes, outcomes, batch_time)
            outcome_counts.update(outcomes.values())
    return outcome_counts


def _build_due_condition(now: datetime) -> ColumnElement[bool]:
    return IS_PENDING & (AlertRecord.expires_at > now) & build_unleased_condition(now)


def _list_reachable_device_ids(
    session: Session, condition: ColumnElement[bool], now: datetime
) -> list[str]:
    """List the devices that match `condition`, have a token and are outside their quiet hours."""
    rows = session.execute(
        select(Device.id, Device.time_zone, Device.quiet_start, Device.quiet_end)
        .where(condition, Device.push_token.is_not(None))
        .order_by(Device.id)
    )
    device_ids = []
    for device_id, time_zone, quiet_start, quiet_end in rows:
        try:
            if not is_in_quiet_hours(now, time_zone=time_zone, start=quiet_start, end=quiet_end):
                device_ids.append(device_id)
        except ZoneInfoNotFoundError:
            logger.warning("Alert delivery skipped a device with unknown time zone %r", time_zone)
    return device_ids


def _lease_pushes(
    writer: BatchWriter, device_ids: Sequence[str], now: datetime
) -> list[DevicePush]:
    with writer.begin_transaction() as session:
        reachable_ids = _list_reachable_device_ids(session, Device.id.in_(device_ids), now)
        is_in_batch = (
            AlertRecord.device_id.in_(reachable_ids)
            & _build_due_condition(now)
            & MATCHES_CURRENT_SETTINGS
        )
        rows = session.execute(
            select(Device, AlertRecord)
            .join(Device, Device.id == AlertRecord.device_id)
            .options(joinedload(AlertRecord.destination))
            .where(is_in_batch)
        ).all()
        session.connection().execute(
            update(AlertRecord).where(is_in_batch).values(leased_until=now + LEASE_DURATION)
        )

    alerts_by_device = defaultdict(list)
    for device, alert in rows:
        alerts_by_device[device].append(alert)
    pushes = []
    for device, alerts in alerts_by_device.items():
        try:
            pushes.append(_build_push(device, alerts))
        except Exception:
            logger.exception("Alert delivery skipped a device whose push failed to build")
    return pushes


def _build_push(device: Device, alerts: Sequence[AlertRecord]) -> DevicePush:
    assert device.push_token is not None
    best_alert = min(alerts, key=lambda alert: (-alert.score, bool(alert.hazards), alert.ride_date))
    other_alerts = [alert for alert in alerts if alert is not best_alert]
    message = PushMessage(
        id=best_alert.id,
        token=device.push_token,
        platform=device.platform,
        title=format_title(best_alert, language=device.language),
        body=format_body(best_alert, language=device.language, other_alert_count=len(other_alerts)),
        data=_build_push_data(best_alert, other_alerts),
    )
    return DevicePush(device.id, [alert.id for alert in alerts], message)


def _build_push_data(
    best_alert: AlertRecord, other_alerts: Sequence[AlertRecord]
) -> dict[str, str]:
    """FCM accepts only strings as values, so `otherAlerts` is `ID:DATE` pairs joined by commas."""
    data = {"destinationId": best_alert.destination_id, "date": best_alert.ride_date.isoformat()}
    if other_alerts:
        # The app unlocks the listed days, and the latest are those that the free plan locks.
        latest_alerts = nlargest(
            MAX_LISTED_ALERT_COUNT, other_alerts, key=lambda alert: alert.ride_date
        )
        data["otherAlerts"] = ",".join(
            f"{alert.destination_id}:{alert.ride_date}" for alert in latest_alerts
        )
    return data


def _send_pushes(push_sender: PushSender, pushes: Sequence[DevicePush]) -> dict[str, PushOutcome]:
    try:
        return push_sender.send_messages([push.message for push in pushes])
    except Exception:
        logger.exception("Push sender failed on a batch of %d messages", len(pushes))
        return {push.message.id: PushOutcome.FAILED for push in pushes}


def _record_outcomes(
    writer: BatchWriter,
    pushes: Sequence[DevicePush],
    outcomes: Mapping[str, PushOutcome],
    now: datetime,
) -> None:
    pushes_by_outcome = defaultdict(list)
    for push in pushes:
        pushes_by_outcome[outcomes[push.message.id]].append(push)

    with writer.begin_transaction() as session:
        for outcome, outcome_pushes in pushes_by_outcome.items():
            device_ids = [push.device_id for push in outcome_pushes]
            alert_ids = [alert_id for push in outcome_pushes for alert_id in push.alert_ids]
            session.execute(
                update(AlertRecord)
                .where(AlertRecord.device_id.in_(device_ids), AlertRecord.id.in_(alert_ids))
                .where(IS_PENDING)
                .values(leased_until=None, sent_at=now if outcome is PushOutcome.SENT else None)
            )
        for push in pushes_by_outcome[PushOutcome.UNREGISTERED]:
            # The device may have registered a new token while the push was in flight.
            session.execute(
                update(Device)
                .filter_by(id=push.device_id, push_token=push.message.token)
                .values(push_token=None)
            )
