"""Loads titles from files and publishes them as catalog versions."""
