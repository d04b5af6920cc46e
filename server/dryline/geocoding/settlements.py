"""The format of the bundled GeoNames extract, which scripts/build_place_index.py writes."""

import csv
import gzip
import io
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import NamedTuple

SETTLEMENTS_PATH = Path(__file__).with_name("settlements.tsv.gz")
NAME_SEPARATOR = ","


class SettlementRow(NamedTuple):
    """One TSV row. An unknown value is an empty string."""

    name: str
    translations: str
    other_names: str
    region: str
    region_code: str
    country: str
    lat: str
    lon: str
    elevation_m: str
    population: str
    time_zone: str


def read_settlements(path: Path) -> Iterator[SettlementRow]:
    with gzip.open(path, "rt", encoding="utf-8", newline="") as file:
        yield from map(SettlementRow._make, csv.reader(file, csv.excel_tab))


def write_settlements(path: Path, rows: Iterable[SettlementRow]) -> None:
    buffer = io.StringIO()
    csv.writer(buffer, csv.excel_tab, lineterminator="\n").writerows(rows)
    # A fixed mtime makes the output reproducible.
    path.write_bytes(gzip.compress(buffer.getvalue().encode(), mtime=0))
