"""The dev server's data directory, whose place index tests and benchmarks also use."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dryline.geocoding.index_builder import ensure_index_file

DEV_DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".dev-data"


@contextmanager
def create_temporary_data_directory() -> Iterator[Path]:
    """Yield a directory that holds only a link to the place index, which is slow to build."""
    index_path = ensure_index_file(DEV_DATA_DIRECTORY)
    with TemporaryDirectory(prefix="dryline-") as directory:
        Path(directory, index_path.name).symlink_to(index_path)
        yield Path(directory)
