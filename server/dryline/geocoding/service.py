from dryline.geocoding.coordinates import parse_coordinates
from dryline.geocoding.place_index import PlaceIndex
from dryline.geocoding.schemas import Place


def geocode_query(*, place_index: PlaceIndex, query: str) -> list[Place]:
    """Return the places that `query` names, or the one point that its coordinates give."""
    if point := parse_coordinates(query):
        nearest_place = place_index.find_nearest_place(lat=point.lat, lon=point.lon)
        # The nearest place can be far higher or lower, and its catalogue ID would make the app
        # save that road instead of the point.
        changes = {"lat": point.lat, "lon": point.lon, "elevation_m": None, "catalog_id": None}
        return [nearest_place.model_copy(update=changes)]

    places = place_index.search_by_name(query)
    name, _, qualifier = query.partition(",")
    if not places and qualifier:
        # The index knows no provinces or valleys, so "Bormio, Sondrio" is retried as "Bormio".
        return place_index.search_by_name(name)
    return places
