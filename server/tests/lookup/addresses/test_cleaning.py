import pytest

from cornerpost.lookup.addresses import clean_address, find_house_number


@pytest.mark.parametrize(
    "typed",
    [
        "  12   Oak St ,Detroit,  MI ",
        "12 Oak St\r\nDetroit, MI\n",
        "12\u00a0Oak\tSt, Detroit, MI",
        "\ufeff\u202a12 Oak\x00 St, Detroit, MI\u202c",
        "１２ Oak St，Detroit, MI",
        "12 Oak St, Detroit, MI, USA",
        "12 Oak St, Detroit, MI u.s.a.",
        "12 Oak St\nDetroit, MI\nUnited States",
        '"12 Oak St, Detroit, MI"',
    ],
)
def test_pasted_text_becomes_one_plain_line(typed):
    assert clean_address(typed) == "12 Oak St, Detroit, MI"


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("12 O\u2019Brien Ct", "12 O'Brien Ct"),
        ("12\u201314 Oak St", "12-14 Oak St"),
        ("12½ Oak St", "12 1/2 Oak St"),
    ],
)
def test_smart_punctuation_becomes_ascii(typed, expected):
    assert clean_address(typed) == expected


@pytest.mark.parametrize("typed", ["12 Oak St, Azusa", "12 Oak St, Columbus", "12 US 41"])
def test_words_that_resemble_the_country_are_kept(typed):
    assert clean_address(typed) == typed


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("123 Main St", "123"),
        ("  0123a Main St", "123"),
        ("N112W16240 MEQUON RD", "16240"),
        ("10TH ST", None),
        ("0 MAIN ST", None),
        ("Main St", None),
        ("1' OR '1'='1", None),
    ],
)
def test_house_number_is_digits_or_none(text, expected):
    assert find_house_number(text) == expected


@pytest.mark.parametrize("typed", ["Apt 2\n12 Oak St\nToledo", "12 Oak St, Toledo, USA, Apt 2"])
def test_unit_is_moved_after_the_street_line(typed):
    assert clean_address(typed) == "12 Oak St, Apt 2, Toledo"


@pytest.mark.parametrize("typed", ["#12, Oak St, Toledo", "12, Oak St, Apt 2, Toledo"])
def test_detached_house_number_stays_before_the_street(typed):
    assert clean_address(typed) == typed
