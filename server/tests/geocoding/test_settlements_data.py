"""Guards rebuilds of the bundled settlement list."""

import json
from pathlib import Path

import pytest
from pydantic import TypeAdapter

from dryline.catalog.service import load_roads
from dryline.geocoding.settlements import SETTLEMENTS_PATH, read_settlements
from dryline.schemas import ElevationM
from dryline.time_zones import load_time_zone_names

COUNTRY_NAMES_DIRECTORY = Path(__file__).parents[3] / "src/i18n/countries"


@pytest.fixture(scope="module")
def settlements():
    return list(read_settlements(SETTLEMENTS_PATH))


def test_every_time_zone_exists(settlements):
    assert {settlement.time_zone for settlement in settlements} <= load_time_zone_names()


def test_every_elevation_is_in_the_range_that_the_api_accepts(settlements):
    elevations = {int(row.elevation_m) for row in settlements if row.elevation_m}

    assert TypeAdapter(set[ElevationM]).validate_python(elevations) == elevations


@pytest.mark.parametrize("language", ["en", "de"])
def test_the_app_has_a_name_for_every_country(settlements, language):
    country_names = json.loads((COUNTRY_NAMES_DIRECTORY / f"{language}.json").read_bytes())
    countries = {place.country for place in [*settlements, *load_roads()]}
    border_countries = {road.border_country for road in load_roads() if road.border_country}

    assert countries | border_countries <= country_names.keys()
