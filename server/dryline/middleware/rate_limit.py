"""A fixed-window rate limit for each client address."""

import math
import time
from collections.abc import Callable
from dataclasses import dataclass

from cachetools import LRUCache
from starlette.types import ASGIApp, Receive, Scope, Send

from dryline.error_responses import build_error_response
from dryline.errors import RateLimitError

WINDOW_SECONDS = 60
MAX_TRACKED_ADDRESSES = 50_000
# The app probes this path for connectivity, and would report a 429 as being offline.
EXEMPT_PATH = "/health"


@dataclass(slots=True)
class _Window:
    end_time: float
    request_count: int = 0


class RateLimitMiddleware:
    """Counts by `scope["client"]`, which uvicorn takes from a header only for trusted proxies."""

    def __init__(
        self, app: ASGIApp, requests_per_minute: int, clock: Callable[[], float] = time.monotonic
    ) -> None:
        self.app = app
        self._requests_per_minute = requests_per_minute
        self._clock = clock
        self._windows: LRUCache[str, _Window] = LRUCache(MAX_TRACKED_ADDRESSES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] == EXEMPT_PATH:
            await self.app(scope, receive, send)
            return

        now = self._clock()
        address, _port = scope["client"]
        window = self._count_request(address, now)
        if window.request_count <= self._requests_per_minute:
            await self.app(scope, receive, send)
            return

        headers = {"Retry-After": str(math.ceil(window.end_time - now))}
        response = build_error_response(RateLimitError(self._requests_per_minute), headers)
        await response(scope, receive, send)

    def _count_request(self, address: str, now: float) -> _Window:
        window = self._windows.get(address)
        if window is None or window.end_time <= now:
            window = self._windows[address] = _Window(end_time=now + WINDOW_SECONDS)
        window.request_count += 1
        return window
