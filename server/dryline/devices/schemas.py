"""Bodies of the device and destination routes."""

import re
from datetime import time
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError

from dryline.schemas import (
    ApiModel,
    ElevationM,
    Language,
    Latitude,
    Longitude,
    Platform,
    RidingStyle,
)
from dryline.time_zones import load_time_zone_names

TIME_OF_DAY_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"


def _parse_time_of_day(value: object) -> time:
    if isinstance(value, time):
        return value
    if isinstance(value, str) and re.fullmatch(TIME_OF_DAY_PATTERN, value):
        return time.fromisoformat(value)
    raise PydanticCustomError("time_of_day", "Input should be HH:mm, from 00:00 to 23:59")


def _validate_time_zone_name(name: str) -> str:
    if name not in load_time_zone_names():
        raise PydanticCustomError("time_zone", "Input should be an IANA name such as Europe/Rome")
    return name


TimeOfDay = Annotated[
    time,
    BeforeValidator(_parse_time_of_day),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN}),
]


class DeviceBody(ApiModel, strict=True):
    push_token: Annotated[str, Field(min_length=1, max_length=4096)] | None = None
    platform: Platform
    alert_threshold: Annotated[int, Field(ge=70, le=95)]
    quiet_start: TimeOfDay
    quiet_end: TimeOfDay
    riding_style: RidingStyle
    time_zone: Annotated[str, AfterValidator(_validate_time_zone_name)]
    language: Language


class DestinationBody(ApiModel, strict=True):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    lat: Latitude
    lon: Longitude
    # Not checked against the catalogue: a newer app can have roads that this server lacks.
    catalog_id: Annotated[str, Field(min_length=1, max_length=100)] | None = None
    elevation_m: ElevationM | None = None
    bearing_deg: Annotated[int, Field(ge=0, le=359)] | None = None
    shaded: bool
    alerts_on: bool


class StoredDestination(DestinationBody, from_attributes=True):
    id: str


class StoredDevice(DeviceBody, from_attributes=True):
    destinations: list[StoredDestination]
