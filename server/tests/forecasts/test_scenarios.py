"""The dev store's scenarios, on which the app's acceptance tests depend."""

from datetime import UTC, datetime, timedelta

import pytest

from dev.forecast_store import FakeForecastStore
from dev.scenarios import Scenario
from dryline.forecasts.schemas import Hazard
from dryline.scoring.hour_score import ScoreOptions
from dryline.scoring.riding_days import list_riding_days
from dryline.scoring.service import score_day
from tests.forecasts.builders import CENTER

WINTER_NOON = datetime(2027, 1, 10, 12, tzinfo=UTC)
POINTS = {
    "Alps": CENTER,
    "Arctic": {"lat": 71.17, "lon": 25.78},
    "India": {"lat": 34.3, "lon": 77.6},
}

for_each_point = pytest.mark.parametrize("point", POINTS.values(), ids=POINTS.keys())


@pytest.fixture
def forecast_store():
    return FakeForecastStore()


@pytest.fixture
def score_scenario(forecast_store, load_hours):
    def list_scores(scenario, point=CENTER, *, style="touring", shaded=False, now=WINTER_NOON):
        forecast_store.scenario = scenario
        hours = load_hours(point, elevation_m=2758, now=now)
        options = ScoreOptions(riding_style=style, bearing_deg=0, shaded=shaded)
        days = list_riding_days(hours, now=now, day_count=10)
        return [score_day(day, options=options, now=now).score for day in days]

    return list_scores


@for_each_point
def test_daylight_is_from_6_to_21_everywhere(load_hours, point):
    hours = load_hours(point, now=WINTER_NOON)

    assert {hour.time.hour for hour in hours if hour.is_day} == set(range(6, 21))


@for_each_point
@pytest.mark.parametrize(
    ("scenario", "expected"),
    [
        (Scenario.OVERCAST, [82] * 10),
        (Scenario.CROSSWIND, [73] * 10),
        (Scenario.COLD_GUSTS, [56] * 10),
        (Scenario.ALERT_DAY, [49, 49, 90] + [49] * 7),
        (Scenario.POOR, [5] * 10),
    ],
)
def test_fixed_scenario_has_the_same_scores_everywhere(score_scenario, point, scenario, expected):
    assert score_scenario(scenario, point) == expected


@pytest.mark.parametrize("hour", [0, 12, 22])
def test_rain_yesterday_penalizes_shade_at_any_time_of_day(score_scenario, hour):
    options = {"style": "sport", "now": WINTER_NOON.replace(hour=hour)}

    shaded_scores = score_scenario(Scenario.RAIN_YESTERDAY, shaded=True, **options)

    assert shaded_scores[0] < score_scenario(Scenario.RAIN_YESTERDAY, **options)[0]


def test_afternoon_storm_has_hazards_from_14_to_16(forecast_store, load_hours):
    forecast_store.scenario = Scenario.AFTERNOON_STORM

    hazards_by_hour = {hour.time.hour: hour.hazards for hour in load_hours() if hour.hazards}

    assert hazards_by_hour == {hour: [Hazard.STRONG_GUSTS, Hazard.HEAVY_RAIN] for hour in (14, 15)}


@for_each_point
def test_varied_weather_has_poor_and_perfect_days(score_scenario, point):
    scores = score_scenario(Scenario.VARIED, point)

    assert min(scores) < 40
    assert max(scores) >= 85


def test_varied_weather_of_a_date_is_the_same_on_the_next_day(load_values):
    temps_c = load_values("temp_c", now=WINTER_NOON)

    assert load_values("temp_c", now=WINTER_NOON + timedelta(days=1))[:-24] == temps_c[24:]
