import os
import shutil

import pytest

requires_eccodes = pytest.mark.skipif(
    shutil.which("grib_filter") is None and not os.environ.get("CI"),
    reason="ecCodes is not installed: grib_filter is not on PATH",
)
