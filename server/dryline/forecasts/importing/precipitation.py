"""Turns accumulation intervals, which can overlap, into hourly amounts with the same total."""

from collections import defaultdict, deque
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.hours import format_utc_time, from_epoch_hour
from dryline.forecasts.importing.errors import InvalidRunError
from dryline.forecasts.importing.interpolation import MAX_STEP_HOURS, create_unknown_values
from dryline.forecasts.importing.spool import Interval, ValuesByInterval
from dryline.forecasts.records import FIXED_POINT_SCALE

# Each field is packed with its own precision, so a total can decrease slightly between steps.
MAX_PACKING_NOISE_MM = 2

# Intervals, each with the sign (1 or -1) with which its amount enters a sum.
SignedIntervals = list[tuple[int, Interval]]


def distribute_precipitation(fields: ValuesByInterval, epoch_hours: range) -> NDArray[np.float32]:
    """Return mm in a row for each hour and a column for each cell, with NaN for unknown values."""
    hourly_mm = create_unknown_values(fields, epoch_hours)
    adjacent_hours: dict[int, list[int]] = defaultdict(list)
    for start, end in sorted(fields):
        adjacent_hours[start].append(end)
        adjacent_hours[end].append(start)

    for start, end in pairwise(sorted(adjacent_hours)):
        terms = _find_terms(adjacent_hours, start, end)
        if terms is None or end - start > MAX_STEP_HOURS:
            continue
        step_mm = np.sum([sign * fields[interval] for sign, interval in terms], axis=0)
        if (step_mm < -MAX_PACKING_NOISE_MM).any():
            raise InvalidRunError(
                f"mislabelled precipitation: the total decreases by {-np.nanmin(step_mm):.1f} mm "
                f"in the step that ends at {format_utc_time(from_epoch_hour(end))}"
            )
        rows = [epoch_hours.index(hour) for hour in range(start, end) if hour in epoch_hours]
        hourly_mm[rows] = step_mm / (end - start)
    return _round_conserving_total(hourly_mm)


def _find_terms(
    adjacent_hours: dict[int, list[int]], start: int, end: int
) -> SignedIntervals | None:
    """Express start–end with the fewest published intervals: 9–12 is 6–12 minus 6–9.

    This is a breadth-first search in the graph whose nodes are hours and whose edges are intervals.
    """
    terms_by_hour: dict[int, SignedIntervals] = {start: []}
    queue = deque([start])
    while queue and end not in terms_by_hour:
        hour = queue.popleft()
        for other_hour in adjacent_hours[hour]:
            if other_hour not in terms_by_hour:
                term = (1, (hour, other_hour)) if hour < other_hour else (-1, (other_hour, hour))
                terms_by_hour[other_hour] = [*terms_by_hour[hour], term]
                queue.append(other_hour)
    return terms_by_hour.get(end)


def _round_conserving_total(hourly_mm: NDArray[np.float32]) -> NDArray[np.float32]:
    """Round to the stored precision and remove negative amounts, without changing the total.

    Both apply to the running total. Applied to each hour, rounding would lose light drizzle, and
    clipping would turn packing noise into rain.
    """
    totals_mm = np.nancumsum(hourly_mm, axis=0, dtype=np.float64)
    monotonic_totals_mm = np.maximum.accumulate(totals_mm.clip(min=0), axis=0)
    fixed_point_totals = np.rint(monotonic_totals_mm * FIXED_POINT_SCALE)
    rounded_mm = np.diff(fixed_point_totals, axis=0, prepend=0) / FIXED_POINT_SCALE
    return np.where(np.isnan(hourly_mm), np.nan, rounded_mm).astype(np.float32)
