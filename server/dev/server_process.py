"""Runs a server command as a subprocess on loopback, for tests, checks and benchmarks."""

import os
import socket
import subprocess
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import httpx

START_TIMEOUT_SECONDS = 120
REQUEST_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class RunningServer:
    url: str
    client: httpx.Client
    process: subprocess.Popen[bytes]
    log_path: Path


def build_environment(data_directory: Path) -> dict[str, str]:
    """Return the environment of a `dryline` subprocess with no rate limit and no gateway."""
    return os.environ | {
        "DRYLINE_DATA_DIRECTORY": str(data_directory),
        "DRYLINE_PUSH_GATEWAY_URL": "",
        "DRYLINE_RATE_LIMIT_PER_MINUTE": "0",
    }


@contextmanager
def run_server_process(
    command: Sequence[str | Path],
    environment: Mapping[str, str],
    working_directory: Path | None = None,
) -> Iterator[RunningServer]:
    """Run `command` with a free `--port`, yield once /health answers, and stop it on exit."""
    port = _find_free_port()
    url = f"http://127.0.0.1:{port}"
    with (
        httpx.Client(base_url=url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as client,
        NamedTemporaryFile() as log_file,
        subprocess.Popen(
            [*command, "--port", str(port)],
            cwd=working_directory,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        server = RunningServer(url, client, process, Path(log_file.name))
        try:
            _wait_until_ready(server)
            yield server
        finally:
            process.terminate()


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def _wait_until_ready(server: RunningServer) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while server.process.poll() is None and time.monotonic() < deadline:
        try:
            server.client.get("/health").raise_for_status()
            return
        except httpx.TransportError:
            time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"The server at {server.url} did not start:\n{server.log_path.read_text()}")
