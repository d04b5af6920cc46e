"""Writes GRIB2 files from ecCodes' sample template, for tests, benchmarks and the package check."""

import json
import subprocess
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from pathlib import Path
from tempfile import NamedTemporaryFile

import numpy as np
from numpy.typing import ArrayLike

from dryline.forecasts.grid import Grid

GribKeys = Mapping[str, float | str]

# 46–47° N, 10–11° E, around the Stelvio Pass.
DEFAULT_GRID = Grid(south=46, west=10, lat_step=0.25, lon_step=0.25, row_count=5, column_count=5)
NCEP_CENTRE = 7
MISSING_VALUE = -99999


def build_parameter_keys(
    category: int, number: int, *, surface_type: int = 1, level: int = 0
) -> dict[str, float | str]:
    return {
        "parameterCategory": category,
        "parameterNumber": number,
        "typeOfFirstFixedSurface": surface_type,
        "scaleFactorOfFirstFixedSurface": 0,
        "scaledValueOfFirstFixedSurface": level,
    }


# Keys and a default value of each variable, as GFS encodes it: 22 °C, dry, calm and clear.
GFS_VARIABLES: dict[str, tuple[GribKeys, float]] = {
    "temperature": (build_parameter_keys(0, 0, surface_type=103, level=2), 295.15),
    "wind_u": (build_parameter_keys(2, 2, surface_type=103, level=10), 0),
    "wind_v": (build_parameter_keys(2, 3, surface_type=103, level=10), 0),
    "gust": (build_parameter_keys(2, 22), 0),
    "cloud": (build_parameter_keys(6, 1, surface_type=10), 0),
    "precipitation": (build_parameter_keys(1, 8), 0),
    "orography": (build_parameter_keys(3, 5), 2000),
}


@dataclass(frozen=True)
class Message:
    """`values` is one number or rows from south to north, with NaN for missing values.

    A message with a `start_step` is an accumulation from there to `step`. `keys` are set last,
    so they can override any other.
    """

    keys: GribKeys
    values: ArrayLike
    step: int = 0
    start_step: int | None = None


def build_message(
    variable: str,
    values: ArrayLike,
    step: int = 0,
    start_step: int | None = None,
    **keys: float | str,
) -> Message:
    """Return a message of one of GFS_VARIABLES, with `keys` overriding its own."""
    return Message({**GFS_VARIABLES[variable][0], **keys}, values, step, start_step)


def build_run_messages(
    steps: Sequence[int] = range(7), **values_by_variable: Sequence[ArrayLike | None] | None
) -> list[Message]:
    """Return a complete run. Each keyword names one of GFS_VARIABLES, with a value for each step.

    Precipitation is the total since step 0. None omits a step or a whole variable.
    """
    messages = []
    for variable, (keys, default_value) in GFS_VARIABLES.items():
        variable_steps = steps[:1] if variable == "orography" else steps
        series = values_by_variable.get(variable, [default_value] * len(variable_steps))
        if series is None:
            continue
        start_step = 0 if variable == "precipitation" else None
        messages += [
            Message(keys, values, step, start_step)
            for step, values in zip(variable_steps, series, strict=True)
            if values is not None
        ]
    return messages


def write_model_run(
    path: Path, *, run_time: datetime, grid: Grid = DEFAULT_GRID, steps: Sequence[int] = range(7)
) -> None:
    """Write a complete run with the default values of GFS_VARIABLES."""
    write_grib_file(path, build_run_messages(steps), run_time=run_time, grid=grid)


def write_grib_file(
    path: Path, messages: Iterable[Message], *, run_time: datetime, grid: Grid = DEFAULT_GRID
) -> None:
    rule_blocks = [
        f"if (count == {count}) {{ {_build_rules(message, run_time, grid)} write; }}"
        for count, message in enumerate(messages, start=1)
    ]
    # One copy of the template for each message, so that no key carries over to the next.
    with NamedTemporaryFile() as templates_file:
        templates_file.write(get_sample_path("GRIB2").read_bytes() * len(rule_blocks))
        templates_file.flush()
        subprocess.run(
            ["grib_filter", "-o", str(path), "-", templates_file.name],
            input="\n".join(rule_blocks),
            text=True,
            check=True,
        )


@cache
def get_sample_path(name: str) -> Path:
    samples_directory = subprocess.check_output(["codes_info", "-s"], text=True).strip()
    return Path(samples_directory) / f"{name}.tmpl"


def _build_rules(message: Message, run_time: datetime, grid: Grid) -> str:
    # The template scans from north to south.
    values = np.flipud(np.broadcast_to(message.values, (grid.row_count, grid.column_count)))
    utc_run_time = run_time.astimezone(UTC)
    keys: dict[str, float | str] = {
        "centre": NCEP_CENTRE,
        "dataDate": int(f"{utc_run_time:%Y%m%d}"),
        "dataTime": int(f"{utc_run_time:%H%M}"),
        "Ni": grid.column_count,
        "Nj": grid.row_count,
        "numberOfDataPoints": grid.cell_count,
        "latitudeOfFirstGridPointInDegrees": grid.north,
        "latitudeOfLastGridPointInDegrees": grid.south,
        "longitudeOfFirstGridPointInDegrees": grid.west % 360,
        "longitudeOfLastGridPointInDegrees": grid.east % 360,
        "iDirectionIncrementInDegrees": grid.lon_step,
        "jDirectionIncrementInDegrees": grid.lat_step,
        "missingValue": MISSING_VALUE,
        "bitmapPresent": int(np.isnan(values).any()),
        "bitsPerValue": 16,
    }
    if message.start_step is None:
        keys["forecastTime"] = message.step
    else:
        keys["productDefinitionTemplateNumber"] = 8
        keys["typeOfStatisticalProcessing"] = 1
        keys["forecastTime"] = message.start_step
        keys["lengthOfTimeRange"] = message.step - message.start_step
    keys.update(message.keys)

    assignments = " ".join(f"set {key} = {json.dumps(value)};" for key, value in keys.items())
    numbers = np.nan_to_num(values, nan=MISSING_VALUE).ravel().tolist()
    value_list = ",".join(f"{number:f}" for number in numbers)
    return f"{assignments} set values = {{{value_list}}};"
