class IndexLoadError(Exception):
    """An index directory cannot be served. The message names the cause and the remedy."""

    def __init__(self, cause: str) -> None:
        super().__init__(f"{cause}. Run `logline catalog reindex` to rebuild the index.")
