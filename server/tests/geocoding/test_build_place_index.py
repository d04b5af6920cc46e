import json

import pytest

from dryline.geocoding.settlements import read_settlements
from scripts.build_place_index import GEONAMES_COLUMNS, build_settlement_list

GENEVA = {
    "name": "Genève",
    "lat": "46.20222",
    "lon": "6.14569",
    "feature_code": "PPLA",
    "country": "CH",
    "admin1_code": "GE",
    "population": "183981",
    "terrain_elevation": "375",
    "time_zone": "Europe/Zurich",
}


@pytest.fixture
def convert(tmp_path):
    def convert_geonames_record(**changes):
        record = GENEVA | changes
        cities_path, regions_path = tmp_path / "cities500.txt", tmp_path / "admin1.json"
        line = "\t".join(record.get(column, "") for column in GEONAMES_COLUMNS)
        cities_path.write_text(line, encoding="utf-8")
        regions_path.write_text(json.dumps([{"code": "CH.GE", "name": "Geneva"}]))
        output_path = tmp_path / "settlements.tsv.gz"
        build_settlement_list(cities_path, regions_path, output_path)
        return list(read_settlements(output_path))

    return convert_geonames_record


def test_joins_the_region_name(convert):
    [row] = convert()

    assert (row.region, row.region_code) == ("Geneva", "GE")


@pytest.mark.parametrize("feature_code", ["PPLX", "PPLQ"])
def test_omits_city_districts_and_abandoned_places(convert, feature_code):
    assert convert(feature_code=feature_code) == []


@pytest.mark.parametrize(
    ("elevation", "terrain_elevation", "expected"),
    [("380", "375", "380"), ("", "375", "375"), ("", "-9999", "")],
)
def test_takes_the_best_available_elevation(convert, elevation, terrain_elevation, expected):
    [row] = convert(elevation=elevation, terrain_elevation=terrain_elevation)

    assert row.elevation_m == expected


def test_separates_translations_from_other_names(convert):
    [row] = convert(alternate_names="Cité de Calvin,Genf,Женева")

    assert (row.translations, row.other_names) == ("Genf,Женева", "Cité de Calvin")


def test_omits_airport_codes_transliterations_and_duplicates(convert):
    [row] = convert(alternate_names="GVA,ri nei wa,Geneve")

    assert (row.translations, row.other_names) == ("", "")
