import pytest
from hypothesis import given
from hypothesis import strategies as st

from dryline.errors import CoordinatesOutOfRangeError
from dryline.geocoding.coordinates import parse_coordinates


@pytest.mark.parametrize(
    "query",
    [
        "46.53, 10.45",
        "46.53,10.45",
        "46.53 10.45",
        "46,53; 10,45",
        "46,53, 10,45",
        "46,53,10,45",
        " (+46.53,\t+10.45) ",
        "46.53° N, 10.45° E",
        "46,53° n 10,45° o",
        "46.53 N 10.45",
        "N46.53 E10.45",
        "10.45E 46.53N",
        "N 46° 31.8 E 010° 27",
        "46°31'48.0\"N 10°27'00.0\"E",
        "46° 31\N{PRIME} 48\N{DOUBLE PRIME} N, 10° 27\N{PRIME} 0\N{DOUBLE PRIME} O",
    ],
)
def test_parses_each_notation(query):
    assert parse_coordinates(query) == pytest.approx((46.53, 10.45))


@pytest.mark.parametrize("query", ["-33.9, -70.1", "−33.9, −70.1", "33.9 S 70.1 W", "S33.9 W70.1"])
def test_south_and_west_are_negative(query):
    assert parse_coordinates(query) == (-33.9, -70.1)


@pytest.mark.parametrize(
    "query",
    ["", "Bormio", "46.53", "46.53,", "N 260", "1 2 3", "nan, inf", "46N 10S", "46°61' N 10° E"],
)
def test_other_text_is_not_a_point(query):
    assert parse_coordinates(query) is None


@pytest.mark.parametrize(
    "query", ["46,53", "46,5286", "-33,9", "46,53°", "N46,53", "46,53;", "46°31,7", "N 46° 31.716"]
)
def test_one_angle_is_not_a_point(query):
    assert parse_coordinates(query) is None


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("46,5286,10", (46.5286, 10)),
        ("46,53° 10,45", (46.53, 10.45)),
        ("46, 10", (46, 10)),
        ("46,-10", (46, -10)),
        ("46,10.45", (46, 10.45)),
        ("46.53,10", (46.53, 10)),
    ],
)
def test_distinguishes_a_decimal_comma_from_a_separator(query, expected):
    assert parse_coordinates(query) == expected


@pytest.mark.parametrize("query", ["90.01, 0", "-91, 0", "0, 180.01", "0 181W", f"{'9' * 90}, 0"])
def test_refuses_a_point_outside_the_range(query):
    with pytest.raises(CoordinatesOutOfRangeError):
        parse_coordinates(query)


@given(
    lat=st.decimals(-90, 90, places=5),
    lon=st.decimals(-180, 180, places=5),
    separator=st.sampled_from([",", ", ", " ", ";", "; ", " / "]),
    decimal_mark=st.sampled_from(".,"),
)
def test_any_formatted_point_parses_to_itself(lat, lon, separator, decimal_mark):
    query = f"{lat:.5f}{separator}{lon:.5f}".replace(".", decimal_mark)

    assert parse_coordinates(query) == (float(lat), float(lon))
