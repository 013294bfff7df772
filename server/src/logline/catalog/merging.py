"""Combines the records of one title."""

from collections.abc import Sequence

from logline.titles.schemas import IndexedTitle

# Lists whose order or curation matters are taken whole from one record, like scalars.
_FIELDS_FROM_FIRST_PROVIDER = (
    "year",
    "synopsis",
    "genres",
    "moods",
    "vibes",
    "certification",
    "popularity",
    "poster_icon_name",
    "trailer_url",
    "runtime_min",
    "seasons",
    "cast",
    "tagline",
)


def merge_records(records: Sequence[IndexedTitle]) -> IndexedTitle:
    """Merge `records`, which are in source precedence order.

    Later records fill gaps and add search-only text. They never overwrite a value.
    """
    merged = records[0].model_copy()
    for record in records[1:]:
        for field_name in _FIELDS_FROM_FIRST_PROVIDER:
            if not getattr(merged, field_name):
                setattr(merged, field_name, getattr(record, field_name))
        if merged.rating is None and record.rating is not None:
            merged.rating, merged.vote_count = record.rating, record.vote_count

        # A short plot can be a curated one, so another source's text is appended to it.
        for text in (record.synopsis, record.plot):
            if text not in merged.plot and text != merged.synopsis:
                merged.plot = f"{merged.plot} {text}".strip()
        merged.keywords = list(dict.fromkeys(merged.keywords + record.keywords))
        names = dict.fromkeys([*merged.alternate_names, record.name, *record.alternate_names])
        merged.alternate_names = [name for name in names if name != merged.name]

        known_labels = {option.label.casefold() for option in merged.streaming}
        merged.streaming = merged.streaming + [
            option for option in record.streaming if option.label.casefold() not in known_labels
        ]
        merged.attribution = merged.attribution + [
            credit for credit in record.attribution if credit not in merged.attribution
        ]
    return merged
