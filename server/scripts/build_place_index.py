"""Reduces GeoNames' files to the bundled settlement list. See docs/places.md."""

import csv
import json
from collections.abc import Iterator, Mapping
from difflib import SequenceMatcher
from pathlib import Path
from typing import Annotated

import typer

from dryline.geocoding.normalization import split_words
from dryline.geocoding.settlements import (
    NAME_SEPARATOR,
    SETTLEMENTS_PATH,
    SettlementRow,
    write_settlements,
)

GEONAMES_COLUMNS = (
    "geoname_id",
    "name",
    "ascii_name",
    "alternate_names",
    "lat",
    "lon",
    "feature_class",
    "feature_code",
    "country",
    "other_countries",
    "admin1_code",
    "admin2_code",
    "admin3_code",
    "admin4_code",
    "population",
    "elevation",
    "terrain_elevation",
    "time_zone",
    "modification_date",
)
# City districts, and historical, abandoned or destroyed places.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLH", "PPLQ", "PPLW"}
# Counties that cities500.txt refers to and that the more recent admin1.json no longer lists.
FORMER_REGION_NAMES = {
    "NO.30": "Viken",
    "NO.38": "Vestfold og Telemark",
    "NO.54": "Troms og Finnmark",
}
# Vietnam's province codes were reassigned between the two files, so their names do not apply.
REASSIGNED_CODE_PREFIX = "VN."
# Official names, by country and GeoNames' main name, where the latter is a foreign-language form.
OFFICIAL_NAMES = {("CH", "Sitten"): "Sion"}
MISSING_ELEVATION = "-9999"
COORDINATE_DECIMALS = 4
MIN_POPULATION_FOR_ABBREVIATIONS = 1_000_000
MIN_TRANSLATION_SIMILARITY = 0.5

GeoNamesRecord = Mapping[str, str]


def normalize_name(name: str) -> str:
    return " ".join(split_words(name))


def select_alternate_names(record: GeoNamesRecord) -> Iterator[str]:
    """Yield the alternate names of `record` that a person might type, one for each index key."""
    seen_keys = {"", normalize_name(record["name"])}
    has_abbreviation = int(record["population"]) >= MIN_POPULATION_FOR_ABBREVIATIONS
    for name in record["alternate_names"].split(","):
        # GeoNames writes machine transliterations in lower case ("mu ni hei"). Names in upper
        # case are airport codes, which only for the largest cities are in common use ("NYC").
        is_excluded = name.isascii() and (
            name.islower() or (name.isupper() and not has_abbreviation)
        )
        key = normalize_name(name)
        if not is_excluded and key not in seen_keys:
            seen_keys.add(key)
            yield name


def is_translation(alternate_name: str, name: str) -> bool:
    """Distinguish "Geneva" for Genève from a former name or nickname, as "Salisbury" for Harare.

    The source has no language tags, so a translation is a name that resembles `name` or is in
    a non-Latin script.
    """
    key = normalize_name(alternate_name)
    if not key.isascii():
        return True
    return SequenceMatcher(a=key, b=normalize_name(name)).ratio() >= MIN_TRANSLATION_SIMILARITY


def apply_official_name(record: GeoNamesRecord) -> GeoNamesRecord:
    """Replace the main name. GeoNames also lists it as an alternate name, so it still matches."""
    name = record["name"]
    return {**record, "name": OFFICIAL_NAMES.get((record["country"], name), name)}


def convert_record(record: GeoNamesRecord, region_names: Mapping[str, str]) -> SettlementRow:
    alternate_names = list(select_alternate_names(record))
    translations = [name for name in alternate_names if is_translation(name, record["name"])]
    other_names = [name for name in alternate_names if name not in translations]
    elevation = record["elevation"] or record["terrain_elevation"]
    admin1_code = record["admin1_code"]
    return SettlementRow(
        name=record["name"],
        translations=NAME_SEPARATOR.join(translations),
        other_names=NAME_SEPARATOR.join(other_names),
        region=region_names.get(f"{record['country']}.{admin1_code}", ""),
        # Alphabetic codes are postal abbreviations ("IL", "GR"); numeric ones are internal.
        region_code=admin1_code if admin1_code.isalpha() else "",
        country=record["country"],
        lat=str(round(float(record["lat"]), COORDINATE_DECIMALS)),
        lon=str(round(float(record["lon"]), COORDINATE_DECIMALS)),
        elevation_m="" if elevation == MISSING_ELEVATION else elevation,
        population=record["population"],
        time_zone=record["time_zone"],
    )


def read_region_names(path: Path) -> dict[str, str]:
    return FORMER_REGION_NAMES | {
        region["code"]: region["name"]
        for region in json.loads(path.read_bytes())
        if not region["code"].startswith(REASSIGNED_CODE_PREFIX)
    }


def build_settlement_list(
    cities_path: Annotated[Path, typer.Argument(exists=True, help="GeoNames' cities500.txt")],
    regions_path: Annotated[Path, typer.Argument(exists=True, help="admin1.json")],
    output_path: Path = SETTLEMENTS_PATH,
) -> None:
    """Write the settlements as gzipped TSV."""
    region_names = read_region_names(regions_path)
    with cities_path.open(encoding="utf-8", newline="") as file:
        records = csv.DictReader(file, GEONAMES_COLUMNS, delimiter="\t", quoting=csv.QUOTE_NONE)
        rows = [
            convert_record(apply_official_name(record), region_names)
            for record in records
            if record["feature_code"] not in EXCLUDED_FEATURE_CODES
        ]
    write_settlements(output_path, rows)
    typer.echo(f"Wrote {len(rows)} settlements to {output_path}")


if __name__ == "__main__":
    typer.run(build_settlement_list)
