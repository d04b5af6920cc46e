from datetime import UTC, datetime

import numpy as np
import pytest

from dryline.forecasts.solar import compute_daylight

JUNE_SOLSTICE = datetime(2026, 6, 21, tzinfo=UTC)
DECEMBER_SOLSTICE = datetime(2026, 12, 21, tzinfo=UTC)


def compute_minutely_daylight(start_time, *, lat, lon):
    return compute_daylight(start_time.timestamp() + 60 * np.arange(24 * 60), lat=lat, lon=lon)


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("04:41", False), ("04:43", True), ("19:35", True), ("19:37", False)],
)
def test_leadville_has_sunrise_at_0442_and_sunset_at_1936(local_time, expected):
    timestamp = datetime.fromisoformat(f"2017-07-01T{local_time}-07:00").timestamp()

    assert compute_daylight(np.array([timestamp]), lat=39.229, lon=-106.317).item() is expected


@pytest.mark.parametrize(
    ("lat", "start_time", "expected_hours"),
    [
        pytest.param(71.17, JUNE_SOLSTICE, 24, id="polar day"),
        pytest.param(71.17, DECEMBER_SOLSTICE, 0, id="polar night"),
        pytest.param(90, JUNE_SOLSTICE, 24, id="north pole"),
        pytest.param(-90, JUNE_SOLSTICE, 0, id="south pole"),
        pytest.param(-33.87, JUNE_SOLSTICE, 9.9, id="southern winter"),
        pytest.param(-33.87, DECEMBER_SOLSTICE, 14.4, id="southern summer"),
    ],
)
def test_day_length_depends_on_latitude_and_season(lat, start_time, expected_hours):
    minute_count = compute_minutely_daylight(start_time, lat=lat, lon=25).sum()

    assert minute_count / 60 == pytest.approx(expected_hours, abs=0.05)


def test_both_signs_of_longitude_180_have_the_same_daylight():
    east = compute_minutely_daylight(JUNE_SOLSTICE, lat=-17, lon=180)
    west = compute_minutely_daylight(JUNE_SOLSTICE, lat=-17, lon=-180)

    assert east.tolist() == west.tolist()
