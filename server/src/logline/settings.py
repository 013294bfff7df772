from functools import cache
from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

from logline.titles.version import CatalogVersion


class Settings(BaseSettings):
    """Configuration from the environment or from `.env` in the working directory."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    data_directory: Path = Field(default_factory=lambda: Path.home() / ".local/share/logline")
    rate_limit_per_minute: int = Field(default=600, ge=0)
    celery_broker_url: str | None = Field(default=None, repr=False)
    trusted_proxies: str = "127.0.0.1,::1"
    """Comma-separated addresses or networks whose X-Forwarded-For header is trusted."""

    @property
    def posters_directory(self) -> Path:
        return self.data_directory / "posters"

    def get_index_directory(self, version: CatalogVersion) -> Path:
        return self.data_directory / "indexes" / version.index_name


@cache
def get_settings() -> Settings:
    return Settings()
