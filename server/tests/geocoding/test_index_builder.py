from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

from dryline.geocoding import index_builder
from dryline.geocoding.index_builder import ensure_index_file
from dryline.geocoding.place_index import open_place_index
from dryline.geocoding.settlements import SettlementRow, write_settlements

SETTLEMENT = SettlementRow(
    name="Testdorf",
    translations="",
    other_names="",
    region="Tyrol",
    region_code="",
    country="AT",
    lat="47.0",
    lon="11.0",
    elevation_m="",
    population="500",
    time_zone="Europe/Vienna",
)


@pytest.fixture(autouse=True)
def settlements_path(tmp_path, monkeypatch):
    path = tmp_path / "settlements.tsv.gz"
    write_settlements(path, [SETTLEMENT])
    monkeypatch.setattr(index_builder, "SETTLEMENTS_PATH", path)
    return path


def search_names(data_directory, query):
    with closing(open_place_index(data_directory)) as place_index:
        return [place.name for place in place_index.search_by_name(query)]


def test_builds_in_a_new_directory_whose_name_has_uri_characters(tmp_path):
    assert search_names(tmp_path / "ride data #1?%41", "testdorf") == ["Testdorf"]


def test_a_current_index_is_not_rebuilt(tmp_path):
    modified_ns = ensure_index_file(tmp_path).stat().st_mtime_ns

    assert ensure_index_file(tmp_path).stat().st_mtime_ns == modified_ns


def test_changed_data_replaces_the_index(tmp_path, settlements_path):
    obsolete_path = ensure_index_file(tmp_path)

    write_settlements(settlements_path, [SETTLEMENT._replace(name="Teststadt")])

    assert search_names(tmp_path, "teststadt") == ["Teststadt"]
    assert not obsolete_path.exists()


def test_an_interrupted_build_is_repeated(tmp_path, monkeypatch):
    def read_until_failure(_path):
        yield SETTLEMENT
        raise OSError("Input/output error")

    with monkeypatch.context() as patch:
        patch.setattr(index_builder, "read_settlements", read_until_failure)
        with pytest.raises(OSError, match="Input/output"):
            ensure_index_file(tmp_path)

    assert search_names(tmp_path, "testdorf") == ["Testdorf"]


def test_concurrent_first_starts_all_get_a_complete_index(tmp_path):
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(search_names, tmp_path, "testdorf") for _ in range(4)]

    assert [future.result() for future in futures] == [["Testdorf"]] * 4
