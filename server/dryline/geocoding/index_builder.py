"""Builds the place index's SQLite file from the bundled settlements and the catalogue."""

import fcntl
import hashlib
import logging
from collections.abc import Iterable, Sequence
from itertools import chain, islice
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import URL, Connection, NullPool, Table, create_engine, insert
from sqlalchemy.schema import CreateTable

from dryline.catalog.service import ROADS_PATH, CatalogRoad, load_roads
from dryline.geocoding import areas, normalization, ranking, tables
from dryline.geocoding.geometry import compute_unit_vector
from dryline.geocoding.settlements import (
    NAME_SEPARATOR,
    SETTLEMENTS_PATH,
    SettlementRow,
    read_settlements,
)

BATCH_SIZE = 5000
PAGE_CACHE_KIB = 20_000

logger = logging.getLogger(__name__)


class PlaceRow(NamedTuple):
    """The columns of `tables.places` from `name` to `keywords`, in that order."""

    name: str
    region: str
    country: str
    lat: float
    lon: float
    elevation_m: int | None
    catalog_id: str | None
    time_zone: str
    keywords: str


class IndexEntry(NamedTuple):
    place: PlaceRow
    prominence: int
    bonuses_by_key: dict[str, ranking.MatchBonus]


def ensure_index_file(data_directory: Path) -> Path:
    """Return the path of the current index in `data_directory`, after building it if missing."""
    index_path = data_directory / f"places-{_hash_sources()}.sqlite3"
    data_directory.mkdir(parents=True, exist_ok=True)
    with (data_directory / "places.lock").open("w") as lock_file:
        # Processes that start together wait for one build.
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        if not index_path.exists():
            logger.info("Building the place index %s", index_path)
            for obsolete_path in data_directory.glob("places-*"):
                obsolete_path.unlink()
            partial_path = index_path.with_suffix(".partial")
            _write_index(partial_path, read_settlements(SETTLEMENTS_PATH))
            partial_path.replace(index_path)
    return index_path


def _hash_sources() -> str:
    """Hash the data and the modules that determine the content of the index."""
    module_paths = [str(module.__file__) for module in (areas, normalization, ranking, tables)]
    digest = hashlib.sha256()
    for path in (SETTLEMENTS_PATH, ROADS_PATH, *map(Path, [__file__, *module_paths])):
        digest.update(path.read_bytes())
    return digest.hexdigest()[:16]


def _write_index(path: Path, settlements: Iterable[SettlementRow]) -> None:
    # `road_search` relies on a road's place ID being its index in the catalogue.
    entries = chain(map(_convert_road, load_roads()), map(_convert_settlement, settlements))
    numbered_entries = enumerate(entries)
    engine = create_engine(URL.create("sqlite", database=str(path)), poolclass=NullPool)
    with engine.begin() as connection:
        connection.exec_driver_sql(f"PRAGMA cache_size = -{PAGE_CACHE_KIB}")
        for table in tables.metadata.sorted_tables:
            connection.execute(CreateTable(table))
        while batch := list(islice(numbered_entries, BATCH_SIZE)):
            _insert_entries(connection, batch)
        # Indexing a filled table is faster than updating the index with every insert.
        for table in tables.metadata.sorted_tables:
            for index in table.indexes:
                index.create(connection)


def _insert_entries(connection: Connection, entries: Sequence[tuple[int, IndexEntry]]) -> None:
    place_rows = [
        (place_id, *place, *compute_unit_vector(lat=place.lat, lon=place.lon))
        for place_id, (place, _, _) in entries
    ]
    key_rows = []
    for place_id, (_, prominence, bonuses) in entries:
        for key, bonus in bonuses.items():
            exact_score, prefix_score = prominence + bonus.exact, prominence + bonus.prefix
            score_band = max(prefix_score // tables.SCORE_BAND_WIDTH, 0)
            key_rows.append((key, exact_score, place_id, prefix_score, score_band))
    _insert_rows(connection, tables.places, place_rows)
    _insert_rows(connection, tables.search_keys, key_rows)


def _insert_rows(connection: Connection, table: Table, rows: Sequence[tuple[object, ...]]) -> None:
    # Tuples passed straight to the driver avoid SQLAlchemy's parameter processing for each row.
    connection.exec_driver_sql(str(insert(table).compile(connection)), rows)


def _convert_road(road: CatalogRoad) -> IndexEntry:
    place = PlaceRow(
        name=road.name,
        region=road.region,
        country=road.country,
        lat=road.lat,
        lon=road.lon,
        elevation_m=road.elevation_m,
        catalog_id=road.id,
        time_zone=road.time_zone,
        keywords=" ".join(areas.collect_road_keywords(road)),
    )
    names = {ranking.ROAD_OR_CITY_NAME: (road.name,), ranking.ROAD_ALIAS: road.aliases}
    return IndexEntry(place, ranking.ROAD_PROMINENCE, ranking.build_search_keys(names))


def _convert_settlement(settlement: SettlementRow) -> IndexEntry:
    keywords = {
        *normalization.split_words(settlement.name),
        *areas.collect_region_words(settlement.region, settlement.region_code),
        *areas.collect_country_words(settlement.country),
    }
    place = PlaceRow(
        name=settlement.name,
        region=settlement.region,
        country=settlement.country,
        lat=float(settlement.lat),
        lon=float(settlement.lon),
        elevation_m=int(settlement.elevation_m) if settlement.elevation_m else None,
        catalog_id=None,
        time_zone=settlement.time_zone,
        keywords=" ".join(keywords),
    )
    population = int(settlement.population)
    is_city = population >= ranking.MIN_CITY_POPULATION
    name_kind = ranking.ROAD_OR_CITY_NAME if is_city else ranking.TOWN_NAME
    translation_kind = ranking.CITY_TRANSLATION if is_city else ranking.TOWN_TRANSLATION
    names = {
        name_kind: [settlement.name],
        translation_kind: settlement.translations.split(NAME_SEPARATOR),
        ranking.OTHER_NAME: settlement.other_names.split(NAME_SEPARATOR),
    }
    prominence = ranking.compute_prominence(population)
    return IndexEntry(place, prominence, ranking.build_search_keys(names))
