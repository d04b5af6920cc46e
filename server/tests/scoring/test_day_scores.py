from datetime import date, datetime, time

import pytest

from dryline.scoring.hour_score import ScoreOptions
from dryline.scoring.service import score_day
from tests.scoring.builders import build_today

TOURING = ScoreOptions(riding_style="touring", bearing_deg=None, shaded=False)


def score_today(now_text, **hour_options):
    now = datetime.fromisoformat(now_text)
    return score_day(build_today(now, **hour_options), options=TOURING, now=now)


def test_today_is_the_date_at_the_destination():
    toronto_evening = datetime.fromisoformat("2026-07-03T21:00-04:00")

    assert build_today(toronto_evening).ride_date == date(2026, 7, 4)


@pytest.mark.parametrize(
    ("local_time", "expected_start_hour"), [("10:59", 10), ("11:00", 11), ("23:00", 17)]
)
def test_windows_before_the_current_hour_are_skipped_except_the_last(
    local_time, expected_start_hour
):
    assert score_today(f"2026-07-04T{local_time}+02:00").window_start.hour == expected_start_hour


def test_window_starts_on_the_half_hour_in_india():
    today = score_today("2026-07-04T05:00+05:30", time_zone_name="Asia/Kolkata")

    assert today.window_start.time() == time(6, 30)


@pytest.mark.parametrize("change_date", ["2026-03-29", "2026-10-25"])
def test_daylight_saving_day_is_complete(change_date):
    assert not build_today(datetime.fromisoformat(f"{change_date}T03:00Z")).is_incomplete


@pytest.mark.parametrize(
    ("day", "hour", "expected"),
    [(3, 5, False), (3, 6, True), (4, 2, True), (4, 20, True), (4, 21, False)],
)
def test_absent_hour_from_six_the_day_before_through_twenty_is_incomplete(day, hour, expected):
    def get_weather(local_time):
        return None if (local_time.day, local_time.hour) == (day, hour) else {}

    today = build_today(datetime.fromisoformat("2026-07-04T03:00Z"), get_weather=get_weather)

    assert today.is_incomplete is expected
