"""Builds the forecast rows that the score reads."""

from pydantic import TypeAdapter

from dryline.forecasts.hours import build_forecast_period
from dryline.forecasts.schemas import HourWeather
from dryline.scoring.riding_days import list_riding_days
from dryline.time_zones import load_time_zone

HOUR_ADAPTER = TypeAdapter(HourWeather)

# Scores 100 in both riding styles.
IDEAL_WEATHER = {
    "tempC": 22,
    "windKph": 0,
    "gustKph": 0,
    "windDeg": 0,
    "precipMm": 0,
    "chanceRain": 0,
    "cloudPct": 0,
    "hazards": [],
}


def build_hours(
    now, *, day_count=1, time_zone_name="Europe/Rome", get_weather=lambda local_time: {}
):
    """Build ideal weather with daylight from 06:00 to 21:00, for the period that `now` selects.

    `get_weather(local_time)` overrides JSON fields of one row, or returns None to omit the row.
    """
    time_zone = load_time_zone(time_zone_name)
    period = build_forecast_period(now.astimezone(time_zone).date(), time_zone, day_count)
    return [
        HOUR_ADAPTER.validate_python(
            {"time": local_time, "isDay": 6 <= local_time.hour < 21} | IDEAL_WEATHER | overrides
        )
        for local_time in period.local_times
        if (overrides := get_weather(local_time)) is not None
    ]


def build_today(now, **hour_options):
    [today] = list_riding_days(build_hours(now, **hour_options), now=now, day_count=1)
    return today
