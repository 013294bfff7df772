class CatalogError(Exception):
    """An expected failure. The message is one line that names the cause and the remedy."""
