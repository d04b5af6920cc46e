"""Runs the production app and its scheduler under uvicorn."""

import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, closing, contextmanager

import uvicorn
from fastapi import APIRouter, FastAPI

from dryline.alerts.gorush import create_push_sender
from dryline.app import create_app
from dryline.database import apply_migrations
from dryline.forecasts.sqlite_store import open_forecast_store
from dryline.scheduler import run_scheduler
from dryline.settings import Settings

logger = logging.getLogger(__name__)


@contextmanager
def open_production_app(settings: Settings) -> Iterator[FastAPI]:
    """Yield the app on the real forecast store and gateway; its lifespan runs the scheduler."""
    # The lifespan migrates too, but uvicorn would report a failure there as a traceback.
    apply_migrations(settings.data_directory)
    push_sender = create_push_sender(settings)

    @asynccontextmanager
    async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
        with run_scheduler(
            session_factory=app.state.session_factory,
            forecast_service=app.state.forecast_service,
            push_sender=push_sender,
        ):
            yield

    with closing(open_forecast_store(settings.data_directory)) as forecast_store:
        if run_time := forecast_store.get_latest_run_time():
            logger.info("The latest model run is from %s.", run_time.isoformat())
        else:
            logger.warning("The forecast store is empty. Fill it with `dryline import-forecast`.")
        app = create_app(settings, forecast_store, push_sender)
        # FastAPI nests an included router's lifespan in the app's, which opens the database.
        app.include_router(APIRouter(lifespan=run_background_jobs))
        yield app


def serve_app(app: FastAPI, settings: Settings, *, host: str, port: int) -> None:
    uvicorn.run(
        app,
        host=host,
        port=port,
        # X-Forwarded-For from any other peer is ignored, so it cannot evade the rate limit.
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        # Both the access log and the WebSocket handshake log print paths, which hold device IDs.
        access_log=False,
        ws="none",
        log_config=None,
    )
