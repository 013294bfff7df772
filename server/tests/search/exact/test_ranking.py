import pytest

from tests.factories import create_record

FAMOUS = 1_000_000
OBSCURE = 500

# Name, year, vote count and alternate names.
TITLES = [
    ("The Godfather", 1972, FAMOUS),
    ("The Godfather Part II", 1974, FAMOUS // 2),
    ("Godfather", 2022, OBSCURE),
    ("Amélie", 2001, FAMOUS),
    ("Æon Flux", 2005, FAMOUS),
    ("Schindler's List", 1993, FAMOUS),
    ("Spider-Man", 2002, FAMOUS),
    ("WALL·E", 2008, FAMOUS),
    ("M*A*S*H", 1970, FAMOUS),
    ("Thelma & Louise", 1991, FAMOUS),
    ("Pride and Prejudice", 1995, FAMOUS),
    ("Rocky", 1976, FAMOUS),
    ("Rocky II", 1979, FAMOUS // 4),
    ("Rocky III", 1982, FAMOUS // 4),
    ("12 Angry Men", 1957, FAMOUS),
    ("28 Days Later", 2002, FAMOUS),
    ("The Fifth Element", 1997, FAMOUS),
    ("Toy Story 3", 2010, FAMOUS),
    ("The Matrix", 1999, FAMOUS),
    ("Mad Max: Fury Road", 2015, FAMOUS),
    ("The Shawshank Redemption", 1994, FAMOUS),
    ("Dune", 1984, FAMOUS // 5),
    ("Dune", 2021, FAMOUS),
    ("1917", 2019, FAMOUS),
    ("Blade Runner", 1982, FAMOUS),
    ("Blade Runner 2049", 2017, FAMOUS // 2),
    ("M", 1931, FAMOUS // 5),
    ("Up", 2009, FAMOUS),
    ("Us", 2019, FAMOUS // 3),
    ("$", 1971, OBSCURE),
    ("Spirited Away", 2001, FAMOUS, "千と千尋の神隠し", "Sen to Chihiro no Kamikakushi"),
    ("Брат", 1997, OBSCURE),
    ("Knives Out", 2019, FAMOUS),
    ("The Town", 2010, FAMOUS // 2),
    ("Tow", 2022, OBSCURE * 20),
]
RECORDS = [
    create_record(f"mv:{number}", name=name, year=year, voteCount=votes, alternateNames=others)
    for number, (name, year, votes, *others) in enumerate(TITLES)
]

QUERIES_BY_KIND = {
    "misspelling": {"godfater": "The Godfather", "the matirx": "The Matrix"},
    "phonetic spelling": {"nives owt": "Knives Out"},
    "accents and ligatures": {"amelie": "Amélie", "aeon flux": "Æon Flux"},
    "quotes": {"Schindler\u2019s List": "Schindler's List", "schindlers list": "Schindler's List"},
    "punctuation and spacing": {
        "spiderman": "Spider-Man",
        "  WALL   E ": "WALL·E",
        "mash": "M*A*S*H",
    },
    "ampersand": {
        "thelma and louise": "Thelma & Louise",
        "pride & prejudice": "Pride and Prejudice",
    },
    "number words": {
        "twelve angry men": "12 Angry Men",
        "twenty eight days later": "28 Days Later",
        "5th element": "The Fifth Element",
    },
    "Roman numerals": {
        "rocky 3": "Rocky III",
        "rocky two": "Rocky II",
        "toy story iii": "Toy Story 3",
        "godfather 2": "The Godfather Part II",
    },
    "article": {"matrix": "The Matrix", "Matrix, The": "The Matrix", "godfather": "The Godfather"},
    "subtitle or prefix": {
        "fury road": "Mad Max: Fury Road",
        "shawshank": "The Shawshank Redemption",
        "shawsh": "The Shawshank Redemption",
    },
    "year as the name": {"1917": "1917", "blade runner 2049": "Blade Runner 2049"},
    "very short name": {"m": "M", "us": "Us", "up": "Up", "$": "$"},
    "alternate name": {"sen to chihiro": "Spirited Away"},
    "non-Latin name": {"千と千尋の神隠し": "Spirited Away", "брат": "Брат", "brat": "Брат"},
    "correct little-known name": {"tow": "Tow"},
}


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        pytest.param(text, name, id=f"{kind}: {text}")
        for kind, queries in QUERIES_BY_KIND.items()
        for text, name in queries.items()
    ],
)
def test_intended_title_is_first(catalog, text, expected_name):
    assert catalog.search_exact(text)[0]["title"]["name"] == expected_name


@pytest.mark.parametrize(
    ("text", "expected_year"), [("dune", 2021), ("dune 1984", 1984), ("Dune (1984)", 1984)]
)
def test_year_selects_a_release(catalog, text, expected_year):
    assert catalog.search_exact(text)[0]["title"]["year"] == expected_year


def test_misspelled_name_also_finds_the_sequels(catalog):
    names = [result["title"]["name"] for result in catalog.search_exact("godfater")]

    assert "The Godfather Part II" in names


@pytest.mark.parametrize("text", ["xqzvkj", " ", "?!"])
def test_text_that_resembles_no_name_finds_nothing(catalog, text):
    assert catalog.search_exact(text) == []
