from ipaddress import ip_network

import pytest

from dryline.settings import load_settings


@pytest.fixture(autouse=True)
def _use_temporary_working_directory(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DRYLINE_DATA_DIRECTORY", __file__),
        ("DRYLINE_PUSH_GATEWAY_URL", "gorush:8088"),
        ("DRYLINE_RATE_LIMIT_PER_MINUTE", "-1"),
        ("DRYLINE_RATE_LIMIT_PER_MINUTE", "many"),
        ("DRYLINE_TRUSTED_PROXIES", "*"),
    ],
)
def test_invalid_setting_exits_with_the_variable_name(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(SystemExit, match=f"Invalid {variable}: "):
        load_settings()


def test_empty_gateway_url_means_no_gateway(monkeypatch):
    monkeypatch.setenv("DRYLINE_PUSH_GATEWAY_URL", "")

    assert load_settings().push_gateway_url is None


def test_trusted_proxies_are_comma_separated(monkeypatch):
    monkeypatch.setenv("DRYLINE_TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")

    assert load_settings().trusted_proxies == [ip_network("127.0.0.1"), ip_network("10.0.0.0/8")]


def test_missing_data_directory_is_created(monkeypatch):
    monkeypatch.setenv("DRYLINE_DATA_DIRECTORY", "var/dryline")

    assert load_settings().data_directory.is_dir()
