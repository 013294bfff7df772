from hypothesis import given, settings
from hypothesis import strategies as st

from logline.index.name_forms import get_letter_key, normalize_numbers, normalize_title


@settings(derandomize=True, max_examples=200)
@given(st.text(min_size=1).filter(str.strip))
def test_every_name_has_a_key_of_one_line(name):
    key = get_letter_key(normalize_numbers(normalize_title(name)))

    assert key
    assert "\n" not in key


def test_leading_letter_is_no_roman_numeral():
    assert normalize_numbers("v for vendetta") == "v for vendetta"
