"""The native import format, which every importer produces."""

from collections.abc import Callable, Iterable
from datetime import UTC, datetime
from difflib import get_close_matches
from functools import lru_cache
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)
from pydantic_core import PydanticCustomError

from logline.catalog.vocabulary import find_certification, find_genres, map_genres
from logline.schemas import CamelCaseModel
from logline.taxonomy import POSTER_ICON_SUBJECTS, Certification, Genre, Mood, Vibe
from logline.titles.schemas import TitleId, TitleKind

MIN_YEAR = 1870
MAX_YEAR = 2100
MAX_RUNTIME_MINUTES = 100_000
ID_PREFIXES = {"movie": "mv:", "tv": "tv:"}

# An exported Title is valid input. The load computes these fields again.
_COMPUTED_KEYS = {"ishiddengem", "thumbnailurl"}


def _normalize_case(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


def _reject_boolean(value: object) -> object:
    if isinstance(value, bool):
        raise PydanticCustomError("number_type", "Input should be a number")
    return value


def _reject_nul(value: str) -> str:
    if "\0" in value:
        raise PydanticCustomError("nul_character", "Text should have no NUL character")
    return value


def find_web_url(value: str) -> str | None:
    """Return `value` with a lower-case scheme if it is an http or https URL."""
    scheme, _, remainder = value.partition("://")
    is_web_url = scheme.lower() in ("http", "https") and remainder and value.isprintable()
    return f"{scheme.lower()}://{remainder}" if is_web_url else None


def _require_web_url(value: str) -> str:
    url = find_web_url(value)
    if url is None:
        raise PydanticCustomError("web_url", "Input should be an http or https URL")
    return url


def _create_term_validator(terms: Iterable[str], term_kind: str) -> Callable[[str], str]:
    known_terms = frozenset(terms)

    def validate_term(value: str) -> str:
        if value.lower() not in known_terms:
            raise _create_unknown_term_error(term_kind, value, known_terms)
        return value.lower()

    return validate_term


def _create_unknown_term_error(
    term_kind: str, value: str, known_terms: Iterable[str]
) -> PydanticCustomError:
    value = value[:80]
    terms = {term.lower(): str(term) for term in known_terms}
    matches = get_close_matches(value.lower(), terms, n=1, cutoff=0.75)
    hint = f" (did you mean {terms[matches[0]]!r}?)" if matches else ""
    context = {"term_kind": term_kind, "hint": hint, "value": repr(value)}
    return PydanticCustomError("unknown_term", "Unknown {term_kind} {value}{hint}", context)


def _is_absent(value: object) -> bool:
    return value is None or (isinstance(value, str) and not value.strip())


@lru_cache(maxsize=1024)
def _normalize_key(key: str) -> str:
    return key.strip().replace("_", "").lower()


LowerCase = BeforeValidator(_normalize_case)
NotBoolean = BeforeValidator(_reject_boolean)
Label = Annotated[str, StringConstraints(min_length=1, max_length=500), AfterValidator(_reject_nul)]
WebUrl = Annotated[str, StringConstraints(max_length=2000), AfterValidator(_require_web_url)]
MoodName = Annotated[str, AfterValidator(_create_term_validator(Mood, "mood"))]
VibeName = Annotated[str, AfterValidator(_create_term_validator(Vibe, "vibe"))]
IconName = Annotated[str, AfterValidator(_create_term_validator(POSTER_ICON_SUBJECTS, "icon"))]


class InputModel(CamelCaseModel):
    """Keys match in any letter case, and null or a blank string means that a field is absent."""

    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    @model_validator(mode="before")
    @classmethod
    def normalize_fields(cls, data: Any) -> Any:
        if not isinstance(data, dict):
            return data
        aliases = _get_aliases_by_normalized_key(cls)
        return {
            aliases.get(_normalize_key(key), key): value
            for key, value in data.items()
            if not _is_absent(value) and _normalize_key(key) not in _COMPUTED_KEYS
        }


@lru_cache
def _get_aliases_by_normalized_key(model: type[InputModel]) -> dict[str, str]:
    aliases = (field.alias or name for name, field in model.model_fields.items())
    return {_normalize_key(alias): alias for alias in aliases}


class RecordModel(InputModel):
    model_config = ConfigDict(extra="allow")

    @model_validator(mode="after")
    def reject_unknown_keys(self) -> Self:
        """An unknown key is usually a misspelled field, whose value would otherwise be lost."""
        if self.model_extra:
            aliases = _get_aliases_by_normalized_key(type(self)).values()
            raise _create_unknown_term_error("field", next(iter(self.model_extra)), aliases)
        return self


class CreditRecord(RecordModel):
    person: Label
    role: Annotated[Literal["cast", "director", "creator"], LowerCase] = "cast"
    character: Label | None = None


class StreamRecord(RecordModel):
    label: Label
    url: WebUrl | None = None
    kind: Annotated[Literal["network", "web", "store"], LowerCase]


class AttributionRecord(RecordModel):
    text: Label
    url: WebUrl | None = None


class TitleRecord(RecordModel):
    """A validated row of a catalog file."""

    kind: Annotated[TitleKind, LowerCase]
    id: TitleId
    name: Label
    year: Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR), NotBoolean] | None = None
    synopsis: Annotated[str, Field(max_length=10_000), AfterValidator(_reject_nul)] = ""
    genres: list[str] = []
    moods: list[MoodName] = []
    vibes: list[VibeName] = []
    certification: str | None = None
    rating: Annotated[float, Field(ge=0, le=10), NotBoolean] | None = None
    vote_count: Annotated[int, Field(ge=0, lt=2**31), NotBoolean] | None = None
    popularity: Annotated[float, Field(ge=0, le=1e12), NotBoolean] | None = None
    poster_url: WebUrl | None = None
    poster_icon_name: IconName | None = None
    trailer_url: WebUrl | None = None
    runtime_min: Annotated[int, Field(ge=1, le=MAX_RUNTIME_MINUTES), NotBoolean] | None = None
    seasons: Annotated[int, Field(ge=1, le=1000), NotBoolean] | None = None
    cast: list[CreditRecord] = Field(default=[], max_length=200)
    streaming: list[StreamRecord] = Field(default=[], max_length=100)
    attribution: list[AttributionRecord] = Field(default=[], max_length=20)
    fetched_at: datetime = Field(default_factory=lambda: datetime.now(UTC).replace(microsecond=0))
    plot: str = Field(default="", max_length=100_000)
    keywords: list[str] = Field(default=[], max_length=1000)
    tagline: str = Field(default="", max_length=1000)
    alternate_names: list[Label] = Field(default=[], max_length=200)
    imdb_id: Annotated[str, Field(pattern=r"^tt[0-9]{1,12}$"), LowerCase] | None = None

    @field_validator("id", mode="before")
    @classmethod
    def lower_id_prefix(cls, value: object) -> object:
        return value.strip()[:3].lower() + value.strip()[3:] if isinstance(value, str) else value

    @field_validator("id")
    @classmethod
    def require_prefix_of_kind(cls, value: str, info: ValidationInfo) -> str:
        prefix = ID_PREFIXES.get(info.data.get("kind", ""), "")
        if not value.startswith(prefix):
            message = "The id of this kind should start with '{prefix}'"
            raise PydanticCustomError("id_prefix", message, {"prefix": prefix})
        return value

    @field_validator("poster_url", mode="before")
    @classmethod
    def ignore_served_poster_path(cls, value: object) -> object:
        return None if isinstance(value, str) and value.startswith("/posters/") else value

    @field_validator("genres")
    @classmethod
    def map_genre_labels(cls, labels: list[str]) -> list[str]:
        for label in labels:
            if not find_genres(label):
                raise _create_unknown_term_error("genre", label, Genre)
        return [genre.value for genre in map_genres(labels)]

    @field_validator("moods", "vibes")
    @classmethod
    def remove_repeated_tags(cls, tags: list[str]) -> list[str]:
        return list(dict.fromkeys(tags))

    @field_validator("certification")
    @classmethod
    def map_certification_label(cls, label: str) -> str:
        certification = find_certification(label)
        if certification is None:
            raise _create_unknown_term_error("certification", label, Certification)
        return certification.value

    @field_validator("fetched_at")
    @classmethod
    def assume_utc(cls, value: datetime) -> datetime:
        return value if value.tzinfo else value.replace(tzinfo=UTC)
