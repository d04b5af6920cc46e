"""The part of scoring that depends only on the forecast, so every road at a point shares it."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

import numpy as np

from dryline.forecasts.hours import to_epoch_hour
from dryline.forecasts.schemas import HourWeather
from dryline.scoring.parameters import PARAMETERS

ONE_HOUR = timedelta(hours=1)
ONE_DAY = timedelta(days=1)
RIDING_HOURS = range(PARAMETERS.riding_hours.first, PARAMETERS.riding_hours.last + 1)


@dataclass(slots=True)
class RidingHour:
    weather: HourWeather
    epoch_hour: int
    unshaded_wetness_mm: float


@dataclass(frozen=True)
class RidingDay:
    """`hours` are the date's rows from 06:00 through 20:00, daylight or not."""

    ride_date: date
    day_index: int
    hours: list[RidingHour]
    is_incomplete: bool


def list_riding_days(
    forecast: Sequence[HourWeather], *, now: datetime, day_count: int
) -> list[RidingDay]:
    """Split `forecast`, which must be in time order, into `day_count` local dates from today on."""
    if not forecast:
        return []
    epoch_hours = [to_epoch_hour(weather.time) for weather in forecast]
    wetness_mm = _compute_wetness_mm(forecast, epoch_hours)
    hours_by_date = defaultdict(list)
    for index, weather in enumerate(forecast):
        if weather.time.hour in RIDING_HOURS:
            hour = RidingHour(weather, epoch_hours[index], wetness_mm[index])
            hours_by_date[weather.time.date()].append(hour)

    today = _get_local_date(forecast, now)
    days = []
    for day_index in range(day_count):
        ride_date = today + day_index * ONE_DAY
        hours = hours_by_date[ride_date]
        is_complete = _is_complete(hours_by_date[ride_date - ONE_DAY], hours, epoch_hours)
        days.append(RidingDay(ride_date, day_index, hours, is_incomplete=not is_complete))
    return days


def _get_local_date(forecast: Sequence[HourWeather], now: datetime) -> date:
    one_hour_ago = now - ONE_HOUR
    current_row = next((row for row in forecast if row.time > one_hour_ago), forecast[-1])
    return now.astimezone(current_row.time.tzinfo).date()


def _compute_wetness_mm(forecast: Sequence[HourWeather], epoch_hours: Sequence[int]) -> list[float]:
    """Return, for each row, the earlier hours' precipitation weighted by decay ** hours_ago."""
    weights = PARAMETERS.wetness.decay_per_hour ** np.arange(PARAMETERS.wetness.hour_count + 1)
    # An hour's own precipitation is the rain penalty, not wetness.
    weights[0] = 0
    # Indexed by elapsed hours, so that an absent row still counts as an hour of drying.
    elapsed_hours = np.array(epoch_hours) - epoch_hours[0]
    precip_mm = np.zeros(elapsed_hours[-1] + 1)
    precip_mm[elapsed_hours] = [weather.precip_mm for weather in forecast]
    wetness_mm: list[float] = np.convolve(precip_mm, weights)[elapsed_hours].tolist()
    return wetness_mm


def _is_complete(
    previous_hours: Sequence[RidingHour], hours: Sequence[RidingHour], epoch_hours: Sequence[int]
) -> bool:
    """Return whether every row exists from the previous day's first riding hour to the last."""
    if not previous_hours or not hours:
        return False
    first_hour, last_hour = previous_hours[0], hours[-1]
    return (
        first_hour.weather.time.hour == PARAMETERS.riding_hours.first
        and last_hour.weather.time.hour == PARAMETERS.riding_hours.last
        and set(epoch_hours).issuperset(range(first_hour.epoch_hour, last_hour.epoch_hour))
    )
