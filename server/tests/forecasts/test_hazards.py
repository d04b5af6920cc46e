import numpy as np
import pytest

from dryline.forecasts.hazards import derive_hazards
from dryline.forecasts.schemas import Hazard


def derive_last_hazards(weather_by_hours_ago):
    """Return the hazards of the last of 60 hours, which are 22 °C, dry and calm unless stated."""
    columns = {"temp_c": np.full(60, 22.0), "gust_kph": np.zeros(60), "precip_mm": np.zeros(60)}
    for hours_ago, weather in weather_by_hours_ago.items():
        for name, value in weather.items():
            columns[name][-1 - hours_ago] = value
    return derive_hazards(**columns)[-1]


@pytest.mark.parametrize(
    ("weather", "expected"),
    [
        ({"gust_kph": 59.9}, []),
        ({"gust_kph": 60}, [Hazard.STRONG_GUSTS]),
        ({"precip_mm": 3.99}, []),
        ({"precip_mm": 4}, [Hazard.HEAVY_RAIN]),
        ({"temp_c": 35}, []),
        ({"temp_c": 35.1}, [Hazard.HIGH_TEMPERATURE]),
    ],
    ids=str,
)
def test_single_hour_hazards_start_at_their_thresholds(weather, expected):
    assert derive_last_hazards({0: weather}) == expected


@pytest.mark.parametrize(
    ("temp_c", "precip_mm", "hours_ago", "expected"),
    [
        (2, 0.5, 24, [Hazard.ICE]),
        (2.1, 0.5, 24, []),
        (2, 0.49, 24, []),
        (2, 0.5, 25, []),
        (0, 0.2, 48, [Hazard.ICE]),
        (0.1, 0.2, 48, []),
        (0, 0.19, 48, []),
        (0, 0.2, 49, []),
    ],
)
def test_ice_requires_a_cold_hour_after_recent_precipitation(
    temp_c, precip_mm, hours_ago, expected
):
    weather = {0: {"temp_c": temp_c}, hours_ago: {"precip_mm": precip_mm}}

    assert derive_last_hazards(weather) == expected


@pytest.mark.parametrize(
    ("temp_c", "precip_mm", "hours_ago", "expected"),
    [(1, 1, 24, [Hazard.SNOW]), (1.1, 1, 24, []), (1, 0.99, 24, []), (1, 1, 25, [])],
)
def test_snow_depends_on_the_temperature_at_which_it_fell(temp_c, precip_mm, hours_ago, expected):
    assert derive_last_hazards({hours_ago: {"temp_c": temp_c, "precip_mm": precip_mm}}) == expected


def test_precipitation_of_the_hour_itself_counts():
    assert derive_last_hazards({0: {"temp_c": 1, "precip_mm": 1}}) == [Hazard.ICE, Hazard.SNOW]


def test_small_amounts_sum_exactly_to_a_threshold():
    weather = {hours_ago: {"temp_c": 0, "precip_mm": 0.1} for hours_ago in range(1, 11)}

    assert derive_last_hazards(weather) == [Hazard.SNOW]
