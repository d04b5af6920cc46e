"""The request body limit."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dryline.error_responses import build_error_response
from dryline.errors import BodyTooLargeError
from dryline.limits import MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Rejects an excessive Content-Length, and leaves chunked bodies to Starlette's limit.

    Starlette answers the first case in plain text, bypassing the exception handlers.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and _get_content_length(scope) > MAX_BODY_BYTES:
            await build_error_response(BodyTooLargeError())(scope, receive, send)
        else:
            await self.app(scope, receive, send)


def _get_content_length(scope: Scope) -> int:
    # uvicorn has already rejected a value that is not an integer.
    return int(Headers(scope=scope).get("content-length", 0))
