"""The one definition of each hazard, shared by the app and the push text."""

import numpy as np
from numpy.typing import NDArray

from dryline.forecasts.schemas import Hazard

NEAR_FREEZING_MAX_TEMP_C = 2
NEAR_FREEZING_MIN_PRECIP_MM = 0.5
NEAR_FREEZING_LOOKBACK_HOURS = 24

FREEZING_MAX_TEMP_C = 0
FREEZING_MIN_PRECIP_MM = 0.2
FREEZING_LOOKBACK_HOURS = 48

SNOW_MAX_TEMP_C = 1
SNOW_MIN_PRECIP_MM = 1
SNOW_LOOKBACK_HOURS = 24

STRONG_GUSTS_MIN_KPH = 60
HEAVY_RAIN_MIN_MM = 4
HIGH_TEMPERATURE_ABOVE_C = 35


def derive_hazards(
    *, temp_c: NDArray[np.float64], gust_kph: NDArray[np.float64], precip_mm: NDArray[np.float64]
) -> list[list[Hazard]]:
    """Return the hazards of each of a series of consecutive hours."""
    is_wet_near_freezing = (temp_c <= NEAR_FREEZING_MAX_TEMP_C) & (
        _sum_recent_hours(precip_mm, NEAR_FREEZING_LOOKBACK_HOURS) >= NEAR_FREEZING_MIN_PRECIP_MM
    )
    is_damp_and_freezing = (temp_c <= FREEZING_MAX_TEMP_C) & (
        _sum_recent_hours(precip_mm, FREEZING_LOOKBACK_HOURS) >= FREEZING_MIN_PRECIP_MM
    )
    snowfall_mm = np.where(temp_c <= SNOW_MAX_TEMP_C, precip_mm, 0)
    masks = {
        Hazard.ICE: is_wet_near_freezing | is_damp_and_freezing,
        Hazard.SNOW: _sum_recent_hours(snowfall_mm, SNOW_LOOKBACK_HOURS) >= SNOW_MIN_PRECIP_MM,
        Hazard.STRONG_GUSTS: gust_kph >= STRONG_GUSTS_MIN_KPH,
        Hazard.HEAVY_RAIN: precip_mm >= HEAVY_RAIN_MIN_MM,
        Hazard.HIGH_TEMPERATURE: temp_c > HIGH_TEMPERATURE_ABOVE_C,
    }

    hazards_by_hour: list[list[Hazard]] = [[] for _ in range(len(temp_c))]
    for hazard, mask in masks.items():
        for hour_index in np.flatnonzero(mask):
            hazards_by_hour[hour_index].append(hazard)
    return hazards_by_hour


def _sum_recent_hours(amounts_mm: NDArray[np.float64], lookback_hours: int) -> NDArray[np.float64]:
    """Return each hour's amount plus those of the `lookback_hours` before it."""
    sums_mm = np.convolve(amounts_mm, np.ones(lookback_hours + 1))[: len(amounts_mm)]
    # Without rounding, ten amounts of 0.1 mm can sum to just under a threshold of 1 mm.
    return np.round(sums_mm, 6)
