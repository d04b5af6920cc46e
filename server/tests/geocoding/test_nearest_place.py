import numpy as np
import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from dryline.catalog.service import load_roads
from dryline.geocoding.settlements import SETTLEMENTS_PATH, read_settlements


@pytest.fixture(scope="module")
def all_positions():
    entries = [*load_roads(), *read_settlements(SETTLEMENTS_PATH)]
    return np.array([(float(entry.lat), float(entry.lon)) for entry in entries])


def compute_haversines(origin, positions):
    origin_lat, origin_lon = np.radians(origin)
    lats, lons = np.radians(positions).T
    return (
        np.sin((lats - origin_lat) / 2) ** 2
        + np.cos(origin_lat) * np.cos(lats) * np.sin((lons - origin_lon) / 2) ** 2
    )


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        pytest.param(46.47, 10.37, "Europe/Rome", id="Bormio"),
        pytest.param(34.2, 77.6, "Asia/Kolkata", id="Leh"),
        pytest.param(90, 0, "Arctic/Longyearbyen", id="North Pole"),
        pytest.param(-90, 0, "Antarctica/McMurdo", id="South Pole"),
        pytest.param(-48.9, -123.4, "Pacific/Easter", id="South Pacific"),
        pytest.param(-16.5, 180, "Pacific/Fiji", id="on longitude 180"),
        pytest.param(-16.5, -179.99, "Pacific/Fiji", id="across longitude 180"),
    ],
)
def test_a_point_has_the_time_zone_of_the_nearest_place(place_index, lat, lon, expected):
    assert place_index.find_time_zone(lat=lat, lon=lon).key == expected


def test_every_road_has_its_catalog_time_zone(place_index):
    zones = [place_index.find_time_zone(lat=road.lat, lon=road.lon).key for road in load_roads()]

    assert zones == [road.time_zone for road in load_roads()]


@settings(max_examples=40)
@given(lat=st.floats(-90, 90), lon=st.floats(-180, 180))
@example(lat=47.0, lon=11.0)
@example(lat=65.0, lon=-180.0)
def test_the_nearest_place_equals_that_of_a_full_scan(place_index, all_positions, lat, lon):
    place = place_index.find_nearest_place(lat=lat, lon=lon)

    expected = compute_haversines((lat, lon), all_positions).min()
    assert compute_haversines((lat, lon), (place.lat, place.lon)) == pytest.approx(expected)
