"""Server configuration, read from DRYLINE_* environment variables."""

from pathlib import Path
from typing import Annotated

from pydantic import (
    HttpUrl,
    IPvAnyNetwork,
    NonNegativeInt,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

VARIABLE_PREFIX = "DRYLINE_"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix=VARIABLE_PREFIX, env_ignore_empty=True)

    data_directory: Path = Path("data")
    push_gateway_url: HttpUrl | None = None
    ios_bundle_id: str = "com.dryline"
    rate_limit_per_minute: NonNegativeInt = 1200
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_on_commas(cls, value: object) -> object:
        return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def load_settings() -> Settings:
    """Read the settings for a command and create the data directory.

    Exits with one line for each invalid variable. Values are left out, since the gateway URL
    can contain a password.
    """
    try:
        settings = Settings()
    except ValidationError as error:
        lines = [
            f"Invalid {VARIABLE_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None

    try:
        settings.data_directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        raise SystemExit(
            f"Invalid {VARIABLE_PREFIX}DATA_DIRECTORY: "
            f"cannot create {settings.data_directory}: {error.strerror}"
        ) from None
    return settings
