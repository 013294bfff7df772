import numpy as np

from logline.errors import TitleNotFoundError
from logline.search.exact.ranking import match_names
from logline.search.filtering import build_filter_mask
from logline.search.paging import Matches, select_page
from logline.search.ranking import match_text, match_vector
from logline.search.schemas import (
    ExactRequest,
    ExactResult,
    MeaningRequest,
    MeaningResponse,
    MeaningResult,
)
from logline.serving.catalog import ServedCatalog


def search_by_name(catalog: ServedCatalog, request: ExactRequest) -> list[ExactResult]:
    index = catalog.index
    page = select_page(
        match_names(index, request.q, build_filter_mask(index.columns, request)),
        index.columns,
        request,
        pool_size=request.limit,
        offset=request.offset,
        page_size=request.page_size,
    )
    titles = catalog.get_titles([item.title_id for item in page.items])
    return [
        ExactResult(id=item.title_id, score=item.score, title=titles[item.title_id])
        for item in page.items
    ]


def search_by_meaning(catalog: ServedCatalog, request: MeaningRequest) -> MeaningResponse:
    index = catalog.index
    mask = build_filter_mask(index.columns, request.filters)
    seed_row = index.columns.find_row(request.seed_title_id) if request.seed_title_id else None
    if seed_row is not None:
        mask[seed_row] = False
        matches = match_vector(index, index.stories.vectors[seed_row], "", mask)
    elif request.text:
        matches = match_text(index, request.text, mask)
    elif request.seed_title_id:
        raise TitleNotFoundError
    else:
        rows = np.flatnonzero(mask)
        popularities = np.nan_to_num(index.columns.popularities[rows])
        matches = Matches(rows, popularities / popularities.max(initial=1))
    page = select_page(
        matches,
        index.columns,
        request.filters,
        pool_size=request.top_k,
        offset=request.offset,
        page_size=request.page_size,
    )
    titles = catalog.get_titles([item.title_id for item in page.items])
    return MeaningResponse(
        results=[
            MeaningResult(
                title_id=item.title_id,
                score=item.score,
                rank=item.rank,
                match_reasons=[],
                title=titles[item.title_id],
            )
            for item in page.items
        ],
        next=page.next_offset,
        total_count=page.total_count,
        catalog_version=catalog.version.number,
        title_matches=[],
        inferred_filters=[],
    )
