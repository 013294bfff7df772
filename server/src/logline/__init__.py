"""Logline search server."""
