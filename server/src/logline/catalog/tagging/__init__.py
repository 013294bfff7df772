"""Infers the moods, vibes, poster icons and show genres that imported titles lack."""

from logline.catalog.tagging.tagger import tag_titles

__all__ = ["tag_titles"]
