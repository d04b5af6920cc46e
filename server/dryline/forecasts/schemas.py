from enum import StrEnum
from typing import Annotated

from pydantic import AwareDatetime, Field, PlainSerializer, WithJsonSchema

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


class HourWeather(ApiModel):
    """The weather of the hour that starts at `time`."""

    time: LocalTime = Field(description="Local time at the point, with the UTC offset in force")
    temp_c: float
    wind_kph: float
    gust_kph: float = Field(description="Never below windKph")
    wind_deg: int = Field(description="Direction that the wind comes from, 0 to 359")
    precip_mm: float = Field(description="Total of the hour")
    chance_rain: int = Field(description="Uncalibrated estimate in percent")
    cloud_pct: int
    is_day: bool = Field(description="Whether the sun is above the horizon at the hour's midpoint")
    hazards: list[Hazard]
