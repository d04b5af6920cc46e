"""Day scores and best windows. Gear, factors and everything else on screen are the app's."""

import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple

from dryline.forecasts.schemas import HourWeather
from dryline.scoring.hour_score import ONE_HOUR, ScoreOptions, score_hour
from dryline.scoring.parameters import PARAMETERS

RIDING_HOURS = range(PARAMETERS.riding_hours.first, PARAMETERS.riding_hours.last + 1)
WINDOW_DURATION = timedelta(hours=PARAMETERS.window_hour_count)


@dataclass(frozen=True)
class DayScore:
    ride_date: date
    day_index: int
    score: int
    window_start: datetime
    window_end: datetime
    is_incomplete: bool


class Window(NamedTuple):
    start: datetime
    mean_score: float


def compute_day_scores(
    hours: Sequence[HourWeather], *, options: ScoreOptions, now: datetime, day_count: int
) -> list[DayScore]:
    """Score `day_count` local dates from today on, omitting those without a window.

    `hours` must be in time order.
    """
    if not hours:
        return []
    today = _get_local_date(hours, now)
    indices_by_date: dict[date, list[int]] = defaultdict(list)
    for index, hour in enumerate(hours):
        if hour.time.hour in RIDING_HOURS:
            indices_by_date[hour.time.date()].append(index)

    day_scores = []
    for day_index in range(day_count):
        ride_date = today + timedelta(days=day_index)
        indices = indices_by_date[ride_date]
        windows = _list_windows(hours, [index for index in indices if hours[index].is_day], options)
        if not windows:
            continue
        window = _find_best_window(windows, now)
        previous_indices = indices_by_date[ride_date - timedelta(days=1)]
        day_scores.append(
            DayScore(
                ride_date=ride_date,
                day_index=day_index,
                score=_round_half_up(window.mean_score),
                window_start=window.start,
                window_end=window.start + WINDOW_DURATION,
                is_incomplete=not previous_indices
                or not _is_complete(hours[previous_indices[0] : indices[-1] + 1]),
            )
        )
    return day_scores


def _get_local_date(hours: Sequence[HourWeather], now: datetime) -> date:
    one_hour_ago = now - ONE_HOUR
    current_hour = next((hour for hour in hours if hour.time > one_hour_ago), hours[-1])
    return now.astimezone(current_hour.time.tzinfo).date()


def _list_windows(
    hours: Sequence[HourWeather], riding_indices: Sequence[int], options: ScoreOptions
) -> list[Window]:
    hour_count = PARAMETERS.window_hour_count
    times = [hours[index].time for index in riding_indices]
    scores = [score_hour(hours, index, options) for index in riding_indices]
    return [
        Window(times[first], sum(scores[first : first + hour_count]) / hour_count)
        for first in range(len(times) - hour_count + 1)
        if times[first + hour_count - 1] + ONE_HOUR - times[first] == WINDOW_DURATION
    ]


def _find_best_window(windows: Sequence[Window], now: datetime) -> Window:
    """Return the earliest best window that did not begin before the current hour, else the last."""
    best_window, *later_windows = [
        window for window in windows if now < window.start + ONE_HOUR
    ] or windows[-1:]
    for window in later_windows:
        if best_window.mean_score < window.mean_score - PARAMETERS.tolerance:
            best_window = window
    return best_window


def _is_complete(hours: Sequence[HourWeather]) -> bool:
    """Return whether `hours` run from a first riding hour to a last one without a gap."""
    first_time, last_time = hours[0].time, hours[-1].time
    return (
        first_time.hour == RIDING_HOURS[0]
        and last_time.hour == RIDING_HOURS[-1]
        # Elapsed time, not a fixed row count: a daylight-saving change adds or removes a row.
        and last_time - first_time == (len(hours) - 1) * ONE_HOUR
    )


def _round_half_up(value: float) -> int:
    # The built-in `round` rounds half to even, and would disagree with the app on 72.5.
    return math.floor(value + 0.5 + PARAMETERS.tolerance)
