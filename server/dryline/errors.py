"""Domain exceptions. `dryline.error_responses` maps them to HTTP responses."""


class DomainError(Exception):
    """An expected failure. Clients receive `code`, `message` and `field`, never `args`."""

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

    def __init__(self, max_destination_count: int) -> None:
        self.message = f"A device can have at most {max_destination_count} destinations."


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
