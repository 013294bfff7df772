"""The texts that represent a title. Names are left out: "Cozy Fireplace" says nothing of a mood."""

from logline.titles.schemas import IndexedTitle


def get_story_text(title: IndexedTitle) -> str:
    """What the title is about."""
    return ". ".join([*title.genres, *title.keywords, title.synopsis, title.plot, title.tagline])


def get_keyword_text(title: IndexedTitle) -> str:
    """What a query may quote literally."""
    characters = [credit.character for credit in title.cast if credit.character]
    people = [credit.person for credit in title.cast]
    return ". ".join([get_story_text(title), *title.vibes, *characters, *people])
