"""The real app with a fake forecast store and push sender, plus the /dev routes."""

from pathlib import Path

from fastapi import FastAPI

from dev.controls import DevControls, FaultInjectionMiddleware
from dev.push_sender import RecordingPushSender
from dev.router import router
from dryline.app import create_app
from dryline.settings import Settings


def create_dev_app(data_directory: Path) -> FastAPI:
    settings = Settings(data_directory=data_directory, rate_limit_per_minute=0)
    controls = DevControls()
    app = create_app(settings, controls.forecast_store, RecordingPushSender())
    app.state.dev_controls = controls
    app.include_router(router)
    app.add_middleware(FaultInjectionMiddleware, controls)
    return app
