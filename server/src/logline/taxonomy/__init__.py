"""The single definition of genres, moods, vibes, certifications and poster icons."""

from logline.taxonomy.certifications import Certification
from logline.taxonomy.genres import Genre
from logline.taxonomy.moods import Mood
from logline.taxonomy.poster_icons import POSTER_ICON_SUBJECTS
from logline.taxonomy.tag import Tag
from logline.taxonomy.vibes import Vibe

__all__ = ["POSTER_ICON_SUBJECTS", "Certification", "Genre", "Mood", "Tag", "Vibe"]
