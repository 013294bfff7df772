"""Ranking by name: Exact mode, and the title matches of Meaning mode."""
