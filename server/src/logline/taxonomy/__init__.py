"""The single definition of genres, moods, vibes, certifications and poster icons."""

from logline.taxonomy.certifications import MATURE_CERTIFICATIONS, Certification
from logline.taxonomy.genres import Genre
from logline.taxonomy.moods import Mood
from logline.taxonomy.poster_icons import POSTER_ICON_SUBJECTS
from logline.taxonomy.tag import Tag
from logline.taxonomy.vibes import Vibe

__all__ = [
    "MATURE_CERTIFICATIONS",
    "POSTER_ICON_SUBJECTS",
    "Certification",
    "Genre",
    "Mood",
    "Tag",
    "Vibe",
]
