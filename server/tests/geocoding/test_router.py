import pytest

STELVIO_PASS = {
    "name": "Stelvio Pass",
    "region": "Lombardy",
    "lat": 46.5286,
    "lon": 10.4531,
    "country": "IT",
    "elevationM": 2758,
    "catalogId": "stelvio-pass",
}


@pytest.fixture
def geocode(client):
    return lambda query: client.get("/geocode", params={"q": query})


def test_a_road_has_its_catalog_id(geocode):
    assert geocode("Stilfser Joch").json() == [STELVIO_PASS]


def test_a_settlement_has_no_catalog_id(geocode):
    assert geocode("Bormio").json() == [
        {
            "name": "Bormio",
            "region": "Lombardy",
            "lat": 46.4672,
            "lon": 10.3701,
            "country": "IT",
            "elevationM": 1225,
            "catalogId": None,
        }
    ]


def test_returns_at_most_ten_places(geocode):
    assert len(geocode("sa").json()) == 10


def test_an_unknown_name_gives_an_empty_list(geocode):
    assert geocode("qqqzzz").json() == []


def test_an_unknown_qualifier_after_a_comma_is_ignored(geocode):
    assert geocode("Bormio, Sondrio").json() == geocode("Bormio").json()


def test_coordinates_take_the_nearest_name_but_not_its_elevation_or_catalog_id(geocode):
    point = {"lat": 46.53, "lon": 10.45, "elevationM": None, "catalogId": None}

    assert geocode("46,53; 10,45").json() == [STELVIO_PASS | point]


def test_out_of_range_coordinates_are_refused_with_the_range(geocode):
    response = geocode("146.53, 10.45")

    assert response.status_code == 422
    assert response.json()["code"] == "coordinates_out_of_range"
    assert "between -90 and 90" in response.json()["message"]


def test_accepts_a_query_of_100_characters(geocode):
    assert geocode("a " * 50).status_code == 200


def test_a_longer_query_is_refused_with_the_limit(geocode):
    response = geocode("a" * 101)

    assert response.status_code == 422
    assert response.json()["field"] == "q"
    assert "100 characters" in response.json()["message"]
