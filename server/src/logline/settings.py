from functools import cache
from ipaddress import ip_network
from pathlib import Path
from urllib.parse import urlsplit

from pydantic import Field, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from logline.titles.version import CatalogVersion

POSTGRESQL_SCHEMES = ("postgresql", "postgres", "postgresql+psycopg")


class Settings(BaseSettings):
    """Configuration from the environment or from `.env` in the working directory."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(repr=False)
    data_directory: Path = Field(default_factory=lambda: Path.home() / ".local/share/logline")
    rate_limit_per_minute: int = Field(default=600, ge=0)
    celery_broker_url: str | None = Field(default=None, repr=False)
    trusted_proxies: str = "127.0.0.1,::1"
    """Comma-separated addresses or networks whose X-Forwarded-For header is trusted."""

    @field_validator("database_url")
    @classmethod
    def require_postgresql_url(cls, value: str) -> str:
        url = urlsplit(value)
        # Reading `port` raises ValueError unless it is a number.
        if url.scheme not in POSTGRESQL_SCHEMES or "://" not in value or url.port == 0:
            raise ValueError("database_url must be a postgresql:// URL")
        return value

    @field_validator("trusted_proxies")
    @classmethod
    def require_proxy_networks(cls, value: str) -> str:
        # uvicorn ignores an entry that it cannot parse.
        for entry in value.split(","):
            if ip_network(entry.strip()).prefixlen == 0:
                raise ValueError(f"{entry!r} would let any client forge X-Forwarded-For")
        return value

    @property
    def posters_directory(self) -> Path:
        return self.data_directory / "posters"

    def get_index_directory(self, version: CatalogVersion) -> Path:
        return self.data_directory / "indexes" / version.index_name


@cache
def get_settings() -> Settings:
    return Settings()
