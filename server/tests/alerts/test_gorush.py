import json

import httpx
import pytest

from dev.device_client import PUSH_TOKEN
from dryline.alerts.gorush import create_push_sender
from dryline.alerts.models import AlertRecord
from dryline.alerts.push import PushMessage, PushOutcome
from dryline.settings import Settings

GATEWAY_URL = "http://gateway.test"


def build_message(message_id="first", platform="ios"):
    return PushMessage(message_id, PUSH_TOKEN, platform, "Title", "Body", {"date": "2026-07-04"})


def parse_notifications(request):
    return json.loads(request.content)["notifications"]


def simulate_gorush(*, get_error=lambda message_id: None, enabled_platforms=(1, 2)):
    def build_response(request):
        message_ids = [
            notification["notif_id"]
            for notification in parse_notifications(request)
            if notification["platform"] in enabled_platforms
        ]
        logs = [
            {"notif_id": message_id, "type": "failed-push", "token": "****", "error": error}
            for message_id in message_ids
            if (error := get_error(message_id))
        ]
        return httpx.Response(200, json={"success": "ok", "counts": len(message_ids), "logs": logs})

    return build_response


@pytest.fixture
def route(respx_mock):
    return respx_mock.post(f"{GATEWAY_URL}/api/push").mock(side_effect=simulate_gorush())


@pytest.fixture
def push_sender(route):
    return create_push_sender(Settings(push_gateway_url=GATEWAY_URL, ios_bundle_id="com.dryline"))


@pytest.mark.parametrize(
    ("platform", "platform_fields"),
    [
        ("ios", {"platform": 1, "topic": "com.dryline", "collapse_id": "first"}),
        ("android", {"platform": 2, "android": {"notification": {"tag": "first"}}}),
    ],
)
def test_notification_has_only_the_fields_of_its_platform(
    push_sender, route, platform, platform_fields
):
    push_sender.send_messages([build_message(platform=platform)])

    assert parse_notifications(route.calls.last.request) == [
        {
            "notif_id": "first",
            "tokens": [PUSH_TOKEN],
            "title": "Title",
            "message": "Body",
            "data": {"date": "2026-07-04"},
            "sound": "default",
            **platform_fields,
        }
    ]


def test_request_has_at_most_100_notifications(push_sender, route):
    push_sender.send_messages([build_message(str(index)) for index in range(201)])

    assert [len(parse_notifications(call.request)) for call in route.calls] == [100, 100, 1]


@pytest.mark.parametrize(
    ("error", "expected_outcome"),
    [
        ("Unregistered", PushOutcome.UNREGISTERED),
        ("Requested entity was not found.", PushOutcome.UNREGISTERED),
        ("BadDeviceToken", PushOutcome.FAILED),
    ],
)
def test_failure_in_logs_applies_to_its_own_message(push_sender, route, error, expected_outcome):
    route.side_effect = simulate_gorush(get_error={"second": error}.get)

    outcomes = push_sender.send_messages([build_message("first"), build_message("second")])

    assert outcomes == {"first": PushOutcome.SENT, "second": expected_outcome}


def test_failure_in_logs_leaves_the_alert_unsent(runner, route, load_rows):
    route.side_effect = simulate_gorush(get_error=lambda message_id: "InternalServerError")

    runner.run_job()

    assert route.call_count == 1
    assert [alert.sent_at for alert in load_rows(AlertRecord)] == [None]


def test_disabled_platform_fails_only_its_own_messages(push_sender, route):
    route.side_effect = simulate_gorush(enabled_platforms=[1])

    outcomes = push_sender.send_messages([build_message(), build_message("second", "android")])

    assert outcomes == {"first": PushOutcome.SENT, "second": PushOutcome.FAILED}


@pytest.mark.parametrize(
    "failure",
    [httpx.ConnectError, httpx.Response(502), httpx.Response(200, html="<p>Welcome</p>")],
    ids=["connection error", "HTTP 502", "HTML body"],
)
def test_failed_request_does_not_stop_the_next(push_sender, route, failure):
    route.side_effect = [failure, httpx.Response(200, json={"counts": 1, "logs": []})]

    outcomes = push_sender.send_messages([build_message(), build_message("second", "android")])

    assert outcomes == {"first": PushOutcome.FAILED, "second": PushOutcome.SENT}


def test_token_in_an_error_text_is_not_logged(push_sender, route, caplog):
    route.side_effect = simulate_gorush(get_error={"first": f"Post /3/device/{PUSH_TOKEN}"}.get)

    push_sender.send_messages([build_message()])

    assert "/3/device/[token]" in caplog.text
    assert PUSH_TOKEN not in caplog.text


def test_without_a_gateway_url_there_is_no_sender():
    assert create_push_sender(Settings(push_gateway_url=None)) is None


def test_missing_gateway_url_is_logged(caplog):
    create_push_sender(Settings(push_gateway_url=None))

    assert "DRYLINE_PUSH_GATEWAY_URL is not set" in caplog.text
