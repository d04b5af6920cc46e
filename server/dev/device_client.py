"""Acts as one device on the /devices routes, for tests, checks and benchmarks."""

import json
from collections.abc import Iterable
from uuid import uuid4

import httpx

DEVICE_ID = "6f1d3a52-8c0b-4e7a-9b34-2d5e7f90a1c3"
DESTINATION_ID = "0b7e4c19-52af-4d86-a3e1-9c6f8d2b7a40"
PUSH_TOKEN = "example-push-token"


def build_device_body(**overrides: object) -> dict[str, object]:
    return {
        "pushToken": PUSH_TOKEN,
        "platform": "ios",
        "alertThreshold": 85,
        "quietStart": "22:00",
        "quietEnd": "07:00",
        "ridingStyle": "touring",
        "timeZone": "Europe/Rome",
        "language": "en",
        **overrides,
    }


def build_destination_body(**overrides: object) -> dict[str, object]:
    return {
        "name": "Stelvio Pass",
        "lat": 46.5286,
        "lon": 10.4531,
        "catalogId": "stelvio-pass",
        "elevationM": 2758,
        "bearingDeg": None,
        "shaded": False,
        "alertsOn": True,
        **overrides,
    }


class DeviceClient:
    def __init__(self, client: httpx.Client, device_id: str | None = None) -> None:
        self._client = client
        self.id = device_id or str(uuid4())

    def register(self, **overrides: object) -> httpx.Response:
        return self.send_request("PUT", content=json.dumps(build_device_body(**overrides)))

    def unregister(self) -> httpx.Response:
        return self.send_request("DELETE")

    def put_destination(
        self, destination_id: str = DESTINATION_ID, **overrides: object
    ) -> httpx.Response:
        content = json.dumps(build_destination_body(**overrides))
        return self.send_request("PUT", f"/destinations/{destination_id}", content=content)

    def delete_destination(self, destination_id: str = DESTINATION_ID) -> httpx.Response:
        return self.send_request("DELETE", f"/destinations/{destination_id}")

    def send_request(
        self, method: str, subpath: str = "", *, content: str | bytes | Iterable[bytes] = b""
    ) -> httpx.Response:
        headers = {"X-Device-Id": self.id, "Content-Type": "application/json"}
        path = f"/devices/{self.id}{subpath}"
        return self._client.request(method, path, headers=headers, content=content)
