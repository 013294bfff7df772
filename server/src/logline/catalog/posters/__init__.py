"""Posters are re-encoded and served from this server, never from their source."""
