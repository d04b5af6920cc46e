from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from dev.device_client import DeviceClient
from dryline.devices.models import Destination, Device

MULTI_PAGE_PUSH_TOKEN = "x" * 4096


def limit_database_pages(app, page_count):
    """Past `page_count`, SQLite fails with SQLITE_FULL, as it does on a full disk."""

    @event.listens_for(app.state.session_factory, "after_begin")
    def apply_limit(_session, _transaction, connection):
        connection.exec_driver_sql(f"PRAGMA max_page_count = {page_count}").close()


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


def test_full_disk_is_reported_and_loses_nothing(app, client, device, load_rows):
    device.put_destination(uuid4())
    limit_database_pages(app, 1)

    response = DeviceClient(client).register(pushToken=MULTI_PAGE_PUSH_TOKEN)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (len(load_rows(Device)), len(load_rows(Destination))) == (1, 1)


def test_writes_resume_once_the_disk_has_space(app, device):
    limit_database_pages(app, 1)
    device.register(pushToken=MULTI_PAGE_PUSH_TOKEN)

    limit_database_pages(app, 1000)

    assert device.register(pushToken=MULTI_PAGE_PUSH_TOKEN).status_code == 200


def test_openapi_describes_every_error_with_the_error_body(app):
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in app.openapi()["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert error_schemas == {"#/components/schemas/ErrorBody"}
