"""Read access to the index of settlements and catalogue roads."""

from pathlib import Path
from zoneinfo import ZoneInfo

from sqlalchemy import URL, Double, RowMapping, bindparam, create_engine, select

from dryline.geocoding.geometry import EARTH_RADIUS_KM, compute_unit_vector
from dryline.geocoding.index_builder import ensure_index_file
from dryline.geocoding.name_search import find_place_ids
from dryline.geocoding.schemas import Place
from dryline.geocoding.tables import places
from dryline.time_zones import load_time_zone

# Straight-line distances. The last is the Earth's diameter, which includes every place.
SEARCH_RADII_KM = (5, 20, 100, 500, 1500, 4000, 2 * EARTH_RADIUS_KM)

_dx, _dy, _dz = (places.c[axis] - bindparam(axis) for axis in "xyz")
_squared_distance = _dx * _dx + _dy * _dy + _dz * _dz
_radius = bindparam("radius", type_=Double)
_bounding_box = [
    places.c[axis].between(bindparam(axis) - _radius, bindparam(axis) + _radius) for axis in "xyz"
]
_nearest_id = (
    select(places.c.id)
    # The bounding box lets SQLite scan one latitude band of the position index.
    .where(*_bounding_box, _squared_distance <= _radius * _radius)
    .order_by(_squared_distance)
    .limit(1)
    .scalar_subquery()
)
_SELECT_NEAREST = select(places).where(places.c.id == _nearest_id)
_SELECT_BY_IDS = select(places).where(places.c.id.in_(bindparam("ids")))


class PlaceIndex:
    """Safe to share between threads: each call takes its own pooled connection."""

    def __init__(self, index_path: Path) -> None:
        # The file never changes once built, so "immutable" lets SQLite skip file locking.
        options = {"uri": "true", "mode": "ro", "immutable": "1"}
        url = URL.create("sqlite", database=index_path.resolve().as_uri(), query=options)
        self._engine = create_engine(url, max_overflow=-1, pool_use_lifo=True)

    def search_by_name(self, query: str) -> list[Place]:
        with self._engine.connect() as connection:
            place_ids = find_place_ids(connection, query)
            rows = connection.execute(_SELECT_BY_IDS, {"ids": place_ids}).mappings().all()
        places_by_id = {row["id"]: Place.model_validate(dict(row)) for row in rows}
        return [places_by_id[place_id] for place_id in place_ids]

    def find_nearest_place(self, *, lat: float, lon: float) -> Place:
        return Place.model_validate(dict(self._find_nearest_row(lat=lat, lon=lon)))

    def find_time_zone(self, *, lat: float, lon: float) -> ZoneInfo:
        """Return the time zone of the nearest settlement or catalogue road."""
        return load_time_zone(self._find_nearest_row(lat=lat, lon=lon)["time_zone"])

    def close(self) -> None:
        self._engine.dispose()

    def _find_nearest_row(self, *, lat: float, lon: float) -> RowMapping:
        x, y, z = compute_unit_vector(lat=lat, lon=lon)
        with self._engine.connect() as connection:
            for radius_km in SEARCH_RADII_KM:
                parameters = {"x": x, "y": y, "z": z, "radius": radius_km / EARTH_RADIUS_KM}
                if row := connection.execute(_SELECT_NEAREST, parameters).mappings().first():
                    return row
        raise LookupError(f"The place index has no entry near lat={lat}, lon={lon}")


def open_place_index(data_directory: Path) -> PlaceIndex:
    """Open the index in `data_directory`. The first call builds it, which takes some seconds."""
    return PlaceIndex(ensure_index_file(data_directory))
