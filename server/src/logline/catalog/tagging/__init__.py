from logline.titles.schemas import IndexedTitle


def tag_titles(titles: list[IndexedTitle]) -> list[IndexedTitle]:
    return titles
