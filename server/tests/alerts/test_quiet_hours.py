from datetime import UTC, datetime, time, timedelta
from unittest.mock import patch

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dryline.alerts.quiet_hours import is_in_quiet_hours
from dryline.database import open_database
from tests.alerts.builders import NOW, JobRunner, build_device


@pytest.mark.parametrize(
    ("start_hour", "end_hour", "local_time", "expected"),
    [
        (22, 7, "21:59", False),
        (22, 7, "22:00", True),
        (22, 7, "06:59", True),
        (22, 7, "07:00", False),
        (13, 15, "12:59", False),
        (13, 15, "13:00", True),
        (13, 15, "15:00", False),
        (7, 7, "07:00", False),
    ],
)
def test_quiet_hours_include_their_start_and_exclude_their_end(
    start_hour, end_hour, local_time, expected
):
    now = datetime.fromisoformat(f"2026-07-02T{local_time}+05:30").astimezone(UTC)
    start, end = time(start_hour), time(end_hour)

    assert is_in_quiet_hours(now, time_zone="Asia/Kolkata", start=start, end=end) is expected


@given(st.times(), st.lists(st.times(), min_size=2, max_size=2, unique=True))
def test_swapping_start_and_end_inverts_quiet_hours(utc_time, limits):
    now = datetime.combine(NOW.date(), utc_time, UTC)
    first, second = limits

    is_quiet = is_in_quiet_hours(now, time_zone="Europe/Rome", start=first, end=second)

    assert is_in_quiet_hours(now, time_zone="Europe/Rome", start=second, end=first) is not is_quiet


@pytest.mark.parametrize(
    ("time_zone", "check_text", "quiet_end_text"),
    [
        ("Europe/Rome", "2026-07-02T23:00+02:00", "2026-07-03T07:00+02:00"),
        ("Europe/Rome", "2026-03-28T23:00+01:00", "2026-03-29T07:00+02:00"),
        ("Europe/Rome", "2026-10-24T23:00+02:00", "2026-10-25T07:00+01:00"),
        ("America/Toronto", "2026-07-02T23:00-04:00", "2026-07-03T07:00-04:00"),
    ],
)
def test_check_at_23_gives_one_push_at_7(
    runner, push_sender, time_zone, check_text, quiet_end_text
):
    check_time, quiet_end = map(datetime.fromisoformat, (check_text, quiet_end_text))
    runner.save_devices(build_device(time_zone=time_zone))
    runner.forecast_service.scores = {check_time.date() + timedelta(days=2): 90}
    runner.run_job(check_time)

    push_counts = []
    for minute_offset in (-1, 0, 1):
        runner.run_delivery(quiet_end + timedelta(minutes=minute_offset))
        push_counts.append(len(push_sender.messages))

    assert push_counts == [0, 1, 1]


def test_deferred_alert_is_sent_after_a_restart(settings, push_sender):
    with open_database(settings.data_directory) as session_factory:
        runner = JobRunner(session_factory, push_sender)
        runner.save_devices(build_device())
        runner.run_job(NOW.replace(hour=23))
    assert push_sender.messages == []

    with open_database(settings.data_directory) as session_factory:
        JobRunner(session_factory, push_sender).run_delivery(NOW.replace(day=3, hour=7))

    assert len(push_sender.messages) == 1


def test_destination_deleted_while_its_alert_is_deferred_gives_no_push(runner, push_sender):
    runner.run_job(NOW.replace(hour=23))
    runner.save_devices(build_device(destinations=[]))

    runner.run_delivery(NOW.replace(day=3, hour=7))

    assert push_sender.messages == []


def test_quiet_hours_that_start_during_a_job_defer_its_alerts(runner, push_sender):
    with patch("dryline.alerts.clock.monotonic", side_effect=range(0, 600, 60)):
        runner.run_job(NOW.replace(hour=21, minute=58))

    assert push_sender.messages == []
