"""The texts that represent a title in the indexes."""

from logline.titles.schemas import IndexedTitle


def get_story_text(title: IndexedTitle) -> str:
    """What happens in the title."""
    return ". ".join([title.synopsis, title.plot, *title.keywords, *title.genres, *title.vibes])


def get_keyword_text(title: IndexedTitle) -> str:
    """Everything that a query may quote literally."""
    credits = [f"{credit.person} {credit.character or ''}" for credit in title.cast]
    return ". ".join([get_story_text(title), title.tagline, *credits])
