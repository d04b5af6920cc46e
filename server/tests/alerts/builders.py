"""Devices, forecasts and a runner for the alert jobs."""

from contextlib import contextmanager
from datetime import datetime, time, timedelta
from types import SimpleNamespace
from unittest.mock import patch

from dev.device_client import DESTINATION_ID, DEVICE_ID, PUSH_TOKEN
from dryline.alerts.batches import BatchWriter
from dryline.alerts.check import run_check
from dryline.alerts.delivery import deliver_alerts
from dryline.alerts.jobs import run_alert_job
from dryline.database import begin_write
from dryline.devices.models import Destination, Device
from tests.scoring.builders import build_hours

NOW = datetime.fromisoformat("2026-07-02T12:00+02:00")
THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY = (
    NOW.date() + timedelta(days=day_index) for day_index in range(5)
)


def build_destination(**overrides):
    defaults = {
        "id": DESTINATION_ID,
        "name": "Stelvio Pass",
        "lat": 46.5286,
        "lon": 10.4531,
        "catalog_id": "stelvio-pass",
        "shaded": False,
        "alerts_on": True,
    }
    return Destination(**defaults | overrides)


def build_device(**overrides):
    defaults = {
        "id": DEVICE_ID,
        "push_token": PUSH_TOKEN,
        "platform": "ios",
        "alert_threshold": 85,
        "quiet_start": time(22),
        "quiet_end": time(7),
        "riding_style": "touring",
        "time_zone": "Europe/Rome",
        "language": "en",
        "last_seen_at": NOW,
        "destinations": [build_destination()],
    }
    return Device(**defaults | overrides)


def build_devices(device_count):
    return [
        build_device(id=f"device-{index:04}", push_token=f"token-{index:04}")
        for index in range(device_count)
    ]


@contextmanager
def run_before_each_batch(callback):
    """Call `callback()` between a job's read and the transaction that writes its result."""

    def begin_after_callback(writer):
        callback()
        return begin_transaction(writer)

    begin_transaction = BatchWriter.begin_transaction
    with patch.object(BatchWriter, "begin_transaction", begin_after_callback):
        yield


class StubForecastService:
    """Gives each date of `scores` that score in both styles, and other dates 0.

    `get_weather(local_time)` overrides fields of one row, or returns None to omit the row.
    """

    def __init__(self):
        self.scores = {SATURDAY: 90}
        self.get_weather = lambda local_time: {}
        self.time_zone_name = "Europe/Rome"
        self.errors_by_lat = {}
        self.load_count = 0
        self.run_time = NOW

    def get_latest_run_time(self):
        return self.run_time

    def load_forecast(self, *, lat, lon, elevation_m, now, day_count):
        self.load_count += 1
        if lat in self.errors_by_lat:
            raise self.errors_by_lat[lat]
        hours = build_hours(
            now,
            day_count=day_count,
            time_zone_name=self.time_zone_name,
            get_weather=self._build_row,
        )
        return SimpleNamespace(list_hours=lambda: hours)

    def _build_row(self, local_time):
        gust_penalty = 100 - self.scores.get(local_time.date(), 0)
        overrides = self.get_weather(local_time)
        return None if overrides is None else {"gustKph": 35 + gust_penalty / 1.5} | overrides


class JobRunner:
    def __init__(self, session_factory, push_sender):
        self.session_factory = session_factory
        self.push_sender = push_sender
        self.forecast_service = StubForecastService()

    def save_devices(self, *devices):
        with begin_write(self.session_factory) as session:
            for device in devices:
                session.merge(device)

    def run_check(self, now=NOW):
        return run_check(
            session_factory=self.session_factory, forecast_service=self.forecast_service, now=now
        )

    def run_delivery(self, now=NOW):
        deliver_alerts(session_factory=self.session_factory, push_sender=self.push_sender, now=now)

    def run_job(self, now=NOW):
        return run_alert_job(
            session_factory=self.session_factory,
            forecast_service=self.forecast_service,
            push_sender=self.push_sender,
            now=now,
        )

    def run_delivery_with(self, get_outcome):
        """Run a delivery whose sender calls `get_outcome()` for each message."""
        sender = SimpleNamespace(
            send_messages=lambda messages: {message.id: get_outcome() for message in messages}
        )
        deliver_alerts(session_factory=self.session_factory, push_sender=sender, now=NOW)
