from datetime import timedelta
from unittest.mock import patch

import pytest

from dryline.alerts import road_scores
from dryline.alerts.models import AlertRecord
from dryline.errors import ForecastStaleError, PointNotCoveredError
from tests.alerts.builders import (
    FRIDAY,
    MONDAY,
    NOW,
    SATURDAY,
    SUNDAY,
    THURSDAY,
    build_destination,
    build_device,
    build_devices,
)

FIVE_QUALIFYING_DAYS = dict.fromkeys([THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY], 90)


def test_only_tomorrow_and_the_two_days_after_it_raise_alerts(runner, load_rows):
    runner.forecast_service.scores = FIVE_QUALIFYING_DAYS

    runner.run_check()

    assert [alert.ride_date for alert in load_rows(AlertRecord)] == [FRIDAY, SATURDAY, SUNDAY]


def test_days_ahead_are_counted_at_the_destination(runner, load_rows):
    runner.forecast_service.scores = FIVE_QUALIFYING_DAYS
    runner.forecast_service.time_zone_name = "Pacific/Auckland"

    runner.run_check(NOW.replace(hour=15))

    assert [alert.ride_date for alert in load_rows(AlertRecord)] == [SATURDAY, SUNDAY, MONDAY]


@pytest.mark.parametrize(("mean_score", "expected_scores"), [(84.4, []), (84.5, [85])])
def test_rounded_score_must_reach_the_threshold(runner, load_rows, mean_score, expected_scores):
    runner.forecast_service.scores = {SATURDAY: mean_score}

    runner.run_check()

    assert [alert.score for alert in load_rows(AlertRecord)] == expected_scores


def test_each_device_uses_its_own_threshold(runner, load_rows):
    runner.forecast_service.scores = {SATURDAY: 75}
    runner.save_devices(build_device(id="low-threshold", alert_threshold=70))

    runner.run_check()

    assert [alert.device_id for alert in load_rows(AlertRecord)] == ["low-threshold"]


def test_each_device_uses_its_own_riding_style(runner, load_rows):
    runner.forecast_service.get_weather = lambda local_time: {"cloudPct": 90}
    runner.save_devices(build_device(id="sport", riding_style="sport"))

    runner.run_check()

    assert [alert.device_id for alert in load_rows(AlertRecord)] == ["sport"]


@pytest.mark.parametrize(
    ("options", "expected_score"), [({"bearing_deg": 90}, 78), ({"shaded": True}, 82)], ids=str
)
def test_each_destination_uses_its_own_options(runner, load_rows, options, expected_score):
    runner.forecast_service.get_weather = lambda local_time: {"windKph": 25, "precipMm": 0.1}
    destinations = [build_destination(id="default"), build_destination(id="edited", **options)]
    runner.save_devices(build_device(alert_threshold=70, destinations=destinations))

    runner.run_check()

    scores = {alert.destination_id: alert.score for alert in load_rows(AlertRecord)}
    assert scores == {"default": 83, "edited": expected_score}


def test_destination_with_alerts_off_raises_no_alert(runner, load_rows):
    runner.save_devices(build_device(destinations=[build_destination(alerts_on=False)]))

    runner.run_check()

    assert load_rows(AlertRecord) == []


@pytest.mark.parametrize(
    "get_weather",
    [lambda local_time: None, lambda local_time: None if local_time.hour == 2 else {}],
    ids=["no rows", "one absent night hour"],
)
def test_incomplete_forecast_raises_no_alert(runner, load_rows, get_weather):
    runner.forecast_service.get_weather = get_weather

    runner.run_check()

    assert load_rows(AlertRecord) == []


def test_polar_night_raises_no_alert(runner, load_rows):
    runner.forecast_service.get_weather = lambda local_time: {"isDay": False}

    runner.run_check()

    assert load_rows(AlertRecord) == []


@pytest.mark.parametrize("error", [PointNotCoveredError, ForecastStaleError, ValueError])
def test_point_without_a_forecast_is_the_only_one_skipped(runner, load_rows, error):
    destinations = [build_destination(id="failing", lat=1), build_destination(id="valid")]
    runner.save_devices(build_device(destinations=destinations))
    runner.forecast_service.errors_by_lat = {1: error}

    runner.run_check()

    assert [alert.destination_id for alert in load_rows(AlertRecord)] == ["valid"]


def test_shared_point_is_loaded_once(runner):
    runner.save_devices(*build_devices(60), build_device(id="sport", riding_style="sport"))

    runner.run_check()

    assert runner.forecast_service.load_count == 1


def test_shared_road_is_scored_once_per_style(runner):
    runner.save_devices(*build_devices(60), build_device(id="sport", riding_style="sport"))

    with patch.object(road_scores, "score_day", wraps=road_scores.score_day) as score_day:
        runner.run_check()

    assert score_day.call_count == 2 * road_scores.CHECKED_DAY_COUNT


def test_later_check_updates_a_pending_alert(runner, load_rows):
    runner.run_check()
    runner.forecast_service.scores = {SATURDAY: 97}

    runner.run_check()

    assert [alert.score for alert in load_rows(AlertRecord)] == [97]


@pytest.mark.parametrize("later_score", [20, 97])
def test_later_check_leaves_a_sent_alert_unchanged(runner, load_rows, later_score):
    runner.run_job()
    runner.forecast_service.scores = {SATURDAY: later_score}

    runner.run_job()

    assert [alert.score for alert in load_rows(AlertRecord)] == [90]


@pytest.mark.parametrize("elapsed_day_count", [1, 2], ids=["the day before", "the ride date"])
def test_later_check_under_the_threshold_drops_a_pending_alert(
    runner, load_rows, elapsed_day_count
):
    runner.run_check()
    runner.forecast_service.scores = {SATURDAY: 84}

    runner.run_job(NOW + timedelta(days=elapsed_day_count))

    assert load_rows(AlertRecord) == []
