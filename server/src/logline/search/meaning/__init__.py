"""Ranking by meaning."""
