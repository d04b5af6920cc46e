"""Writes openapi.json, from which `npm run codegen` generates the app's API types."""

import json
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from dryline.app import create_app
from dryline.forecasts.sqlite_store import open_forecast_store
from dryline.settings import Settings

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def export_openapi() -> None:
    with (
        TemporaryDirectory() as data_directory,
        closing(open_forecast_store(Path(data_directory))) as forecast_store,
    ):
        document = create_app(Settings(), forecast_store, push_sender=None).openapi()
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
