"""Domain exceptions. `dryline.error_responses` maps them to HTTP responses."""

from dryline.limits import MAX_BODY_BYTES, MAX_DESTINATIONS_PER_DEVICE


class DomainError(Exception):
    """A failure to report. Clients receive `code`, `message` and `field`, never `args`."""

    code: str
    message: str
    field: str | None = None


class DeviceIdMismatchError(DomainError):
    code = "device_id_mismatch"
    message = "The X-Device-Id header must equal deviceId in the path."
    field = "X-Device-Id"


class DeviceNotFoundError(DomainError):
    code = "device_not_found"
    message = "deviceId is not registered. Send PUT /devices/{deviceId} first."
    field = "deviceId"


class DestinationLimitError(DomainError):
    code = "destination_limit_reached"
    message = f"A device can have at most {MAX_DESTINATIONS_PER_DEVICE} destinations."


class PointNotCoveredError(DomainError):
    code = "point_not_covered"
    message = "No imported forecast grid covers lat and lon."


class ForecastStaleError(DomainError):
    code = "forecast_stale"
    message = "The latest model run that covers lat and lon is more than 48 hours old."


class CoordinatesOutOfRangeError(DomainError):
    code = "coordinates_out_of_range"
    message = "Latitude must be between -90 and 90, and longitude between -180 and 180."
    field = "q"


class InvalidRequestError(DomainError):
    code = "invalid_request"

    def __init__(self, message: str, field: str | None = None) -> None:
        self.message = message
        self.field = field


class RouteNotFoundError(DomainError):
    code = "route_not_found"
    message = "No route matches the request path."


class MethodNotAllowedError(DomainError):
    code = "method_not_allowed"
    message = "The route does not support the request method."


class BodyTooLargeError(DomainError):
    code = "body_too_large"
    message = f"The request body must be at most {MAX_BODY_BYTES} bytes."


class RateLimitError(DomainError):
    code = "rate_limit_exceeded"

    def __init__(self, requests_per_minute: int) -> None:
        self.message = f"A client address can send at most {requests_per_minute} requests a minute."


class StorageUnavailableError(DomainError):
    code = "storage_unavailable"
    message = "The server's storage is full or unavailable. Nothing was changed; retry later."


class InternalError(DomainError):
    code = "internal_error"
    message = "The server failed to handle the request."
