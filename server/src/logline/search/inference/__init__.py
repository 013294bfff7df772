"""Filters that a query states in words, such as "90s", "not horror" or "with Tom Hanks"."""
