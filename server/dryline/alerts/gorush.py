"""The push sender for the operator's gorush gateway (https://github.com/appleboy/gorush)."""

import logging
from collections import Counter
from collections.abc import Sequence

import httpx
from pydantic import BaseModel, ValidationError

from dryline.alerts.batches import split_into_batches
from dryline.alerts.push import PushMessage, PushOutcome, PushSender
from dryline.settings import Settings

MAX_NOTIFICATIONS_PER_REQUEST = 100
REQUEST_TIMEOUT_SECONDS = 20.0
PLATFORM_CODES = {"ios": 1, "android": 2}
# The error texts of APNs and FCM for a token whose app was uninstalled.
UNREGISTERED_TOKEN_ERRORS = ("Unregistered", "Requested entity was not found")

logger = logging.getLogger(__name__)


class GorushFailure(BaseModel):
    notif_id: str
    error: str


class GorushResponse(BaseModel):
    """gorush answers 200 even when a push fails. With `core.sync: true`, `logs` lists failures."""

    counts: int
    logs: list[GorushFailure]


class GatewayError(Exception):
    """A whole request failed. The message is safe to log: it has no URL and no response body."""


class GorushPushSender:
    def __init__(
        self,
        *,
        gateway_url: str,
        ios_bundle_id: str,
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
    ) -> None:
        # Without idle connections, the client holds nothing that needs closing.
        self._client = httpx.Client(
            base_url=gateway_url,
            timeout=timeout_seconds,
            limits=httpx.Limits(max_keepalive_connections=0),
        )
        self._ios_bundle_id = ios_bundle_id

    def send_messages(self, messages: Sequence[PushMessage]) -> dict[str, PushOutcome]:
        outcomes = {message.id: PushOutcome.FAILED for message in messages}
        # A disabled platform shows only as a lower `counts`, so a request has a single platform.
        for platform in PLATFORM_CODES:
            platform_messages = [message for message in messages if message.platform == platform]
            for batch in split_into_batches(platform_messages, MAX_NOTIFICATIONS_PER_REQUEST):
                try:
                    outcomes |= _classify_outcomes(batch, self._post_batch(batch))
                except GatewayError as error:
                    logger.warning("%d %s pushes failed: %s", len(batch), platform, error)
        return outcomes

    def _post_batch(self, messages: Sequence[PushMessage]) -> list[GorushFailure]:
        notifications = [self._build_notification(message) for message in messages]
        try:
            response = self._client.post("/api/push", json={"notifications": notifications})
            body = GorushResponse.model_validate_json(response.raise_for_status().content)
        except httpx.HTTPStatusError as error:
            raise GatewayError(f"gateway returned HTTP {error.response.status_code}") from error
        except httpx.RequestError as error:
            raise GatewayError(f"gateway request raised {error!r}") from error
        except ValidationError as error:
            raise GatewayError("gateway response is not a gorush push response") from error
        if body.counts < len(messages):
            raise GatewayError(
                f"gateway accepted {body.counts}; check that the platform is enabled"
            )
        return body.logs

    def _build_notification(self, message: PushMessage) -> dict[str, object]:
        notification: dict[str, object] = {
            "notif_id": message.id,
            "tokens": [message.token],
            "platform": PLATFORM_CODES[message.platform],
            "title": message.title,
            "message": message.body,
            "data": message.data,
            "sound": "default",
        }
        if message.platform == "ios":
            return notification | {"topic": self._ios_bundle_id, "collapse_id": message.id}
        # No `topic` here: FCM would broadcast the notification to that topic's subscribers.
        return notification | {"android": {"notification": {"tag": message.id}}}


def _classify_outcomes(
    messages: Sequence[PushMessage], failures: Sequence[GorushFailure]
) -> dict[str, PushOutcome]:
    errors_by_id = {failure.notif_id: failure.error for failure in failures}
    error_counts: Counter[str] = Counter()
    outcomes = {}
    for message in messages:
        error = errors_by_id.get(message.id)
        if error is None:
            outcomes[message.id] = PushOutcome.SENT
        elif any(text in error for text in UNREGISTERED_TOKEN_ERRORS):
            outcomes[message.id] = PushOutcome.UNREGISTERED
        else:
            outcomes[message.id] = PushOutcome.FAILED
            # A network error quotes the APNs URL, which ends with the token.
            error_counts[error.replace(message.token, "[token]")] += 1
    for error, push_count in error_counts.items():
        logger.warning("%d pushes failed at the gateway: %s", push_count, error)
    return outcomes


def create_push_sender(settings: Settings) -> PushSender | None:
    if settings.push_gateway_url is None:
        logger.warning("DRYLINE_PUSH_GATEWAY_URL is not set: alerts stay pending and none is sent")
        return None
    return GorushPushSender(
        gateway_url=str(settings.push_gateway_url), ios_bundle_id=settings.ios_bundle_id
    )
