import pytest

from cornerpost.lookup.addresses import format_address, format_words


@pytest.mark.parametrize(
    "expected",
    [
        "100 Sample St",
        "10th St",
        "McKinley Ave",
        "1600 Pennsylvania Ave NW",
        "O'Brien Ct",
        "St Mary's Rd",
        "12B Wilkes-Barre Dr",
        "N112W16240 Mequon Rd",
        "US Hwy 41",
        "Cañada Blvd",
    ],
)
def test_capitals_become_the_display_form(expected):
    assert format_words(expected.upper()) == expected


@pytest.mark.parametrize(
    ("matched_address", "expected"),
    [
        ("100 SAMPLE ST, LA MIRADA, CA, 90638", "100 Sample St, La Mirada, CA 90638"),
        ("12 OAK CT, HARTFORD, CT", "12 Oak Ct, Hartford, CT"),
        ("12 OAK CT, HARTFORD, CT, ", "12 Oak Ct, Hartford, CT"),
        ("12 OAK CT", "12 Oak Ct"),
    ],
)
def test_only_the_state_stays_in_capitals(matched_address, expected):
    assert format_address(matched_address) == expected
