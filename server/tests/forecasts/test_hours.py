from datetime import date, timedelta
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dryline.forecasts.hours import build_forecast_period
from dryline.time_zones import load_time_zone, load_time_zone_names


def list_times(today, zone_name):
    period = build_forecast_period(
        date.fromisoformat(today), load_time_zone(zone_name), day_count=10
    )
    return [local_time.isoformat(timespec="minutes") for local_time in period.local_times]


@pytest.mark.parametrize(
    ("zone_name", "expected_first", "expected_last"),
    [
        ("Europe/Rome", "2026-07-01T00:00+02:00", "2026-07-12T23:00+02:00"),
        ("America/Denver", "2026-07-01T00:00-06:00", "2026-07-12T23:00-06:00"),
        ("Asia/Kolkata", "2026-07-01T00:30+05:30", "2026-07-12T23:30+05:30"),
        ("Asia/Kathmandu", "2026-07-01T00:45+05:45", "2026-07-12T23:45+05:45"),
    ],
)
def test_period_runs_from_48_hours_before_midnight_through_day_10(
    zone_name, expected_first, expected_last
):
    times = list_times("2026-07-03", zone_name)

    assert (times[0], times[-1]) == (expected_first, expected_last)


@pytest.mark.parametrize(
    ("zone_name", "time", "expected_next_time"),
    [
        ("Europe/Rome", "2026-03-29T01:00+01:00", "2026-03-29T03:00+02:00"),
        ("Europe/Rome", "2026-10-25T02:00+02:00", "2026-10-25T02:00+01:00"),
        ("Pacific/Auckland", "2026-09-27T01:00+12:00", "2026-09-27T03:00+13:00"),
        ("America/Santiago", "2026-09-05T23:00-04:00", "2026-09-06T01:00-03:00"),
    ],
)
def test_daylight_saving_change_falls_between_two_hours(zone_name, time, expected_next_time):
    times = list_times(expected_next_time[:10], zone_name)

    assert times[times.index(time) + 1] == expected_next_time


periods = st.builds(
    build_forecast_period,
    st.dates(date(2025, 1, 1), date(2030, 12, 31)),
    st.sampled_from(sorted(load_time_zone_names())).map(load_time_zone),
    day_count=st.just(10),
)


@given(periods)
def test_consecutive_times_are_one_hour_apart(period):
    differences = {later - earlier for earlier, later in pairwise(period.local_times)}

    assert differences == {timedelta(hours=1)}


@given(periods)
def test_hours_after_the_first_48_cover_exactly_10_local_dates(period):
    dates = {local_time.date() for local_time in period.local_times[48:]}

    assert dates == {period.today + timedelta(days=day_index) for day_index in range(10)}
