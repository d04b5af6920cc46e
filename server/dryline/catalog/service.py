"""The bundled road catalogue. `npm run codegen` copies roads.json into the app."""

from datetime import date
from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from dryline.schemas import ApiModel, Latitude, Longitude

ROADS_PATH = Path(__file__).with_name("roads.json")


class CatalogRoad(ApiModel):
    id: str
    name: str
    aliases: tuple[str, ...]
    country: str
    border_country: str | None
    region: str
    lat: Latitude
    lon: Longitude
    elevation_m: int
    time_zone: str
    bearing_deg: int | None
    shaded: bool
    closed_from_month: int | None
    closed_through_month: int | None
    webcam_url: str | None


@cache
def load_roads() -> tuple[CatalogRoad, ...]:
    return TypeAdapter(tuple[CatalogRoad, ...]).validate_json(ROADS_PATH.read_bytes())


@cache
def _index_roads_by_id() -> dict[str, CatalogRoad]:
    return {road.id: road for road in load_roads()}


def find_road(catalog_id: str) -> CatalogRoad | None:
    return _index_roads_by_id().get(catalog_id)


def is_usually_closed(road: CatalogRoad, ride_date: date) -> bool:
    """Return whether `ride_date` is in the road's closure months, which can span the new year."""
    first_month, last_month = road.closed_from_month, road.closed_through_month
    if first_month is None or last_month is None:
        return False
    if first_month <= last_month:
        return first_month <= ride_date.month <= last_month
    return ride_date.month >= first_month or ride_date.month <= last_month
