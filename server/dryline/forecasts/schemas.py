from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from pydantic import AwareDatetime, Field, PlainSerializer, WithJsonSchema, with_config

from dryline.schemas import ApiModel, ElevationM, Latitude, Longitude

# pydantic writes a zero offset as "Z"; isoformat gives every row the same "+HH:MM" layout.
LocalTime = Annotated[
    AwareDatetime,
    PlainSerializer(lambda local_time: local_time.isoformat(), when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


class ForecastParameters(ApiModel):
    lat: Latitude
    lon: Longitude
    elevation_m: ElevationM | None = None


class Hazard(StrEnum):
    ICE = "ice"
    SNOW = "snow"
    STRONG_GUSTS = "strongGusts"
    HEAVY_RAIN = "heavyRain"
    HIGH_TEMPERATURE = "highTemperature"


# Not a pydantic model: an alert check builds over a million, from values that need no validation.
@with_config(ApiModel.model_config)
@dataclass(slots=True)
class HourWeather:
    """The weather of the hour that starts at `time`."""

    time: Annotated[
        LocalTime, Field(description="Local time at the point, with the UTC offset in force")
    ]
    temp_c: float
    wind_kph: float
    gust_kph: Annotated[float, Field(description="Never below windKph")]
    wind_deg: Annotated[int, Field(description="Direction that the wind comes from, 0 to 359")]
    precip_mm: Annotated[float, Field(description="Total of the hour")]
    chance_rain: Annotated[int, Field(description="Uncalibrated estimate in percent")]
    cloud_pct: int
    is_day: Annotated[
        bool, Field(description="Whether the sun is above the horizon at the hour's midpoint")
    ]
    hazards: list[Hazard]
