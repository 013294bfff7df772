from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from logline.schemas import ResponseModel

TitleKind = Literal["movie", "tv"]
TitleId = Annotated[
    str, Field(pattern=r"^(mv|tv):[A-Za-z0-9_-]{1,64}$", examples=["mv:949", "tv:169"])
]


class CreditEntry(ResponseModel):
    person: str
    role: Literal["cast", "director", "creator"]
    character: str | None = None


class StreamOption(ResponseModel):
    label: str
    url: str | None = None
    kind: Literal["network", "web", "store"]


class Attribution(ResponseModel):
    """Credit for one source of a title's data."""

    text: str
    url: str | None = None


class Title(ResponseModel):
    """A title as the app sees it. Taxonomy values are plain strings, so the taxonomy can change."""

    id: TitleId
    kind: TitleKind
    name: str
    year: int | None = None
    synopsis: str = ""
    genres: list[str] = []
    moods: list[str] = []
    vibes: list[str] = []
    certification: str | None = None
    rating: float | None = None
    vote_count: int | None = None
    popularity: float | None = None
    is_hidden_gem: bool = False
    poster_url: str | None = Field(None, description="A path on this server.")
    thumbnail_url: str | None = Field(None, description="The list size of posterUrl.")
    poster_icon_name: str | None = None
    trailer_url: str | None = None
    runtime_min: int | None = None
    seasons: int | None = None
    cast: list[CreditEntry] = []
    streaming: list[StreamOption] = []
    attribution: list[Attribution] = []
    fetched_at: datetime


class IndexedTitle(Title):
    """A title with the fields that are searched but never served."""

    plot: str = ""
    keywords: list[str] = []
    tagline: str = ""
    alternate_names: list[str] = []
