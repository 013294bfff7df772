from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from logline.database import Base, IdString


class SourceRecordRow(Base):
    """What one source says about a title. Records with the same `title_id` form one title.

    `document` is the JSON of a TitleRecord, without machine-made tags. The other columns repeat
    the fields that matching, statistics and poster downloads read.
    """

    __tablename__ = "source_record"

    id: Mapped[str] = mapped_column(IdString, primary_key=True)
    title_id: Mapped[str | None] = mapped_column(IdString, index=True)
    """Null only inside a load, until the record is matched."""
    source: Mapped[str]
    kind: Mapped[str]
    name: Mapped[str]
    year: Mapped[int | None]
    imdb_id: Mapped[str | None]
    cast_names: Mapped[str]
    """One name per line."""
    alternate_names: Mapped[str] = mapped_column(server_default="")
    """One name per line."""
    vote_count: Mapped[int | None]
    popularity: Mapped[float | None]
    poster_url: Mapped[str | None]
    document: Mapped[str] = mapped_column(Text)


class PosterRow(Base):
    """The poster files of a title. `source_url` is null for a poster from a local directory."""

    __tablename__ = "poster"

    title_id: Mapped[str] = mapped_column(IdString, primary_key=True)
    digest: Mapped[str]
    source_url: Mapped[str | None]
