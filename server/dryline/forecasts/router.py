import gzip
import re
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from dryline.error_responses import describe_errors
from dryline.errors import ForecastStaleError, PointNotCoveredError
from dryline.forecasts.response_cache import ForecastResponseCache
from dryline.forecasts.schemas import HourWeather
from dryline.schemas import ElevationM, Latitude, Longitude

# Matches "gzip" in an Accept-Encoding header, unless its weight is zero ("gzip;q=0").
ACCEPTS_GZIP_PATTERN = re.compile(r"gzip(?!\s*;\s*q=0[.0]*\s*(,|$))", re.IGNORECASE)

router = APIRouter(tags=["forecasts"])


@router.get(
    "/forecast",
    response_model=list[HourWeather],
    responses=describe_errors(PointNotCoveredError, ForecastStaleError),
)
async def get_forecast(
    request: Request,
    lat: Latitude,
    lon: Longitude,
    elevation_m: Annotated[ElevationM | None, Query(alias="elevationM")] = None,
) -> Response:
    """Hourly weather in the point's local time, from 48 hours before midnight through day 10.

    Hours with unknown weather are absent. With `elevationM`, temperatures are corrected from the
    model's terrain to that elevation.
    """
    cache: ForecastResponseCache = request.app.state.forecast_cache
    body = await cache.load_gzipped_body(
        lat=lat, lon=lon, elevation_m=elevation_m, now=datetime.now(UTC)
    )
    headers = {"Vary": "Accept-Encoding"}
    if ACCEPTS_GZIP_PATTERN.search(request.headers.get("Accept-Encoding", "")):
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    return Response(body, media_type="application/json", headers=headers)
