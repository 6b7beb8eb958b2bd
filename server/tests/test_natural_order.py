import pytest

from nextbay.natural_order import build_natural_sort_key


@pytest.mark.parametrize(
    "expected",
    [
        pytest.param(["2", "10", "100"], id="numbers by value"),
        pytest.param(["P-2", "P-10"], id="numbers after a prefix"),
        pytest.param(["4", "4a", "4B", "4c"], id="letters ignoring case"),
        pytest.param(["12", "A1", "Garage"], id="numbers before text"),
        pytest.param(["3", "3²"], id="a superscript as text"),
    ],
)
def test_sorts_text_in_natural_order(expected):
    descending = expected[::-1]

    assert sorted(descending, key=build_natural_sort_key) == expected
