import sqlite3
from contextlib import closing
from dataclasses import astuple
from pathlib import Path

import pytest

from dryline.forecasts.database import DATABASE_FILE_NAME, ForecastDatabaseError
from dryline.forecasts.sqlite_store import open_forecast_store

SAMPLE_DUMP_PATH = Path(__file__).parents[1] / "fixtures" / "forecasts_v1.sql"


def execute_script(data_directory, script):
    with closing(sqlite3.connect(data_directory / DATABASE_FILE_NAME)) as connection:
        connection.executescript(script)


class TestSampleDatabase:
    @pytest.fixture(autouse=True)
    def restore_sample(self, settings):
        execute_script(settings.data_directory, SAMPLE_DUMP_PATH.read_text(encoding="utf-8"))

    def test_format_version_1_is_readable(self, load_hours):
        hours = load_hours(elevation_m=3000)

        assert [(hour.time.isoformat(), *astuple(hour)[1:]) for hour in hours] == [
            ("2026-07-01T02:00:00+02:00", -9.5, 18, 36, 143, 0.1, 50, 40, False, []),
            ("2026-07-01T03:00:00+02:00", 5.5, 36, 72, 323, 1.5, 50, 95, False, ["strongGusts"]),
        ]


def test_unknown_format_version_is_refused(tmp_path):
    execute_script(tmp_path, "PRAGMA user_version = 99")

    with pytest.raises(ForecastDatabaseError, match="format version is 99, expected 1"):
        open_forecast_store(tmp_path)


def test_new_store_has_no_run(forecast_store):
    assert forecast_store.get_latest_run_time() is None
