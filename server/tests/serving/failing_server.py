"""`logline` with a defect that puts the query text into an exception's message."""

from logline.cli import app
from logline.search import router


def raise_query_text(catalog, request):
    try:
        raise KeyError(request.text)
    except KeyError as error:
        raise ZeroDivisionError(request.text) from error


if __name__ == "__main__":
    router.search_by_meaning = raise_query_text
    app()
