"""Parses coordinates as people type them, or paste them from a map or an encyclopedia."""

import re
from typing import NamedTuple

from dryline.errors import CoordinatesOutOfRangeError

_ASCII_SYMBOLS = str.maketrans(
    {
        "\N{MINUS SIGN}": "-",
        "\N{EN DASH}": "-",
        "\N{MASCULINE ORDINAL INDICATOR}": "°",
        "\N{PRIME}": "'",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
        "\N{DOUBLE PRIME}": '"',
        "\N{LEFT DOUBLE QUOTATION MARK}": '"',
        "\N{RIGHT DOUBLE QUOTATION MARK}": '"',
    }
)
# Decimal numbers are consumed first, so that a decimal comma is never taken as a separator.
_TOKEN_PATTERN = re.compile(r"\d+[.,]\d+(?![\d.])|(?P<separator> ?[,;/] ?| )")
_NUMBER = r"\d+(?:[.,]\d+)?"
# Degrees, optional minutes and seconds, and a hemisphere letter either before or after them.
_ANGLE_PATTERN = re.compile(
    rf"""
    (?P<prefix>[NSEWO])?\ ?
    (?P<sign>[-+])?(?P<degrees>{_NUMBER})
    (?:\ ?° (?:\ ?(?P<minutes>{_NUMBER}) (?:' (?:\ ?(?P<seconds>{_NUMBER}) (?:"|'')?)? )? )? )?
    (?(prefix)|\ ?(?P<suffix>[NSEWO])?)
    """,
    re.VERBOSE,
)
# "O" is the German "Ost".
_LONGITUDE_HEMISPHERES = {"E", "O", "W"}
_LATITUDE_HEMISPHERES = {"N", "S"}


class Coordinates(NamedTuple):
    lat: float
    lon: float


class _Angle(NamedTuple):
    degrees: float
    hemisphere: str | None


def parse_coordinates(query: str) -> Coordinates | None:
    """Return the point in `query`, or None if `query` is not a pair of angles.

    Raises CoordinatesOutOfRangeError if it is a pair of angles that is not on the globe.
    """
    text = " ".join(query.translate(_ASCII_SYMBOLS).upper().split()).strip("()[]\"' ")
    if _parse_angle(text):
        return None
    separators = (token for token in _TOKEN_PATTERN.finditer(text) if token["separator"])
    # A space can also be part of an angle, so each separator is tried.
    for separator in separators:
        first = _parse_angle(text[: separator.start()])
        second = _parse_angle(text[separator.end() :])
        if first and second and (coordinates := _build_coordinates(first, second)):
            return coordinates
    return None


def _parse_angle(text: str) -> _Angle | None:
    match = _ANGLE_PATTERN.fullmatch(text)
    if not match:
        return None
    degrees, minutes, seconds = (
        float((match[unit] or "0").replace(",", ".")) for unit in ("degrees", "minutes", "seconds")
    )
    if minutes >= 60 or seconds >= 60 or (match["minutes"] and not match["degrees"].isdigit()):
        return None
    hemisphere = match["prefix"] or match["suffix"]
    sign = -1 if match["sign"] == "-" or hemisphere in {"S", "W"} else 1
    return _Angle(sign * (degrees + minutes / 60 + seconds / 3600), hemisphere)


def _build_coordinates(first: _Angle, second: _Angle) -> Coordinates | None:
    lat, lon = (second, first) if first.hemisphere in _LONGITUDE_HEMISPHERES else (first, second)
    if lat.hemisphere in _LONGITUDE_HEMISPHERES or lon.hemisphere in _LATITUDE_HEMISPHERES:
        return None
    if abs(lat.degrees) > 90 or abs(lon.degrees) > 180:
        raise CoordinatesOutOfRangeError
    return Coordinates(lat.degrees, lon.degrees)
