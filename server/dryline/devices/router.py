"""The /devices routes. All are idempotent, so the app can retry any of them."""

from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request, Response
from fastapi.security import APIKeyHeader

from dryline.database import SessionFactory, begin_write
from dryline.devices import service
from dryline.devices.schemas import DestinationBody, DeviceBody, StoredDevice
from dryline.error_responses import describe_errors
from dryline.errors import (
    DestinationLimitError,
    DeviceIdMismatchError,
    DeviceNotFoundError,
    StorageUnavailableError,
)

device_id_header = APIKeyHeader(name="X-Device-Id", scheme_name="DeviceId", auto_error=False)


async def authorize_device(
    request: Request, header_value: Annotated[str | None, Depends(device_id_header)]
) -> None:
    if header_value != request.path_params["deviceId"]:
        raise DeviceIdMismatchError


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


DeviceId = Annotated[UUID, Path(alias="deviceId")]
DestinationId = Annotated[UUID, Path(alias="id")]
SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]

router = APIRouter(
    prefix="/devices/{deviceId}",
    tags=["devices"],
    dependencies=[Depends(authorize_device)],
    responses=describe_errors(DeviceIdMismatchError, StorageUnavailableError),
)


@router.put("", responses={HTTPStatus.CREATED.value: {"model": StoredDevice}})
def put_device(
    device_id: DeviceId,
    body: DeviceBody,
    response: Response,
    session_factory: SessionFactoryDependency,
) -> StoredDevice:
    """Register or update a device. The client corrects any difference in `destinations`."""
    with begin_write(session_factory) as session:
        is_new = service.upsert_device(
            session, device_id=str(device_id), body=body, now=datetime.now(UTC)
        )
        device = service.load_device(session, device_id=str(device_id))
    response.status_code = HTTPStatus.CREATED if is_new else HTTPStatus.OK
    return device


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_device(device_id: DeviceId, session_factory: SessionFactoryDependency) -> None:
    """Delete everything stored about a device. Succeeds also if it is already gone."""
    with begin_write(session_factory) as session:
        service.delete_device(session, device_id=str(device_id))


@router.put(
    "/destinations/{id}", responses=describe_errors(DeviceNotFoundError, DestinationLimitError)
)
def put_destination(
    device_id: DeviceId,
    destination_id: DestinationId,
    body: DestinationBody,
    session_factory: SessionFactoryDependency,
) -> DestinationBody:
    """Create or replace a destination. Switching alertsOn off drops its pending alerts."""
    with begin_write(session_factory) as session:
        service.upsert_destination(
            session,
            device_id=str(device_id),
            destination_id=str(destination_id),
            body=body,
            now=datetime.now(UTC),
        )
    return body


@router.delete("/destinations/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_destination(
    device_id: DeviceId, destination_id: DestinationId, session_factory: SessionFactoryDependency
) -> None:
    """Delete a destination and its alerts. Succeeds also if it is already gone."""
    with begin_write(session_factory) as session:
        service.delete_destination(
            session,
            device_id=str(device_id),
            destination_id=str(destination_id),
            now=datetime.now(UTC),
        )
