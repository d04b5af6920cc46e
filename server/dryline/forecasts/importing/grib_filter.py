"""Runs ecCodes' `grib_filter`, which prints the keys and values of the messages that we select."""

import subprocess
from collections.abc import Generator, Iterator
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile, TemporaryFile
from typing import IO

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.importing.errors import ForecastImportError
from dryline.forecasts.importing.variables import GRIB_PARAMETERS, GribParameter

INTEGER_KEYS = (
    "offset",
    "centre",
    "dataDate",
    "dataTime",
    "productDefinitionTemplateNumber",
    "forecastTime",
    "indicatorOfUnitOfTimeRange",
    "lengthOfTimeRange",
    "indicatorOfUnitForTimeRange",
    "typeOfStatisticalProcessing",
    "Ni",
    "Nj",
    "scanningMode",
)
COORDINATE_KEYS = (
    "latitudeOfFirstGridPointInDegrees",
    "latitudeOfLastGridPointInDegrees",
    "longitudeOfFirstGridPointInDegrees",
    "longitudeOfLastGridPointInDegrees",
)
# ecCodes' default of 9999 is a valid surface geopotential.
MISSING_VALUE = 1e20
# Lines well below the pipe's capacity let ecCodes print one while this process parses another.
VALUES_PER_LINE = 1024


@dataclass(frozen=True)
class GribMessage:
    """`values` are in the file's own order and unit, with NaN where they are missing."""

    parameter: GribParameter
    keys: dict[str, str]
    values: NDArray[np.float64]


def read_messages(path: Path) -> Generator[GribMessage, None, None]:
    """Yield the messages that match GRIB_PARAMETERS.

    A damaged file raises only after its intact messages, so consume them all before using any.
    """
    _check_not_empty(path)
    with NamedTemporaryFile("w") as rules_file, TemporaryFile() as error_log:
        rules_file.write(build_filter_rules())
        rules_file.flush()
        with _start_grib_filter(Path(rules_file.name), path, error_log) as process:
            assert process.stdout is not None
            yield from _parse_output(process.stdout, path)
        if process.returncode != 0:
            error_log.seek(0)
            details = " ".join(error_log.read(500).decode(errors="replace").split())
            cause = (
                "not a GRIB file" if "no messages" in details.lower() else "truncated or corrupt"
            )
            raise ForecastImportError(
                f"{path}: {cause} (grib_filter: {details or 'unreadable message'})"
            )


def build_filter_rules() -> str:
    """Return rules that print a line of keys, lines of values and an end line for each match."""
    keys = " ".join(
        [
            "gridType=[gridType]",
            *(f"{key}=[{key}:i]" for key in INTEGER_KEYS),
            *(f"{key}=[{key}%.6f]" for key in COORDINATE_KEYS),
        ]
    )
    selections = "".join(
        f"""
        if ({_build_condition(parameter)}) {{
            set missingValue = {MISSING_VALUE};
            print "message parameterIndex={index} {keys}";
            print "[values!{VALUES_PER_LINE}%.7g]";
            print "end";
        }}"""
        for index, parameter in enumerate(GRIB_PARAMETERS)
    )
    return f'if (edition == 2) {{ {selections} }} else {{ print "edition [edition]"; }}'


def _build_condition(parameter: GribParameter) -> str:
    accepted_values = {
        "discipline": (0,),
        "parameterCategory": (parameter.category,),
        "parameterNumber": (parameter.number,),
        "productDefinitionTemplateNumber": parameter.templates,
        "typeOfFirstFixedSurface": parameter.surface_types,
    }
    if parameter.level is not None:
        accepted_values["level"] = (parameter.level,)
    if parameter.centre is not None:
        accepted_values["centre"] = (parameter.centre,)
    return " && ".join(
        "(" + " || ".join(f"{key} == {value}" for value in values) + ")"
        for key, values in accepted_values.items()
    )


def _check_not_empty(path: Path) -> None:
    try:
        with path.open("rb") as file:
            first_byte = file.read(1)
    except OSError as error:
        raise ForecastImportError(f"{path}: cannot read the file: {error.strerror}") from error
    if not first_byte:
        raise ForecastImportError(f"{path}: the file is empty")


def _start_grib_filter(
    rules_path: Path, path: Path, error_log: IO[bytes]
) -> subprocess.Popen[bytes]:
    try:
        # An absolute path cannot be mistaken for an option.
        command: list[str | Path] = ["grib_filter", rules_path, path.absolute()]
        return subprocess.Popen(command, stdout=subprocess.PIPE, stderr=error_log)
    except FileNotFoundError as error:
        raise ForecastImportError(
            f"{path}: cannot decode the file: grib_filter is not on PATH. "
            "Install ecCodes (Debian: libeccodes-tools; Homebrew: eccodes)"
        ) from error


def _parse_output(output: IO[bytes], path: Path) -> Iterator[GribMessage]:
    for line in output:
        if line.startswith(b"edition"):
            raise ForecastImportError(f"{path}: GRIB1 (edition 1) is not supported, expected GRIB2")
        if line.startswith(b"message") and (values := _parse_values(output)) is not None:
            keys = dict(pair.split("=") for pair in line.decode().split()[1:])
            yield GribMessage(GRIB_PARAMETERS[int(keys["parameterIndex"])], keys, values)


def _parse_values(output: IO[bytes]) -> NDArray[np.float64] | None:
    """Return None if the output stops before the end line, as it does when ecCodes fails."""
    chunks: list[NDArray[np.float64]] = []
    for line in output:
        if line.startswith(b"end"):
            values = np.concatenate(chunks)
            return np.where(values == MISSING_VALUE, np.nan, values)
        # numpy parses a blank line as [-1].
        if not line.isspace():
            chunks.append(np.fromstring(line, sep=" "))
    return None
