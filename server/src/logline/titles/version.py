from dataclasses import dataclass


@dataclass(frozen=True)
class CatalogVersion:
    """An immutable set of title rows and the index that was built from them.

    `index_name` is random, so databases that share a data directory never share an index.
    """

    number: int
    index_name: str
