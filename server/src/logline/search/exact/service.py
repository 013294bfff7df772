from logline.search.exact.ranking import match_names
from logline.search.filtering import build_filter_mask
from logline.search.paging import select_page
from logline.search.schemas import ExactRequest, ExactResult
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
