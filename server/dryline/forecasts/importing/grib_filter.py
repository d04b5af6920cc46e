"""Runs ecCodes' `grib_filter`, which prints the keys and values of the selected messages."""

import subprocess
from collections.abc import Generator, Iterator
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

import numpy as np
from numpy.typing import NDArray
from pydantic_core import from_json

from dryline.forecasts.importing.errors import ForecastImportError
from dryline.forecasts.importing.framing import check_message_framing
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
MISSING_VALUE = 1_000_000_000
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
    with TemporaryFile("w+") as rules_file, TemporaryFile("w+", errors="replace") as error_log:
        rules_file.write(_build_rules())
        rules_file.seek(0)
        with _start_grib_filter(path, rules_file, error_log) as process:
            assert process.stdout is not None
            yield from _parse_output(process.stdout, path)
        if process.returncode != 0:
            error_log.seek(0)
            raise ForecastImportError(f"{path}: {_describe_failure(error_log.readline())}")
    check_message_framing(path)


def _build_rules() -> str:
    """For each match, print a `message` line, lines of values and `end`, or an `error` line."""
    key_formats = [f"{key}=[{key}:i]" for key in INTEGER_KEYS]
    key_formats += [f"{key}=[{key}%.6f]" for key in COORDINATE_KEYS]
    selections = "".join(
        f"""
        if ({_build_condition(parameter)}) {{
            if (gridType is "regular_ll") {{
                set missingValue = {MISSING_VALUE};
                print "message parameterIndex={index} {" ".join(key_formats)}";
                print "[values!{VALUES_PER_LINE}%.7g]";
                print "end";
            }} else {{
                print "error unsupported grid: gridType is [gridType], expected regular_ll";
            }}
        }}"""
        for index, parameter in enumerate(GRIB_PARAMETERS)
    )
    return f"""
        if (edition == 1) {{
            print "error GRIB1 (edition 1) is not supported, expected GRIB2";
        }} else {{
            {selections}
        }}"""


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


def _describe_failure(error_line: str) -> str:
    if "no messages found" in error_line.lower():
        return "not a GRIB file (a compressed download must be decompressed first)"
    details = " ".join(error_line.split()) or "unreadable message"
    return f"truncated or corrupt (grib_filter: {details})"


def _start_grib_filter(
    path: Path, rules_file: IO[str], error_log: IO[str]
) -> subprocess.Popen[bytes]:
    # "-" reads the rules from standard input. An absolute path cannot be mistaken for an option.
    command = ["grib_filter", "-", str(path.absolute())]
    try:
        return subprocess.Popen(command, stdin=rules_file, stdout=subprocess.PIPE, stderr=error_log)
    except FileNotFoundError as error:
        raise ForecastImportError(
            f"{path}: cannot decode the file: grib_filter is not on PATH. "
            "Install ecCodes (Debian: libeccodes-tools; Homebrew: eccodes)"
        ) from error


def _parse_output(output: IO[bytes], path: Path) -> Iterator[GribMessage]:
    for line in output:
        line_type, _, content = line.decode(errors="replace").strip().partition(" ")
        if line_type == "error":
            raise ForecastImportError(f"{path}: {content}")
        if line_type == "message":
            try:
                keys = dict(pair.split("=") for pair in content.split())
                values = _parse_values(output)
            except ValueError as error:
                raise ForecastImportError(
                    f"{path}: corrupt: ecCodes cannot decode a message"
                ) from error
            yield GribMessage(GRIB_PARAMETERS[int(keys["parameterIndex"])], keys, values)


def _parse_values(output: IO[bytes]) -> NDArray[np.float64]:
    chunks: list[NDArray[np.float64]] = []
    for line in output:
        if line.startswith(b"end"):
            values = np.concatenate(chunks)
            return np.where(values == MISSING_VALUE, np.nan, values)
        # pydantic's JSON parser reads numbers three times as fast as numpy's text parsers.
        numbers = from_json(b"[" + line.strip().replace(b" ", b",") + b"]")
        chunks.append(np.array(numbers, np.float64))
    raise ValueError("grib_filter stopped within a message")
