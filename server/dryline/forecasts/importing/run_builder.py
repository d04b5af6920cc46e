"""Checks that the decoded fields are one complete model run."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from dryline.forecasts.grid import Bounds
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
# A run with a wrong date in the future would supersede every real run until that date.
MAX_FUTURE_RUN_HOURS = 48


def build_model_run(
    fields: Iterable[Field], spool: FieldSpool, *, bounds: Bounds | None, now: datetime
) -> ModelRun:
    first_field = first_weather_field = None
    for field in fields:
        first_field = first_field or field
        _check_model(field, first_field)
        # Orography is constant, so it can come from another run.
        if field.variable != Variable.OROGRAPHY:
            first_weather_field = first_weather_field or field
            _check_run_time(field, first_weather_field, now)

    missing_variables = [
        describe_variable(variable) for variable in Variable if not spool.list_intervals(variable)
    ]
    if missing_variables or first_weather_field is None:
        raise InvalidRunError(f"missing variables: {', '.join(missing_variables)}")

    run_hour = to_epoch_hour(first_weather_field.run_time)
    return ModelRun(
        centre=first_weather_field.centre,
        grid=first_weather_field.crop_grid(bounds),
        run_hour=run_hour,
        epoch_hours=_find_epoch_hours(spool, run_hour),
        spool=spool,
    )


def _find_epoch_hours(spool: FieldSpool, run_hour: int) -> range:
    """Span the steps of all variables, so that one that ends early counts as missing."""
    step_hours = [
        end_hour
        for variable in Variable
        if variable != Variable.OROGRAPHY
        for _, end_hour in spool.list_intervals(variable)
    ]
    # The hour that starts at the last step has no precipitation total.
    epoch_hours = range(
        max(min(step_hours), run_hour), min(max(step_hours), run_hour + MAX_LEAD_HOURS)
    )
    if not epoch_hours:
        raise InvalidRunError("no hour has every variable; two consecutive steps are required")
    return epoch_hours


def _check_model(field: Field, reference: Field) -> None:
    if field.centre != reference.centre:
        raise ForecastImportError(
            f"{field.path}: different models: {field.variable} is from centre {field.centre}, "
            f"but {reference.path} is from centre {reference.centre}"
        )
    if field.grid != reference.grid:
        raise ForecastImportError(
            f"{field.path}: different grids: {field.variable} has {field.grid}, "
            f"but {reference.path} has {reference.grid}"
        )


def _check_run_time(field: Field, reference: Field, now: datetime) -> None:
    if field.run_time != reference.run_time:
        raise ForecastImportError(
            f"{field.path}: different runs: {field.variable} is from "
            f"{format_utc_time(field.run_time)}, but {reference.variable} in {reference.path} "
            f"is from {format_utc_time(reference.run_time)}. Import one run at a time"
        )
    if field.run_time > now + timedelta(hours=MAX_FUTURE_RUN_HOURS):
        raise ForecastImportError(
            f"{field.path}: mislabelled run time: {format_utc_time(field.run_time)} is more "
            f"than {MAX_FUTURE_RUN_HOURS} hours in the future"
        )
