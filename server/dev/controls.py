"""The adjustable state of the dev server: forecast scenario, delay, failure and clock."""

import asyncio
from contextlib import ExitStack
from typing import Annotated

import time_machine
from pydantic import AwareDatetime, Field, computed_field
from starlette.types import ASGIApp, Receive, Scope, Send

from dev.forecast_store import FakeForecastStore
from dev.scenarios import Scenario
from dryline.error_responses import build_error_response
from dryline.errors import InternalError
from dryline.schemas import ApiModel

FAULT_EXEMPT_PATH_PREFIXES = ("/dev/", "/health")


class DevState(ApiModel, extra="forbid"):
    scenario: Scenario = Scenario.VARIED
    delay_ms: Annotated[int, Field(ge=0, le=60_000)] = 0
    is_failing: bool = False
    now: AwareDatetime | None = Field(
        default=None, description="The instant from which the clock ticks; null for the real clock."
    )

    @computed_field(alias="scenarios")
    def list_scenarios(self) -> list[Scenario]:
        return list(Scenario)


class DevControls:
    def __init__(self) -> None:
        self.state = DevState()
        self.forecast_store = FakeForecastStore()
        self._clock_override = ExitStack()

    def apply_changes(self, changes: DevState) -> None:
        """Apply the fields that `changes` sets explicitly, and keep the others."""
        values = {name: getattr(changes, name) for name in changes.model_fields_set}
        self.state = self.state.model_copy(update=values)
        self.forecast_store.scenario = self.state.scenario
        if "now" in values:
            self._clock_override.close()
            if changes.now is not None:
                self._clock_override.enter_context(time_machine.travel(changes.now.timestamp()))

    def reset_state(self) -> None:
        self.state = DevState()
        self.forecast_store.scenario = self.state.scenario
        self._clock_override.close()


class FaultInjectionMiddleware:
    def __init__(self, app: ASGIApp, controls: DevControls) -> None:
        self.app = app
        self._controls = controls

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"].startswith(FAULT_EXEMPT_PATH_PREFIXES):
            await self.app(scope, receive, send)
            return

        state = self._controls.state
        await asyncio.sleep(state.delay_ms / 1000)
        responder = build_error_response(InternalError()) if state.is_failing else self.app
        await responder(scope, receive, send)
