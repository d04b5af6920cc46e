"""Measures how much of a run is known, over all batches of its cells."""

import numpy as np

from dryline.forecasts.importing.errors import InvalidRunError
from dryline.forecasts.importing.model_run import HourlyValues
from dryline.forecasts.importing.variables import Variable

MAX_INCOMPLETE_HOUR_FRACTION = 0.5


class RunCoverage:
    """An hour lacks a variable if no cell has it: a regional model can mask most of its grid."""

    def __init__(self, *, hour_count: int, cell_count: int) -> None:
        self._record_count = hour_count * cell_count
        self._known_record_count = 0
        self._missing_hour_masks = {variable: np.ones(hour_count, bool) for variable in Variable}

    @property
    def unknown_fraction(self) -> float:
        return 1 - self._known_record_count / self._record_count

    def add_batch(self, hourly_values: HourlyValues) -> None:
        missing_masks = {variable: np.isnan(values) for variable, values in hourly_values.items()}
        for variable, is_missing in missing_masks.items():
            self._missing_hour_masks[variable] &= is_missing.all(axis=1)
        is_unknown = np.any(list(missing_masks.values()), axis=0)
        self._known_record_count += int(np.count_nonzero(~is_unknown))

    def check_completeness(self) -> None:
        """Raise InvalidRunError if most hours lack a variable, or if no record is known."""
        is_incomplete = np.any(list(self._missing_hour_masks.values()), axis=0)
        if is_incomplete.mean() > MAX_INCOMPLETE_HOUR_FRACTION:
            details = ", ".join(
                f"{variable} ({is_missing.sum()} of {is_missing.size} hours)"
                for variable, is_missing in self._missing_hour_masks.items()
                if is_missing.any()
            )
            raise InvalidRunError(f"most hours lack a variable: {details}")
        if self._known_record_count == 0:
            raise InvalidRunError("no hour has every variable in the same cell")
