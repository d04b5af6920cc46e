"""The /dev routes, used by the app's dev actions and by its tests."""

from datetime import UTC, datetime

from fastapi import APIRouter, Request
from sqlalchemy import delete, select

from dev.controls import DevControls, DevState
from dryline.alerts import jobs
from dryline.database import begin_write
from dryline.devices.models import Device
from dryline.devices.schemas import StoredDevice
from dryline.schemas import ApiModel

router = APIRouter(prefix="/dev", tags=["dev"])


class RecordedPush(ApiModel, from_attributes=True):
    token: str
    title: str
    body: str
    data: dict[str, str]


class ListedDevice(StoredDevice):
    id: str


@router.get("/state")
async def get_state(request: Request) -> DevState:
    controls: DevControls = request.app.state.dev_controls
    return controls.state


@router.patch("/state")
async def update_state(request: Request, changes: DevState) -> DevState:
    controls: DevControls = request.app.state.dev_controls
    controls.apply_changes(changes)
    return controls.state


@router.post("/reset")
def reset_server(request: Request) -> DevState:
    """Restore the default state, and delete every device and recorded push."""
    with begin_write(request.app.state.session_factory) as session:
        session.execute(delete(Device))
    request.app.state.push_sender.messages.clear()
    controls: DevControls = request.app.state.dev_controls
    controls.reset_state()
    return controls.state


@router.post("/alert-job")
def run_alert_job(request: Request) -> jobs.AlertJobSummary:
    return jobs.run_alert_job(
        session_factory=request.app.state.session_factory,
        forecast_service=request.app.state.forecast_service,
        push_sender=request.app.state.push_sender,
        now=datetime.now(UTC),
    )


@router.get("/pushes")
async def list_pushes(request: Request) -> list[RecordedPush]:
    messages = request.app.state.push_sender.messages
    return [RecordedPush.model_validate(message) for message in messages]


@router.get("/devices")
def list_devices(request: Request) -> list[ListedDevice]:
    with request.app.state.session_factory() as session:
        return [ListedDevice.model_validate(device) for device in session.scalars(select(Device))]
