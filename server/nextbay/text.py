"""Characters that come with typed or pasted text and carry no meaning."""

import re

# Unicode's default ignorable code points and the blank Braille pattern. Emoji and several
# scripts need some of them between visible characters.
INVISIBLE_CHARACTERS = (
    r"\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e"
    r"\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8"
    r"\U0001bca0-\U0001bca3\U0001d173-\U0001d17a\U000e0000-\U000e0fff"
)
BLANK_PATTERN = re.compile(rf"[\s{INVISIBLE_CHARACTERS}]*")
SEPARATOR_PATTERN = re.compile(rf"[\s\-\u2010-\u2015\u2212{INVISIBLE_CHARACTERS}]")
# Zero-width spaces and bidirectional controls, which come with pasted text. An unterminated
# control would reverse the sentence that quotes the text.
FORMATTING_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]")


def remove_separators(text: str) -> str:
    return SEPARATOR_PATTERN.sub("", text)
