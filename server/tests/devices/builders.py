"""Valid request bodies for the /devices routes, and a client that acts as one device."""

from uuid import uuid4

DEVICE_ID = "6f1d3a52-8c0b-4e7a-9b34-2d5e7f90a1c3"
DESTINATION_ID = "0b7e4c19-52af-4d86-a3e1-9c6f8d2b7a40"
PUSH_TOKEN = "c2VjcmV0LXB1c2gtdG9rZW4"


def build_device_body(**overrides):
    return {
        "pushToken": PUSH_TOKEN,
        "platform": "ios",
        "alertThreshold": 85,
        "quietStart": "22:00",
        "quietEnd": "07:00",
        "ridingStyle": "touring",
        "timeZone": "Europe/Rome",
        "language": "en",
    } | overrides


def build_destination_body(**overrides):
    return {
        "name": "Stelvio Pass",
        "lat": 46.5286,
        "lon": 10.4531,
        "catalogId": "stelvio-pass",
        "elevationM": 2758,
        "bearingDeg": None,
        "shaded": False,
        "alertsOn": True,
    } | overrides


class DeviceClient:
    def __init__(self, client, device_id=None):
        self.client = client
        self.id = device_id or str(uuid4())

    def register(self, **overrides):
        return self.send_request("PUT", json=build_device_body(**overrides))

    def unregister(self):
        return self.send_request("DELETE")

    def put_destination(self, destination_id=DESTINATION_ID, **overrides):
        body = build_destination_body(**overrides)
        return self.send_request("PUT", f"/destinations/{destination_id}", json=body)

    def delete_destination(self, destination_id=DESTINATION_ID):
        return self.send_request("DELETE", f"/destinations/{destination_id}")

    def send_request(self, method, subpath="", **options):
        headers = {"X-Device-Id": self.id, "Content-Type": "application/json"}
        return self.client.request(
            method, f"/devices/{self.id}{subpath}", headers=headers, **options
        )
