import json
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from queue import Queue
from threading import Event, Thread

import pytest

from dev.server_process import build_environment
from tests.alerts.builders import JobRunner, build_device


@pytest.fixture(autouse=True)
def _freeze_job_clock(monkeypatch):
    """Keep a job's `now` constant, so that no result depends on the machine's speed."""
    monkeypatch.setattr("dryline.alerts.clock.monotonic", lambda: 0)


@pytest.fixture
def runner(session_factory, push_sender):
    """One device with one road, which scores 90 on Saturday, two days ahead."""
    runner = JobRunner(session_factory, push_sender)
    runner.save_devices(build_device())
    return runner


class BlockingGatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.request_bodies.put(body)
        self.server.response_event.wait()
        # The client may have timed out or been killed.
        with suppress(ConnectionError):
            self.send_response(200)
            self.end_headers()
            self.wfile.write(
                json.dumps({"counts": len(body["notifications"]), "logs": []}).encode()
            )


@pytest.fixture
def blocking_gateway():
    """A gateway on loopback that answers no request until its `response_event` is set."""
    with ThreadingHTTPServer(("127.0.0.1", 0), BlockingGatewayHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.request_bodies = Queue()
        server.response_event = Event()
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.response_event.set()
        server.shutdown()


@pytest.fixture
def job_environment(settings, blocking_gateway):
    gateway_variables = {"DRYLINE_PUSH_GATEWAY_URL": blocking_gateway.url}
    return build_environment(settings.data_directory) | gateway_variables
