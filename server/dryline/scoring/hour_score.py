"""The hourly formula. src/scoring/hourScore.js is its counterpart in the app."""

import math
from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple

from dryline.forecasts.schemas import HourWeather
from dryline.schemas import RidingStyle
from dryline.scoring.parameters import PARAMETERS, StyleParameters

ONE_HOUR = timedelta(hours=1)


class ScoreOptions(NamedTuple):
    riding_style: RidingStyle
    bearing_deg: int | None
    shaded: bool


def score_hour(hours: Sequence[HourWeather], index: int, options: ScoreOptions) -> float:
    """Score `hours[index]`, unrounded. The hours before it determine the surface wetness."""
    hour = hours[index]
    style = PARAMETERS.styles[options.riding_style]
    rain, crosswind, gusts = PARAMETERS.rain, PARAMETERS.crosswind, PARAMETERS.gusts
    wetness_mm = _compute_wetness_mm(hours, index, shaded=options.shaded)
    crosswind_kph = _compute_crosswind_kph(hour, options.bearing_deg)

    penalties = (
        hour.precip_mm * style.rain_points_per_mm + hour.chance_rain * rain.points_per_chance_pct,
        wetness_mm * style.wetness_points_per_mm,
        max(0, crosswind_kph - crosswind.threshold_kph) * crosswind.points_per_kph,
        max(0, hour.gust_kph - gusts.threshold_kph) * gusts.points_per_kph,
        _compute_temperature_penalty(hour.temp_c, style),
        hour.cloud_pct * style.points_per_cloud_pct,
    )
    return max(0, PARAMETERS.max_score - sum(penalties))


def _compute_wetness_mm(hours: Sequence[HourWeather], index: int, *, shaded: bool) -> float:
    wetness = PARAMETERS.wetness
    residual_mm = 0.0
    for earlier_hour in hours[max(0, index - wetness.hour_count) : index]:
        if earlier_hour.precip_mm > 0:
            hours_ago = (hours[index].time - earlier_hour.time) / ONE_HOUR
            if hours_ago <= wetness.hour_count:
                residual_mm += earlier_hour.precip_mm * wetness.decay_per_hour**hours_ago
    return residual_mm * wetness.shaded_factor if shaded else residual_mm


def _compute_crosswind_kph(hour: HourWeather, bearing_deg: int | None) -> float:
    if bearing_deg is None:
        return hour.wind_kph * PARAMETERS.crosswind.no_bearing_factor
    return hour.wind_kph * abs(math.sin(math.radians(hour.wind_deg - bearing_deg)))


def _compute_temperature_penalty(temp_c: float, style: StyleParameters) -> float:
    temperature = PARAMETERS.temperature
    degrees_outside_ideal = max(0, style.ideal_min_c - temp_c, temp_c - style.ideal_max_c)
    return (
        degrees_outside_ideal * temperature.points_per_degree
        + (temperature.cold_points if temp_c < temperature.cold_below_c else 0)
        + (style.hot_points if temp_c > temperature.hot_above_c else 0)
    )
