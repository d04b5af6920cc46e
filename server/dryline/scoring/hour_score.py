"""The hourly formula. src/scoring/hourScore.js is its counterpart in the app."""

import math
from typing import NamedTuple

from dryline.forecasts.schemas import HourWeather
from dryline.schemas import RidingStyle
from dryline.scoring.parameters import PARAMETERS, StyleParameters
from dryline.scoring.riding_days import RidingHour


class ScoreOptions(NamedTuple):
    riding_style: RidingStyle
    bearing_deg: int | None
    shaded: bool


def score_hour(hour: RidingHour, options: ScoreOptions) -> float:
    """Return the unrounded score, from 0 to 100."""
    weather = hour.weather
    style = PARAMETERS.styles[options.riding_style]
    rain, crosswind, gusts = PARAMETERS.rain, PARAMETERS.crosswind, PARAMETERS.gusts
    shade_factor = PARAMETERS.wetness.shaded_factor if options.shaded else 1
    crosswind_kph = _compute_crosswind_kph(weather, options.bearing_deg)

    penalty = (
        weather.precip_mm * style.rain_points_per_mm
        + weather.chance_rain * rain.points_per_chance_pct
        + hour.unshaded_wetness_mm * shade_factor * style.wetness_points_per_mm
        + max(0, crosswind_kph - crosswind.threshold_kph) * crosswind.points_per_kph
        + max(0, weather.gust_kph - gusts.threshold_kph) * gusts.points_per_kph
        + _compute_temperature_penalty(weather.temp_c, style)
        + weather.cloud_pct * style.points_per_cloud_pct
    )
    return max(0, PARAMETERS.max_score - penalty)


def _compute_crosswind_kph(weather: HourWeather, bearing_deg: int | None) -> float:
    if bearing_deg is None:
        return weather.wind_kph * PARAMETERS.crosswind.no_bearing_factor
    return weather.wind_kph * abs(math.sin(math.radians(weather.wind_deg - bearing_deg)))


def _compute_temperature_penalty(temp_c: float, style: StyleParameters) -> float:
    temperature = PARAMETERS.temperature
    degrees_outside_ideal = max(0, style.ideal_min_c - temp_c, temp_c - style.ideal_max_c)
    return (
        degrees_outside_ideal * temperature.points_per_degree
        + (temperature.cold_points if temp_c < temperature.cold_below_c else 0)
        + (style.hot_points if temp_c > temperature.hot_above_c else 0)
    )
