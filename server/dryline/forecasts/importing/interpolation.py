"""Turns the steps of temperature, wind, gusts and cloud into hours."""

from bisect import bisect_left

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.importing.spool import ValuesByInterval

# The widest step that the supported models publish. A wider gap means that files are missing, and
# its hours stay unknown.
MAX_STEP_HOURS = 6


def interpolate_hours(
    fields: ValuesByInterval, epoch_hours: range, *, backfill_first_step: bool = False
) -> NDArray[np.float32]:
    """Return a row for each hour and a column for each cell, with NaN for unknown values.

    With `backfill_first_step`, the first value also applies to the step that precedes it.
    """
    samples = _assign_fields_to_hours(fields)
    if backfill_first_step and samples and 0 < min(samples) - epoch_hours.start <= MAX_STEP_HOURS:
        samples[epoch_hours.start] = samples[min(samples)]
    sample_hours = sorted(samples)

    hourly_values = create_unknown_values(fields, epoch_hours)
    for row, hour in enumerate(epoch_hours):
        next_index = bisect_left(sample_hours, hour)
        if hour in samples:
            hourly_values[row] = samples[hour]
        elif 0 < next_index < len(sample_hours):
            previous_hour, next_hour = sample_hours[next_index - 1 : next_index + 1]
            if next_hour - previous_hour <= MAX_STEP_HOURS:
                fraction = (hour - previous_hour) / (next_hour - previous_hour)
                change = samples[next_hour] - samples[previous_hour]
                hourly_values[row] = samples[previous_hour] + fraction * change
    return hourly_values


def create_unknown_values(fields: ValuesByInterval, epoch_hours: range) -> NDArray[np.float32]:
    cell_count = len(next(iter(fields.values())))
    return np.full((len(epoch_hours), cell_count), np.nan, np.float32)


def _assign_fields_to_hours(fields: ValuesByInterval) -> dict[int, NDArray[np.float32]]:
    """An average or a maximum applies to each hour of its interval.

    A shorter interval takes precedence, and one that ends at an instantaneous field is ignored.
    """
    instant_samples = {start: values for (start, end), values in fields.items() if start == end}
    interval_samples = {}
    for start, end in sorted(fields, key=lambda interval: interval[1] - interval[0], reverse=True):
        if end not in instant_samples and end - start <= MAX_STEP_HOURS:
            interval_samples.update(dict.fromkeys(range(start, end), fields[start, end]))
    return interval_samples | instant_samples
