"""No input makes a route fail with a server error."""

import json
from itertools import product
from urllib.parse import quote, urlencode

import hypothesis
import pytest
from hypothesis import HealthCheck, given
from hypothesis import strategies as st

from dev.device_client import DESTINATION_ID, build_destination_body, build_device_body
from tests.eccodes import requires_eccodes

DESTINATION_SUBPATH = f"/destinations/{DESTINATION_ID}"
EDGE_NUMBERS = [float("nan"), float("inf"), 1e308, 10**400, 2**63, -0.0, 5e-324, 90, -90, 180, -180]
EDGE_STRINGS = ["", " ", "\0", "a\0b", "\ud800", "🏍", "%", "'\"*", "Mars/Olympus_Mons", "90, 180"]

strings = st.sampled_from(EDGE_STRINGS) | st.text(st.characters(), max_size=120)
numbers = st.sampled_from(EDGE_NUMBERS) | st.floats(-180, 180) | st.floats() | st.integers()
scalars = st.none() | st.booleans() | numbers | strings
json_values = (
    scalars | st.lists(scalars, max_size=2) | st.dictionaries(strings, scalars, max_size=2)
)

# Examples share one app on purpose: none may break it for the next.
share_fixtures = hypothesis.settings(suppress_health_check=[HealthCheck.function_scoped_fixture])

for_each_put_route = pytest.mark.parametrize(
    ("subpath", "valid_body"),
    [("", build_device_body()), (DESTINATION_SUBPATH, build_destination_body())],
    ids=["device", "destination"],
)


def send_query(client, path, parameters):
    return client.get(f"{path}?{urlencode(parameters, errors='surrogatepass')}")


def assert_accepted_or_rejected(response):
    assert response.status_code < 500
    if response.is_client_error:
        assert response.json().keys() == {"code", "message", "field"}


@share_fixtures
@given(
    st.fixed_dictionaries(
        {"lat": numbers | strings, "lon": numbers}, optional={"elevationM": numbers | strings}
    )
)
def test_forecast_handles_any_query(client, parameters):
    assert_accepted_or_rejected(send_query(client, "/forecast", parameters))


@requires_eccodes
@pytest.mark.usefixtures("current_global_run")
@share_fixtures
@given(
    lat=st.sampled_from([-90, 90]) | st.floats(-90, 90),
    lon=st.sampled_from([-180, 180]) | st.floats(-180, 180),
    elevation_m=st.integers(-500, 9000),
)
def test_global_grid_serves_every_valid_point(client, lat, lon, elevation_m):
    response = send_query(client, "/forecast", {"lat": lat, "lon": lon, "elevationM": elevation_m})

    assert response.status_code == 200


@share_fixtures
@given(strings | st.builds("{}, {}".format, numbers, numbers))
def test_geocode_handles_any_query(client, query):
    assert_accepted_or_rejected(send_query(client, "/geocode", {"q": query}))


@share_fixtures
@given(st.dictionaries(strings, strings, max_size=2))
def test_health_ignores_any_query(client, parameters):
    assert send_query(client, "/health", parameters).status_code == 200


@for_each_put_route
def test_put_handles_every_edge_value_in_every_field(device, subpath, valid_body):
    for field, value in product(valid_body, EDGE_NUMBERS + EDGE_STRINGS):
        content = json.dumps(valid_body | {field: value})

        assert_accepted_or_rejected(device.send_request("PUT", subpath, content=content))


@for_each_put_route
@share_fixtures
@given(data=st.data())
def test_put_handles_any_field_values(device, subpath, valid_body, data):
    fields = st.sampled_from(list(valid_body)) | strings
    content = json.dumps(valid_body | data.draw(st.dictionaries(fields, json_values, max_size=2)))

    assert_accepted_or_rejected(device.send_request("PUT", subpath, content=content))


@share_fixtures
@given(
    subpath=st.sampled_from(["", DESTINATION_SUBPATH]),
    content=st.binary() | json_values.map(json.dumps),
)
def test_put_handles_any_body(device, subpath, content):
    assert_accepted_or_rejected(device.send_request("PUT", subpath, content=content))


@share_fixtures
@given(
    method=st.sampled_from(["PUT", "DELETE"]),
    ids=st.lists(strings | st.uuids().map(str), min_size=1, max_size=2),
)
def test_device_routes_handle_any_ids(client, method, ids):
    encoded_ids = [quote(value, safe="", errors="surrogatepass") for value in ids]

    response = client.request(
        method,
        "/devices/" + "/destinations/".join(encoded_ids),
        headers={"X-Device-Id": encoded_ids[0]},
        json=build_device_body() | build_destination_body(),
    )

    assert_accepted_or_rejected(response)
