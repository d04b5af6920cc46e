"""Entry point of the dev server: `python -m dev`."""

import signal
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext, suppress
from typing import Annotated

import typer
import uvicorn
from fastapi import APIRouter, FastAPI

from dev.app import create_dev_app
from dev.data_directory import DEV_DATA_DIRECTORY, create_temporary_data_directory
from dryline.logs import configure_logging
from dryline.middleware import access_log


def serve_dev_app(
    host: Annotated[str, typer.Option(help="IPv4 address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="0 picks a free port.")] = 8000,
    is_temporary: Annotated[
        bool,
        typer.Option("--temporary", help="For tests: start empty, keep nothing, log only errors."),
    ] = False,
) -> None:
    """Serve the API with generated weather, recorded pushes and the /dev routes."""
    listener = _open_listener(host, port)
    DEV_DATA_DIRECTORY.mkdir(exist_ok=True)
    if not is_temporary:
        configure_logging()
        # The app's fake push service polls /dev/pushes every second.
        access_log.logger.addFilter(lambda record: "/dev/" not in record.getMessage())

    @asynccontextmanager
    async def print_address(_app: FastAPI) -> AsyncIterator[None]:
        typer.echo(f"Dryline dev server: http://{host}:{listener.getsockname()[1]}")
        yield

    # uvicorn re-raises SIGTERM after it shuts down. As KeyboardInterrupt it unwinds the stack,
    # which removes the temporary directory.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    directory_context = (
        create_temporary_data_directory() if is_temporary else nullcontext(DEV_DATA_DIRECTORY)
    )
    with suppress(KeyboardInterrupt), directory_context as data_directory:
        app = create_dev_app(data_directory)
        app.include_router(APIRouter(lifespan=print_address))
        uvicorn.Server(uvicorn.Config(app, access_log=False, log_config=None)).run([listener])


def _open_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(f"Cannot start the dev server: {error.strerror}") from None


if __name__ == "__main__":
    typer.run(serve_dev_app)
