"""Turns accumulation intervals, which can overlap, into hourly amounts with the same total."""

from collections import deque
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.hours import format_utc_time, from_epoch_hour
from dryline.forecasts.importing.errors import InvalidRunError
from dryline.forecasts.importing.interpolation import MAX_STEP_HOURS, create_unknown_values
from dryline.forecasts.importing.spool import ValuesByInterval
from dryline.forecasts.records import FIXED_POINT_SCALE

# Each field is packed with its own precision, so a total can decrease slightly between steps.
MAX_PACKING_NOISE_MM = 2
WET_HOUR_MIN_PRECIP_MM = 0.2
# In float32, the difference of two totals that are exactly 0.2 mm apart can be slightly less.
FLOAT_TOLERANCE_MM = 2e-5


def distribute_precipitation(fields: ValuesByInterval, epoch_hours: range) -> NDArray[np.float32]:
    """Return mm in a row for each hour and a column for each cell, with NaN for unknown values."""
    hourly_mm = create_unknown_values(fields, epoch_hours)
    totals_mm: dict[int, NDArray[np.float32]] = {}
    for start, end in pairwise(sorted({hour for interval in fields for hour in interval})):
        if start not in totals_mm:
            totals_mm = _accumulate_from(start, fields)
        if end not in totals_mm or end - start > MAX_STEP_HOURS:
            continue
        step_mm = totals_mm[end] - totals_mm[start]
        if (step_mm < -MAX_PACKING_NOISE_MM).any():
            raise InvalidRunError(
                f"mislabelled precipitation: the total decreases by {-np.nanmin(step_mm):.1f} mm "
                f"in the step that ends at {format_utc_time(from_epoch_hour(end))}"
            )
        rows = [epoch_hours.index(hour) for hour in range(start, end) if hour in epoch_hours]
        hourly_mm[rows] = step_mm / (end - start)
    return hourly_mm


def get_wet_mask(hourly_mm: NDArray[np.float32]) -> NDArray[np.bool_]:
    """Return which of the unrounded amounts count towards the chance of rain."""
    return hourly_mm >= WET_HOUR_MIN_PRECIP_MM - FLOAT_TOLERANCE_MM


def round_conserving_total(hourly_mm: NDArray[np.float32]) -> NDArray[np.float32]:
    """Round to the stored precision and remove negative amounts, without changing the total.

    Both apply to the running total. Applied to each hour, rounding would lose light drizzle, and
    clipping would turn packing noise into rain.
    """
    totals_mm = np.nancumsum(hourly_mm, axis=0, dtype=np.float64)
    monotonic_totals_mm = np.maximum.accumulate(totals_mm.clip(min=0), axis=0)
    fixed_point_totals = np.rint(monotonic_totals_mm * FIXED_POINT_SCALE)
    rounded_mm = np.diff(fixed_point_totals, axis=0, prepend=0) / FIXED_POINT_SCALE
    return np.where(np.isnan(hourly_mm), np.nan, rounded_mm).astype(np.float32)


def _accumulate_from(origin_hour: int, fields: ValuesByInterval) -> dict[int, NDArray[np.float32]]:
    """Return the total since `origin_hour` at each hour that a chain of intervals connects to it.

    The search is breadth-first, so each total has the packing noise of the fewest fields: 0–12 is
    preferred to 0–6 plus 6–12.
    """
    totals_mm = {origin_hour: np.zeros(1, np.float32)}
    queue = deque([origin_hour])
    while queue:
        hour = queue.popleft()
        for (start, end), amount_mm in fields.items():
            if start == hour and end not in totals_mm:
                totals_mm[end] = totals_mm[hour] + amount_mm
                queue.append(end)
            elif end == hour and start not in totals_mm:
                totals_mm[start] = totals_mm[hour] - amount_mm
                queue.append(start)
    return totals_mm
