"""Collects fields, and checks that together they are one complete model run."""

from datetime import datetime, timedelta

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.grid import Bounds, Grid
from dryline.forecasts.hours import (
    FORECAST_DAY_COUNT,
    MAX_RUN_AGE_HOURS,
    format_utc_time,
    to_epoch_hour,
)
from dryline.forecasts.importing.errors import ForecastImportError, InvalidRunError
from dryline.forecasts.importing.fields import Field
from dryline.forecasts.importing.model_run import ModelRun
from dryline.forecasts.importing.spool import FieldSpool
from dryline.forecasts.importing.variables import Variable, describe_variable

# No response reaches further into a current run. The 2 extra hours are for a daylight-saving
# change and for the last hour's chance of rain.
MAX_LEAD_HOURS = MAX_RUN_AGE_HOURS + FORECAST_DAY_COUNT * 24 + 2
# A run with a wrong date in the future would outrank every real run until that date.
MAX_FUTURE_RUN_HOURS = 48


class ModelRunBuilder:
    def __init__(self, spool: FieldSpool, *, bounds: Bounds | None, now: datetime) -> None:
        self._spool = spool
        self._bounds = bounds
        self._now = now
        self._first_field: Field | None = None
        self._first_weather_field: Field | None = None

    def add_field(self, field: Field, values: NDArray[np.float64]) -> None:
        self._check_model(field)
        # Orography is constant: it can come from another run, and only its first field is used.
        if field.variable != Variable.OROGRAPHY:
            self._check_run_time(field)
        elif self._spool.list_intervals(Variable.OROGRAPHY):
            return
        rows, columns = field.grid.locate_subgrid(self._crop_grid(field))
        self._spool.add_field(field, values[np.ix_(rows, columns)])

    def build_run(self) -> ModelRun:
        missing_variables = [
            describe_variable(variable)
            for variable in Variable
            if not self._spool.list_intervals(variable)
        ]
        if missing_variables or self._first_weather_field is None:
            raise InvalidRunError(f"missing variables: {', '.join(missing_variables)}")

        field = self._first_weather_field
        run_hour = to_epoch_hour(field.run_time)
        step_hours = [hour for hour, _ in self._spool.list_intervals(Variable.TEMPERATURE)]
        return ModelRun(
            centre=field.centre,
            grid=self._crop_grid(field),
            run_hour=run_hour,
            # The hour that starts at the last step has no precipitation total.
            epoch_hours=range(
                max(step_hours[0], run_hour), min(step_hours[-1], run_hour + MAX_LEAD_HOURS)
            ),
            spool=self._spool,
        )

    def _check_model(self, field: Field) -> None:
        first = self._first_field = self._first_field or field
        if field.centre != first.centre:
            raise ForecastImportError(
                f"{field.path}: different models: {field.variable} is from centre {field.centre}, "
                f"but {first.path} is from centre {first.centre}"
            )
        if field.grid != first.grid:
            raise ForecastImportError(
                f"{field.path}: different grids: {field.variable} has {field.grid}, "
                f"but {first.path} has {first.grid}"
            )

    def _check_run_time(self, field: Field) -> None:
        first = self._first_weather_field = self._first_weather_field or field
        if field.run_time != first.run_time:
            raise ForecastImportError(
                f"{field.path}: different runs: {field.variable} is from "
                f"{format_utc_time(field.run_time)}, but {first.variable} in {first.path} is from "
                f"{format_utc_time(first.run_time)}. Import one run at a time"
            )
        if field.run_time > self._now + timedelta(hours=MAX_FUTURE_RUN_HOURS):
            raise ForecastImportError(
                f"{field.path}: mislabelled run time: {format_utc_time(field.run_time)} is more "
                f"than {MAX_FUTURE_RUN_HOURS} hours in the future"
            )

    def _crop_grid(self, field: Field) -> Grid:
        grid = field.grid.crop(self._bounds) if self._bounds else field.grid
        if grid is None:
            raise ForecastImportError(
                f"{field.path}: --bounds does not overlap the grid of {field.grid}"
            )
        return grid
