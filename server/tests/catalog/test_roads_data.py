"""Guards edits to roads.json. Loading it already checks the types and the coordinate ranges."""

import json
import re
from collections import Counter

import pytest

from dryline.catalog.service import ROADS_PATH, load_roads
from dryline.time_zones import load_time_zone_names

RULES = {
    "id is a slug": lambda road: re.fullmatch(r"[a-z0-9]+(-[a-z0-9]+)*", road.id),
    "name has 1 to 60 characters": lambda road: 1 <= len(road.name) <= 60,
    "aliases differ from the name": lambda road: road.name not in road.aliases,
    "border country is another country": lambda road: road.border_country != road.country,
    "elevation is plausible": lambda road: 0 <= road.elevation_m <= 6000,
    "time zone exists": lambda road: road.time_zone in load_time_zone_names(),
    "bearing is 0 to 359": lambda road: road.bearing_deg in {None, *range(360)},
    "closure has both months or neither": lambda road: (
        (months := {road.closed_from_month, road.closed_through_month}) == {None}
        or months <= set(range(1, 13))
    ),
    "webcam uses https": lambda road: not road.webcam_url or road.webcam_url.startswith("https://"),
}


@pytest.mark.parametrize("rule", RULES)
def test_every_road_satisfies(rule):
    assert [road.id for road in load_roads() if not RULES[rule](road)] == []


@pytest.mark.parametrize("fields", [("id",), ("name",), ("lat", "lon")])
def test_no_two_roads_share(fields):
    counts = Counter(tuple(getattr(road, field) for field in fields) for road in load_roads())

    assert [value for value, count in counts.items() if count > 1] == []


def test_loading_preserves_every_field_that_the_app_reads():
    loaded_roads = [road.model_dump(mode="json") for road in load_roads()]

    assert loaded_roads == json.loads(ROADS_PATH.read_bytes())
