"""Alembic migrations. They are part of the package, so an installed wheel can apply them."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def apply_migrations(engine: Engine) -> None:
    config = Config()
    # Alembic's options use configparser interpolation.
    config.set_main_option("script_location", str(Path(__file__).parent).replace("%", "%%"))
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
