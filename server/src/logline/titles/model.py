from datetime import datetime

from sqlalchemy import DateTime, Text
from sqlalchemy.orm import Mapped, mapped_column

from logline.database import Base, IdString


class CatalogVersionRow(Base):
    """A version that a load reserved. `published_at` stays null if that load did not finish."""

    __tablename__ = "catalog_version"

    number: Mapped[int] = mapped_column(primary_key=True)
    index_name: Mapped[str] = mapped_column(unique=True)
    published_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))


class TitleRow(Base):
    """A title of one catalog version. `document` is the JSON of the served Title."""

    __tablename__ = "title"

    version_number: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(IdString, primary_key=True)
    document: Mapped[str] = mapped_column(Text)
