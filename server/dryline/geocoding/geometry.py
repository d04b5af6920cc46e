"""Positions on the unit sphere."""

import math

EARTH_RADIUS_KM = 6371


def compute_unit_vector(*, lat: float, lon: float) -> tuple[float, float, float]:
    lat_radians, lon_radians = math.radians(lat), math.radians(lon)
    return (
        math.cos(lat_radians) * math.cos(lon_radians),
        math.cos(lat_radians) * math.sin(lon_radians),
        math.sin(lat_radians),
    )
