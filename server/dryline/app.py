"""Builds the FastAPI application. Nothing is opened until its lifespan starts."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing

from fastapi import FastAPI

from dryline import errors
from dryline.alerts.push import PushSender
from dryline.database import open_database
from dryline.devices.router import router as devices_router
from dryline.error_responses import describe_errors, register_error_handlers
from dryline.forecasts.response_cache import ForecastResponseCache
from dryline.forecasts.router import router as forecasts_router
from dryline.forecasts.service import ForecastService
from dryline.forecasts.store import ForecastStore
from dryline.geocoding.place_index import open_place_index
from dryline.geocoding.router import router as geocoding_router
from dryline.health import router as health_router
from dryline.middleware.access_log import AccessLogMiddleware
from dryline.middleware.body_limit import BodyLimitMiddleware
from dryline.middleware.rate_limit import RateLimitMiddleware
from dryline.settings import Settings


def create_app(
    settings: Settings, forecast_store: ForecastStore, push_sender: PushSender | None
) -> FastAPI:
    @asynccontextmanager
    async def open_resources(app: FastAPI) -> AsyncIterator[None]:
        with (
            open_database(settings.data_directory) as session_factory,
            closing(open_place_index(settings.data_directory)) as place_index,
        ):
            app.state.session_factory = session_factory
            app.state.place_index = place_index
            app.state.forecast_service = ForecastService(forecast_store, place_index)
            app.state.forecast_cache = ForecastResponseCache(app.state.forecast_service)
            app.state.push_sender = push_sender
            yield

    app = FastAPI(
        title="Dryline",
        version="1",
        lifespan=open_resources,
        responses=describe_errors(
            errors.MethodNotAllowedError,
            errors.BodyTooLargeError,
            errors.InvalidRequestError,
            errors.RateLimitError,
            errors.InternalError,
        ),
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a CDN; /openapi.json is still served.
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry spans and logs would hold request paths, which contain device IDs.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(app)

    # The middleware added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    if settings.rate_limit_per_minute:
        app.add_middleware(RateLimitMiddleware, settings.rate_limit_per_minute)
    app.add_middleware(AccessLogMiddleware)

    for router in (forecasts_router, geocoding_router, devices_router, health_router):
        app.include_router(router)
    return app
