from functools import partial

from logline.errors import TitleNotFoundError
from logline.index.arrays import Mask
from logline.index.search_index import SearchIndex
from logline.search.exact.title_matches import find_partial_title_matches, find_title_matches
from logline.search.filtering import build_filter_mask
from logline.search.inference.interpretation import Interpretation, interpret_request
from logline.search.meaning.description import EMPTY_DESCRIPTION, analyze_description
from logline.search.meaning.query import MeaningQuery, Seed, build_query
from logline.search.meaning.ranking import match_meaning, match_popularity, match_quality
from logline.search.meaning.reasons import ReasonWriter
from logline.search.paging import Matches, select_page
from logline.search.schemas import InferredFilter, MeaningRequest, MeaningResponse, MeaningResult
from logline.serving.catalog import ServedCatalog
from logline.titles.schemas import Title


def search_by_meaning(catalog: ServedCatalog, request: MeaningRequest) -> MeaningResponse:
    index = catalog.index
    query, matches, named_rows = match_request(catalog, request)
    page = select_page(
        matches,
        index.columns,
        request.filters,
        pool_size=request.top_k,
        offset=request.offset,
        page_size=request.page_size,
    )

    named_ids = [index.columns.get_title_id(row) for row in named_rows]
    titles = catalog.get_titles([*named_ids, *(item.title_id for item in page.items)])
    reason_writer = ReasonWriter(index, query)
    return MeaningResponse(
        results=[
            MeaningResult(
                title_id=item.title_id,
                score=item.score,
                rank=item.rank,
                match_reasons=reason_writer.list_reasons(item.row, titles[item.title_id]),
                title=titles[item.title_id],
            )
            for item in page.items
        ],
        next=page.next_offset,
        total_count=page.total_count,
        catalog_version=catalog.version.number,
        title_matches=[titles[title_id] for title_id in named_ids],
        inferred_filters=[
            InferredFilter(key=item.key, label=item.label) for item in query.inferences
        ],
    )


def match_request(
    catalog: ServedCatalog, request: MeaningRequest
) -> tuple[MeaningQuery, Matches, list[int]]:
    """Return the query that was ranked, its matches, and the rows that the text names."""
    index, is_exhaustive = catalog.index, request.filters.depth == "all"
    mask = build_filter_mask(index.columns, request.filters)
    named_rows = [] if request.seed_title_id else find_title_matches(index, request.text, mask)
    query = resolve_query(catalog, request, named_rows)
    matches = match_titles(index, query, mask, is_exhaustive=is_exhaustive)
    if len(matches.rows) or query.seed or query.inferences:
        return query, matches, named_rows

    # The text describes nothing. If it is a name, such as "Up", list what resembles that title.
    named_rows = named_rows or find_partial_title_matches(index, request.text, mask)
    if named_rows:
        seed = Seed(named_rows[0], read_title(catalog, named_rows[0]))
        query = build_query(index, EMPTY_DESCRIPTION, seed, [])
        matches = match_titles(index, query, mask, is_exhaustive=is_exhaustive)
    return query, matches, named_rows


def resolve_query(
    catalog: ServedCatalog, request: MeaningRequest, named_rows: list[int]
) -> MeaningQuery:
    """Find the title to resemble, the inferred filters and the description in `request`."""
    index = catalog.index
    if request.seed_title_id:
        seed_row = index.columns.find_row(request.seed_title_id)
        if seed_row is None and not request.text:
            raise TitleNotFoundError
        # The text is the title's synopsis: a substitute for it, and no statement of filters.
        interpretation = Interpretation(request.text if seed_row is None else "", [])
    else:
        interpretation = interpret_request(request, index, named_rows, partial(read_title, catalog))
        seed_row = interpretation.seed_row

    seed = None if seed_row is None else Seed(seed_row, read_title(catalog, seed_row))
    description = analyze_description(
        interpretation.description, index.keywords, states_filters=interpretation.states_filters
    )
    return build_query(index, description, seed, interpretation.inferences)


def match_titles(
    index: SearchIndex, query: MeaningQuery, filter_mask: Mask, *, is_exhaustive: bool
) -> Matches:
    mask = filter_mask.copy()
    for inference in query.inferences:
        if inference.is_certain:
            mask &= inference.fits == 1
    if query.seed:
        mask[query.seed.row] = False
    elif query.description.is_gibberish:
        return Matches.create_empty()
    if query.is_browsing and query.description.asks_for_quality:
        return match_quality(index, mask)
    if query.is_browsing:
        return match_popularity(index, mask)
    return match_meaning(index, query, mask, is_exhaustive=is_exhaustive)


def read_title(catalog: ServedCatalog, row: int) -> Title:
    title_id = catalog.index.columns.get_title_id(row)
    return catalog.get_titles([title_id])[title_id]
