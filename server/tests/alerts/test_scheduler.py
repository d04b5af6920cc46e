from datetime import datetime, timedelta
from threading import Event
from unittest.mock import patch

import pytest

from dryline.alerts.models import AlertCheck, AlertRecord
from dryline.devices.models import Destination, Device
from dryline.scheduler import create_scheduler
from tests.alerts.builders import NOW


@pytest.fixture
def scheduler(runner, session_factory, push_sender):
    return create_scheduler(
        session_factory=session_factory,
        forecast_service=runner.forecast_service,
        push_sender=push_sender,
        stop_event=Event(),
    )


@pytest.fixture
def start_process():
    with patch("subprocess.Popen") as start_process:
        start_process.return_value.__enter__.return_value.returncode = 0
        yield start_process


@pytest.mark.parametrize(
    ("check_text", "now_text", "expected_count"),
    [
        ("2026-07-02T06:00Z", "2026-07-02T17:59Z", 0),
        ("2026-07-02T06:00Z", "2026-07-02T18:00Z", 1),
        ("2026-07-02T18:00Z", "2026-07-03T05:59Z", 0),
        ("2026-07-02T18:00Z", "2026-07-03T06:00Z", 1),
        ("2030-01-01T00:00Z", "2026-07-03T06:00Z", 1),
    ],
)
def test_check_is_due_at_6_and_18_utc(
    runner, scheduler, start_process, time_machine, check_text, now_text, expected_count
):
    check_time = datetime.fromisoformat(check_text)
    runner.forecast_service.run_time = check_time
    runner.run_check(check_time)
    time_machine.move_to(datetime.fromisoformat(now_text), tick=False)

    scheduler.get_job("check").func()

    assert start_process.call_count == expected_count


@pytest.mark.parametrize("run_time", [None, NOW - timedelta(hours=49)], ids=["empty", "stale"])
class TestCheckWithoutACurrentRun:
    @pytest.fixture(autouse=True)
    def run_check(self, runner, time_machine, run_time):
        time_machine.move_to(NOW, tick=False)
        runner.forecast_service.run_time = run_time
        runner.run_check()

    def test_is_not_repeated_before_an_import(self, scheduler, start_process):
        scheduler.get_job("check").func()

        start_process.assert_not_called()

    def test_is_repeated_after_an_import(self, runner, scheduler, start_process):
        runner.forecast_service.run_time = NOW

        scheduler.get_job("check").func()

        start_process.assert_called_once()


def test_delivery_runs_every_minute(scheduler):
    trigger = scheduler.get_job("delivery").trigger

    assert trigger.get_next_fire_time(NOW, NOW) == NOW + timedelta(minutes=1)


def test_delivery_sends_pending_alerts(runner, scheduler, push_sender, time_machine):
    runner.run_check()
    time_machine.move_to(NOW, tick=False)

    scheduler.get_job("delivery").func()

    assert len(push_sender.messages) == 1


@pytest.mark.parametrize(
    ("elapsed_day_count", "expected_models"),
    [
        (29, {Device, Destination, AlertRecord, AlertCheck}),
        (33, {Device, Destination}),
        (364, {Device, Destination}),
        (366, set()),
    ],
)
def test_cleanup_deletes_old_records_and_unseen_devices(
    runner, scheduler, load_rows, time_machine, elapsed_day_count, expected_models
):
    runner.run_job()
    time_machine.move_to(NOW + timedelta(days=elapsed_day_count), tick=False)

    scheduler.get_job("cleanup").func()

    models = (Device, Destination, AlertRecord, AlertCheck)
    assert {model for model in models if load_rows(model)} == expected_models
