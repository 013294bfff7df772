"""Converts the markup of the sources to plain text."""

import html
import re

SYNOPSIS_LENGTH = 450
MIN_SYNOPSIS_LENGTH = 60

_HTML_BLOCK_TAG = re.compile(r"</?(p|br|div|li)\b[^<>]*>", re.IGNORECASE)
_HTML_TAG = re.compile(r"</?[a-z][^<>]*>", re.IGNORECASE)
# The CMU corpus removed parts of its markup, so most links and references have no closing part.
_WIKI_MARKUP = re.compile(
    r"\{\{[^{}]*\}\}|\{\{[\w ]{1,30}(?=\|)"
    r"|\{\|.{0,5000}?(?:\|\}(?!\})|$)"
    r"|<!--.{0,1000}?-->|<!--|-->"
    r'|"[^"<>]{1,40}" ?/?>'
    r"|<[Rr]ef[^{}]{0,400}\}\}"
    r"|<[Rr]ef\b( name)?\S*"
    r"|(?:https?://|www\.)\S+"
    r"|\(\[\[|\[\[(?:[^\[\]|]{0,80}\|)?"
    r"|\xa0\[[a-z]{2}\]"
    r"|\.mw-parser-output [^{}]{0,200}\{[^{}]*\}"
    r"|\]\]|''+"
)
_TEMPLATE_REMAINDER = re.compile(r"(?:\b[Cc]ite \w+ ?|\b\w{1,30})?\|(?:[^{}]{0,200}\}\}|\S*)")
_LEADING_PUNCTUATION = re.compile(r"^(?:[:;*=, ]|\.(?= ))+")
# A period after an initial or an abbreviated form of address does not end a sentence.
_SENTENCE_END = re.compile(
    r"[.!?](?<!\b[A-Z].)(?<!\b(?:Mr|Ms|Dr|St|Jr|Sr|Lt).)"
    r"(?<!\b(?:Mrs|Rev|Sgt|Col|Gen).)[\"”]?(?= |$)"
)


def normalize_spaces(text: str) -> str:
    return re.sub(r" ([,.;:])(?= |$)", r"\1", " ".join(text.split()))


def strip_html(text: str) -> str:
    return normalize_spaces(html.unescape(_HTML_TAG.sub("", _HTML_BLOCK_TAG.sub(" ", text))))


def strip_wiki_markup(text: str) -> str:
    text = _WIKI_MARKUP.sub(" ", text)
    if "|" in text:
        text = _TEMPLATE_REMAINDER.sub(" ", text)
    text = strip_html(text.replace("{{", " ").replace("}}", " "))
    return _LEADING_PUNCTUATION.sub("", text)


def split_synopsis(text: str) -> tuple[str, str]:
    """Split `text` into its opening sentences, at most SYNOPSIS_LENGTH characters, and the rest."""
    if len(text) <= SYNOPSIS_LENGTH:
        return text, ""
    matches = _SENTENCE_END.finditer(text, MIN_SYNOPSIS_LENGTH, SYNOPSIS_LENGTH + 1)
    if end := max((match.end() for match in matches if match.end() <= SYNOPSIS_LENGTH), default=0):
        return text[:end], text[end:].strip()
    return text[: SYNOPSIS_LENGTH - 1].rsplit(" ", 1)[0] + "…", text
