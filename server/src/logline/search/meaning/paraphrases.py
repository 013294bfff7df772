"""Rewrite what the tokenizer or the taxonomy's synonyms cannot express."""

import re

from logline.taxonomy import Genre, Mood, Tag, Vibe

EMOJIS_BY_LABEL: dict[Tag, str] = {
    Mood.FUNNY: "😂🤣😆",
    Mood.TEARJERKER: "😭😢💔",
    Mood.SCARY: "😱😨🎃",
    Mood.ROMANTIC: "❤😍🥰💕💘",
    Mood.FEEL_GOOD: "😊😀😄",
    Mood.MIND_BENDING: "🤯",
    Mood.COZY: "☕",
    Genre.WESTERN: "🤠",
    Vibe.ALIENS: "👽🛸",
    Vibe.CHRISTMAS: "🎄🎅",
    Vibe.GHOSTS: "👻",
    Vibe.ROBOTS_AND_AI: "🤖",
    Vibe.SPACE: "🚀",
    Vibe.VAMPIRES: "🧛",
    Vibe.ZOMBIES: "🧟",
}
EMOJI_TRANSLATION = str.maketrans(
    {emoji: f" {label} " for label, emojis in EMOJIS_BY_LABEL.items() for emoji in emojis}
)
# An age counts only at the end of a clause: "a job for a 9 year old boy" is a story.
CHILD_AUDIENCE = re.compile(
    r"\b(?:for|with) (?:an?|my|our) (?:\d|1[0-2])[- ]?(?:years?|yrs?|y)[- ]?o(?:lds?)?"
    r"(?= *(?:[,.]|$))|\bchildren['\u2019]?s\b"
)
SUPERLATIVE_SUFFIX = re.compile(r"\bof all time\b|\bever made\b")


def paraphrase_text(text: str) -> str:
    """`text` is in lower case."""
    text = CHILD_AUDIENCE.sub("for kids", text.translate(EMOJI_TRANSLATION))
    return SUPERLATIVE_SUFFIX.sub("", text)
