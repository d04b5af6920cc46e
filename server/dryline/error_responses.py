"""Maps every failure to an HTTP status and the one error body."""

import logging
import sqlite3
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from dryline import errors
from dryline.schemas import ApiModel

logger = logging.getLogger(__name__)

STATUS_BY_ERROR_TYPE: dict[type[errors.DomainError], HTTPStatus] = {
    errors.DeviceIdMismatchError: HTTPStatus.FORBIDDEN,
    errors.DeviceNotFoundError: HTTPStatus.NOT_FOUND,
    errors.PointNotCoveredError: HTTPStatus.NOT_FOUND,
    errors.RouteNotFoundError: HTTPStatus.NOT_FOUND,
    errors.MethodNotAllowedError: HTTPStatus.METHOD_NOT_ALLOWED,
    errors.DestinationLimitError: HTTPStatus.CONFLICT,
    errors.BodyTooLargeError: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    errors.CoordinatesOutOfRangeError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.InvalidRequestError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
    errors.InternalError: HTTPStatus.INTERNAL_SERVER_ERROR,
    errors.ForecastStaleError: HTTPStatus.SERVICE_UNAVAILABLE,
    errors.StorageUnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
}

ERROR_TYPE_BY_FRAMEWORK_STATUS: dict[int, type[errors.DomainError]] = {
    HTTPStatus.NOT_FOUND: errors.RouteNotFoundError,
    HTTPStatus.METHOD_NOT_ALLOWED: errors.MethodNotAllowedError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: errors.BodyTooLargeError,
}

# Prefixes, so that extended codes such as SQLITE_IOERR_WRITE match too.
STORAGE_ERROR_NAMES = ("SQLITE_BUSY", "SQLITE_FULL", "SQLITE_IOERR", "SQLITE_READONLY")

INVALID_BODY_MESSAGE = "The request body must be a JSON object, sent as application/json."


class ErrorBody(ApiModel):
    code: str = Field(description="Stable snake_case identifier of the failure.")
    message: str = Field(description="Explanation for developers, with the limit if there is one.")
    field: str | None = Field(description="The body field, parameter or header at fault.")


def build_error_response(
    error: errors.DomainError, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message, field=error.field)
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_TYPE[type(error)], headers)


def describe_errors(*error_types: type[errors.DomainError]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `error_types`."""
    codes_by_status: dict[int, list[str]] = {}
    for error_type in error_types:
        status = STATUS_BY_ERROR_TYPE[error_type].value
        codes_by_status.setdefault(status, []).append(f"`{error_type.code}`")
    return {
        status: {"model": ErrorBody, "description": " or ".join(codes)}
        for status, codes in codes_by_status.items()
    }


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(errors.DomainError)(_handle_domain_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    app.exception_handler(OperationalError)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_domain_error(_request: Request, error: errors.DomainError) -> JSONResponse:
    return build_error_response(error)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    match error.errors()[0]:
        case {"loc": (_, str(field), *_), "msg": reason}:
            return build_error_response(errors.InvalidRequestError(f"{field}: {reason}.", field))
        case _:
            return build_error_response(errors.InvalidRequestError(INVALID_BODY_MESSAGE))


async def _handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    # FastAPI raises 400 instead of a validation error for invalid UTF-8 and excessive nesting.
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return build_error_response(errors.InvalidRequestError(INVALID_BODY_MESSAGE))
    return build_error_response(ERROR_TYPE_BY_FRAMEWORK_STATUS[error.status_code](), error.headers)


async def _handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
    cause = error.orig
    if isinstance(cause, sqlite3.Error) and cause.sqlite_errorname.startswith(STORAGE_ERROR_NAMES):
        logger.error("Cannot write to the database in DRYLINE_DATA_DIRECTORY: %s", cause)
        return build_error_response(errors.StorageUnavailableError())
    raise error


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette re-raises the exception after this response, and uvicorn logs its traceback.
    return build_error_response(errors.InternalError())
