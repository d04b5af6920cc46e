from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import insert

from dev.device_client import DeviceClient, build_destination_body
from dryline.database import begin_write
from dryline.devices.models import Destination
from dryline.devices.schemas import DestinationBody


@pytest.fixture
def device_one_below_limit(device, session_factory):
    columns = DestinationBody(**build_destination_body()).model_dump(by_alias=False)
    rows = [columns | {"device_id": device.id, "id": str(uuid4())} for _ in range(999)]
    with begin_write(session_factory) as session:
        session.execute(insert(Destination), rows)
    return device


def test_destination_is_returned_as_stored(device):
    response = device.put_destination(name="  Vršič 🏍 ", bearingDeg=0)

    assert response.status_code == 200
    assert response.json() == build_destination_body(name="Vršič 🏍", bearingDeg=0)


def test_second_put_replaces_the_destination(device, load_rows):
    device.put_destination(bearingDeg=80)

    device.put_destination(name="North ramp", bearingDeg=None)

    (stored,) = load_rows(Destination)
    assert (stored.name, stored.bearing_deg) == ("North ramp", None)


def test_destination_of_an_unknown_device_is_rejected(client):
    response = DeviceClient(client).put_destination()

    assert (response.status_code, response.json()["code"]) == (404, "device_not_found")


def test_device_cannot_change_the_destination_of_another(client, device, load_rows):
    device.put_destination(name="Original")
    other_device = DeviceClient(client)
    other_device.register()

    other_device.put_destination(name="Same ID")
    other_device.delete_destination()

    assert [row.name for row in load_rows(Destination)] == ["Original"]


@pytest.mark.parametrize(
    ("field", "value", "expected_limit"),
    [
        ("bearingDeg", -1, "0"),
        ("bearingDeg", 360, "359"),
        ("elevationM", 9001, "9000"),
        ("lat", 90.01, "90"),
        ("lon", -180.01, "-180"),
        ("name", "   ", "1 character"),
        ("name", "x" * 61, "60 characters"),
        ("shaded", "yes", "boolean"),
    ],
)
def test_invalid_destination_field_is_named_with_its_limit(device, field, value, expected_limit):
    error = device.put_destination(**{field: value}).json()

    assert (error["code"], error["field"]) == ("invalid_request", field)
    assert expected_limit in error["message"]


def test_values_at_their_limits_are_accepted(device):
    response = device.put_destination(name="🏍" * 60, lat=-90, lon=180, bearingDeg=359)

    assert response.status_code == 200


def test_concurrent_additions_stop_at_the_limit(device_one_below_limit):
    with ThreadPoolExecutor(8) as executor:
        destination_ids = [uuid4() for _ in range(8)]
        responses = executor.map(device_one_below_limit.put_destination, destination_ids)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_limit_error_names_the_limit(device_one_below_limit):
    device_one_below_limit.put_destination()

    assert "1000" in device_one_below_limit.put_destination(uuid4()).json()["message"]


def test_device_at_the_limit_can_still_edit(device_one_below_limit):
    device_one_below_limit.put_destination()

    assert device_one_below_limit.put_destination(name="Renamed").status_code == 200


def test_deleting_a_destination_is_idempotent(device, load_rows):
    device.put_destination()

    statuses = [device.delete_destination().status_code for _ in range(2)]

    assert (statuses, load_rows(Destination)) == ([204, 204], [])
