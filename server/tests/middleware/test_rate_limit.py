from unittest.mock import Mock

import pytest
from fastapi import Response
from fastapi.testclient import TestClient

from dryline.app import create_app
from dryline.middleware import rate_limit
from dryline.middleware.rate_limit import RateLimitMiddleware
from dryline.settings import Settings


def build_limited_app(clock=lambda: 0):
    return RateLimitMiddleware(Response(), requests_per_minute=1, clock=clock)


def send_request(app, *, address="192.0.2.1", path="/unknown"):
    return TestClient(app, client=(address, 50000)).get(path)


@pytest.mark.parametrize(
    ("requests_per_minute", "expected_statuses"), [(2, [404, 404, 429]), (0, [404, 404, 404])]
)
def test_limit_follows_the_setting(forecast_store, requests_per_minute, expected_statuses):
    app = create_app(Settings(rate_limit_per_minute=requests_per_minute), forecast_store, None)

    assert [send_request(app).status_code for _ in range(3)] == expected_statuses


def test_rejection_names_the_limit_and_the_time_to_wait():
    app = build_limited_app(clock=Mock(side_effect=[100, 117.5]))
    send_request(app)

    response = send_request(app)

    assert response.headers["Retry-After"] == "43"
    assert "at most 1 " in response.json()["message"]


def test_requests_are_accepted_again_after_a_minute():
    app = build_limited_app(clock=Mock(side_effect=[0, 59.9, 60]))

    assert [send_request(app).status_code for _ in range(3)] == [200, 429, 200]


def test_each_address_has_its_own_count():
    app = build_limited_app()
    send_request(app, address="192.0.2.1")

    assert send_request(app, address="192.0.2.2").status_code == 200


def test_health_is_never_limited():
    app = build_limited_app()
    send_request(app)

    assert send_request(app, path="/health").status_code == 200


def test_least_recent_address_is_evicted_to_bound_memory(monkeypatch):
    monkeypatch.setattr(rate_limit, "MAX_TRACKED_ADDRESSES", 2)
    app = build_limited_app()
    for address in ("192.0.2.1", "192.0.2.2", "192.0.2.3"):
        send_request(app, address=address)

    assert send_request(app, address="192.0.2.1").status_code == 200
