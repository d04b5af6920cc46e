import sqlite3
from contextlib import closing
from datetime import UTC, date, datetime, time
from pathlib import Path

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dryline.alerts.delivery import deliver_alerts
from dryline.alerts.models import AlertRecord
from dryline.database import DATABASE_FILE_NAME, Base
from dryline.devices.models import Destination, Device

SAMPLE_DUMP_PATH = Path(__file__).parent / "fixtures" / "devices_0002.sql"


def test_migrations_produce_the_schema_of_the_models(session_factory):
    with session_factory() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


class TestSampleDatabase:
    @pytest.fixture
    def settings(self, settings):
        with closing(sqlite3.connect(settings.data_directory / DATABASE_FILE_NAME)) as connection:
            connection.executescript(SAMPLE_DUMP_PATH.read_text(encoding="utf-8"))
        return settings

    def test_migration_preserves_devices(self, load_rows):
        assert {(row.time_zone, row.quiet_start) for row in load_rows(Device)} == {
            ("Europe/Rome", time(22)),
            ("Europe/Vienna", time(11, 30)),
        }

    def test_migration_preserves_destinations(self, load_rows):
        assert {(row.name, row.bearing_deg, row.shaded) for row in load_rows(Destination)} == {
            ("Stelvio Pass", None, False),
            ("Vršič", 0, True),
        }

    def test_sent_alert_stays_sent(self, load_rows):
        sent_dates = [row.ride_date for row in load_rows(AlertRecord) if row.sent_at]

        assert sent_dates == [date(2026, 7, 4)]

    def test_pending_alert_is_delivered_after_migration(self, session_factory, push_sender):
        quiet_hours_end = datetime(2026, 7, 2, 12, tzinfo=UTC)

        deliver_alerts(
            session_factory=session_factory, push_sender=push_sender, now=quiet_hours_end
        )

        assert [message.platform for message in push_sender.messages] == ["android"]
