"""Checks that the server works outside the checkout, installed from its wheel and from git.

The git URL installs the last commit, not the working tree. Dependencies come from the current
environment, so the check needs no network.
"""

import subprocess
import sys
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from dev.clock import get_current_hour
from dev.device_client import DeviceClient
from dev.grib_writer import write_model_run
from dev.server_process import build_environment, run_server_process

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
GIT_URL = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory={SERVER_DIRECTORY.name}"
PIP_OPTIONS = ("--quiet", "--no-index", "--no-deps", "--no-build-isolation")


def check_package() -> None:
    with TemporaryDirectory() as output_directory:
        build_options = ["-qq", "--no-isolation", "--outdir", output_directory]
        subprocess.run(
            [sys.executable, "-m", "build", *build_options, SERVER_DIRECTORY], check=True
        )
        (wheel_path,) = Path(output_directory).glob("*.whl")

        for requirement in (str(wheel_path), GIT_URL):
            with TemporaryDirectory() as working_directory:
                check_installation(requirement, Path(working_directory))
            print(f"OK: {requirement}")


def check_installation(requirement: str, working_directory: Path) -> None:
    package_directory = working_directory / "packages"
    pip_install = [sys.executable, "-m", "pip", "install", *PIP_OPTIONS]
    subprocess.run([*pip_install, "--target", package_directory, requirement], check=True)
    executable = package_directory / "bin" / "dryline"
    environment = build_environment(working_directory / "data")
    environment["PYTHONPATH"] = str(package_directory)

    def run_command(*arguments: str | Path) -> str:
        return subprocess.check_output(
            [executable, *arguments], cwd=working_directory, env=environment, text=True
        )

    grib_path = working_directory / "run.grib2"
    run_time = get_current_hour() - timedelta(days=1)
    write_model_run(grib_path, run_time=run_time, steps=range(0, 145, 6))
    run_command("import-forecast", grib_path)

    with run_server_process([executable, "serve"], environment, working_directory) as server:
        check_routes(server.client)
    require_text("Roads scored: 1,", run_command("run-alert-job"))


def check_routes(client: httpx.Client) -> None:
    require_text("tempC", client.get("/forecast?lat=46.53&lon=10.45").text)
    require_text("Lombardy", client.get("/geocode?q=Bormio").text)
    require_text("stelvio-pass", client.get("/geocode?q=Stilfser").text)
    require_text("route_not_found", client.get("/dev/state").text)

    device = DeviceClient(client)
    device.register().raise_for_status()
    device.put_destination().raise_for_status()


def require_text(expected: str, actual: str) -> None:
    if expected not in actual:
        raise SystemExit(f"Expected {expected!r} in the installed server's output: {actual}")


if __name__ == "__main__":
    check_package()
