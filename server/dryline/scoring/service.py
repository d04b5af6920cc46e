"""A day's score and best window. Gear, factors and everything else on screen are the app's."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from dryline.scoring.hour_score import ScoreOptions, score_hour
from dryline.scoring.parameters import PARAMETERS
from dryline.scoring.riding_days import ONE_HOUR, RidingDay


class DayScore(NamedTuple):
    score: int
    window_start: datetime
    window_end: datetime


@dataclass(slots=True)
class Window:
    start: datetime
    mean_score: float


def score_day(day: RidingDay, *, options: ScoreOptions, now: datetime) -> DayScore | None:
    """Return None for a day without a window."""
    windows = _list_windows(day, options)
    if not windows:
        return None
    window = _find_best_window(windows, now)
    return DayScore(
        score=_round_half_up(window.mean_score),
        window_start=window.start,
        window_end=window.start + PARAMETERS.window_hour_count * ONE_HOUR,
    )


def _list_windows(day: RidingDay, options: ScoreOptions) -> list[Window]:
    """List every run of `window_hour_count` daylight hours without a gap, earliest first."""
    hour_count = PARAMETERS.window_hour_count
    hours = [hour for hour in day.hours if hour.weather.is_day]
    scores = [score_hour(hour, options) for hour in hours]
    return [
        Window(hours[index].weather.time, sum(scores[index : index + hour_count]) / hour_count)
        for index in range(len(hours) - hour_count + 1)
        if hours[index + hour_count - 1].epoch_hour - hours[index].epoch_hour == hour_count - 1
    ]


def _find_best_window(windows: Sequence[Window], now: datetime) -> Window:
    """Return the earliest best window that did not begin before the current hour, else the last."""
    one_hour_ago = now - ONE_HOUR
    remaining_windows = [window for window in windows if window.start > one_hour_ago]
    if not remaining_windows:
        return windows[-1]
    best_window = remaining_windows[0]
    for window in remaining_windows:
        if best_window.mean_score < window.mean_score - PARAMETERS.tolerance:
            best_window = window
    return best_window


def _round_half_up(value: float) -> int:
    # The built-in `round` rounds half to even, and would disagree with the app on 72.5.
    return math.floor(value + 0.5 + PARAMETERS.tolerance)
