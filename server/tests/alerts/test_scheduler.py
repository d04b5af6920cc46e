from datetime import datetime, timedelta
from queue import Queue
from unittest.mock import patch

import pytest

from dryline.alerts.models import AlertCheck, AlertRecord
from dryline.devices.models import Destination, Device
from dryline.scheduler import create_scheduler
from tests.alerts.builders import NOW


@pytest.fixture
def scheduler(session_factory, push_sender):
    return create_scheduler(session_factory=session_factory, push_sender=push_sender)


@pytest.fixture
def commands():
    """A queue of the commands that the scheduler runs as child processes."""
    commands = Queue()
    with patch("subprocess.run", lambda command, **options: commands.put(command)):
        yield commands


def test_missed_check_runs_at_start_up(scheduler, commands):
    scheduler.start()
    try:
        assert commands.get(timeout=30)[1:] == ["-m", "dryline", "run-alert-job"]
    finally:
        scheduler.shutdown()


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
    runner, scheduler, commands, time_machine, check_text, now_text, expected_count
):
    runner.run_check(datetime.fromisoformat(check_text))
    time_machine.move_to(datetime.fromisoformat(now_text))

    scheduler.get_job("check").func()

    assert commands.qsize() == expected_count


def test_delivery_runs_every_minute(scheduler):
    trigger = scheduler.get_job("delivery").trigger

    assert trigger.get_next_fire_time(NOW, NOW) == NOW + timedelta(minutes=1)


def test_delivery_sends_pending_alerts(runner, scheduler, push_sender, time_machine):
    runner.run_check()
    time_machine.move_to(NOW)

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
    time_machine.move_to(NOW + timedelta(days=elapsed_day_count))

    scheduler.get_job("cleanup").func()

    models = (Device, Destination, AlertRecord, AlertCheck)
    assert {model for model in models if load_rows(model)} == expected_models
