import pytest
from fastapi.testclient import TestClient

from dev.device_client import DeviceClient
from dryline.devices.models import Destination, Device
from tests.full_disk import simulate_full_disk

MULTI_PAGE_PUSH_TOKEN = "x" * 4096


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("GET", "/unknown", 404, "route_not_found"),
        ("POST", "/health", 405, "method_not_allowed"),
        ("GET", "/forecast?lat=91&lon=0", 422, "invalid_request"),
    ],
)
def test_framework_errors_use_the_error_body(client, method, path, expected_status, expected_code):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json().keys() == {"code", "message", "field"}


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'"\xff"', b"[" * 10_000, b"9" * 10_000],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested", "huge integer"],
)
def test_body_that_is_not_a_json_object_is_rejected(device, content):
    response = device.send_request("PUT", content=content)

    assert response.status_code == 422
    assert "JSON object" in response.json()["message"]


def test_validation_error_does_not_echo_the_value(device):
    assert "secret" not in device.register(pushToken="secret" * 1000).text


def test_unexpected_exception_does_not_reach_the_response(app):
    @app.get("/failing")
    def raise_error():
        raise RuntimeError("secret")

    response = TestClient(app, raise_server_exceptions=False).get("/failing")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "secret" not in response.text


class TestWriteOnAFullDisk:
    @pytest.fixture(autouse=True)
    def response(self, app, client, device):
        device.put_destination()
        with simulate_full_disk(app.state.session_factory):
            return DeviceClient(client).register(pushToken=MULTI_PAGE_PUSH_TOKEN)

    def test_gives_503(self, response):
        assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")

    def test_leaves_the_stored_rows_unchanged(self, load_rows):
        assert (len(load_rows(Device)), len(load_rows(Destination))) == (1, 1)

    def test_succeeds_once_the_disk_has_space(self, client):
        assert DeviceClient(client).register(pushToken=MULTI_PAGE_PUSH_TOKEN).status_code == 201


def test_openapi_describes_every_error_with_the_error_body(app):
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in app.openapi()["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert error_schemas == {"#/components/schemas/ErrorBody"}
