"""Plausible summer weather that depends only on the point and the local date."""

import math
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from random import Random

from dev.scenarios import Weather

WARMEST_HOUR = 15


@dataclass(frozen=True)
class DayProfile:
    max_temp_c: float
    max_wind_kph: float
    cloud_pct: float
    rain_hours: range = range(0)
    precip_mm: float = 0
    rain_gust_kph: float = 0


# Each point starts this cycle on a different day. High and low scores alternate, so that any three
# consecutive days span several score bands.
DAY_PROFILES = (
    DayProfile(max_temp_c=24, max_wind_kph=10, cloud_pct=12),
    DayProfile(max_temp_c=14, max_wind_kph=18, cloud_pct=60),
    DayProfile(
        max_temp_c=13, max_wind_kph=20, cloud_pct=95, rain_hours=range(4, 20), precip_mm=0.8
    ),
    DayProfile(max_temp_c=19, max_wind_kph=14, cloud_pct=30),
    DayProfile(max_temp_c=13, max_wind_kph=42, cloud_pct=55),
    DayProfile(
        max_temp_c=22,
        max_wind_kph=14,
        cloud_pct=35,
        rain_hours=range(15, 17),
        precip_mm=6,
        rain_gust_kph=72,
    ),
    DayProfile(
        max_temp_c=11, max_wind_kph=22, cloud_pct=85, rain_hours=range(6, 14), precip_mm=0.5
    ),
)


@lru_cache(maxsize=64)
def generate_day(lat: float, lon: float, local_date: date) -> tuple[Weather, ...]:
    """Return the weather of local hours 0 to 23."""
    point_seed = f"{lat:.2f},{lon:.2f}"
    cycle_offset = Random(point_seed).randrange(len(DAY_PROFILES))
    profile = DAY_PROFILES[(local_date.toordinal() + cycle_offset) % len(DAY_PROFILES)]

    random = Random(f"{point_seed},{local_date}")
    temp_offset_c = random.uniform(-2, 2)
    cloud_offset_pct = random.uniform(-10, 10)
    wind_deg = random.uniform(0, 360)
    temp_range_c = 11 - 7 * profile.cloud_pct / 100

    def generate_hour(hour: int) -> Weather:
        # 0 at the warmest hour, 1 twelve hours from it.
        night_fraction = (1 - math.cos(math.tau * (hour - WARMEST_HOUR) / 24)) / 2
        wind_kph = profile.max_wind_kph * (1 - 0.45 * night_fraction) * random.uniform(0.92, 1.08)
        is_raining = hour in profile.rain_hours
        hours_from_rain = min((abs(hour - other) for other in profile.rain_hours), default=24)
        chance_rain = max(0, random.uniform(80, 100) - 35 * hours_from_rain)
        cloud_pct = profile.cloud_pct + cloud_offset_pct + random.uniform(-8, 8)
        return Weather(
            temp_c=profile.max_temp_c + temp_offset_c - temp_range_c * night_fraction,
            wind_kph=wind_kph,
            gust_kph=max(1.6 * wind_kph, profile.rain_gust_kph if is_raining else 0),
            wind_deg=wind_deg + random.uniform(-15, 15),
            precip_mm=profile.precip_mm * random.uniform(0.7, 1.3) if is_raining else 0,
            chance_rain=chance_rain,
            cloud_pct=min(100, max(cloud_pct, chance_rain)),
        )

    return tuple(generate_hour(hour) for hour in range(24))
