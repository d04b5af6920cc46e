from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, time

import pytest

from dev.device_client import (
    DESTINATION_ID,
    DEVICE_ID,
    PUSH_TOKEN,
    DeviceClient,
    build_destination_body,
    build_device_body,
)
from dryline.devices.models import Destination, Device


def test_new_device_is_created(client):
    response = DeviceClient(client).register()

    assert (response.status_code, response.json()) == (201, build_device_body(destinations=[]))


def test_known_device_is_updated(device, load_rows):
    response = device.register(pushToken=None, quietStart="21:30")

    (stored,) = load_rows(Device)
    assert response.status_code == 200
    assert (stored.push_token, stored.quiet_start) == (None, time(21, 30))


def test_updating_a_device_keeps_its_destinations(device, load_rows):
    device.put_destination()

    device.register(ridingStyle="sport")

    assert len(load_rows(Destination)) == 1


def test_response_lists_only_the_destinations_of_the_device(client, device):
    other_device = DeviceClient(client)
    other_device.register()
    other_device.put_destination(name="Gavia Pass")
    device.put_destination()

    response = device.register()

    assert response.json()["destinations"] == [build_destination_body(id=DESTINATION_ID)]


@pytest.mark.parametrize(
    ("new_token", "expected_previous_token"),
    [(PUSH_TOKEN, None), ("other-token", PUSH_TOKEN), (None, PUSH_TOKEN)],
)
def test_push_token_belongs_to_the_device_that_registered_it_last(
    client, device, load_rows, new_token, expected_previous_token
):
    new_device = DeviceClient(client)

    new_device.register(pushToken=new_token)

    tokens = {row.id: row.push_token for row in load_rows(Device)}
    assert tokens == {device.id: expected_previous_token, new_device.id: new_token}


def test_concurrent_registrations_create_the_device_once(client):
    device = DeviceClient(client)

    with ThreadPoolExecutor(8) as executor:
        statuses = executor.map(lambda _: device.register().status_code, range(8))

    assert sorted(statuses) == [200] * 7 + [201]


@pytest.mark.parametrize(
    ("field", "value", "expected_limit"),
    [
        ("alertThreshold", 69, "70"),
        ("alertThreshold", 96, "95"),
        ("alertThreshold", "85", "integer"),
        ("language", "fr", "'en' or 'de'"),
        ("platform", "web", "'ios' or 'android'"),
        ("pushToken", "", "1 character"),
        ("quietEnd", "07:00:30", "HH:mm"),
        ("quietStart", "24:00", "23:59"),
        ("ridingStyle", "enduro", "'touring' or 'sport'"),
        ("timeZone", "Europe", "IANA"),
        ("timeZone", "Mars/Olympus_Mons", "IANA"),
    ],
)
def test_invalid_device_field_is_named_with_its_limit(device, field, value, expected_limit):
    response = device.register(**{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)
    assert expected_limit in response.json()["message"]


def test_device_id_must_be_a_uuid(client):
    response = DeviceClient(client, "1234").register()

    assert (response.status_code, response.json()["field"]) == (422, "deviceId")


@pytest.mark.parametrize("headers", [{}, {"X-Device-Id": DESTINATION_ID}], ids=["absent", "other"])
@pytest.mark.parametrize("subpath", ["", f"/destinations/{DESTINATION_ID}"])
@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_request_without_the_matching_header_is_forbidden(client, method, subpath, headers):
    body = build_device_body() | build_destination_body()

    response = client.request(method, f"/devices/{DEVICE_ID}{subpath}", headers=headers, json=body)

    assert (response.status_code, response.json()["code"]) == (403, "device_id_mismatch")


def test_deleting_a_device_removes_only_its_own_rows(client, device, load_rows):
    other_device = DeviceClient(client)
    other_device.register()
    other_device.put_destination()
    device.put_destination()

    device.unregister()

    assert [row.id for row in load_rows(Device)] == [other_device.id]
    assert [row.device_id for row in load_rows(Destination)] == [other_device.id]


def test_deleting_an_unknown_device_succeeds(client):
    assert DeviceClient(client).unregister().status_code == 204


@pytest.mark.parametrize(
    "send_write",
    [DeviceClient.register, DeviceClient.put_destination, DeviceClient.delete_destination],
)
def test_every_write_updates_last_seen_at(device, load_rows, time_machine, send_write):
    now = datetime(2040, 7, 4, 12, tzinfo=UTC)
    time_machine.move_to(now, tick=False)

    send_write(device)

    assert load_rows(Device)[0].last_seen_at == now
