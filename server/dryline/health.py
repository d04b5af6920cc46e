"""GET /health: the app's connectivity probe and the operator's view of forecast age."""

from datetime import UTC, datetime, timedelta
from typing import Literal

from fastapi import APIRouter, Request

from dryline.forecasts.service import ForecastService
from dryline.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"
    forecast_run_time: datetime | None
    forecast_age_hours: float | None


@router.get("/health")
def get_health(request: Request) -> Health:
    """Answer 200 whatever the age of the latest model run; both fields are null without one."""
    forecast_service: ForecastService = request.app.state.forecast_service
    run_time = forecast_service.get_latest_run_time()
    if run_time is None:
        return Health(forecast_run_time=None, forecast_age_hours=None)
    age_hours = (datetime.now(UTC) - run_time) / timedelta(hours=1)
    return Health(forecast_run_time=run_time, forecast_age_hours=round(age_hours, 1))
