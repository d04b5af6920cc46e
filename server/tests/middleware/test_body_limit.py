import asyncio
import json
from unittest.mock import AsyncMock

import pytest

from dev.device_client import build_device_body
from dryline.middleware.body_limit import BodyLimitMiddleware


def build_padded_body(byte_count):
    return json.dumps(build_device_body()).encode().ljust(byte_count)


def test_body_at_the_limit_is_accepted(device):
    assert device.send_request("PUT", content=build_padded_body(16384)).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_the_limit_is_rejected(device, is_chunked):
    body = build_padded_body(16385)

    response = device.send_request("PUT", content=iter([body]) if is_chunked else body)

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": "The request body must be at most 16384 bytes.",
        "field": None,
    }


def test_excessive_content_length_is_rejected_before_the_body_is_read():
    scope = {"type": "http", "headers": [(b"content-length", b"1000000000")]}
    app, receive, send = AsyncMock(), AsyncMock(), AsyncMock()

    asyncio.run(BodyLimitMiddleware(app)(scope, receive, send))

    assert send.await_args_list[0].args[0]["status"] == 413
    receive.assert_not_awaited()
