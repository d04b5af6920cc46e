"""An access log that holds nothing about the rider.

It replaces uvicorn's, which prints the path (a device ID), the query (coordinates and search
text) and the client address.
"""

import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("dryline.access")


class AccessLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        # An unhandled exception passes through here before its response is sent.
        status = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            route_template = scope["route"].path if "route" in scope else "-"
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.1f ms", scope["method"], route_template, status, duration_ms)
