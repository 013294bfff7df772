from enum import StrEnum
from typing import Self


class Tag(StrEnum):
    """Base of the enums whose members are declared as (value, description, synonyms).

    `description` is written like a synopsis, so that the encoder places it near the titles that
    the tag fits. `phrases` holds the value and its comma-separated synonyms.
    """

    description: str
    phrases: tuple[str, ...]

    def __new__(cls, value: str, description: str = "", synonyms: str = "") -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.description = description
        member.phrases = (value, *synonyms.split(", "))
        return member
