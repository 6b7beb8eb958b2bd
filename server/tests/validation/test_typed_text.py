"""Text as people type and paste it."""

import pytest

from tests.support.responses import get_error

MAX_LENGTHS = {
    "displayName": 40,
    "apartment": 10,
    "name": 60,
    "streetLabel": 80,
    "label": 30,
    "note": 120,
}
REQUIRED_FIELDS = ["displayName", "apartment", "name", "label"]
BLANK_TEXTS = {
    "empty": "",
    "spaces": " \t\u00a0\u3000",
    "zero-width space": "\u200b",
    "joiners around a space": "\u200d \u200c",
    "byte order mark": "\ufeff",
    "soft hyphen": "\u00ad",
    "Hangul filler": "\u3164",
    "blank Braille pattern": "\u2800",
    "variation selector": "\ufe0f",
}


@pytest.fixture
async def update_field(admin, building):
    """Return a function that sends one text field to the route that edits it."""
    space = await admin.fetch_json("POST", "/spaces", {"label": "G-1", "note": "Level -1"})
    paths = {
        **dict.fromkeys(["displayName", "apartment"], "/me"),
        **dict.fromkeys(["name", "streetLabel"], f"/buildings/{building['id']}"),
        **dict.fromkeys(["label", "note"], f"/spaces/{space['id']}"),
    }
    return lambda field, text: admin.send_request("PATCH", paths[field], {field: text})


@pytest.mark.parametrize(
    "text",
    [
        "Žiga Čuk",
        "O'Brien",
        "李明",
        "<b>&%_\\",
        "🚗",
        pytest.param("👩\u200d👧 ❤\ufe0f", id="emoji sequences"),
        pytest.param("علی\u200cرضا", id="Persian non-joiner"),  # noqa: RUF001
    ],
)
async def test_text_is_stored_as_typed(update_field, text):
    for field in MAX_LENGTHS:
        response = await update_field(field, text)
        assert response.json().get(field) == text, field


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param(" \u00a0Ana\n", "Ana", id="outer whitespace"),
        pytest.param("Kovac\u030c", "Kovač", id="decomposed accent"),
        pytest.param("\ufeff Ana\u200b", "Ana", id="zero-width spaces"),
        pytest.param("\u202aAna\u202c", "Ana", id="bidirectional embedding"),
        pytest.param("Ana\u202e", "Ana", id="bidirectional override"),
    ],
)
async def test_text_is_normalized(update_field, text, expected):
    for field in MAX_LENGTHS:
        response = await update_field(field, text)
        assert response.json().get(field) == expected, field


@pytest.mark.parametrize("character", ["a", "c\u030c", "🚗"])
async def test_limit_counts_characters_after_trimming(update_field, character):
    for field, max_length in MAX_LENGTHS.items():
        response = await update_field(field, f" {character * max_length} ")
        assert response.status_code == 200, field


@pytest.mark.parametrize(("field", "max_length"), MAX_LENGTHS.items())
async def test_text_over_the_limit_is_refused(update_field, field, max_length):
    response = await update_field(field, "a" * (max_length + 1))

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {field: "string_too_long"}


@pytest.mark.parametrize("text", BLANK_TEXTS.values(), ids=BLANK_TEXTS)
async def test_required_text_needs_a_visible_character(update_field, text):
    for field in REQUIRED_FIELDS:
        response = await update_field(field, text)
        assert response.json().get("fieldErrors") == {field: "string_too_short"}, field


@pytest.mark.parametrize(("field", "expected"), [("streetLabel", ""), ("note", None)])
async def test_invisible_optional_text_clears_the_field(update_field, field, expected):
    response = await update_field(field, " \u200d\u3164 ")

    assert response.json()[field] == expected


@pytest.mark.usefixtures("space")
@pytest.mark.parametrize("label", ["P\u200b-3", "P\u00ad3", "P-3\ufe0f", "P\u20113"])
async def test_label_that_looks_the_same_is_taken(neighbour, label):
    response = await neighbour.send_request("POST", "/spaces", {"label": label})

    assert get_error(response) == (409, "space_label_taken")
