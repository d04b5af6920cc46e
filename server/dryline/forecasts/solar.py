"""The sun's position, by the Astronomical Almanac's low-precision formulas (about 0.01°)."""

from datetime import UTC, datetime

import numpy as np
from numpy.typing import NDArray

J2000_TIMESTAMP = datetime(2000, 1, 1, 12, tzinfo=UTC).timestamp()
SECONDS_PER_DAY = 86_400
# Refraction and the radius of the disc keep the sun visible until its centre is this low.
SUNSET_ALTITUDE_DEG = -0.833


def compute_daylight(
    timestamps: NDArray[np.float64], *, lat: float, lon: float
) -> NDArray[np.bool_]:
    """Return whether the sun is above the horizon at each POSIX timestamp."""
    days = (timestamps - J2000_TIMESTAMP) / SECONDS_PER_DAY
    mean_anomaly = np.radians(357.528 + 0.9856003 * days)
    ecliptic_longitude = np.radians(
        280.460 + 0.9856474 * days + 1.915 * np.sin(mean_anomaly) + 0.020 * np.sin(2 * mean_anomaly)
    )
    obliquity = np.radians(23.439 - 0.0000004 * days)
    declination = np.arcsin(np.sin(obliquity) * np.sin(ecliptic_longitude))
    right_ascension = np.arctan2(
        np.cos(obliquity) * np.sin(ecliptic_longitude), np.cos(ecliptic_longitude)
    )
    local_sidereal_angle = np.radians(280.46061837 + 360.98564736629 * days + lon)
    hour_angle = local_sidereal_angle - right_ascension

    latitude = np.radians(lat)
    altitude_sine = np.sin(latitude) * np.sin(declination) + (
        np.cos(latitude) * np.cos(declination) * np.cos(hour_angle)
    )
    return np.asarray(altitude_sine > np.sin(np.radians(SUNSET_ALTITUDE_DEG)))
