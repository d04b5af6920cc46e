"""Named weather for development and tests, as a function of the local day and hour."""

from dataclasses import dataclass
from enum import StrEnum


class Scenario(StrEnum):
    VARIED = "varied"
    OVERCAST = "overcast"
    RAIN_YESTERDAY = "rain-yesterday"
    CROSSWIND = "crosswind"
    COLD_GUSTS = "cold-gusts"
    ALERT_DAY = "alert-day"
    AFTERNOON_STORM = "afternoon-storm"
    POOR = "poor"
    NOT_COVERED = "not-covered"


@dataclass(frozen=True)
class Weather:
    """One hour. The defaults score 100 in both riding styles."""

    temp_c: float = 22
    wind_kph: float = 0
    gust_kph: float = 0
    wind_deg: float = 0
    precip_mm: float = 0
    chance_rain: float = 0
    cloud_pct: float = 0


def get_fixed_weather(scenario: Scenario, *, day_index: int, hour: int) -> Weather:
    """Return the weather at local `hour` on the day `day_index` days after today."""
    match scenario:
        case Scenario.OVERCAST:
            return Weather(cloud_pct=90)
        case Scenario.RAIN_YESTERDAY if day_index == -1 and hour == 23:
            return Weather(precip_mm=10, chance_rain=100, cloud_pct=100)
        case Scenario.CROSSWIND:
            return Weather(wind_kph=40, gust_kph=40, wind_deg=90)
        case Scenario.COLD_GUSTS:
            return Weather(temp_c=8, gust_kph=50, cloud_pct=10)
        case Scenario.ALERT_DAY if day_index == 2:
            return Weather(cloud_pct=50)
        case Scenario.ALERT_DAY:
            # Dry, so that no wetness carries over into the alert day's touring score of 90.
            return Weather(temp_c=10, gust_kph=45, cloud_pct=100)
        case Scenario.AFTERNOON_STORM if day_index >= 0 and hour in (14, 15):
            return Weather(gust_kph=90, precip_mm=8, chance_rain=100, cloud_pct=100)
        case Scenario.POOR:
            return Weather(temp_c=12, precip_mm=0.6, chance_rain=80, cloud_pct=100)
        case _:
            return Weather()
