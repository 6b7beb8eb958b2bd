import re

NUMBER_PATTERN = re.compile(r"(\d+)")


def build_natural_sort_key(text: str) -> list[str | int]:
    """Order text as people do: "2" before "10", and "4a" before "4B"."""
    # Splitting on a capture group puts text at even indexes and numbers at odd indexes.
    parts = NUMBER_PATTERN.split(text.casefold())
    return [int(part) if index % 2 else part for index, part in enumerate(parts)]
