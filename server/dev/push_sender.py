"""A push sender that records messages instead of sending them."""

from collections.abc import Sequence

from dryline.alerts.push import PushMessage, PushOutcome


class RecordingPushSender:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send_messages(self, messages: Sequence[PushMessage]) -> dict[str, PushOutcome]:
        self.messages.extend(messages)
        return {message.id: PushOutcome.SENT for message in messages}
