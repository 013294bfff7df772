from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, StrictBool, ValidationInfo, field_validator

from logline.schemas import CamelCaseModel, ResponseModel, require_json_number
from logline.taxonomy import Certification, Genre, Mood, Vibe
from logline.titles.schemas import Title, TitleId

MAX_TOP_K = 1000
MAX_OFFSET = 10_000_000
MAX_MEANING_TEXT_LENGTH = 2000
MAX_EXACT_TEXT_LENGTH = 200

SortOrder = Literal["relevance", "popularity", "rating"]
PoolSize = Annotated[int, Field(ge=1, le=MAX_TOP_K)]
Offset = Annotated[int, Field(ge=0, le=MAX_OFFSET)]
Year = Annotated[int, Field(ge=1800, le=2200)]
RuntimeMinutes = Annotated[int, Field(ge=1, le=100_000)]
JsonNumber = BeforeValidator(require_json_number)


class BaseFilters(CamelCaseModel):
    """The filters as a query string carries them, with numbers and booleans as text."""

    type: Literal["movie", "tv", "both"] = "both"
    genre_include: list[Genre] = Field([], max_length=len(Genre), description="All must match.")
    genre_exclude: list[Genre] = Field([], max_length=len(Genre))
    moods: list[Mood] = Field([], max_length=len(Mood), description="All must match.")
    vibes: list[Vibe] = Field([], max_length=len(Vibe), description="All must match.")
    year_from: Year | None = None
    year_to: Year | None = None
    certifications: list[Certification] = Field(
        [], max_length=len(Certification), description="Any may match; null counts as Unrated."
    )
    max_runtime_min: RuntimeMinutes | None = None
    hidden_gems_only: bool = False
    sort: SortOrder = "relevance"
    depth: PoolSize | Literal["all"] = Field(
        50, description='"all" lifts the pool limit; any other value is ignored.'
    )

    @field_validator("year_to")
    @classmethod
    def validate_year_range(cls, year_to: int | None, info: ValidationInfo) -> int | None:
        year_from = info.data.get("year_from")
        if year_from and year_to and year_from > year_to:
            raise ValueError("yearTo must not be less than yearFrom")
        return year_to


class FilterSet(BaseFilters):
    """The filters in a JSON body, where numbers and booleans must have their JSON types."""

    year_from: Annotated[Year, JsonNumber] | None = None
    year_to: Annotated[Year, JsonNumber] | None = None
    max_runtime_min: Annotated[RuntimeMinutes, JsonNumber] | None = None
    hidden_gems_only: StrictBool = False
    depth: Annotated[PoolSize, JsonNumber] | Literal["all"] = Field(
        50, description=BaseFilters.model_fields["depth"].description
    )


class MeaningRequest(CamelCaseModel):
    top_k: Annotated[PoolSize, JsonNumber] = Field(50, description="The size of the pool.")
    offset: Annotated[Offset, JsonNumber] = 0
    page_size: Annotated[PoolSize, JsonNumber] | None = Field(None, description="Default: topK.")
    filters: FilterSet = FilterSet()
    seed_title_id: TitleId | None = Field(None, description="Rank by this title and omit it.")
    disabled_inferred_filters: list[Annotated[str, Field(max_length=200)]] = Field(
        [], max_length=50, description="Keys from the inferredFilters of an earlier response."
    )
    # Declared last, because its validator reads the other fields.
    text: str = Field("", max_length=MAX_MEANING_TEXT_LENGTH, validate_default=True)

    @field_validator("text")
    @classmethod
    def require_search_criteria(cls, text: str, info: ValidationInfo) -> str:
        filters = info.data.get("filters")
        has_no_filters = filters is not None and not filters.model_fields_set
        if has_no_filters and not text.strip() and not info.data.get("seed_title_id"):
            raise ValueError("text must not be empty without filters or seedTitleId")
        return text.strip()


class ExactRequest(BaseFilters):
    q: str = Field(min_length=1, max_length=MAX_EXACT_TEXT_LENGTH)
    limit: PoolSize = Field(50, description="The size of the pool.")
    offset: Offset = 0
    page_size: PoolSize | None = Field(None, description="Default: limit.")


class MeaningResult(ResponseModel):
    title_id: str
    score: float = Field(ge=0, le=1)
    rank: int = Field(description="The relevance rank, from 1.")
    match_reasons: list[str]
    title: Title


class InferredFilter(ResponseModel):
    key: str
    label: str


class MeaningResponse(ResponseModel):
    results: list[MeaningResult]
    next: int | None = Field(description="The offset of the next page.")
    total_count: int = Field(description="The size of the pool.")
    catalog_version: int
    title_matches: list[Title] = Field(description="Titles that the text almost certainly names.")
    inferred_filters: list[InferredFilter]


class ExactResult(ResponseModel):
    id: str
    score: float = Field(ge=0, le=1)
    title: Title
