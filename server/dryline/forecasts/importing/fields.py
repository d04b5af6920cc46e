"""Converts GRIB messages to fields with one orientation, time axis and set of units."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.grid import Bounds, Grid, normalize_longitude
from dryline.forecasts.hours import SECONDS_PER_HOUR, to_epoch_hour
from dryline.forecasts.importing.errors import ForecastImportError
from dryline.forecasts.importing.grib_filter import GribMessage
from dryline.forecasts.importing.variables import INTERVAL_TEMPLATE, PLAUSIBLE_RANGES, Variable

# GRIB2 code table 4.4.
TIME_UNITS = {
    0: timedelta(minutes=1),
    1: timedelta(hours=1),
    2: timedelta(days=1),
    10: timedelta(hours=3),
    11: timedelta(hours=6),
    12: timedelta(hours=12),
    13: timedelta(seconds=1),
}

# GRIB2 code table 4.10.
AVERAGE = 0
ACCUMULATION = 1

# GRIB2 flag table 3.4.
SCANS_WESTWARD = 0b1000_0000
SCANS_NORTHWARD = 0b0100_0000


@dataclass(frozen=True)
class Field:
    """One variable between two epoch hours, which are equal for an instantaneous field."""

    path: Path
    variable: Variable
    centre: int
    run_time: datetime
    grid: Grid
    start_hour: int
    end_hour: int

    def crop_grid(self, bounds: Bounds | None) -> Grid:
        cropped_grid = self.grid.crop(bounds) if bounds else self.grid
        if cropped_grid is None:
            raise ForecastImportError(
                f"{self.path}: --bounds does not overlap the grid of {self.grid}"
            )
        return cropped_grid


def parse_field(message: GribMessage, path: Path) -> Field | None:
    """Return None for a valid message that the import does not use."""
    keys, variable = message.keys, message.parameter.variable
    if variable == Variable.PRECIPITATION:
        processing = int(keys["typeOfStatisticalProcessing"])
        if processing == AVERAGE:
            return None
        if processing != ACCUMULATION:
            raise ForecastImportError(
                f"{path}: mislabelled precipitation: statistical processing is {processing}, "
                f"expected {ACCUMULATION} (accumulation), so its intervals cannot be trusted"
            )

    run_time, start_time, end_time = _parse_times(keys, path)
    if start_time.timestamp() % SECONDS_PER_HOUR or end_time.timestamp() % SECONDS_PER_HOUR:
        return None
    # ECMWF and ICON fill the empty interval of step 0 with zeros, which are not a forecast.
    if _has_interval(keys) and start_time == end_time:
        return None
    return Field(
        path=path,
        variable=variable,
        centre=int(keys["centre"]),
        run_time=run_time,
        grid=_parse_grid(keys, path),
        start_hour=to_epoch_hour(start_time),
        end_hour=to_epoch_hour(end_time),
    )


def convert_values(message: GribMessage, field: Field) -> NDArray[np.float64]:
    """Return the values in the variable's unit, indexed by the row and column of `field.grid`."""
    if message.values.size != field.grid.cell_count:
        raise ForecastImportError(
            f"{field.path}: corrupt {field.variable}: "
            f"{message.values.size} values for {field.grid.cell_count} cells"
        )
    values = message.values * message.parameter.scale + message.parameter.offset
    minimum, maximum, unit = PLAUSIBLE_RANGES[field.variable]
    outliers = values[(values < minimum) | (values > maximum)]
    if outliers.size:
        raise ForecastImportError(
            f"{field.path}: mislabelled {field.variable}: "
            f"{outliers[0]:g} {unit} is outside the range {minimum} to {maximum}"
        )

    rows = values.reshape(field.grid.row_count, field.grid.column_count)
    scanning_mode = int(message.keys["scanningMode"])
    if not scanning_mode & SCANS_NORTHWARD:
        rows = np.flipud(rows)
    return np.fliplr(rows) if scanning_mode & SCANS_WESTWARD else rows


def _has_interval(keys: dict[str, str]) -> bool:
    return int(keys["productDefinitionTemplateNumber"]) == INTERVAL_TEMPLATE


def _parse_times(keys: dict[str, str], path: Path) -> tuple[datetime, datetime, datetime]:
    """Return the reference time of the run, and the start and end of the field's interval."""

    def parse_duration(value_key: str, unit_key: str) -> timedelta:
        unit_code = int(keys[unit_key])
        if unit_code not in TIME_UNITS:
            raise ValueError(f"{unit_key} is {unit_code}")
        return int(keys[value_key]) * TIME_UNITS[unit_code]

    try:
        reference = f"{keys['dataDate']} {keys['dataTime']:0>4}"
        run_time = datetime.strptime(reference, "%Y%m%d %H%M").replace(tzinfo=UTC)
        start_time = run_time + parse_duration("forecastTime", "indicatorOfUnitOfTimeRange")
        end_time = start_time
        if _has_interval(keys):
            end_time += parse_duration("lengthOfTimeRange", "indicatorOfUnitForTimeRange")
    except (ValueError, OverflowError) as error:
        raise ForecastImportError(f"{path}: invalid run time or step: {error}") from error
    return run_time, start_time, end_time


def _parse_grid(keys: dict[str, str], path: Path) -> Grid:
    scanning_mode = int(keys["scanningMode"])
    if scanning_mode & ~(SCANS_WESTWARD | SCANS_NORTHWARD):
        raise ForecastImportError(
            f"{path}: unsupported grid: scanningMode {scanning_mode} is not row by row"
        )

    row_count, column_count = int(keys["Nj"]), int(keys["Ni"])
    first_lat = float(keys["latitudeOfFirstGridPointInDegrees"])
    last_lat = float(keys["latitudeOfLastGridPointInDegrees"])
    if min(row_count, column_count) < 2 or first_lat == last_lat:
        raise ForecastImportError(f"{path}: unsupported grid: fewer than 2 rows or columns")

    first_lon = float(keys["longitudeOfFirstGridPointInDegrees"])
    last_lon = float(keys["longitudeOfLastGridPointInDegrees"])
    west, east = (last_lon, first_lon) if scanning_mode & SCANS_WESTWARD else (first_lon, last_lon)
    # Steps come from the corners, because the increments in a file are optional and rounded.
    return Grid(
        south=min(first_lat, last_lat),
        west=normalize_longitude(west),
        lat_step=abs(last_lat - first_lat) / (row_count - 1),
        lon_step=((east - west) % 360 or 360) / (column_count - 1),
        row_count=row_count,
        column_count=column_count,
    )
